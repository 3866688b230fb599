from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from stackhand.schemas.base import Schema, replace_unstorable_characters
from stackhand.schemas.items import Item, ItemFormat

MAX_QUERY_LENGTH = 1000

SearchQuery = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_QUERY_LENGTH),
    AfterValidator(replace_unstorable_characters),
]


class BranchAvailability(Schema):
    branch_id: str
    available_count: int
    total_count: int


class CatalogRecord(Schema):
    id: str
    title: str
    author: str
    call_number: str
    format: ItemFormat
    publication_year: int | None
    availability: list[BranchAvailability]


class CatalogRecordDetail(CatalogRecord):
    isbn: str | None
    publisher: str | None
    items: list[Item]


class CatalogPage(Schema):
    records: list[CatalogRecord]
    next_cursor: str | None
    total_count: int
    """Record count of all pages."""
    truncated: bool
    """True if more than `totalCount` records match; a longer query reaches them."""
