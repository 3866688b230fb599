from datetime import datetime
from enum import StrEnum

from pydantic import ConfigDict

from stackhand.schemas.base import Name, Schema

DEFAULT_SHELF_LIST_COUNT = 50
MAX_SHELF_LIST_COUNT = 1000


class ItemStatus(StrEnum):
    AVAILABLE = "available"
    CHECKED_OUT = "checkedOut"
    MISSING = "missing"
    LOST = "lost"
    IN_TRANSIT = "inTransit"
    ON_HOLD_SHELF = "onHoldShelf"
    IN_PROCESS = "inProcess"


class ItemFormat(StrEnum):
    BOOK = "book"
    SERIAL = "serial"
    VIDEO = "video"
    AUDIO = "audio"
    SCORE = "score"
    MAP = "map"
    OTHER = "other"


class ExceptionType(StrEnum):
    NOT_IN_CATALOG = "notInCatalog"
    ON_HOLD = "onHold"
    IN_TRANSIT = "inTransit"
    LOST = "lost"
    MISSING = "missing"
    CHECKED_OUT = "checkedOut"
    WRONG_LOCATION = "wrongLocation"


class Item(Schema):
    barcode: str
    catalog_record_id: str
    title: str
    author: str
    """Empty if unknown."""
    format: ItemFormat
    call_number: str
    """Empty if the item has none."""
    volume: str | None
    """Display text, such as `v.2`."""
    copy_number: str | None
    """Display text, such as `c.2`."""
    normalized_call_number: str
    """Sort key of call number, volume and copy. Keys compare by code point."""
    branch_id: str
    permanent_location: str
    temporary_location: str | None
    status: ItemStatus
    has_open_hold: bool
    due_at: datetime | None

    @property
    def effective_location(self) -> str:
        return self.temporary_location or self.permanent_location


class ShelfItem(Item):
    exception_type: ExceptionType | None
    """The exception that a scan of this item in the listed location raises."""


class ShelfItemPage(Schema):
    items: list[ShelfItem]
    next_cursor: str | None


class LocationItemPage(ShelfItemPage):
    total_count: int | None
    """Item count of all pages; null after the first page, and for a very large location."""


class ItemNeighbors(Schema):
    """The nearest available items in an item's branch and effective location."""

    previous: Item | None
    next: Item | None


class PermanentLocationChange(Schema):
    model_config = ConfigDict(extra="forbid")

    permanent_location: Name


class TemporaryLocationChange(Schema):
    model_config = ConfigDict(extra="forbid")

    temporary_location: Name | None
    """Null clears the temporary location."""


LocationChange = PermanentLocationChange | TemporaryLocationChange
