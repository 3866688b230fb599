"""Column values that every writer of catalog records and items computes in the same way."""

import json
from hashlib import blake2b
from typing import NamedTuple
from uuid import UUID

from stackhand.call_numbers import (
    CallNumberScheme,
    format_copy_number,
    format_volume,
    normalize_call_number,
)
from stackhand.library_systems.builtin.search_text import (
    build_format_term,
    compact_call_number,
    extract_isbn_terms,
    list_token_prefixes,
    normalize_title,
)
from stackhand.schemas.items import ItemFormat


class RecordDescription(NamedTuple):
    """Items with equal descriptions are copies of one catalog record."""

    title: str
    author: str = ""
    format: ItemFormat = ItemFormat.BOOK
    isbn: str | None = None
    publisher: str | None = None
    publication_year: int | None = None


class SearchColumns(NamedTuple):
    normalized_title: str
    search_terms: list[str]


class CallNumberColumns(NamedTuple):
    call_number: str
    volume: str | None
    copy_number: str | None
    normalized_call_number: str
    search_call_number: str


def compute_record_id(institution_id: str, description: RecordDescription) -> UUID:
    content = json.dumps([institution_id, *description]).encode()
    return UUID(bytes=blake2b(content, digest_size=16).digest())


def build_search_columns(description: RecordDescription) -> SearchColumns:
    return SearchColumns(
        normalized_title=normalize_title(description.title),
        search_terms=[
            *list_token_prefixes(f"{description.title} {description.author}"),
            *extract_isbn_terms(description.isbn or ""),
            build_format_term(description.format),
        ],
    )


def build_call_number_columns(
    call_number: str, scheme: CallNumberScheme | None, volume: str | None, copy_number: str | None
) -> CallNumberColumns:
    return CallNumberColumns(
        call_number=call_number,
        volume=format_volume(volume),
        copy_number=format_copy_number(copy_number),
        normalized_call_number=normalize_call_number(
            call_number, scheme, volume=volume, copy_number=copy_number
        ),
        search_call_number=compact_call_number(call_number),
    )
