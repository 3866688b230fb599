import pytest

from stackhand.errors import (
    BranchNotFoundError,
    HoldNotFoundError,
    InvalidCredentialsError,
    ItemNotFoundError,
    NotFoundError,
    PatronNotFoundError,
)
from stackhand.library_systems.builtin.system import BuiltinLibrarySystem
from tests.factories import (
    STAFF_PASSWORD,
    create_branch,
    create_hold,
    create_item,
    create_staff_account,
)


@pytest.fixture
def other_system(session, other_institution):
    return BuiltinLibrarySystem(session, other_institution)


def test_item_of_another_institution_is_not_found(other_system, item):
    with pytest.raises(ItemNotFoundError):
        other_system.get_item(item.barcode)


def test_batch_lookup_omits_another_institution(other_system, item):
    assert other_system.get_items([item.barcode]) == {}


def test_patron_of_another_institution_is_not_found(other_system, patron):
    with pytest.raises(PatronNotFoundError):
        other_system.get_patron(patron.barcode)


def test_branch_of_another_institution_is_not_found(other_system, branch):
    with pytest.raises(BranchNotFoundError):
        other_system.list_location_items(str(branch.id), "Stacks", None)


def test_branch_list_omits_another_institution(other_system, branch):
    assert other_system.list_branches() == []


@pytest.mark.parametrize(
    "method_name", ["cancel_hold", "get_hold_to_pull", "dismiss_cancelled_hold"]
)
def test_hold_of_another_institution_is_not_found(session, other_system, item, patron, method_name):
    hold = create_hold(session, item, patron)

    with pytest.raises(HoldNotFoundError):
        getattr(other_system, method_name)(str(hold.id))


def test_record_of_another_institution_is_not_found(other_system, item):
    with pytest.raises(NotFoundError):
        other_system.get_catalog_record(str(item.catalog_record_id))


@pytest.mark.parametrize("field_name", ["title", "barcode", "call_number"])
def test_search_omits_another_institution(other_system, item, field_name):
    assert other_system.search_catalog(getattr(item, field_name), None, None).total_count == 0


def test_account_of_another_institution_cannot_sign_in(session, institution, other_system):
    account = create_staff_account(session, institution)

    with pytest.raises(InvalidCredentialsError):
        other_system.sign_in(account.username, STAFF_PASSWORD)


def test_check_in_ignores_same_barcode_at_another_institution(
    session, system, other_system, other_institution, branch
):
    other_branch = create_branch(session, other_institution)
    for item_branch in [branch, other_branch]:
        create_item(session, item_branch, barcode="1", status="lost")

    other_system.check_in_item("1", str(other_branch.id))

    assert system.get_item("1").status == "lost"
