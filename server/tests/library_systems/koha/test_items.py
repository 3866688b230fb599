from datetime import datetime

import pytest

from stackhand.errors import ItemNotFoundError
from stackhand.library_systems.koha.items import MAX_HOLD_LOOKUP_COUNT
from tests.library_systems.koha.payloads import (
    BARCODE,
    LOST,
    MISSING,
    build_biblio,
    build_hold,
    build_item,
    build_items,
    build_queue_entry,
)

APACHE_REQUEST_LINE_LIMIT = 8190


def test_item_text_has_no_trailing_marc_punctuation(system, koha):
    koha.set_items(build_item(biblio=build_biblio(title="Tide pools :", subtitle="a guide /")))

    item = system.get_item(BARCODE)

    assert (item.title, item.author) == ("Tide pools : a guide", "Okafor, Ada")


@pytest.mark.parametrize("stored_barcode", ["AB1", "áb1", "ab1 ", "ab12"])
def test_barcode_matches_exactly(system, koha, stored_barcode):
    koha.set_items(build_item(external_id=stored_barcode))

    with pytest.raises(ItemNotFoundError):
        system.get_item("ab1")


@pytest.mark.parametrize(
    ("location", "permanent_location", "expected"),
    [
        ("GEN", "GEN", (None, "General stacks")),
        ("DISPLAY", "GEN", ("On display", "General stacks")),
        ("", None, (None, "Unassigned")),
        ("ATTIC", "ATTIC", (None, "ATTIC")),
    ],
)
def test_location_codes_become_names(system, koha, location, permanent_location, expected):
    koha.set_items(build_item(location=location, permanent_location=permanent_location))

    item = system.get_item(BARCODE)

    assert (item.temporary_location, item.permanent_location) == expected


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({}, "available"),
        ({"not_for_loan_status": 1}, "available"),
        ({"not_for_loan_status": -1}, "inProcess"),
        ({"checked_out_date": "2027-01-30"}, "checkedOut"),
        ({"checked_out_date": "2027-01-30", "lost_status": LOST}, "lost"),
        ({"lost_status": MISSING}, "missing"),
        ({"withdrawn": 1}, "lost"),
    ],
)
def test_item_fields_decide_status(system, koha, fields, expected_status):
    koha.set_items(build_item(**fields))

    assert system.get_item(BARCODE).status == expected_status


def test_item_with_sent_transfer_is_in_transit(system, koha):
    koha.set_items_with_status("in_transit", build_item())

    assert system.get_item(BARCODE).status == "inTransit"


@pytest.mark.parametrize(
    ("first_hold", "expected"),
    [
        pytest.param(build_hold(status="W"), ("onHoldShelf", True), id="waiting"),
        pytest.param(build_hold(), ("available", True), id="pending"),
        pytest.param(None, ("available", False), id="suspended"),
    ],
)
def test_first_hold_decides_state_of_held_item(system, koha, first_hold, expected):
    koha.set_items_with_status("on_hold", build_item())
    koha.set_circulation(first_hold=first_hold)

    item = system.get_item(BARCODE)

    assert (item.status, item.has_open_hold) == expected


def test_item_in_holds_queue_has_open_hold(system, koha):
    koha.set_rows("/holds/queue", build_queue_entry())

    assert system.get_item(BARCODE).has_open_hold


def test_holds_queue_is_not_read_without_permission(create_system, koha):
    create_system(can_circulate=False).get_item(BARCODE)

    assert koha.list_requests("/holds/queue") == []


def test_hold_lookups_of_one_batch_are_limited(system, koha):
    held_items = build_items(MAX_HOLD_LOOKUP_COUNT + 5)
    koha.set_items(*held_items)
    koha.set_items_with_status("on_hold", *held_items)
    koha.set_circulation(first_hold=build_hold(status="W"))

    items = system.get_items([item["external_id"] for item in held_items])

    assert {item.has_open_hold for item in items.values()} == {True}
    assert len(koha.list_requests("/biblios/7/items")) == MAX_HOLD_LOOKUP_COUNT


def test_item_is_due_at_end_of_day_in_institution_time_zone(system, koha):
    koha.set_items(build_item(checked_out_date="2027-01-30"))

    assert system.get_item(BARCODE).due_at == datetime.fromisoformat("2027-01-30T23:59-05:00")


@pytest.mark.parametrize(
    "ordered_keys", [(None, "A"), ("FIC_ADA_B", "FIC_ADAMS"), ("FIC_ÉCO", "FIC_FOX")]
)
def test_normalized_call_numbers_keep_koha_order(system, koha, ordered_keys):
    koha.set_item_results(*([build_item(call_number_sort=key)] for key in ordered_keys))

    first_item, second_item = system.get_item(BARCODE), system.get_item(BARCODE)

    assert first_item.normalized_call_number < second_item.normalized_call_number


def test_get_items_omits_unknown_barcodes(system):
    assert system.get_items([BARCODE, "unknown"]).keys() == {BARCODE}


def test_get_items_reads_100_barcodes_per_call(system, koha):
    system.get_items([str(number) for number in range(250)])

    assert [call.request.url.params["_per_page"] for call in koha.items_route.calls] == [
        "100",
        "100",
        "50",
    ]


def test_get_items_keeps_urls_within_apache_limit(system, koha):
    system.get_items([f"{number}{'📚' * 60}" for number in range(100)])

    url_lengths = [len(str(request.url)) for request in koha.list_requests()]
    assert max(url_lengths) < APACHE_REQUEST_LINE_LIMIT
