from typing import Annotated

import typer

from stackhand.cli.output import print_table
from stackhand.cli.parameters import InstitutionId
from stackhand.database import open_session
from stackhand.schemas.institutions import InstitutionCreation, LibrarySystemKind
from stackhand.services import institutions
from stackhand.services.builtin_institutions import get_builtin_institution

commands = typer.Typer()


@commands.command()
def create_institution(
    institution_id: Annotated[str, typer.Argument(help="Letters, digits, - and _.")],
    name: Annotated[str, typer.Option(help="The name that staff pick in the app.")],
    time_zone: Annotated[str, typer.Option(help="IANA name, such as America/Chicago.")],
    system: Annotated[
        LibrarySystemKind, typer.Option(help="The system that holds its items and patrons.")
    ] = LibrarySystemKind.BUILTIN,
    system_base_url: Annotated[
        str | None, typer.Option(help="Address of Koha's staff interface.")
    ] = None,
) -> None:
    """Create an institution. Staff can sign in once it is activated."""
    creation = InstitutionCreation(
        id=institution_id,
        name=name,
        time_zone=time_zone,
        library_system=system,
        system_base_url=system_base_url,
    )
    with open_session() as session:
        institutions.create_institution(session, creation)
    typer.echo(f"Created {institution_id}. Next: stackhand activate-institution {institution_id}")


@commands.command()
def list_institutions() -> None:
    """List all institutions, including those that applied for activation."""
    with open_session() as session:
        rows = [
            (
                institution.id,
                institution.name,
                "yes" if institution.activated else "no",
                institution.library_system,
                institution.time_zone,
                institution.loan_period_days,
                institution.contact_email,
                institution.system_base_url,
            )
            for institution in institutions.list_institutions(session)
        ]
    header = ("ID", "NAME", "ACTIVATED", "SYSTEM", "TIME ZONE", "LOAN DAYS", "CONTACT", "URL")
    print_table(header, rows)


@commands.command()
def activate_institution(institution_id: InstitutionId) -> None:
    """List an institution in the app, and let its staff sign in."""
    with open_session() as session:
        institutions.activate_institution(session, institution_id)
    typer.echo(f"Activated {institution_id}.")


@commands.command()
def deactivate_institution(institution_id: InstitutionId) -> None:
    """Remove an institution from the app and end its staff sessions. Its data stays."""
    with open_session() as session:
        institutions.deactivate_institution(session, institution_id)
    typer.echo(f"Deactivated {institution_id} and ended its staff sessions.")


@commands.command()
def set_loan_period(institution_id: InstitutionId, days: int) -> None:
    """Set the length of new loans in the built-in library system."""
    with open_session() as session:
        get_builtin_institution(session, institution_id)
        institutions.set_loan_period(session, institution_id, days)
    typer.echo(f"New loans of {institution_id} are due after {days} days.")
