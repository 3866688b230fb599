"""Chooses the `LibrarySystem` implementation of an institution."""

from sqlmodel import Session

from stackhand.library_systems.base import LibrarySystem
from stackhand.library_systems.builtin.system import BuiltinLibrarySystem
from stackhand.library_systems.koha.system import KohaLibrarySystem
from stackhand.models.institution import InstitutionRow
from stackhand.schemas.institutions import LibrarySystemKind


def create_library_system(
    session: Session, institution: InstitutionRow, system_session: str | None = None
) -> LibrarySystem:
    """Return the institution's system. `system_session` is None before sign-in."""
    match institution.library_system:
        case LibrarySystemKind.BUILTIN:
            return BuiltinLibrarySystem(session, institution)
        case LibrarySystemKind.KOHA:
            return KohaLibrarySystem(session, institution, system_session)
