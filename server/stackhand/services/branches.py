from stackhand.errors import BranchNotFoundError
from stackhand.schemas.branches import Branch
from stackhand.services.context import StaffContext


def get_branch(context: StaffContext, branch_id: str) -> Branch:
    for branch in context.library_system.list_branches():
        if branch.id == branch_id:
            return branch
    raise BranchNotFoundError(f"Branch '{branch_id}' does not exist")
