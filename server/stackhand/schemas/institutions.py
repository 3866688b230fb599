from datetime import datetime
from enum import StrEnum
from functools import cache
from typing import Annotated, Self
from zoneinfo import available_timezones

from pydantic import AfterValidator, EmailStr, HttpUrl, StringConstraints, model_validator

from stackhand.schemas.base import Identifier, Name, Schema, StorableText

LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "[::1]"}


@cache
def get_time_zone_names() -> set[str]:
    # Both are files in the time zone database that phones do not accept as a zone.
    return available_timezones() - {"Factory", "localtime"}


def validate_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError("expected an IANA time zone name, such as America/Chicago")
    return name


def normalize_system_base_url(text: str) -> str:
    """Return the URL without a trailing slash. Staff passwords are sent to it, so it needs TLS."""
    url = HttpUrl(text)
    if url.scheme != "https" and url.host not in LOOPBACK_HOSTS:
        raise ValueError("expected an https:// URL, or an http:// URL with a loopback host")
    if url.username or url.password or url.query is not None or url.fragment is not None:
        raise ValueError("expected a URL without credentials, query or fragment")
    return str(url).rstrip("/")


TimeZoneName = Annotated[Identifier, AfterValidator(validate_time_zone)]
SystemBaseUrl = Annotated[
    StorableText, StringConstraints(max_length=500), AfterValidator(normalize_system_base_url)
]


class LibrarySystemKind(StrEnum):
    BUILTIN = "builtin"
    KOHA = "koha"


class Institution(Schema):
    id: str
    name: str
    activated: bool
    activated_at: datetime | None


class InstitutionDetails(Schema):
    name: Name
    library_system: LibrarySystemKind
    system_base_url: SystemBaseUrl | None = None
    """Required for a remote library system: HTTPS, or HTTP on a loopback host."""
    time_zone: TimeZoneName
    """IANA time zone name."""

    @model_validator(mode="after")
    def validate_system_base_url(self) -> Self:
        is_builtin = self.library_system is LibrarySystemKind.BUILTIN
        if is_builtin and self.system_base_url:
            raise ValueError("library system 'builtin' takes no system base URL")
        if not is_builtin and not self.system_base_url:
            raise ValueError(f"library system '{self.library_system}' requires a system base URL")
        return self


class ActivationApplication(InstitutionDetails):
    contact_email: EmailStr


class InstitutionCreation(InstitutionDetails):
    id: Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9][A-Za-z0-9_-]*$", max_length=100)]
    library_system: LibrarySystemKind = LibrarySystemKind.BUILTIN
    contact_email: EmailStr | None = None
