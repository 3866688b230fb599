"""Fixed-window rate limits. Counters are in PostgreSQL, so all server processes share them."""

import json
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, case, col, delete, select

from stackhand.encryption import compute_keyed_hash
from stackhand.errors import RateLimitedError
from stackhand.models.rate_limit_counter import RateLimitCounterRow

RATE_LIMITED_MESSAGE = "Too many attempts; try again later"


@dataclass(frozen=True)
class Counter:
    """Counts the attempts of `subject`. The window starts at the first attempt."""

    subject: tuple[str, ...]
    window: timedelta

    @property
    def key(self) -> str:
        return compute_keyed_hash(json.dumps(self.subject))


@dataclass(frozen=True)
class RateLimit(Counter):
    max_attempt_count: int


def get_attempt_count(session: Session, counter: Counter) -> int:
    statement = select(RateLimitCounterRow.attempt_count).where(
        RateLimitCounterRow.key == counter.key, RateLimitCounterRow.expires_at > datetime.now(UTC)
    )
    return session.exec(statement).first() or 0


def increment_counter(session: Session, counter: Counter) -> int:
    """Count one attempt, and return the attempt count of the current window."""
    now = datetime.now(UTC)
    attempt_count = col(RateLimitCounterRow.attempt_count)
    expires_at = col(RateLimitCounterRow.expires_at)
    statement = (
        insert(RateLimitCounterRow)
        .values(key=counter.key, attempt_count=1, expires_at=now + counter.window)
        .on_conflict_do_update(
            index_elements=["key"],
            set_={
                "attempt_count": case((expires_at > now, attempt_count + 1), else_=1),
                "expires_at": case((expires_at > now, expires_at), else_=now + counter.window),
            },
        )
        .returning(attempt_count)
    )
    return session.scalars(statement).one()


def reset_counter(session: Session, counter: Counter) -> None:
    session.exec(delete(RateLimitCounterRow).filter_by(key=counter.key))


def check_rate_limits(session: Session, limits: list[RateLimit]) -> None:
    """Raise RateLimitedError if one of `limits` has no attempt left."""
    if any(get_attempt_count(session, limit) >= limit.max_attempt_count for limit in limits):
        raise RateLimitedError(RATE_LIMITED_MESSAGE)


def record_attempt(session: Session, limits: list[RateLimit]) -> None:
    """Count and commit one attempt; raise RateLimitedError if it exceeds one of `limits`."""
    exceeded = [increment_counter(session, limit) > limit.max_attempt_count for limit in limits]
    session.commit()
    if any(exceeded):
        raise RateLimitedError(RATE_LIMITED_MESSAGE)
