from fastapi import APIRouter

from stackhand.api.dependencies import AnyPermissionContext
from stackhand.schemas.branches import Branch

router = APIRouter(tags=["branches"])


@router.get("/branches")
def list_branches(context: AnyPermissionContext) -> list[Branch]:
    return context.library_system.list_branches()
