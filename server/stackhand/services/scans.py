"""Storage of scans. A scan id is stored once, and a repeat returns the first result."""

from collections.abc import Iterable
from uuid import UUID

from pydantic_core import to_json
from sqlmodel import Session, any_, col, select, text, update

from stackhand.models.scan import ScanRow
from stackhand.models.work_session import WorkSessionRow
from stackhand.schemas.scans import ScanBatch, ScanBatchResult, ScanEntry, ScanPage, ScanSubmission
from stackhand.services.context import StaffContext
from stackhand.services.scan_evaluation import evaluate_scans
from stackhand.services.work_sessions import get_work_session, get_writable_work_session

SCAN_PAGE_SIZE = 1000

# The driver binds one JSON array several times faster than a parameter for each cell.
_INSERT_SCANS = text("""
    INSERT INTO scan SELECT * FROM json_populate_recordset(NULL::scan, :rows)
    ON CONFLICT DO NOTHING RETURNING id
""")


def record_scans(context: StaffContext, session_id: UUID, batch: ScanBatch) -> ScanBatchResult:
    session = context.session
    work_session = get_writable_work_session(context, session_id)
    entries = _load_entries(session, session_id, (scan.id for scan in batch.scans))
    new_scans: dict[UUID, ScanSubmission] = {}
    for scan in batch.scans:
        if scan.id not in entries:
            new_scans.setdefault(scan.id, scan)
    if new_scans:
        new_entries = evaluate_scans(context, work_session, list(new_scans.values()))
        entries |= _insert_entries(session, session_id, new_entries)
        session.commit()
    return ScanBatchResult(scans=[entries[scan.id] for scan in batch.scans if scan.id in entries])


def list_scans(context: StaffContext, session_id: UUID, after_sequence_number: int) -> ScanPage:
    """Return a page of the work session's scans in submission order."""
    statement = (
        select(ScanRow)
        .filter_by(session_id=get_work_session(context, session_id).id)
        .where(ScanRow.sequence_number > after_sequence_number)
        .order_by(col(ScanRow.sequence_number))
    )
    rows = context.session.exec(statement.limit(SCAN_PAGE_SIZE + 1)).all()
    page_rows = rows[:SCAN_PAGE_SIZE]
    return ScanPage(
        scans=[ScanEntry.model_validate(row) for row in page_rows],
        next_cursor=str(page_rows[-1].sequence_number) if len(rows) > len(page_rows) else None,
    )


def _load_entries(
    session: Session, session_id: UUID, scan_ids: Iterable[UUID]
) -> dict[UUID, ScanEntry]:
    statement = select(ScanRow).filter_by(session_id=session_id)
    rows = session.exec(statement.where(col(ScanRow.id) == any_(list(scan_ids))))
    return {row.id: ScanEntry.model_validate(row) for row in rows}


def _insert_entries(
    session: Session, session_id: UUID, entries: list[ScanEntry]
) -> dict[UUID, ScanEntry]:
    """Append `entries` and return them as stored: where a request raced, the first one's."""
    first_sequence_number = _allocate_sequence_numbers(session, session_id, len(entries))
    rows = [
        {**vars(entry), "sequence_number": sequence_number}
        for sequence_number, entry in enumerate(entries, first_sequence_number)
    ]
    parameters = {"rows": to_json(rows, by_alias=False).decode()}
    inserted_ids = set(session.connection().scalars(_INSERT_SCANS, parameters))
    stored_entries = {entry.id: entry for entry in entries}
    if raced_ids := stored_entries.keys() - inserted_ids:
        stored_entries |= _load_entries(session, session_id, raced_ids)
    return stored_entries


def _allocate_sequence_numbers(session: Session, session_id: UUID, count: int) -> int:
    """Return the first of `count` numbers. The row lock serializes the work session's inserts."""
    last_sequence_number = col(WorkSessionRow.last_sequence_number)
    statement = (
        update(WorkSessionRow)
        .filter_by(id=session_id)
        .values(last_sequence_number=last_sequence_number + count)
        .returning(last_sequence_number)
    )
    return session.scalars(statement).one() - count + 1
