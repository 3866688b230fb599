import logging
import secrets
import time

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from stackhand.api.error_handlers import build_error_response
from stackhand.errors import InternalError
from stackhand.logs import current_request_id

logger = logging.getLogger(__name__)


class RequestLogMiddleware:
    """Logs each request under an id, sets common headers, and answers unhandled exceptions."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        request_id = secrets.token_hex(8)
        current_request_id.set(request_id)
        started_at = time.perf_counter()
        status: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                # Without no-store, a phone's HTTP cache writes patron data to its disk.
                MutableHeaders(scope=message).update(
                    {"X-Request-Id": request_id, "Cache-Control": "no-store"}
                )
            await send(message)

        try:
            await self._app(scope, receive, send_with_headers)
        except Exception:
            # Not raised again, because uvicorn would log the exception's message.
            logger.exception("unhandled exception")
            if status is None:
                response = build_error_response(InternalError(f"Request {request_id} failed"))
                await response(scope, receive, send_with_headers)
        # The path and the query can contain a patron barcode; the route template cannot.
        route = scope["route"].path_format if "route" in scope else "(unknown route)"
        duration_ms = (time.perf_counter() - started_at) * 1000
        logger.info("%s %s %s %.1f ms", scope["method"], route, status, duration_ms)
