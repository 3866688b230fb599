from typing import Annotated

from fastapi import APIRouter, Query

from stackhand.api.dependencies import PullHoldsContext
from stackhand.api.parameters import EMPTY_AS_NONE, BranchIdQuery
from stackhand.schemas.base import Name
from stackhand.schemas.holds import CirculationGroup, HoldType, PullList
from stackhand.services import circulation_groups, pull_lists

router = APIRouter(tags=["pull lists"])


@router.get("/pulllists")
def get_pull_list(
    context: PullHoldsContext,
    branch_id: BranchIdQuery,
    location: Annotated[Name | None, Query(), EMPTY_AS_NONE] = None,
    hold_type: Annotated[HoldType | None, Query(alias="holdType"), EMPTY_AS_NONE] = None,
) -> PullList:
    return pull_lists.get_pull_list(context, branch_id, location, hold_type)


@router.get("/circulation-groups")
def list_circulation_groups(context: PullHoldsContext) -> list[CirculationGroup]:
    rows = circulation_groups.list_circulation_groups(context.session, context.institution.id)
    return [CirculationGroup.model_validate(row) for row in rows]
