from enum import StrEnum, auto

from stackhand.schemas.base import Schema


class ErrorCode(StrEnum):
    """Stable identifier of an error. The app translates errors by this code."""

    INVALID_REQUEST = auto()
    REQUEST_TOO_LARGE = auto()
    NOT_FOUND = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()

    INVALID_CREDENTIALS = auto()
    TOKEN_INVALID = auto()
    TOKEN_EXPIRED = auto()
    PERMISSION_DENIED = auto()
    INSTITUTION_NOT_ACTIVATED = auto()
    TWO_FACTOR_UNSUPPORTED = auto()

    BRANCH_NOT_FOUND = auto()
    BRANCH_NOT_PERMITTED = auto()
    ITEM_NOT_FOUND = auto()
    PATRON_NOT_FOUND = auto()
    UNKNOWN_LOCATION = auto()
    MONOGRAPHS_ONLY = auto()

    CHECK_IN_REFUSED = auto()
    CHECK_OUT_REFUSED = auto()
    PATRON_BLOCKED = auto()
    ITEM_ON_LOAN_TO_PATRON = auto()
    ITEM_ON_LOAN_TO_ANOTHER_PATRON = auto()
    ITEM_HELD_FOR_ANOTHER_PATRON = auto()
    ITEM_NOT_FOR_LOAN = auto()
    IDEMPOTENCY_KEY_REUSED = auto()
    LOAN_NOT_FOUND = auto()
    EMAIL_ADDRESS_REQUIRED = auto()
    EMAIL_NOT_CONFIGURED = auto()

    HOLD_NOT_FOUND = auto()
    HOLD_CLOSED = auto()
    DUPLICATE_HOLD = auto()
    UNKNOWN_CIRCULATION_GROUP = auto()

    WORK_SESSION_NOT_FOUND = auto()
    WORK_SESSION_CONFLICT = auto()

    OPERATION_UNSUPPORTED = auto()
    LIBRARY_SYSTEM_OUTDATED = auto()
    LIBRARY_SYSTEM_UNAVAILABLE = auto()
    LIBRARY_SYSTEM_TIMEOUT = auto()


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    item_title: str | None = None
    """Present when the error refuses a check-in or check-out of a known item."""
