"""Create one library: `python -m dev.seed.create_library`.

Reads a LibraryDescription from standard input and prints a CreatedLibrary, both as JSON.
"""

import sys
from collections.abc import Iterable, Iterator
from datetime import UTC, datetime

from pydantic.alias_generators import to_snake
from sqlmodel import Session, update

from dev.seed.descriptions import CreatedLibrary, Description, HoldDescription, LibraryDescription
from stackhand.database import get_engine
from stackhand.library_systems.builtin.accounts import create_account
from stackhand.library_systems.builtin.importers.items import import_items
from stackhand.library_systems.builtin.importers.locations import LocationRegistry
from stackhand.library_systems.builtin.importers.patrons import import_patrons
from stackhand.library_systems.builtin.importers.readers.source import SourceRow
from stackhand.library_systems.builtin.system import BuiltinLibrarySystem
from stackhand.library_systems.builtin.tables import PatronRow, StaffAccountRow
from stackhand.models.hold_mark import HoldMarkRow
from stackhand.models.institution import InstitutionRow
from stackhand.schemas.holds import HoldPlacement
from stackhand.schemas.institutions import InstitutionCreation
from stackhand.services import institutions
from stackhand.services.circulation_groups import create_circulation_group


def create_library(library: LibraryDescription) -> CreatedLibrary:
    # The services' commits do not end the connection's transaction, so a failure leaves nothing.
    with get_engine().begin() as connection, Session(connection, expire_on_commit=False) as session:
        institution = _create_institution(session, library)
        _import_items_and_patrons(session, library)
        locations = LocationRegistry(session, library.id)
        accounts = _create_accounts(session, library, locations)
        system = BuiltinLibrarySystem(session, institution)

        for loan in library.loans:
            branch_id = system.get_item(loan.item_barcode).branch_id
            system.create_loan(loan.patron_barcode, loan.item_barcode, branch_id)
        # Blocks follow the loans, because a blocked patron cannot borrow.
        _block_patrons(session, library)

        hold_ids = [_place_hold(system, locations, hold) for hold in library.holds]
        for hold, hold_id in zip(library.holds, hold_ids, strict=True):
            if hold.pulled_by:
                session.add(_build_pulled_mark(hold_id, accounts[hold.pulled_by]))
        session.flush()

        branch_ids = {branch.name: branch.id for branch in system.list_branches()}
        return CreatedLibrary(branch_ids=branch_ids, hold_ids=hold_ids)


def _create_institution(session: Session, library: LibraryDescription) -> InstitutionRow:
    creation = InstitutionCreation(id=library.id, name=library.name, time_zone=library.time_zone)
    institution = institutions.create_institution(session, creation)
    institutions.set_loan_period(session, library.id, library.loan_period_days)
    if library.activated:
        institutions.activate_institution(session, library.id)
    for name in library.circulation_groups:
        create_circulation_group(session, library.id, name)
    return institution


def _import_items_and_patrons(session: Session, library: LibraryDescription) -> None:
    summaries = {
        "items": import_items(session, library.id, _build_rows(library.items)),
        "patrons": import_patrons(session, library.id, _build_rows(library.patrons)),
    }
    for kind, summary in summaries.items():
        if problems := summary.skipped_rows or summary.warnings:
            raise ValueError(f"library {library.id!r} has invalid {kind}: {problems}")


def _build_rows(descriptions: Iterable[Description]) -> Iterator[SourceRow]:
    for row_number, description in enumerate(descriptions, start=1):
        fields = description.model_dump(by_alias=True, exclude_none=True, exclude={"block_reason"})
        yield SourceRow(row_number, {to_snake(name): str(value) for name, value in fields.items()})


def _block_patrons(session: Session, library: LibraryDescription) -> None:
    for patron in library.patrons:
        statement = update(PatronRow).filter_by(institution_id=library.id, barcode=patron.barcode)
        session.exec(statement.values(block_reason=patron.block_reason))


def _create_accounts(
    session: Session, library: LibraryDescription, locations: LocationRegistry
) -> dict[str, StaffAccountRow]:
    return {
        staff.username: create_account(
            session,
            library.id,
            staff.username,
            staff.password,
            staff.roles,
            staff.display_name,
            locations.resolve_branch_id(staff.branch) if staff.branch else None,
        )
        for staff in library.staff
    }


def _place_hold(
    system: BuiltinLibrarySystem, locations: LocationRegistry, hold: HoldDescription
) -> str:
    pickup_branch_id = str(locations.resolve_branch_id(hold.pickup_branch))
    placement = HoldPlacement(pickup_branch_id=pickup_branch_id, **hold.model_dump())
    hold_id = system.place_hold(placement).id
    if hold.cancelled:
        system.cancel_hold(hold_id)
    return hold_id


def _build_pulled_mark(hold_id: str, account: StaffAccountRow) -> HoldMarkRow:
    return HoldMarkRow(
        institution_id=account.institution_id,
        hold_id=hold_id,
        pulled_at=datetime.now(UTC),
        pulled_by_user_id=str(account.id),
        pulled_by_name=account.display_name,
    )


if __name__ == "__main__":
    description = LibraryDescription.model_validate_json(sys.stdin.buffer.read())
    print(create_library(description).model_dump_json(by_alias=True))
