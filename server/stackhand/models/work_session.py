from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from stackhand.models.column_types import create_enum_type
from stackhand.schemas.work_sessions import WorkSessionKind, WorkSessionState


class WorkSessionRow(SQLModel, table=True):
    __tablename__ = "work_session"
    __table_args__ = (
        Index("ix_work_session_owner", "institution_id", "user_id", "started_at", "id"),
    )

    id: UUID = Field(primary_key=True)
    institution_id: str = Field(foreign_key="institution.id")
    user_id: str
    kind: WorkSessionKind = Field(sa_type=create_enum_type(WorkSessionKind))
    branch_id: str
    location: str | None
    state: WorkSessionState = Field(sa_type=create_enum_type(WorkSessionState))
    started_at: datetime
    finished_at: datetime | None
    last_sequence_number: int = 0
    """The highest `ScanRow.sequence_number` that has been allocated."""
