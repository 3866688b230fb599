"""Checks that apply to the text of every row, whatever its file format."""

import re
import unicodedata

from stackhand.library_systems.builtin.importers.errors import ImportFileError, InvalidRowError
from stackhand.library_systems.builtin.importers.readers.source import SourceRow
from stackhand.schemas.base import MAX_BARCODE_LENGTH, MAX_NAME_LENGTH

_MAX_LENGTH_BY_COLUMN = {
    "barcode": MAX_BARCODE_LENGTH,
    "title": 2000,
    "author": 1000,
    "publisher": 1000,
    "isbn": 2000,
    "block_reason": 1000,
}
_CONTROL_CHARACTER = re.compile(r"[\x00-\x08\x0e-\x1b\ud800-\udfff]")
# 3.9E+13, 39001000000001.0 and 39,001,000,000,001
_FORMATTED_NUMBER = re.compile(r"\d([.,]\d+)?[Ee]\+\d+|\d{6,}[.,]0+|\d{1,3}(,\d{3}){2,}(\.0+)?")


def clean_row(row: SourceRow) -> SourceRow:
    """Return `row` with trimmed values and a usable barcode; raise InvalidRowError otherwise."""
    if row.error:
        raise InvalidRowError(row.error)
    values = {column: _clean_value(column, value) for column, value in row.values.items()}
    if not values["barcode"]:
        raise InvalidRowError("column 'barcode' is empty")
    if is_formatted_number(values["barcode"]):
        # The column's other barcodes may have lost leading zeros, so no row can be trusted.
        raise ImportFileError(
            f"row {row.row_number}: a spreadsheet turned the barcode into the number "
            f"{values['barcode']}; export the file again with the barcode column as text"
        )
    return SourceRow(row.row_number, values)


def is_formatted_number(value: str) -> bool:
    return _FORMATTED_NUMBER.fullmatch(value) is not None


def _clean_value(column: str, value: str) -> str:
    if column == "barcode":
        value = value.strip()
    else:
        value = unicodedata.normalize("NFC", " ".join(value.split()))
    max_length = _MAX_LENGTH_BY_COLUMN.get(column, MAX_NAME_LENGTH)
    if len(value) > max_length:
        raise InvalidRowError(f"column {column!r} is longer than {max_length} characters")
    if _CONTROL_CHARACTER.search(value):
        raise InvalidRowError(f"column {column!r} contains a control character")
    return value
