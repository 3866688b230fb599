import csv
from datetime import datetime, timedelta
from pathlib import Path
from typing import Annotated
from zoneinfo import ZoneInfo

import typer
from sqlmodel import Session

from stackhand.cli.parameters import InstitutionId
from stackhand.database import open_session
from stackhand.library_systems.factory import create_library_system
from stackhand.models.institution import InstitutionRow
from stackhand.schemas.institutions import LibrarySystemKind
from stackhand.services.in_house_uses import InHouseUse, list_in_house_uses
from stackhand.services.institutions import get_institution

commands = typer.Typer()

_HEADER = ("used_at", "branch", "location", "barcode", "call_number", "volume", "copy", "title")
_FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
_DATE_FORMATS = ["%Y-%m-%d"]


@commands.command()
def export_in_house_uses(
    institution_id: InstitutionId,
    file: Annotated[Path, typer.Argument(help="The CSV file to create. It must not exist.")],
    first_day: Annotated[
        datetime | None, typer.Option("--from", formats=_DATE_FORMATS, help="First day.")
    ] = None,
    last_day: Annotated[
        datetime | None, typer.Option("--to", formats=_DATE_FORMATS, help="Last day, inclusive.")
    ] = None,
) -> None:
    """Write one CSV row per in-house use, in the institution's time zone."""
    with open_session() as session:
        institution = get_institution(session, institution_id)
        time_zone = ZoneInfo(institution.time_zone)
        start_at = first_day.replace(tzinfo=time_zone) if first_day else None
        end_at = last_day.replace(tzinfo=time_zone) + timedelta(days=1) if last_day else None
        branch_names = _load_branch_names(session, institution)

        use_count = 0
        with file.open("x", encoding="utf-8-sig", newline="") as output:
            writer = csv.writer(output)
            writer.writerow(_HEADER)
            for use in list_in_house_uses(session, institution_id, start_at, end_at):
                branch_name = branch_names.get(use.branch_id, use.branch_id)
                writer.writerow(_build_row(use, branch_name, time_zone))
                use_count += 1
    typer.echo(f"Wrote {use_count} in-house uses to {file}.")


def _load_branch_names(session: Session, institution: InstitutionRow) -> dict[str, str]:
    """Return names by branch id. A remote system is not queried: its ids are readable codes."""
    if institution.library_system != LibrarySystemKind.BUILTIN:
        return {}
    branches = create_library_system(session, institution).list_branches()
    return {branch.id: branch.name for branch in branches}


def _build_row(use: InHouseUse, branch_name: str, time_zone: ZoneInfo) -> list[str]:
    cells = (
        use.used_at.astimezone(time_zone).strftime("%Y-%m-%d %H:%M:%S"),
        branch_name,
        use.item.effective_location,
        use.item.barcode,
        use.item.call_number,
        use.item.volume or "",
        use.item.copy_number or "",
        use.item.title,
    )
    # After an apostrophe, a spreadsheet does not evaluate the cell as a formula.
    return [f"'{cell}" if cell.startswith(_FORMULA_PREFIXES) else cell for cell in cells]
