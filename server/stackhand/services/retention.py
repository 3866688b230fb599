"""Deletion of expired rows. Receipts and idempotency keys contain patron data."""

from datetime import UTC, datetime, timedelta

from sqlmodel import col, delete, select

from stackhand.database import open_session
from stackhand.models.idempotency_key import IdempotencyKeyRow
from stackhand.models.import_job import ImportJobRow
from stackhand.models.rate_limit_counter import RateLimitCounterRow
from stackhand.models.receipt import ReceiptEmailRow, ReceiptRow
from stackhand.models.staff_session import StaffSessionRow
from stackhand.schemas.receipts import DeliveryState

PATRON_DATA_RETENTION = timedelta(hours=24)
IMPORT_JOB_RETENTION = timedelta(days=30)


def purge_expired_rows() -> None:
    now = datetime.now(UTC)
    cutoff = now - PATRON_DATA_RETENTION
    import_cutoff = now - IMPORT_JOB_RETENTION
    queued_receipt_ids = select(ReceiptEmailRow.receipt_id).filter_by(state=DeliveryState.QUEUED)
    with open_session() as session:
        session.exec(delete(StaffSessionRow).where(col(StaffSessionRow.expires_at) < now))
        session.exec(delete(RateLimitCounterRow).where(col(RateLimitCounterRow.expires_at) < now))
        session.exec(delete(IdempotencyKeyRow).where(col(IdempotencyKeyRow.created_at) < cutoff))
        session.exec(delete(ImportJobRow).where(col(ImportJobRow.created_at) < import_cutoff))
        session.exec(
            delete(ReceiptRow).where(
                col(ReceiptRow.created_at) < cutoff, col(ReceiptRow.id).not_in(queued_receipt_ids)
            )
        )
