"""One LISTEN connection per server process, shared by its WebSockets."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import psycopg
from pydantic import TypeAdapter

from stackhand.database import CONNECTION_OPTIONS
from stackhand.errors import ServiceUnavailableError
from stackhand.services.notifications import NOTIFICATION_CHANNEL, Notification

RECONNECT_DELAY_SECONDS = 1
SUBSCRIBE_TIMEOUT_SECONDS = 5
NOTIFICATION_ADAPTER: TypeAdapter[Notification] = TypeAdapter(Notification)

logger = logging.getLogger(__name__)


class Subscription:
    """Pending notifications. Equal ones merge, so a slow reader needs bounded memory."""

    def __init__(self) -> None:
        self._pending: list[Notification] = []
        self._changed = asyncio.Event()
        self._is_interrupted = False

    def add_notification(self, notification: Notification) -> None:
        if notification not in self._pending:
            self._pending.append(notification)
        self._changed.set()

    def mark_interrupted(self) -> None:
        self._is_interrupted = True
        self._changed.set()

    async def receive_notifications(self) -> list[Notification]:
        """Wait for notifications; raise ServiceUnavailableError if some may have been missed."""
        await self._changed.wait()
        if self._is_interrupted:
            raise ServiceUnavailableError("The database connection was lost")
        self._changed.clear()
        notifications, self._pending = self._pending, []
        return notifications


class NotificationListener:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._listening = asyncio.Event()
        self._subscriptions: defaultdict[str, set[Subscription]] = defaultdict(set)

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._dispatch_notifications()
            except Exception:
                logger.exception("LISTEN failed; reconnecting in %d s", RECONNECT_DELAY_SECONDS)
            self._listening.clear()
            for subscriptions in self._subscriptions.values():
                for subscription in subscriptions:
                    subscription.mark_interrupted()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    @asynccontextmanager
    async def open_subscription(self, institution_id: str) -> AsyncIterator[Subscription]:
        """Yield a subscription that receives every later notification of the institution."""
        try:
            async with asyncio.timeout(SUBSCRIBE_TIMEOUT_SECONDS):
                await self._listening.wait()
        except TimeoutError as error:
            raise ServiceUnavailableError("Live updates are unavailable") from error
        subscription = Subscription()
        self._subscriptions[institution_id].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[institution_id].remove(subscription)

    async def _dispatch_notifications(self) -> None:
        conninfo = psycopg.conninfo.make_conninfo(self._database_url, **CONNECTION_OPTIONS)
        async with await psycopg.AsyncConnection.connect(conninfo, autocommit=True) as connection:
            await connection.execute(f"LISTEN {NOTIFICATION_CHANNEL}")
            self._listening.set()
            async for message in connection.notifies():
                notification = NOTIFICATION_ADAPTER.validate_json(message.payload)
                for subscription in self._subscriptions[notification.institution_id]:
                    subscription.add_notification(notification)
