from datetime import datetime
from enum import StrEnum

from stackhand.schemas.base import Barcode, Identifier, Schema
from stackhand.schemas.items import Item


class ClearedStatus(StrEnum):
    MISSING = "missing"
    LOST = "lost"


class Routing(StrEnum):
    SHELVE = "shelve"
    HOLD_SHELF = "holdShelf"
    TRANSIT = "transit"


class CheckInRequest(Schema):
    item_barcode: Barcode
    branch_id: Identifier


class CheckInResult(Schema):
    item_barcode: str
    cleared_status: ClearedStatus | None
    routing: Routing
    destination_branch_id: str | None
    """The pickup branch for `transit`; for `shelve`, the item's branch if it is another one."""
    scanned_at: datetime
    item: Item
