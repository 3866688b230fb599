"""Changes to an item record.

They use Koha's staff forms, because its REST item update erases the MARC subfields that have no
database column. A form does not report a refusal, so each change is read back.
"""

from typing import NamedTuple

from stackhand.errors import PermissionDeniedError, UnknownLocationError
from stackhand.library_systems.koha.item_conversion import get_loss_status
from stackhand.library_systems.koha.item_queries import fetch_item
from stackhand.library_systems.koha.items import resolve_item
from stackhand.library_systems.koha.resources import KohaItem
from stackhand.library_systems.koha.scope import KohaScope
from stackhand.library_systems.rules import validate_monograph
from stackhand.schemas.items import (
    Item,
    ItemStatus,
    LocationChange,
    PermanentLocationChange,
)


class _LocationCodes(NamedTuple):
    """An item has a temporary location if the two differ. An empty code is no location."""

    current: str
    permanent: str


def change_item_location(scope: KohaScope, barcode: str, change: LocationChange) -> Item:
    koha_item = fetch_item(scope.client, barcode)
    validate_monograph(scope.codes.get_format(koha_item.biblio, koha_item.effective_item_type_id))
    new_codes = _apply_change(scope, _get_location_codes(koha_item), change)
    if new_codes == _get_location_codes(koha_item):
        return resolve_item(scope, koha_item)

    scope.client.submit_form(
        "cataloguing/additem.pl",
        {
            "op": "cud-saveitem",
            "biblionumber": koha_item.biblio.biblio_id,
            "itemnumber": koha_item.item_id,
            # Given only `items.location`, Koha copies it to the permanent location.
            "items.location": new_codes.current,
            "items.permanent_location": new_codes.permanent,
        },
    )
    saved_item = fetch_item(scope.client, barcode)
    if _get_location_codes(saved_item) != new_codes:
        raise PermissionDeniedError
    return resolve_item(scope, saved_item)


def clear_missing_status(scope: KohaScope, barcode: str) -> Item | None:
    """Use Koha's inventory tool: unlike a check-in, it starts no transfer."""
    koha_item = fetch_item(scope.client, barcode)
    if get_loss_status(scope, koha_item) != ItemStatus.MISSING or koha_item.checked_out_date:
        return None
    scope.client.submit_form(
        "tools/inventory.pl",
        {
            "op": "cud-inventory",
            "barcodelist": barcode,
            "dont_checkin": "on",
            "CSVexport": "on",
            # Koha loads every item of this location for its report, so name one that has none.
            "location": "STACKHAND_NO_LOCATION",
        },
    )
    saved_item = fetch_item(scope.client, barcode)
    return None if saved_item.lost_status else resolve_item(scope, saved_item)


def _get_location_codes(koha_item: KohaItem) -> _LocationCodes:
    return _LocationCodes(koha_item.location or "", koha_item.permanent_location or "")


def _apply_change(
    scope: KohaScope, codes: _LocationCodes, change: LocationChange
) -> _LocationCodes:
    if isinstance(change, PermanentLocationChange):
        permanent = _get_location_code(scope, change.permanent_location)
        has_temporary_location = codes.current != codes.permanent
        return _LocationCodes(codes.current if has_temporary_location else permanent, permanent)
    if change.temporary_location is None:
        return _LocationCodes(codes.permanent, codes.permanent)
    return _LocationCodes(_get_location_code(scope, change.temporary_location), codes.permanent)


def _get_location_code(scope: KohaScope, name: str) -> str:
    code = scope.codes.find_location_code(name)
    if code is None:
        raise UnknownLocationError(f"location {name!r} is not a Koha shelving location")
    return code
