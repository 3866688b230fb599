"""Reads CSV, TSV and the OCLC WorldShare item inventory report."""

import io
import math
import re
from collections.abc import Iterator
from itertools import islice
from typing import BinaryIO, TextIO

import charset_normalizer

from stackhand.library_systems.builtin.importers.columns import ColumnSet
from stackhand.library_systems.builtin.importers.errors import ImportFileError
from stackhand.library_systems.builtin.importers.readers.quoting import parse_lines
from stackhand.library_systems.builtin.importers.readers.table import (
    HEADER_SEARCH_ROW_COUNT,
    HeaderNotFoundError,
)

_DELIMITERS = ",;\t|"
# In order of preference: Windows-1252 decodes almost any bytes.
_DETECTABLE_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
_ENCODING_ADVICE = "save the file as UTF-8, or name its encoding with --encoding"
# The `surrogateescape` error handler maps each undecodable byte to this range.
_UNDECODABLE_BYTE = re.compile(r"[\udc80-\udcff]")
_BYTE_ORDER_MARK = "\ufeff"


def read_delimited_cells(
    file: BinaryIO, column_set: ColumnSet, encoding: str | None
) -> Iterator[list[str]]:
    encoding = encoding or _detect_encoding(file)
    text = io.TextIOWrapper(file, encoding, errors="surrogateescape", newline="")
    try:
        header_line, delimiter = _find_header_line(_read_lines(text), column_set)
        yield from parse_lines(_read_lines(text), header_line, delimiter)
    except UnicodeError as error:
        raise ImportFileError(f"the file is not valid {encoding}; {_ENCODING_ADVICE}") from error
    finally:
        # The wrapper would close `file`, which belongs to the caller.
        if not file.closed:
            text.detach()


def _detect_encoding(file: BinaryIO) -> str:
    """Return the encoding of the first line of `file` that is not ASCII."""
    line = next((line for line in file if not line.isascii()), b"")
    # In UTF-16 the line can end inside a two-byte line feed, so pad it to an even length.
    sample = line + b" " * (len(line) % 2)
    # The library's threshold and ranking score prose, and misjudge catalog data.
    matches = charset_normalizer.from_bytes(
        sample, cp_isolation=_DETECTABLE_ENCODINGS, threshold=math.inf
    )
    if not matches:
        raise ImportFileError(f"the file is not UTF-8, UTF-16 or Windows-1252; {_ENCODING_ADVICE}")
    return min((match.encoding for match in matches), key=_DETECTABLE_ENCODINGS.index)


def _is_garbled(line: str, encoding: str) -> bool:
    """Return whether `line` has an undecodable byte, or is UTF-8 in a Windows-1252 file."""
    if _UNDECODABLE_BYTE.search(line):
        return True
    return encoding == "cp1252" and "\ufffd" not in line.encode(encoding).decode(errors="replace")


def _read_lines(text: TextIO) -> Iterator[str]:
    """Yield the lines of `text` from its start; raise ImportFileError at an undecodable one."""
    text.seek(0)
    for line_number, line in enumerate(text, start=1):
        if not line.isascii() and _is_garbled(line, text.encoding):
            raise ImportFileError(
                f"line {line_number} is not valid {text.encoding}; correct it, {_ENCODING_ADVICE}"
            )
        # Concatenated exports have a mark before each header.
        yield line.removeprefix(_BYTE_ORDER_MARK)


def _find_header_line(lines: Iterator[str], column_set: ColumnSet) -> tuple[str, str]:
    """Return the header line and the delimiter that separates its cells."""
    for line in islice(lines, HEADER_SEARCH_ROW_COUNT):
        for delimiter in _DELIMITERS:
            if column_set.is_header(line.split(delimiter)):
                return line, delimiter
    raise HeaderNotFoundError
