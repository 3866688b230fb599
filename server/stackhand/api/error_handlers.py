"""Conversion of exceptions to `ErrorResponse` bodies."""

import logging
from collections.abc import Callable
from http import HTTPStatus
from typing import Any

from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException

from stackhand.errors import (
    AuthenticationError,
    InvalidRequestError,
    NotFoundError,
    RequestTooLargeError,
    ServiceUnavailableError,
    StackhandError,
)
from stackhand.schemas.base import replace_unstorable_characters
from stackhand.schemas.errors import ErrorResponse

MAX_VALIDATION_MESSAGE_LENGTH = 500
DATABASE_OUTAGE_ERRORS = (
    sqlalchemy_errors.InterfaceError,
    sqlalchemy_errors.OperationalError,
    sqlalchemy_errors.TimeoutError,
)
ERROR_CLASSES_BY_STATUS: dict[int, type[StackhandError]] = {
    HTTPStatus.NOT_FOUND: NotFoundError,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: RequestTooLargeError,
}

logger = logging.getLogger(__name__)


def build_error_response(error: StackhandError) -> Response:
    headers = {"WWW-Authenticate": "Bearer"} if isinstance(error, AuthenticationError) else None
    return Response(error.to_json(), error.status, headers, "application/json")


async def handle_stackhand_error(_request: Request, error: StackhandError) -> Response:
    return build_error_response(error)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
    """Name each invalid field and its rule, but not its value, which can be a password."""
    problems = (
        f"{'.'.join(map(str, problem['loc']))}: {problem['msg']}" for problem in error.errors()
    )
    message = "; ".join(problems)[:MAX_VALIDATION_MESSAGE_LENGTH]
    return build_error_response(InvalidRequestError(replace_unstorable_characters(message)))


async def handle_http_exception(_request: Request, exception: HTTPException) -> Response:
    """Convert the framework's own errors, such as an unknown route or method."""
    error_class = ERROR_CLASSES_BY_STATUS.get(exception.status_code, InvalidRequestError)
    body = error_class(exception.detail).to_json()
    return Response(body, exception.status_code, exception.headers, "application/json")


async def handle_database_outage(_request: Request, error: Exception) -> Response:
    logger.error("database is unavailable: %s", type(error.__cause__ or error).__name__)
    return build_error_response(ServiceUnavailableError("The database is unavailable"))


EXCEPTION_HANDLERS: dict[int | type[Exception], Callable[..., Any]] = {
    StackhandError: handle_stackhand_error,
    RequestValidationError: handle_validation_error,
    HTTPException: handle_http_exception,
    **dict.fromkeys(DATABASE_OUTAGE_ERRORS, handle_database_outage),
}
ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was refused."},
    "5XX": {"model": ErrorResponse, "description": "The server or the library system failed."},
}
