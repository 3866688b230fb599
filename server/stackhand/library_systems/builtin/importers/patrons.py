"""Creates and updates patrons by barcode. A skip reason never quotes patron data."""

from collections.abc import Iterable
from typing import NamedTuple

from sqlalchemy import text
from sqlmodel import Session, col, select

from stackhand.library_systems.builtin.importers.batches import read_batches
from stackhand.library_systems.builtin.importers.errors import InvalidRowError
from stackhand.library_systems.builtin.importers.readers.source import SourceRow
from stackhand.library_systems.builtin.importers.staging import StagingTable
from stackhand.library_systems.builtin.tables import PatronRow
from stackhand.schemas.imports import ImportSummary

_UPSERT_PATRONS = text("""
    INSERT INTO patron (institution_id, barcode, name, email, block_reason)
    SELECT :institution_id, barcode, name, email, block_reason FROM staged_patron
    ON CONFLICT (barcode, institution_id) DO UPDATE
    SET name = excluded.name, email = excluded.email, block_reason = excluded.block_reason
""")


class _PatronValues(NamedTuple):
    name: str
    email: str | None = None
    block_reason: str | None = None


def import_patrons(
    session: Session, institution_id: str, rows: Iterable[SourceRow]
) -> ImportSummary:
    """Apply `rows` in the transaction of `session`, which the caller commits."""
    summary = ImportSummary()
    staging = StagingTable(
        session, "staged_patron", "SELECT barcode, name, email, block_reason FROM patron"
    )

    for batch in read_batches(rows, summary):
        stored_patrons = _load_patrons(session, institution_id, [row.barcode for row in batch])
        changes = []
        for row in batch:
            stored = stored_patrons.get(row.barcode)
            try:
                values = _merge_values(row, stored)
            except InvalidRowError as error:
                summary.add_skipped_row(row.row_number, str(error))
                continue
            summary.count_row(is_new=stored is None, is_changed=values != stored)
            if values != stored:
                changes.append((row.barcode, *values))
        staging.copy_rows(changes)

    session.connection().execute(_UPSERT_PATRONS, {"institution_id": institution_id})
    return summary


def _load_patrons(
    session: Session, institution_id: str, barcodes: list[str]
) -> dict[str, _PatronValues]:
    statement = select(PatronRow).where(
        PatronRow.institution_id == institution_id, col(PatronRow.barcode).in_(barcodes)
    )
    return {
        patron.barcode: _PatronValues(patron.name, patron.email, patron.block_reason)
        for patron in session.exec(statement)
    }


def _merge_values(row: SourceRow, stored: _PatronValues | None) -> _PatronValues:
    """Return `stored` with the values of `row`. A column that the file lacks changes nothing."""
    name = row.values["name"]
    if not name:
        raise InvalidRowError("column 'name' is empty")
    stored = stored or _PatronValues(name)
    return _PatronValues(
        name=name,
        email=row.values.get("email", stored.email) or None,
        block_reason=row.values.get("block_reason", stored.block_reason) or None,
    )
