"""Placing, cancelling and dismissing holds."""

from stackhand.errors import HoldClosedError
from stackhand.schemas.holds import Hold, HoldPlacement, HoldRequest
from stackhand.services.context import StaffContext
from stackhand.services.items import get_item
from stackhand.services.patrons import get_patron
from stackhand.services.pull_lists import attach_marks, notify_pull_list_changed


def place_hold(context: StaffContext, placement: HoldPlacement) -> HoldRequest:
    barcodes = {
        "item_barcode": get_item(context, placement.item_barcode).barcode,
        "patron_barcode": get_patron(context, placement.patron_barcode).barcode,
    }
    hold = context.library_system.place_hold(placement.model_copy(update=barcodes))
    [hold_request] = attach_marks(context, [hold])
    _commit_change(context, hold)
    return hold_request


def cancel_hold(context: StaffContext, hold_id: str) -> None:
    _commit_change(context, context.library_system.cancel_hold(hold_id))


def dismiss_cancelled_hold(context: StaffContext, hold_id: str) -> None:
    """Remove a cancelled hold from the pull list. A repeat succeeds and changes nothing."""
    try:
        hold = context.library_system.get_hold_to_pull(hold_id)
    except HoldClosedError:
        return
    context.library_system.dismiss_cancelled_hold(hold.id)
    _commit_change(context, hold)


def _commit_change(context: StaffContext, hold: Hold) -> None:
    notify_pull_list_changed(context, hold.item.branch_id)
    # A hold that was cancelled after its item left the shelf is listed at the pickup branch.
    if hold.cancelled and hold.pickup_branch_id != hold.item.branch_id:
        notify_pull_list_changed(context, hold.pickup_branch_id)
    context.session.commit()
