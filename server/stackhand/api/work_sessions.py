from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from stackhand.api.dependencies import AnyPermissionContext
from stackhand.api.parameters import EMPTY_AS_NONE
from stackhand.schemas.reports import Report, ReportContent
from stackhand.schemas.scans import ScanBatch, ScanBatchResult, ScanPage
from stackhand.schemas.work_sessions import WorkSession, WorkSessionPage, WorkSessionUpdate
from stackhand.services import reports, scans, work_session_history, work_sessions

router = APIRouter(tags=["work sessions"])

SessionId = Annotated[UUID, Path(alias="id")]


@router.get("/sessions")
def list_work_sessions(
    context: AnyPermissionContext, cursor: Annotated[UUID | None, Query(), EMPTY_AS_NONE] = None
) -> WorkSessionPage:
    return work_session_history.list_work_sessions(context, cursor)


@router.put("/sessions/{id}")
def save_work_session(
    context: AnyPermissionContext, session_id: SessionId, update: WorkSessionUpdate
) -> WorkSession:
    """Create the work session or advance its state. Needs the permission of its kind."""
    return work_sessions.save_work_session(context, session_id, update)


@router.post("/sessions/{id}/scans")
def record_scans(
    context: AnyPermissionContext, session_id: SessionId, batch: ScanBatch
) -> ScanBatchResult:
    """Store the scans in order. A repeated scan id returns its first result."""
    return scans.record_scans(context, session_id, batch)


@router.get("/sessions/{id}/scans")
def list_scans(
    context: AnyPermissionContext,
    session_id: SessionId,
    cursor: Annotated[str | None, Query(pattern=r"^[0-9]{0,9}$")] = None,
) -> ScanPage:
    return scans.list_scans(context, session_id, after_sequence_number=int(cursor or 0))


@router.put("/sessions/{id}/report")
def save_report(
    context: AnyPermissionContext, session_id: SessionId, content: ReportContent
) -> Report:
    return reports.save_report(context, session_id, content)


@router.get("/sessions/{id}/report")
def get_report(context: AnyPermissionContext, session_id: SessionId) -> Report:
    return reports.get_report(context, session_id)
