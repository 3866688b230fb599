"""Check-out. Whatever Koha would ask a librarian to confirm is a refusal here."""

from collections.abc import Collection
from datetime import UTC
from http import HTTPStatus

from stackhand.errors import (
    BranchNotPermittedError,
    CheckOutRefusedError,
    ConflictError,
    ItemHeldForAnotherPatronError,
    ItemNotForLoanError,
    ItemOnLoanToAnotherPatronError,
    ItemOnLoanToPatronError,
    PatronBlockedError,
)
from stackhand.library_systems.base import InterruptedWrite
from stackhand.library_systems.koha.client import KohaClient
from stackhand.library_systems.koha.item_conversion import RoutingState, convert_item, format_title
from stackhand.library_systems.koha.item_queries import fetch_circulation, fetch_item, fetch_items
from stackhand.library_systems.koha.items import resolve_items
from stackhand.library_systems.koha.parsing import parse_response
from stackhand.library_systems.koha.patrons import fetch_patron
from stackhand.library_systems.koha.resources import KohaCheckout, KohaItem, KohaRefusal
from stackhand.library_systems.koha.retries import is_new_checkout
from stackhand.library_systems.koha.scope import KohaScope
from stackhand.library_systems.koha.staff_pages import parse_staff_page
from stackhand.schemas.items import Item
from stackhand.schemas.loans import Loan

# Prefixes of Koha's reason codes. The first error with a matching reason applies.
_REASON_PREFIXES: dict[type[ConflictError], tuple[str, ...]] = {
    PatronBlockedError: ("CARD_LOST", "DEBARRED", "DEBT", "EXPIRED", "GNA", "USERBLOCKED"),
    ItemOnLoanToPatronError: ("RENEW_ISSUE", "NO_MORE_RENEWALS"),
    ItemOnLoanToAnotherPatronError: ("ISSUED_TO_ANOTHER",),
    ItemHeldForAnotherPatronError: ("RESERVE", "TRANSFERRED", "PROCESSING", "RECALLED"),
    ItemNotForLoanError: ("NOT_FOR_LOAN", "RESTRICTED", "WTHDRAWN"),
}


def create_loan(
    scope: KohaScope,
    patron_barcode: str,
    item_barcode: str,
    branch_id: str,
    interrupted_write: InterruptedWrite | None,
) -> Loan:
    patron_id = fetch_patron(scope.client, patron_barcode).patron_id
    koha_item = fetch_item(scope.client, item_barcode)
    title = format_title(koha_item.biblio)
    # With AutoReturnCheckedOutItems, Koha would move an open loan without asking.
    checkout = fetch_circulation(scope.client, koha_item).checkout
    if checkout is None:
        _select_library(scope, branch_id)
        checkout = _create_checkout(scope.client, patron_id, koha_item)
    elif checkout.patron_id != patron_id:
        raise ItemOnLoanToAnotherPatronError("On loan to another patron", item_title=title)
    elif not (interrupted_write and is_new_checkout(checkout, interrupted_write)):
        raise ItemOnLoanToPatronError("Already on loan to this patron", item_title=title)

    # Reading the item again could time out, and hide that the loan exists.
    koha_item.checked_out_date = checkout.due_date.date()
    koha_item.holding_library_id = branch_id
    koha_item.lost_status = 0
    return _build_loan(patron_barcode, convert_item(scope, koha_item, RoutingState()), checkout)


def list_open_loans(
    scope: KohaScope, patron_barcode: str, item_barcodes: Collection[str]
) -> list[Loan]:
    condition = {"me.patron_id": fetch_patron(scope.client, patron_barcode).patron_id}
    checkouts = scope.client.search_rows("/checkouts", KohaCheckout, condition).rows
    checkouts_by_item_id = {checkout.item_id: checkout for checkout in checkouts}
    koha_items = fetch_items(scope.client, item_barcodes)
    return [
        _build_loan(patron_barcode, item, checkouts_by_item_id[koha_item.item_id])
        for koha_item, item in zip(koha_items, resolve_items(scope, koha_items), strict=True)
        if koha_item.item_id in checkouts_by_item_id
    ]


def _select_library(scope: KohaScope, branch_id: str) -> None:
    """Koha lends at the library of the login, and ignores one in the checkout request."""
    fields = {"op": "cud-set-library", "branch": branch_id}
    response = scope.client.submit_form("circ/set-library.pl", fields)
    # Koha redirects after a change. Otherwise its page shows the unchanged library.
    if response.status_code == HTTPStatus.FOUND:
        return
    if parse_staff_page(response.text).library_id != branch_id:
        scope.codes.validate_branch(branch_id)
        raise BranchNotPermittedError(
            "Lending at another branch requires the Koha permission loggedinlibrary"
        )


def _create_checkout(client: KohaClient, patron_id: int, koha_item: KohaItem) -> KohaCheckout:
    ids = {"patron_id": patron_id, "item_id": koha_item.item_id}
    response = client.call_api("POST", "/checkouts", body=ids)
    if response.status_code in (HTTPStatus.FORBIDDEN, HTTPStatus.PRECONDITION_FAILED):
        availability = client.call_api("GET", "/checkouts/availability", parameters=ids)
        raise _convert_refusal(parse_response(availability, KohaRefusal), koha_item)
    return parse_response(response, KohaCheckout, HTTPStatus.CREATED)


def _convert_refusal(refusal: KohaRefusal, koha_item: KohaItem) -> ConflictError:
    # Keys in lower case are details of a reason.
    reasons = sorted(reason for reason in refusal.reasons if reason.isupper())
    message = f"Koha refused the check-out ({', '.join(reasons)})"
    title = format_title(koha_item.biblio)
    for error_type, prefixes in _REASON_PREFIXES.items():
        if any(reason.startswith(prefixes) for reason in reasons):
            return error_type(message, item_title=title)
    return CheckOutRefusedError(message, item_title=title)


def _build_loan(patron_barcode: str, item: Item, checkout: KohaCheckout) -> Loan:
    return Loan(
        item_barcode=item.barcode,
        patron_barcode=patron_barcode,
        due_at=checkout.due_date.astimezone(UTC),
        created_at=checkout.checkout_date.astimezone(UTC),
        item=item,
    )
