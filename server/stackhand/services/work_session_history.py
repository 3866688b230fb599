"""A user's past work sessions, with the figures that the Activity tab shows."""

from collections import defaultdict
from datetime import date
from uuid import UUID

from sqlmodel import col, func, select, tuple_

from stackhand.models.report import ReportRow
from stackhand.models.scan import ScanRow
from stackhand.models.work_session import WorkSessionRow
from stackhand.schemas.work_sessions import WorkSessionOverview, WorkSessionPage
from stackhand.services.context import StaffContext
from stackhand.services.work_sessions import get_work_session, select_own_work_sessions

WORK_SESSION_PAGE_SIZE = 50


def list_work_sessions(context: StaffContext, cursor: UUID | None) -> WorkSessionPage:
    """Return a page, newest first. `cursor` is the id of the previous page's last session."""
    started_at, session_id = col(WorkSessionRow.started_at), col(WorkSessionRow.id)
    statement = select_own_work_sessions(context).order_by(started_at.desc(), session_id.desc())
    if cursor:
        last = get_work_session(context, cursor)
        statement = statement.where(tuple_(started_at, session_id) < (last.started_at, last.id))
    rows = context.session.exec(statement.limit(WORK_SESSION_PAGE_SIZE + 1)).all()
    page_rows = rows[:WORK_SESSION_PAGE_SIZE]

    session_ids = [row.id for row in page_rows]
    scan_counts = _count_scans_by_date(context, session_ids)
    summaries = _load_summaries(context, session_ids)
    return WorkSessionPage(
        sessions=[
            WorkSessionOverview(
                **row.model_dump(),
                scan_counts_by_date=scan_counts[row.id],
                summary=summaries.get(row.id),
            )
            for row in page_rows
        ],
        next_cursor=str(session_ids[-1]) if len(rows) > len(page_rows) else None,
    )


def _count_scans_by_date(
    context: StaffContext, session_ids: list[UUID]
) -> defaultdict[UUID, dict[date, int]]:
    local_date = func.date(func.timezone(context.institution.time_zone, ScanRow.scanned_at))
    statement = (
        select(ScanRow.session_id, local_date.label("local_date"), func.count())
        .where(col(ScanRow.session_id).in_(session_ids))
        .group_by(col(ScanRow.session_id), "local_date")
    )
    scan_counts: defaultdict[UUID, dict[date, int]] = defaultdict(dict)
    for session_id, scan_date, scan_count in context.session.exec(statement):
        scan_counts[session_id][scan_date] = scan_count
    return scan_counts


def _load_summaries(context: StaffContext, session_ids: list[UUID]) -> dict[UUID, dict[str, int]]:
    statement = select(ReportRow.session_id, col(ReportRow.summary)).where(
        col(ReportRow.session_id).in_(session_ids)
    )
    return dict(context.session.exec(statement).all())
