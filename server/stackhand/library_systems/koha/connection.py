"""Bounded HTTP access to each institution's Koha, shared by the requests of one process."""

from concurrent.futures import ThreadPoolExecutor
from functools import cache
from http.cookiejar import CookieJar, DefaultCookiePolicy
from threading import BoundedSemaphore, Lock

import httpx

from stackhand.errors import LibrarySystemTimeoutError, LibrarySystemUnavailableError

# Below the app's 15-second timeout, so that the app receives the 504.
DEADLINE_SECONDS = 10
MAX_RUNNING_CALL_COUNT = 4
MAX_WAITING_CALL_COUNT = 12
# Below Apache's default of 5 seconds, so that a connection is not reused while Apache closes it.
_KEEPALIVE_SECONDS = 2


class KohaConnection:
    """Runs calls on its own threads, which limits both their number and the caller's wait.

    httpx timeouts alone do not limit the wait: they restart with each chunk of a response.
    """

    def __init__(self) -> None:
        self._http_client = httpx.Client(
            # All staff members share this client, so its jar accepts no cookie.
            cookies=CookieJar(DefaultCookiePolicy(allowed_domains=[])),
            follow_redirects=False,
            limits=httpx.Limits(keepalive_expiry=_KEEPALIVE_SECONDS),
            timeout=DEADLINE_SECONDS,
        )
        self._executor = ThreadPoolExecutor(MAX_RUNNING_CALL_COUNT, thread_name_prefix="koha")
        self._call_slots = BoundedSemaphore(MAX_RUNNING_CALL_COUNT + MAX_WAITING_CALL_COUNT)

    def send_request(self, request: httpx.Request, timeout_seconds: float) -> httpx.Response:
        """Return Koha's response. A call that has not started by the timeout is never sent."""
        timeout_error = LibrarySystemTimeoutError(
            f"Koha did not answer within {DEADLINE_SECONDS} seconds"
        )
        if timeout_seconds <= 0:
            raise timeout_error
        if not self._call_slots.acquire(blocking=False):
            raise LibrarySystemTimeoutError("Koha has too many unanswered requests")
        call = self._executor.submit(self._http_client.send, request)
        call.add_done_callback(lambda _: self._call_slots.release())
        try:
            return call.result(timeout_seconds)
        except (TimeoutError, httpx.TimeoutException):
            call.cancel()
            raise timeout_error from None
        except httpx.RequestError as error:
            raise LibrarySystemUnavailableError(
                f"Koha is unreachable ({type(error).__name__})"
            ) from error


_connections_lock = Lock()


def get_connection(institution_id: str) -> KohaConnection:
    # Without the lock, concurrent first calls would each create a connection.
    with _connections_lock:
        return _create_connection(institution_id)


@cache
def _create_connection(_institution_id: str) -> KohaConnection:
    return KohaConnection()
