from datetime import datetime
from enum import StrEnum

from pydantic import Field, SecretStr

from stackhand.schemas.base import Identifier, Name, Schema

MAX_PASSWORD_LENGTH = 1000


class Permission(StrEnum):
    CHECK_IN = "circulation.checkin"
    CHECK_OUT = "circulation.checkout"
    PULL_HOLDS = "holds.pull"
    MANAGE_HOLDS = "holds.manage"
    SEARCH_CATALOG = "catalog.search"
    IMPORT_CATALOG = "catalog.import"
    INVENTORY = "shelf.inventory"
    RESHELVING = "shelf.reshelving"
    SHELF_READING = "shelf.reading"
    EDIT_ITEM_LOCATION = "item.location.edit"


class Language(StrEnum):
    ENGLISH = "en"
    FRENCH = "fr"
    GERMAN = "de"
    SPANISH = "es"


class SignInRequest(Schema):
    institution_id: Identifier
    username: Name
    password: SecretStr = Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)
    language: Language = Language.ENGLISH


class StaffSession(Schema):
    token: str
    token_expires_at: datetime
    user_id: str
    display_name: str
    permissions: list[Permission]
    detects_holds: bool
    """False if the library system hides pending holds from this user during shelf work."""
    institution_id: str
    institution_name: str
    time_zone: str
    branch_id: str | None
    """The user's home branch; null if the institution has no branch."""
    language: Language
