"""Storage of the reports that the phone builds."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from stackhand.errors import NotFoundError
from stackhand.models.report import ReportRow
from stackhand.schemas.reports import Report, ReportContent
from stackhand.services.context import StaffContext
from stackhand.services.work_sessions import get_work_session, get_writable_work_session


def save_report(context: StaffContext, session_id: UUID, content: ReportContent) -> Report:
    """Store the work session's report, replacing an earlier one."""
    work_session = get_writable_work_session(context, session_id)
    values = content.model_dump()
    context.session.exec(
        insert(ReportRow)
        .values(session_id=work_session.id, **values)
        .on_conflict_do_update(index_elements=["session_id"], set_=values)
    )
    context.session.commit()
    return Report(session_id=work_session.id, **values)


def get_report(context: StaffContext, session_id: UUID) -> Report:
    row = context.session.get(ReportRow, get_work_session(context, session_id).id)
    if row is None:
        raise NotFoundError(f"Work session {session_id} has no report")
    return Report.model_validate(row)
