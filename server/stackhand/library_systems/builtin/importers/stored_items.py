"""Loads the items that a batch of rows may update."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import RowMapping, text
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
    imported_values: ItemValues
    """`values` without the changes that staff made after the last import."""
    catalog_record_id: UUID
    is_circulating: bool
    """True if an open loan or a trapped hold determines the status."""
    row_version: str
    """PostgreSQL's `xmin`, which changes with every update of the row."""


def load_stored_items(
    session: Session, institution_id: str, barcodes: list[str]
) -> dict[str, StoredItem]:
    parameters = {"institution_id": institution_id, "barcodes": barcodes}
    rows = session.connection().execute(_SELECT_ITEMS, parameters).mappings()
    return {row["barcode"]: _build_stored_item(row) for row in rows}


def _build_stored_item(row: RowMapping) -> StoredItem:
    description = RecordDescription(*(row[field] for field in RecordDescription._fields))
    call_number_columns = CallNumberColumns(*(row[field] for field in CallNumberColumns._fields))

    def build_values(prefix: str) -> ItemValues:
        placement = Placement(*(row[prefix + field] for field in Placement._fields))
        return ItemValues(description, call_number_columns, placement, row[prefix + "status"])

    values = build_values(prefix="")
    return StoredItem(
        values=values,
        imported_values=build_values(prefix="imported_") if row["imported_status"] else values,
        catalog_record_id=row["catalog_record_id"],
        is_circulating=row["is_circulating"],
        row_version=row["row_version"],
    )
