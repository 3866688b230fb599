"""Bearer tokens: JWTs that refer to a staff session."""

from uuid import UUID

import jwt

from stackhand.encryption import derive_key
from stackhand.errors import TokenExpiredError, TokenInvalidError
from stackhand.models.staff_session import StaffSessionRow

ALGORITHM = "HS256"
KEY_PURPOSE = "token"


def encode_token(staff_session: StaffSessionRow) -> str:
    claims = {"sid": str(staff_session.id), "exp": staff_session.expires_at}
    return jwt.encode(claims, derive_key(KEY_PURPOSE), ALGORITHM)


def decode_token(token: str) -> UUID:
    """Verify the signature and expiry of `token`, and return its staff session id."""
    try:
        claims = jwt.decode(
            token, derive_key(KEY_PURPOSE), [ALGORITHM], options={"require": ["sid", "exp"]}
        )
    except jwt.ExpiredSignatureError as error:
        raise TokenExpiredError("The token has expired") from error
    except jwt.InvalidTokenError as error:
        raise TokenInvalidError("The bearer token is missing or invalid") from error
    return UUID(claims["sid"])
