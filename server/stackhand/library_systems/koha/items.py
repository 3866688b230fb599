"""Items with their full status, read with a few calls for each batch."""

from collections.abc import Collection, Sequence

from stackhand.library_systems.koha.client import KohaClient
from stackhand.library_systems.koha.item_conversion import RoutingState, convert_item
from stackhand.library_systems.koha.item_queries import (
    fetch_circulation,
    fetch_item,
    fetch_items,
    split_into_batches,
)
from stackhand.library_systems.koha.resources import KohaHoldStatus, KohaItem, KohaItemReference
from stackhand.library_systems.koha.scope import KohaScope
from stackhand.schemas.items import Item

# Whether a hold is waiting takes one call for each item. This many take about half the deadline.
# Further held items of the same list report only that they have an open hold.
MAX_HOLD_LOOKUP_COUNT = 50


def get_item(scope: KohaScope, barcode: str) -> Item:
    return resolve_item(scope, fetch_item(scope.client, barcode))


def get_items(scope: KohaScope, barcodes: Collection[str]) -> dict[str, Item]:
    items = resolve_items(scope, fetch_items(scope.client, barcodes))
    return {item.barcode: item for item in items}


def resolve_item(scope: KohaScope, koha_item: KohaItem) -> Item:
    return resolve_items(scope, [koha_item])[0]


def resolve_items(scope: KohaScope, koha_items: Sequence[KohaItem]) -> list[Item]:
    """Read the holds and transfers of `koha_items`, and return the items in the same order."""
    states = _fetch_routing_states(scope.client, koha_items)
    return [convert_item(scope, koha_item, states[koha_item.item_id]) for koha_item in koha_items]


def _fetch_routing_states(
    client: KohaClient, koha_items: Sequence[KohaItem]
) -> dict[int, RoutingState]:
    item_ids = [koha_item.item_id for koha_item in koha_items]
    in_transit_ids = _filter_item_ids(client, "/items", item_ids, _status="in_transit")
    # This filter misses a hold on the title until it is trapped; only the queue has those.
    held_ids = _filter_item_ids(client, "/items", item_ids, _status="on_hold")
    can_read_queue = client.koha_session.can_circulate
    queued_ids = _filter_item_ids(client, "/holds/queue", item_ids) if can_read_queue else set()
    states = {
        item_id: RoutingState(
            has_open_hold=item_id in held_ids or item_id in queued_ids,
            is_in_transit=item_id in in_transit_ids,
        )
        for item_id in item_ids
    }

    possibly_waiting_ids = held_ids - queued_ids - in_transit_ids
    possibly_waiting_items = [
        koha_item
        for koha_item in koha_items
        if koha_item.item_id in possibly_waiting_ids and not koha_item.checked_out_date
    ]
    for koha_item in possibly_waiting_items[:MAX_HOLD_LOOKUP_COUNT]:
        states[koha_item.item_id] = _fetch_hold_state(client, koha_item)
    return states


def _fetch_hold_state(client: KohaClient, koha_item: KohaItem) -> RoutingState:
    hold = fetch_circulation(client, koha_item).first_hold
    if hold is None:
        # The item's holds are suspended, or start on a later date.
        return RoutingState()
    return RoutingState(has_open_hold=True, is_on_hold_shelf=hold.status == KohaHoldStatus.WAITING)


def _filter_item_ids(
    client: KohaClient, path: str, item_ids: list[int], **condition: str
) -> set[int]:
    """Return those of `item_ids` that have a row at `path` that matches `condition`."""
    matching_ids: set[int] = set()
    for batch in split_into_batches(item_ids):
        result = client.search_rows(path, KohaItemReference, {"me.item_id": batch, **condition})
        matching_ids.update(row.item_id for row in result.rows)
    return matching_ids
