from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, UniqueConstraint
from sqlmodel import Field, SQLModel

from stackhand.models.column_types import create_enum_type
from stackhand.schemas.check_ins import ClearedStatus
from stackhand.schemas.items import ExceptionType
from stackhand.schemas.scans import ScanResult


class ScanRow(SQLModel, table=True):
    __tablename__ = "scan"
    __table_args__ = (UniqueConstraint("session_id", "sequence_number"),)

    session_id: UUID = Field(primary_key=True, foreign_key="work_session.id")
    id: UUID = Field(primary_key=True)
    sequence_number: int
    """Submission order within the work session. A repeated batch can leave gaps."""
    barcode: str
    scanned_at: datetime
    result: ScanResult = Field(sa_type=create_enum_type(ScanResult))
    exception_type: ExceptionType | None = Field(sa_type=create_enum_type(ExceptionType))
    cleared_status: ClearedStatus | None = Field(sa_type=create_enum_type(ClearedStatus))
    item: dict[str, Any] | None = Field(sa_type=JSON(none_as_null=True))
    """Snapshot of the `Item`, so that a repeated scan returns its first result."""
