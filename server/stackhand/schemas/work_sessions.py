from datetime import date, datetime
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import model_validator

from stackhand.schemas.base import Identifier, Name, Schema, Timestamp


class WorkSessionKind(StrEnum):
    CHECK_IN = "checkIn"
    CHECK_OUT = "checkOut"
    INVENTORY = "inventory"
    RESHELVING = "reshelving"
    SHELF_READING = "shelfReading"


class WorkSessionState(StrEnum):
    """Declared in the order in which a work session advances."""

    ACTIVE = "active"
    FINISHED = "finished"
    SHARED = "shared"


class WorkSessionUpdate(Schema):
    kind: WorkSessionKind
    branch_id: Identifier
    location: Name | None = None
    """Required for `inventory`."""
    state: WorkSessionState
    started_at: Timestamp
    finished_at: Timestamp | None = None
    """Defaults to the time at which the server first sees a state after `active`."""

    @model_validator(mode="after")
    def validate_location(self) -> Self:
        if self.kind is WorkSessionKind.INVENTORY and self.location is None:
            raise ValueError("location is required when kind is 'inventory'")
        return self


class WorkSession(Schema):
    id: UUID
    kind: WorkSessionKind
    user_id: str
    branch_id: str
    location: str | None
    state: WorkSessionState
    started_at: datetime
    finished_at: datetime | None


class WorkSessionOverview(WorkSession):
    scan_counts_by_date: dict[date, int]
    """Dates are in the institution's time zone."""
    summary: dict[str, int] | None
    """The summary of the stored report, if there is one."""


class WorkSessionPage(Schema):
    sessions: list[WorkSessionOverview]
    """The signed-in user's work sessions, newest first."""
    next_cursor: str | None
