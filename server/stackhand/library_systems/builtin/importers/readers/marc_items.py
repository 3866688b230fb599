"""Converts MARC records to item rows: one row per item field."""

import re
from collections.abc import Iterable, Iterator

from pymarc import Field, Record

from stackhand.library_systems.builtin.importers.errors import ImportFileError, InvalidRowError
from stackhand.library_systems.builtin.importers.readers.marc_profiles import MarcProfile
from stackhand.library_systems.builtin.importers.readers.source import SourceRow
from stackhand.schemas.items import ItemFormat

# Subfield codes by tag. The first tag that has a value supplies the column.
_BIBLIOGRAPHIC_SOURCES = {
    "title": {"245": "abknp"},
    "author": {"100": "a", "110": "ab", "111": "a"},
    "isbn": {"020": "a"},
    "publisher": {"264": "b", "260": "b"},
    "publication_year": {"264": "c", "260": "c"},
    "call_number": {"099": "a", "090": "ab", "092": "ab", "050": "ab", "082": "ab"},
}
BIBLIOGRAPHIC_TAGS = frozenset(tag for tags in _BIBLIOGRAPHIC_SOURCES.values() for tag in tags)

_UNTITLED = "[Untitled]"
_SERIAL_LEVELS = "bs"
_FORMAT_BY_RECORD_TYPE = {
    "a": ItemFormat.BOOK,
    "t": ItemFormat.BOOK,
    "c": ItemFormat.SCORE,
    "d": ItemFormat.SCORE,
    "e": ItemFormat.MAP,
    "f": ItemFormat.MAP,
    "g": ItemFormat.VIDEO,
    "i": ItemFormat.AUDIO,
    "j": ItemFormat.AUDIO,
}

# Catalogers end a field with a period. The period of an initial stays.
_FINAL_PERIOD = re.compile(r"(?<=\w{3})\.$")


def read_marc_items(
    records: Iterable[Record | InvalidRowError], profile: MarcProfile
) -> Iterator[SourceRow]:
    has_items = False
    for record_number, record in enumerate(records, start=1):
        if isinstance(record, InvalidRowError):
            has_items = True
            yield SourceRow(record_number, error=str(record))
            continue
        bibliographic_values = _get_bibliographic_values(record)
        for field in record.get_fields(profile.item_tag):
            has_items = True
            yield SourceRow(record_number, _get_item_values(field, profile, bibliographic_values))
    if not has_items:
        raise ImportFileError(
            f"no record has an item field {profile.item_tag}; "
            "check --marc-profile, and that the export includes items"
        )


def _get_bibliographic_values(record: Record) -> dict[str, str]:
    values = {
        column: _FINAL_PERIOD.sub("", _find_first_value(record, codes_by_tag))
        for column, codes_by_tag in _BIBLIOGRAPHIC_SOURCES.items()
    }
    return values | {"title": values["title"] or _UNTITLED, "format": _get_format(record)}


def _get_item_values(
    field: Field, profile: MarcProfile, bibliographic_values: dict[str, str]
) -> dict[str, str]:
    values = bibliographic_values | {"status": profile.get_status(field) or ""}
    for column, codes in profile.codes_by_column.items():
        item_value = " ".join(field.get(code) or "" for code in codes).strip()
        values[column] = item_value or values.get(column, "")
    return values


def _find_first_value(record: Record, codes_by_tag: dict[str, str]) -> str:
    for tag, codes in codes_by_tag.items():
        for field in record.get_fields(tag):
            if value := " ".join(field.get_subfields(*codes)).strip():
                return value
    return ""


def _get_format(record: Record) -> ItemFormat:
    if record.leader.bibliographic_level in _SERIAL_LEVELS:
        return ItemFormat.SERIAL
    return _FORMAT_BY_RECORD_TYPE.get(record.leader.type_of_record, ItemFormat.OTHER)
