from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from stackhand.schemas.base import ScannedText, Schema, Timestamp
from stackhand.schemas.check_ins import ClearedStatus
from stackhand.schemas.items import ExceptionType, Item

MAX_SCAN_BATCH_SIZE = 500


class ScanResult(StrEnum):
    OK = "ok"
    EXCEPTION = "exception"
    PRESENT = "present"
    MISSING = "missing"
    OUT_OF_ORDER = "outOfOrder"
    NOT_FOUND = "notFound"


class ScanSubmission(Schema):
    id: UUID
    barcode: ScannedText
    """Unconstrained: an unusable barcode is this scan's `notFound`, not the batch's failure."""
    scanned_at: Timestamp
    result: ScanResult | None = None
    """The mark of a shelf reading scan: `present` (the default), `missing` or `outOfOrder`."""


class ScanBatch(Schema):
    scans: list[ScanSubmission] = Field(max_length=MAX_SCAN_BATCH_SIZE)


class ScanEntry(Schema):
    id: UUID
    session_id: UUID
    barcode: str
    """The item's barcode if one matched, else the submitted text."""
    scanned_at: datetime
    result: ScanResult
    exception_type: ExceptionType | None
    """In shelf reading, the exception that remains after a missing status was cleared."""
    cleared_status: ClearedStatus | None
    item: Item | None
    """The item as it was when the server had processed the scan."""


class ScanBatchResult(Schema):
    scans: list[ScanEntry]
    """In submission order. A scan that is absent was not processed; submit it again."""


class ScanPage(Schema):
    scans: list[ScanEntry]
    next_cursor: str | None
