"""The boundary between Stackhand and an institution's library system."""

from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import datetime
from typing import Protocol

from stackhand.schemas.authentication import Permission
from stackhand.schemas.branches import Branch
from stackhand.schemas.catalog import CatalogPage, CatalogRecordDetail
from stackhand.schemas.check_ins import CheckInResult
from stackhand.schemas.holds import Hold, HoldPlacement
from stackhand.schemas.items import Item, ItemFormat, ItemNeighbors, ItemStatus, LocationChange
from stackhand.schemas.loans import Loan
from stackhand.schemas.patrons import Patron


@dataclass(frozen=True)
class StaffIdentity:
    """A staff member as the library system reports them at sign-in."""

    user_id: str
    display_name: str
    permissions: frozenset[Permission]
    branch_id: str | None
    detects_holds: bool = True
    system_session: str | None = field(default=None, repr=False)
    """The library system's own session. It is stored encrypted and passed back to the factory."""


@dataclass(frozen=True)
class InterruptedWrite:
    """An earlier attempt of the same request to a remote system, with an unknown outcome."""

    started_at: datetime
    prior_item_status: ItemStatus


@dataclass(frozen=True)
class ItemPage:
    items: list[Item]
    next_cursor: str | None
    total_count: int | None = None


class LibrarySystem(Protocol):
    """One institution's library system, acting as one staff member for one request.

    Barcodes match exactly. A method raises ItemNotFoundError, PatronNotFoundError,
    BranchNotFoundError or HoldNotFoundError for an unknown argument, and InvalidRequestError for
    a malformed `cursor`.
    """

    is_remote: bool
    """False: writes join the caller's database transaction, which the caller commits.

    True: every method can commit the caller's transaction, so that no database connection is
    held during a network call, and can raise TokenExpiredError, PermissionDeniedError,
    LibrarySystemUnavailableError or LibrarySystemTimeoutError.
    """

    def sign_in(self, username: str, password: str) -> StaffIdentity:
        """Return the staff member's identity; raise InvalidCredentialsError on a mismatch."""

    def sign_out(self) -> None:
        """End the library system's own session, if it has one."""

    def list_branches(self) -> list[Branch]:
        """Return the branches and their shelving locations, both sorted by name."""

    def get_item(self, barcode: str) -> Item: ...

    def get_items(self, barcodes: Collection[str]) -> dict[str, Item]:
        """Return items by barcode, omitting unknown `barcodes`."""

    def get_item_neighbors(self, item: Item) -> ItemNeighbors: ...

    def list_location_items(self, branch_id: str, location: str, cursor: str | None) -> ItemPage:
        """Return a page of the items whose permanent or temporary location is `location`.

        Items are in shelf order. The first page has `total_count`, unless counting is slow.
        """

    def list_shelf_items(
        self, start_item: Item, requested_count: int, cursor: str | None
    ) -> ItemPage:
        """Return a page of the `requested_count` items that follow `start_item` in shelf order.

        Items have any status, and the branch and effective location of `start_item`.
        """

    def change_item_location(self, barcode: str, change: LocationChange) -> Item:
        """Apply `change`; raise MonographsOnlyError or UnknownLocationError."""

    def check_in_item(
        self, barcode: str, branch_id: str, interrupted_write: InterruptedWrite | None = None
    ) -> CheckInResult:
        """Close the loan, clear missing or lost, and route; raise CheckInRefusedError."""

    def clear_missing_status(self, barcode: str) -> Item | None:
        """Make a missing item available without closing a loan or trapping a hold.

        Return None, and change nothing, if the item is not missing now or the system refuses.
        """

    def get_patron(self, barcode: str) -> Patron: ...

    def create_loan(
        self,
        patron_barcode: str,
        item_barcode: str,
        branch_id: str,
        interrupted_write: InterruptedWrite | None = None,
    ) -> Loan:
        """Lend the item; raise the ConflictError subclass that names the reason for a refusal."""

    def list_open_loans(self, patron_barcode: str, item_barcodes: Collection[str]) -> list[Loan]:
        """Return the patron's open loans of `item_barcodes`, in any order."""

    def place_hold(self, placement: HoldPlacement) -> Hold:
        """Create a hold; raise the ConflictError subclass that names the reason for a refusal."""

    def cancel_hold(self, hold_id: str) -> Hold:
        """Cancel a hold; raise HoldClosedError if it is filled, or OperationUnsupportedError."""

    def list_holds_to_pull(self, branch_id: str) -> list[Hold]:
        """Return, in any order, the oldest open hold of each item on the branch's shelves.

        Cancelled holds whose item the branch must return to its shelf are included until they are
        dismissed.
        """

    def get_hold_to_pull(self, hold_id: str) -> Hold:
        """Return a hold of `list_holds_to_pull`; raise HoldClosedError if it left that list."""

    def dismiss_cancelled_hold(self, hold_id: str) -> None:
        """Remove a cancelled hold from the pull list. An open hold is left unchanged."""

    def search_catalog(
        self, query: str, item_format: ItemFormat | None, cursor: str | None
    ) -> CatalogPage:
        """Return a page of ranked matches. Any text is a valid `query`."""

    def get_catalog_record(self, record_id: str) -> CatalogRecordDetail:
        """Return the record with all its items; raise NotFoundError."""
