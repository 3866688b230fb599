"""Reads Excel workbooks."""

import re
from collections.abc import Iterator
from datetime import datetime
from itertools import islice
from typing import BinaryIO
from zipfile import ZipFile

from openpyxl import Workbook, load_workbook

from stackhand.library_systems.builtin.importers.columns import ColumnSet
from stackhand.library_systems.builtin.importers.errors import ImportFileError
from stackhand.library_systems.builtin.importers.readers.table import (
    HEADER_SEARCH_ROW_COUNT,
    HeaderNotFoundError,
)
from stackhand.schemas.imports import MAX_IMPORT_FILE_BYTES

# Formats such as `00000000` and `000.000` display zeros that the number lacks.
_ZERO_PADDED_FORMAT = re.compile(r"(?P<integer>00+)(\.(?P<fraction>0*)#*)?")


def read_xlsx_cells(file: BinaryIO, column_set: ColumnSet) -> Iterator[list[str]]:
    """Yield the rows of the workbook's one sheet that has a barcode column."""
    try:
        _validate_uncompressed_size(file)
        workbook = load_workbook(file, read_only=True, data_only=True)
        sheet_name, header = _find_header(workbook, column_set)
        for cells in _read_sheet(workbook, sheet_name):
            # A workbook omits the empty cells at the end of a row.
            yield cells + [""] * (len(header) - len(cells))
    except ImportFileError:
        raise
    except Exception as error:
        # openpyxl has no error class: a damaged file raises KeyError, TypeError and many others.
        raise ImportFileError(f"the file is not a readable XLSX workbook: {error}") from error


def _validate_uncompressed_size(file: BinaryIO) -> None:
    with ZipFile(file) as archive:
        byte_count = sum(member.file_size for member in archive.infolist())
    if byte_count > MAX_IMPORT_FILE_BYTES:
        raise ImportFileError(
            f"the workbook has {byte_count:,} bytes uncompressed; "
            f"the limit is {MAX_IMPORT_FILE_BYTES:,}"
        )


def _find_header(workbook: Workbook, column_set: ColumnSet) -> tuple[str, list[str]]:
    """Return the name of the one sheet that has a header, and the cells of that header."""
    headers_by_sheet = {}
    for sheet in workbook.worksheets:
        first_rows = islice(_read_sheet(workbook, sheet.title), HEADER_SEARCH_ROW_COUNT)
        if header := next(filter(column_set.is_header, first_rows), None):
            headers_by_sheet[sheet.title] = header
    if not headers_by_sheet:
        raise HeaderNotFoundError
    if len(headers_by_sheet) > 1:
        raise ImportFileError(
            f"the sheets {list(headers_by_sheet)} all have a barcode column; "
            "save each as its own file"
        )
    return headers_by_sheet.popitem()


def _read_sheet(workbook: Workbook, sheet_name: str) -> Iterator[list[str]]:
    sheet = workbook[sheet_name]
    # Some programs declare too few rows, and openpyxl would omit the rest.
    sheet.reset_dimensions()
    for cells in sheet.iter_rows():
        yield [_format_value(cell.value, cell.number_format) for cell in cells]


def _format_value(value: object, number_format: str) -> str:
    if value is None:
        return ""
    if isinstance(value, datetime):
        return value.date().isoformat()
    if isinstance(value, int | float):
        return _format_number(value, number_format)
    return str(value)


def _format_number(value: float, number_format: str) -> str:
    # Excel keeps 15 digits. A longer number becomes `3.9E+15`, which is refused as a barcode.
    digits = f"{value:.15G}"
    zeros = _ZERO_PADDED_FORMAT.fullmatch(number_format)
    if zeros is None or "E" in digits:
        return digits
    integer, _, fraction = digits.partition(".")
    integer = integer.zfill(len(zeros["integer"]))
    fraction = fraction.ljust(len(zeros["fraction"] or ""), "0")
    return f"{integer}.{fraction}" if fraction else integer
