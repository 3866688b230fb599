"""Check-in: closing the loan, clearing missing and lost, and routing."""

from datetime import UTC, datetime
from typing import NamedTuple

from sqlalchemy import bindparam, update
from sqlmodel import col

from stackhand.library_systems.builtin.branches import resolve_branch_id
from stackhand.library_systems.builtin.item_locks import LockedItem, lock_item, update_item
from stackhand.library_systems.builtin.scope import InstitutionScope
from stackhand.library_systems.builtin.tables import IS_OPEN_LOAN, LoanRow
from stackhand.library_systems.rules import get_cleared_status
from stackhand.schemas.check_ins import CheckInResult, Routing
from stackhand.schemas.items import Item, ItemStatus

_CLOSE_LOAN = update(LoanRow).where(
    col(LoanRow.item_id) == bindparam("returned_item_id"), IS_OPEN_LOAN
)


class _Route(NamedTuple):
    routing: Routing
    status: ItemStatus
    destination_branch_id: str | None = None


def check_in_item(scope: InstitutionScope, barcode: str, branch_id: str) -> CheckInResult:
    current_branch_id = resolve_branch_id(scope, branch_id)
    locked = lock_item(scope, barcode)
    scanned_at = datetime.now(UTC)
    if locked.borrower_id is not None:
        scope.execute_statement(_CLOSE_LOAN, returned_item_id=locked.id, returned_at=scanned_at)
    route = _route_item(locked, current_branch_id)
    item = update_item(scope, locked, status=route.status)
    return CheckInResult(
        item_barcode=barcode,
        cleared_status=get_cleared_status(locked.item.status),
        routing=route.routing,
        destination_branch_id=route.destination_branch_id,
        scanned_at=scanned_at,
        item=item.model_copy(update={"due_at": None}),
    )


def clear_missing_status(scope: InstitutionScope, barcode: str) -> Item | None:
    locked = lock_item(scope, barcode)
    if locked.item.status != ItemStatus.MISSING or locked.borrower_id is not None:
        return None
    return update_item(scope, locked, status=ItemStatus.AVAILABLE)


def _route_item(locked: LockedItem, current_branch_id: int) -> _Route:
    item, hold = locked.item, locked.oldest_hold
    if hold and hold.pickup_branch_id == current_branch_id:
        return _Route(Routing.HOLD_SHELF, ItemStatus.ON_HOLD_SHELF)
    if hold:
        return _Route(Routing.TRANSIT, ItemStatus.IN_TRANSIT, str(hold.pickup_branch_id))
    if int(item.branch_id) == current_branch_id:
        return _Route(Routing.SHELVE, ItemStatus.AVAILABLE)
    # A loan that is returned at another branch is in transit until its own branch checks it in.
    if locked.is_on_loan or item.status == ItemStatus.IN_TRANSIT:
        return _Route(Routing.SHELVE, ItemStatus.IN_TRANSIT, item.branch_id)
    return _Route(Routing.SHELVE, ItemStatus.AVAILABLE, item.branch_id)
