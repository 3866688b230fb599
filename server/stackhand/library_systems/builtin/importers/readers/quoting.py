"""Splits lines into cells. A quotation mark either encloses a cell or belongs to its text."""

import csv
from collections.abc import Iterator
from functools import partial
from itertools import chain, tee

from stackhand.library_systems.builtin.importers.errors import ImportFileError

_WORLDSHARE_HEADER_PART = "|Item_Holding_Location|"
# With these delimiters, spreadsheets quote cells and most reports do not.
_OPTIONALLY_QUOTED_DELIMITERS = "\t|"

_create_reader = partial(csv.reader, skipinitialspace=True, strict=True)


def parse_lines(lines: Iterator[str], header_line: str, delimiter: str) -> Iterator[list[str]]:
    if _WORLDSHARE_HEADER_PART in header_line:
        # WorldShare quotes no cell.
        return (_split_line(line, delimiter) for line in lines)
    column_count = len(_split_line(header_line, delimiter))
    if delimiter in _OPTIONALLY_QUOTED_DELIMITERS and '"' not in header_line:
        return _parse_optionally_quoted_lines(lines, delimiter, column_count)
    return _parse_quoted_lines(lines, delimiter, column_count)


def _parse_quoted_lines(
    lines: Iterator[str], delimiter: str, column_count: int
) -> Iterator[list[str]]:
    """Yield the cells of each row; raise ImportFileError at a stray quotation mark."""
    row_number = 1
    try:
        for cells in _create_reader(lines, delimiter=delimiter):
            row_lines = delimiter.join(cells).splitlines()
            if len(row_lines) > 1 and all(
                len(_split_line(line, delimiter)) == column_count for line in row_lines
            ):
                raise ImportFileError(f"row {row_number}: quotation marks enclose several rows")
            yield cells
            row_number += 1
    except csv.Error as error:
        raise ImportFileError(
            f"row {row_number}: a cell has unbalanced quotation marks or is too long ({error})"
        ) from error


def _parse_optionally_quoted_lines(
    lines: Iterator[str], delimiter: str, column_count: int
) -> Iterator[list[str]]:
    """Yield the cells of each row. A line with a stray quotation mark keeps its marks as text."""
    while line := next(lines, None):
        literal_cells = _split_line(line, delimiter)
        lines, lookahead_lines = tee(lines)
        reader = _create_reader(chain([line], lookahead_lines), delimiter=delimiter)
        try:
            cells = next(reader)
        except csv.Error:
            yield literal_cells
            continue

        # Two stray marks parse as one quoted cell, which merges everything between them.
        merges_cells = len(cells) < column_count and len(literal_cells) == column_count
        merges_rows = any(delimiter in cell and len(cell.splitlines()) > 1 for cell in cells)
        if merges_cells or merges_rows:
            yield literal_cells
            continue

        yield cells
        # Skip the lookahead lines that belong to a quoted cell of this row.
        for _ in range(reader.line_num - 1):
            next(lines)


def _split_line(line: str, delimiter: str) -> list[str]:
    return line.rstrip("\r\n").split(delimiter)
