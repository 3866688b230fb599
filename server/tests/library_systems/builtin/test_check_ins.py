import pytest

from stackhand.schemas.items import ItemStatus
from tests.factories import create_hold, create_item, create_loan


def check_in_item(system, item, branch):
    return system.check_in_item(item.barcode, str(branch.id))


def get_route(result):
    return result.routing, result.destination_branch_id, result.item.status


@pytest.mark.parametrize("status", ItemStatus)
def test_item_without_hold_is_shelved_at_its_branch(session, system, branch, status):
    item = create_item(session, branch, status=status)

    assert get_route(check_in_item(system, item, branch)) == ("shelve", None, "available")


@pytest.mark.parametrize(
    ("status", "expected"),
    [("missing", "missing"), ("lost", "lost"), ("checkedOut", None), ("available", None)],
)
def test_check_in_reports_cleared_status(session, system, branch, status, expected):
    item = create_item(session, branch, status=status)

    assert check_in_item(system, item, branch).cleared_status == expected


def test_check_in_closes_only_the_items_loan(session, system, branch, item, patron):
    create_loan(session, item, patron)
    create_loan(session, create_item(session, branch), patron)

    check_in_item(system, item, branch)

    assert system.get_patron(patron.barcode).loan_count == 1


def test_result_has_the_stored_item(session, system, branch, item, patron):
    create_loan(session, item, patron)

    assert check_in_item(system, item, branch).item == system.get_item(item.barcode)


def test_hold_at_current_branch_routes_to_hold_shelf(session, system, other_branch, item, patron):
    create_hold(session, item, patron, other_branch)

    result = check_in_item(system, item, other_branch)

    assert get_route(result) == ("holdShelf", None, "onHoldShelf")


def test_hold_at_another_branch_routes_to_transit(
    session, system, branch, other_branch, item, patron
):
    create_hold(session, item, patron, other_branch)

    result = check_in_item(system, item, branch)

    assert get_route(result) == ("transit", str(other_branch.id), "inTransit")


def test_oldest_open_hold_decides_routing(
    session, system, branch, other_branch, item, patron, other_patron
):
    create_hold(session, item, patron, branch, state="cancelled")
    create_hold(session, item, other_patron, other_branch)
    create_hold(session, item, patron, branch)

    assert check_in_item(system, item, branch).routing == "transit"


def test_lost_item_with_hold_is_cleared_and_routed(session, system, branch, patron):
    item = create_item(session, branch, status="lost")
    create_hold(session, item, patron)

    result = check_in_item(system, item, branch)

    assert (result.cleared_status, result.routing) == ("lost", "holdShelf")


def test_item_of_another_branch_names_that_branch(system, branch, other_branch, item):
    result = check_in_item(system, item, other_branch)

    assert get_route(result) == ("shelve", str(branch.id), "available")


def test_loan_returned_at_another_branch_is_in_transit(
    session, system, branch, other_branch, item, patron
):
    create_loan(session, item, patron)

    result = check_in_item(system, item, other_branch)

    assert get_route(result) == ("shelve", str(branch.id), "inTransit")


def test_repeated_check_in_keeps_returned_loan_in_transit(
    session, system, other_branch, item, patron
):
    create_loan(session, item, patron)
    first_result = check_in_item(system, item, other_branch)

    assert get_route(check_in_item(system, item, other_branch)) == get_route(first_result)


def test_repeated_check_in_keeps_item_on_hold_shelf(session, system, branch, item, patron):
    create_hold(session, item, patron)
    first_result = check_in_item(system, item, branch)

    assert get_route(check_in_item(system, item, branch)) == get_route(first_result)


def test_clear_missing_status_does_not_trap_a_hold(session, system, branch, patron):
    item = create_item(session, branch, status="missing")
    create_hold(session, item, patron)

    system.clear_missing_status(item.barcode)

    assert system.get_item(item.barcode).status == "available"


@pytest.mark.parametrize("status", [status for status in ItemStatus if status != "missing"])
def test_clear_missing_status_ignores_other_statuses(session, system, branch, status):
    item = create_item(session, branch, status=status)

    assert system.clear_missing_status(item.barcode) is None
    assert system.get_item(item.barcode).status == status


def test_clear_missing_status_keeps_a_later_loan(session, system, branch, patron):
    item = create_item(session, branch, status="missing")
    loan = system.create_loan(patron.barcode, item.barcode, str(branch.id))

    system.clear_missing_status(item.barcode)

    assert system.get_item(item.barcode) == loan.item
