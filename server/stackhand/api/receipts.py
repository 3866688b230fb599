from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from stackhand.api.dependencies import CheckOutContext
from stackhand.schemas.receipts import Receipt, ReceiptEmailRequest, ReceiptRequest
from stackhand.services import receipts

router = APIRouter(tags=["receipts"])

ReceiptId = Annotated[UUID, Path(alias="id")]


@router.post("/receipts", status_code=HTTPStatus.CREATED)
def create_receipt(context: CheckOutContext, request: ReceiptRequest) -> Receipt:
    """Render a receipt of those `itemBarcodes` that are on loan to the patron."""
    return receipts.create_receipt(context, request)


@router.get("/receipts/{id}")
def get_receipt(context: CheckOutContext, receipt_id: ReceiptId) -> Receipt:
    return receipts.get_receipt(context, receipt_id)


@router.post("/receipts/{id}/email", status_code=HTTPStatus.ACCEPTED)
def email_receipt(
    context: CheckOutContext, receipt_id: ReceiptId, request: ReceiptEmailRequest
) -> Receipt:
    """Queue the email. Each address receives a receipt once, so the request is safe to repeat."""
    return receipts.email_receipt(context, receipt_id, request.email_address)
