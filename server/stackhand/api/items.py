from typing import Annotated

from fastapi import APIRouter, Query

from stackhand.api.dependencies import AnyPermissionContext, require_permission
from stackhand.api.parameters import BranchIdQuery, OptionalCursor
from stackhand.schemas.authentication import Permission
from stackhand.schemas.base import Barcode, Name
from stackhand.schemas.items import (
    DEFAULT_SHELF_LIST_COUNT,
    MAX_SHELF_LIST_COUNT,
    Item,
    ItemNeighbors,
    LocationChange,
    LocationItemPage,
    ShelfItemPage,
)
from stackhand.services import items
from stackhand.services.context import StaffContext

router = APIRouter(tags=["items"])

ShelfListContext = Annotated[
    StaffContext, require_permission(Permission.SHELF_READING, Permission.INVENTORY)
]
RequestedCount = Annotated[int, Query(alias="requestedCount", ge=1, le=MAX_SHELF_LIST_COUNT)]


@router.get("/items")
def list_location_items(
    context: Annotated[StaffContext, require_permission(Permission.INVENTORY)],
    branch_id: BranchIdQuery,
    location: Name,
    cursor: OptionalCursor = None,
) -> LocationItemPage:
    """List, in shelf order, the items whose permanent or temporary location is `location`."""
    return items.list_location_items(context, branch_id, location, cursor)


# A barcode can contain a slash, so this route must precede `get_item`, which would match it too.
@router.get("/items/{barcode:path}/neighbors")
def get_item_neighbors(context: AnyPermissionContext, barcode: Barcode) -> ItemNeighbors:
    return context.library_system.get_item_neighbors(items.get_item(context, barcode))


@router.get("/items/{barcode:path}")
def get_item(context: AnyPermissionContext, barcode: Barcode) -> Item:
    return items.get_item(context, barcode)


@router.patch("/items/{barcode:path}/location")
def change_item_location(
    context: Annotated[StaffContext, require_permission(Permission.EDIT_ITEM_LOCATION)],
    barcode: Barcode,
    change: LocationChange,
) -> Item:
    return items.change_item_location(context, barcode, change)


@router.get("/shelf-list")
def list_shelf_items(
    context: ShelfListContext,
    start_barcode: Annotated[Barcode, Query(alias="startBarcode")],
    requested_count: RequestedCount = DEFAULT_SHELF_LIST_COUNT,
    cursor: OptionalCursor = None,
) -> ShelfItemPage:
    """List the items that follow the start item in its branch and effective location."""
    return items.list_shelf_items(context, start_barcode, requested_count, cursor)
