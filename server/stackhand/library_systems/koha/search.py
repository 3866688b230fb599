"""Catalog search. Koha's REST API matches substrings and does not rank, so this module does."""

import re
from collections.abc import Mapping
from typing import NamedTuple

from pydantic import NonNegativeInt

from stackhand.cursors import decode_cursor, encode_cursor
from stackhand.library_systems.koha.catalog_records import list_catalog_records
from stackhand.library_systems.koha.client import Condition
from stackhand.library_systems.koha.item_conversion import format_title
from stackhand.library_systems.koha.item_queries import search_items
from stackhand.library_systems.koha.resources import KohaBiblio
from stackhand.library_systems.koha.scope import KohaScope
from stackhand.schemas.catalog import CatalogPage
from stackhand.schemas.items import ItemFormat
from stackhand.text_folding import fold_text

PAGE_SIZE = 10
MAX_CANDIDATE_COUNT = 50
"""The limit of each query to Koha."""

# These limits keep the URL of a query within Apache's limit.
_MAX_QUERY_LENGTH = 100
_MAX_WORD_COUNT = 8
_WORD = re.compile(r"[^\W_]+")
_WORD_FIELDS = ("me.title", "me.subtitle", "me.author")
# The 10- and 13-digit forms of an ISBN have these nine digits in common.
_ISBN = re.compile(r"(?:97[89])?(?P<common_digits>[0-9]{9})[0-9Xx]")


class _Matches(NamedTuple):
    biblios: list[KohaBiblio]
    is_truncated: bool


def search_catalog(
    scope: KohaScope, query: str, item_format: ItemFormat | None, cursor: str | None
) -> CatalogPage:
    offset = decode_cursor(cursor, NonNegativeInt) if cursor else 0
    biblios, is_truncated = _find_matches(scope, query.strip()[:_MAX_QUERY_LENGTH], item_format)
    biblios.sort(key=lambda biblio: _compute_rank(biblio, query))
    records = list_catalog_records(scope, biblios[offset : offset + PAGE_SIZE])
    next_offset = offset + len(records)
    return CatalogPage(
        records=records,
        next_cursor=encode_cursor(next_offset) if next_offset < len(biblios) else None,
        total_count=len(biblios),
        truncated=is_truncated,
    )


def _find_matches(scope: KohaScope, query: str, item_format: ItemFormat | None) -> _Matches:
    words = _WORD.findall(query)[:_MAX_WORD_COUNT]
    if not words:
        return _Matches([], is_truncated=False)
    if isbn := _ISBN.fullmatch("".join(words)):
        results = [_search_biblios(scope, {"isbn": {"like": f"%{isbn['common_digits']}%"}}, None)]
    else:
        results = _search_words(scope, words, item_format)
    if any(character.isdigit() for character in query):
        results.append(_search_barcodes_and_call_numbers(scope, query))

    biblios_by_id = {
        biblio.biblio_id: biblio
        for result in results
        for biblio in result[:MAX_CANDIDATE_COUNT]
        if item_format in (None, scope.codes.get_format(biblio, biblio.item_type))
    }
    is_truncated = any(len(result) > MAX_CANDIDATE_COUNT for result in results)
    return _Matches(list(biblios_by_id.values()), is_truncated)


def _search_words(
    scope: KohaScope, words: list[str], item_format: ItemFormat | None
) -> list[list[KohaBiblio]]:
    has_all_words = [[{field: {"like": f"%{word}%"}} for field in _WORD_FIELDS] for word in words]
    matches = _search_biblios(scope, {"-and": has_all_words}, item_format)
    if len(matches) <= MAX_CANDIDATE_COUNT:
        return [matches]
    # The limit can have cut off the titles that start with the query, which rank first.
    title_pattern = "%".join(words) + "%"
    return [matches, _search_biblios(scope, {"me.title": {"like": title_pattern}}, item_format)]


def _search_biblios(
    scope: KohaScope, condition: Condition, item_format: ItemFormat | None
) -> list[KohaBiblio]:
    conditions = [condition]
    if item_format:
        has_format: list[Mapping[str, object]] = [
            {"item_type": scope.codes.list_item_type_ids(item_format)}
        ]
        if item_format == ItemFormat.SERIAL:
            has_format.append({"me.serial": 1})
        conditions.append(has_format)
    return scope.client.search_rows(
        "/biblios",
        KohaBiblio,
        {"-and": conditions},
        # This route adds the prefix `me.` to `biblio_id` itself.
        order_by="+me.title,+biblio_id",
        limit=MAX_CANDIDATE_COUNT + 1,
    ).rows


def _search_barcodes_and_call_numbers(scope: KohaScope, query: str) -> list[KohaBiblio]:
    escaped_query = re.sub(r"[\\%_]", r"\\\g<0>", query)
    condition: Condition = [
        {"me.external_id": query},
        {"me.callnumber": {"like": f"{escaped_query}%"}},
    ]
    result = search_items(scope.client, condition, limit=MAX_CANDIDATE_COUNT + 1)
    return [koha_item.biblio for koha_item in result.rows]


def _compute_rank(biblio: KohaBiblio, query: str) -> tuple[bool, bool, int, int]:
    """Sort exact titles first, then titles that start with `query`, then shorter titles."""
    title, query = _normalize_text(format_title(biblio)), _normalize_text(query)
    is_exact = query in (title, _normalize_text(biblio.title or ""))
    return (not is_exact, not title.startswith(query), len(title), biblio.biblio_id)


def _normalize_text(text: str) -> str:
    return " ".join(_WORD.findall(fold_text(text)))
