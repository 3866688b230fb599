from uuid import uuid4

import pytest

from stackhand.library_systems.builtin.accounts import Role
from stackhand.services import work_session_history
from tests.support.api_requests import (
    build_scan,
    build_work_session,
    get_error,
    start_work_session,
    submit_scans,
)
from tests.support.concurrency import map_concurrently

FINISHED_AT = "2027-01-09T15:00:00Z"
REPORT = {"generatedAt": FINISHED_AT, "summary": {"scanned": 2}, "lists": {"lost": ["31"]}}


@pytest.mark.parametrize(
    ("first_state", "second_state", "expected"),
    [
        ("active", "finished", "finished"),
        ("finished", "shared", "shared"),
        ("finished", "active", "finished"),
        ("shared", "finished", "shared"),
    ],
)
def test_state_only_advances(staff_client, branch, first_state, second_state, expected):
    path = start_work_session(staff_client, branch, state=first_state)

    response = staff_client.put(path, json=build_work_session(branch, state=second_state))

    assert response.json()["state"] == expected


def test_concurrent_updates_keep_the_latest_state(staff_client, branch):
    path = f"/sessions/{uuid4()}"
    updates = [build_work_session(branch, state=state) for state in ("shared", "finished") * 4]

    map_concurrently(lambda update: staff_client.put(path, json=update).raise_for_status(), updates)

    assert [row["state"] for row in staff_client.get("/sessions").json()["sessions"]] == ["shared"]


def test_sharing_keeps_the_finish_time(staff_client, branch):
    path = start_work_session(staff_client, branch, state="finished", finishedAt=FINISHED_AT)

    response = staff_client.put(path, json=build_work_session(branch, state="shared"))

    assert response.json()["finishedAt"] == FINISHED_AT


@pytest.mark.parametrize(
    "fields", [{"kind": "reshelving"}, {"branchId": "other"}, {"location": "Reserves"}]
)
def test_kind_branch_and_location_are_fixed(staff_client, branch, fields):
    path = start_work_session(staff_client, branch)

    response = staff_client.put(path, json=build_work_session(branch, **fields))

    assert get_error(response) == (409, "work_session_conflict")


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"location": None}, (422, "invalid_request")),
        ({"branchId": "unknown"}, (404, "branch_not_found")),
        ({"kind": "checkIn"}, (403, "permission_denied")),
        ({"kind": "checkOut"}, (403, "permission_denied")),
    ],
)
def test_student_cannot_start_an_invalid_work_session(sign_in, branch, fields, expected):
    body = build_work_session(branch, **fields)

    assert get_error(sign_in(Role.STUDENT).put(f"/sessions/{uuid4()}", json=body)) == expected


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("PUT", ""), ("POST", "/scans"), ("GET", "/scans"), ("PUT", "/report"), ("GET", "/report")],
)
def test_work_session_of_another_user_is_not_found(staff_client, sign_in, branch, method, suffix):
    path = start_work_session(staff_client, branch)
    body = {**build_work_session(branch), **REPORT, "scans": [build_scan("31")]}

    response = sign_in(Role.STUDENT).request(method, path + suffix, json=body)

    assert get_error(response) == (404, "work_session_not_found")


def test_list_is_paged_newest_first(staff_client, branch, monkeypatch):
    monkeypatch.setattr(work_session_history, "WORK_SESSION_PAGE_SIZE", 2)
    start_times = [f"2027-01-0{day}T10:00:00Z" for day in (2, 4, 1, 3)]
    for started_at in start_times:
        start_work_session(staff_client, branch, startedAt=started_at)

    first_page = staff_client.get("/sessions").json()
    last_page = staff_client.get("/sessions", params={"cursor": first_page["nextCursor"]}).json()

    listed = first_page["sessions"] + last_page["sessions"]
    assert [row["startedAt"] for row in listed] == sorted(start_times, reverse=True)
    assert last_page["nextCursor"] is None


def test_list_omits_other_users(staff_client, sign_in, branch):
    start_work_session(sign_in(Role.STUDENT), branch)

    assert staff_client.get("/sessions").json()["sessions"] == []


def test_list_counts_scans_by_date_in_the_institution_time_zone(staff_client, branch):
    times = ["2027-01-09T15:00:00Z", "2027-01-10T04:59:00Z", "2027-01-10T05:00:00Z"]
    scans = [build_scan("31", scannedAt=scanned_at) for scanned_at in times]
    submit_scans(staff_client, start_work_session(staff_client, branch), scans)

    [overview] = staff_client.get("/sessions").json()["sessions"]

    assert overview["scanCountsByDate"] == {"2027-01-09": 2, "2027-01-10": 1}


def test_list_has_the_report_summary(staff_client, branch):
    staff_client.put(f"{start_work_session(staff_client, branch)}/report", json=REPORT)

    [overview] = staff_client.get("/sessions").json()["sessions"]

    assert overview["summary"] == REPORT["summary"]


def test_report_replaces_the_earlier_one(staff_client, branch):
    path = start_work_session(staff_client, branch)
    staff_client.put(f"{path}/report", json=REPORT | {"summary": {"scanned": 1}})

    staff_client.put(f"{path}/report", json=REPORT)

    session_id = path.removeprefix("/sessions/")
    assert staff_client.get(f"{path}/report").json() == REPORT | {"sessionId": session_id}


def test_absent_report_is_not_found(staff_client, branch):
    response = staff_client.get(f"{start_work_session(staff_client, branch)}/report")

    assert get_error(response) == (404, "not_found")
