"""Loads the items that a batch of rows may update."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

from stackhand.library_systems.builtin.derived_columns import CallNumberColumns, RecordDescription
from stackhand.library_systems.builtin.importers.item_values import ItemValues, Placement

_SELECT_ITEMS = text("""
    SELECT item.*, item.xmin AS row_version,
        record.isbn, record.publisher, record.publication_year,
        EXISTS (SELECT FROM loan WHERE item_id = item.id AND returned_at IS NULL)
            OR (item.status IN ('inTransit', 'onHoldShelf')
                AND EXISTS (SELECT FROM hold WHERE item_id = item.id AND state = 'open'))
            AS is_circulating
    FROM item JOIN catalog_record AS record ON record.id = item.catalog_record_id
    WHERE item.institution_id = :institution_id AND item.barcode = ANY(:barcodes)
""")


class StoredItem(NamedTuple):
    values: ItemValues
    catalog_record_id: UUID
    is_circulating: bool
    """True if an open loan or a trapped hold determines the status."""
    row_version: str
    """PostgreSQL's `xmin`, which changes with every update of the row."""


def load_stored_items(
    session: Session, institution_id: str, barcodes: list[str]
) -> dict[str, StoredItem]:
    parameters = {"institution_id": institution_id, "barcodes": barcodes}
    return {
        row["barcode"]: StoredItem(
            ItemValues(
                RecordDescription(*(row[field] for field in RecordDescription._fields)),
                CallNumberColumns(*(row[field] for field in CallNumberColumns._fields)),
                Placement(*(row[field] for field in Placement._fields)),
                row["status"],
            ),
            row["catalog_record_id"],
            row["is_circulating"],
            row["row_version"],
        )
        for row in session.connection().execute(_SELECT_ITEMS, parameters).mappings()
    }
