"""Item lookup, shelf-order lists and location changes."""

from stackhand.errors import ItemNotFoundError
from stackhand.schemas.items import Item, LocationChange, LocationItemPage, ShelfItem, ShelfItemPage
from stackhand.services.barcodes import call_with_barcode
from stackhand.services.context import StaffContext
from stackhand.services.item_exceptions import classify_shelved_item
from stackhand.services.pull_lists import notify_pull_list_changed


def get_item(context: StaffContext, scanned_text: str) -> Item:
    return call_with_barcode(context.library_system.get_item, scanned_text, ItemNotFoundError)


def list_location_items(
    context: StaffContext, branch_id: str, location: str, cursor: str | None
) -> LocationItemPage:
    page = context.library_system.list_location_items(branch_id, location, cursor)
    return LocationItemPage(
        items=_classify_items(page.items, branch_id, location),
        next_cursor=page.next_cursor,
        total_count=page.total_count,
    )


def list_shelf_items(
    context: StaffContext, start_barcode: str, requested_count: int, cursor: str | None
) -> ShelfItemPage:
    start_item = get_item(context, start_barcode)
    page = context.library_system.list_shelf_items(start_item, requested_count, cursor)
    return ShelfItemPage(
        items=_classify_items(page.items, start_item.branch_id, start_item.effective_location),
        next_cursor=page.next_cursor,
    )


def change_item_location(context: StaffContext, scanned_text: str, change: LocationChange) -> Item:
    item = call_with_barcode(
        lambda barcode: context.library_system.change_item_location(barcode, change),
        scanned_text,
        ItemNotFoundError,
    )
    if item.has_open_hold:
        notify_pull_list_changed(context, item.branch_id)
    context.session.commit()
    return item


def _classify_items(items: list[Item], branch_id: str, location: str) -> list[ShelfItem]:
    return [
        ShelfItem(**vars(item), exception_type=classify_shelved_item(item, branch_id, location))
        for item in items
    ]
