"""Validation of Koha's JSON responses."""

from http import HTTPStatus
from typing import TypeVar

import httpx
from pydantic import BaseModel, RootModel, ValidationError

from stackhand.errors import LibrarySystemUnavailableError

Resource = TypeVar("Resource", bound=BaseModel)


def parse_response(
    response: httpx.Response,
    resource_type: type[Resource],
    expected_status: HTTPStatus = HTTPStatus.OK,
) -> Resource:
    if response.status_code != expected_status:
        raise create_response_error(response)
    try:
        return resource_type.model_validate_json(response.content)
    except ValidationError as error:
        field_path = ".".join(map(str, ("body", *error.errors()[0]["loc"])))
        # A ValidationError quotes the response, which can contain patron data.
        raise create_response_error(response, f"an invalid {field_path}") from None


def parse_rows(response: httpx.Response, row_type: type[Resource]) -> list[Resource]:
    # mypy does not accept a variable as a type argument.
    list_type = RootModel[list[row_type]]  # type: ignore[valid-type]
    return parse_response(response, list_type).root


def create_response_error(
    response: httpx.Response, problem: str = "an unexpected status"
) -> LibrarySystemUnavailableError:
    request = response.request
    return LibrarySystemUnavailableError(
        f"Koha answered {request.method} {request.url.path} with {problem} "
        f"(HTTP {response.status_code})"
    )
