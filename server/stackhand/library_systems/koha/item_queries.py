"""Reading Koha's item records."""

import json
from collections.abc import Collection, Iterable, Iterator
from typing import TypeVar
from urllib.parse import quote

from stackhand.errors import ItemNotFoundError
from stackhand.library_systems.koha.client import Condition, KohaClient, SearchResult
from stackhand.library_systems.koha.resources import KohaItem, KohaItemCirculation
from stackhand.library_systems.rules import ITEM_NOT_FOUND_MESSAGE

SHELF_ORDER = "+me.call_number_sort,+me.item_id"
REVERSE_SHELF_ORDER = "-me.call_number_sort,-me.item_id"
IS_NOT_WITHDRAWN = {"me.withdrawn": 0}
# Koha takes about a second for this many items.
BATCH_SIZE = 100

# The app identifies an item by its barcode, so it cannot work with an item that has none.
_HAS_BARCODE = {"me.external_id": {"!=": ""}}
# Apache rejects a request line of more than 8,190 bytes.
_MAX_BATCH_URL_LENGTH = 6000

Key = TypeVar("Key", str, int)


def search_items(
    client: KohaClient, *conditions: Condition, limit: int, order_by: str = SHELF_ORDER
) -> SearchResult[KohaItem]:
    condition = {"-and": [_HAS_BARCODE, *conditions]}
    return client.search_rows(
        "/items", KohaItem, condition, embed="biblio", order_by=order_by, limit=limit
    )


def fetch_item(client: KohaClient, barcode: str) -> KohaItem:
    koha_items = fetch_items(client, [barcode])
    if not koha_items:
        raise ItemNotFoundError(ITEM_NOT_FOUND_MESSAGE)
    return koha_items[0]


def fetch_items(client: KohaClient, barcodes: Collection[str]) -> list[KohaItem]:
    return [
        koha_item
        for batch in split_into_batches(barcodes)
        for koha_item in search_items(client, {"me.external_id": batch}, limit=len(batch)).rows
        # Koha's database ignores case, accents and trailing spaces.
        if koha_item.external_id in batch
    ]


def fetch_circulation(client: KohaClient, koha_item: KohaItem) -> KohaItemCirculation:
    """Return the loan, transfer and first hold, which Koha reports for one record at a time."""
    rows = client.search_rows(
        f"/biblios/{koha_item.biblio.biblio_id}/items",
        KohaItemCirculation,
        {"me.item_id": koha_item.item_id},
        embed="checkout,transfer,first_hold",
    ).rows
    if not rows:
        raise ItemNotFoundError(ITEM_NOT_FOUND_MESSAGE)
    return rows[0]


def split_into_batches(keys: Iterable[Key]) -> Iterator[list[Key]]:
    """Yield lists of at most `BATCH_SIZE` keys that fit into a URL."""
    batch: list[Key] = []
    for key in keys:
        url_length = len(quote(json.dumps([*batch, key]), safe=""))
        if len(batch) == BATCH_SIZE or url_length > _MAX_BATCH_URL_LENGTH:
            yield batch
            batch = []
        batch.append(key)
    if batch:
        yield batch
