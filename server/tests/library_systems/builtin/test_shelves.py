import pytest

from stackhand.cursors import encode_cursor
from stackhand.errors import InvalidRequestError
from stackhand.library_systems.builtin import shelves
from tests.factories import create_item


@pytest.fixture
def shelve_item(session, system, branch):
    def create_shelved_item(call_number, branch=branch, **fields):
        return system.get_item(
            create_item(session, branch, call_number=call_number, **fields).barcode
        )

    return create_shelved_item


def list_call_numbers(page):
    return [item.call_number for item in page.items]


@pytest.mark.parametrize(
    ("requested_count", "expected"), [(1, ["QA76.73"]), (1000, ["QA76.73", "QA76.9", "QA100"])]
)
def test_shelf_list_follows_start_item(system, shelve_item, requested_count, expected):
    start_item, *_ = map(shelve_item, ["QA9", "QA100", "QA76.9", "PS3545", "QA76.73"])

    assert list_call_numbers(system.list_shelf_items(start_item, requested_count, None)) == expected


def test_shelf_list_stays_in_branch_and_effective_location(system, shelve_item, other_branch):
    start_item = shelve_item("B1")
    shelve_item("B2", branch=other_branch)
    shelve_item("B3", temporary_location="Display")
    shelve_item("B4", permanent_location="Display", temporary_location="Stacks")

    assert list_call_numbers(system.list_shelf_items(start_item, 50, None)) == ["B4"]


def test_shelf_list_includes_items_off_the_shelf(system, shelve_item):
    start_item = shelve_item("B1")
    lent_item = shelve_item("B2", status="checkedOut")

    assert system.list_shelf_items(start_item, 50, None).items == [lent_item]


def test_shelf_list_orders_volumes_as_numbers(system, shelve_item):
    start_item, tenth, second = (shelve_item("B1", volume=volume) for volume in ["1", "10", "2"])

    assert system.list_shelf_items(start_item, 50, None).items == [second, tenth]


def test_shelf_list_refuses_cursor(system, shelve_item):
    with pytest.raises(InvalidRequestError, match="cursor"):
        system.list_shelf_items(shelve_item("B1"), 50, "abc")


def test_neighbors_are_nearest_available_items(system, shelve_item):
    _, previous_item, item, next_item, _ = map(shelve_item, ["B1", "B2", "B4", "B6", "B7"])
    shelve_item("B3", status="checkedOut")
    shelve_item("B5", temporary_location="Display")

    neighbors = system.get_item_neighbors(item)

    assert (neighbors.previous, neighbors.next) == (previous_item, next_item)


def test_only_item_has_no_neighbors(system, shelve_item):
    neighbors = system.get_item_neighbors(shelve_item("B1"))

    assert (neighbors.previous, neighbors.next) == (None, None)


def test_location_lists_permanent_and_temporary_items_once(system, branch, shelve_item):
    shelve_item("B4")
    shelve_item("B3", temporary_location="Display")
    shelve_item("B2", temporary_location="Stacks")
    shelve_item("B1", permanent_location="Display", temporary_location="Stacks")
    shelve_item("B5", permanent_location="Display")

    page = system.list_location_items(str(branch.id), "Stacks", None)

    assert (list_call_numbers(page), page.total_count) == (["B1", "B2", "B3", "B4"], 4)


def test_location_above_count_limit_has_no_total_count(monkeypatch, system, branch, shelve_item):
    monkeypatch.setattr(shelves, "MAX_LOCATION_TOTAL_COUNT", 1)
    shelve_item("B1")
    shelve_item("B2")

    page = system.list_location_items(str(branch.id), "Stacks", None)

    assert page.total_count is None


def test_location_pages_split_equal_call_numbers(monkeypatch, system, branch, shelve_item):
    monkeypatch.setattr(shelves, "LOCATION_PAGE_SIZE", 2)
    items = [shelve_item("") for _ in range(4)]
    first_page = system.list_location_items(str(branch.id), "Stacks", None)

    last_page = system.list_location_items(str(branch.id), "Stacks", first_page.next_cursor)

    assert first_page.items + last_page.items == items
    assert last_page.next_cursor is None


@pytest.mark.parametrize("cursor", ["abc", "é", encode_cursor(1), encode_cursor(["\x00", "1"])])
def test_location_refuses_malformed_cursor(system, branch, cursor):
    with pytest.raises(InvalidRequestError, match="cursor"):
        system.list_location_items(str(branch.id), "Stacks", cursor)
