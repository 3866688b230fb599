"""Item lookup by barcode."""

from collections.abc import Collection
from typing import Any

from sqlalchemy import CursorResult, String, and_, any_, bindparam, cast, func, select
from sqlmodel import col

from stackhand.errors import ItemNotFoundError
from stackhand.library_systems.builtin.scope import INSTITUTION_ID, InstitutionScope
from stackhand.library_systems.builtin.tables import (
    IS_OPEN_HOLD,
    IS_OPEN_LOAN,
    HoldRow,
    ItemRow,
    LoanRow,
)
from stackhand.library_systems.rules import ITEM_NOT_FOUND_MESSAGE
from stackhand.schemas.items import Item

IS_ITEM_WITH_BARCODE = and_(
    col(ItemRow.institution_id) == INSTITUTION_ID, col(ItemRow.barcode) == bindparam("barcode")
)
IS_OPEN_LOAN_OF_ITEM = and_(col(LoanRow.item_id) == ItemRow.id, IS_OPEN_LOAN)
# Without GROUP BY, the planner can search all holds in id order for the minimum.
OLDEST_OPEN_HOLD_ID = (
    select(func.min(col(HoldRow.id)))
    .where(col(HoldRow.item_id) == ItemRow.id, IS_OPEN_HOLD)
    .group_by(col(HoldRow.item_id))
    .correlate(ItemRow)
    .scalar_subquery()
)
ITEM_COLUMNS = (
    col(ItemRow.barcode),
    cast(col(ItemRow.catalog_record_id), String).label("catalog_record_id"),
    col(ItemRow.title),
    col(ItemRow.author),
    col(ItemRow.format),
    col(ItemRow.call_number),
    col(ItemRow.volume),
    col(ItemRow.copy_number),
    col(ItemRow.normalized_call_number),
    cast(col(ItemRow.branch_id), String).label("branch_id"),
    col(ItemRow.permanent_location),
    col(ItemRow.temporary_location),
    col(ItemRow.status),
    col(ItemRow.has_open_hold),
    select(col(LoanRow.due_at)).where(IS_OPEN_LOAN_OF_ITEM).correlate(ItemRow).label("due_at"),
)

_SELECT_ITEM = select(*ITEM_COLUMNS).where(IS_ITEM_WITH_BARCODE)
_SELECT_ITEMS = select(*ITEM_COLUMNS).where(
    col(ItemRow.institution_id) == INSTITUTION_ID,
    col(ItemRow.barcode) == any_(bindparam("barcodes")),
)


def parse_items(result: CursorResult[Any]) -> list[Item]:
    """Return an Item for each row of `result`, which has `ITEM_COLUMNS`."""
    column_names = list(result.keys())
    return [Item.model_validate(dict(zip(column_names, row, strict=True))) for row in result.all()]


def get_item(scope: InstitutionScope, barcode: str) -> Item:
    items = parse_items(scope.execute_scoped(_SELECT_ITEM, barcode=barcode))
    if not items:
        raise ItemNotFoundError(ITEM_NOT_FOUND_MESSAGE)
    return items[0]


def get_items(scope: InstitutionScope, barcodes: Collection[str]) -> dict[str, Item]:
    items = parse_items(scope.execute_scoped(_SELECT_ITEMS, barcodes=list(barcodes)))
    return {item.barcode: item for item in items}
