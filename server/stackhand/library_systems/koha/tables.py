from datetime import datetime
from enum import StrEnum, auto
from typing import Any

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from stackhand.models.column_types import create_enum_type


class QueueEntryState(StrEnum):
    QUEUED = auto()
    UNQUEUED = auto()
    """Koha no longer proposes this copy. The entry is listed only while it is marked pulled."""
    CANCELLED = auto()
    """Listed as "return to shelf" until it is dismissed."""
    CLOSED = auto()


class QueueEntryRow(SQLModel, table=True):
    """A row of Koha's holds queue. In Koha it has no id, and it vanishes without a reason."""

    __tablename__ = "koha_queue_entry"
    __table_args__ = (Index("ix_koha_queue_entry_branch", "institution_id", "branch_id"),)

    id: str = Field(primary_key=True)
    institution_id: str = Field(foreign_key="institution.id")
    branch_id: str
    state: QueueEntryState = Field(sa_type=create_enum_type(QueueEntryState))
    fingerprint: str | None = Field(unique=True)
    """Keyed hash that identifies the hold and the copy. None once cancelled or closed."""
    encrypted_entry: str | None = Field(repr=False)
    """The KohaQueueEntry, which has Koha's patron id. None once cancelled or closed."""
    hold: dict[str, Any] = Field(sa_type=JSONB)
    """The Hold as of `last_queued_at`."""
    last_queued_at: datetime
