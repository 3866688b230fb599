"""Database sessions for requests.

FastAPI runs each synchronous dependency, the route and the response validation as separate calls
in a thread pool, and a request keeps its database connection between them. If requests that wait
for a connection could occupy every thread, those that hold one could never finish. So the number
of open sessions is limited to the number of threads.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import anyio
from sqlmodel import Session

from stackhand.database import create_session

MAX_OPEN_SESSIONS = 200


class SessionLimiter:
    def __init__(self) -> None:
        self._semaphore = anyio.Semaphore(MAX_OPEN_SESSIONS)
        anyio.to_thread.current_default_thread_limiter().total_tokens = MAX_OPEN_SESSIONS

    @asynccontextmanager
    async def open_session(self) -> AsyncIterator[Session]:
        """Yield a session. Whatever the block has not committed is rolled back."""
        async with self._semaphore:
            session = create_session()
            try:
                yield session
            finally:
                if session.in_transaction():
                    with anyio.CancelScope(shield=True):
                        await anyio.to_thread.run_sync(session.close)
