import logging
import secrets

import pytest
from sqlmodel import select

from stackhand.errors import (
    InvalidCredentialsError,
    LibrarySystemOutdatedError,
    LibrarySystemUnavailableError,
    PermissionDeniedError,
    TwoFactorUnsupportedError,
)
from stackhand.library_systems.koha.system import KohaLibrarySystem
from stackhand.models.staff_session import StaffSessionRow
from stackhand.schemas.authentication import Permission
from stackhand.services.institutions import deactivate_institution
from tests.library_systems.koha.payloads import (
    CARD_NUMBER,
    LOGIN_PAGE,
    build_form_page,
    build_staff_page,
)

PASSWORD = secrets.token_hex()
ALL_PERMISSIONS = set(Permission) - {Permission.MANAGE_HOLDS, Permission.IMPORT_CATALOG}


@pytest.fixture
def system(session, institution, koha):
    koha.set_login()
    return KohaLibrarySystem(session, institution, None)


def test_sign_in_submits_credentials_with_csrf_token_of_login_form(system, koha):
    system.sign_in("desk", PASSWORD)

    form = koha.get_last_form("mainpage.pl")
    assert (form["login_userid"], form["login_password"]) == ("desk", PASSWORD)
    assert form["csrf_token"] == "anonymous-csrf-token"


def test_sign_in_returns_identity_that_koha_reports(system):
    identity = system.sign_in("DESK", PASSWORD)

    assert identity.user_id == "desk"
    assert identity.display_name == "Inés Varga"
    assert identity.branch_id == "CPL"
    assert identity.permissions == ALL_PERMISSIONS
    assert identity.detects_holds


@pytest.mark.parametrize(
    ("method", "path", "missing_permissions"),
    [
        ("GET", "/checkouts/0", {"circulation.checkin", "circulation.checkout", "holds.pull"}),
        ("GET", "/patrons", {"circulation.checkout"}),
        ("PUT", "/biblios/0/items/0", {"item.location.edit"}),
    ],
)
def test_denied_route_removes_permissions(system, koha, method, path, missing_permissions):
    koha.deny_route(method, path)

    assert ALL_PERMISSIONS - system.sign_in("desk", PASSWORD).permissions == missing_permissions


def test_denied_inventory_page_removes_shelf_permissions(system, koha):
    koha.set_page("GET", "tools/inventory.pl", LOGIN_PAGE)

    missing_permissions = ALL_PERMISSIONS - system.sign_in("desk", PASSWORD).permissions

    assert missing_permissions == {"shelf.inventory", "shelf.reshelving", "shelf.reading"}


def test_user_without_circulation_permission_does_not_detect_holds(system, koha):
    koha.deny_route("GET", "/checkouts/0")

    assert not system.sign_in("desk", PASSWORD).detects_holds


def test_display_name_is_username_without_patron_permission(system, koha):
    koha.deny_route("GET", "/patrons")

    assert system.sign_in("desk", PASSWORD).display_name == "desk"


def test_sign_in_rejects_wrong_password(system, koha):
    koha.set_page("POST", "mainpage.pl", LOGIN_PAGE)
    koha.set_response("GET", "/libraries", 401, error="Authentication failure.")

    with pytest.raises(InvalidCredentialsError):
        system.sign_in("desk", PASSWORD)


def test_sign_in_rejects_account_without_staff_access(system, koha):
    koha.set_page("POST", "mainpage.pl", LOGIN_PAGE)
    koha.deny_route("GET", "/libraries")

    with pytest.raises(PermissionDeniedError):
        system.sign_in("desk", PASSWORD)


@pytest.mark.parametrize(
    ("page", "expected_error"),
    [
        pytest.param(build_form_page("otp_token"), TwoFactorUnsupportedError, id="code prompt"),
        pytest.param(build_form_page("pin_code"), TwoFactorUnsupportedError, id="forced setup"),
        pytest.param(build_staff_page(version="26.05.06"), LibrarySystemOutdatedError, id="26.05"),
    ],
)
def test_unsupported_login_is_rejected_and_ended(system, koha, page, expected_error):
    koha.set_page("POST", "mainpage.pl", page)

    with pytest.raises(expected_error):
        system.sign_in("desk", PASSWORD)

    assert "logout.x" in koha.list_requests()[-1].url.params


@pytest.mark.parametrize(
    ("input_names", "expected_error"),
    [
        (["op", "koha_login_context", "login_password"], LibrarySystemOutdatedError),
        (["username", "password"], LibrarySystemUnavailableError),
    ],
)
def test_password_is_not_sent_to_unknown_form(system, koha, input_names, expected_error):
    koha.set_page("GET", "mainpage.pl", build_form_page(*input_names))

    with pytest.raises(expected_error):
        system.sign_in("desk", PASSWORD)

    assert koha.list_writes() == []


def test_koha_of_deactivated_institution_is_not_called(post_sign_in, session, institution, koha):
    deactivate_institution(session, institution.id)

    assert post_sign_in().status_code == 403
    assert koha.list_requests() == []


def test_sign_in_response_omits_koha_session(post_sign_in):
    assert "-of-desk" not in post_sign_in().raise_for_status().text


@pytest.mark.parametrize("secret", ["session-of-desk", "csrf-token-of-desk"])
def test_koha_session_is_encrypted_in_database(sign_in, session, secret):
    sign_in()

    assert secret not in session.exec(select(StaffSessionRow)).one().model_dump_json()


def test_debug_log_omits_secrets_and_card_number(sign_in, caplog):
    caplog.set_level(logging.DEBUG)

    sign_in(password=PASSWORD).get(f"/patrons/{CARD_NUMBER}").raise_for_status()

    # httpx2 is the test client.
    log = " ".join(record.getMessage() for record in caplog.records if record.name != "httpx2")
    assert "/patrons/" in log
    assert [text for text in (PASSWORD, "-of-desk", CARD_NUMBER) if text in log] == []


def test_sign_in_sends_no_cookie_of_earlier_user(sign_in, koha):
    sign_in(username="first")
    koha.router.reset()

    sign_in(username="second")

    cookies = {request.headers.get("cookie") for request in koha.list_requests()}
    assert cookies == {None, "CGISESSID=anonymous-session", "CGISESSID=session-of-second"}


def test_request_sends_cookie_of_its_own_user(sign_in, koha):
    first_client = sign_in(username="first")
    sign_in(username="second")

    first_client.get("/branches")

    assert koha.list_requests()[-1].headers["cookie"] == "CGISESSID=session-of-first"


def test_sign_out_ends_koha_session(staff_client, koha):
    staff_client.post("/auth/sign-out")

    [request] = koha.list_requests()
    assert "logout.x" in request.url.params
    assert request.headers["cookie"] == "CGISESSID=session-of-desk"
