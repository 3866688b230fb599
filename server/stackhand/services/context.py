from dataclasses import dataclass

from sqlmodel import Session

from stackhand.errors import PermissionDeniedError
from stackhand.library_systems.base import LibrarySystem
from stackhand.models.institution import InstitutionRow
from stackhand.models.staff_session import StaffSessionRow
from stackhand.schemas.authentication import Permission


@dataclass(frozen=True)
class StaffContext:
    """The signed-in user of one request. A service that writes commits `session` itself."""

    session: Session
    institution: InstitutionRow
    staff_session: StaffSessionRow
    library_system: LibrarySystem

    def check_permission(self, *permissions: Permission) -> None:
        """Raise PermissionDeniedError unless the user has at least one of `permissions`."""
        if set(permissions).isdisjoint(self.staff_session.permissions):
            raise PermissionDeniedError
