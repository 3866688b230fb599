"""Placing and cancelling holds, and the holds that staff pull from the shelves."""

from typing import Any

from sqlalchemy import (
    Row,
    String,
    and_,
    bindparam,
    case,
    cast,
    exists,
    or_,
    select,
    union_all,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from stackhand.errors import (
    DuplicateHoldError,
    HoldClosedError,
    HoldNotFoundError,
    ItemOnLoanToPatronError,
)
from stackhand.library_systems.builtin.branches import resolve_branch_id
from stackhand.library_systems.builtin.item_locks import LockedItem, lock_item, update_item
from stackhand.library_systems.builtin.items import ITEM_COLUMNS, OLDEST_OPEN_HOLD_ID
from stackhand.library_systems.builtin.patrons import load_patron
from stackhand.library_systems.builtin.scope import INSTITUTION_ID, InstitutionScope, parse_row_id
from stackhand.library_systems.builtin.tables import (
    IS_CANCELLED_HOLD,
    IS_ITEM_TO_PULL,
    IS_OPEN_HOLD,
    BranchRow,
    HoldRow,
    HoldState,
    ItemRow,
)
from stackhand.schemas.holds import Hold, HoldPlacement
from stackhand.schemas.items import ItemStatus

_IS_HOLD_TO_PULL = and_(IS_ITEM_TO_PULL, col(HoldRow.id) == OLDEST_OPEN_HOLD_ID)
_SELECT_HOLDS = (
    select(
        cast(col(HoldRow.id), String).label("id"),
        col(ItemRow.barcode).label("item_barcode"),
        cast(col(HoldRow.pickup_branch_id), String).label("pickup_branch_id"),
        col(BranchRow.name).label("destination"),
        col(HoldRow.hold_type),
        col(HoldRow.external),
        col(HoldRow.staff_note),
        col(HoldRow.state).not_in([HoldState.OPEN, HoldState.FILLED]).label("cancelled"),
        *ITEM_COLUMNS,
    )
    .join_from(HoldRow, ItemRow)
    .join(BranchRow, col(BranchRow.id) == HoldRow.pickup_branch_id)
    .where(col(HoldRow.institution_id) == INSTITUTION_ID)
)
_SELECT_HOLD = _SELECT_HOLDS.add_columns(
    col(HoldRow.state), or_(_IS_HOLD_TO_PULL, IS_CANCELLED_HOLD).label("is_on_pull_list")
).where(col(HoldRow.id) == bindparam("hold_id"))
_CANCELLED_HOLD_BRANCH_ID = case(
    (col(HoldRow.state) == HoldState.CANCELLED_AFTER_TRAPPING, HoldRow.pickup_branch_id),
    else_=ItemRow.branch_id,
)
# Unlike OR, a union uses the partial index of each condition.
_SELECT_HOLDS_TO_PULL = union_all(
    _SELECT_HOLDS.where(_IS_HOLD_TO_PULL, bindparam("branch_id") == ItemRow.branch_id),
    _SELECT_HOLDS.where(IS_CANCELLED_HOLD, bindparam("branch_id") == _CANCELLED_HOLD_BRANCH_ID),
)
_INSERT_HOLD = insert(HoldRow).on_conflict_do_nothing().returning(col(HoldRow.id))
_UPDATE_HOLD = update(HoldRow).where(col(HoldRow.id) == bindparam("hold_id"))
_UPDATE_HAS_OPEN_HOLD = (
    update(ItemRow)
    .where(col(ItemRow.id) == bindparam("item_id"))
    .values(has_open_hold=exists().where(col(HoldRow.item_id) == ItemRow.id, IS_OPEN_HOLD))
)


def place_hold(scope: InstitutionScope, placement: HoldPlacement) -> Hold:
    pickup_branch_id = resolve_branch_id(scope, placement.pickup_branch_id)
    patron_id = load_patron(scope, placement.patron_barcode).id
    locked = lock_item(scope, placement.item_barcode)
    if locked.borrower_id == patron_id:
        raise ItemOnLoanToPatronError("This patron has this item on loan")
    hold_id = scope.execute_statement(
        _INSERT_HOLD,
        institution_id=scope.institution.id,
        item_id=locked.id,
        patron_id=patron_id,
        pickup_branch_id=pickup_branch_id,
        hold_type=placement.hold_type,
        external=placement.external,
        staff_note=placement.staff_note or None,
    ).scalar()
    if hold_id is None:
        raise DuplicateHoldError("This patron already has a hold on this item")
    update_item(scope, locked, has_open_hold=True)
    return _parse_hold(_get_hold_row(scope, str(hold_id)))


def cancel_hold(scope: InstitutionScope, hold_id: str) -> Hold:
    locked = lock_item(scope, _get_hold_row(scope, hold_id).item_barcode)
    # A check-out can have filled the hold before the lock was granted.
    row = _get_hold_row(scope, hold_id)
    if row.state == HoldState.FILLED:
        raise HoldClosedError(f"hold {hold_id} is already filled")
    if row.state == HoldState.OPEN:
        close_hold(scope, locked, int(hold_id), _choose_cancelled_state(locked, int(hold_id)))
    return _parse_hold(_get_hold_row(scope, hold_id))


def close_hold(scope: InstitutionScope, locked: LockedItem, hold_id: int, state: HoldState) -> None:
    scope.execute_statement(_UPDATE_HOLD, hold_id=hold_id, state=state)
    scope.execute_statement(_UPDATE_HAS_OPEN_HOLD, item_id=locked.id)


def dismiss_cancelled_hold(scope: InstitutionScope, hold_id: str) -> None:
    if _get_hold_row(scope, hold_id).cancelled:
        scope.execute_statement(_UPDATE_HOLD, hold_id=int(hold_id), state=HoldState.DISMISSED)


def list_holds_to_pull(scope: InstitutionScope, branch_id: str) -> list[Hold]:
    rows = scope.execute_scoped(
        _SELECT_HOLDS_TO_PULL, branch_id=resolve_branch_id(scope, branch_id)
    )
    return [_parse_hold(row) for row in rows.all()]


def get_hold_to_pull(scope: InstitutionScope, hold_id: str) -> Hold:
    row = _get_hold_row(scope, hold_id)
    if not row.is_on_pull_list:
        raise HoldClosedError(f"hold {hold_id} is not on a pull list")
    return _parse_hold(row)


def _choose_cancelled_state(locked: LockedItem, hold_id: int) -> HoldState:
    """Staff must be told if they can have taken the item off its shelf for this hold."""
    if locked.oldest_hold and locked.oldest_hold.id == hold_id:
        if locked.item.status == ItemStatus.AVAILABLE:
            return HoldState.CANCELLED
        if locked.item.status in (ItemStatus.IN_TRANSIT, ItemStatus.ON_HOLD_SHELF):
            return HoldState.CANCELLED_AFTER_TRAPPING
    return HoldState.DISMISSED


def _get_hold_row(scope: InstitutionScope, hold_id: str) -> Row[Any]:
    row = scope.execute_scoped(_SELECT_HOLD, hold_id=parse_row_id(hold_id)).first()
    if row is None:
        raise HoldNotFoundError(f"hold {hold_id!r} does not exist")
    return row


def _parse_hold(row: Row[Any]) -> Hold:
    fields = row._asdict()
    return Hold.model_validate({**fields, "item": fields})
