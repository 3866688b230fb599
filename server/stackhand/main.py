"""The ASGI application and its server."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from stackhand.api import (
    authentication,
    branches,
    catalog,
    circulation,
    health,
    holds,
    imports,
    institutions,
    items,
    pull_list_events,
    pull_lists,
    receipts,
    work_sessions,
)
from stackhand.api.body_limit import BodyLimitMiddleware
from stackhand.api.database_sessions import SessionLimiter
from stackhand.api.error_handlers import ERROR_RESPONSES, EXCEPTION_HANDLERS
from stackhand.api.request_log import RequestLogMiddleware
from stackhand.logs import configure_logging
from stackhand.schemas.imports import MAX_IMPORT_FILE_BYTES
from stackhand.services.notification_listener import NotificationListener
from stackhand.settings import get_settings

ROUTERS = (
    health.router,
    items.router,
    circulation.router,
    work_sessions.router,
    pull_lists.router,
    pull_list_events.router,
    holds.router,
    catalog.router,
    branches.router,
    receipts.router,
    authentication.router,
    institutions.router,
    imports.router,
)
MULTIPART_FRAMING_BYTES = 64 * 1024
MAX_UPLOAD_BODY_BYTES = MAX_IMPORT_FILE_BYTES + MULTIPART_FRAMING_BYTES
MIN_COMPRESSED_BODY_BYTES = 1400
MAX_WEBSOCKET_MESSAGE_BYTES = 1024
# Longer than the idle timeout of common proxies, which otherwise reuse a closing connection.
KEEP_ALIVE_TIMEOUT_SECONDS = 75


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    configure_logging()
    app.state.session_limiter = SessionLimiter()
    app.state.notification_listener = NotificationListener(get_settings().database_url)
    # Otherwise each full garbage collection stalls a request while it scans all imported modules.
    gc.freeze()
    async with asyncio.TaskGroup() as task_group:
        listener_task = task_group.create_task(app.state.notification_listener.listen_forever())
        yield
        listener_task.cancel()


def create_app() -> FastAPI:
    app = FastAPI(
        title="Stackhand",
        version=version("stackhand"),
        lifespan=run_lifespan,
        exception_handlers=EXCEPTION_HANDLERS,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        redirect_slashes=False,
        # Both documentation pages load scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(BodyLimitMiddleware, limits_by_path={"/imports": MAX_UPLOAD_BODY_BYTES})
    app.add_middleware(GZipMiddleware, minimum_size=MIN_COMPRESSED_BODY_BYTES, compresslevel=1)
    app.add_middleware(RequestLogMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app


def run_server(host: str, port: int, worker_count: int) -> None:
    get_settings()  # Raises for invalid settings before any worker process starts.
    uvicorn.run(
        "stackhand.main:create_app",
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        access_log=False,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
    )
