"""Check-in. Koha only proposes a hold, recall or transfer; a second call confirms it."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import UTC, datetime
from http import HTTPStatus

import httpx

from stackhand.errors import BranchNotPermittedError, CheckInRefusedError
from stackhand.library_systems.base import InterruptedWrite
from stackhand.library_systems.koha.client import KohaClient
from stackhand.library_systems.koha.item_conversion import (
    RoutingState,
    convert_item,
    format_title,
    get_loss_status,
)
from stackhand.library_systems.koha.item_queries import fetch_circulation, fetch_item
from stackhand.library_systems.koha.parsing import create_response_error, parse_response
from stackhand.library_systems.koha.resources import (
    KohaCheckin,
    KohaItem,
    KohaRefusal,
)
from stackhand.library_systems.koha.retries import is_new_checkout
from stackhand.library_systems.koha.scope import KohaScope
from stackhand.library_systems.rules import get_cleared_status
from stackhand.schemas.check_ins import CheckInResult, Routing

_REFUSAL_STATUSES = {HTTPStatus.FORBIDDEN, HTTPStatus.CONFLICT, HTTPStatus.PRECONDITION_FAILED}


@dataclass(frozen=True)
class _Destination:
    branch_id: str
    is_for_hold: bool = False


def check_in_item(
    scope: KohaScope, barcode: str, branch_id: str, interrupted_write: InterruptedWrite | None
) -> CheckInResult:
    scope.codes.validate_branch(branch_id)
    koha_item = fetch_item(scope.client, barcode)
    prior_status = get_loss_status(scope, koha_item)
    destination = None
    if interrupted_write:
        prior_status = interrupted_write.prior_item_status
        destination = _find_completed_routing(scope.client, koha_item, branch_id, interrupted_write)
    if destination is None:
        checkin = _create_checkin(scope.client, koha_item, branch_id)
        destination = _confirm_routing(scope.client, checkin, branch_id)
        koha_item = checkin.item

    is_leaving = destination.branch_id != branch_id
    hold_routing = Routing.TRANSIT if is_leaving else Routing.HOLD_SHELF
    state = RoutingState(
        has_open_hold=destination.is_for_hold,
        is_on_hold_shelf=destination.is_for_hold and not is_leaving,
        is_in_transit=is_leaving,
    )
    return CheckInResult(
        item_barcode=barcode,
        cleared_status=get_cleared_status(prior_status),
        routing=hold_routing if destination.is_for_hold else Routing.SHELVE,
        destination_branch_id=destination.branch_id if is_leaving else None,
        scanned_at=datetime.now(UTC),
        item=convert_item(scope, koha_item, state),
    )


def _find_completed_routing(
    client: KohaClient, koha_item: KohaItem, branch_id: str, interrupted_write: InterruptedWrite
) -> _Destination | None:
    """Return where the interrupted attempt sent the item, or None if it needs a check-in.

    An item that was sent nowhere needs one: only a check-in finds a hold that is still untrapped.
    """
    circulation = fetch_circulation(client, koha_item)
    checkout, hold, transfer = circulation.checkout, circulation.first_hold, circulation.transfer
    if checkout and is_new_checkout(checkout, interrupted_write):
        raise CheckInRefusedError(
            "The loan can be newer than the first attempt of this check-in",
            item_title=format_title(koha_item.biblio),
        )
    if checkout or koha_item.lost_status or (hold and hold.status is None):
        return None
    if transfer and transfer.sent_date and transfer.from_library_id == branch_id:
        return _Destination(transfer.to_library_id, is_for_hold=hold is not None)
    if hold and hold.is_waiting_at(branch_id):
        return _Destination(branch_id, is_for_hold=True)
    return None


def _create_checkin(client: KohaClient, koha_item: KohaItem, branch_id: str) -> KohaCheckin:
    response = client.call_api(
        "POST",
        "/checkins",
        headers={
            "x-koha-embed": "item,item.biblio,hold,recall,transfer",
            # Accepts an item that is not on loan, as Koha's own check-in page does.
            "x-koha-override": "not_issued",
        },
        body={"item_id": koha_item.item_id, "library_id": branch_id},
    )
    _raise_for_refusal(response, koha_item)
    return parse_response(response, KohaCheckin)


def _confirm_routing(client: KohaClient, checkin: KohaCheckin, branch_id: str) -> _Destination:
    """Confirm the first of a recall, a hold and a transfer, in Koha's order of precedence."""
    if checkin.recall:
        _send_action(client, checkin, "recall_confirmation")
        return _Destination(checkin.recall.pickup_library_id, is_for_hold=True)
    hold = checkin.hold
    if hold is None:
        return _Destination(_send_transfer(client, checkin) or branch_id)
    transfer = checkin.transfer
    if transfer and transfer.sent_date and transfer.to_library_id != hold.pickup_library_id:
        # Koha would keep this transfer open, and the item would be in transit to two libraries.
        _send_action(client, checkin, "transfer_cancellation")
    if not hold.is_waiting_at(branch_id):
        _send_action(client, checkin, "hold_confirmation")
    return _Destination(hold.pickup_library_id, is_for_hold=True)


def _send_transfer(client: KohaClient, checkin: KohaCheckin) -> str | None:
    """Send the transfer that Koha requests or proposes, and return the id of its destination."""
    if checkin.transfer:
        if checkin.transfer.sent_date is None:
            _send_action(client, checkin, "transfer_confirmation")
        return checkin.transfer.to_library_id
    for message in checkin.messages:
        if message.message == "needs_transfer":
            library_id = str(message.payload["to_library"])
            body = {"to_library_id": library_id, "reason": message.payload["trigger"]}
            _send_action(client, checkin, "transfer_confirmation", body)
            return library_id
    return None


def _send_action(
    client: KohaClient, checkin: KohaCheckin, action: str, body: Mapping[str, object] | None = None
) -> None:
    response = client.call_api(
        "POST",
        f"/checkins/{checkin.checkin_id}/{action}",
        parameters={"action_token": checkin.action_tokens[action]},
        body=body,
    )
    _raise_for_refusal(response, checkin.item)
    if response.status_code != HTTPStatus.CREATED:
        raise create_response_error(response)


def _raise_for_refusal(response: httpx.Response, koha_item: KohaItem) -> None:
    if response.status_code not in _REFUSAL_STATUSES:
        return
    refusal = parse_response(response, KohaRefusal, HTTPStatus(response.status_code))
    if refusal.error_code == "library_not_allowed":
        raise BranchNotPermittedError("Koha does not permit this login to work at that branch")
    reasons = ", ".join(sorted(refusal.reasons - {"not_issued"})) or refusal.error_code
    raise CheckInRefusedError(
        f"Koha did not complete the check-in ({reasons})", item_title=format_title(koha_item.biblio)
    )
