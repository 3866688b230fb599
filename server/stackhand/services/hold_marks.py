"""Pulled marks and forwarding."""

from datetime import UTC, datetime

from sqlalchemy import ColumnElement, Insert, Update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, update

from stackhand.errors import UnknownCirculationGroupError
from stackhand.models.circulation_group import CirculationGroupRow
from stackhand.models.hold_mark import HoldMarkRow
from stackhand.schemas.holds import Hold, HoldRequest
from stackhand.services.context import StaffContext
from stackhand.services.pull_lists import attach_marks, notify_pull_list_changed


def mark_hold_pulled(context: StaffContext, hold_id: str) -> HoldRequest:
    """Mark the hold as pulled by this user, unless it has a mark already."""
    hold = context.library_system.get_hold_to_pull(hold_id)
    values = {
        "pulled_at": datetime.now(UTC),
        "pulled_by_user_id": context.staff_session.user_id,
        "pulled_by_name": context.staff_session.display_name,
    }
    is_unmarked = col(HoldMarkRow.pulled_at).is_(None)
    return _write_mark(context, hold, _build_upsert(context, hold, values, is_unmarked))


def remove_pulled_mark(context: StaffContext, hold_id: str) -> HoldRequest:
    """Remove this user's pulled mark. Another user's mark is left unchanged."""
    hold = context.library_system.get_hold_to_pull(hold_id)
    statement = (
        update(HoldMarkRow)
        .filter_by(institution_id=context.institution.id, hold_id=hold.id)
        .filter_by(pulled_by_user_id=context.staff_session.user_id)
        .values(pulled_at=None, pulled_by_user_id=None, pulled_by_name=None)
    )
    return _write_mark(context, hold, statement)


def forward_hold(context: StaffContext, hold_id: str, group_id: str) -> HoldRequest:
    hold = context.library_system.get_hold_to_pull(hold_id)
    group = context.session.get(CirculationGroupRow, group_id)
    if group is None or group.institution_id != context.institution.id:
        raise UnknownCirculationGroupError(f"Circulation group '{group_id}' does not exist")
    statement = _build_upsert(context, hold, {"circulation_group_id": group.id})
    return _write_mark(context, hold, statement)


def _build_upsert(
    context: StaffContext,
    hold: Hold,
    values: dict[str, object],
    update_condition: ColumnElement[bool] | None = None,
) -> Insert:
    return (
        insert(HoldMarkRow)
        .values(institution_id=context.institution.id, hold_id=hold.id, **values)
        .on_conflict_do_update(
            index_elements=["institution_id", "hold_id"], set_=values, where=update_condition
        )
    )


def _write_mark(context: StaffContext, hold: Hold, statement: Insert | Update) -> HoldRequest:
    if context.session.exec(statement.returning(col(HoldMarkRow.hold_id))).first():
        notify_pull_list_changed(context, hold.item.branch_id)
    [hold_request] = attach_marks(context, [hold])
    context.session.commit()
    return hold_request
