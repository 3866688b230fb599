import json

import pytest

from stackhand.schemas.items import ItemStatus
from stackhand.services import scans as scan_service
from tests.factories import create_item, create_loan
from tests.support.api_requests import (
    build_scan,
    get_error,
    list_scans,
    start_work_session,
    submit_scans,
)
from tests.support.concurrency import map_concurrently


@pytest.fixture
def session_path(staff_client, branch):
    return start_work_session(staff_client, branch, kind="shelfReading")


def get_ids(scans):
    return [scan["id"] for scan in scans]


def test_order_is_submission_order_not_scan_time(staff_client, session_path):
    scans = [build_scan("31", scannedAt=f"2027-01-0{day}T10:00:00Z") for day in (4, 3, 2, 1)]

    submit_scans(staff_client, session_path, scans[:2])
    submit_scans(staff_client, session_path, scans[2:])

    assert get_ids(list_scans(staff_client, session_path)) == get_ids(scans)


def test_repeated_scan_returns_its_first_result(session, staff_client, session_path, item, patron):
    scans = [build_scan(item.barcode)]
    first_entries = submit_scans(staff_client, session_path, scans)
    create_loan(session, item, patron)

    assert submit_scans(staff_client, session_path, scans) == first_entries


def test_id_repeated_within_a_batch_is_stored_once(staff_client, session_path):
    scan = build_scan("first")

    submit_scans(staff_client, session_path, [scan, scan | {"barcode": "second"}])

    assert [entry["barcode"] for entry in list_scans(staff_client, session_path)] == ["first"]


def test_racing_batches_store_each_scan_once_in_order(staff_client, session_path, item):
    scans = [build_scan(item.barcode) for _ in range(80)]
    batches = [scans[:length] for length in range(10, 81, 10)]

    map_concurrently(lambda batch: submit_scans(staff_client, session_path, batch), batches)

    assert get_ids(list_scans(staff_client, session_path)) == get_ids(scans)


def test_racing_batches_all_report_the_cleared_status(session, staff_client, session_path, branch):
    scans = [build_scan(create_item(session, branch, status=ItemStatus.MISSING).barcode)]

    results = map_concurrently(lambda _: submit_scans(staff_client, session_path, scans), range(8))

    assert [entry["clearedStatus"] for [entry] in results] == ["missing"] * 8


def test_finished_work_session_accepts_scans(staff_client, branch):
    path = start_work_session(staff_client, branch, state="finished")
    scans = [build_scan("31")]

    assert get_ids(submit_scans(staff_client, path, scans)) == get_ids(scans)


@pytest.mark.parametrize(
    "barcode", ["", "a\x00b", "\ud800", "9" * 5000], ids=["empty", "NUL", "surrogate", "long"]
)
def test_unusable_barcode_does_not_fail_the_batch(staff_client, session_path, item, barcode):
    body = json.dumps({"scans": [build_scan(barcode), build_scan(item.barcode)]})

    response = staff_client.post(
        f"{session_path}/scans", content=body, headers={"Content-Type": "application/json"}
    )

    assert [entry["result"] for entry in response.json()["scans"]] == ["notFound", "present"]


def test_batch_of_500_scans_is_accepted(staff_client, session_path):
    scans = [build_scan("31") for _ in range(500)]

    assert get_ids(submit_scans(staff_client, session_path, scans)) == get_ids(scans)


def test_batch_of_501_scans_stores_nothing(staff_client, session_path):
    scans = [build_scan("31") for _ in range(501)]

    response = staff_client.post(f"{session_path}/scans", json={"scans": scans})

    assert get_error(response) == (422, "invalid_request")
    assert list_scans(staff_client, session_path) == []


def test_scans_are_paged(staff_client, session_path, monkeypatch):
    monkeypatch.setattr(scan_service, "SCAN_PAGE_SIZE", 2)
    entries = submit_scans(staff_client, session_path, [build_scan("31") for _ in range(4)])

    first_page = staff_client.get(f"{session_path}/scans").json()
    last_page = staff_client.get(f"{session_path}/scans?cursor={first_page['nextCursor']}").json()

    assert first_page["scans"] + last_page["scans"] == entries
    assert last_page["nextCursor"] is None


@pytest.mark.usefixtures("remote_system")
def test_remote_system_processes_50_new_scans_per_request(staff_client, session_path):
    scans = [build_scan("31") for _ in range(60)]

    entry_counts = [len(submit_scans(staff_client, session_path, scans)) for _ in range(2)]

    assert entry_counts == [50, 60]


@pytest.mark.usefixtures("remote_system")
def test_remote_batch_ends_at_the_first_write(session, staff_client, session_path, branch, item):
    missing_item = create_item(session, branch, status=ItemStatus.MISSING)
    scans = [build_scan(scanned.barcode) for scanned in (item, missing_item, item)]

    assert get_ids(submit_scans(staff_client, session_path, scans)) == get_ids(scans[:2])
