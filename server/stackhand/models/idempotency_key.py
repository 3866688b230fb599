from datetime import datetime

from sqlmodel import Field, SQLModel

from stackhand.models.column_types import create_enum_type
from stackhand.schemas.items import ItemStatus


class IdempotencyKeyRow(SQLModel, table=True):
    """A check-in or check-out request, and its response once the outcome is final."""

    __tablename__ = "idempotency_key"

    institution_id: str = Field(primary_key=True, foreign_key="institution.id")
    user_id: str = Field(primary_key=True)
    key: str = Field(primary_key=True)
    request_hash: str
    created_at: datetime = Field(index=True)
    prior_item_status: ItemStatus | None = Field(default=None, sa_type=create_enum_type(ItemStatus))
    """The item's status before the first write to a remote library system."""
    locked_until: datetime | None = None
    """End of the lease of the attempt that is calling the library system."""
    response_status: int | None = None
    response_body: str | None = None
