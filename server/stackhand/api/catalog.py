from typing import Annotated

from fastapi import APIRouter, Path, Query

from stackhand.api.dependencies import require_permission
from stackhand.api.parameters import EMPTY_AS_NONE, OptionalCursor
from stackhand.schemas.authentication import Permission
from stackhand.schemas.base import Identifier
from stackhand.schemas.catalog import CatalogPage, CatalogRecordDetail, SearchQuery
from stackhand.schemas.items import ItemFormat
from stackhand.services import catalog
from stackhand.services.context import StaffContext

router = APIRouter(tags=["catalog"])

SearchContext = Annotated[StaffContext, require_permission(Permission.SEARCH_CATALOG)]


@router.get("/catalog")
def search_catalog(
    context: SearchContext,
    query: Annotated[SearchQuery, Query(alias="q")],
    item_format: Annotated[ItemFormat | None, Query(alias="format"), EMPTY_AS_NONE] = None,
    cursor: OptionalCursor = None,
) -> CatalogPage:
    return catalog.search_catalog(context, query, item_format, cursor)


@router.get("/catalog/{id}")
def get_catalog_record(
    context: SearchContext, record_id: Annotated[Identifier, Path(alias="id")]
) -> CatalogRecordDetail:
    return context.library_system.get_catalog_record(record_id)
