"""WebSockets connect to a separate server process; writes go to the one inside pytest."""

import json
from datetime import UTC, datetime, timedelta

import pytest
from sqlmodel import update
from websockets.exceptions import ConnectionClosed, InvalidStatus
from websockets.sync.client import connect

from stackhand.library_systems.builtin.accounts import Role
from stackhand.models.staff_session import StaffSessionRow
from stackhand.schemas.items import ItemStatus
from stackhand.services.institutions import deactivate_institution
from stackhand.services.notifications import PullListChanged, send_notification
from tests.factories import create_branch, create_hold, create_item, create_patron
from tests.support import api_requests
from tests.support.concurrency import TIMEOUT_SECONDS
from tests.support.operations import send_request
from tests.support.postgres import drop_database_connections


def connect_with_subprotocols(server, subprotocols):
    url = f"{server.url.replace('http', 'ws')}/pulllists/events"
    return connect(url, subprotocols=subprotocols, proxy=None, open_timeout=TIMEOUT_SECONDS)


def connect_websocket(server, client):
    return connect_with_subprotocols(server, ["bearer", api_requests.get_token(client)])


@pytest.fixture
def websocket(server, staff_client):
    with connect_websocket(server, staff_client) as websocket:
        yield websocket


def receive_branch_ids(session, websocket):
    """Return the branch ids of the events so far. A sentinel event marks their end."""
    send_notification(session, PullListChanged(institution_id="riverside", branch_id="sentinel"))
    session.commit()
    events = iter(lambda: json.loads(websocket.recv(TIMEOUT_SECONDS)), {"branchId": "sentinel"})
    return [int(event["branchId"]) for event in events]


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as closure:
        websocket.recv(TIMEOUT_SECONDS)
    return closure.value.rcvd.code


@pytest.mark.parametrize(
    "operation_id",
    [
        "place_hold",
        "cancel_hold",
        "mark_hold_pulled",
        "forward_hold",
        "dismiss_cancelled_hold",
        "check_in_item",
        "create_loan",
        "change_item_location",
    ],
)
def test_change_to_a_hold_or_its_item_sends_an_event(
    session, staff_client, branch, example_requests, websocket, operation_id
):
    send_request(staff_client, operation_id, example_requests[operation_id])

    assert receive_branch_ids(session, websocket) == [branch.id]


def test_undo_sends_an_event(session, server, staff_client, branch, item, patron):
    pulled_path = f"/holds/{create_hold(session, item, patron).id}/pulled"
    staff_client.post(pulled_path)
    with connect_websocket(server, staff_client) as websocket:
        staff_client.delete(pulled_path)

        assert receive_branch_ids(session, websocket) == [branch.id]


def test_finding_a_missing_held_item_sends_an_event(
    session, staff_client, branch, patron, websocket
):
    item = create_item(session, branch, status=ItemStatus.MISSING)
    create_hold(session, item, patron)
    path = api_requests.start_work_session(staff_client, branch, kind="shelfReading")

    api_requests.submit_scans(staff_client, path, [api_requests.build_scan(item.barcode)])

    assert receive_branch_ids(session, websocket) == [branch.id]


def test_check_in_without_a_hold_sends_no_event(session, staff_client, item, websocket):
    api_requests.post_check_in(staff_client, item).raise_for_status()

    assert receive_branch_ids(session, websocket) == []


def test_hold_of_another_institution_sends_no_event(session, sign_in, other_institution, websocket):
    item = create_item(session, create_branch(session, other_institution))
    patron = create_patron(session, other_institution)
    other_client = sign_in(Role.CIRCULATION, institution=other_institution)

    api_requests.post_hold(other_client, item, patron).raise_for_status()

    assert receive_branch_ids(session, websocket) == []


def test_handshake_selects_bearer_and_not_the_token(websocket):
    assert websocket.subprotocol == "bearer"


@pytest.mark.parametrize("subprotocols", [None, ["bearer"], ["bearer", "malformed"]])
def test_handshake_requires_a_token(server, subprotocols):
    with pytest.raises(InvalidStatus, match="401"), connect_with_subprotocols(server, subprotocols):
        pass


def test_handshake_requires_the_pull_permission(server, sign_in):
    student_client = sign_in(Role.STUDENT)

    with pytest.raises(InvalidStatus, match="403"), connect_websocket(server, student_client):
        pass


def test_sign_out_closes_the_websocket(staff_client, websocket):
    staff_client.post("/auth/sign-out")

    assert receive_close_code(websocket) == 4401


def test_sign_out_of_a_colleague_keeps_the_websocket_open(session, sign_in, websocket):
    sign_in(Role.CIRCULATION).post("/auth/sign-out")

    assert receive_branch_ids(session, websocket) == []


def test_deactivation_closes_the_websocket(session, institution, websocket):
    deactivate_institution(session, institution.id)

    assert receive_close_code(websocket) == 4401


def test_expiry_closes_the_websocket(session, server, staff_client):
    expires_at = datetime.now(UTC) + timedelta(milliseconds=300)
    session.exec(update(StaffSessionRow).values(expires_at=expires_at))
    session.commit()

    with connect_websocket(server, staff_client) as websocket:
        assert receive_close_code(websocket) == 4401


def test_events_resume_after_dropped_database_connections(
    session, server, staff_client, branch, item, patron, websocket
):
    drop_database_connections()

    assert receive_close_code(websocket) == 1013
    with connect_websocket(server, staff_client) as new_websocket:
        api_requests.post_hold(staff_client, item, patron)
        assert receive_branch_ids(session, new_websocket) == [branch.id]
