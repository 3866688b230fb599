"""Revocation of staff sessions. The tokens stop working, and their WebSockets close."""

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, delete

from stackhand.models.staff_session import StaffSessionRow
from stackhand.services.notifications import StaffSessionsRevoked, send_notification


def revoke_staff_session(session: Session, staff_session: StaffSessionRow) -> None:
    _revoke_sessions(
        session, staff_session.institution_id, col(StaffSessionRow.id) == staff_session.id
    )


def revoke_user_sessions(session: Session, institution_id: str, user_id: str) -> None:
    _revoke_sessions(session, institution_id, col(StaffSessionRow.user_id) == user_id)


def revoke_institution_sessions(session: Session, institution_id: str) -> None:
    _revoke_sessions(session, institution_id)


def _revoke_sessions(
    session: Session, institution_id: str, *conditions: ColumnElement[bool]
) -> None:
    session.exec(
        delete(StaffSessionRow).filter_by(institution_id=institution_id).where(*conditions)
    )
    send_notification(session, StaffSessionsRevoked(institution_id=institution_id))
    session.commit()
