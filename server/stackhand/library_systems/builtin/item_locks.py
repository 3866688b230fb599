"""The item row lock, which serializes all changes to an item, its loans and its holds."""

from dataclasses import dataclass

from sqlalchemy import bindparam, select, text, update
from sqlmodel import col

from stackhand.errors import ItemNotFoundError
from stackhand.library_systems.builtin.items import (
    IS_ITEM_WITH_BARCODE,
    IS_OPEN_LOAN_OF_ITEM,
    ITEM_COLUMNS,
    OLDEST_OPEN_HOLD_ID,
)
from stackhand.library_systems.builtin.scope import InstitutionScope
from stackhand.library_systems.builtin.tables import HoldRow, ItemRow, LoanRow
from stackhand.library_systems.rules import ITEM_NOT_FOUND_MESSAGE
from stackhand.schemas.items import Item, ItemStatus

# An import can hold item locks for minutes, and each waiting request occupies a pooled connection.
_LIMIT_LOCK_WAIT = text("SET LOCAL lock_timeout = '2s'")
_LOCK_ITEM = select(col(ItemRow.id)).where(IS_ITEM_WITH_BARCODE).with_for_update(key_share=True)
_SELECT_CIRCULATION_STATE = (
    select(
        *ITEM_COLUMNS,
        col(LoanRow.patron_id).label("borrower_id"),
        col(HoldRow.id).label("hold_id"),
        col(HoldRow.patron_id).label("hold_patron_id"),
        col(HoldRow.pickup_branch_id),
    )
    .select_from(ItemRow)
    .outerjoin(LoanRow, IS_OPEN_LOAN_OF_ITEM)
    .outerjoin(HoldRow, col(HoldRow.id) == OLDEST_OPEN_HOLD_ID)
    .where(col(ItemRow.id) == bindparam("item_id"))
)
_UPDATE_ITEM = update(ItemRow).where(col(ItemRow.id) == bindparam("item_id"))


@dataclass(frozen=True)
class OpenHold:
    id: int
    patron_id: int
    pickup_branch_id: int


@dataclass(frozen=True)
class LockedItem:
    id: int
    item: Item
    borrower_id: int | None
    oldest_hold: OpenHold | None

    @property
    def is_on_loan(self) -> bool:
        """An item that was imported as checked out is on loan without a known borrower."""
        return self.borrower_id is not None or self.item.status == ItemStatus.CHECKED_OUT


def lock_item(scope: InstitutionScope, barcode: str) -> LockedItem:
    """Lock the item until the transaction ends, and return its circulation state."""
    scope.execute_statement(_LIMIT_LOCK_WAIT)
    item_id = scope.execute_scoped(_LOCK_ITEM, barcode=barcode).scalar()
    if item_id is None:
        raise ItemNotFoundError(ITEM_NOT_FOUND_MESSAGE)
    # The locking statement's snapshot can predate the loans and holds of the previous lock holder.
    row = scope.execute_scoped(_SELECT_CIRCULATION_STATE, item_id=item_id).one()
    hold = OpenHold(row.hold_id, row.hold_patron_id, row.pickup_branch_id) if row.hold_id else None
    return LockedItem(item_id, Item.model_validate(row._asdict()), row.borrower_id, hold)


def update_item(scope: InstitutionScope, locked: LockedItem, **changes: object) -> Item:
    """Store `changes`, which are named after fields of Item, and return the changed item."""
    item = locked.item.model_copy(update=changes)
    if item != locked.item:
        scope.execute_statement(_UPDATE_ITEM, item_id=locked.id, **changes)
    return item
