from datetime import datetime
from enum import StrEnum

from pydantic import EmailStr

from stackhand.schemas.base import Name, Schema


class LibrarySystemKind(StrEnum):
    BUILTIN = "builtin"
    KOHA = "koha"


class Institution(Schema):
    id: str
    name: str
    activated: bool
    activated_at: datetime | None


class ActivationApplication(Schema):
    name: Name
    contact_email: EmailStr
    library_system: LibrarySystemKind
    system_base_url: str | None = None
    """Required for a remote library system: HTTPS, or HTTP on a loopback host."""
    time_zone: str
    """IANA time zone name."""
