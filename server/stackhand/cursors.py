"""Opaque pagination cursors."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from typing import TypeVar

from pydantic import TypeAdapter
from pydantic_core import to_json

from stackhand.errors import InvalidRequestError

Position = TypeVar("Position")


def encode_cursor(position: object) -> str:
    return urlsafe_b64encode(to_json(position)).decode()


def decode_cursor(cursor: str, position_type: type[Position]) -> Position:
    """Return the position that `encode_cursor` encoded; raise InvalidRequestError."""
    try:
        return TypeAdapter(position_type).validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidRequestError("cursor is not a nextCursor of this list") from None
