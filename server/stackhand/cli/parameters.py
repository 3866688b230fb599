from typing import Annotated

import typer

InstitutionId = Annotated[str, typer.Argument(help="The id that list-institutions shows.")]
