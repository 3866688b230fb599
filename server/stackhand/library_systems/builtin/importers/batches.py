"""Groups the valid rows of a file into batches, and records the others as skipped."""

from collections.abc import Iterable, Iterator
from itertools import islice

from stackhand.library_systems.builtin.importers.cell_values import clean_row
from stackhand.library_systems.builtin.importers.errors import ImportFileError, InvalidRowError
from stackhand.library_systems.builtin.importers.readers.source import SourceRow
from stackhand.schemas.imports import MAX_IMPORT_ROW_COUNT, ImportSummary

BATCH_ROW_COUNT = 2000


def read_batches(rows: Iterable[SourceRow], summary: ImportSummary) -> Iterator[list[SourceRow]]:
    """Yield cleaned rows with distinct barcodes, and add skips and warnings to `summary`."""
    valid_rows = _filter_valid_rows(rows, summary)
    while batch := list(islice(valid_rows, BATCH_ROW_COUNT)):
        yield batch


def _filter_valid_rows(rows: Iterable[SourceRow], summary: ImportSummary) -> Iterator[SourceRow]:
    row_numbers_by_barcode: dict[str, int] = {}
    for row_count, source_row in enumerate(rows, start=1):
        if row_count > MAX_IMPORT_ROW_COUNT:
            raise ImportFileError(f"the file has more than {MAX_IMPORT_ROW_COUNT:,} rows; split it")
        try:
            row = clean_row(source_row)
        except InvalidRowError as error:
            summary.add_skipped_row(source_row.row_number, str(error))
            continue
        if first_row_number := row_numbers_by_barcode.get(row.barcode):
            summary.add_skipped_row(row.row_number, f"row {first_row_number} has the same barcode")
        else:
            row_numbers_by_barcode[row.barcode] = row.row_number
            for reason in row.warnings:
                summary.add_warning(row.row_number, reason)
            yield row
