"""Check-in and check-out."""

from http import HTTPStatus

from stackhand.errors import PatronNotFoundError
from stackhand.library_systems.base import InterruptedWrite
from stackhand.schemas.check_ins import CheckInRequest, CheckInResult, Routing
from stackhand.schemas.items import Item
from stackhand.schemas.loans import Loan, LoanRequest
from stackhand.services.barcodes import call_with_barcode
from stackhand.services.context import StaffContext
from stackhand.services.idempotency import ItemWrite, run_idempotently
from stackhand.services.idempotency_keys import Outcome
from stackhand.services.pull_lists import notify_pull_list_changed


def check_in_item(
    context: StaffContext, request: CheckInRequest, idempotency_key: str | None
) -> Outcome:
    def apply_check_in(item: Item, interrupted_write: InterruptedWrite | None) -> CheckInResult:
        result = context.library_system.check_in_item(
            item.barcode, request.branch_id, interrupted_write
        )
        if result.routing is not Routing.SHELVE:
            notify_pull_list_changed(context, item.branch_id)
        return result

    write = ItemWrite(request, apply_check_in, HTTPStatus.OK)
    return run_idempotently(context, write, idempotency_key)


def create_loan(
    context: StaffContext, request: LoanRequest, idempotency_key: str | None
) -> Outcome:
    def apply_loan(item: Item, interrupted_write: InterruptedWrite | None) -> Loan:
        loan = call_with_barcode(
            lambda patron_barcode: context.library_system.create_loan(
                patron_barcode, item.barcode, request.branch_id, interrupted_write
            ),
            request.patron_barcode,
            PatronNotFoundError,
        )
        if item.has_open_hold:
            notify_pull_list_changed(context, item.branch_id)
        return loan

    write = ItemWrite(request, apply_loan, HTTPStatus.CREATED)
    return run_idempotently(context, write, idempotency_key)
