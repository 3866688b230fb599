import pytest

from stackhand.schemas.holds import HoldType
from stackhand.services.circulation_groups import create_circulation_group
from tests.factories import create_branch, create_hold, create_item
from tests.support.api_requests import get_pull_list


@pytest.mark.parametrize(
    ("filters", "expected"),
    [
        ({}, ["Z1", "QA9", "QA76"]),
        ({"location": "", "holdType": ""}, ["Z1", "QA9", "QA76"]),
        ({"location": "Stacks"}, ["QA9", "QA76"]),
        ({"holdType": "specialRequest"}, ["Z1", "QA76"]),
        ({"location": "Stacks", "holdType": "specialRequest"}, ["QA76"]),
    ],
)
def test_matching_holds_are_sorted_by_effective_location_and_call_number(
    session, staff_client, branch, patron, filters, expected
):
    for call_number, location, hold_type in [
        ("QA76", None, HoldType.SPECIAL_REQUEST),
        ("QA9", None, HoldType.STANDARD),
        ("Z1", "Reserves", HoldType.SPECIAL_REQUEST),
    ]:
        item = create_item(session, branch, call_number=call_number, temporary_location=location)
        create_hold(session, item, patron, hold_type=hold_type)

    holds = get_pull_list(staff_client, branch, **filters)

    assert [hold["item"]["callNumber"] for hold in holds] == expected


def test_hold_for_this_branch_routes_to_the_hold_shelf(session, staff_client, branch, item, patron):
    create_hold(session, item, patron)

    assert get_pull_list(staff_client, branch)[0]["routing"] == "holdShelf"


def test_hold_for_another_branch_routes_to_transit(
    session, staff_client, institution, branch, item, patron
):
    create_hold(session, item, patron, create_branch(session, institution, "Science Library"))

    [hold] = get_pull_list(staff_client, branch)

    assert (hold["routing"], hold["destination"]) == ("transit", "Science Library")


def test_pull_list_has_no_patron_data(session, staff_client, branch, item, patron):
    create_hold(session, item, patron)

    [hold] = get_pull_list(staff_client, branch)

    assert patron.barcode not in str(hold)
    assert patron.name not in str(hold)


def test_circulation_groups_are_sorted_by_name(session, staff_client, institution):
    for name in ("Storage", "couriers"):
        create_circulation_group(session, institution.id, name)

    groups = staff_client.get("/circulation-groups").json()

    assert [group["name"] for group in groups] == ["couriers", "Storage"]


def test_location_order_ignores_accents(session, staff_client, branch, patron):
    for location in ("Stacks", "Étage"):
        create_hold(session, create_item(session, branch, permanent_location=location), patron)

    holds = get_pull_list(staff_client, branch)

    assert [hold["item"]["permanentLocation"] for hold in holds] == ["Étage", "Stacks"]
