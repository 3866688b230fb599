"""Koha's item records as Stackhand items."""

from dataclasses import dataclass
from datetime import UTC, datetime, time
from zoneinfo import ZoneInfo

from stackhand.call_numbers import format_copy_number, format_volume
from stackhand.library_systems.koha.resources import KohaBiblio, KohaItem
from stackhand.library_systems.koha.scope import KohaScope
from stackhand.library_systems.rules import strip_trailing_separator
from stackhand.schemas.items import Item, ItemStatus
from stackhand.text_folding import fold_text

_DUE_TIME = time(23, 59)


@dataclass(frozen=True)
class RoutingState:
    """The holds and transfers of an item, which Koha's item record does not show."""

    has_open_hold: bool = False
    is_on_hold_shelf: bool = False
    is_in_transit: bool = False


def convert_item(scope: KohaScope, koha_item: KohaItem, state: RoutingState) -> Item:
    biblio = koha_item.biblio
    location = scope.codes.get_location_name(koha_item.location)
    permanent_location = scope.codes.get_location_name(koha_item.permanent_location)
    return Item(
        barcode=koha_item.external_id,
        catalog_record_id=str(biblio.biblio_id),
        title=format_title(biblio),
        author=strip_trailing_separator(biblio.author),
        format=scope.codes.get_format(biblio, koha_item.effective_item_type_id),
        call_number=koha_item.callnumber or "",
        volume=format_volume(koha_item.serial_issue_number),
        copy_number=format_copy_number(koha_item.copy_number),
        normalized_call_number=_convert_sort_key(koha_item.call_number_sort),
        branch_id=koha_item.holding_library_id or "",
        permanent_location=permanent_location,
        temporary_location=location if location != permanent_location else None,
        status=get_loss_status(scope, koha_item) or _get_circulation_status(koha_item, state),
        has_open_hold=state.has_open_hold,
        due_at=_get_due_at(koha_item, ZoneInfo(scope.institution.time_zone)),
    )


def get_loss_status(scope: KohaScope, koha_item: KohaItem) -> ItemStatus | None:
    """Return MISSING or LOST for an item that has a LOST value."""
    if not koha_item.lost_status:
        return None
    is_missing = scope.codes.is_missing_status(koha_item.lost_status)
    return ItemStatus.MISSING if is_missing else ItemStatus.LOST


def format_title(biblio: KohaBiblio) -> str:
    parts = [strip_trailing_separator(biblio.title), strip_trailing_separator(biblio.subtitle)]
    return " : ".join(filter(None, parts))


def _get_circulation_status(koha_item: KohaItem, state: RoutingState) -> ItemStatus:
    # Stackhand has no withdrawn status. Like a lost item, the item must leave the shelf.
    if koha_item.withdrawn:
        return ItemStatus.LOST
    if koha_item.checked_out_date:
        return ItemStatus.CHECKED_OUT
    if state.is_in_transit:
        return ItemStatus.IN_TRANSIT
    if state.is_on_hold_shelf:
        return ItemStatus.ON_HOLD_SHELF
    # Negative values mean on order or in processing; positive ones are for use in the library.
    if koha_item.not_for_loan_status < 0:
        return ItemStatus.IN_PROCESS
    return ItemStatus.AVAILABLE


def _convert_sort_key(call_number_sort: str | None) -> str:
    """Return a key whose code point order is the order in which Koha pages a shelf.

    Koha's collation ignores case and accents, and puts `_` between the space and the digits.
    """
    return fold_text(call_number_sort or "").rstrip().replace("_", "!")


def _get_due_at(koha_item: KohaItem, time_zone: ZoneInfo) -> datetime | None:
    if koha_item.checked_out_date is None:
        return None
    return datetime.combine(koha_item.checked_out_date, _DUE_TIME, time_zone).astimezone(UTC)
