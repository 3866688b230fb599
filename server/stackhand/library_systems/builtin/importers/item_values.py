"""Applies the values of one row to an item. A column that the file lacks changes nothing."""

from collections.abc import Mapping
from typing import NamedTuple

from stackhand.library_systems.builtin.derived_columns import (
    CallNumberColumns,
    RecordDescription,
    build_call_number_columns,
)
from stackhand.library_systems.builtin.importers.descriptions import merge_description
from stackhand.library_systems.builtin.importers.errors import InvalidRowError
from stackhand.library_systems.builtin.importers.locations import LocationRegistry
from stackhand.library_systems.builtin.importers.terms import find_scheme, find_status
from stackhand.library_systems.rules import UNASSIGNED_LOCATION
from stackhand.schemas.items import ItemStatus


class Placement(NamedTuple):
    branch_id: int
    permanent_location: str
    temporary_location: str | None


class ItemValues(NamedTuple):
    """Everything that an import can set on an item."""

    description: RecordDescription
    call_number_columns: CallNumberColumns
    placement: Placement
    status: ItemStatus


def merge_item_values(
    cells: Mapping[str, str],
    stored: ItemValues | None,
    locations: LocationRegistry,
    default_branch: str | None,
) -> ItemValues:
    """Return `stored` with `cells` applied; raise InvalidRowError for an unusable value."""
    return ItemValues(
        description=merge_description(cells, stored.description if stored else None),
        call_number_columns=_merge_call_number(
            cells, stored.call_number_columns if stored else None
        ),
        status=_merge_status(cells, stored.status if stored else ItemStatus.AVAILABLE),
        # Evaluated last, so that an invalid row creates no branch or location.
        placement=_merge_placement(
            cells, stored.placement if stored else None, locations, default_branch
        ),
    )


def _merge_call_number(
    cells: Mapping[str, str], stored: CallNumberColumns | None
) -> CallNumberColumns:
    columns = build_call_number_columns(
        call_number=cells.get("call_number", stored.call_number if stored else ""),
        scheme=find_scheme(cells.get("call_number_scheme", "")),
        volume=cells.get("volume", stored.volume if stored else None) or None,
        copy_number=cells.get("copy", stored.copy_number if stored else None) or None,
    )
    if stored and "call_number_scheme" not in cells and _get_label(columns) == _get_label(stored):
        # The stored sort key reflects the scheme that an earlier file named.
        return stored
    return columns


def _get_label(columns: CallNumberColumns) -> tuple[str, str | None, str | None]:
    return columns.call_number, columns.volume, columns.copy_number


def _merge_status(cells: Mapping[str, str], stored: ItemStatus) -> ItemStatus:
    return find_status(cells.get("status", "")) or stored


def _merge_placement(
    cells: Mapping[str, str],
    stored: Placement | None,
    locations: LocationRegistry,
    default_branch: str | None,
) -> Placement:
    if branch_name := cells.get("branch"):
        branch_id = locations.resolve_branch_id(branch_name)
    elif stored:
        branch_id = stored.branch_id
    elif default_branch:
        branch_id = locations.resolve_branch_id(default_branch)
    else:
        raise InvalidRowError("column 'branch' is empty or absent, and --default-branch is not set")

    # A location belongs to one branch, so an item that changes its branch keeps none.
    if stored is None or stored.branch_id != branch_id:
        stored = Placement(branch_id, UNASSIGNED_LOCATION, None)
    permanent = cells.get("location", stored.permanent_location) or UNASSIGNED_LOCATION
    temporary = cells.get("temporary_location", stored.temporary_location)
    return Placement(
        branch_id,
        locations.resolve_location_name(branch_id, permanent),
        locations.resolve_location_name(branch_id, temporary) if temporary else None,
    )
