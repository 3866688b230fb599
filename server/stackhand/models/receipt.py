from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import UniqueConstraint
from sqlmodel import Field, SQLModel

from stackhand.models.column_types import create_enum_type
from stackhand.schemas.receipts import DeliveryState


class ReceiptRow(SQLModel, table=True):
    """A rendered receipt. It contains patron data, so the worker purges it."""

    __tablename__ = "receipt"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    institution_id: str = Field(foreign_key="institution.id")
    created_at: datetime
    patron_email: str | None
    subject: str
    html: str
    text: str


class ReceiptEmailRow(SQLModel, table=True):
    """The job that delivers one receipt to one address."""

    __tablename__ = "receipt_email"
    __table_args__ = (UniqueConstraint("receipt_id", "recipient"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    receipt_id: UUID = Field(foreign_key="receipt.id", ondelete="CASCADE")
    recipient: str
    state: DeliveryState = Field(sa_type=create_enum_type(DeliveryState))
    requested_at: datetime
    attempt_count: int
    next_attempt_at: datetime
