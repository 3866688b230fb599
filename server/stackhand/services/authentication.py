"""Sign-in, sign-out and the authentication of requests."""

import logging
from datetime import UTC, datetime, timedelta

from sqlmodel import Session, bindparam, col, select

from stackhand.encryption import decrypt_text, encrypt_text
from stackhand.errors import InstitutionNotActivatedError, StackhandError, TokenInvalidError
from stackhand.library_systems.base import StaffIdentity
from stackhand.library_systems.factory import create_library_system
from stackhand.models.institution import InstitutionRow
from stackhand.models.staff_session import StaffSessionRow
from stackhand.schemas.authentication import SignInRequest, StaffSession
from stackhand.services.context import StaffContext
from stackhand.services.sign_in_throttle import throttle_sign_in
from stackhand.services.staff_sessions import revoke_staff_session
from stackhand.services.tokens import decode_token, encode_token

STAFF_SESSION_LIFETIME = timedelta(hours=10)

_SELECT_STAFF_SESSION = (
    select(StaffSessionRow, InstitutionRow)
    .join(InstitutionRow)
    .where(StaffSessionRow.id == bindparam("staff_session_id"))
    .where(col(InstitutionRow.activated_at).is_not(None))
)

logger = logging.getLogger(__name__)


def sign_in(session: Session, request: SignInRequest, client_address: str) -> StaffSession:
    """Verify the credentials with the institution's library system and start a staff session."""
    institution = session.get(InstitutionRow, request.institution_id)
    if institution is None or not institution.activated:
        raise InstitutionNotActivatedError("The institution is not activated")
    library_system = create_library_system(session, institution)
    with throttle_sign_in(session, institution.id, request.username, client_address):
        identity = library_system.sign_in(request.username, request.password.get_secret_value())
    staff_session = _create_staff_session(session, institution, identity)
    return StaffSession(
        token=encode_token(staff_session),
        token_expires_at=staff_session.expires_at,
        user_id=identity.user_id,
        display_name=identity.display_name,
        permissions=staff_session.permissions,
        detects_holds=identity.detects_holds,
        institution_id=institution.id,
        institution_name=institution.name,
        time_zone=institution.time_zone,
        branch_id=identity.branch_id,
        language=request.language,
    )


def authenticate_token(session: Session, token: str) -> StaffContext:
    """Return the context of the token's user; raise TokenInvalidError or TokenExpiredError."""
    parameters = {"staff_session_id": decode_token(token)}
    row = session.exec(_SELECT_STAFF_SESSION, params=parameters).first()
    if row is None:
        raise TokenInvalidError("The token has been revoked")
    staff_session, institution = row
    ciphertext = staff_session.encrypted_system_session
    system_session = decrypt_text(ciphertext) if ciphertext else None
    library_system = create_library_system(session, institution, system_session)
    return StaffContext(session, institution, staff_session, library_system)


def sign_out(context: StaffContext) -> None:
    """Revoke the token, even if the library system fails to end its own session."""
    revoke_staff_session(context.session, context.staff_session)
    try:
        context.library_system.sign_out()
    except StackhandError as error:
        logger.warning("library system sign-out failed with code %s", error.code)


def _create_staff_session(
    session: Session, institution: InstitutionRow, identity: StaffIdentity
) -> StaffSessionRow:
    system_session = identity.system_session
    staff_session = StaffSessionRow(
        institution_id=institution.id,
        user_id=identity.user_id,
        display_name=identity.display_name,
        permissions=sorted(identity.permissions),
        encrypted_system_session=encrypt_text(system_session) if system_session else None,
        expires_at=datetime.now(UTC).replace(microsecond=0) + STAFF_SESSION_LIFETIME,
    )
    session.add(staff_session)
    session.commit()
    return staff_session
