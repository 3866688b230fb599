"""Signing in through Koha's staff login form, and finding out what the login may do."""

import re
from contextlib import suppress
from http import HTTPStatus

import httpx

from stackhand.errors import (
    InvalidCredentialsError,
    LibrarySystemOutdatedError,
    LibrarySystemUnavailableError,
    PermissionDeniedError,
    TokenExpiredError,
    TwoFactorUnsupportedError,
)
from stackhand.library_systems.base import StaffIdentity
from stackhand.library_systems.koha.client import SESSION_COOKIE_NAME, KohaClient, KohaSession
from stackhand.library_systems.koha.parsing import create_response_error
from stackhand.library_systems.koha.resources import KohaPatron
from stackhand.library_systems.koha.staff_pages import StaffPage, parse_staff_page
from stackhand.schemas.authentication import Permission

_MAIN_PAGE = "mainpage.pl"
# Releases are named YY.MM, so they compare as text.
_MIN_RELEASE = "26.11"
_GENERATOR = re.compile(r"Koha (?P<release>\d\d\.\d\d)")

_REQUIRED_KOHA_PERMISSIONS = {
    Permission.SEARCH_CATALOG: {"catalogue"},
    Permission.CHECK_IN: {"circulate_remaining_permissions"},
    Permission.PULL_HOLDS: {"circulate_remaining_permissions"},
    Permission.CHECK_OUT: {"circulate_remaining_permissions", "list_borrowers"},
    Permission.INVENTORY: {"inventory"},
    Permission.RESHELVING: {"inventory"},
    Permission.SHELF_READING: {"inventory"},
    Permission.EDIT_ITEM_LOCATION: {"edit_items"},
}


def sign_in(client: KohaClient, username: str, password: str) -> StaffIdentity:
    _open_login_form(client)
    fields = {
        "login_op": "cud-login",
        "koha_login_context": "intranet",
        "login_userid": username,
        "login_password": password,
    }
    page = _adopt_session(client, client.submit_form(_MAIN_PAGE, fields))
    try:
        user_id = _validate_login(client, page)
    except (TwoFactorUnsupportedError, PermissionDeniedError, LibrarySystemOutdatedError):
        sign_out(client)
        raise

    koha_permissions = _detect_permissions(client)
    display_name = user_id
    with suppress(PermissionDeniedError):
        display_name = _find_full_name(client, user_id) or user_id
        koha_permissions.add("list_borrowers")
    client.koha_session.can_circulate = "circulate_remaining_permissions" in koha_permissions
    return StaffIdentity(
        user_id=user_id,
        display_name=display_name,
        permissions=frozenset(
            permission
            for permission, required in _REQUIRED_KOHA_PERMISSIONS.items()
            if required <= koha_permissions
        ),
        branch_id=page.library_id,
        detects_holds=client.koha_session.can_circulate,
        system_session=client.koha_session.model_dump_json(),
    )


def sign_out(client: KohaClient) -> None:
    client.get_page(_MAIN_PAGE, {"logout.x": 1})


def _open_login_form(client: KohaClient) -> None:
    """Start an anonymous session, and ensure that the password would go to a Koha login form."""
    response = client.get_page(_MAIN_PAGE)
    input_names = _adopt_session(client, response).input_names
    if "login_op" in input_names:
        return
    if "koha_login_context" in input_names:
        raise LibrarySystemOutdatedError(f"Koha {_MIN_RELEASE} or later is required")
    raise LibrarySystemUnavailableError(
        f"The institution's address has no Koha password login form (HTTP {response.status_code})"
    )


def _adopt_session(client: KohaClient, response: httpx.Response) -> StaffPage:
    """Use the cookie and the CSRF token of `response` for the following calls."""
    page = parse_staff_page(response.text)
    session_id = response.cookies.get(SESSION_COOKIE_NAME) or ""
    client.koha_session = KohaSession(session_id=session_id, csrf_token=page.csrf_token)
    return page


def _validate_login(client: KohaClient, page: StaffPage) -> str:
    """Return the signed-in username of `page`, the response to the login form."""
    # Koha asks for `otp_token`, or for `pin_code` if the user must set up two-factor login first.
    if page.input_names & {"otp_token", "pin_code"}:
        raise TwoFactorUnsupportedError("Koha logins with two-factor authentication cannot sign in")
    if page.username is None:
        # Raises PermissionDeniedError for the correct password of an account without staff access.
        with suppress(TokenExpiredError):
            client.call_api("GET", "/libraries")
        raise InvalidCredentialsError("Koha did not accept the username and password")
    generator = _GENERATOR.match(page.generator)
    if generator and generator["release"] < _MIN_RELEASE:
        raise LibrarySystemOutdatedError(
            f"Koha {_MIN_RELEASE} or later is required; this library runs {generator['release']}"
        )
    return page.username


def _detect_permissions(client: KohaClient) -> set[str]:
    """Try one call for each permission: no route lists them for every user."""
    inventory_page = parse_staff_page(client.get_page("tools/inventory.pl").text)
    is_granted_by_name = {
        "catalogue": True,
        "inventory": inventory_page.username is not None,
        # No record has id 0, so these calls change nothing.
        "circulate_remaining_permissions": _is_route_permitted(client, "GET", "/checkouts/0"),
        "edit_items": _is_route_permitted(client, "PUT", "/biblios/0/items/0", body={}),
    }
    return {name for name, is_granted in is_granted_by_name.items() if is_granted}


def _is_route_permitted(
    client: KohaClient, method: str, path: str, body: dict[str, object] | None = None
) -> bool:
    try:
        response = client.call_api(method, path, body=body)
    except PermissionDeniedError:
        return False
    if response.status_code != HTTPStatus.NOT_FOUND:
        raise create_response_error(response)
    return True


def _find_full_name(client: KohaClient, username: str) -> str | None:
    patrons = client.search_rows("/patrons", KohaPatron, {"me.userid": username}).rows
    return patrons[0].full_name if patrons else None
