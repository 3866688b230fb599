from sqlmodel import Session, select

from stackhand.library_systems.builtin.tables import BranchRow, ShelvingLocationRow


class LocationRegistry:
    """An institution's branches and locations by name, ignoring case. It creates unknown ones."""

    def __init__(self, session: Session, institution_id: str) -> None:
        self._session = session
        self._institution_id = institution_id
        in_institution = BranchRow.institution_id == institution_id
        branches = session.exec(select(BranchRow).where(in_institution))
        self._branch_ids = {branch.name.casefold(): branch.id for branch in branches}
        locations = session.exec(select(ShelvingLocationRow).join(BranchRow).where(in_institution))
        self._location_names = {
            (location.branch_id, location.name.casefold()): location.name for location in locations
        }

    def resolve_branch_id(self, name: str) -> int:
        key = name.casefold()
        if key not in self._branch_ids:
            branch = BranchRow(institution_id=self._institution_id, name=name)
            self._insert_row(branch)
            self._branch_ids[key] = branch.id
        return self._branch_ids[key]

    def resolve_location_name(self, branch_id: int, name: str) -> str:
        """Return the stored spelling of `name`."""
        key = (branch_id, name.casefold())
        if key not in self._location_names:
            self._insert_row(ShelvingLocationRow(branch_id=branch_id, name=name))
            self._location_names[key] = name
        return self._location_names[key]

    def _insert_row(self, row: BranchRow | ShelvingLocationRow) -> None:
        self._session.add(row)
        self._session.flush()
