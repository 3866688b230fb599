"""Check-out: refusals, due dates and open loans."""

from collections.abc import Collection
from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import any_, bindparam, insert, select
from sqlmodel import col

from stackhand.errors import (
    ItemHeldForAnotherPatronError,
    ItemOnLoanToAnotherPatronError,
    ItemOnLoanToPatronError,
    PatronBlockedError,
)
from stackhand.library_systems.builtin.branches import resolve_branch_id
from stackhand.library_systems.builtin.holds import close_hold
from stackhand.library_systems.builtin.item_locks import LockedItem, lock_item, update_item
from stackhand.library_systems.builtin.items import IS_OPEN_LOAN_OF_ITEM, ITEM_COLUMNS, get_item
from stackhand.library_systems.builtin.patrons import StoredPatron, load_patron
from stackhand.library_systems.builtin.scope import InstitutionScope
from stackhand.library_systems.builtin.tables import HoldState, ItemRow, LoanRow
from stackhand.models.institution import InstitutionRow
from stackhand.schemas.items import Item, ItemStatus
from stackhand.schemas.loans import Loan

_END_OF_DAY = time(23, 59, 59)

_INSERT_LOAN = insert(LoanRow)
_SELECT_OPEN_LOANS = (
    select(*ITEM_COLUMNS, col(LoanRow.created_at))
    .join_from(ItemRow, LoanRow, IS_OPEN_LOAN_OF_ITEM)
    .where(
        col(LoanRow.patron_id) == bindparam("patron_id"),
        col(ItemRow.barcode) == any_(bindparam("barcodes")),
    )
)


def create_loan(
    scope: InstitutionScope, patron_barcode: str, item_barcode: str, branch_id: str
) -> Loan:
    current_branch_id = resolve_branch_id(scope, branch_id)
    borrower = load_patron(scope, patron_barcode)
    locked = lock_item(scope, item_barcode)
    _validate_loan(borrower, locked)

    created_at = datetime.now(UTC)
    due_at = _compute_due_at(scope.institution, created_at)
    scope.execute_statement(
        _INSERT_LOAN,
        item_id=locked.id,
        patron_id=borrower.id,
        branch_id=current_branch_id,
        created_at=created_at,
        due_at=due_at,
    )
    item = update_item(scope, locked, status=ItemStatus.CHECKED_OUT)
    if locked.oldest_hold:
        close_hold(scope, locked, locked.oldest_hold.id, HoldState.FILLED)
        item = get_item(scope, item_barcode)
    return Loan(
        item_barcode=item_barcode,
        patron_barcode=patron_barcode,
        due_at=due_at,
        created_at=created_at,
        item=item.model_copy(update={"due_at": due_at}),
    )


def list_open_loans(
    scope: InstitutionScope, patron_barcode: str, item_barcodes: Collection[str]
) -> list[Loan]:
    patron_id = load_patron(scope, patron_barcode).id
    rows = scope.execute_scoped(
        _SELECT_OPEN_LOANS, patron_id=patron_id, barcodes=list(item_barcodes)
    )
    return [
        Loan(
            item_barcode=row.barcode,
            patron_barcode=patron_barcode,
            due_at=row.due_at,
            created_at=row.created_at,
            item=Item.model_validate(row._asdict()),
        )
        for row in rows
    ]


def _validate_loan(borrower: StoredPatron, locked: LockedItem) -> None:
    title = locked.item.title
    if borrower.patron.blocked:
        raise PatronBlockedError("Patron is blocked", item_title=title)
    if locked.borrower_id == borrower.id:
        raise ItemOnLoanToPatronError("Already on loan to this patron", item_title=title)
    if locked.is_on_loan:
        raise ItemOnLoanToAnotherPatronError("On loan to another patron", item_title=title)
    if locked.oldest_hold and locked.oldest_hold.patron_id != borrower.id:
        raise ItemHeldForAnotherPatronError("On hold for another patron", item_title=title)


def _compute_due_at(institution: InstitutionRow, created_at: datetime) -> datetime:
    """Return the end of the last day of the loan period, in the institution's time zone."""
    time_zone = ZoneInfo(institution.time_zone)
    loan_period = timedelta(days=institution.loan_period_days)
    due_date = created_at.astimezone(time_zone).date() + loan_period
    return datetime.combine(due_date, _END_OF_DAY, time_zone).astimezone(UTC)
