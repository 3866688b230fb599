import pytest

from stackhand.errors import (
    DuplicateHoldError,
    HoldClosedError,
    HoldNotFoundError,
    ItemOnLoanToPatronError,
)
from stackhand.schemas.holds import HoldPlacement
from stackhand.schemas.items import ItemStatus
from tests.factories import create_hold, create_item, create_loan


@pytest.fixture
def placement(item, patron, other_branch):
    return HoldPlacement(
        item_barcode=item.barcode,
        patron_barcode=patron.barcode,
        pickup_branch_id=str(other_branch.id),
        hold_type="specialRequest",
        external=True,
        staff_note="Fragile binding",
    )


@pytest.fixture
def hold(system, placement):
    return system.place_hold(placement)


def list_pull_rows(system, branch):
    return sorted(
        (int(hold.id), hold.cancelled) for hold in system.list_holds_to_pull(str(branch.id))
    )


def test_placed_hold_has_its_details(hold):
    details = (hold.destination, hold.hold_type, hold.external, hold.staff_note, hold.item.title)

    assert details == ("Science", "specialRequest", True, "Fragile binding", "Middlemarch")


def test_placed_hold_marks_the_item(system, item, hold):
    assert system.get_item(item.barcode).has_open_hold


def test_cancelling_only_hold_unmarks_the_item(system, item, hold):
    system.cancel_hold(hold.id)

    assert not system.get_item(item.barcode).has_open_hold


def test_duplicate_hold_is_refused(system, hold, placement):
    with pytest.raises(DuplicateHoldError):
        system.place_hold(placement)


def test_hold_on_the_patrons_own_loan_is_refused(session, system, item, patron, placement):
    create_loan(session, item, patron)

    with pytest.raises(ItemOnLoanToPatronError):
        system.place_hold(placement)


@pytest.mark.parametrize("has_arrived", [False, True])
def test_cancelled_trapped_hold_is_listed_at_pickup_branch(
    system, branch, other_branch, item, hold, has_arrived
):
    system.check_in_item(item.barcode, str(other_branch.id if has_arrived else branch.id))

    system.cancel_hold(hold.id)

    assert list_pull_rows(system, other_branch) == [(int(hold.id), True)]
    assert list_pull_rows(system, branch) == []


def test_cancelled_hold_can_be_placed_again(system, hold, placement):
    system.cancel_hold(hold.id)

    assert system.place_hold(placement).id != hold.id


def test_hold_is_listed_only_at_the_items_branch(system, branch, other_branch, hold):
    assert system.list_holds_to_pull(str(branch.id)) == [hold]
    assert system.list_holds_to_pull(str(other_branch.id)) == []


def test_only_oldest_hold_is_listed(session, system, branch, item, hold, other_patron):
    create_hold(session, item, other_patron)

    assert system.list_holds_to_pull(str(branch.id)) == [hold]


@pytest.mark.parametrize("status", [status for status in ItemStatus if status != "available"])
def test_item_off_the_shelf_is_not_listed(session, system, branch, patron, status):
    create_hold(session, create_item(session, branch, status=status), patron)

    assert list_pull_rows(system, branch) == []


def test_cancelled_hold_stays_listed(system, branch, hold):
    system.cancel_hold(hold.id)

    assert list_pull_rows(system, branch) == [(int(hold.id), True)]


def test_cancellation_returns_the_stored_hold(system, hold):
    assert system.cancel_hold(hold.id) == system.get_hold_to_pull(hold.id)


def test_cancellation_lists_next_hold(session, system, branch, item, hold, other_patron):
    next_hold = create_hold(session, item, other_patron)

    system.cancel_hold(hold.id)

    assert (next_hold.id, False) in list_pull_rows(system, branch)


def test_hold_cancelled_while_unlisted_stays_unlisted(
    session, system, branch, item, hold, other_patron
):
    create_loan(session, item, other_patron)

    system.cancel_hold(hold.id)

    assert list_pull_rows(system, branch) == []


def test_dismissal_removes_cancelled_hold(system, branch, hold):
    system.cancel_hold(hold.id)

    system.dismiss_cancelled_hold(hold.id)

    assert list_pull_rows(system, branch) == []


def test_repeated_cancellation_keeps_hold_dismissed(system, branch, hold):
    system.cancel_hold(hold.id)
    system.dismiss_cancelled_hold(hold.id)

    system.cancel_hold(hold.id)

    assert list_pull_rows(system, branch) == []


def test_dismissal_keeps_open_hold(system, hold):
    system.dismiss_cancelled_hold(hold.id)

    assert system.get_hold_to_pull(hold.id) == hold


def test_filled_hold_cannot_be_cancelled(system, branch, item, patron, hold):
    system.create_loan(patron.barcode, item.barcode, str(branch.id))

    with pytest.raises(HoldClosedError):
        system.cancel_hold(hold.id)


def test_checked_in_hold_is_closed_for_pulling(system, branch, item, hold):
    system.check_in_item(item.barcode, str(branch.id))

    with pytest.raises(HoldClosedError):
        system.get_hold_to_pull(hold.id)


@pytest.mark.parametrize("hold_id", ["999999999", "9" * 30, "abc"])
def test_unknown_hold_id_is_not_found(system, hold, hold_id):
    with pytest.raises(HoldNotFoundError):
        system.cancel_hold(hold_id)
