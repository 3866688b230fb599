"""Rules that apply in every library system."""

import re

from stackhand.errors import MonographsOnlyError
from stackhand.schemas.check_ins import ClearedStatus
from stackhand.schemas.items import ItemFormat, ItemStatus

ITEM_NOT_FOUND_MESSAGE = "Barcode not found in catalog"
UNASSIGNED_LOCATION = "Unassigned"

_CLEARED_STATUSES = {ItemStatus.MISSING: ClearedStatus.MISSING, ItemStatus.LOST: ClearedStatus.LOST}
# Catalogers end a value with the separator of the next one: `The book of tea /`.
_TRAILING_SEPARATOR = re.compile(r"( [/:;=]|,)$")


def get_cleared_status(prior_status: ItemStatus | None) -> ClearedStatus | None:
    """Return what a check-in clears from an item that had `prior_status`."""
    return _CLEARED_STATUSES.get(prior_status) if prior_status else None


def validate_monograph(item_format: ItemFormat) -> None:
    if item_format == ItemFormat.SERIAL:
        raise MonographsOnlyError("Location change supports monographs only")


def strip_trailing_separator(text: str | None) -> str:
    return _TRAILING_SEPARATOR.sub("", (text or "").strip())
