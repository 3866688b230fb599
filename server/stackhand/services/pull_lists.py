"""Pull lists: the library system's holds, joined with the marks that this server stores."""

from sqlmodel import any_, col, select

from stackhand.models.circulation_group import CirculationGroupRow
from stackhand.models.hold_mark import HoldMarkRow
from stackhand.schemas.check_ins import Routing
from stackhand.schemas.holds import Hold, HoldRequest, HoldType, PullList
from stackhand.services.context import StaffContext
from stackhand.services.notifications import PullListChanged, send_notification
from stackhand.text_folding import fold_text


def get_pull_list(
    context: StaffContext, branch_id: str, location: str | None, hold_type: HoldType | None
) -> PullList:
    holds = [
        hold
        for hold in context.library_system.list_holds_to_pull(branch_id)
        if location in (None, hold.item.effective_location) and hold_type in (None, hold.hold_type)
    ]
    return PullList(holds=attach_marks(context, sorted(holds, key=_get_sort_key)))


def attach_marks(context: StaffContext, holds: list[Hold]) -> list[HoldRequest]:
    statement = (
        select(HoldMarkRow, CirculationGroupRow.name)
        .outerjoin(CirculationGroupRow)
        .where(HoldMarkRow.institution_id == context.institution.id)
        .where(col(HoldMarkRow.hold_id) == any_([hold.id for hold in holds]))
    )
    marks = {mark.hold_id: (mark, name) for mark, name in context.session.exec(statement)}
    return [_build_hold_request(hold, *marks.get(hold.id, (None, None))) for hold in holds]


def notify_pull_list_changed(context: StaffContext, branch_id: str) -> None:
    """Tell the institution's connected phones to refetch once the transaction commits."""
    notification = PullListChanged(institution_id=context.institution.id, branch_id=branch_id)
    send_notification(context.session, notification)


def _get_sort_key(hold: Hold) -> tuple[str, ...]:
    location = hold.item.effective_location
    return (fold_text(location), location, hold.item.normalized_call_number, hold.id)


def _build_hold_request(
    hold: Hold, mark: HoldMarkRow | None, group_name: str | None
) -> HoldRequest:
    is_local_pickup = hold.pickup_branch_id == hold.item.branch_id
    return HoldRequest(
        **vars(hold),
        routing=Routing.HOLD_SHELF if is_local_pickup else Routing.TRANSIT,
        pulled=bool(mark and mark.pulled_at),
        pulled_at=mark.pulled_at if mark else None,
        pulled_by_user_id=mark.pulled_by_user_id if mark else None,
        pulled_by_name=mark.pulled_by_name if mark else None,
        circulation_group_id=mark.circulation_group_id if mark else None,
        circulation_group_name=group_name,
    )
