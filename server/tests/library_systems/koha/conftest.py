import secrets

import pytest
import respx

from stackhand.library_systems.koha.client import KohaSession
from stackhand.library_systems.koha.system import KohaLibrarySystem
from stackhand.schemas.institutions import InstitutionCreation
from stackhand.services.institutions import activate_institution, create_institution
from tests.library_systems.koha.koha_mock import BASE_URL, KohaMock


@pytest.fixture
def koha():
    with respx.mock(base_url=BASE_URL, assert_all_called=False) as router:
        yield KohaMock(router)


@pytest.fixture
def create_koha_institution(session):
    def create_koha_institution(institution_id):
        creation = InstitutionCreation(
            id=institution_id,
            name=institution_id,
            time_zone="America/New_York",
            library_system="koha",
            system_base_url=BASE_URL,
        )
        return activate_institution(session, create_institution(session, creation).id)

    return create_koha_institution


@pytest.fixture
def institution(create_koha_institution):
    return create_koha_institution("centerville")


@pytest.fixture
def create_system(session, institution, koha):
    def create_system(institution=institution, can_circulate=True):
        koha_session = KohaSession(
            session_id="session-of-desk", csrf_token="csrf-token", can_circulate=can_circulate
        )
        return KohaLibrarySystem(session, institution, koha_session.model_dump_json())

    return create_system


@pytest.fixture
def system(create_system):
    """The library system of a signed-in user who may circulate."""
    return create_system()


@pytest.fixture
def post_sign_in(client, institution, koha):
    def post_sign_in(username="desk", password=None, institution=institution):
        koha.set_login(username)
        credentials = {"username": username, "password": password or secrets.token_hex()}
        return client.post("/auth/sign-in", json={"institutionId": institution.id, **credentials})

    return post_sign_in


@pytest.fixture
def sign_in(post_sign_in, create_client):
    """Return a function that signs in to Stackhand and returns a client with the token."""

    def sign_in(**options):
        token = post_sign_in(**options).raise_for_status().json()["token"]
        return create_client(headers={"Authorization": f"Bearer {token}"})

    return sign_in


@pytest.fixture
def staff_client(sign_in, koha):
    """A signed-in client. The mock has no record of the sign-in calls."""
    staff_client = sign_in()
    koha.router.reset()
    return staff_client
