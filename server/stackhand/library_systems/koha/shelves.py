"""Items in Koha's shelf order: by its call number sort key, then by item id."""

from collections.abc import Callable
from typing import NamedTuple

from pydantic import NonNegativeInt

from stackhand.cursors import decode_cursor, encode_cursor
from stackhand.errors import InvalidRequestError
from stackhand.library_systems.base import ItemPage
from stackhand.library_systems.koha.client import Condition
from stackhand.library_systems.koha.item_queries import (
    BATCH_SIZE,
    IS_NOT_WITHDRAWN,
    REVERSE_SHELF_ORDER,
    SHELF_ORDER,
    fetch_item,
    search_items,
)
from stackhand.library_systems.koha.items import resolve_items
from stackhand.library_systems.koha.resources import KohaItem
from stackhand.library_systems.koha.scope import KohaScope
from stackhand.schemas.items import Item, ItemNeighbors, ItemStatus

FIRST_SHELF_PAGE_SIZE = 50
_NEIGHBOR_PAGE_SIZE = 5
_SORT_KEY = "me.call_number_sort"
_MAY_BE_AVAILABLE = {
    "me.checked_out_date": None,
    "me.lost_status": 0,
    "me.not_for_loan_status": {">=": 0},
}


class _Position(NamedTuple):
    sort_key: str | None
    """None sorts first."""
    item_id: int


class _ShelfCursor(NamedTuple):
    position: _Position
    listed_count: NonNegativeInt


def list_location_items(
    scope: KohaScope, branch_id: str, location: str, cursor: str | None
) -> ItemPage:
    following = [_match_following(decode_cursor(cursor, _Position))] if cursor else []
    scope.codes.validate_branch(branch_id)
    code = scope.codes.find_location_code(location)
    codes = _list_stored_codes(location if code is None else code)
    result = search_items(
        scope.client,
        IS_NOT_WITHDRAWN,
        {"me.holding_library_id": branch_id},
        [{"me.location": codes}, {"me.permanent_location": codes}],
        *following,
        limit=BATCH_SIZE,
    )
    has_next_page = result.total_count > len(result.rows)
    return ItemPage(
        resolve_items(scope, result.rows),
        next_cursor=encode_cursor(_get_position(result.rows[-1])) if has_next_page else None,
        total_count=None if cursor else result.total_count,
    )


def list_shelf_items(
    scope: KohaScope, start_barcode: str, requested_count: int, cursor: str | None
) -> ItemPage:
    start_item = fetch_item(scope.client, start_barcode)
    position, listed_count = (
        decode_cursor(cursor, _ShelfCursor) if cursor else (_get_position(start_item), 0)
    )
    if listed_count >= requested_count:
        raise InvalidRequestError(f"cursor is past requestedCount {requested_count}")
    page_size = min(BATCH_SIZE if cursor else FIRST_SHELF_PAGE_SIZE, requested_count - listed_count)
    result = search_items(
        scope.client, _match_shelf(start_item), _match_following(position), limit=page_size
    )
    listed_count += len(result.rows)
    next_cursor = None
    if listed_count < requested_count and result.total_count > len(result.rows):
        next_cursor = encode_cursor(_ShelfCursor(_get_position(result.rows[-1]), listed_count))
    return ItemPage(resolve_items(scope, result.rows), next_cursor)


def get_item_neighbors(scope: KohaScope, barcode: str) -> ItemNeighbors:
    koha_item = fetch_item(scope.client, barcode)
    return ItemNeighbors(
        previous=_find_available_item(scope, koha_item, _match_preceding, REVERSE_SHELF_ORDER),
        next=_find_available_item(scope, koha_item, _match_following, SHELF_ORDER),
    )


def _find_available_item(
    scope: KohaScope,
    start_item: KohaItem,
    match_direction: Callable[[_Position], Condition],
    order_by: str,
) -> Item | None:
    position = _get_position(start_item)
    while True:
        conditions = (_match_shelf(start_item), _MAY_BE_AVAILABLE, match_direction(position))
        candidates = search_items(
            scope.client, *conditions, limit=_NEIGHBOR_PAGE_SIZE, order_by=order_by
        ).rows
        for item in resolve_items(scope, candidates):
            if item.status == ItemStatus.AVAILABLE:
                return item
        if len(candidates) < _NEIGHBOR_PAGE_SIZE:
            return None
        position = _get_position(candidates[-1])


def _get_position(koha_item: KohaItem) -> _Position:
    return _Position(koha_item.call_number_sort, koha_item.item_id)


def _list_stored_codes(location_code: str | None) -> list[str | None]:
    """Koha stores the absence of a location as either null or an empty string."""
    return [location_code] if location_code else [None, ""]


def _match_shelf(koha_item: KohaItem) -> Condition:
    return {
        "me.holding_library_id": koha_item.holding_library_id,
        "me.location": _list_stored_codes(koha_item.location),
        **IS_NOT_WITHDRAWN,
    }


def _match_following(position: _Position) -> Condition:
    sort_key, item_id = position
    later_copy = {_SORT_KEY: sort_key, "me.item_id": {">": item_id}}
    return [later_copy, {_SORT_KEY: {"!=": None} if sort_key is None else {">": sort_key}}]


def _match_preceding(position: _Position) -> Condition:
    sort_key, item_id = position
    earlier_copy = {_SORT_KEY: sort_key, "me.item_id": {"<": item_id}}
    if sort_key is None:
        return earlier_copy
    return [earlier_copy, {_SORT_KEY: {"<": sort_key}}, {_SORT_KEY: None}]
