"""Classification of an item that staff find on a shelf, a table or a cart."""

from stackhand.schemas.items import ExceptionType, Item, ItemStatus

EXCEPTION_TYPES_BY_STATUS = {
    ItemStatus.ON_HOLD_SHELF: ExceptionType.ON_HOLD,
    ItemStatus.IN_TRANSIT: ExceptionType.IN_TRANSIT,
    ItemStatus.LOST: ExceptionType.LOST,
    ItemStatus.MISSING: ExceptionType.MISSING,
    ItemStatus.CHECKED_OUT: ExceptionType.CHECKED_OUT,
}


def classify_item(item: Item) -> ExceptionType | None:
    """Return the exception that applies wherever the item is found."""
    if item.has_open_hold:
        return ExceptionType.ON_HOLD
    return EXCEPTION_TYPES_BY_STATUS.get(item.status)


def classify_shelved_item(item: Item, branch_id: str, location: str | None) -> ExceptionType | None:
    """Return the exception of an item found in `location`; None stands for the whole branch."""
    is_misplaced = item.branch_id != branch_id or location not in (None, item.effective_location)
    return classify_item(item) or (ExceptionType.WRONG_LOCATION if is_misplaced else None)
