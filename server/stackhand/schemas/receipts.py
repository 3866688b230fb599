from enum import StrEnum
from uuid import UUID

from pydantic import EmailStr, Field

from stackhand.schemas.authentication import Language
from stackhand.schemas.base import Barcode, Identifier, Schema

MAX_RECEIPT_ITEM_COUNT = 200


class DeliveryState(StrEnum):
    NOT_REQUESTED = "notRequested"
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"


class ReceiptRequest(Schema):
    patron_barcode: Barcode
    branch_id: Identifier
    item_barcodes: list[Barcode] = Field(min_length=1, max_length=MAX_RECEIPT_ITEM_COUNT)
    language: Language


class ReceiptEmailRequest(Schema):
    email_address: EmailStr | None = None
    """Used for this receipt only. Defaults to the patron's address on file."""


class Receipt(Schema):
    id: UUID
    html: str
    text: str
    delivery_state: DeliveryState
