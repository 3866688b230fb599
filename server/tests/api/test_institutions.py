import pytest

from stackhand.models.institution import InstitutionRow
from stackhand.services.institutions import activate_institution, get_institution
from tests.support.api_requests import get_error
from tests.support.postgres import count_rows

APPLICATION = {
    "name": "Bibliothèque de Montréal",
    "contactEmail": "accueil@example.org",
    "librarySystem": "koha",
    "systemBaseUrl": "https://koha.example.org/",
    "timeZone": "America/Toronto",
}


def post_application(client, **fields):
    return client.post("/institutions", json=APPLICATION | fields)


def list_names(client, **parameters):
    return [row["name"] for row in client.get("/institutions", params=parameters).json()]


@pytest.mark.usefixtures("institution", "other_institution")
def test_list_is_sorted_by_name(client):
    assert list_names(client, activated=True, q="") == ["Hillcrest Library", "Riverside Library"]


@pytest.mark.usefixtures("institution")
def test_list_has_only_public_fields(client):
    [listed] = client.get("/institutions").json()

    assert listed.keys() == {"id", "name", "activated", "activatedAt"}


@pytest.mark.parametrize("activated", [True, False])
def test_applicant_is_not_listed(client, activated):
    post_application(client).raise_for_status()

    assert list_names(client, activated=activated) == []


@pytest.mark.usefixtures("institution")
@pytest.mark.parametrize("query", ["montreal", "BIBLIOTHÈQUE", "montr biblio"])
def test_search_ignores_case_accents_and_word_order(session, client, query):
    activate_institution(session, post_application(client).json()["id"])

    assert list_names(client, q=query) == [APPLICATION["name"]]


def test_application_stores_the_details_for_the_operator(session, client):
    institution_id = post_application(client).json()["id"]

    row = get_institution(session, institution_id)
    assert institution_id.startswith("bibliotheque-de-montreal-")
    assert (row.contact_email, row.system_base_url, row.time_zone) == (
        "accueil@example.org",
        "https://koha.example.org",
        "America/Toronto",
    )


def test_application_cannot_activate_itself(client):
    response = post_application(client, activated=True, activatedAt="2027-01-01T00:00:00Z")

    assert response.json()["activated"] is False


def test_repeated_application_is_stored_once(client):
    post_application(client)

    response = post_application(client)

    assert (response.status_code, count_rows(InstitutionRow)) == (201, 1)


@pytest.mark.parametrize(
    "fields",
    [
        {"librarySystem": "builtin", "systemBaseUrl": None},
        {"systemBaseUrl": "http://127.0.0.1:8081"},
        {"name": "国立国会図書館"},
    ],
)
def test_valid_application_is_accepted(client, fields):
    assert post_application(client, **fields).status_code == 201


@pytest.mark.parametrize(
    "fields",
    [
        {"name": " "},
        {"contactEmail": "accueil"},
        {"timeZone": "Mars/Olympus"},
        {"librarySystem": "builtin"},
        {"systemBaseUrl": None},
        {"systemBaseUrl": "koha.example.org"},
        {"systemBaseUrl": "http://koha.example.org"},
        {"systemBaseUrl": "https://user:password@koha.example.org"},
        {"systemBaseUrl": "https://koha.example.org/?page=1"},
    ],
)
def test_invalid_application_is_refused(client, fields):
    assert get_error(post_application(client, **fields)) == (422, "invalid_request")


def test_eleventh_application_within_an_hour_is_refused(client):
    statuses = [post_application(client, name=f"Library {n}").status_code for n in range(11)]

    assert statuses == [201] * 10 + [429]
