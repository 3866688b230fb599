"""Reads Excel workbooks."""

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


def read_xlsx_cells(file: BinaryIO, column_set: ColumnSet) -> Iterator[list[str]]:
    """Yield the rows of the workbook's one sheet that has a barcode column."""
    try:
        _validate_uncompressed_size(file)
        workbook = load_workbook(file, read_only=True, data_only=True)
        yield from _read_sheet(workbook, _find_sheet_name(workbook, column_set))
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


def _find_sheet_name(workbook: Workbook, column_set: ColumnSet) -> str:
    def has_header(sheet_name: str) -> bool:
        first_rows = islice(_read_sheet(workbook, sheet_name), HEADER_SEARCH_ROW_COUNT)
        return any(column_set.is_header(cells) for cells in first_rows)

    sheet_names = [sheet.title for sheet in workbook.worksheets if has_header(sheet.title)]
    if not sheet_names:
        raise HeaderNotFoundError
    if len(sheet_names) > 1:
        raise ImportFileError(
            f"the sheets {sheet_names} all have a barcode column; save each as its own file"
        )
    return sheet_names[0]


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
        # Excel keeps 15 digits. A longer number becomes `3.9E+15`, which is refused as a barcode.
        digits = f"{value:.15G}"
        # A format such as `00000000` displays the leading zeros that the number lacks.
        return digits.zfill(len(number_format)) if set(number_format) == {"0"} else digits
    return str(value)
