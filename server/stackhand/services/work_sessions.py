"""Creation and state changes of work sessions, whose ids the phone generates."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.sql.expression import SelectOfScalar

from stackhand.errors import WorkSessionConflictError, WorkSessionNotFoundError
from stackhand.models.work_session import WorkSessionRow
from stackhand.schemas.authentication import Permission
from stackhand.schemas.work_sessions import (
    WorkSession,
    WorkSessionKind,
    WorkSessionState,
    WorkSessionUpdate,
)
from stackhand.services.branches import get_branch
from stackhand.services.context import StaffContext

PERMISSIONS_BY_KIND = {
    WorkSessionKind.CHECK_IN: Permission.CHECK_IN,
    WorkSessionKind.CHECK_OUT: Permission.CHECK_OUT,
    WorkSessionKind.INVENTORY: Permission.INVENTORY,
    WorkSessionKind.RESHELVING: Permission.RESHELVING,
    WorkSessionKind.SHELF_READING: Permission.SHELF_READING,
}
STATE_ORDER = list(WorkSessionState)


def select_own_work_sessions(context: StaffContext) -> SelectOfScalar[WorkSessionRow]:
    return select(WorkSessionRow).filter_by(
        institution_id=context.institution.id, user_id=context.staff_session.user_id
    )


def get_work_session(context: StaffContext, session_id: UUID) -> WorkSessionRow:
    """Return this user's work session; raise WorkSessionNotFoundError for any other id."""
    row = context.session.exec(select_own_work_sessions(context).filter_by(id=session_id)).first()
    if row is None:
        raise WorkSessionNotFoundError(f"This user has no work session {session_id}")
    return row


def get_writable_work_session(context: StaffContext, session_id: UUID) -> WorkSessionRow:
    row = get_work_session(context, session_id)
    context.check_permission(PERMISSIONS_BY_KIND[row.kind])
    return row


def save_work_session(
    context: StaffContext, session_id: UUID, update: WorkSessionUpdate
) -> WorkSession:
    """Create the work session or advance its state. An earlier state is ignored."""
    context.check_permission(PERMISSIONS_BY_KIND[update.kind])
    if context.session.get(WorkSessionRow, session_id) is None:
        _insert_work_session(context, session_id, update)
    row = get_work_session(context, session_id)
    if (row.kind, row.branch_id, row.location) != (update.kind, update.branch_id, update.location):
        raise WorkSessionConflictError("kind, branchId and location of a work session are fixed")
    context.session.refresh(row, with_for_update=True)
    if STATE_ORDER.index(update.state) > STATE_ORDER.index(row.state):
        row.state = update.state
        row.finished_at = row.finished_at or update.finished_at or datetime.now(UTC)
    context.session.commit()
    return WorkSession.model_validate(row)


def _insert_work_session(
    context: StaffContext, session_id: UUID, update: WorkSessionUpdate
) -> None:
    statement = insert(WorkSessionRow).values(
        id=session_id,
        institution_id=context.institution.id,
        user_id=context.staff_session.user_id,
        kind=update.kind,
        branch_id=get_branch(context, update.branch_id).id,
        location=update.location,
        state=WorkSessionState.ACTIVE,
        started_at=update.started_at,
    )
    context.session.exec(statement.on_conflict_do_nothing())
