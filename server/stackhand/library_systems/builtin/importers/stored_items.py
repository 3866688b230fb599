"""Loads the items that a batch of rows may update."""

from operator import itemgetter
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
_get_description_values = itemgetter(*RecordDescription._fields)
_get_call_number_values = itemgetter(*CallNumberColumns._fields)
_get_placement_values = itemgetter(*Placement._fields)
_get_imported_placement_values = itemgetter(*(f"imported_{field}" for field in Placement._fields))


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
    values = ItemValues(
        RecordDescription(*_get_description_values(row)),
        CallNumberColumns(*_get_call_number_values(row)),
        Placement(*_get_placement_values(row)),
        row["status"],
    )
    imported_values = values
    if row["imported_status"] is not None:
        imported_values = values._replace(
            placement=Placement(*_get_imported_placement_values(row)), status=row["imported_status"]
        )
    return StoredItem(
        values=values,
        imported_values=imported_values,
        catalog_record_id=row["catalog_record_id"],
        is_circulating=row["is_circulating"],
        row_version=row["row_version"],
    )
