"""Branches and their shelving locations."""

from sqlalchemy import bindparam, func, select
from sqlmodel import col

from stackhand.errors import BranchNotFoundError, UnknownLocationError
from stackhand.library_systems.builtin.scope import INSTITUTION_ID, InstitutionScope, parse_row_id
from stackhand.library_systems.builtin.tables import BranchRow, ShelvingLocationRow
from stackhand.schemas.branches import Branch
from stackhand.text_folding import fold_text

_LOCATION_NAMES = select(col(ShelvingLocationRow.name)).where(
    col(ShelvingLocationRow.branch_id) == BranchRow.id
)
_SELECT_BRANCHES = select(
    col(BranchRow.id), col(BranchRow.name), func.array(_LOCATION_NAMES.scalar_subquery())
).where(col(BranchRow.institution_id) == INSTITUTION_ID)
_SELECT_BRANCH_ID = select(col(BranchRow.id)).where(
    col(BranchRow.institution_id) == INSTITUTION_ID, col(BranchRow.id) == bindparam("branch_id")
)
_SELECT_LOCATION = select(col(ShelvingLocationRow.name)).where(
    col(ShelvingLocationRow.branch_id) == bindparam("branch_id"),
    col(ShelvingLocationRow.name) == bindparam("location"),
)


def list_branches(scope: InstitutionScope) -> list[Branch]:
    branches = [
        Branch(id=str(branch_id), name=name, shelving_locations=sorted(locations, key=fold_text))
        for branch_id, name, locations in scope.execute_scoped(_SELECT_BRANCHES)
    ]
    return sorted(branches, key=lambda branch: fold_text(branch.name))


def resolve_branch_id(scope: InstitutionScope, branch_id: str) -> int:
    """Return the row id of the institution's branch; raise BranchNotFoundError."""
    row = scope.execute_scoped(_SELECT_BRANCH_ID, branch_id=parse_row_id(branch_id)).first()
    if row is None:
        raise BranchNotFoundError(f"branch {branch_id!r} does not exist")
    return int(row.id)


def validate_location(scope: InstitutionScope, branch_id: int, location: str) -> None:
    if not scope.execute_scoped(_SELECT_LOCATION, branch_id=branch_id, location=location).first():
        raise UnknownLocationError(f"branch {branch_id} has no shelving location {location!r}")
