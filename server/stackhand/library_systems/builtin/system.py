"""The library system that lives in the Stackhand server's own database."""

from collections.abc import Collection

from sqlmodel import Session

from stackhand.library_systems.base import InterruptedWrite, ItemPage, LibrarySystem, StaffIdentity
from stackhand.library_systems.builtin import (
    accounts,
    branches,
    catalog_records,
    check_ins,
    holds,
    item_locations,
    items,
    loans,
    patrons,
    search,
    shelves,
)
from stackhand.library_systems.builtin.scope import InstitutionScope
from stackhand.models.institution import InstitutionRow
from stackhand.schemas.branches import Branch
from stackhand.schemas.catalog import CatalogPage, CatalogRecordDetail
from stackhand.schemas.check_ins import CheckInResult
from stackhand.schemas.holds import Hold, HoldPlacement
from stackhand.schemas.items import Item, ItemFormat, ItemNeighbors, LocationChange
from stackhand.schemas.loans import Loan
from stackhand.schemas.patrons import Patron


class BuiltinLibrarySystem(LibrarySystem):
    """Writes commit or roll back with the caller's transaction, so none is ever interrupted."""

    is_remote = False

    def __init__(self, session: Session, institution: InstitutionRow) -> None:
        self._scope = InstitutionScope(session, institution)

    def sign_in(self, username: str, password: str) -> StaffIdentity:
        session, institution_id = self._scope.session, self._scope.institution.id
        return accounts.authenticate_account(session, institution_id, username, password)

    def sign_out(self) -> None:
        """This system has no session of its own."""

    def list_branches(self) -> list[Branch]:
        return branches.list_branches(self._scope)

    def get_item(self, barcode: str) -> Item:
        return items.get_item(self._scope, barcode)

    def get_items(self, barcodes: Collection[str]) -> dict[str, Item]:
        return items.get_items(self._scope, barcodes)

    def get_item_neighbors(self, item: Item) -> ItemNeighbors:
        return shelves.get_item_neighbors(self._scope, item)

    def list_location_items(self, branch_id: str, location: str, cursor: str | None) -> ItemPage:
        return shelves.list_location_items(self._scope, branch_id, location, cursor)

    def list_shelf_items(
        self, start_item: Item, requested_count: int, cursor: str | None
    ) -> ItemPage:
        return shelves.list_shelf_items(self._scope, start_item, requested_count, cursor)

    def change_item_location(self, barcode: str, change: LocationChange) -> Item:
        return item_locations.change_item_location(self._scope, barcode, change)

    def check_in_item(
        self, barcode: str, branch_id: str, interrupted_write: InterruptedWrite | None = None
    ) -> CheckInResult:
        return check_ins.check_in_item(self._scope, barcode, branch_id)

    def clear_missing_status(self, barcode: str) -> Item | None:
        return check_ins.clear_missing_status(self._scope, barcode)

    def get_patron(self, barcode: str) -> Patron:
        return patrons.load_patron(self._scope, barcode).patron

    def create_loan(
        self,
        patron_barcode: str,
        item_barcode: str,
        branch_id: str,
        interrupted_write: InterruptedWrite | None = None,
    ) -> Loan:
        return loans.create_loan(self._scope, patron_barcode, item_barcode, branch_id)

    def list_open_loans(self, patron_barcode: str, item_barcodes: Collection[str]) -> list[Loan]:
        return loans.list_open_loans(self._scope, patron_barcode, item_barcodes)

    def place_hold(self, placement: HoldPlacement) -> Hold:
        return holds.place_hold(self._scope, placement)

    def cancel_hold(self, hold_id: str) -> Hold:
        return holds.cancel_hold(self._scope, hold_id)

    def list_holds_to_pull(self, branch_id: str) -> list[Hold]:
        return holds.list_holds_to_pull(self._scope, branch_id)

    def get_hold_to_pull(self, hold_id: str) -> Hold:
        return holds.get_hold_to_pull(self._scope, hold_id)

    def dismiss_cancelled_hold(self, hold_id: str) -> None:
        holds.dismiss_cancelled_hold(self._scope, hold_id)

    def search_catalog(
        self, query: str, item_format: ItemFormat | None, cursor: str | None
    ) -> CatalogPage:
        return search.search_catalog(self._scope, query, item_format, cursor)

    def get_catalog_record(self, record_id: str) -> CatalogRecordDetail:
        return catalog_records.get_catalog_record(self._scope, record_id)
