from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import JSON
from sqlmodel import Field, SQLModel

from stackhand.models.column_types import create_enum_type
from stackhand.schemas.imports import ImportState


class ImportJobRow(SQLModel, table=True):
    """An uploaded file's import, which the worker runs."""

    __tablename__ = "import_job"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    institution_id: str = Field(foreign_key="institution.id")
    created_at: datetime
    options: dict[str, Any] = Field(sa_type=JSON)
    state: ImportState = Field(default=ImportState.PENDING, sa_type=create_enum_type(ImportState))
    attempt_count: int = 0
    total_bytes: int
    processed_bytes: int = 0
    summary: dict[str, Any] | None = Field(default=None, sa_type=JSON)
    error: str | None = None


class ImportChunkRow(SQLModel, table=True):
    """A part of an uploaded file. The database holds it, so that a worker on any host reads it."""

    __tablename__ = "import_chunk"

    job_id: UUID = Field(foreign_key="import_job.id", ondelete="CASCADE", primary_key=True)
    chunk_index: int = Field(primary_key=True)
    content: bytes
