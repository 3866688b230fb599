"""Reads CSV, TSV and the OCLC WorldShare item inventory report."""

import csv
import io
import math
from collections.abc import Iterator
from itertools import islice
from typing import BinaryIO, TextIO

import charset_normalizer

from stackhand.library_systems.builtin.importers.columns import ColumnSet
from stackhand.library_systems.builtin.importers.errors import ImportFileError
from stackhand.library_systems.builtin.importers.readers.table import (
    HEADER_SEARCH_ROW_COUNT,
    HeaderNotFoundError,
)

_DELIMITERS = ",;\t|"
_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
_ENCODING_SAMPLE_BYTES = 1024**2
_ENCODING_ADVICE = "save it as UTF-8, or name its encoding with --encoding"
_WORLDSHARE_HEADER_PART = "|Item_Holding_Location|"


def read_delimited_cells(
    file: BinaryIO, column_set: ColumnSet, encoding: str | None
) -> Iterator[list[str]]:
    text = io.TextIOWrapper(file, encoding or _detect_encoding(file), newline="")
    try:
        yield from _parse_text(text, column_set)
    except UnicodeError as error:
        message = f"the file is not valid {text.encoding} throughout; {_ENCODING_ADVICE}"
        raise ImportFileError(message) from error
    finally:
        # The wrapper would close `file`, which belongs to the caller.
        if not file.closed:
            text.detach()


def _detect_encoding(file: BinaryIO) -> str:
    """Return the first of `_ENCODINGS` in which the file is valid.

    The library's own ranking scores prose, and can prefer Windows-1252 for UTF-8 catalog data.
    """
    matches = charset_normalizer.from_bytes(
        _read_encoding_sample(file), cp_isolation=_ENCODINGS, threshold=math.inf
    )
    if not matches:
        raise ImportFileError(
            f"the file is not UTF-8, UTF-16 or Windows-1252 text; {_ENCODING_ADVICE}"
        )
    return min((match.encoding for match in matches), key=_ENCODINGS.index)


def _read_encoding_sample(file: BinaryIO) -> bytes:
    """Return the first block of lines that is not plain ASCII, and rewind `file`."""
    blocks = iter(lambda: b"".join(file.readlines(_ENCODING_SAMPLE_BYTES)), b"")
    sample = next((block for block in blocks if not block.isascii()), b"")
    file.seek(0)
    # In UTF-16 a block ends inside a two-byte line feed, so pad it to an even length.
    return sample + b" " * (len(sample) % 2)


def _parse_text(text: TextIO, column_set: ColumnSet) -> Iterator[list[str]]:
    header_line, delimiter = _find_header_line(text, column_set)
    text.seek(0)
    # WorldShare quotes no cell, so a quotation mark in its report belongs to the value.
    is_unquoted = _WORLDSHARE_HEADER_PART in header_line
    reader = csv.reader(
        text,
        delimiter=delimiter,
        quoting=csv.QUOTE_NONE if is_unquoted else csv.QUOTE_MINIMAL,
        skipinitialspace=True,
        strict=True,
    )
    row_number = 1
    try:
        for cells in reader:
            yield cells
            row_number += 1
    except csv.Error as error:
        raise ImportFileError(
            f"row {row_number}: a cell has unbalanced quotation marks or is too long ({error})"
        ) from error


def _find_header_line(text: TextIO, column_set: ColumnSet) -> tuple[str, str]:
    """Return the header line and the delimiter that separates its cells."""
    for line in islice(text, HEADER_SEARCH_ROW_COUNT):
        for delimiter in _DELIMITERS:
            if column_set.is_header(line.split(delimiter)):
                return line, delimiter
    raise HeaderNotFoundError
