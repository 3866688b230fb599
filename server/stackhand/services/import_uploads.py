"""Storage of an uploaded file until its import has finished."""

from typing import BinaryIO
from uuid import UUID

from sqlmodel import Session, col, delete, insert, select

from stackhand.models.import_job import ImportChunkRow

CHUNK_BYTES = 1024**2


def store_upload(session: Session, job_id: UUID, file: BinaryIO) -> None:
    for chunk_index, content in enumerate(iter(lambda: file.read(CHUNK_BYTES), b"")):
        values = {"job_id": job_id, "chunk_index": chunk_index, "content": content}
        session.exec(insert(ImportChunkRow), params=values)


def copy_upload(session: Session, job_id: UUID, destination: BinaryIO) -> None:
    statement = (
        select(ImportChunkRow.content)
        .filter_by(job_id=job_id)
        .order_by(col(ImportChunkRow.chunk_index))
        .execution_options(yield_per=1)
    )
    destination.writelines(session.exec(statement))


def delete_upload(session: Session, job_id: UUID) -> None:
    session.exec(delete(ImportChunkRow).filter_by(job_id=job_id))
