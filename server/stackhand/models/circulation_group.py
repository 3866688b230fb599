from uuid import uuid4

from sqlalchemy import UniqueConstraint
from sqlmodel import Field, SQLModel


class CirculationGroupRow(SQLModel, table=True):
    __tablename__ = "circulation_group"
    __table_args__ = (UniqueConstraint("institution_id", "name"),)

    id: str = Field(default_factory=lambda: str(uuid4()), primary_key=True)
    institution_id: str = Field(foreign_key="institution.id")
    name: str
