import pytest

from tests.library_systems.koha.payloads import build_checkout, build_patron_hold, build_queue_entry

KOHA_STATES = {
    "cancelled": {},
    "pending": {"patron_holds": [build_patron_hold()]},
    "suspended": {"patron_holds": [build_patron_hold(suspend=1)]},
    "hold on other title": {"patron_holds": [build_patron_hold(biblionumber=8)]},
    "trapped": {"patron_holds": [build_patron_hold(found="W", itemnumber=1)]},
    "other copy trapped": {"patron_holds": [build_patron_hold(found="T", itemnumber=2)]},
    "lent": {"open_checkouts": [build_checkout()]},
    "lent and returned": {"returned_checkouts": [build_checkout()]},
    "other copy lent": {"open_checkouts": [build_checkout(item_id=2)]},
    "lent before hold": {"returned_checkouts": [build_checkout(checkout_date="2026-05-01T12:00Z")]},
}


def fetch_holds(staff_client):
    return staff_client.get("/pulllists", params={"branchId": "CPL"}).json()["holds"]


def fetch_row_state(staff_client):
    holds = fetch_holds(staff_client)
    if not holds:
        return "absent"
    return "cancelled" if holds[0]["cancelled"] else "open"


@pytest.fixture
def hold_path(staff_client, koha):
    koha.set_rows("/holds/queue", build_queue_entry())
    return f"/holds/{fetch_holds(staff_client)[0]['id']}"


@pytest.mark.usefixtures("hold_path")
@pytest.mark.parametrize(
    ("koha_state", "expected"),
    [
        ("cancelled", "cancelled"),
        ("hold on other title", "cancelled"),
        ("lent before hold", "cancelled"),
        ("pending", "absent"),
        ("suspended", "absent"),
        ("trapped", "absent"),
        ("other copy trapped", "absent"),
        ("other copy lent", "absent"),
    ],
)
def test_state_of_vanished_row_follows_koha(staff_client, koha, koha_state, expected):
    koha.clear_queue(**KOHA_STATES[koha_state])

    assert fetch_row_state(staff_client) == expected


@pytest.mark.parametrize(
    ("koha_state", "expected"),
    [
        ("pending", "open"),
        ("cancelled", "cancelled"),
        ("suspended", "cancelled"),
        ("other copy trapped", "cancelled"),
        ("other copy lent", "cancelled"),
        ("trapped", "absent"),
        ("lent", "absent"),
        ("lent and returned", "absent"),
    ],
)
def test_state_of_vanished_pulled_row_follows_koha(
    staff_client, koha, hold_path, koha_state, expected
):
    staff_client.post(f"{hold_path}/pulled")
    koha.clear_queue(**KOHA_STATES[koha_state])

    assert fetch_row_state(staff_client) == expected


@pytest.mark.parametrize(
    ("status", "expected"),
    [pytest.param(404, "cancelled", id="deleted record"), pytest.param(500, "open", id="failure")],
)
def test_error_for_one_row_does_not_fail_list(staff_client, koha, hold_path, status, expected):
    staff_client.post(f"{hold_path}/pulled")
    koha.clear_queue()
    koha.set_response("GET", "/biblios/7/checkouts", status)

    assert fetch_row_state(staff_client) == expected


def test_late_pulled_mark_on_unneeded_copy_lists_it_as_cancelled(staff_client, koha, hold_path):
    koha.clear_queue(**KOHA_STATES["other copy trapped"])
    fetch_holds(staff_client)

    staff_client.post(f"{hold_path}/pulled")

    assert fetch_row_state(staff_client) == "cancelled"


def test_item_level_hold_is_cancelled_despite_hold_on_other_volume(staff_client, koha):
    koha.set_rows("/holds/queue", build_queue_entry(item_level=True))
    fetch_holds(staff_client)

    koha.clear_queue(patron_holds=[build_patron_hold(itemnumber=2)])

    assert fetch_row_state(staff_client) == "cancelled"


@pytest.mark.usefixtures("hold_path")
def test_patron_holds_are_not_read_after_permission_is_revoked(staff_client, koha):
    koha.clear_queue()
    koha.deny_route("GET", "/holds/queue")

    assert staff_client.get("/pulllists", params={"branchId": "CPL"}).status_code == 403
    assert koha.list_requests("svc/holds") == []
