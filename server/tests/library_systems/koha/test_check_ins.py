from datetime import datetime, timedelta

import httpx
import pytest

from stackhand.errors import BranchNotFoundError, BranchNotPermittedError, CheckInRefusedError
from stackhand.library_systems.base import InterruptedWrite
from stackhand.schemas.items import ItemStatus
from stackhand.services.idempotency_keys import LEASE_DURATION
from tests.library_systems.koha.payloads import (
    BARCODE,
    CHECKOUT_DATE,
    LOST,
    MISSING,
    build_checkout,
    build_hold,
    build_item,
    build_transfer,
)

CHECKED_OUT_AT = datetime.fromisoformat(CHECKOUT_DATE)
DAY_AFTER_CHECKOUT = CHECKED_OUT_AT + timedelta(days=1)
NEEDS_TRANSFER = {
    "message": "needs_transfer",
    "payload": {"to_library": "MPL", "trigger": "ReturnToHome"},
}
RECALL = {"pickup_library_id": "MPL"}


def get_outcome(result):
    return (result.routing, result.destination_branch_id, result.item.status)


def retry_check_in(system, started_at=DAY_AFTER_CHECKOUT, prior_status=ItemStatus.CHECKED_OUT):
    return system.check_in_item(BARCODE, "CPL", InterruptedWrite(started_at, prior_status))


def test_check_in_names_item_and_selected_branch(system, koha):
    system.check_in_item(BARCODE, "MPL")

    assert koha.get_last_body("/checkins") == {"item_id": 1, "library_id": "MPL"}


@pytest.mark.parametrize(
    ("checkin_fields", "expected_outcome"),
    [
        ({}, ("shelve", None, "available")),
        ({"hold": build_hold("CPL")}, ("holdShelf", None, "onHoldShelf")),
        ({"hold": build_hold("MPL")}, ("transit", "MPL", "inTransit")),
        ({"recall": RECALL, "hold": build_hold("CPL")}, ("transit", "MPL", "inTransit")),
        ({"transfer": build_transfer("MPL")}, ("shelve", "MPL", "inTransit")),
        ({"messages": [NEEDS_TRANSFER]}, ("shelve", "MPL", "inTransit")),
    ],
)
def test_check_in_routes_item(system, koha, checkin_fields, expected_outcome):
    koha.set_checkin(**checkin_fields)

    assert get_outcome(system.check_in_item(BARCODE, "CPL")) == expected_outcome


@pytest.mark.parametrize(
    ("checkin_fields", "expected_actions"),
    [
        ({}, []),
        ({"hold": build_hold()}, ["hold_confirmation"]),
        ({"hold": build_hold(status="T")}, ["hold_confirmation"]),
        ({"hold": build_hold(status="W")}, []),
        ({"hold": build_hold("MPL", "W")}, ["hold_confirmation"]),
        ({"recall": RECALL, "hold": build_hold()}, ["recall_confirmation"]),
        ({"transfer": build_transfer()}, []),
        ({"transfer": build_transfer(is_sent=False)}, ["transfer_confirmation"]),
        ({"hold": build_hold("MPL"), "transfer": build_transfer("MPL")}, ["hold_confirmation"]),
        (
            {"hold": build_hold("MPL"), "transfer": build_transfer("FPL")},
            ["transfer_cancellation", "hold_confirmation"],
        ),
    ],
)
def test_check_in_sends_only_pending_actions(system, koha, checkin_fields, expected_actions):
    koha.set_checkin(**checkin_fields)

    system.check_in_item(BARCODE, "CPL")

    assert koha.list_writes() == ["checkins", *expected_actions]


def test_check_in_starts_proposed_transfer(system, koha):
    koha.set_checkin(messages=[NEEDS_TRANSFER])

    system.check_in_item(BARCODE, "CPL")

    body = koha.get_last_body("transfer_confirmation")
    assert body == {"to_library_id": "MPL", "reason": "ReturnToHome"}


