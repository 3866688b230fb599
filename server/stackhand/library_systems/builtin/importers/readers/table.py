"""Converts the cells of a text file or worksheet to rows with named columns."""

from collections.abc import Iterator
from itertools import islice

from stackhand.library_systems.builtin.importers.columns import ColumnSet
from stackhand.library_systems.builtin.importers.errors import ImportFileError
from stackhand.library_systems.builtin.importers.readers.source import Source, SourceRow

HEADER_SEARCH_ROW_COUNT = 100


class HeaderNotFoundError(ImportFileError):
    def __init__(self) -> None:
        super().__init__(
            f"the file has no barcode column: none of its first {HEADER_SEARCH_ROW_COUNT} rows "
            "has a cell named 'barcode'"
        )


def read_table(cell_rows: Iterator[list[str]], column_set: ColumnSet) -> Source:
    """Return the rows below the header, which is the first row that has a barcode column."""
    numbered_rows = enumerate(cell_rows, start=1)
    for row_number, cells in islice(numbered_rows, HEADER_SEARCH_ROW_COUNT):
        if column_set.is_header(cells):
            columns = [column_set.find_column(cell) for cell in cells]
            _validate_header(row_number, columns, column_set)
            return Source(
                rows=_read_body(numbered_rows, cells, columns, column_set),
                ignored_columns=[
                    cell for cell in cells if cell.strip() and not column_set.find_column(cell)
                ],
            )
    raise HeaderNotFoundError


def _validate_header(row_number: int, columns: list[str | None], column_set: ColumnSet) -> None:
    for column in column_set.required_columns:
        if column not in columns:
            raise ImportFileError(f"row {row_number}: the header has no {column!r} column")
    for column in column_set.aliases_by_column:
        if columns.count(column) > 1:
            raise ImportFileError(f"row {row_number}: the header has several {column!r} columns")


def _read_body(
    numbered_rows: Iterator[tuple[int, list[str]]],
    header: list[str],
    columns: list[str | None],
    column_set: ColumnSet,
) -> Iterator[SourceRow]:
    for row_number, cells in numbered_rows:
        # Paged reports repeat their header.
        if not _is_blank(cells) and cells != header:
            yield _build_row(row_number, cells, columns, column_set)


def _build_row(
    row_number: int, cells: list[str], columns: list[str | None], column_set: ColumnSet
) -> SourceRow:
    if not _is_blank(cells[len(columns) :]):
        error = f"the row has {len(cells)} cells, but the header has {len(columns)}"
        return SourceRow(row_number, error=error)

    values = {column: cell for column, cell in zip(columns, cells, strict=False) if column}
    missing_columns = [column for column in columns[len(cells) :] if column]
    if not missing_columns:
        return SourceRow(row_number, values)
    reason = f"the row ends before column {missing_columns[0]!r}"
    if any(column in column_set.required_columns for column in missing_columns):
        return SourceRow(row_number, error=reason)
    return SourceRow(row_number, values, warnings=(reason,))


def _is_blank(cells: list[str]) -> bool:
    return not any(cell.strip() for cell in cells)
