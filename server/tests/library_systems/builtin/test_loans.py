from datetime import datetime

import pytest
from sqlalchemy.exc import IntegrityError

from stackhand.errors import (
    ItemHeldForAnotherPatronError,
    ItemOnLoanToAnotherPatronError,
    ItemOnLoanToPatronError,
    PatronBlockedError,
)
from tests.factories import create_hold, create_item, create_loan, create_patron


def lend_item(system, item, patron):
    return system.create_loan(patron.barcode, item.barcode, str(item.branch_id))


@pytest.mark.parametrize("status", ["available", "missing", "lost", "inTransit", "inProcess"])
def test_loan_sets_checked_out_status(session, system, branch, patron, status):
    item = create_item(session, branch, status=status)

    lend_item(system, item, patron)

    assert system.get_item(item.barcode).status == "checkedOut"


@pytest.mark.parametrize(
    ("time_zone", "now", "expected_due_at"),
    [
        ("America/New_York", "2027-01-05T10:00-05:00", "2027-02-02T23:59:59-05:00"),
        ("America/New_York", "2027-01-05T23:30-05:00", "2027-02-02T23:59:59-05:00"),
        ("America/New_York", "2027-03-01T23:30-05:00", "2027-03-29T23:59:59-04:00"),
        ("Europe/Berlin", "2027-10-20T00:30+02:00", "2027-11-17T23:59:59+01:00"),
        ("Pacific/Auckland", "2027-01-05T08:00+13:00", "2027-02-02T23:59:59+13:00"),
    ],
)
def test_loan_is_due_at_end_of_local_day_after_28_days(
    time_machine, institution, system, item, patron, time_zone, now, expected_due_at
):
    institution.time_zone = time_zone
    time_machine.move_to(datetime.fromisoformat(now))

    assert lend_item(system, item, patron).due_at == datetime.fromisoformat(expected_due_at)


def test_due_date_follows_institution_loan_period(time_machine, institution, system, item, patron):
    institution.loan_period_days = 7
    time_machine.move_to(datetime.fromisoformat("2027-01-05T10:00-05:00"))

    loan = lend_item(system, item, patron)

    assert loan.due_at == datetime.fromisoformat("2027-01-12T23:59:59-05:00")


def test_blocked_patron_is_refused(session, institution, system, item):
    patron = create_patron(session, institution, block_reason="Card expired")

    with pytest.raises(PatronBlockedError):
        lend_item(system, item, patron)


def test_second_loan_to_same_patron_keeps_due_date(session, system, item, patron):
    loan = create_loan(session, item, patron)

    with pytest.raises(ItemOnLoanToPatronError):
        lend_item(system, item, patron)

    assert system.get_item(item.barcode).due_at == loan.due_at


def test_item_on_loan_to_another_patron_is_refused_by_title(
    session, system, item, patron, other_patron
):
    create_loan(session, item, other_patron)

    with pytest.raises(ItemOnLoanToAnotherPatronError) as refusal:
        lend_item(system, item, patron)

    assert refusal.value.item_title == "Middlemarch"


def test_item_imported_as_checked_out_is_refused(session, system, branch, patron):
    item = create_item(session, branch, status="checkedOut")

    with pytest.raises(ItemOnLoanToAnotherPatronError):
        lend_item(system, item, patron)


def test_held_item_is_refused_without_naming_the_patron(
    session, system, item, patron, other_patron
):
    create_hold(session, item, other_patron)

    with pytest.raises(ItemHeldForAnotherPatronError, match=r"^On hold for another patron$"):
        lend_item(system, item, patron)


def test_second_patron_in_hold_queue_is_refused(session, system, item, patron, other_patron):
    create_hold(session, item, other_patron)
    create_hold(session, item, patron)

    with pytest.raises(ItemHeldForAnotherPatronError):
        lend_item(system, item, patron)


def test_loan_fills_the_patrons_hold(session, system, item, patron):
    create_hold(session, item, patron)

    assert not lend_item(system, item, patron).item.has_open_hold


def test_loan_keeps_later_holds_open(session, system, item, patron, other_patron):
    create_hold(session, item, patron)
    create_hold(session, item, other_patron)

    assert lend_item(system, item, patron).item.has_open_hold


def test_returned_item_can_be_lent_again(session, system, branch, item, patron, other_patron):
    create_loan(session, item, other_patron)
    system.check_in_item(item.barcode, str(branch.id))

    loan = lend_item(system, item, patron)

    assert system.get_item(item.barcode).due_at == loan.due_at


def test_database_refuses_second_open_loan(session, item, patron, other_patron):
    create_loan(session, item, patron)

    with pytest.raises(IntegrityError, match="uq_loan_open_item"):
        create_loan(session, item, other_patron)


def test_open_loans_are_limited_to_patron_and_barcodes(
    session, system, branch, item, patron, other_patron
):
    loan = lend_item(system, item, patron)
    lend_item(system, create_item(session, branch), patron)
    other_loan = lend_item(system, create_item(session, branch), other_patron)

    assert system.list_open_loans(patron.barcode, [item.barcode, other_loan.item_barcode]) == [loan]
