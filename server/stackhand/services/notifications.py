"""Messages to all server processes, through PostgreSQL NOTIFY.

PostgreSQL delivers a notification when the sending transaction commits.
"""

from pydantic import BaseModel
from sqlmodel import Session, func, select

NOTIFICATION_CHANNEL = "stackhand"


class PullListChanged(BaseModel, frozen=True, extra="forbid"):
    institution_id: str
    branch_id: str


class StaffSessionsRevoked(BaseModel, frozen=True, extra="forbid"):
    """At least one staff session of the institution was revoked."""

    institution_id: str


Notification = PullListChanged | StaffSessionsRevoked


def send_notification(session: Session, notification: Notification) -> None:
    session.exec(select(func.pg_notify(NOTIFICATION_CHANNEL, notification.model_dump_json())))
