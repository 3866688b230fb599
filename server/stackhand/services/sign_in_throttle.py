"""Limits on failed sign-ins.

The strict limit is per username and client address, so one user's mistakes do not affect
colleagues behind the same address. Two wider limits stop guessing across usernames and across
addresses. They exempt a user at an address from which that user has signed in before, so a third
party cannot use them to lock staff out.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from sqlmodel import Session

from stackhand.errors import InvalidCredentialsError
from stackhand.services import rate_limits
from stackhand.services.rate_limits import Counter, RateLimit

FAILURE_WINDOW = timedelta(minutes=5)
MAX_FAILURES_PER_USER_AND_ADDRESS = 10
MAX_FAILURES_PER_USER = 30
MAX_FAILURES_PER_ADDRESS = 100
KNOWN_ADDRESS_LIFETIME = timedelta(days=30)


@contextmanager
def throttle_sign_in(
    session: Session, institution_id: str, username: str, client_address: str
) -> Iterator[None]:
    """Count an InvalidCredentialsError of the block; raise RateLimitedError beyond a limit."""
    user = ("user", institution_id, username.casefold())
    address = ("address", institution_id, client_address)
    successes = Counter(("successes", *user, *address), KNOWN_ADDRESS_LIFETIME)
    strict_limit = RateLimit((*user, *address), FAILURE_WINDOW, MAX_FAILURES_PER_USER_AND_ADDRESS)
    limits = [strict_limit]
    if rate_limits.get_attempt_count(session, successes) == 0:
        limits.append(RateLimit(user, FAILURE_WINDOW, MAX_FAILURES_PER_USER))
        limits.append(RateLimit(address, FAILURE_WINDOW, MAX_FAILURES_PER_ADDRESS))

    rate_limits.check_rate_limits(session, limits)
    try:
        yield
    except InvalidCredentialsError:
        rate_limits.record_attempt(session, limits)
        raise
    # Concurrent guesses all pass the first check. This one hides a match beyond the limit.
    rate_limits.check_rate_limits(session, limits)
    rate_limits.reset_counter(session, strict_limit)
    rate_limits.increment_counter(session, successes)
