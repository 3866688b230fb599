"""Calls to Koha's REST API and staff pages, as one staff member and within one deadline."""

import json
import time
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from http import HTTPStatus
from typing import Generic, TypeVar

import httpx
from pydantic import BaseModel, Field
from sqlmodel import Session

from stackhand.errors import PermissionDeniedError, TokenExpiredError
from stackhand.library_systems.koha.connection import DEADLINE_SECONDS, get_connection
from stackhand.library_systems.koha.parsing import create_response_error, parse_response, parse_rows
from stackhand.library_systems.koha.resources import KohaRefusal
from stackhand.models.institution import InstitutionRow

SESSION_COOKIE_NAME = "CGISESSID"
_ALL_ROWS = -1

Row = TypeVar("Row", bound=BaseModel)
Condition = Mapping[str, object] | Sequence[Mapping[str, object]]
"""Koha's `q` filter: all entries of a mapping apply, and any element of a sequence."""


class KohaSession(BaseModel):
    """What is kept of a Koha login between requests."""

    session_id: str = Field(default="", repr=False)
    csrf_token: str = Field(default="", repr=False)
    can_circulate: bool = False


@dataclass(frozen=True)
class SearchResult(Generic[Row]):
    rows: list[Row]
    total_count: int
    """The number of matches, or of `rows` if the route reports none."""


class KohaClient:
    def __init__(
        self, session: Session, institution: InstitutionRow, koha_session: KohaSession
    ) -> None:
        self.koha_session = koha_session
        self._session = session
        self._institution_id = institution.id
        self._base_url = str(institution.system_base_url).rstrip("/")
        self._deadline = time.monotonic() + DEADLINE_SECONDS

    @property
    def remaining_seconds(self) -> float:
        return self._deadline - time.monotonic()

    def search_rows(
        self,
        path: str,
        row_type: type[Row],
        condition: Condition | None = None,
        *,
        embed: str | None = None,
        order_by: str | None = None,
        limit: int = _ALL_ROWS,
    ) -> SearchResult[Row]:
        parameters = {"_per_page": str(limit)}
        if condition is not None:
            parameters["q"] = json.dumps(condition, ensure_ascii=False, separators=(",", ":"))
        if order_by is not None:
            parameters["_order_by"] = order_by
        headers = {"x-koha-embed": embed} if embed else {}
        response = self.call_api("GET", path, parameters=parameters, headers=headers)
        rows = parse_rows(response, row_type)
        return SearchResult(rows, int(response.headers.get("x-total-count", len(rows))))

    def call_api(
        self,
        method: str,
        path: str,
        *,
        parameters: Mapping[str, str | int] | None = None,
        headers: Mapping[str, str] | None = None,
        body: Mapping[str, object] | None = None,
    ) -> httpx.Response:
        """Return the response, unless the login has ended or lacks the route's permission."""
        url = f"{self._base_url}/api/v1{path}"
        request = httpx.Request(method, url, params=parameters, headers=headers, json=body)
        request.headers["accept"] = "application/json"
        response = self._send_request(request)
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            raise TokenExpiredError("The Koha session has ended")
        if response.status_code == HTTPStatus.FORBIDDEN:
            refusal = parse_response(response, KohaRefusal, HTTPStatus.FORBIDDEN)
            if refusal.required_permissions:
                raise PermissionDeniedError
        return response

    def get_page(
        self, path: str, parameters: Mapping[str, str | int] | None = None
    ) -> httpx.Response:
        url = self._build_page_url(path)
        return self._send_request(httpx.Request("GET", url, params=parameters))

    def submit_form(self, path: str, fields: Mapping[str, str | int]) -> httpx.Response:
        """Koha answers most refusals with HTTP 200, so the caller must verify the effect."""
        data = {**fields, "csrf_token": self.koha_session.csrf_token}
        return self._send_request(httpx.Request("POST", self._build_page_url(path), data=data))

    def _build_page_url(self, path: str) -> str:
        return f"{self._base_url}/cgi-bin/koha/{path}"

    def _send_request(self, request: httpx.Request) -> httpx.Response:
        request.headers.update({"user-agent": "Stackhand", "accept-encoding": "gzip"})
        if self.koha_session.session_id:
            request.headers["cookie"] = f"{SESSION_COOKIE_NAME}={self.koha_session.session_id}"
        # Committing returns the database connection to the pool for the duration of the call.
        self._session.commit()
        connection = get_connection(self._institution_id)
        response = connection.send_request(request, self.remaining_seconds)
        if response.is_server_error:
            raise create_response_error(response)
        return response
