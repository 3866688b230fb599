from fastapi import APIRouter
from sqlmodel import select

from stackhand.api.dependencies import DatabaseSession
from stackhand.schemas.health import Health

router = APIRouter(tags=["health"])


@router.get("/health")
def get_health(session: DatabaseSession) -> Health:
    """Succeed if the database answers a query."""
    session.exec(select(1))
    return Health(status="ok")
