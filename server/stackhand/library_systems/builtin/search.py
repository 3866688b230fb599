"""Catalog search: ranking and paging.

Only a bounded number of candidates is ranked, so a common word costs little more than a rare one.
"""

from uuid import UUID

from stackhand.cursors import decode_cursor, encode_cursor
from stackhand.library_systems.builtin.catalog_records import list_catalog_records
from stackhand.library_systems.builtin.scope import InstitutionScope
from stackhand.library_systems.builtin.search_candidates import (
    Candidates,
    Match,
    SearchRequest,
    match_barcode,
    match_call_number_prefix,
    match_terms,
    match_title_prefix,
)
from stackhand.schemas.catalog import CatalogPage
from stackhand.schemas.items import ItemFormat

PAGE_SIZE = 25


def search_catalog(
    scope: InstitutionScope, query: str, item_format: ItemFormat | None, cursor: str | None
) -> CatalogPage:
    last_match = decode_cursor(cursor, Match) if cursor else None
    candidate_lists = _collect_candidates(scope, SearchRequest(query.strip(), item_format))
    matches = _rank_matches(candidate_lists)
    remaining_matches = [match for match in matches if last_match is None or match > last_match]
    page_matches = remaining_matches[:PAGE_SIZE]
    return CatalogPage(
        records=list_catalog_records(scope, [match.record_id for match in page_matches]),
        next_cursor=encode_cursor(page_matches[-1]) if len(remaining_matches) > PAGE_SIZE else None,
        total_count=len(matches),
        truncated=any(candidates.truncated for candidates in candidate_lists),
    )


def _collect_candidates(scope: InstitutionScope, request: SearchRequest) -> list[Candidates]:
    titles = match_title_prefix(scope, request)
    candidate_lists = [
        titles,
        match_barcode(scope, request),
        match_call_number_prefix(scope, request),
    ]
    # Term matches would rank below the title matches that were cut off.
    if not titles.truncated:
        candidate_lists.append(match_terms(scope, request))
    return candidate_lists


def _rank_matches(candidate_lists: list[Candidates]) -> list[Match]:
    """Return the best match of each record, in rank order."""
    best_matches: dict[UUID, Match] = {}
    for match in sorted(match for candidates in candidate_lists for match in candidates.matches):
        best_matches.setdefault(match.record_id, match)
    return list(best_matches.values())
