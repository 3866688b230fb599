from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from stackhand.api.dependencies import ClientAddress, DatabaseSession
from stackhand.schemas.catalog import SearchQuery
from stackhand.schemas.institutions import ActivationApplication, Institution
from stackhand.services import institution_directory

router = APIRouter(tags=["institutions"])


@router.get("/institutions")
def list_institutions(
    session: DatabaseSession,
    query: Annotated[SearchQuery, Query(alias="q")] = "",
    activated: bool = True,
) -> list[Institution]:
    """List activated institutions. The others are not public, so `activated=false` lists none."""
    return institution_directory.search_activated_institutions(session, query) if activated else []


@router.post("/institutions", status_code=HTTPStatus.CREATED)
def submit_application(
    session: DatabaseSession, application: ActivationApplication, client_address: ClientAddress
) -> Institution:
    return institution_directory.submit_application(session, application, client_address)
