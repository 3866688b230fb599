"""The `stackhand` command. Each module holds the commands of one resource."""

import typer

from stackhand.cli import (
    circulation_groups,
    imports,
    in_house_uses,
    institutions,
    processes,
    staff_accounts,
)
from stackhand.cli.errors import ErrorReportingGroup

app = typer.Typer(
    cls=ErrorReportingGroup,
    help="Operate a Stackhand server. Settings are read from environment variables.",
    add_completion=False,
    no_args_is_help=True,
    pretty_exceptions_enable=False,
)
app.add_typer(processes.commands)
app.add_typer(institutions.commands)
app.add_typer(staff_accounts.commands)
app.add_typer(imports.commands)
app.add_typer(circulation_groups.commands)
app.add_typer(in_house_uses.commands)
