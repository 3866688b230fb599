from datetime import UTC, datetime, timedelta

import httpx
import pytest

from stackhand import errors
from stackhand.library_systems.base import InterruptedWrite
from stackhand.schemas.items import ItemStatus
from stackhand.services.idempotency_keys import LEASE_DURATION
from tests.library_systems.koha.payloads import (
    BARCODE,
    CARD_NUMBER,
    CHECKOUT_DATE,
    LOST,
    PATRON_ID,
    build_checkout,
    build_item,
    build_items,
    build_staff_page,
)


def post_loan(staff_client):
    body = {"patronBarcode": CARD_NUMBER, "itemBarcode": BARCODE, "branchId": "CPL"}
    return staff_client.post("/loans", json=body, headers={"Idempotency-Key": "key-1"})


def refuse_checkout(koha, blockers, confirms):
    koha.set_response("POST", "/checkouts", 403 if blockers else 412, error="Refused")
    reasons = {"blockers": blockers, "confirms": confirms}
    koha.set_response("GET", "/checkouts/availability", 200, confirmation_token="x", **reasons)


def test_loan_has_due_date_from_koha(system):
    loan = system.create_loan(CARD_NUMBER, BARCODE, "CPL")

    assert loan.due_at == datetime(2027, 1, 31, 4, 59, tzinfo=UTC)


def test_lent_item_is_checked_out_and_no_longer_lost(system, koha):
    koha.set_items(build_item(lost_status=LOST))

    assert system.create_loan(CARD_NUMBER, BARCODE, "CPL").item.status == "checkedOut"


def test_branch_is_selected_before_checkout(system, koha):
    system.create_loan(CARD_NUMBER, BARCODE, "MPL")

    assert koha.list_writes() == ["set-library.pl", "checkouts"]
    assert koha.get_last_form("set-library.pl")["branch"] == "MPL"


def test_checkout_proceeds_if_branch_is_already_selected(system, koha):
    koha.set_page("POST", "circ/set-library.pl", build_staff_page())

    system.create_loan(CARD_NUMBER, BARCODE, "CPL")

    assert koha.get_last_body("/checkouts") == {"patron_id": PATRON_ID, "item_id": 1}


@pytest.mark.parametrize(
    ("branch_id", "expected_error"),
    [("MPL", errors.BranchNotPermittedError), ("XYZ", errors.BranchNotFoundError)],
)
def test_no_loan_is_created_if_koha_keeps_other_branch(system, koha, branch_id, expected_error):
    koha.set_page("POST", "circ/set-library.pl", build_staff_page())

    with pytest.raises(expected_error):
        system.create_loan(CARD_NUMBER, BARCODE, branch_id)

    assert "checkouts" not in koha.list_writes()


@pytest.mark.parametrize(
    ("borrower_id", "expected_error"),
    [(PATRON_ID, errors.ItemOnLoanToPatronError), (999, errors.ItemOnLoanToAnotherPatronError)],
)
def test_open_loan_is_neither_renewed_nor_moved(system, koha, borrower_id, expected_error):
    koha.set_circulation(checkout=build_checkout(patron_id=borrower_id))

    with pytest.raises(expected_error):
        system.create_loan(CARD_NUMBER, BARCODE, "CPL")

    assert koha.list_writes() == []


@pytest.mark.parametrize(
    ("blockers", "confirms", "expected_error"),
    [
        ({"DEBARRED": 1}, {}, errors.PatronBlockedError),
        ({"EXPIRED": 1}, {}, errors.PatronBlockedError),
        ({"CARD_LOST": 1}, {}, errors.PatronBlockedError),
        ({"DEBT": 42.0}, {"RESERVED": 1}, errors.PatronBlockedError),
        ({"NOT_FOR_LOAN": 1, "item_notforloan": 1}, {}, errors.ItemNotForLoanError),
        ({}, {"RESERVED": 1}, errors.ItemHeldForAnotherPatronError),
        ({}, {"RESERVE_WAITING": 1}, errors.ItemHeldForAnotherPatronError),
        ({}, {"RENEW_ISSUE": 1}, errors.ItemOnLoanToPatronError),
        ({}, {"ISSUED_TO_ANOTHER": 1}, errors.ItemOnLoanToAnotherPatronError),
        ({}, {"TOO_MANY": "TOO_MANY_CHECKOUTS"}, errors.CheckOutRefusedError),
    ],
)
def test_refusal_is_reported_and_not_overridden(system, koha, blockers, confirms, expected_error):
    refuse_checkout(koha, blockers, confirms)

    with pytest.raises(expected_error):
        system.create_loan(CARD_NUMBER, BARCODE, "CPL")

    assert koha.list_writes().count("checkouts") == 1


def test_refusal_names_item_but_not_other_patron(system, koha):
    refuse_checkout(koha, {}, {"RESERVED": 1, "ressurname": "Lindqvist"})

    with pytest.raises(errors.ItemHeldForAnotherPatronError) as refusal:
        system.create_loan(CARD_NUMBER, BARCODE, "CPL")

    assert refusal.value.message == "Koha refused the check-out (RESERVED)"
    assert refusal.value.item_title == "Tide pools"


def test_retry_does_not_report_older_loan_as_new(system, koha):
    koha.set_circulation(checkout=build_checkout())
    started_at = datetime.fromisoformat(CHECKOUT_DATE) + timedelta(days=1)
    interrupted_write = InterruptedWrite(started_at, ItemStatus.CHECKED_OUT)

    with pytest.raises(errors.ItemOnLoanToPatronError):
        system.create_loan(CARD_NUMBER, BARCODE, "CPL", interrupted_write)


def test_request_repeated_after_timeout_returns_loan_of_first_write(
    staff_client, koha, advance_clock
):
    koha.router.post("/api/v1/checkouts").mock(side_effect=httpx.ReadTimeout)
    assert post_loan(staff_client).status_code == 504
    advance_clock(LEASE_DURATION)
    lagging_koha_time = datetime.now(UTC) - timedelta(hours=1)
    koha.set_circulation(checkout=build_checkout(checkout_date=lagging_koha_time.isoformat()))

    response = post_loan(staff_client)

    assert response.status_code == 201
    assert koha.list_writes().count("checkouts") == 1


def test_immediate_retry_does_not_overlap_timed_out_write(staff_client, koha, monkeypatch):
    monkeypatch.setattr("stackhand.services.idempotency.CONCURRENT_REPEAT_TIMEOUT_SECONDS", 0.5)
    koha.router.post("/api/v1/checkouts").mock(side_effect=httpx.ReadTimeout)
    post_loan(staff_client)

    assert post_loan(staff_client).status_code == 504
    assert koha.list_writes().count("checkouts") == 1


def test_open_loans_are_limited_to_patron_and_barcodes(system, koha):
    koha.set_items(*build_items(2))
    koha.set_rows("/checkouts", build_checkout(item_id=1), build_checkout(item_id=3))

    loans = system.list_open_loans(CARD_NUMBER, [BARCODE, "30000002"])

    assert [loan.item_barcode for loan in loans] == [BARCODE]
