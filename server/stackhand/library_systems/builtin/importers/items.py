"""Creates and updates items by barcode."""

from collections.abc import Iterable

from sqlmodel import Session

from stackhand.library_systems.builtin.importers.batches import read_batches
from stackhand.library_systems.builtin.importers.errors import InvalidRowError
from stackhand.library_systems.builtin.importers.item_staging import ItemChange, ItemStaging
from stackhand.library_systems.builtin.importers.item_values import ItemValues, merge_item_values
from stackhand.library_systems.builtin.importers.locations import LocationRegistry
from stackhand.library_systems.builtin.importers.readers.source import SourceRow
from stackhand.library_systems.builtin.importers.stored_items import StoredItem, load_stored_items
from stackhand.schemas.imports import ImportSummary


def import_items(
    session: Session,
    institution_id: str,
    rows: Iterable[SourceRow],
    default_branch: str | None = None,
) -> ImportSummary:
    """Apply `rows` in the transaction of `session`, which the caller commits."""
    summary = ImportSummary()
    locations = LocationRegistry(session, institution_id)
    staging = ItemStaging(session, institution_id)

    for batch in read_batches(rows, summary):
        stored_items = load_stored_items(session, institution_id, [row.barcode for row in batch])
        changes = []
        for row in batch:
            stored = stored_items.get(row.barcode)
            try:
                change = _compute_change(row, stored, locations, default_branch)
            except InvalidRowError as error:
                summary.add_skipped_row(row.row_number, str(error))
                continue
            summary.count_row(is_new=stored is None, is_changed=change is not None)
            if change:
                changes.append(change)
        staging.add_changes(changes)

    for row_number in staging.apply_changes():
        summary.updated_count -= 1
        summary.add_skipped_row(row_number, "staff changed the item during the import")
    return summary


def _compute_change(
    row: SourceRow,
    stored: StoredItem | None,
    locations: LocationRegistry,
    default_branch: str | None,
) -> ItemChange | None:
    previous = stored.imported_values if stored else None
    imported = merge_item_values(row.values, previous, locations, default_branch)
    if imported == previous:
        return None
    values = _keep_staff_changes(imported, stored) if stored else imported
    return ItemChange(row.row_number, row.barcode, values, imported, stored)


def _keep_staff_changes(imported: ItemValues, stored: StoredItem) -> ItemValues:
    """Return `imported` with the current status and locations where it repeats the last import."""
    current, previous = stored.values, stored.imported_values
    status, placement = imported.status, imported.placement
    if stored.is_circulating or status == previous.status:
        status = current.status
    # A location belongs to one branch, so an item that changes its branch keeps none.
    if placement.branch_id == current.placement.branch_id:
        if placement.permanent_location == previous.placement.permanent_location:
            placement = placement._replace(permanent_location=current.placement.permanent_location)
        if placement.temporary_location == previous.placement.temporary_location:
            placement = placement._replace(temporary_location=current.placement.temporary_location)
    return imported._replace(status=status, placement=placement)
