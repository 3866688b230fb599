"""Typed errors. The API converts each one to its HTTP status and an `ErrorResponse`."""

from http import HTTPStatus
from typing import ClassVar

from stackhand.schemas.errors import ErrorCode, ErrorResponse


class StackhandError(Exception):
    """Base class. `message` reaches the client, so it contains no secret and no patron data."""

    status: ClassVar[HTTPStatus]
    code: ClassVar[ErrorCode]

    def __init__(self, message: str, *, item_title: str | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.item_title = item_title

    def to_json(self) -> str:
        body = ErrorResponse(code=self.code, message=self.message, item_title=self.item_title)
        return body.model_dump_json(by_alias=True, exclude_none=True)


class AuthenticationError(StackhandError):
    status = HTTPStatus.UNAUTHORIZED


class ForbiddenError(StackhandError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(StackhandError):
    status = HTTPStatus.NOT_FOUND
    code = ErrorCode.NOT_FOUND


class ConflictError(StackhandError):
    status = HTTPStatus.CONFLICT


class InvalidRequestError(StackhandError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.INVALID_REQUEST


class PermissionDeniedError(ForbiddenError):
    code = ErrorCode.PERMISSION_DENIED

    def __init__(self) -> None:
        super().__init__("Not permitted for your role")


class InvalidCredentialsError(AuthenticationError):
    code = ErrorCode.INVALID_CREDENTIALS


class TokenInvalidError(AuthenticationError):
    code = ErrorCode.TOKEN_INVALID


class TokenExpiredError(AuthenticationError):
    code = ErrorCode.TOKEN_EXPIRED


class InstitutionNotActivatedError(ForbiddenError):
    code = ErrorCode.INSTITUTION_NOT_ACTIVATED


class TwoFactorUnsupportedError(ForbiddenError):
    code = ErrorCode.TWO_FACTOR_UNSUPPORTED


class BranchNotPermittedError(ForbiddenError):
    code = ErrorCode.BRANCH_NOT_PERMITTED


class BranchNotFoundError(NotFoundError):
    code = ErrorCode.BRANCH_NOT_FOUND


class ItemNotFoundError(NotFoundError):
    code = ErrorCode.ITEM_NOT_FOUND


class PatronNotFoundError(NotFoundError):
    code = ErrorCode.PATRON_NOT_FOUND


class LoanNotFoundError(NotFoundError):
    code = ErrorCode.LOAN_NOT_FOUND


class HoldNotFoundError(NotFoundError):
    code = ErrorCode.HOLD_NOT_FOUND


class WorkSessionNotFoundError(NotFoundError):
    code = ErrorCode.WORK_SESSION_NOT_FOUND


class CheckInRefusedError(ConflictError):
    code = ErrorCode.CHECK_IN_REFUSED


class CheckOutRefusedError(ConflictError):
    code = ErrorCode.CHECK_OUT_REFUSED


class PatronBlockedError(ConflictError):
    code = ErrorCode.PATRON_BLOCKED


class ItemOnLoanToPatronError(ConflictError):
    code = ErrorCode.ITEM_ON_LOAN_TO_PATRON


class ItemOnLoanToAnotherPatronError(ConflictError):
    code = ErrorCode.ITEM_ON_LOAN_TO_ANOTHER_PATRON


class ItemHeldForAnotherPatronError(ConflictError):
    code = ErrorCode.ITEM_HELD_FOR_ANOTHER_PATRON


class ItemNotForLoanError(ConflictError):
    code = ErrorCode.ITEM_NOT_FOR_LOAN


class HoldClosedError(ConflictError):
    code = ErrorCode.HOLD_CLOSED


class DuplicateHoldError(ConflictError):
    code = ErrorCode.DUPLICATE_HOLD


class WorkSessionConflictError(ConflictError):
    code = ErrorCode.WORK_SESSION_CONFLICT


class EmailNotConfiguredError(ConflictError):
    code = ErrorCode.EMAIL_NOT_CONFIGURED


class OperationUnsupportedError(ConflictError):
    code = ErrorCode.OPERATION_UNSUPPORTED


class UnknownLocationError(InvalidRequestError):
    code = ErrorCode.UNKNOWN_LOCATION


class MonographsOnlyError(InvalidRequestError):
    code = ErrorCode.MONOGRAPHS_ONLY


class UnknownCirculationGroupError(InvalidRequestError):
    code = ErrorCode.UNKNOWN_CIRCULATION_GROUP


class EmailAddressRequiredError(InvalidRequestError):
    code = ErrorCode.EMAIL_ADDRESS_REQUIRED


class IdempotencyKeyReusedError(InvalidRequestError):
    code = ErrorCode.IDEMPOTENCY_KEY_REUSED


class RequestTooLargeError(StackhandError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = ErrorCode.REQUEST_TOO_LARGE


class RateLimitedError(StackhandError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = ErrorCode.RATE_LIMITED


class InternalError(StackhandError):
    status = HTTPStatus.INTERNAL_SERVER_ERROR
    code = ErrorCode.INTERNAL_ERROR


class ServiceUnavailableError(StackhandError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = ErrorCode.SERVICE_UNAVAILABLE


class LibrarySystemOutdatedError(StackhandError):
    status = HTTPStatus.BAD_GATEWAY
    code = ErrorCode.LIBRARY_SYSTEM_OUTDATED


class LibrarySystemUnavailableError(StackhandError):
    status = HTTPStatus.BAD_GATEWAY
    code = ErrorCode.LIBRARY_SYSTEM_UNAVAILABLE


class LibrarySystemTimeoutError(StackhandError):
    status = HTTPStatus.GATEWAY_TIMEOUT
    code = ErrorCode.LIBRARY_SYSTEM_TIMEOUT
