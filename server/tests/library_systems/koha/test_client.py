import httpx
import pytest

from stackhand.database import get_engine
from tests.library_systems.koha.koha_mock import build_list_response
from tests.library_systems.koha.payloads import CARD_NUMBER, build_patron

UNAVAILABLE = (502, "library_system_unavailable")


@pytest.mark.parametrize(
    ("outcome", "expected"),
    [
        (httpx.Response(401, json={"error": "Session has been expired."}), (401, "token_expired")),
        (
            httpx.Response(403, json={"required_permissions": {"catalogue": "1"}}),
            (403, "permission_denied"),
        ),
        (httpx.Response(403, html="<h1>Blocked by firewall</h1>"), UNAVAILABLE),
        (httpx.Response(503, html="<h1>Maintenance</h1>"), UNAVAILABLE),
        (httpx.Response(200, html="<h1>Domain for sale</h1>"), UNAVAILABLE),
        (httpx.Response(200, json=[{"library_id": "CPL"}]), UNAVAILABLE),
        (httpx.ConnectError("connection refused"), UNAVAILABLE),
        (httpx.ReadTimeout("timed out"), (504, "library_system_timeout")),
    ],
)
def test_koha_failure_becomes_typed_error(staff_client, koha, outcome, expected):
    koha.router.get("/api/v1/libraries").mock(side_effect=[outcome])

    response = staff_client.get("/branches")

    assert (response.status_code, response.json()["code"]) == expected


def test_call_identifies_stackhand_and_accepts_compression(system, koha):
    system.list_branches()

    headers = koha.list_requests()[0].headers
    assert (headers["user-agent"], headers["accept-encoding"]) == ("Stackhand", "gzip")


def test_redirect_is_not_followed(staff_client, koha):
    koha.router.get("/api/v1/libraries").respond(307, headers={"location": "https://other.example"})

    response = staff_client.get("/branches")

    assert (response.status_code, response.json()["code"]) == UNAVAILABLE
    assert {request.url.host for request in koha.list_requests()} == {"koha.example"}


def test_error_for_invalid_response_names_field_without_its_value(staff_client, koha):
    koha.set_rows("/patrons", build_patron(surname=["Varga"]))

    message = staff_client.get(f"/patrons/{CARD_NUMBER}").json()["message"]

    assert "surname" in message
    assert "Varga" not in message


def test_no_database_connection_is_held_during_call(staff_client, koha):
    connection_counts = []

    def record_connection_count(request):
        connection_counts.append(get_engine().pool.checkedout())
        return build_list_response([])

    koha.router.get("/api/v1/libraries").mock(side_effect=record_connection_count)

    staff_client.get("/branches")

    assert connection_counts == [0]
