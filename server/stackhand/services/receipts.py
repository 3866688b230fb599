"""Due date receipts, and requests to email them."""

from dataclasses import asdict
from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, case, col, select

from stackhand.errors import (
    EmailAddressRequiredError,
    EmailNotConfiguredError,
    LoanNotFoundError,
    NotFoundError,
)
from stackhand.models.receipt import ReceiptEmailRow, ReceiptRow
from stackhand.schemas.loans import Loan
from stackhand.schemas.receipts import DeliveryState, Receipt, ReceiptRequest
from stackhand.services.barcodes import collect_candidate_barcodes, find_by_barcode
from stackhand.services.branches import get_branch
from stackhand.services.context import StaffContext
from stackhand.services.patrons import get_patron
from stackhand.services.receipt_rendering import render_receipt
from stackhand.settings import get_settings
from stackhand.task_queue import TaskName, enqueue_task


def create_receipt(context: StaffContext, request: ReceiptRequest) -> Receipt:
    patron = get_patron(context, request.patron_barcode)
    branch = get_branch(context, request.branch_id)
    loans = _list_loans(context, patron.barcode, request.item_barcodes)
    row = ReceiptRow(
        institution_id=context.institution.id,
        created_at=datetime.now(UTC),
        patron_email=patron.email,
        **asdict(render_receipt(context.institution, branch.name, loans, request.language)),
    )
    context.session.add(row)
    context.session.commit()
    return _build_receipt(row, DeliveryState.NOT_REQUESTED)


def get_receipt(context: StaffContext, receipt_id: UUID) -> Receipt:
    """Return the receipt with the state of its most recently requested email."""
    row = _get_receipt_row(context, receipt_id)
    statement = (
        select(col(ReceiptEmailRow.state))
        .filter_by(receipt_id=row.id)
        .order_by(col(ReceiptEmailRow.requested_at).desc())
    )
    state = context.session.exec(statement).first()
    return _build_receipt(row, state or DeliveryState.NOT_REQUESTED)


def email_receipt(context: StaffContext, receipt_id: UUID, email_address: str | None) -> Receipt:
    """Queue an email to `email_address`, or to the patron's address on file."""
    row = _get_receipt_row(context, receipt_id)
    if not get_settings().smtp_host:
        raise EmailNotConfiguredError("The server has no SMTP_HOST setting")
    recipient = email_address or row.patron_email
    if not recipient:
        raise EmailAddressRequiredError("emailAddress is required: the patron has none on file")
    state = _queue_email(context.session, row.id, recipient)
    context.session.commit()
    enqueue_task(TaskName.SEND_DUE_EMAILS)
    return _build_receipt(row, state)


def _list_loans(context: StaffContext, patron_barcode: str, item_barcodes: list[str]) -> list[Loan]:
    """Return the open loans in scan order, omitting items that were returned in the meantime."""
    candidates = collect_candidate_barcodes(item_barcodes)
    open_loans = context.library_system.list_open_loans(patron_barcode, candidates)
    if not open_loans:
        raise LoanNotFoundError("The patron has no open loan of any of itemBarcodes")
    loans_by_barcode = {loan.item_barcode: loan for loan in open_loans}
    matches = (find_by_barcode(loans_by_barcode, barcode) for barcode in item_barcodes)
    return list({loan.item_barcode: loan for loan in matches if loan}.values())


def _queue_email(session: Session, receipt_id: UUID, recipient: str) -> DeliveryState:
    """Return the email's state. A repeat queues the same recipient again only after a failure."""
    now = datetime.now(UTC)
    state = col(ReceiptEmailRow.state)
    next_state = case((state == DeliveryState.SENT, state), else_=DeliveryState.QUEUED.value)
    statement = (
        insert(ReceiptEmailRow)
        .values(id=uuid4(), receipt_id=receipt_id, recipient=recipient, requested_at=now)
        .values(state=DeliveryState.QUEUED, attempt_count=0, next_attempt_at=now)
        .on_conflict_do_update(
            index_elements=["receipt_id", "recipient"],
            set_={"requested_at": now, "state": next_state},
        )
        .returning(state)
    )
    return session.scalars(statement).one()


def _get_receipt_row(context: StaffContext, receipt_id: UUID) -> ReceiptRow:
    row = context.session.get(ReceiptRow, receipt_id)
    if row is None or row.institution_id != context.institution.id:
        raise NotFoundError(f"Receipt {receipt_id} does not exist")
    return row


def _build_receipt(row: ReceiptRow, delivery_state: DeliveryState) -> Receipt:
    return Receipt(id=row.id, html=row.html, text=row.text, delivery_state=delivery_state)
