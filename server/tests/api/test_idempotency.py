from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Event
from unittest.mock import DEFAULT, Mock

import pytest

from stackhand.database import get_engine
from stackhand.errors import LibrarySystemUnavailableError, TokenExpiredError
from stackhand.library_systems.builtin.accounts import Role
from stackhand.library_systems.builtin.system import BuiltinLibrarySystem
from stackhand.models.idempotency_key import IdempotencyKeyRow
from stackhand.schemas.items import ItemStatus
from tests.factories import create_item, create_loan
from tests.support.api_requests import get_error, post_check_in, post_loan
from tests.support.concurrency import TIMEOUT_SECONDS, map_concurrently, wait_until
from tests.support.postgres import count_rows


@pytest.fixture(params=["local", "remote"])
def any_system(request):
    if request.param == "remote":
        request.getfixturevalue("remote_system")


@pytest.fixture
def lost_item(session, branch):
    return create_item(session, branch, status=ItemStatus.LOST)


@pytest.fixture
def remote_check_in(remote_system, monkeypatch):
    """A spy on `check_in_item`. Its last argument is the interrupted write."""
    spy = Mock(wraps=BuiltinLibrarySystem.check_in_item)
    monkeypatch.setattr(BuiltinLibrarySystem, "check_in_item", lambda *arguments: spy(*arguments))
    return spy


@pytest.mark.usefixtures("any_system")
class TestAnySystem:
    def test_repeat_returns_the_first_response(self, staff_client, lost_item):
        first = post_check_in(staff_client, lost_item, "key")

        repeat = post_check_in(staff_client, lost_item, "key")

        assert (repeat.status_code, repeat.json()) == (200, first.json())

    def test_repeated_check_in_keeps_a_later_loan(self, session, staff_client, item, patron):
        post_check_in(staff_client, item, "key")
        create_loan(session, item, patron)

        post_check_in(staff_client, item, "key")

        assert staff_client.get(f"/items/{item.barcode}").json()["status"] == "checkedOut"

    def test_repeat_returns_the_first_refusal(self, session, staff_client, item, patron):
        create_loan(session, item, patron)
        post_loan(staff_client, item, patron, "key")
        post_check_in(staff_client, item)

        repeat = post_loan(staff_client, item, patron, "key")

        assert get_error(repeat) == (409, "item_on_loan_to_patron")

    def test_concurrent_repeats_return_one_response(self, staff_client, item, patron):
        responses = map_concurrently(
            lambda key: post_loan(staff_client, item, patron, key), ["key"] * 8
        )

        outcomes = {(response.status_code, response.text) for response in responses}
        assert outcomes == {(201, responses[0].text)}

    def test_key_of_another_request_is_refused(self, staff_client, item, lost_item):
        post_check_in(staff_client, item, "key")

        response = post_check_in(staff_client, lost_item, "key")

        assert get_error(response) == (422, "idempotency_key_reused")
        assert staff_client.get(f"/items/{lost_item.barcode}").json()["status"] == "lost"

    def test_keys_belong_to_one_user(self, staff_client, sign_in, item, lost_item):
        post_check_in(sign_in(Role.CIRCULATION), item, "key")

        assert post_check_in(staff_client, lost_item, "key").status_code == 200

    def test_requests_without_a_key_are_independent(self, staff_client, lost_item):
        post_check_in(staff_client, lost_item)

        assert post_check_in(staff_client, lost_item).json()["clearedStatus"] is None


class TestRemoteSystem:
    def test_first_attempt_has_no_interrupted_write(self, staff_client, item, remote_check_in):
        post_check_in(staff_client, item, "key")

        assert remote_check_in.call_args.args[-1] is None

    def test_key_is_committed_before_the_write(self, staff_client, item, remote_check_in):
        observed = {}

        def observe_database(*_arguments):
            observed["used_connection_count"] = get_engine().pool.checkedout()
            observed["key_count"] = count_rows(IdempotencyKeyRow)
            return DEFAULT

        remote_check_in.side_effect = observe_database

        post_check_in(staff_client, item, "key")

        assert observed == {"used_connection_count": 0, "key_count": 1}

    @pytest.mark.parametrize(
        "error", [LibrarySystemUnavailableError, TokenExpiredError, RuntimeError]
    )
    def test_failure_is_not_stored(self, staff_client, item, remote_check_in, error):
        remote_check_in.side_effect = [error("first attempt"), DEFAULT]
        post_check_in(staff_client, item, "key")

        assert post_check_in(staff_client, item, "key").status_code == 200

    def test_retry_receives_the_status_before_the_first_attempt(
        self, session, staff_client, lost_item, remote_check_in
    ):
        remote_check_in.side_effect = [LibrarySystemUnavailableError("response lost"), DEFAULT]
        post_check_in(staff_client, lost_item, "key")
        lost_item.status = ItemStatus.AVAILABLE
        session.commit()

        post_check_in(staff_client, lost_item, "key")

        assert remote_check_in.call_args.args[-1].prior_item_status is ItemStatus.LOST

    def test_retry_takes_over_an_expired_lease(
        self, staff_client, item, remote_check_in, advance_clock
    ):
        retry_finished = Event()

        def block_first_attempt(*_arguments):
            if remote_check_in.call_count == 1:
                retry_finished.wait(TIMEOUT_SECONDS)
            return DEFAULT

        remote_check_in.side_effect = block_first_attempt
        with ThreadPoolExecutor() as executor:
            executor.submit(post_check_in, staff_client, item, "key")
            wait_until(lambda: remote_check_in.called)
            advance_clock(timedelta(seconds=31))

            retry = post_check_in(staff_client, item, "key")
            retry_finished.set()

        assert retry.status_code == 200
