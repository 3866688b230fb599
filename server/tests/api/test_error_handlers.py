from unittest.mock import Mock

import pytest

from stackhand.library_systems.builtin.system import BuiltinLibrarySystem
from tests.support.api_requests import get_error
from tests.support.postgres import drop_database_connections, simulate_database_outage


@pytest.mark.parametrize(
    ("method", "path", "expected"),
    [("GET", "/unknown", (404, "not_found")), ("DELETE", "/health", (405, "invalid_request"))],
)
def test_routing_error_is_an_error_response(client, method, path, expected):
    assert get_error(client.request(method, path)) == expected


@pytest.mark.parametrize("content", [b"{", b"\xff", b"[" * 100_000], ids=["JSON", "UTF-8", "depth"])
def test_malformed_body_is_an_invalid_request(client, content):
    headers = {"Content-Type": "application/json"}

    response = client.post("/auth/sign-in", content=content, headers=headers)

    assert response.json()["code"] == "invalid_request"


def test_validation_error_names_the_field_but_no_value(client):
    response = client.post("/auth/sign-in", json={"username": "maya", "password": "secret"})

    assert response.json() == {
        "code": "invalid_request",
        "message": "body.institutionId: Field required",
    }


def test_unhandled_exception_reveals_only_the_request_id(staff_client, monkeypatch):
    monkeypatch.setattr(BuiltinLibrarySystem, "list_branches", Mock(side_effect=KeyError("secret")))

    response = staff_client.get("/branches")

    assert get_error(response) == (500, "internal_error")
    assert response.json()["message"] == f"Request {response.headers['X-Request-Id']} failed"


def test_database_outage_is_a_503_until_it_ends(client):
    with simulate_database_outage():
        assert get_error(client.get("/health")) == (503, "service_unavailable")

    assert client.get("/health").json() == {"status": "ok"}


def test_dropped_idle_connections_fail_no_request(staff_client):
    drop_database_connections()

    assert staff_client.get("/branches").status_code == 200
