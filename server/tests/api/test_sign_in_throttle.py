from datetime import timedelta

import pytest

from stackhand.services import sign_in_throttle
from tests.factories import create_staff_account
from tests.support.api_requests import post_sign_in
from tests.support.concurrency import map_concurrently

# These addresses only label in-process requests.
LIBRARY_ADDRESS = "192.0.2.1"
OTHER_ADDRESSES = ["198.51.100.1", "198.51.100.2", "198.51.100.3"]


@pytest.fixture(autouse=True)
def low_limits(monkeypatch):
    monkeypatch.setattr(sign_in_throttle, "MAX_FAILURES_PER_USER_AND_ADDRESS", 2)
    monkeypatch.setattr(sign_in_throttle, "MAX_FAILURES_PER_USER", 3)
    monkeypatch.setattr(sign_in_throttle, "MAX_FAILURES_PER_ADDRESS", 3)


@pytest.fixture
def attempt_sign_in(session, institution, create_client):
    """Return a function that signs in to one account and returns the HTTP status."""
    account = create_staff_account(session, institution, username="maya")

    def attempt_sign_in(address=LIBRARY_ADDRESS, **fields):
        return post_sign_in(create_client(client=(address, 1)), account, **fields).status_code

    return attempt_sign_in


@pytest.fixture
def exhausted_limit(attempt_sign_in):
    for _ in range(5):
        attempt_sign_in(password="incorrect")


@pytest.mark.usefixtures("exhausted_limit")
@pytest.mark.parametrize("username", ["maya", "MAYA"])
def test_repeated_failures_block_the_correct_password(attempt_sign_in, username):
    assert attempt_sign_in(username=username) == 429


@pytest.mark.usefixtures("exhausted_limit")
def test_limit_ends_after_five_minutes(attempt_sign_in, advance_clock):
    advance_clock(timedelta(minutes=5))

    assert attempt_sign_in() == 200


@pytest.mark.usefixtures("exhausted_limit")
def test_colleague_at_the_same_address_can_sign_in(session, institution, attempt_sign_in):
    colleague = create_staff_account(session, institution)

    assert attempt_sign_in(username=colleague.username) == 200


@pytest.mark.usefixtures("exhausted_limit")
def test_user_can_sign_in_from_another_address(attempt_sign_in):
    assert attempt_sign_in(OTHER_ADDRESSES[0]) == 200


def test_success_resets_the_failure_count(attempt_sign_in):
    attempt_sign_in(password="incorrect")
    attempt_sign_in()
    attempt_sign_in(password="incorrect")

    assert attempt_sign_in() == 200


def test_ipv6_network_counts_as_one_address(attempt_sign_in):
    attempt_sign_in("2001:db8::1", password="incorrect")
    attempt_sign_in("2001:db8::2", password="incorrect")

    assert attempt_sign_in("2001:db8::3") == 429


SPREAD_FAILURES = [
    pytest.param([{"address": address} for address in OTHER_ADDRESSES], id="across addresses"),
    pytest.param([{"username": name} for name in ("a", "b", "c")], id="across usernames"),
]


@pytest.mark.parametrize("failures", SPREAD_FAILURES)
def test_spread_failures_block_a_first_sign_in_from_an_address(attempt_sign_in, failures):
    for fields in failures:
        attempt_sign_in(password="incorrect", **fields)

    assert attempt_sign_in() == 429


@pytest.mark.parametrize("failures", SPREAD_FAILURES)
def test_spread_failures_do_not_block_a_known_address(attempt_sign_in, failures):
    attempt_sign_in()
    for fields in failures:
        attempt_sign_in(password="incorrect", **fields)

    assert attempt_sign_in() == 200


def test_concurrent_failures_reveal_no_more_results_than_the_limit(attempt_sign_in):
    statuses = map_concurrently(lambda _: attempt_sign_in(password="incorrect"), range(8))

    assert sorted(statuses) == [401] * 2 + [429] * 6


def test_concurrent_correct_sign_ins_are_not_limited(attempt_sign_in):
    assert map_concurrently(lambda _: attempt_sign_in(), range(8)) == [200] * 8
