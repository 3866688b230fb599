from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 4 * 1024 * 1024


class BodyLimitMiddleware:
    """Refuses an oversized body by its Content-Length, or as soon as it exceeds the limit.

    Starlette's own middleware answers in plain text, not with an `ErrorResponse`.
    """

    def __init__(self, app: ASGIApp, limits_by_path: dict[str, int]) -> None:
        self._app = app
        self._limits_by_path = limits_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        max_bytes = self._limits_by_path.get(scope["path"], MAX_BODY_BYTES)
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            _check_size(int(Headers(scope=scope).get("content-length", 0)), max_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            _check_size(received_bytes, max_bytes)
            return message

        await self._app(scope, receive_within_limit, send)


def _check_size(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        # FastAPI's body parser converts every other exception class to status 400.
        raise HTTPException(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"The request body exceeds {max_bytes} bytes"
        )
