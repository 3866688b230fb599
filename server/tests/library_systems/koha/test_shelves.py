import pytest

from stackhand.errors import BranchNotFoundError, InvalidRequestError
from tests.library_systems.koha.payloads import BARCODE, build_item, build_items

SORT_KEY = "me.call_number_sort"


@pytest.fixture
def start_item(system):
    return system.get_item(BARCODE)


def get_last_page_size(koha):
    return int(koha.items_route.calls.last.request.url.params["_per_page"])


@pytest.mark.parametrize(
    ("location", "codes"), [("Fiction", ["FIC"]), ("Unassigned", [None, ""]), ("ATTIC", ["ATTIC"])]
)
def test_location_list_matches_current_or_permanent_location(system, koha, location, codes):
    system.list_location_items("CPL", location, None)

    expected_condition = [{"me.location": codes}, {"me.permanent_location": codes}]
    assert expected_condition in koha.get_last_item_conditions()


def test_first_location_page_has_total_count(system, koha):
    koha.set_items(*build_items(100), total_count=1200)

    page = system.list_location_items("CPL", "General stacks", None)

    assert (len(page.items), page.total_count) == (100, 1200)


def test_last_location_page_has_no_cursor(system):
    assert system.list_location_items("CPL", "General stacks", None).next_cursor is None


@pytest.mark.parametrize(
    ("sort_key", "later_keys"), [("QA0076", {">": "QA0076"}), (None, {"!=": None})]
)
def test_next_location_page_starts_after_last_item(system, koha, sort_key, later_keys):
    koha.set_items(build_item(8), build_item(9, call_number_sort=sort_key), total_count=3)
    cursor = system.list_location_items("CPL", "General stacks", None).next_cursor

    system.list_location_items("CPL", "General stacks", cursor)

    later_copies = {SORT_KEY: sort_key, "me.item_id": {">": 9}}
    assert [later_copies, {SORT_KEY: later_keys}] in koha.get_last_item_conditions()


def test_location_list_rejects_unknown_branch(system):
    with pytest.raises(BranchNotFoundError):
        system.list_location_items("XYZ", "General stacks", None)


def test_location_list_rejects_malformed_cursor(system):
    with pytest.raises(InvalidRequestError):
        system.list_location_items("CPL", "General stacks", "malformed")


def test_shelf_list_matches_branch_and_current_location_of_start_item(system, koha, start_item):
    koha.set_items(build_item(holding_library_id="MPL", location="DISPLAY"))

    system.list_shelf_items(start_item, 50, None)

    shelf = {"me.holding_library_id": "MPL", "me.location": ["DISPLAY"], "me.withdrawn": 0}
    assert shelf in koha.get_last_item_conditions()


@pytest.mark.parametrize(("requested_count", "page_size"), [(10, 10), (1000, 50)])
def test_first_shelf_page_has_at_most_50_items(
    system, koha, start_item, requested_count, page_size
):
    system.list_shelf_items(start_item, requested_count, None)

    assert get_last_page_size(koha) == page_size


@pytest.mark.parametrize(("requested_count", "page_size"), [(70, 20), (1000, 100)])
def test_second_shelf_page_has_at_most_100_remaining_items(
    system, koha, start_item, requested_count, page_size
):
    koha.set_items(*build_items(50), total_count=5000)
    cursor = system.list_shelf_items(start_item, requested_count, None).next_cursor

    system.list_shelf_items(start_item, requested_count, cursor)

    assert get_last_page_size(koha) == page_size


@pytest.mark.parametrize(("requested_count", "total_count"), [(50, 5000), (1000, 50)])
def test_shelf_list_ends_at_requested_count_or_last_item(
    system, koha, start_item, requested_count, total_count
):
    koha.set_items(*build_items(50), total_count=total_count)

    assert system.list_shelf_items(start_item, requested_count, None).next_cursor is None


def test_shelf_list_rejects_cursor_past_requested_count(system, koha, start_item):
    koha.set_items(*build_items(50), total_count=5000)
    cursor = system.list_shelf_items(start_item, 1000, None).next_cursor

    with pytest.raises(InvalidRequestError):
        system.list_shelf_items(start_item, 49, cursor)


def test_neighbors_skip_items_in_transit(system, koha, start_item):
    in_transit_items = [build_item(item_id) for item_id in range(2, 7)]
    koha.set_items_with_status("in_transit", *in_transit_items)
    koha.set_item_results([build_item()], in_transit_items, [build_item(8)], [build_item(9)])

    neighbors = system.get_item_neighbors(start_item)

    assert (neighbors.previous.barcode, neighbors.next.barcode) == ("30000008", "30000009")


def test_only_item_of_shelf_has_no_neighbors(system, koha, start_item):
    koha.set_item_results([build_item()], [], [])

    neighbors = system.get_item_neighbors(start_item)

    assert (neighbors.previous, neighbors.next) == (None, None)
