"""The library system of an institution that runs Koha 26.11 or later."""

from collections.abc import Collection

from sqlmodel import Session

from stackhand.errors import OperationUnsupportedError
from stackhand.library_systems.base import InterruptedWrite, ItemPage, LibrarySystem, StaffIdentity
from stackhand.library_systems.koha import (
    authentication,
    catalog_records,
    check_ins,
    item_edits,
    items,
    loans,
    patrons,
    pull_lists,
    queue_entries,
    search,
    shelves,
)
from stackhand.library_systems.koha.client import KohaClient, KohaSession
from stackhand.library_systems.koha.code_tables import CodeTables
from stackhand.library_systems.koha.scope import KohaScope
from stackhand.models.institution import InstitutionRow
from stackhand.schemas.branches import Branch
from stackhand.schemas.catalog import CatalogPage, CatalogRecordDetail
from stackhand.schemas.check_ins import CheckInResult
from stackhand.schemas.holds import Hold, HoldPlacement
from stackhand.schemas.items import Item, ItemFormat, ItemNeighbors, LocationChange
from stackhand.schemas.loans import Loan
from stackhand.schemas.patrons import Patron


class KohaLibrarySystem(LibrarySystem):
    """Serves one request from the phone: the deadline of all its calls starts at construction."""

    is_remote = True

    def __init__(
        self, session: Session, institution: InstitutionRow, system_session: str | None
    ) -> None:
        koha_session = (
            KohaSession.model_validate_json(system_session) if system_session else KohaSession()
        )
        client = KohaClient(session, institution, koha_session)
        self._scope = KohaScope(session, institution, client, CodeTables(client))

    def sign_in(self, username: str, password: str) -> StaffIdentity:
        return authentication.sign_in(self._scope.client, username, password)

    def sign_out(self) -> None:
        authentication.sign_out(self._scope.client)

    def list_branches(self) -> list[Branch]:
        return self._scope.codes.list_branches()

    def get_item(self, barcode: str) -> Item:
        return items.get_item(self._scope, barcode)

    def get_items(self, barcodes: Collection[str]) -> dict[str, Item]:
        return items.get_items(self._scope, barcodes)

    def get_item_neighbors(self, item: Item) -> ItemNeighbors:
        return shelves.get_item_neighbors(self._scope, item.barcode)

    def list_location_items(self, branch_id: str, location: str, cursor: str | None) -> ItemPage:
        return shelves.list_location_items(self._scope, branch_id, location, cursor)

    def list_shelf_items(
        self, start_item: Item, requested_count: int, cursor: str | None
    ) -> ItemPage:
        return shelves.list_shelf_items(self._scope, start_item.barcode, requested_count, cursor)

    def change_item_location(self, barcode: str, change: LocationChange) -> Item:
        return item_edits.change_item_location(self._scope, barcode, change)

    def check_in_item(
        self, barcode: str, branch_id: str, interrupted_write: InterruptedWrite | None = None
    ) -> CheckInResult:
        return check_ins.check_in_item(self._scope, barcode, branch_id, interrupted_write)

    def clear_missing_status(self, barcode: str) -> Item | None:
        return item_edits.clear_missing_status(self._scope, barcode)

    def get_patron(self, barcode: str) -> Patron:
        return patrons.get_patron(self._scope.client, barcode)

    def create_loan(
        self,
        patron_barcode: str,
        item_barcode: str,
        branch_id: str,
        interrupted_write: InterruptedWrite | None = None,
    ) -> Loan:
        return loans.create_loan(
            self._scope, patron_barcode, item_barcode, branch_id, interrupted_write
        )

    def list_open_loans(self, patron_barcode: str, item_barcodes: Collection[str]) -> list[Loan]:
        return loans.list_open_loans(self._scope, patron_barcode, item_barcodes)

    def place_hold(self, placement: HoldPlacement) -> Hold:
        raise OperationUnsupportedError("Holds are placed in Koha")

    def cancel_hold(self, hold_id: str) -> Hold:
        raise OperationUnsupportedError("Holds are cancelled in Koha")

    def list_holds_to_pull(self, branch_id: str) -> list[Hold]:
        return pull_lists.list_holds_to_pull(self._scope, branch_id)

    def get_hold_to_pull(self, hold_id: str) -> Hold:
        return queue_entries.get_hold_to_pull(self._scope, hold_id)

    def dismiss_cancelled_hold(self, hold_id: str) -> None:
        queue_entries.dismiss_cancelled_hold(self._scope, hold_id)

    def search_catalog(
        self, query: str, item_format: ItemFormat | None, cursor: str | None
    ) -> CatalogPage:
        return search.search_catalog(self._scope, query, item_format, cursor)

    def get_catalog_record(self, record_id: str) -> CatalogRecordDetail:
        return catalog_records.get_catalog_record(self._scope, record_id)
