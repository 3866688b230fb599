"""A library as plain data. Branches are given by name."""

from pydantic import ConfigDict, Field

from stackhand.library_systems.builtin.accounts import Role
from stackhand.models.institution import DEFAULT_LOAN_PERIOD_DAYS
from stackhand.schemas.base import Schema
from stackhand.schemas.holds import HoldType


class Description(Schema):
    model_config = ConfigDict(extra="forbid")


class StaffDescription(Description):
    username: str
    password: str
    display_name: str
    roles: list[Role]
    branch: str | None = None


class ItemDescription(Description):
    """The fields are the columns of an item import."""

    barcode: str
    title: str
    branch: str
    location: str
    author: str | None = None
    call_number: str | None = None
    call_number_scheme: str | None = None
    volume: str | None = None
    copy_number: str | None = Field(default=None, alias="copy")
    temporary_location: str | None = None
    status: str | None = None
    format: str | None = None
    isbn: str | None = None
    publisher: str | None = None
    publication_year: int | None = None


class PatronDescription(Description):
    """The fields are the columns of a patron import."""

    barcode: str
    name: str
    email: str | None = None
    block_reason: str | None = None


class LoanDescription(Description):
    item_barcode: str
    patron_barcode: str


class HoldDescription(Description):
    item_barcode: str
    patron_barcode: str
    pickup_branch: str
    hold_type: HoldType = HoldType.STANDARD
    external: bool = False
    staff_note: str | None = None
    cancelled: bool = False
    pulled_by: str | None = None
    """A staff member's username."""


class LibraryDescription(Description):
    id: str
    name: str
    time_zone: str = "UTC"
    activated: bool = True
    loan_period_days: int = DEFAULT_LOAN_PERIOD_DAYS
    staff: tuple[StaffDescription, ...] = ()
    items: tuple[ItemDescription, ...] = ()
    patrons: tuple[PatronDescription, ...] = ()
    loans: tuple[LoanDescription, ...] = ()
    holds: tuple[HoldDescription, ...] = ()
    circulation_groups: tuple[str, ...] = ()


class CreatedLibrary(Schema):
    branch_ids: dict[str, str]
    """By branch name."""
    hold_ids: list[str]
    """In the order of the description's `holds`."""
