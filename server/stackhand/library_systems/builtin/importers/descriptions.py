"""Parses the bibliographic columns of an item row."""

import re
from collections.abc import Mapping

from stackhand.library_systems.builtin.derived_columns import RecordDescription
from stackhand.library_systems.builtin.importers.errors import InvalidRowError
from stackhand.library_systems.builtin.importers.terms import find_format
from stackhand.library_systems.rules import strip_trailing_separator
from stackhand.schemas.items import ItemFormat

_YEAR = re.compile(r"(?<!\d)\d{4}(?!\d)")
_ISBN = re.compile(r"\b(\d{13}|\d{9}[\dX])\b|^\d{8,9}$")


def merge_description(
    cells: Mapping[str, str], stored: RecordDescription | None
) -> RecordDescription:
    title = strip_trailing_separator(cells["title"])
    if not title:
        raise InvalidRowError("column 'title' is empty")
    stored = stored or RecordDescription(title)
    year_text = cells.get("publication_year")
    return RecordDescription(
        title=title,
        author=strip_trailing_separator(cells.get("author", stored.author)),
        format=_parse_format(cells["format"]) if cells.get("format") else stored.format,
        isbn=_parse_isbn(cells["isbn"]) if "isbn" in cells else stored.isbn,
        publisher=strip_trailing_separator(cells.get("publisher", stored.publisher or "")) or None,
        publication_year=stored.publication_year if year_text is None else _parse_year(year_text),
    )


def _parse_format(text: str) -> ItemFormat:
    return find_format(text) or ItemFormat.OTHER


def _parse_isbn(text: str) -> str | None:
    """Return the first ISBN of a cell such as `0-8014-0480-0 (pbk.)^9780801404801`."""
    match = _ISBN.search(text.replace("-", "").upper())
    # A spreadsheet drops the leading zeros of a 10-digit ISBN.
    return match[0].zfill(10) if match else None


def _parse_year(text: str) -> int | None:
    """Return the first year of a cell such as `c1999`, `[2018]` or `1970-1975`."""
    match = _YEAR.search(text)
    return int(match[0]) if match else None
