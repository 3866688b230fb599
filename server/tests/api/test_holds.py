import pytest

from stackhand.library_systems.builtin.accounts import Role
from stackhand.services.circulation_groups import create_circulation_group, delete_circulation_group
from tests.factories import create_branch, create_hold
from tests.support.api_requests import get_error, get_pull_list, post_check_in, post_hold, post_loan
from tests.support.concurrency import map_concurrently


@pytest.fixture
def hold_path(session, item, patron):
    return f"/holds/{create_hold(session, item, patron).id}"


@pytest.fixture
def colleague_client(sign_in):
    return sign_in(Role.CIRCULATION, display_name="Tom Weber")


@pytest.fixture
def group(session, institution):
    return create_circulation_group(session, institution.id, "Couriers")


def post_forwarding(client, hold_path, group):
    return client.post(f"{hold_path}/forward", json={"circulationGroupId": group.id})


def test_colleague_sees_a_pulled_mark(staff_client, colleague_client, branch, hold_path):
    staff_client.post(f"{hold_path}/pulled")

    [hold] = get_pull_list(colleague_client, branch)

    assert (hold["pulled"], hold["pulledByName"]) == (True, "Maya Chen")


def test_second_user_receives_the_first_mark(staff_client, colleague_client, hold_path):
    first = staff_client.post(f"{hold_path}/pulled")

    second = colleague_client.post(f"{hold_path}/pulled")

    assert (second.status_code, second.json()) == (200, first.json())


def test_concurrent_pulls_store_one_mark(staff_client, colleague_client, hold_path):
    clients = [staff_client, colleague_client] * 4

    holds = map_concurrently(lambda client: client.post(f"{hold_path}/pulled").json(), clients)

    assert len({(hold["pulledByUserId"], hold["pulledAt"]) for hold in holds}) == 1


def test_undo_lets_a_colleague_pull(staff_client, colleague_client, hold_path):
    staff_client.post(f"{hold_path}/pulled")

    staff_client.delete(f"{hold_path}/pulled")

    assert colleague_client.post(f"{hold_path}/pulled").json()["pulledByName"] == "Tom Weber"


def test_undo_keeps_the_mark_of_another_user(staff_client, colleague_client, hold_path):
    staff_client.post(f"{hold_path}/pulled")

    assert colleague_client.delete(f"{hold_path}/pulled").json()["pulledByName"] == "Maya Chen"


def test_undo_without_a_mark_succeeds(staff_client, hold_path):
    assert staff_client.delete(f"{hold_path}/pulled").json()["pulled"] is False


def test_hold_that_left_the_list_cannot_be_pulled(staff_client, item, hold_path):
    post_check_in(staff_client, item)

    assert get_error(staff_client.post(f"{hold_path}/pulled")) == (409, "hold_closed")


def test_forwarding_sets_the_group_and_keeps_the_mark(staff_client, branch, hold_path, group):
    staff_client.post(f"{hold_path}/pulled")

    post_forwarding(staff_client, hold_path, group)

    [hold] = get_pull_list(staff_client, branch)
    assert (hold["circulationGroupId"], hold["circulationGroupName"]) == (group.id, "Couriers")
    assert hold["pulled"] is True


def test_group_of_another_institution_is_refused(
    session, staff_client, other_institution, hold_path
):
    group = create_circulation_group(session, other_institution.id, "Couriers")

    response = post_forwarding(staff_client, hold_path, group)

    assert get_error(response) == (422, "unknown_circulation_group")


def test_hold_of_a_deleted_group_stays_listed(session, staff_client, branch, hold_path, group):
    post_forwarding(staff_client, hold_path, group)

    delete_circulation_group(session, group.institution_id, group.name)

    assert get_pull_list(staff_client, branch)[0]["circulationGroupId"] is None


def test_cancelled_hold_can_still_be_marked(staff_client, hold_path):
    staff_client.delete(hold_path)

    hold = staff_client.post(f"{hold_path}/pulled").json()

    assert (hold["cancelled"], hold["pulled"]) == (True, True)


def test_dismissal_is_idempotent(staff_client, branch, hold_path):
    staff_client.delete(hold_path)

    statuses = [staff_client.post(f"{hold_path}/dismissed").status_code for _ in range(2)]

    assert (statuses, get_pull_list(staff_client, branch)) == ([204, 204], [])


def test_hold_lifecycle_from_placement_to_loan(
    session, staff_client, institution, branch, item, patron
):
    pickup_branch_id = str(create_branch(session, institution).id)

    def get_state():
        """Return the item's status, its open hold flag, and the pull list's marks."""
        stored = staff_client.get(f"/items/{item.barcode}").json()
        marks = [hold["pulled"] for hold in get_pull_list(staff_client, branch)]
        return stored["status"], stored["hasOpenHold"], marks

    hold = post_hold(staff_client, item, patron, pickupBranchId=pickup_branch_id).json()
    assert get_state() == ("available", True, [False])

    staff_client.post(f"/holds/{hold['id']}/pulled")
    assert get_state() == ("available", True, [True])

    post_check_in(staff_client, item)
    assert get_state() == ("inTransit", True, [])

    post_check_in(staff_client, item, branchId=pickup_branch_id)
    assert get_state() == ("onHoldShelf", True, [])

    post_loan(staff_client, item, patron, branchId=pickup_branch_id)
    assert get_state() == ("checkedOut", False, [])
