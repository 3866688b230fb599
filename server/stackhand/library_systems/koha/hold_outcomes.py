"""Finding out why an entry has left Koha's holds queue."""

import json
from http import HTTPStatus

from stackhand.library_systems.koha.client import KohaClient
from stackhand.library_systems.koha.parsing import parse_response, parse_rows
from stackhand.library_systems.koha.resources import (
    KohaCheckout,
    KohaPatronHold,
    KohaPatronHolds,
    KohaQueueEntry,
)
from stackhand.library_systems.koha.tables import QueueEntryState


def determine_state(client: KohaClient, entry: KohaQueueEntry, is_pulled: bool) -> QueueEntryState:
    """Return the state of an `entry` that is no longer in the queue.

    Call this only after reading the queue: without the permission for that, `svc/holds` ends the
    Koha session.
    """
    unneeded_copy_state = QueueEntryState.CANCELLED if is_pulled else QueueEntryState.UNQUEUED
    holds = _fetch_matching_holds(client, entry)
    if any(hold.found and hold.itemnumber == entry.item_id for hold in holds):
        return QueueEntryState.CLOSED
    if any(not hold.found and not hold.suspend for hold in holds):
        # Koha is rebuilding its queue, or proposes another copy. This copy still fills the hold.
        return QueueEntryState.UNQUEUED
    if holds:
        return unneeded_copy_state

    lent_item_ids = _fetch_lent_item_ids(client, entry)
    if entry.item_id in lent_item_ids:
        return QueueEntryState.CLOSED
    if lent_item_ids and not entry.item_level:
        return unneeded_copy_state
    return QueueEntryState.CANCELLED


def _fetch_matching_holds(client: KohaClient, entry: KohaQueueEntry) -> list[KohaPatronHold]:
    """Unlike the REST route for holds, `svc/holds` needs no permission to place holds."""
    response = client.get_page("svc/holds", {"borrowernumber": entry.patron_id})
    return [
        hold
        for hold in parse_response(response, KohaPatronHolds).holds
        if hold.biblionumber == entry.biblio_id
        and (not entry.item_level or hold.itemnumber == entry.item_id)
    ]


def _fetch_lent_item_ids(client: KohaClient, entry: KohaQueueEntry) -> set[int | None]:
    """Return the copies of the title that the patron has borrowed since placing the hold."""
    checkouts: list[KohaCheckout] = []
    for is_checked_in in ("false", "true"):
        parameters = {
            "q": json.dumps({"me.patron_id": entry.patron_id}),
            "checked_in": is_checked_in,
            "_order_by": "-me.checkout_date",
        }
        path = f"/biblios/{entry.biblio_id}/checkouts"
        response = client.call_api("GET", path, parameters=parameters)
        if response.status_code == HTTPStatus.NOT_FOUND:
            # The record was deleted, or merged into another.
            return set()
        checkouts += parse_rows(response, KohaCheckout)
    return {
        checkout.item_id
        for checkout in checkouts
        if checkout.checkout_date.date() >= entry.hold_date
    }
