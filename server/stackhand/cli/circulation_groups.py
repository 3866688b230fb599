import typer

from stackhand.cli.output import print_table
from stackhand.cli.parameters import InstitutionId
from stackhand.database import open_session
from stackhand.services import circulation_groups
from stackhand.services.institutions import get_institution

commands = typer.Typer()


@commands.command()
def create_circulation_group(institution_id: InstitutionId, name: str) -> None:
    """Create a group to which staff can forward holds."""
    with open_session() as session:
        circulation_groups.create_circulation_group(session, institution_id, name)
    typer.echo(f"Created circulation group {name}.")


@commands.command()
def list_circulation_groups(institution_id: InstitutionId) -> None:
    """List the circulation groups of an institution."""
    with open_session() as session:
        institution = get_institution(session, institution_id)
        groups = circulation_groups.list_circulation_groups(session, institution.id)
    print_table(("ID", "NAME"), [(group.id, group.name) for group in groups])


@commands.command()
def delete_circulation_group(institution_id: InstitutionId, name: str) -> None:
    """Delete a circulation group. Its holds stay on their pull lists."""
    with open_session() as session:
        circulation_groups.delete_circulation_group(session, institution_id, name)
    typer.echo(f"Deleted circulation group {name}.")
