"""Streams the records of MARC 21 and MARCXML files."""

import re
from collections.abc import Collection, Iterator
from typing import BinaryIO, cast
from xml.sax import SAXParseException
from xml.sax.expatreader import ExpatParser

from pymarc import Field, MARCReader, Record, Subfield, XmlHandler, marc8_to_unicode
from pymarc.exceptions import FatalReaderError, PymarcException

from stackhand.library_systems.builtin.importers.errors import ImportFileError, InvalidRowError
from stackhand.schemas.imports import MARC_8_ENCODING

_XML_BLOCK_BYTES = 64 * 1024
_MARC_8_ESCAPE = b"\x1b"

# pymarc turns invalid MARC-8 into spaces without raising. This matches a byte that the default
# character sets leave unassigned, or a diacritic with no letter after it.
_INVALID_MARC_8 = re.compile(
    rb"[\x80-\x87\x8a-\x8c\x8f-\xa0\xaf\xbb\xbe\xbf\xc9-\xdf\xfc\xfd\xff]"
    rb"|[\xe0-\xfe](?![A-Za-z\xa1-\xfe])"
)


def read_marcxml_records(file: BinaryIO) -> Iterator[Record]:
    handler = XmlHandler()  # type: ignore[no-untyped-call]  # pymarc does not annotate it.
    parser = ExpatParser(namespaceHandling=True)
    parser.setContentHandler(handler)
    try:
        while block := file.read(_XML_BLOCK_BYTES):
            parser.feed(block)
            yield from handler.records
            handler.records.clear()
        parser.close()
    except (SAXParseException, LookupError, ValueError, PymarcException) as error:
        raise ImportFileError(f"the file is not valid MARCXML: {error}") from error
    yield from handler.records


def read_marc21_records(
    file: BinaryIO, tags: Collection[str], encoding: str | None
) -> Iterator[Record | InvalidRowError]:
    """Yield each record with only its `tags` fields, or the reason that it is unreadable."""
    reader = MARCReader(file, to_unicode=False)
    for record_number, raw_record in enumerate(reader, start=1):
        error = reader.current_exception
        if raw_record is not None:
            record_encoding = encoding or _get_record_encoding(reader.current_chunk)
            yield _decode_record(raw_record, tags, record_encoding)
        elif not isinstance(error, FatalReaderError):
            yield InvalidRowError(f"the record is damaged: {error}")
        elif reader.current_chunk.strip():  # A line break after the last record is harmless.
            raise ImportFileError(
                f"record {record_number} does not have the length that its leader declares; "
                "export the file again, or as MARCXML"
            )


def _get_record_encoding(record_bytes: bytes) -> str:
    """Return the encoding that leader/09 declares, unless the record's bytes contradict it.

    Evergreen and Alma declare MARC-8 on UTF-8 records. A MARC-8 diacritic is never valid UTF-8.
    """
    declares_utf_8 = record_bytes[9:10] == b"a"
    is_valid_utf_8 = record_bytes.decode(errors="ignore").encode() == record_bytes
    if declares_utf_8 or (is_valid_utf_8 and _MARC_8_ESCAPE not in record_bytes):
        return "utf-8"
    return MARC_8_ENCODING


def _decode_record(
    raw_record: Record, tags: Collection[str], encoding: str
) -> Record | InvalidRowError:
    fields = []
    for field in raw_record.get_fields(*tags):
        try:
            subfields = [
                Subfield(code, _decode_value(cast(bytes, value), encoding))
                for code, value in field.subfields
            ]
        except UnicodeError:
            return InvalidRowError(
                f"field {field.tag} is not valid {encoding}; name the encoding with --encoding"
            )
        fields.append(Field(field.tag, field.indicators, subfields))
    return Record(fields=fields, leader=str(raw_record.leader))


def _decode_value(value: bytes, encoding: str) -> str:
    if encoding != MARC_8_ENCODING:
        return value.decode(encoding)
    if _MARC_8_ESCAPE not in value and _INVALID_MARC_8.search(value):
        raise UnicodeError(f"invalid MARC-8: {value!r}")
    return marc8_to_unicode(value)
