from datetime import datetime

from sqlmodel import Field, SQLModel


class RateLimitCounterRow(SQLModel, table=True):
    """The attempts of one subject in one fixed time window."""

    __tablename__ = "rate_limit_counter"

    key: str = Field(primary_key=True)
    """Keyed hash of the limit's name and subject; a mistyped username can be a password."""
    attempt_count: int
    expires_at: datetime
