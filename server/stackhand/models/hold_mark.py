from datetime import datetime

from sqlmodel import Field, SQLModel


class HoldMarkRow(SQLModel, table=True):
    """The pulled mark and the circulation group of a hold that the library system owns."""

    __tablename__ = "hold_mark"

    institution_id: str = Field(primary_key=True, foreign_key="institution.id")
    hold_id: str = Field(primary_key=True)
    pulled_at: datetime | None = None
    pulled_by_user_id: str | None = None
    pulled_by_name: str | None = None
    circulation_group_id: str | None = Field(
        default=None, foreign_key="circulation_group.id", ondelete="SET NULL"
    )
