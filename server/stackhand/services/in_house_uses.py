"""In-house uses. Each reshelving scan of a cataloged item is one use."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime

from sqlmodel import Session, col, select

from stackhand.models.scan import ScanRow
from stackhand.models.work_session import WorkSessionRow
from stackhand.schemas.items import Item
from stackhand.schemas.work_sessions import WorkSessionKind

FETCH_ROW_COUNT = 1000


@dataclass(frozen=True)
class InHouseUse:
    used_at: datetime
    branch_id: str
    """The branch at which the item was scanned."""
    item: Item
    """The item as it was when the server processed the scan."""


def list_in_house_uses(
    session: Session,
    institution_id: str,
    start_at: datetime | None = None,
    end_at: datetime | None = None,
) -> Iterator[InHouseUse]:
    """Stream the uses from `start_at` (inclusive) to `end_at` (exclusive), oldest first."""
    statement = (
        select(ScanRow.scanned_at, WorkSessionRow.branch_id, ScanRow.item)
        .join(WorkSessionRow)
        .where(WorkSessionRow.institution_id == institution_id)
        .where(WorkSessionRow.kind == WorkSessionKind.RESHELVING, col(ScanRow.item).is_not(None))
        .order_by(col(ScanRow.scanned_at), col(ScanRow.sequence_number))
        .execution_options(yield_per=FETCH_ROW_COUNT)
    )
    if start_at:
        statement = statement.where(ScanRow.scanned_at >= start_at)
    if end_at:
        statement = statement.where(ScanRow.scanned_at < end_at)
    for scanned_at, branch_id, item in session.exec(statement):
        yield InHouseUse(scanned_at, branch_id, Item.model_validate(item))
