from datetime import datetime
from uuid import UUID

from sqlalchemy import JSON
from sqlmodel import Field, SQLModel


class ReportRow(SQLModel, table=True):
    __tablename__ = "report"

    session_id: UUID = Field(primary_key=True, foreign_key="work_session.id")
    generated_at: datetime
    summary: dict[str, int] = Field(sa_type=JSON)
    lists: dict[str, list[str]] = Field(sa_type=JSON)
