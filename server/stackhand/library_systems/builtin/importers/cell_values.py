"""Checks that apply to the text of every row, whatever its file format."""

import re
import unicodedata

from email_validator import EmailNotValidError, validate_email

from stackhand.library_systems.builtin.importers.columns import ITEM_COLUMNS, PATRON_COLUMNS
from stackhand.library_systems.builtin.importers.errors import ImportFileError, InvalidRowError
from stackhand.library_systems.builtin.importers.readers.source import SourceRow
from stackhand.library_systems.builtin.importers.terms import find_status
from stackhand.schemas.base import MAX_BARCODE_LENGTH, MAX_NAME_LENGTH
from stackhand.schemas.items import ItemStatus

_REQUIRED_COLUMNS = {*ITEM_COLUMNS.required_columns, *PATRON_COLUMNS.required_columns}
_MAX_LENGTH_BY_COLUMN = {
    "barcode": MAX_BARCODE_LENGTH,
    "title": 2000,
    "author": 1000,
    "publisher": 1000,
    "isbn": 2000,
    "block_reason": 1000,
}
_CONTROL_CHARACTER = re.compile(r"[\x00-\x08\x0e-\x1b\ud800-\udfff]")
# 3.9E+13, 39001000000001.0, and 39,001,000,000,001 with commas, points or no-break spaces
_FORMATTED_NUMBER = re.compile(
    r"\d([.,]\d+)?[Ee]\+\d+|\d{6,}[.,]0+|[1-9]\d{0,2}([.,\xa0\u202f]\d{3}){2,}([.,]0+)?"
)
# Exports write `="0015"`, so that a spreadsheet keeps the leading zeros.
_TEXT_FORMULA = re.compile(r'="([^"]*)"')


def clean_row(row: SourceRow) -> SourceRow:
    """Return `row` with trimmed values, and a warning in place of each invalid optional value.

    Raise InvalidRowError if the value of a required column is invalid.
    """
    if row.error:
        raise InvalidRowError(row.error)
    values = {}
    warnings = list(row.warnings)
    for column, text in row.values.items():
        value = _normalize_value(column, text)
        problem = _find_problem(column, value) if value else None
        if problem is None:
            values[column] = value
        elif column in _REQUIRED_COLUMNS:
            raise InvalidRowError(problem)
        else:
            warnings.append(problem)
    if not values["barcode"]:
        raise InvalidRowError("column 'barcode' is empty")
    if _FORMATTED_NUMBER.fullmatch(values["barcode"]):
        # The column's other barcodes may have lost leading zeros, so no row can be trusted.
        raise ImportFileError(
            f"row {row.row_number}: a spreadsheet turned the barcode into the number "
            f"{values['barcode']}; export the file again with the barcode column as text"
        )
    return SourceRow(row.row_number, values, warnings=tuple(warnings))


def _normalize_value(column: str, text: str) -> str:
    if "=" in text and (formula := _TEXT_FORMULA.fullmatch(text.strip())):
        text = formula[1]
    if column == "barcode":
        return text.strip()
    return unicodedata.normalize("NFC", " ".join(text.split()))


def _find_problem(column: str, value: str) -> str | None:
    """Return the reason that `value` is invalid in `column`. It never quotes patron data."""
    max_length = _MAX_LENGTH_BY_COLUMN.get(column, MAX_NAME_LENGTH)
    if len(value) > max_length:
        return f"column {column!r} is longer than {max_length} characters"
    if _CONTROL_CHARACTER.search(value):
        return f"column {column!r} contains a control character"
    if column == "status" and find_status(value) is None:
        return f"column 'status' is {value!r}; expected {', '.join(ItemStatus)}"
    if column == "isbn" and _FORMATTED_NUMBER.fullmatch(value):
        return f"a spreadsheet turned the ISBN into the number {value}"
    if column == "email" and not _is_email_address(value):
        return "column 'email' is not one email address"
    return None


def _is_email_address(value: str) -> bool:
    try:
        validate_email(value, check_deliverability=False)
    except EmailNotValidError:
        return False
    return True
