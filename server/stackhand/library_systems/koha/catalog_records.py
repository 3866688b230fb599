"""Catalog records with their items and their availability by branch."""

import re
from collections import Counter

from stackhand.errors import NotFoundError
from stackhand.library_systems.koha.client import SearchResult
from stackhand.library_systems.koha.item_conversion import format_title
from stackhand.library_systems.koha.item_queries import IS_NOT_WITHDRAWN, search_items
from stackhand.library_systems.koha.items import resolve_items
from stackhand.library_systems.koha.resources import KohaBiblio, KohaItem
from stackhand.library_systems.koha.scope import KohaScope
from stackhand.library_systems.rules import strip_trailing_separator
from stackhand.schemas.catalog import BranchAvailability, CatalogRecord, CatalogRecordDetail
from stackhand.schemas.items import Item, ItemStatus

# The number of items that Koha returns in about a third of the deadline.
MAX_ITEM_COUNT = 300


def list_catalog_records(scope: KohaScope, biblios: list[KohaBiblio]) -> list[CatalogRecord]:
    """Return the records of `biblios`, or of their start if they have too many items."""
    if not biblios:
        return []
    while len(biblios) > 1 and _search_copies(scope, biblios, 1).total_count > MAX_ITEM_COUNT:
        biblios = biblios[: len(biblios) // 2]
    items = resolve_items(scope, _search_copies(scope, biblios, MAX_ITEM_COUNT).rows)
    return [_build_record(scope, biblio, items) for biblio in biblios]


def get_catalog_record(scope: KohaScope, record_id: str) -> CatalogRecordDetail:
    rows = scope.client.search_rows("/biblios", KohaBiblio, {"me.biblio_id": record_id}).rows
    # Koha's database reads an id such as `12abc` as 12.
    biblio = next((row for row in rows if str(row.biblio_id) == record_id), None)
    if biblio is None:
        raise NotFoundError(f"catalog record {record_id!r} does not exist")
    items = resolve_items(scope, _search_copies(scope, [biblio], MAX_ITEM_COUNT).rows)
    return CatalogRecordDetail(
        **dict(_build_record(scope, biblio, items)),
        # Koha joins repeated MARC subfields with a vertical bar.
        isbn=strip_trailing_separator((biblio.isbn or "").split("|")[0]) or None,
        publisher=strip_trailing_separator((biblio.publisher or "").split("|")[0]) or None,
        items=sorted(items, key=lambda item: item.branch_id),
    )


def _search_copies(
    scope: KohaScope, biblios: list[KohaBiblio], limit: int
) -> SearchResult[KohaItem]:
    condition = {"me.biblio_id": [biblio.biblio_id for biblio in biblios]}
    return search_items(scope.client, IS_NOT_WITHDRAWN, condition, limit=limit)


def _build_record(scope: KohaScope, biblio: KohaBiblio, items: list[Item]) -> CatalogRecord:
    """`items` can include those of other records."""
    copies = [item for item in items if item.catalog_record_id == str(biblio.biblio_id)]
    total_counts = Counter(item.branch_id for item in copies)
    available_counts = Counter(
        item.branch_id for item in copies if item.status == ItemStatus.AVAILABLE
    )
    return CatalogRecord(
        id=str(biblio.biblio_id),
        title=format_title(biblio),
        author=strip_trailing_separator(biblio.author),
        call_number=next((item.call_number for item in copies if item.call_number), ""),
        format=scope.codes.get_format(biblio, biblio.item_type),
        publication_year=_get_publication_year(biblio),
        availability=[
            BranchAvailability(
                branch_id=branch_id,
                available_count=available_counts[branch_id],
                total_count=total_counts[branch_id],
            )
            for branch_id in sorted(total_counts)
        ],
    )


def _get_publication_year(biblio: KohaBiblio) -> int | None:
    """MARC 21 catalogs use `copyright_date`, and UNIMARC catalogs the text `publication_year`."""
    year_match = re.search(r"[0-9]{4}", biblio.publication_year or "")
    return biblio.copyright_date or (int(year_match[0]) if year_match else None)
