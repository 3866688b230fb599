from http import HTTPStatus

from fastapi import APIRouter

from stackhand.api.dependencies import ClientAddress, DatabaseSession, SignedInContext
from stackhand.schemas.authentication import SignInRequest, StaffSession
from stackhand.services import authentication

router = APIRouter(tags=["authentication"])


@router.post("/auth/sign-in")
def sign_in(
    session: DatabaseSession, request: SignInRequest, client_address: ClientAddress
) -> StaffSession:
    return authentication.sign_in(session, request, client_address)


@router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
def sign_out(context: SignedInContext) -> None:
    authentication.sign_out(context)