@pytest.mark.parametrize(
    ("lost_status", "expected"), [(0, None), (LOST, "lost"), (MISSING, "missing")]
)
def test_check_in_reports_cleared_status(system, koha, lost_status, expected):
    koha.set_items(build_item(lost_status=lost_status))

    assert system.check_in_item(BARCODE, "CPL").cleared_status == expected


@pytest.mark.parametrize(
    ("status", "body", "expected_error"),
    [
        (403, {"blockers": {"blocked_withdrawn": 1}}, CheckInRefusedError),
        (412, {"confirms": {"item_parts": "CD"}, "confirmation_token": "x"}, CheckInRefusedError),
        (403, {"error_code": "library_not_allowed"}, BranchNotPermittedError),
    ],
)
def test_refused_check_in_is_not_overridden(system, koha, status, body, expected_error):
    koha.set_response("POST", "/checkins", status, **body)

    with pytest.raises(expected_error):
        system.check_in_item(BARCODE, "CPL")

    assert koha.list_writes() == ["checkins"]


def test_check_in_fails_if_koha_does_not_trap_hold(system, koha):
    koha.set_checkin(hold=build_hold())
    koha.checkin_action_route.respond(409, json={"error_code": "stale_checkin"})

    with pytest.raises(CheckInRefusedError, match="stale_checkin"):
        system.check_in_item(BARCODE, "CPL")


def test_check_in_rejects_unknown_branch(system):
    with pytest.raises(BranchNotFoundError):
        system.check_in_item(BARCODE, "XYZ")


@pytest.mark.parametrize(
    ("first_hold", "transfer", "expected_outcome"),
    [
        (build_hold("CPL", "W"), None, ("holdShelf", None, "onHoldShelf")),
        (build_hold("MPL", "T"), build_transfer("MPL"), ("transit", "MPL", "inTransit")),
        (None, build_transfer("MPL"), ("shelve", "MPL", "inTransit")),
    ],
)
def test_retry_reports_completed_routing_without_writing(
    system, koha, first_hold, transfer, expected_outcome
):
    koha.set_circulation(first_hold=first_hold, transfer=transfer)

    assert get_outcome(retry_check_in(system)) == expected_outcome
    assert koha.list_writes() == []


@pytest.mark.parametrize(
    "circulation", [{}, {"checkout": build_checkout()}, {"transfer": build_transfer(is_sent=False)}]
)
def test_retry_completes_unfinished_check_in(system, koha, circulation):
    koha.set_circulation(**circulation)
    koha.set_checkin(hold=build_hold())

    retry_check_in(system)

    assert koha.list_writes() == ["checkins", "hold_confirmation"]


@pytest.mark.parametrize(
    ("started_at", "prior_status"),
    [
        pytest.param(CHECKED_OUT_AT - timedelta(hours=1), ItemStatus.CHECKED_OUT, id="later date"),
        pytest.param(CHECKED_OUT_AT + timedelta(minutes=1), ItemStatus.LOST, id="clock skew"),
        pytest.param(DAY_AFTER_CHECKOUT, ItemStatus.AVAILABLE, id="no prior loan"),
    ],
)
def test_retry_does_not_close_newer_loan(system, koha, started_at, prior_status):
    koha.set_circulation(checkout=build_checkout())

    with pytest.raises(CheckInRefusedError):
        retry_check_in(system, started_at, prior_status)

    assert koha.list_writes() == []


def test_request_repeated_after_timeout_returns_result_of_first_write(
    staff_client, koha, advance_clock
):
    request = {
        "json": {"itemBarcode": BARCODE, "branchId": "CPL"},
        "headers": {"Idempotency-Key": "key-1"},
    }
    koha.set_items(build_item(lost_status=LOST))
    koha.router.post("/api/v1/checkins").mock(side_effect=httpx.ReadTimeout)
    assert staff_client.post("/checkin", **request).status_code == 504
    advance_clock(LEASE_DURATION)
    koha.set_items(build_item())
    koha.set_circulation(transfer=build_transfer("MPL"))

    result = staff_client.post("/checkin", **request).json()

    assert (result["clearedStatus"], result["destinationBranchId"]) == ("lost", "MPL")
    assert koha.list_writes() == ["checkins"]
