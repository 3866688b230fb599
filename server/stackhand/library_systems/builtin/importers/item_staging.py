"""Collects new and changed items, then writes them with set-based statements."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

from stackhand.library_systems.builtin.derived_columns import (
    CallNumberColumns,
    RecordDescription,
    build_search_columns,
    compute_record_id,
)
from stackhand.library_systems.builtin.importers.item_values import ItemValues, Placement
from stackhand.library_systems.builtin.importers.staging import StagingTable
from stackhand.library_systems.builtin.importers.stored_items import StoredItem

_RECORD_COLUMNS = ", ".join(["id", *RecordDescription._fields, "normalized_title"])
_ITEM_COLUMN_NAMES = [
    "barcode",
    "catalog_record_id",
    "title",
    "author",
    "format",
    "status",
    *CallNumberColumns._fields,
    *Placement._fields,
    "imported_status",
    *(f"imported_{field}" for field in Placement._fields),
]
_ITEM_COLUMNS = ", ".join(_ITEM_COLUMN_NAMES)

_INSERT_RECORDS = text(f"""
    INSERT INTO catalog_record (institution_id, {_RECORD_COLUMNS}, search_terms)
    SELECT :institution_id, {_RECORD_COLUMNS}, string_to_array(joined_terms, ' ') FROM staged_record
    ON CONFLICT (id) DO NOTHING
""")
_INSERT_ITEMS = text(f"""
    INSERT INTO item (institution_id, {_ITEM_COLUMNS})
    SELECT :institution_id, {_ITEM_COLUMNS} FROM staged_item WHERE row_version IS NULL
""")
_UPDATE_ITEMS = text(f"""
    WITH updated AS (
        UPDATE item SET {", ".join(f"{name} = staged.{name}" for name in _ITEM_COLUMN_NAMES)}
        FROM staged_item AS staged
        WHERE item.institution_id = :institution_id AND item.barcode = staged.barcode
            AND item.xmin = staged.row_version
        RETURNING staged.barcode
    )
    SELECT row_number FROM staged_item LEFT JOIN updated USING (barcode)
    WHERE row_version IS NOT NULL AND updated.barcode IS NULL
""")
_DELETE_UNUSED_RECORDS = text("""
    DELETE FROM catalog_record
    WHERE id IN (SELECT prior_record_id FROM staged_item)
        AND NOT EXISTS (SELECT FROM item WHERE item.catalog_record_id = catalog_record.id)
""")
# Search terms are then merged into their index in fewer, larger batches.
_ENLARGE_INDEX_BUFFERS = text(
    "SET LOCAL gin_pending_list_limit = '32MB'; SET LOCAL work_mem = '64MB'"
)
_MERGE_PENDING_SEARCH_TERMS = text(
    "SELECT gin_clean_pending_list('ix_catalog_record_search_terms')"
)

# After this many changes, queries would be slow until autovacuum updates statistics and indexes.
_BULK_CHANGE_COUNT = 1000


class ItemChange(NamedTuple):
    row_number: int
    barcode: str
    values: ItemValues
    imported_values: ItemValues
    """The file's values. `values` differs from them where it keeps a change by staff."""
    stored: StoredItem | None
    """None for a new item."""


class ItemStaging:
    def __init__(self, session: Session, institution_id: str) -> None:
        self._connection = session.connection()
        self._institution_id = institution_id
        self._change_count = 0
        self._records = StagingTable(
            session,
            "staged_record",
            f"SELECT {_RECORD_COLUMNS}, '' AS joined_terms FROM catalog_record",
        )
        self._items = StagingTable(
            session,
            "staged_item",
            "SELECT 0 AS row_number, xmin AS row_version, catalog_record_id AS prior_record_id, "
            f"{_ITEM_COLUMNS} FROM item",
        )

    def add_changes(self, changes: list[ItemChange]) -> None:
        self._change_count += len(changes)
        record_ids = {
            description: compute_record_id(self._institution_id, description)
            for description in {change.values.description for change in changes}
        }
        self._records.copy_rows(
            _build_record_row(record_id, description)
            for description, record_id in record_ids.items()
        )
        self._items.copy_rows(
            (
                row_number,
                stored.row_version if stored else None,
                stored.catalog_record_id if stored else None,
                barcode,
                record_ids[values.description],
                values.description.title,
                values.description.author,
                values.description.format,
                values.status,
                *values.call_number_columns,
                *values.placement,
                imported_values.status,
                *imported_values.placement,
            )
            for row_number, barcode, values, imported_values, stored in changes
        )

    def apply_changes(self) -> list[int]:
        """Write the changes, except to items that staff changed since; return their row numbers.

        Updates run last, because they lock their items until the commit.
        """
        parameters = {"institution_id": self._institution_id}
        self._connection.execute(text("ANALYZE staged_item"))
        self._connection.execute(_ENLARGE_INDEX_BUFFERS)
        self._connection.execute(_INSERT_RECORDS, parameters)
        self._connection.execute(_INSERT_ITEMS, parameters)
        if self._change_count >= _BULK_CHANGE_COUNT:
            self._connection.execute(text("ANALYZE item, catalog_record"))
            self._connection.execute(_MERGE_PENDING_SEARCH_TERMS)
        stale_row_numbers = list(self._connection.scalars(_UPDATE_ITEMS, parameters))
        self._connection.execute(_DELETE_UNUSED_RECORDS)
        return stale_row_numbers


def _build_record_row(record_id: UUID, description: RecordDescription) -> tuple[object, ...]:
    normalized_title, search_terms = build_search_columns(description)
    # The driver sends one string several times faster than an array.
    return record_id, *description, normalized_title, " ".join(search_terms)
