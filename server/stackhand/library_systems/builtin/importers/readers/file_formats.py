"""Selects the reader by a file's first bytes, because export files have arbitrary names."""

import re
from typing import BinaryIO

from stackhand.library_systems.builtin.importers.columns import ITEM_COLUMNS, PATRON_COLUMNS
from stackhand.library_systems.builtin.importers.errors import ImportFileError
from stackhand.library_systems.builtin.importers.readers.delimited import read_delimited_cells
from stackhand.library_systems.builtin.importers.readers.marc_items import (
    BIBLIOGRAPHIC_TAGS,
    read_marc_items,
)
from stackhand.library_systems.builtin.importers.readers.marc_profiles import build_marc_profile
from stackhand.library_systems.builtin.importers.readers.marc_records import (
    read_marc21_records,
    read_marcxml_records,
)
from stackhand.library_systems.builtin.importers.readers.source import Source
from stackhand.library_systems.builtin.importers.readers.table import read_table
from stackhand.library_systems.builtin.importers.readers.xlsx import read_xlsx_cells
from stackhand.schemas.imports import MARC_8_ENCODING, ImportKind, ImportOptions

_SIGNATURE_BYTES = 4096
_XLSX_SIGNATURE = b"PK\x03\x04"
_XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
_XML_SIGNATURE = re.compile(rb"(\xef\xbb\xbf)?\s*<")
# Report tools save HTML or Excel 2003 XML under the name `.xls`.
_MARKUP_REPORT_TAG = re.compile(rb"<(!doctype html|html|table|workbook)\b", re.IGNORECASE)
# A leader has the record length at offset 0 and the base address at offset 12.
_MARC_21_SIGNATURE = re.compile(rb"\d{5}[a-z ]{2}.{5}\d{5}")


def read_source(file: BinaryIO, options: ImportOptions) -> Source:
    """Return the rows of the seekable `file`, which must stay open while they are iterated."""
    signature = file.read(_SIGNATURE_BYTES)
    file.seek(0)
    column_set = ITEM_COLUMNS if options.kind is ImportKind.ITEMS else PATRON_COLUMNS

    if signature.startswith(_XLS_SIGNATURE):
        raise ImportFileError("the file is an XLS or encrypted workbook; save it as XLSX or CSV")
    if signature.startswith(_XLSX_SIGNATURE):
        return read_table(read_xlsx_cells(file, column_set), column_set)
    if _XML_SIGNATURE.match(signature):
        if _MARKUP_REPORT_TAG.search(signature):
            raise ImportFileError(
                "the file is an HTML or XML report; open it in a spreadsheet and "
                "save it as XLSX or CSV"
            )
        return _read_marc(file, options, is_xml=True)
    if _MARC_21_SIGNATURE.match(signature):
        return _read_marc(file, options, is_xml=False)
    if options.encoding == MARC_8_ENCODING:
        raise ImportFileError(f"--encoding {MARC_8_ENCODING} needs a MARC 21 file")
    return read_table(read_delimited_cells(file, column_set, options.encoding), column_set)


def _read_marc(file: BinaryIO, options: ImportOptions, *, is_xml: bool) -> Source:
    if options.kind is not ImportKind.ITEMS:
        raise ImportFileError("a patron file must be CSV, TSV or XLSX, not MARC or XML")
    profile = build_marc_profile(options)
    if is_xml:
        return Source(read_marc_items(read_marcxml_records(file), profile))
    tags = BIBLIOGRAPHIC_TAGS | {profile.item_tag}
    return Source(read_marc_items(read_marc21_records(file, tags, options.encoding), profile))
