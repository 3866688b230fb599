"""The groups to which staff can forward a hold."""

from sqlmodel import Session, delete, func, select

from stackhand.errors import InvalidRequestError, NotFoundError
from stackhand.models.circulation_group import CirculationGroupRow
from stackhand.schemas.base import MAX_NAME_LENGTH
from stackhand.services.institutions import get_institution


def list_circulation_groups(session: Session, institution_id: str) -> list[CirculationGroupRow]:
    statement = (
        select(CirculationGroupRow)
        .filter_by(institution_id=institution_id)
        .order_by(func.lower(CirculationGroupRow.name))
    )
    return list(session.exec(statement))


def create_circulation_group(
    session: Session, institution_id: str, name: str
) -> CirculationGroupRow:
    institution = get_institution(session, institution_id)
    name = name.strip()
    if not 1 <= len(name) <= MAX_NAME_LENGTH:
        raise InvalidRequestError(f"group name must have 1 to {MAX_NAME_LENGTH} characters")
    if any(group.name == name for group in list_circulation_groups(session, institution.id)):
        raise InvalidRequestError(f"circulation group '{name}' already exists")
    group = CirculationGroupRow(institution_id=institution.id, name=name)
    session.add(group)
    session.commit()
    return group


def delete_circulation_group(session: Session, institution_id: str, name: str) -> None:
    """Delete the group. Holds that were forwarded to it stay on their pull lists."""
    statement = delete(CirculationGroupRow).filter_by(institution_id=institution_id, name=name)
    if session.exec(statement).rowcount == 0:
        raise NotFoundError(f"institution '{institution_id}' has no circulation group '{name}'")
    session.commit()
