from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Header, Response

from stackhand.api.dependencies import CheckOutContext, require_permission
from stackhand.schemas.authentication import Permission
from stackhand.schemas.base import Barcode, Identifier
from stackhand.schemas.check_ins import CheckInRequest, CheckInResult
from stackhand.schemas.loans import Loan, LoanRequest
from stackhand.schemas.patrons import Patron
from stackhand.services import circulation, patrons
from stackhand.services.context import StaffContext

router = APIRouter(tags=["circulation"])

IdempotencyKeyHeader = Annotated[
    Identifier | None,
    Header(alias="Idempotency-Key", description="A repeated key returns the first response."),
]


@router.post("/checkin", response_model=CheckInResult)
def check_in_item(
    context: Annotated[StaffContext, require_permission(Permission.CHECK_IN)],
    request: CheckInRequest,
    idempotency_key: IdempotencyKeyHeader = None,
) -> Response:
    outcome = circulation.check_in_item(context, request, idempotency_key)
    return Response(outcome.json_body, outcome.status, media_type="application/json")


@router.post("/loans", response_model=Loan, status_code=HTTPStatus.CREATED)
def create_loan(
    context: CheckOutContext, request: LoanRequest, idempotency_key: IdempotencyKeyHeader = None
) -> Response:
    outcome = circulation.create_loan(context, request, idempotency_key)
    return Response(outcome.json_body, outcome.status, media_type="application/json")


@router.get("/patrons/{barcode:path}")
def get_patron(context: CheckOutContext, barcode: Barcode) -> Patron:
    return patrons.get_patron(context, barcode)
