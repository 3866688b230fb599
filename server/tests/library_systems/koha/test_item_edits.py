from datetime import UTC, datetime
from uuid import uuid4

import pytest

from stackhand.errors import MonographsOnlyError, PermissionDeniedError, UnknownLocationError
from stackhand.schemas.items import PermanentLocationChange, TemporaryLocationChange
from tests.library_systems.koha.payloads import BARCODE, LOST, MISSING, build_biblio, build_item

MOVE_TO_FICTION = PermanentLocationChange(permanent_location="Fiction")


def submit_scan(staff_client, kind):
    now = datetime.now(UTC).isoformat()
    path = f"/sessions/{uuid4()}"
    shelf = {"branchId": "CPL", "location": "General stacks"}
    staff_client.put(path, json={"kind": kind, "state": "active", "startedAt": now, **shelf})
    scan = {"id": str(uuid4()), "barcode": BARCODE, "scannedAt": now}
    return staff_client.post(f"{path}/scans", json={"scans": [scan]}).json()["scans"][0]


@pytest.mark.parametrize(
    ("current_code", "change", "expected_codes"),
    [
        ("GEN", MOVE_TO_FICTION, ("FIC", "FIC")),
        ("DISPLAY", MOVE_TO_FICTION, ("DISPLAY", "FIC")),
        ("GEN", PermanentLocationChange(permanent_location="Unassigned"), ("", "")),
        ("GEN", TemporaryLocationChange(temporary_location="On display"), ("DISPLAY", "GEN")),
        ("DISPLAY", TemporaryLocationChange(temporary_location=None), ("GEN", "GEN")),
    ],
)
def test_location_change_submits_only_both_locations(
    system, koha, current_code, change, expected_codes
):
    location, permanent_location = expected_codes
    saved_item = build_item(location=location, permanent_location=permanent_location)
    koha.set_item_results([build_item(location=current_code)], [saved_item])

    system.change_item_location(BARCODE, change)

    assert koha.list_writes() == ["additem.pl"]
    assert koha.get_last_form("additem.pl") == {
        "op": "cud-saveitem",
        "csrf_token": "csrf-token",
        "biblionumber": "7",
        "itemnumber": "1",
        "items.location": location,
        "items.permanent_location": permanent_location,
    }


def test_repeated_location_change_writes_nothing(system, koha):
    koha.set_items(build_item(location="FIC", permanent_location="FIC"))

    assert system.change_item_location(BARCODE, MOVE_TO_FICTION).permanent_location == "Fiction"
    assert koha.list_writes() == []


def test_location_change_that_koha_ignores_is_denied(system):
    with pytest.raises(PermissionDeniedError):
        system.change_item_location(BARCODE, MOVE_TO_FICTION)


@pytest.mark.parametrize(
    ("item", "location", "expected_error"),
    [
        (build_item(), "Attic", UnknownLocationError),
        (build_item(effective_item_type_id="CR"), "Fiction", MonographsOnlyError),
        (build_item(biblio=build_biblio(serial=True)), "Fiction", MonographsOnlyError),
    ],
)
def test_invalid_location_change_writes_nothing(system, koha, item, location, expected_error):
    koha.set_items(item)

    with pytest.raises(expected_error):
        system.change_item_location(BARCODE, PermanentLocationChange(permanent_location=location))

    assert koha.list_writes() == []


def test_shelf_reading_clears_missing_status_without_check_in(staff_client, koha):
    missing_item = build_item(lost_status=MISSING)
    koha.set_item_results([missing_item], [missing_item], [build_item()])

    scan = submit_scan(staff_client, "shelfReading")

    assert scan["clearedStatus"] == "missing"
    assert koha.list_writes() == ["inventory.pl"]
    assert koha.get_last_form("inventory.pl")["dont_checkin"] == "on"


@pytest.mark.parametrize(
    "fields",
    [{}, {"lost_status": LOST}, {"lost_status": MISSING, "checked_out_date": "2027-01-30"}],
)
def test_only_missing_item_without_loan_is_cleared(system, koha, fields):
    koha.set_items(build_item(**fields))

    assert system.clear_missing_status(BARCODE) is None
    assert koha.list_writes() == []


def test_missing_status_that_koha_keeps_is_not_reported_cleared(system, koha):
    koha.set_items(build_item(lost_status=MISSING))

    assert system.clear_missing_status(BARCODE) is None


@pytest.mark.parametrize("kind", ["inventory", "reshelving"])
@pytest.mark.parametrize(
    ("fields", "exception_type"),
    [({"lost_status": MISSING}, "missing"), ({"checked_out_date": "2027-01-30"}, "checkedOut")],
)
def test_inventory_and_reshelving_write_nothing(staff_client, koha, kind, fields, exception_type):
    koha.set_items(build_item(**fields))

    assert submit_scan(staff_client, kind)["exceptionType"] == exception_type
    assert koha.list_writes() == []
