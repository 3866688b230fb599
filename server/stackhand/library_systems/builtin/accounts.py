"""Staff accounts and their roles. The caller commits."""

from collections.abc import Collection
from enum import StrEnum

from passlib.context import CryptContext
from sqlmodel import Session, func, select

from stackhand.errors import InvalidCredentialsError, InvalidRequestError, NotFoundError
from stackhand.library_systems.base import StaffIdentity
from stackhand.library_systems.builtin.tables import BranchRow, StaffAccountRow
from stackhand.schemas.authentication import MAX_PASSWORD_LENGTH, Permission
from stackhand.schemas.base import MAX_NAME_LENGTH

MIN_PASSWORD_LENGTH = 8

# The Argon2id parameters that OWASP recommends: 19 MiB, 2 iterations, 1 thread.
_PASSWORD_CONTEXT = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)


class Role(StrEnum):
    CIRCULATION = "circulation"
    STUDENT = "student"
    CATALOGER = "cataloger"
    ADMINISTRATOR = "administrator"


ROLE_PERMISSIONS = {
    Role.CIRCULATION: {
        Permission.CHECK_IN,
        Permission.CHECK_OUT,
        Permission.PULL_HOLDS,
        Permission.MANAGE_HOLDS,
        Permission.SEARCH_CATALOG,
    },
    Role.STUDENT: {Permission.INVENTORY, Permission.RESHELVING, Permission.SHELF_READING},
    Role.CATALOGER: {Permission.EDIT_ITEM_LOCATION},
    Role.ADMINISTRATOR: set(Permission),
}


def create_account(
    session: Session,
    institution_id: str,
    username: str,
    password: str,
    roles: Collection[Role],
    display_name: str | None = None,
    branch_id: int | None = None,
) -> StaffAccountRow:
    """Raise InvalidRequestError for an unusable or taken `username`, or an unusable `password`."""
    username = username.strip()
    if not 0 < len(username) <= MAX_NAME_LENGTH:
        raise InvalidRequestError(f"username must have 1 to {MAX_NAME_LENGTH} characters")
    if _find_account(session, institution_id, username):
        raise InvalidRequestError(f"staff account {username!r} already exists")
    account = StaffAccountRow(
        institution_id=institution_id,
        username=_normalize_username(username),
        password_hash=_hash_password(password),
        display_name=display_name or username,
        roles=sorted({Role(role).value for role in roles}),
        branch_id=branch_id,
    )
    session.add(account)
    session.flush()
    return account


def reset_password(
    session: Session, institution_id: str, username: str, password: str
) -> StaffAccountRow:
    account = _get_account(session, institution_id, username)
    account.password_hash = _hash_password(password)
    return account


def set_account_disabled(
    session: Session, institution_id: str, username: str, *, disabled: bool
) -> StaffAccountRow:
    account = _get_account(session, institution_id, username)
    account.disabled = disabled
    return account


def authenticate_account(
    session: Session, institution_id: str, username: str, password: str
) -> StaffIdentity:
    """Return the account's identity. Without a home branch, it has the first branch created."""
    account = _find_account(session, institution_id, username)
    # Verifying against None takes as long as against a hash, so timing reveals no username.
    is_password_correct = _PASSWORD_CONTEXT.verify(
        _encode_password(password), account.password_hash if account else None
    )
    if account is None or account.disabled or not is_password_correct:
        raise InvalidCredentialsError("Incorrect username or password")
    first_branch_id = select(func.min(BranchRow.id)).where(
        BranchRow.institution_id == institution_id
    )
    branch_id = account.branch_id or session.scalar(first_branch_id)
    return StaffIdentity(
        user_id=str(account.id),
        display_name=account.display_name,
        permissions=frozenset().union(*(ROLE_PERMISSIONS[Role(role)] for role in account.roles)),
        branch_id=str(branch_id) if branch_id else None,
    )


def _normalize_username(username: str) -> str:
    """Phone keyboards capitalize the first letter, so usernames ignore case."""
    return username.strip().casefold()


def _encode_password(password: str) -> bytes:
    """JSON can carry an unpaired surrogate, which strict UTF-8 rejects."""
    return password.encode(errors="surrogatepass")


def _hash_password(password: str) -> str:
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise InvalidRequestError(
            f"password must have {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters"
        )
    return _PASSWORD_CONTEXT.hash(_encode_password(password))


def _find_account(session: Session, institution_id: str, username: str) -> StaffAccountRow | None:
    statement = select(StaffAccountRow).where(
        StaffAccountRow.institution_id == institution_id,
        StaffAccountRow.username == _normalize_username(username),
    )
    return session.exec(statement).one_or_none()


def _get_account(session: Session, institution_id: str, username: str) -> StaffAccountRow:
    account = _find_account(session, institution_id, username)
    if account is None:
        raise NotFoundError(f"staff account {username!r} does not exist in {institution_id!r}")
    return account
