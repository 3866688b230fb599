"""Items in shelf order: by normalized call number, then by barcode."""

from typing import NamedTuple

from sqlalchemy import and_, bindparam, func, select, tuple_, union_all
from sqlmodel import col

from stackhand.cursors import decode_cursor, encode_cursor
from stackhand.errors import InvalidRequestError
from stackhand.library_systems.base import ItemPage
from stackhand.library_systems.builtin.branches import resolve_branch_id
from stackhand.library_systems.builtin.items import ITEM_COLUMNS, parse_items
from stackhand.library_systems.builtin.scope import InstitutionScope
from stackhand.library_systems.builtin.tables import IS_RELOCATED_ITEM, ItemRow
from stackhand.schemas.base import StorableText
from stackhand.schemas.items import Item, ItemNeighbors, ItemStatus

LOCATION_PAGE_SIZE = 1000
# Counting takes time in proportion to the count, which only a progress bar uses.
MAX_LOCATION_TOTAL_COUNT = 50_000


class _ShelfPosition(NamedTuple):
    sort_key: StorableText
    barcode: StorableText


_FIRST_POSITION = _ShelfPosition("", "")

_SHELF_ORDER = (col(ItemRow.normalized_call_number), col(ItemRow.barcode))
_POSITION = tuple_(bindparam("sort_key"), bindparam("barcode"))
_IS_IN_BRANCH = col(ItemRow.branch_id) == bindparam("branch_id")
_IS_IN_LOCATION = and_(
    _IS_IN_BRANCH,
    func.coalesce(ItemRow.temporary_location, ItemRow.permanent_location) == bindparam("location"),
)
_HAS_PERMANENT_LOCATION = col(ItemRow.permanent_location) == bindparam("location")
_IS_RELOCATED_FROM_LOCATION = and_(
    _IS_IN_BRANCH,
    _HAS_PERMANENT_LOCATION,
    IS_RELOCATED_ITEM,
    # Redundant, but without it the planner estimates that nearly every item is relocated.
    col(ItemRow.temporary_location).is_not(None),
)
_IS_AVAILABLE = col(ItemRow.status) == ItemStatus.AVAILABLE

_SELECT_FOLLOWING = (
    select(*ITEM_COLUMNS).where(tuple_(*_SHELF_ORDER) > _POSITION).order_by(*_SHELF_ORDER)
)
_SELECT_PRECEDING = (
    select(*ITEM_COLUMNS)
    .where(tuple_(*_SHELF_ORDER) < _POSITION)
    .order_by(*(column.desc() for column in _SHELF_ORDER))
)
_SELECT_PREVIOUS_NEIGHBOR = _SELECT_PRECEDING.where(_IS_IN_LOCATION, _IS_AVAILABLE).limit(1)
_SELECT_NEXT_NEIGHBOR = _SELECT_FOLLOWING.where(_IS_IN_LOCATION, _IS_AVAILABLE).limit(1)
_SELECT_SHELF_ITEMS = _SELECT_FOLLOWING.where(_IS_IN_LOCATION).limit(bindparam("limit"))
_SELECT_RELOCATED_ITEMS = _SELECT_FOLLOWING.where(_IS_RELOCATED_FROM_LOCATION).limit(
    bindparam("limit")
)
_SELECT_LOCATION_ITEMS = (
    union_all(_SELECT_SHELF_ITEMS, _SELECT_RELOCATED_ITEMS)
    .order_by("normalized_call_number", "barcode")
    .limit(bindparam("limit"))
)
# Three disjoint ranges of `ix_item_locations` and `ix_item_relocated_shelf_order`.
_LOCATION_RANGES = (
    and_(_HAS_PERMANENT_LOCATION, col(ItemRow.temporary_location).is_(None)),
    _IS_RELOCATED_FROM_LOCATION,
    col(ItemRow.temporary_location) == bindparam("location"),
)
_SELECT_IN_BRANCH = select(col(ItemRow.branch_id)).where(_IS_IN_BRANCH)
_COUNT_LOCATION_ITEMS = select(func.count()).select_from(
    union_all(*(_SELECT_IN_BRANCH.where(condition) for condition in _LOCATION_RANGES))
    .limit(bindparam("limit"))
    .subquery()
)


def get_item_neighbors(scope: InstitutionScope, item: Item) -> ItemNeighbors:
    parameters = _build_shelf_parameters(item)
    previous_items = parse_items(scope.execute_scoped(_SELECT_PREVIOUS_NEIGHBOR, **parameters))
    next_items = parse_items(scope.execute_scoped(_SELECT_NEXT_NEIGHBOR, **parameters))
    return ItemNeighbors(
        previous=previous_items[0] if previous_items else None,
        next=next_items[0] if next_items else None,
    )


def list_shelf_items(
    scope: InstitutionScope, start_item: Item, requested_count: int, cursor: str | None
) -> ItemPage:
    if cursor is not None:
        raise InvalidRequestError("cursor is invalid: this shelf list has one page")
    parameters = _build_shelf_parameters(start_item)
    result = scope.execute_scoped(_SELECT_SHELF_ITEMS, limit=requested_count, **parameters)
    return ItemPage(parse_items(result), next_cursor=None)


def list_location_items(
    scope: InstitutionScope, branch_id: str, location: str, cursor: str | None
) -> ItemPage:
    shelf = {"branch_id": resolve_branch_id(scope, branch_id), "location": location}
    position = decode_cursor(cursor, _ShelfPosition) if cursor else _FIRST_POSITION
    result = scope.execute_scoped(
        _SELECT_LOCATION_ITEMS, limit=LOCATION_PAGE_SIZE + 1, **shelf, **position._asdict()
    )
    items = parse_items(result)
    page_items = items[:LOCATION_PAGE_SIZE]
    has_next_page = len(items) > LOCATION_PAGE_SIZE
    return ItemPage(
        page_items,
        next_cursor=encode_cursor(_get_position(page_items[-1])) if has_next_page else None,
        total_count=None if cursor else _count_location_items(scope, shelf),
    )


def _count_location_items(scope: InstitutionScope, shelf: dict[str, object]) -> int | None:
    """Return None if the location has more than `MAX_LOCATION_TOTAL_COUNT` items."""
    limit = MAX_LOCATION_TOTAL_COUNT + 1
    item_count: int = scope.execute_scoped(_COUNT_LOCATION_ITEMS, limit=limit, **shelf).scalar_one()
    return item_count if item_count < limit else None


def _get_position(item: Item) -> _ShelfPosition:
    return _ShelfPosition(item.normalized_call_number, item.barcode)


def _build_shelf_parameters(item: Item) -> dict[str, object]:
    shelf = {"branch_id": int(item.branch_id), "location": item.effective_location}
    return shelf | _get_position(item)._asdict()
