"""Catalog records with their availability by branch."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, any_, bindparam, func, select
from sqlmodel import col

from stackhand.errors import NotFoundError
from stackhand.library_systems.builtin.items import ITEM_COLUMNS, parse_items
from stackhand.library_systems.builtin.scope import INSTITUTION_ID, InstitutionScope
from stackhand.library_systems.builtin.tables import CatalogRecordRow, ItemRow
from stackhand.schemas.catalog import BranchAvailability, CatalogRecord, CatalogRecordDetail
from stackhand.schemas.items import ItemStatus

_SELECT_HOLDINGS = (
    select(
        col(CatalogRecordRow.id),
        col(CatalogRecordRow.title),
        col(CatalogRecordRow.author),
        col(CatalogRecordRow.format),
        col(CatalogRecordRow.isbn),
        col(CatalogRecordRow.publisher),
        col(CatalogRecordRow.publication_year),
        col(ItemRow.branch_id),
        func.min(func.nullif(ItemRow.call_number, "")).label("call_number"),
        func.count().filter(col(ItemRow.status) == ItemStatus.AVAILABLE).label("available_count"),
        func.count().label("total_count"),
    )
    .join_from(CatalogRecordRow, ItemRow)
    .where(
        col(CatalogRecordRow.institution_id) == INSTITUTION_ID,
        col(CatalogRecordRow.id) == any_(bindparam("record_ids")),
    )
    .group_by(col(CatalogRecordRow.id), col(ItemRow.branch_id))
    .order_by(col(ItemRow.branch_id))
)
_SELECT_RECORD_ITEMS = (
    select(*ITEM_COLUMNS)
    .where(col(ItemRow.catalog_record_id) == bindparam("record_id"))
    .order_by(col(ItemRow.branch_id), col(ItemRow.normalized_call_number), col(ItemRow.barcode))
)


def list_catalog_records(scope: InstitutionScope, record_ids: list[UUID]) -> list[CatalogRecord]:
    """Return the records in the order of `record_ids`, omitting those without items."""
    holdings_by_record_id = defaultdict(list)
    for holding in scope.execute_scoped(_SELECT_HOLDINGS, record_ids=record_ids).all():
        holdings_by_record_id[holding.id].append(holding)
    return [
        _build_record(holdings_by_record_id[record_id])
        for record_id in record_ids
        if record_id in holdings_by_record_id
    ]


def get_catalog_record(scope: InstitutionScope, record_id: str) -> CatalogRecordDetail:
    not_found_error = NotFoundError(f"catalog record {record_id!r} does not exist")
    try:
        record_uuid = UUID(record_id)
    except ValueError:
        raise not_found_error from None
    holdings = scope.execute_scoped(_SELECT_HOLDINGS, record_ids=[record_uuid]).all()
    if not holdings:
        raise not_found_error
    return CatalogRecordDetail(
        **dict(_build_record(holdings)),
        isbn=holdings[0].isbn,
        publisher=holdings[0].publisher,
        items=parse_items(scope.execute_scoped(_SELECT_RECORD_ITEMS, record_id=record_uuid)),
    )


def _build_record(holdings: Sequence[Row[Any]]) -> CatalogRecord:
    """`holdings` has one row for each branch that owns items of one record."""
    record = holdings[0]
    return CatalogRecord(
        id=str(record.id),
        title=record.title,
        author=record.author,
        call_number=next((holding.call_number for holding in holdings if holding.call_number), ""),
        format=record.format,
        publication_year=record.publication_year,
        availability=[
            BranchAvailability(
                branch_id=str(holding.branch_id),
                available_count=holding.available_count,
                total_count=holding.total_count,
            )
            for holding in holdings
        ],
    )
