"""Changing an item's permanent or temporary location."""

from stackhand.library_systems.builtin.branches import validate_location
from stackhand.library_systems.builtin.item_locks import lock_item, update_item
from stackhand.library_systems.builtin.scope import InstitutionScope
from stackhand.library_systems.rules import validate_monograph
from stackhand.schemas.items import Item, LocationChange


def change_item_location(scope: InstitutionScope, barcode: str, change: LocationChange) -> Item:
    locked = lock_item(scope, barcode)
    validate_monograph(locked.item.format)
    changes = change.model_dump()
    [location] = changes.values()
    if location is not None:
        validate_location(scope, int(locked.item.branch_id), location)
    return update_item(scope, locked, **changes)
