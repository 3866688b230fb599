import pytest

from stackhand.library_systems.builtin.accounts import Role
from stackhand.library_systems.builtin.system import BuiltinLibrarySystem
from stackhand.schemas.items import ItemStatus
from tests.factories import create_branch, create_hold, create_item, create_loan
from tests.support.api_requests import build_scan, get_error, start_work_session, submit_scans
from tests.support.concurrency import map_concurrently


@pytest.fixture
def student_client(sign_in):
    return sign_in(Role.STUDENT)


@pytest.fixture
def submit_scan(student_client, branch):
    """Return a function that submits one scan to a new work session in Stacks."""

    def submit_scan(kind, barcode, **fields):
        path = start_work_session(student_client, branch, kind=kind)
        [entry] = submit_scans(student_client, path, [build_scan(barcode, **fields)])
        return entry

    return submit_scan


@pytest.fixture
def missing_item(session, branch):
    return create_item(session, branch, status=ItemStatus.MISSING)


def get_classification(entry):
    return entry["result"], entry["exceptionType"]


def get_status(client, item):
    return client.get(f"/items/{item.barcode}").json()["status"]


@pytest.mark.parametrize("kind", ["inventory", "reshelving", "shelfReading"])
def test_unknown_barcode_is_not_in_catalog(submit_scan, kind):
    assert get_classification(submit_scan(kind, "404")) == ("notFound", "notInCatalog")


def test_entry_has_the_barcode_without_codabar_letters(submit_scan, item):
    assert submit_scan("inventory", f" A{item.barcode}B ")["barcode"] == item.barcode


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        (ItemStatus.ON_HOLD_SHELF, "onHold"),
        (ItemStatus.IN_TRANSIT, "inTransit"),
        (ItemStatus.LOST, "lost"),
        (ItemStatus.MISSING, "missing"),
        (ItemStatus.CHECKED_OUT, "checkedOut"),
        (ItemStatus.IN_PROCESS, "wrongLocation"),
        (ItemStatus.AVAILABLE, "wrongLocation"),
    ],
)
def test_inventory_reports_status_before_location(session, submit_scan, branch, status, expected):
    item = create_item(session, branch, status=status, permanent_location="Reserves")

    assert get_classification(submit_scan("inventory", item.barcode)) == ("exception", expected)


def test_inventory_reports_a_hold_before_status(session, submit_scan, missing_item, patron):
    create_hold(session, missing_item, patron)

    assert submit_scan("inventory", missing_item.barcode)["exceptionType"] == "onHold"


@pytest.mark.parametrize(
    ("permanent", "temporary", "expected"),
    [
        ("Stacks", None, ("ok", None)),
        ("Reserves", "Stacks", ("ok", None)),
        ("Stacks", "Reserves", ("exception", "wrongLocation")),
    ],
)
def test_inventory_uses_the_effective_location(
    session, submit_scan, branch, permanent, temporary, expected
):
    item = create_item(session, branch, permanent_location=permanent, temporary_location=temporary)

    assert get_classification(submit_scan("inventory", item.barcode)) == expected


@pytest.mark.parametrize(
    ("kind", "expected"),
    [("inventory", "wrongLocation"), ("shelfReading", "wrongLocation"), ("reshelving", None)],
)
def test_item_of_another_branch_is_misplaced_except_in_reshelving(
    session, submit_scan, institution, kind, expected
):
    item = create_item(session, create_branch(session, institution))

    assert submit_scan(kind, item.barcode)["exceptionType"] == expected


@pytest.mark.parametrize("kind", ["inventory", "reshelving"])
@pytest.mark.parametrize("status", [ItemStatus.MISSING, ItemStatus.LOST, ItemStatus.CHECKED_OUT])
def test_exception_changes_no_status(session, student_client, submit_scan, branch, kind, status):
    item = create_item(session, branch, status=status)

    entry = submit_scan(kind, item.barcode)

    assert (entry["result"], get_status(student_client, item)) == ("exception", status)


@pytest.mark.parametrize(
    ("mark", "expected"), [(None, "present"), ("missing", "missing"), ("outOfOrder", "outOfOrder")]
)
def test_shelf_reading_mark_is_only_recorded(student_client, submit_scan, item, mark, expected):
    entry = submit_scan("shelfReading", item.barcode, result=mark)

    assert (entry["result"], get_status(student_client, item)) == (expected, "available")


def test_shelf_reading_refuses_a_result_that_is_not_a_mark(student_client, branch, item):
    path = start_work_session(student_client, branch, kind="shelfReading")
    body = {"scans": [build_scan(item.barcode, result="ok")]}

    assert get_error(student_client.post(f"{path}/scans", json=body)) == (422, "invalid_request")


@pytest.mark.parametrize("mark", ["present", "outOfOrder"])
def test_shelf_reading_clears_missing_status(student_client, submit_scan, missing_item, mark):
    entry = submit_scan("shelfReading", missing_item.barcode, result=mark)

    assert (entry["clearedStatus"], entry["exceptionType"]) == ("missing", None)
    assert get_status(student_client, missing_item) == "available"


def test_missing_mark_keeps_missing_status(student_client, submit_scan, missing_item):
    submit_scan("shelfReading", missing_item.barcode, result="missing")

    assert get_status(student_client, missing_item) == "missing"


def test_refusal_to_clear_leaves_the_exception(submit_scan, missing_item, monkeypatch):
    monkeypatch.setattr(BuiltinLibrarySystem, "clear_missing_status", lambda *_arguments: None)

    entry = submit_scan("shelfReading", missing_item.barcode)

    assert (entry["clearedStatus"], entry["exceptionType"]) == (None, "missing")


def test_late_scan_keeps_a_later_loan(session, student_client, submit_scan, missing_item, patron):
    create_loan(session, missing_item, patron)

    submit_scan("shelfReading", missing_item.barcode, scannedAt="2020-01-01T09:00:00Z")

    assert get_status(student_client, missing_item) == "checkedOut"


@pytest.mark.parametrize("kind", ["checkIn", "checkOut"])
def test_desk_scan_is_only_recorded(staff_client, branch, missing_item, kind):
    path = start_work_session(staff_client, branch, kind=kind)

    [entry] = submit_scans(staff_client, path, [build_scan(missing_item.barcode)])

    assert (*get_classification(entry), entry["item"]["status"]) == ("ok", None, "missing")


def test_concurrent_batches_in_opposite_order_clear_each_item_once(session, student_client, branch):
    barcodes = [create_item(session, branch, status=ItemStatus.MISSING).barcode for _ in range(20)]

    def submit_batch(batch_barcodes):
        path = start_work_session(student_client, branch, kind="shelfReading")
        return submit_scans(student_client, path, list(map(build_scan, batch_barcodes)))

    first_entries, second_entries = map_concurrently(submit_batch, [barcodes, barcodes[::-1]])

    entries = first_entries + second_entries
    assert sorted(entry["barcode"] for entry in entries if entry["clearedStatus"]) == barcodes
