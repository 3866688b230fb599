from concurrent.futures import ThreadPoolExecutor, as_completed
from threading import Event

import pytest

from stackhand.errors import LibrarySystemTimeoutError
from stackhand.library_systems.koha.connection import MAX_RUNNING_CALL_COUNT, MAX_WAITING_CALL_COUNT
from tests.library_systems.koha.koha_mock import build_list_response
from tests.library_systems.koha.payloads import LIBRARIES
from tests.support.concurrency import TIMEOUT_SECONDS

DEADLINE_SETTING = "stackhand.library_systems.koha.client.DEADLINE_SECONDS"
ADMITTED_REQUEST_COUNT = MAX_RUNNING_CALL_COUNT + MAX_WAITING_CALL_COUNT


@pytest.fixture
def release_event(staff_client, koha):
    """Koha does not list libraries for `staff_client` until this event is set."""
    release_event = Event()

    def respond_after_release(request):
        if request.headers["cookie"] == "CGISESSID=session-of-desk":
            release_event.wait(TIMEOUT_SECONDS)
        return build_list_response(LIBRARIES)

    koha.router.get("/api/v1/libraries").mock(side_effect=respond_after_release)
    yield release_event
    release_event.set()


@pytest.fixture
def other_client(sign_in, create_koha_institution):
    return sign_in(username="other", institution=create_koha_institution("midway"))


@pytest.fixture
def lookups(staff_client, other_client, release_event, monkeypatch):
    """Futures of one lookup more than the limit, after the first of them has completed."""
    monkeypatch.setattr(DEADLINE_SETTING, TIMEOUT_SECONDS)
    request_count = ADMITTED_REQUEST_COUNT + 1
    with ThreadPoolExecutor(request_count) as executor:
        futures = [executor.submit(staff_client.get, "/branches") for _ in range(request_count)]
        next(as_completed(futures))
        yield futures
        release_event.set()


def test_request_beyond_limit_fails_while_admitted_requests_succeed(lookups, release_event):
    release_event.set()

    statuses = sorted(lookup.result().status_code for lookup in lookups)

    assert statuses == [200] * ADMITTED_REQUEST_COUNT + [504]


def test_slow_koha_does_not_delay_other_institution(lookups, other_client):
    response = other_client.get("/branches")

    assert response.status_code == 200
    assert sum(not lookup.done() for lookup in lookups) == ADMITTED_REQUEST_COUNT


@pytest.mark.usefixtures("release_event")
def test_request_ends_at_deadline_while_koha_is_still_working(staff_client, monkeypatch):
    monkeypatch.setattr(DEADLINE_SETTING, 0.1)

    response = staff_client.get("/branches")

    assert (response.status_code, response.json()["code"]) == (504, "library_system_timeout")


def test_no_call_starts_after_deadline(create_system, koha, monkeypatch):
    monkeypatch.setattr(DEADLINE_SETTING, 0)

    with pytest.raises(LibrarySystemTimeoutError):
        create_system().list_branches()

    assert koha.list_requests() == []
