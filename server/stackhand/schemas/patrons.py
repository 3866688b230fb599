from enum import StrEnum

from stackhand.schemas.base import Schema


class BlockCode(StrEnum):
    RESTRICTED = "restricted"
    EXPIRED = "expired"
    CARD_LOST = "cardLost"
    ADDRESS_UNCONFIRMED = "addressUnconfirmed"


class Patron(Schema):
    barcode: str
    name: str
    email: str | None
    blocked: bool
    block_reason: str | None
    block_code: BlockCode | None
    """Set if `blockReason` is a standard reason, which the app translates, not staff text."""
    loan_count: int
