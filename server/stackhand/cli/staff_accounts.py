"""Staff accounts of the built-in library system."""

import sys
from typing import Annotated

import typer
from sqlmodel import Session, select

from stackhand.cli.output import print_table
from stackhand.cli.parameters import InstitutionId
from stackhand.database import open_session
from stackhand.errors import BranchNotFoundError
from stackhand.library_systems.builtin import accounts
from stackhand.library_systems.builtin.system import BuiltinLibrarySystem
from stackhand.library_systems.builtin.tables import StaffAccountRow
from stackhand.models.institution import InstitutionRow
from stackhand.services.builtin_institutions import get_builtin_institution
from stackhand.services.staff_sessions import revoke_user_sessions

commands = typer.Typer()

PasswordStdin = Annotated[
    bool,
    typer.Option("--password-stdin", help="Read the password from standard input, not a prompt."),
]


@commands.command()
def create_staff_account(
    institution_id: InstitutionId,
    username: str,
    roles: Annotated[list[accounts.Role], typer.Option("--role", help="Repeat for several roles.")],
    display_name: Annotated[str | None, typer.Option(help="Defaults to the username.")] = None,
    branch: Annotated[
        str | None, typer.Option(help="Name of the home branch. Defaults to the first imported.")
    ] = None,
    password_stdin: PasswordStdin = False,
) -> None:
    """Create a staff account in the built-in library system."""
    with open_session() as session:
        institution = get_builtin_institution(session, institution_id)
        branch_id = _get_branch_id(session, institution, branch) if branch else None
        password = _read_password(from_stdin=password_stdin)
        account = accounts.create_account(
            session, institution_id, username, password, roles, display_name, branch_id
        )
    typer.echo(f"Created staff account {account.username}.")


@commands.command()
def list_staff_accounts(institution_id: InstitutionId) -> None:
    """List the staff accounts of an institution."""
    with open_session() as session:
        get_builtin_institution(session, institution_id)
        statement = select(StaffAccountRow).filter_by(institution_id=institution_id)
        rows = [
            (
                account.username,
                account.display_name,
                ", ".join(account.roles),
                "disabled" if account.disabled else "enabled",
            )
            for account in session.exec(statement.order_by(StaffAccountRow.username))
        ]
    print_table(("USERNAME", "NAME", "ROLES", "STATE"), rows)


@commands.command()
def reset_staff_password(
    institution_id: InstitutionId, username: str, password_stdin: PasswordStdin = False
) -> None:
    """Set a new password, and end the account's staff sessions."""
    with open_session() as session:
        get_builtin_institution(session, institution_id)
        password = _read_password(from_stdin=password_stdin)
        account = accounts.reset_password(session, institution_id, username, password)
        revoke_user_sessions(session, institution_id, str(account.id))
    typer.echo(f"Reset the password of {account.username} and ended the account's sessions.")


@commands.command()
def disable_staff_account(institution_id: InstitutionId, username: str) -> None:
    """Refuse the account's sign-ins, and end its staff sessions."""
    with open_session() as session:
        get_builtin_institution(session, institution_id)
        account = accounts.set_account_disabled(session, institution_id, username, disabled=True)
        revoke_user_sessions(session, institution_id, str(account.id))
    typer.echo(f"Disabled {account.username} and ended the account's sessions.")


@commands.command()
def enable_staff_account(institution_id: InstitutionId, username: str) -> None:
    """Let a disabled account sign in again."""
    with open_session() as session:
        get_builtin_institution(session, institution_id)
        account = accounts.set_account_disabled(session, institution_id, username, disabled=False)
    typer.echo(f"Enabled {account.username}.")


def _read_password(*, from_stdin: bool) -> str:
    if from_stdin:
        return sys.stdin.readline().rstrip("\r\n")
    return str(typer.prompt("Password", hide_input=True, confirmation_prompt=True))


def _get_branch_id(session: Session, institution: InstitutionRow, name: str) -> int:
    branches = BuiltinLibrarySystem(session, institution).list_branches()
    for branch in branches:
        if branch.name.casefold() == name.casefold():
            return int(branch.id)
    branch_names = ", ".join(branch.name for branch in branches) or "none; import items first"
    raise BranchNotFoundError(f"branch {name!r} does not exist (branches: {branch_names})")
