from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path

from stackhand.api.dependencies import PullHoldsContext, require_permission
from stackhand.schemas.authentication import Permission
from stackhand.schemas.base import Identifier
from stackhand.schemas.holds import HoldForwarding, HoldPlacement, HoldRequest
from stackhand.services import hold_marks, holds
from stackhand.services.context import StaffContext

router = APIRouter(tags=["holds"])

HoldId = Annotated[Identifier, Path(alias="id")]
ManageHoldsContext = Annotated[StaffContext, require_permission(Permission.MANAGE_HOLDS)]


@router.post("/holds", status_code=HTTPStatus.CREATED)
def place_hold(context: ManageHoldsContext, placement: HoldPlacement) -> HoldRequest:
    return holds.place_hold(context, placement)


@router.delete("/holds/{id}", status_code=HTTPStatus.NO_CONTENT)
def cancel_hold(context: ManageHoldsContext, hold_id: HoldId) -> None:
    holds.cancel_hold(context, hold_id)


@router.post("/holds/{id}/pulled")
def mark_hold_pulled(context: PullHoldsContext, hold_id: HoldId) -> HoldRequest:
    """Mark the hold as pulled. If another user pulled it first, the response has that mark."""
    return hold_marks.mark_hold_pulled(context, hold_id)


@router.delete("/holds/{id}/pulled")
def remove_pulled_mark(context: PullHoldsContext, hold_id: HoldId) -> HoldRequest:
    return hold_marks.remove_pulled_mark(context, hold_id)


@router.post("/holds/{id}/forward")
def forward_hold(
    context: PullHoldsContext, hold_id: HoldId, forwarding: HoldForwarding
) -> HoldRequest:
    return hold_marks.forward_hold(context, hold_id, forwarding.circulation_group_id)


@router.post("/holds/{id}/dismissed", status_code=HTTPStatus.NO_CONTENT)
def dismiss_cancelled_hold(context: PullHoldsContext, hold_id: HoldId) -> None:
    holds.dismiss_cancelled_hold(context, hold_id)
