"""Converts the cells of a text file or worksheet to rows with named columns."""

from collections.abc import Iterator
from itertools import islice, zip_longest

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
                rows=_read_body(numbered_rows, cells, columns),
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
    numbered_rows: Iterator[tuple[int, list[str]]], header: list[str], columns: list[str | None]
) -> Iterator[SourceRow]:
    for row_number, cells in numbered_rows:
        # Paged reports repeat their header.
        if _is_blank(cells) or cells == header:
            continue
        if _is_blank(cells[len(columns) :]):
            pairs = zip_longest(columns, cells, fillvalue="")
            yield SourceRow(row_number, {column: cell for column, cell in pairs if column})
        else:
            error = f"the row has {len(cells)} cells, but the header has {len(columns)}"
            yield SourceRow(row_number, error=error)


def _is_blank(cells: list[str]) -> bool:
    return not any(cell.strip() for cell in cells)
