"""The operator's management of institutions."""

from datetime import UTC, datetime

from sqlmodel import Session, func, select

from stackhand.errors import InvalidRequestError, NotFoundError
from stackhand.models.institution import InstitutionRow
from stackhand.schemas.institutions import InstitutionCreation
from stackhand.services.staff_sessions import revoke_institution_sessions

MAX_LOAN_PERIOD_DAYS = 3650


def create_institution(session: Session, creation: InstitutionCreation) -> InstitutionRow:
    """Create an institution that is not activated."""
    if session.get(InstitutionRow, creation.id):
        raise InvalidRequestError(f"institution '{creation.id}' already exists")
    institution = InstitutionRow(**creation.model_dump())
    session.add(institution)
    session.commit()
    return institution


def get_institution(session: Session, institution_id: str) -> InstitutionRow:
    institution = session.get(InstitutionRow, institution_id)
    if institution is None:
        raise NotFoundError(f"institution '{institution_id}' does not exist")
    return institution


def list_institutions(session: Session) -> list[InstitutionRow]:
    """Return all institutions, activated or not, sorted by name."""
    return list(session.exec(select(InstitutionRow).order_by(func.lower(InstitutionRow.name))))


def activate_institution(session: Session, institution_id: str) -> InstitutionRow:
    institution = get_institution(session, institution_id)
    institution.activated_at = institution.activated_at or datetime.now(UTC)
    session.commit()
    return institution


def deactivate_institution(session: Session, institution_id: str) -> InstitutionRow:
    """Deactivate the institution and revoke its staff sessions in one transaction."""
    institution = get_institution(session, institution_id)
    institution.activated_at = None
    revoke_institution_sessions(session, institution_id)
    return institution


def set_loan_period(session: Session, institution_id: str, loan_period_days: int) -> InstitutionRow:
    if not 1 <= loan_period_days <= MAX_LOAN_PERIOD_DAYS:
        raise InvalidRequestError(
            f"loan period is {loan_period_days} days; expected 1 to {MAX_LOAN_PERIOD_DAYS}"
        )
    institution = get_institution(session, institution_id)
    institution.loan_period_days = loan_period_days
    session.commit()
    return institution
