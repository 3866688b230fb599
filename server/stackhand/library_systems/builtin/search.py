"""Catalog search.

Each index yields a bounded number of candidates, and only those are ranked, so a common word
costs little more than a rare one. Past a bound, the page is `truncated`.
"""

from enum import IntEnum, auto
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, String, and_, bindparam, or_, select
from sqlalchemy.orm import Mapped
from sqlmodel import col

from stackhand.cursors import decode_cursor, encode_cursor
from stackhand.library_systems.builtin.catalog_records import list_catalog_records
from stackhand.library_systems.builtin.items import IS_ITEM_WITH_BARCODE
from stackhand.library_systems.builtin.scope import INSTITUTION_ID, InstitutionScope
from stackhand.library_systems.builtin.search_text import (
    build_format_term,
    compact_call_number,
    list_query_terms,
    normalize_title,
)
from stackhand.library_systems.builtin.tables import CatalogRecordRow, ItemRow
from stackhand.schemas.catalog import CatalogPage
from stackhand.schemas.items import ItemFormat

PAGE_SIZE = 25
MAX_PREFIX_CANDIDATES = 100
MAX_TERM_CANDIDATES = 300


class _Relevance(IntEnum):
    """Kinds of match, best first."""

    BARCODE = auto()
    EXACT_TITLE = auto()
    TITLE_WITHOUT_PUNCTUATION = auto()
    EXACT_CALL_NUMBER = auto()
    TITLE_PREFIX = auto()
    TERMS = auto()
    CALL_NUMBER_PREFIX = auto()


class _Match(NamedTuple):
    """Matches sort in rank order."""

    relevance: _Relevance
    order: int
    record_id: UUID


class _Candidates(NamedTuple):
    matches: list[_Match]
    truncated: bool = False


def _build_prefix_condition(column: Mapped[str]) -> ColumnElement[bool]:
    """Unlike LIKE, a range uses the index in a prepared statement too."""
    prefix = bindparam("prefix", type_=String)
    return and_(column >= prefix, column < prefix + "\U0010ffff")


def _build_format_condition(column: Mapped[ItemFormat]) -> ColumnElement[bool]:
    item_format = bindparam("format", type_=String)
    return or_(item_format.is_(None), column == item_format)


_SELECT_BY_BARCODE = select(col(ItemRow.catalog_record_id)).where(
    IS_ITEM_WITH_BARCODE, _build_format_condition(col(ItemRow.format))
)
_SELECT_BY_CALL_NUMBER = (
    select(
        col(ItemRow.catalog_record_id),
        col(ItemRow.search_call_number),
        col(ItemRow.normalized_call_number),
    )
    .where(
        col(ItemRow.institution_id) == INSTITUTION_ID,
        _build_prefix_condition(col(ItemRow.search_call_number)),
        _build_format_condition(col(ItemRow.format)),
    )
    .order_by(col(ItemRow.search_call_number))
    .limit(MAX_PREFIX_CANDIDATES + 1)
)
_SELECT_RECORDS = select(col(CatalogRecordRow.id), col(CatalogRecordRow.title)).where(
    col(CatalogRecordRow.institution_id) == INSTITUTION_ID
)
_SELECT_BY_TITLE = (
    _SELECT_RECORDS.add_columns(col(CatalogRecordRow.normalized_title))
    .where(
        _build_prefix_condition(col(CatalogRecordRow.normalized_title)),
        _build_format_condition(col(CatalogRecordRow.format)),
    )
    .order_by(col(CatalogRecordRow.normalized_title))
    .limit(MAX_PREFIX_CANDIDATES)
)
_SELECT_BY_TERMS = _SELECT_RECORDS.where(
    col(CatalogRecordRow.search_terms).contains(bindparam("terms"))
).limit(MAX_TERM_CANDIDATES + 1)


def search_catalog(
    scope: InstitutionScope, query: str, item_format: ItemFormat | None, cursor: str | None
) -> CatalogPage:
    last_match = decode_cursor(cursor, _Match) if cursor else None
    candidate_lists = [
        find_candidates(scope, query.strip(), item_format)
        for find_candidates in (_match_barcode, _match_titles, _match_terms, _match_call_numbers)
    ]
    matches = _rank_matches(candidate_lists)
    remaining_matches = [match for match in matches if last_match is None or match > last_match]
    page_matches = remaining_matches[:PAGE_SIZE]
    return CatalogPage(
        records=list_catalog_records(scope, [match.record_id for match in page_matches]),
        next_cursor=encode_cursor(page_matches[-1]) if len(remaining_matches) > PAGE_SIZE else None,
        total_count=len(matches),
        truncated=any(candidates.truncated for candidates in candidate_lists),
    )


def _rank_matches(candidate_lists: list[_Candidates]) -> list[_Match]:
    """Return the best match of each record, in rank order."""
    best_matches: dict[UUID, _Match] = {}
    for match in sorted(match for candidates in candidate_lists for match in candidates.matches):
        best_matches.setdefault(match.record_id, match)
    return list(best_matches.values())


def _match_barcode(
    scope: InstitutionScope, query: str, item_format: ItemFormat | None
) -> _Candidates:
    if not query.isprintable():
        return _Candidates([])
    rows = scope.execute_query(_SELECT_BY_BARCODE, barcode=query, format=item_format)
    return _Candidates([_Match(_Relevance.BARCODE, 0, record_id) for record_id in rows.scalars()])


def _match_titles(
    scope: InstitutionScope, query: str, item_format: ItemFormat | None
) -> _Candidates:
    """These titles also match by terms, so `_match_terms` reports their truncation."""
    prefix = normalize_title(query)
    if not prefix:
        return _Candidates([])
    matches = []
    for record_id, title, normalized_title in scope.execute_query(
        _SELECT_BY_TITLE, prefix=prefix, format=item_format
    ).all():
        if normalized_title != prefix:
            relevance = _Relevance.TITLE_PREFIX
        elif title.casefold() == query.casefold():
            relevance = _Relevance.EXACT_TITLE
        else:
            relevance = _Relevance.TITLE_WITHOUT_PUNCTUATION
        matches.append(_Match(relevance, len(title), record_id))
    return _Candidates(matches)


def _match_terms(
    scope: InstitutionScope, query: str, item_format: ItemFormat | None
) -> _Candidates:
    terms = list_query_terms(query)
    if not terms:
        return _Candidates([])
    if item_format:
        terms.append(build_format_term(item_format))
    rows = scope.execute_query(_SELECT_BY_TERMS, terms=terms).all()
    matches = [_Match(_Relevance.TERMS, len(title), record_id) for record_id, title in rows]
    return _Candidates(matches[:MAX_TERM_CANDIDATES], len(matches) > MAX_TERM_CANDIDATES)


def _match_call_numbers(
    scope: InstitutionScope, query: str, item_format: ItemFormat | None
) -> _Candidates:
    prefix = compact_call_number(query)
    if not prefix:
        return _Candidates([])
    rows = scope.execute_query(_SELECT_BY_CALL_NUMBER, prefix=prefix, format=item_format).all()
    shelf_rows = sorted(rows[:MAX_PREFIX_CANDIDATES], key=lambda row: row.normalized_call_number)
    matches = []
    for shelf_index, (record_id, search_call_number, _) in enumerate(shelf_rows):
        is_exact = search_call_number == prefix
        relevance = _Relevance.EXACT_CALL_NUMBER if is_exact else _Relevance.CALL_NUMBER_PREFIX
        matches.append(_Match(relevance, shelf_index, record_id))
    return _Candidates(matches, len(rows) > MAX_PREFIX_CANDIDATES)
