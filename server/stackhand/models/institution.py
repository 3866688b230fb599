from datetime import datetime

from sqlmodel import Field, SQLModel

from stackhand.models.column_types import create_enum_type
from stackhand.schemas.institutions import LibrarySystemKind

DEFAULT_LOAN_PERIOD_DAYS = 28


class InstitutionRow(SQLModel, table=True):
    __tablename__ = "institution"

    id: str = Field(primary_key=True)
    name: str
    time_zone: str
    contact_email: str | None = None
    library_system: LibrarySystemKind = Field(
        default=LibrarySystemKind.BUILTIN, sa_type=create_enum_type(LibrarySystemKind)
    )
    system_base_url: str | None = None
    loan_period_days: int = DEFAULT_LOAN_PERIOD_DAYS
    activated_at: datetime | None = None

    @property
    def activated(self) -> bool:
        return self.activated_at is not None
