from sqlmodel import Session

from stackhand.errors import OperationUnsupportedError
from stackhand.models.institution import InstitutionRow
from stackhand.schemas.institutions import LibrarySystemKind
from stackhand.services.institutions import get_institution


def get_builtin_institution(session: Session, institution_id: str) -> InstitutionRow:
    """Return the institution; raise OperationUnsupportedError if its library system is remote."""
    institution = get_institution(session, institution_id)
    if institution.library_system != LibrarySystemKind.BUILTIN:
        raise OperationUnsupportedError(
            f"institution {institution_id!r} manages its staff accounts, items, patrons and "
            f"loan rules in {institution.library_system}"
        )
    return institution
