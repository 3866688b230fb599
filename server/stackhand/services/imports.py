"""Imports by upload: the API stores a job, and the worker runs it.

A worker claims a job by holding the institution's import lock. The lock, the imported rows and the
job's final state share one transaction, so after a crash the job is unfinished and runs again.
"""

import logging
from datetime import UTC, datetime
from tempfile import TemporaryFile
from typing import BinaryIO
from uuid import UUID

from sqlmodel import Session, col, func, select, update

from stackhand.database import open_session
from stackhand.errors import NotFoundError
from stackhand.library_systems.builtin.importers.errors import ImportFileError
from stackhand.library_systems.builtin.importers.files import (
    build_import_lock_key,
    import_file,
    measure_file,
)
from stackhand.models.import_job import ImportJobRow
from stackhand.schemas.imports import ImportJob, ImportOptions, ImportState, ImportSummary
from stackhand.services.builtin_institutions import get_builtin_institution
from stackhand.services.import_uploads import copy_upload, delete_upload, store_upload
from stackhand.task_queue import TaskName, enqueue_task

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 3

_UNFINISHED_STATES = (ImportState.PENDING, ImportState.RUNNING)


def create_import_job(
    session: Session, institution_id: str, file: BinaryIO, options: ImportOptions
) -> ImportJob:
    job = ImportJobRow(
        institution_id=get_builtin_institution(session, institution_id).id,
        created_at=datetime.now(UTC),
        options=options.model_dump(mode="json"),
        total_bytes=measure_file(file),
    )
    session.add(job)
    session.flush()
    store_upload(session, job.id, file)
    session.commit()
    enqueue_task(TaskName.RUN_PENDING_IMPORTS)
    return ImportJob.model_validate(job)


def get_import_job(session: Session, institution_id: str, job_id: UUID) -> ImportJob:
    job = session.get(ImportJobRow, job_id)
    if job is None or job.institution_id != institution_id:
        raise NotFoundError(f"import {job_id} does not exist")
    return ImportJob.model_validate(job)


def run_pending_imports() -> None:
    """Run the unfinished jobs that no other worker holds, oldest first."""
    while True:
        with open_session() as session:
            job = _claim_next_job(session)
            if job is None:
                return
            _run_job(session, job)


def _claim_next_job(session: Session) -> ImportJobRow | None:
    statement = (
        select(ImportJobRow)
        .where(col(ImportJobRow.state).in_(_UNFINISHED_STATES))
        .order_by(col(ImportJobRow.created_at))
    )
    busy_institution_ids = set()
    for job in session.exec(statement).all():
        if job.institution_id in busy_institution_ids:
            continue
        lock_key = build_import_lock_key(job.institution_id)
        if not session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
            busy_institution_ids.add(job.institution_id)
            continue
        # Another worker can have finished the job between the query and the lock.
        session.refresh(job)
        if job.state in _UNFINISHED_STATES:
            return job
    return None


def _run_job(session: Session, job: ImportJobRow) -> None:
    try:
        with session.begin_nested():
            summary = _import_upload(session, job)
    except ImportFileError as error:
        job.state = ImportState.FAILED
        job.error = error.message
    else:
        job.state = ImportState.SUCCEEDED
        job.processed_bytes = job.total_bytes
        job.summary = summary.model_dump(mode="json")
    delete_upload(session, job.id)
    logger.info("import %s %s", job.id, job.state)


def _import_upload(session: Session, job: ImportJobRow) -> ImportSummary:
    if job.attempt_count >= MAX_ATTEMPT_COUNT:
        raise ImportFileError(
            f"the import was interrupted {job.attempt_count} times; see the worker's log"
        )
    _commit_job_values(job.id, state=ImportState.RUNNING, attempt_count=job.attempt_count + 1)
    with TemporaryFile() as file:
        copy_upload(session, job.id, file)
        return import_file(
            session,
            job.institution_id,
            file,
            ImportOptions.model_validate(job.options),
            lambda byte_count: _commit_job_values(job.id, processed_bytes=byte_count),
        )


def _commit_job_values(job_id: UUID, **values: object) -> None:
    """Update the job in its own transaction, which clients see while the import's is open."""
    with open_session() as session:
        session.exec(update(ImportJobRow).filter_by(id=job_id).values(**values))
