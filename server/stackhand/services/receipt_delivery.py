"""The worker's delivery of queued receipt emails."""

import logging
from datetime import UTC, datetime, timedelta

from sqlmodel import Session, col, select

from stackhand.database import open_session
from stackhand.models.institution import InstitutionRow
from stackhand.models.receipt import ReceiptEmailRow, ReceiptRow
from stackhand.schemas.receipts import DeliveryState
from stackhand.services.mail import SEND_TIMEOUT_SECONDS, MailError, send_mail

LEASE_DURATION = timedelta(seconds=SEND_TIMEOUT_SECONDS + 15)
RETRY_DELAY_STEP = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=10)
RETRY_PERIOD = timedelta(days=3)

logger = logging.getLogger(__name__)


def send_due_emails() -> None:
    """Attempt each queued email that is due. Several workers can run this concurrently."""
    with open_session() as session:
        while claimed := _claim_due_email(session):
            _attempt_delivery(*claimed)
            session.commit()


def _claim_due_email(session: Session) -> tuple[ReceiptEmailRow, ReceiptRow, str] | None:
    """Postpone one due email by `LEASE_DURATION`, so that it is retried if this worker dies."""
    now = datetime.now(UTC)
    statement = (
        select(ReceiptEmailRow, ReceiptRow, InstitutionRow.name)
        .select_from(ReceiptEmailRow)
        .join(ReceiptRow)
        .join(InstitutionRow)
        .where(ReceiptEmailRow.state == DeliveryState.QUEUED)
        .where(ReceiptEmailRow.next_attempt_at <= now)
        .order_by(col(ReceiptEmailRow.next_attempt_at))
        .limit(1)
        .with_for_update(of=ReceiptEmailRow, skip_locked=True)
    )
    claimed = session.exec(statement).first()
    if claimed:
        email, _, _ = claimed
        email.attempt_count += 1
        email.next_attempt_at = now + LEASE_DURATION
        session.commit()
    return claimed


def _attempt_delivery(email: ReceiptEmailRow, receipt: ReceiptRow, institution_name: str) -> None:
    try:
        send_mail(
            sender_name=institution_name,
            recipient=email.recipient,
            subject=receipt.subject,
            text=receipt.text,
            html=receipt.html,
        )
    except MailError as error:
        logger.warning("email %s: attempt %d failed: %s", email.id, email.attempt_count, error)
        _record_failure(email, error)
    else:
        email.state = DeliveryState.SENT


def _record_failure(email: ReceiptEmailRow, error: MailError) -> None:
    now = datetime.now(UTC)
    if error.is_permanent or now - email.requested_at > RETRY_PERIOD:
        email.state = DeliveryState.FAILED
        email.next_attempt_at = now
    else:
        retry_delay = min(RETRY_DELAY_STEP * email.attempt_count**2, MAX_RETRY_DELAY)
        email.next_attempt_at = now + retry_delay
