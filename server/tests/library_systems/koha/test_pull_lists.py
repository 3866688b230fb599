import secrets
from datetime import timedelta

import httpx
import pytest
from pydantic import SecretStr
from sqlmodel import select

from stackhand import errors
from stackhand.library_systems.koha.queue_entries import RETENTION
from stackhand.library_systems.koha.tables import QueueEntryRow
from stackhand.schemas.holds import HoldPlacement
from stackhand.settings import get_settings
from tests.library_systems.koha.koha_mock import build_list_response
from tests.library_systems.koha.payloads import (
    BARCODE,
    CARD_NUMBER,
    build_item,
    build_items,
    build_patron_hold,
    build_queue_entry,
)


@pytest.fixture
def hold(system, koha):
    koha.set_rows("/holds/queue", build_queue_entry())
    return system.list_holds_to_pull("CPL")[0]


@pytest.fixture
def cancelled_hold(system, koha, hold):
    koha.clear_queue()
    return system.list_holds_to_pull("CPL")[0]


@pytest.mark.parametrize(
    ("item_level", "hold_type"), [(False, "standard"), (True, "specialRequest")]
)
def test_queue_entry_becomes_hold(system, koha, item_level, hold_type):
    koha.set_rows("/holds/queue", build_queue_entry(item_level=item_level, notes="Large print"))

    [hold] = system.list_holds_to_pull("CPL")

    assert (hold.item_barcode, hold.destination) == (BARCODE, "Midway")
    assert (hold.hold_type, hold.staff_note) == (hold_type, "Large print")


def test_refresh_updates_hold_under_same_id(system, koha, hold):
    koha.set_rows("/holds/queue", build_queue_entry(pickup_library_id="CPL"))
    koha.set_items(build_item(location="DISPLAY"))

    [updated_hold] = system.list_holds_to_pull("CPL")

    assert (updated_hold.id, updated_hold.destination) == (hold.id, "Centerville")
    assert updated_hold.item.effective_location == "On display"


def test_refresh_keeps_stored_item_if_koha_reports_no_change(system, koha, hold):
    koha.set_items()

    assert system.list_holds_to_pull("CPL") == [hold]
    assert "me.timestamp" in koha.get_last_item_conditions()[-1]


def test_hold_keeps_id_across_queue_rebuild(system, koha, hold):
    koha.clear_queue(patron_holds=[build_patron_hold()])
    system.list_holds_to_pull("CPL")
    koha.set_rows("/holds/queue", build_queue_entry())

    assert system.list_holds_to_pull("CPL") == [hold]


def test_retry_after_timeout_reads_only_remaining_items(create_system, koha):
    koha.set_rows("/holds/queue", *(build_queue_entry(item_id=index + 1) for index in range(101)))
    koha.items_route.mock(side_effect=[build_list_response(build_items(100)), httpx.ReadTimeout])
    with pytest.raises(errors.LibrarySystemTimeoutError):
        create_system().list_holds_to_pull("CPL")
    koha.set_item_results([build_item(101)], [])

    assert len(create_system().list_holds_to_pull("CPL")) == 101


def test_hold_is_listed_once_after_secret_key_change(system, hold, monkeypatch):
    monkeypatch.setattr(get_settings(), "secret_key", SecretStr(secrets.token_urlsafe(32)))

    assert [new_hold.item for new_hold in system.list_holds_to_pull("CPL")] == [hold.item]


def test_pull_list_rejects_unknown_branch(system):
    with pytest.raises(errors.BranchNotFoundError):
        system.list_holds_to_pull("XYZ")


def test_hold_of_other_institution_is_not_found(create_system, create_koha_institution, hold):
    other_system = create_system(create_koha_institution("midway"))

    with pytest.raises(errors.HoldNotFoundError):
        other_system.get_hold_to_pull(hold.id)


def test_cancelled_hold_stays_listed(system, cancelled_hold):
    assert system.list_holds_to_pull("CPL") == [cancelled_hold]


def test_dismissed_hold_leaves_list(system, cancelled_hold):
    system.dismiss_cancelled_hold(cancelled_hold.id)

    assert system.list_holds_to_pull("CPL") == []
    with pytest.raises(errors.HoldClosedError):
        system.get_hold_to_pull(cancelled_hold.id)


def test_dismissing_open_hold_changes_nothing(system, hold):
    system.dismiss_cancelled_hold(hold.id)

    assert system.get_hold_to_pull(hold.id) == hold


def test_hold_placed_again_has_new_id(system, koha, cancelled_hold):
    system.dismiss_cancelled_hold(cancelled_hold.id)
    koha.set_rows("/holds/queue", build_queue_entry())

    [new_hold] = system.list_holds_to_pull("CPL")

    assert new_hold.id != cancelled_hold.id


def test_patron_id_is_encrypted_in_database(system, koha, session):
    koha.set_rows("/holds/queue", build_queue_entry(patron_id=918273645))

    system.list_holds_to_pull("CPL")

    assert "918273645" not in session.exec(select(QueueEntryRow)).one().model_dump_json()


def test_cancelled_hold_keeps_no_patron_reference(session, cancelled_hold):
    row = session.get(QueueEntryRow, cancelled_hold.id)

    assert (row.fingerprint, row.encrypted_entry) == (None, None)


def test_closed_hold_is_deleted_after_retention(system, session, cancelled_hold, advance_clock):
    system.dismiss_cancelled_hold(cancelled_hold.id)
    advance_clock(RETENTION + timedelta(minutes=1))

    system.list_holds_to_pull("CPL")

    assert session.exec(select(QueueEntryRow)).all() == []


def test_placing_hold_is_unsupported(system):
    placement = HoldPlacement(
        item_barcode=BARCODE, patron_barcode=CARD_NUMBER, pickup_branch_id="CPL"
    )

    with pytest.raises(errors.OperationUnsupportedError):
        system.place_hold(placement)


def test_cancelling_hold_is_unsupported(system, hold):
    with pytest.raises(errors.OperationUnsupportedError):
        system.cancel_hold(hold.id)
