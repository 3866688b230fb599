"""The WebSocket that tells phones to refetch a branch's pull list."""

from contextlib import suppress
from datetime import UTC, datetime

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool

from stackhand.api.error_handlers import DATABASE_OUTAGE_ERRORS
from stackhand.errors import AuthenticationError, ServiceUnavailableError, TokenInvalidError
from stackhand.models.staff_session import StaffSessionRow
from stackhand.schemas.authentication import Permission
from stackhand.schemas.holds import PullListEvent
from stackhand.services.authentication import authenticate_token
from stackhand.services.notification_listener import NotificationListener, Subscription
from stackhand.services.notifications import PullListChanged, StaffSessionsRevoked

SUBPROTOCOL = "bearer"
STAFF_SESSION_ENDED_CLOSE_CODE = 4401

router = APIRouter()


@router.websocket("/pulllists/events")
async def stream_pull_list_events(websocket: WebSocket) -> None:
    listener: NotificationListener = websocket.app.state.notification_listener
    staff_session = await _authenticate_websocket(websocket)
    async with listener.open_subscription(staff_session.institution_id) as subscription:
        # The subscription misses a revocation between the first check and its own start.
        await _authenticate_websocket(websocket)
        await websocket.accept(SUBPROTOCOL)
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(_serve_events, websocket, subscription, staff_session.expires_at)
            await _wait_for_disconnect(websocket)
            task_group.cancel_scope.cancel()


async def _authenticate_websocket(websocket: WebSocket) -> StaffSessionRow:
    """Read the token from the subprotocols: a URL is logged, and browsers cannot set headers."""
    subprotocols = websocket.scope["subprotocols"]
    if len(subprotocols) != 2 or subprotocols[0] != SUBPROTOCOL:
        raise TokenInvalidError(f"Expected the subprotocols '{SUBPROTOCOL}' and the token")
    async with websocket.app.state.session_limiter.open_session() as session:
        context = await run_in_threadpool(authenticate_token, session, subprotocols[1])
    context.check_permission(Permission.PULL_HOLDS)
    return context.staff_session


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def _serve_events(
    websocket: WebSocket, subscription: Subscription, expires_at: datetime
) -> None:
    """Forward events, and close when the staff session ends or events may have been missed."""
    with suppress(WebSocketDisconnect):
        try:
            with anyio.fail_after((expires_at - datetime.now(UTC)).total_seconds()):
                await _forward_events(websocket, subscription)
        except (AuthenticationError, TimeoutError):
            await websocket.close(STAFF_SESSION_ENDED_CLOSE_CODE)
        except (ServiceUnavailableError, *DATABASE_OUTAGE_ERRORS):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _forward_events(websocket: WebSocket, subscription: Subscription) -> None:
    while True:
        notifications = await subscription.receive_notifications()
        if any(isinstance(notification, StaffSessionsRevoked) for notification in notifications):
            await _authenticate_websocket(websocket)
        for notification in notifications:
            if isinstance(notification, PullListChanged):
                event = PullListEvent(branch_id=notification.branch_id)
                await websocket.send_text(event.model_dump_json(by_alias=True))
