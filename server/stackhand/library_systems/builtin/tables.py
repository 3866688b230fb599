"""Tables of the built-in library system."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field, SQLModel

from stackhand.models.column_types import create_enum_type
from stackhand.schemas.holds import HoldType
from stackhand.schemas.items import ItemFormat, ItemStatus

# The "C" collation compares by code point, and lets a B-tree serve prefix ranges.
CODE_POINT_TEXT = Text(collation="C")

# Predicates of partial indexes. A query uses such an index only if it repeats the predicate with
# literal values.
IS_RELOCATED_ITEM = text("temporary_location <> permanent_location")
IS_ITEM_TO_PULL = text("has_open_hold AND status = 'available'")
IS_OPEN_LOAN = text("returned_at IS NULL")
IS_OPEN_HOLD = text("state = 'open'")
IS_CANCELLED_HOLD = text("state IN ('cancelled', 'cancelledAfterTrapping')")


class HoldState(StrEnum):
    OPEN = "open"
    FILLED = "filled"
    CANCELLED = "cancelled"
    """Cancelled while on a pull list, where it stays until it is dismissed."""
    CANCELLED_AFTER_TRAPPING = "cancelledAfterTrapping"
    """Cancelled after a check-in sent the item to the pickup branch, whose pull list shows it."""
    DISMISSED = "dismissed"
    """Cancelled, and on no pull list."""


class BranchRow(SQLModel, table=True):
    __tablename__ = "branch"
    __table_args__ = (UniqueConstraint("institution_id", "name", name="uq_branch_name"),)

    id: int = Field(default=None, primary_key=True)
    institution_id: str = Field(foreign_key="institution.id")
    name: str


class ShelvingLocationRow(SQLModel, table=True):
    __tablename__ = "shelving_location"

    branch_id: int = Field(foreign_key="branch.id", primary_key=True)
    name: str = Field(sa_type=CODE_POINT_TEXT, primary_key=True)


class StaffAccountRow(SQLModel, table=True):
    __tablename__ = "staff_account"
    __table_args__ = (
        UniqueConstraint("institution_id", "username", name="uq_staff_account_username"),
    )

    id: int = Field(default=None, primary_key=True)
    institution_id: str = Field(foreign_key="institution.id")
    username: str
    password_hash: str = Field(repr=False)
    display_name: str
    roles: list[str] = Field(sa_type=ARRAY(Text))
    branch_id: int | None = Field(default=None, foreign_key="branch.id")
    disabled: bool = False


class CatalogRecordRow(SQLModel, table=True):
    """A bibliographic description. Its id is a digest of the description, so it never changes."""

    __tablename__ = "catalog_record"
    __table_args__ = (
        Index("ix_catalog_record_title", "institution_id", "normalized_title", "format"),
        Index("ix_catalog_record_search_terms", "search_terms", postgresql_using="gin"),
    )

    id: UUID = Field(primary_key=True)
    institution_id: str = Field(sa_type=CODE_POINT_TEXT)
    title: str
    author: str
    format: ItemFormat = Field(sa_type=create_enum_type(ItemFormat))
    isbn: str | None
    publisher: str | None
    publication_year: int | None
    normalized_title: str = Field(sa_type=CODE_POINT_TEXT)
    search_terms: list[str] = Field(sa_type=ARRAY(CODE_POINT_TEXT))


class ItemRow(SQLModel, table=True):
    __tablename__ = "item"
    __table_args__ = (
        UniqueConstraint("barcode", "institution_id", name="uq_item_barcode"),
        ForeignKeyConstraint(
            ["branch_id", "permanent_location"],
            ["shelving_location.branch_id", "shelving_location.name"],
            name="fk_item_permanent_location",
        ),
        ForeignKeyConstraint(
            ["branch_id", "temporary_location"],
            ["shelving_location.branch_id", "shelving_location.name"],
            name="fk_item_temporary_location",
        ),
        Index(
            "ix_item_shelf_order",
            "branch_id",
            text("coalesce(temporary_location, permanent_location)"),
            "normalized_call_number",
            "barcode",
        ),
        Index(
            "ix_item_relocated_shelf_order",
            "branch_id",
            "permanent_location",
            "normalized_call_number",
            "barcode",
            postgresql_where=IS_RELOCATED_ITEM,
        ),
        Index("ix_item_locations", "branch_id", "temporary_location", "permanent_location"),
        Index("ix_item_to_pull", "branch_id", postgresql_where=IS_ITEM_TO_PULL),
        Index("ix_item_search_call_number", "search_call_number", "institution_id", "format"),
    )

    id: int = Field(default=None, primary_key=True)
    institution_id: str = Field(sa_type=CODE_POINT_TEXT)
    barcode: str = Field(sa_type=CODE_POINT_TEXT)
    catalog_record_id: UUID = Field(foreign_key="catalog_record.id", index=True)
    # Copied from the immutable catalog record, so that a shelf list reads one table.
    title: str
    author: str
    format: ItemFormat = Field(sa_type=create_enum_type(ItemFormat))
    call_number: str
    volume: str | None
    copy_number: str | None
    normalized_call_number: str = Field(sa_type=CODE_POINT_TEXT)
    search_call_number: str = Field(sa_type=CODE_POINT_TEXT)
    branch_id: int
    permanent_location: str = Field(sa_type=CODE_POINT_TEXT)
    temporary_location: str | None = Field(default=None, sa_type=CODE_POINT_TEXT)
    status: ItemStatus = Field(default=ItemStatus.AVAILABLE, sa_type=create_enum_type(ItemStatus))
    # Derived from the hold table, so that a pull list reads only the items that it shows.
    has_open_hold: bool = Field(default=False, sa_column_kwargs={"server_default": "false"})
    # The values of the last import. The next one applies only the values that differ from these.
    imported_status: ItemStatus | None = Field(default=None, sa_type=create_enum_type(ItemStatus))
    imported_branch_id: int | None = None
    imported_permanent_location: str | None = None
    imported_temporary_location: str | None = None


class PatronRow(SQLModel, table=True):
    __tablename__ = "patron"
    __table_args__ = (UniqueConstraint("barcode", "institution_id", name="uq_patron_barcode"),)

    id: int = Field(default=None, primary_key=True)
    institution_id: str = Field(foreign_key="institution.id")
    barcode: str = Field(sa_type=CODE_POINT_TEXT)
    name: str
    email: str | None = None
    block_reason: str | None = None


class LoanRow(SQLModel, table=True):
    __tablename__ = "loan"
    __table_args__ = (
        Index("uq_loan_open_item", "item_id", unique=True, postgresql_where=IS_OPEN_LOAN),
        Index("ix_loan_open_patron", "patron_id", postgresql_where=IS_OPEN_LOAN),
    )

    id: int = Field(default=None, primary_key=True)
    item_id: int = Field(foreign_key="item.id")
    patron_id: int = Field(foreign_key="patron.id")
    branch_id: int = Field(foreign_key="branch.id")
    created_at: datetime
    due_at: datetime
    returned_at: datetime | None = None


class HoldRow(SQLModel, table=True):
    """A patron's request for an item. An item's holds are served in the order of their ids."""

    __tablename__ = "hold"
    __table_args__ = (
        Index(
            "uq_hold_open_item_patron",
            "item_id",
            "patron_id",
            unique=True,
            postgresql_where=IS_OPEN_HOLD,
        ),
        Index("ix_hold_cancelled", "institution_id", postgresql_where=IS_CANCELLED_HOLD),
    )

    id: int = Field(default=None, primary_key=True)
    institution_id: str = Field(foreign_key="institution.id")
    item_id: int = Field(foreign_key="item.id")
    patron_id: int = Field(foreign_key="patron.id")
    pickup_branch_id: int = Field(foreign_key="branch.id")
    hold_type: HoldType = Field(default=HoldType.STANDARD, sa_type=create_enum_type(HoldType))
    external: bool = False
    staff_note: str | None = None
    state: HoldState = Field(default=HoldState.OPEN, sa_type=create_enum_type(HoldState))
