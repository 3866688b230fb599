from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field, SQLModel

from stackhand.models.column_types import create_enum_type
from stackhand.schemas.authentication import Permission


class StaffSessionRow(SQLModel, table=True):
    """A sign-in. A token refers to this row, so deleting the row revokes the token."""

    __tablename__ = "staff_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    institution_id: str = Field(foreign_key="institution.id")
    user_id: str
    display_name: str
    permissions: list[Permission] = Field(sa_type=ARRAY(create_enum_type(Permission)))
    encrypted_system_session: str | None = Field(default=None, repr=False)
    expires_at: datetime
