from stackhand.schemas.catalog import CatalogPage
from stackhand.schemas.items import ItemFormat
from stackhand.services.barcodes import strip_codabar_letters
from stackhand.services.context import StaffContext


def search_catalog(
    context: StaffContext, query: str, item_format: ItemFormat | None, cursor: str | None
) -> CatalogPage:
    """Search for `query`, which can be a barcode that a scanner typed into the search field."""
    page = context.library_system.search_catalog(query, item_format, cursor)
    barcode = strip_codabar_letters(query)
    if page.total_count == 0 and barcode != query:
        return context.library_system.search_catalog(barcode, item_format, cursor)
    return page
