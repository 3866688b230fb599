"""Rules that hold for every operation of the OpenAPI document."""

import secrets
from datetime import timedelta

import jwt
import pytest
from sqlmodel import update

from stackhand.library_systems.builtin.accounts import Role
from stackhand.models.staff_session import StaffSessionRow
from stackhand.schemas.authentication import Permission
from tests.support.api_requests import get_error, get_token
from tests.support.operations import (
    OPERATIONS,
    PROTECTED_OPERATION_IDS,
    ExampleRequest,
    send_request,
)

# Authentication precedes validation, so any parameter values suffice.
ARBITRARY_REQUEST = ExampleRequest(path_parameter="1")

OPERATION_IDS_BY_PERMISSION = {
    Permission.CHECK_IN: ["check_in_item"],
    Permission.CHECK_OUT: [
        "get_patron",
        "create_loan",
        "create_receipt",
        "get_receipt",
        "email_receipt",
    ],
    Permission.PULL_HOLDS: [
        "get_pull_list",
        "list_circulation_groups",
        "mark_hold_pulled",
        "remove_pulled_mark",
        "forward_hold",
        "dismiss_cancelled_hold",
    ],
    Permission.MANAGE_HOLDS: ["place_hold", "cancel_hold"],
    Permission.SEARCH_CATALOG: ["search_catalog", "get_catalog_record"],
    Permission.IMPORT_CATALOG: ["create_import", "get_import"],
    Permission.INVENTORY: ["list_location_items", "list_shelf_items"],
    Permission.SHELF_READING: [
        "list_shelf_items",
        "save_work_session",
        "record_scans",
        "save_report",
    ],
    Permission.EDIT_ITEM_LOCATION: ["change_item_location"],
}
EMPTY_RESPONSES_BY_OPERATION_ID = {
    "list_branches": [],
    "list_circulation_groups": [],
    "list_work_sessions": {"sessions": [], "nextCursor": None},
    "search_catalog": {"records": [], "nextCursor": None, "totalCount": 0, "truncated": False},
}


def list_protected_operations(*excluded_ids):
    return [name for name in PROTECTED_OPERATION_IDS if name not in excluded_ids]


def get_sufficient_permissions(operation_id):
    """An operation that no permission lists is open to every user who has a permission."""
    listed = OPERATION_IDS_BY_PERMISSION.items()
    return {permission for permission, names in listed if operation_id in names} or set(Permission)


def test_only_the_expected_operations_are_public():
    assert set(OPERATIONS) - set(PROTECTED_OPERATION_IDS) == {
        "get_health",
        "list_institutions",
        "submit_application",
        "sign_in",
    }


@pytest.mark.parametrize("operation_id", PROTECTED_OPERATION_IDS)
def test_missing_token_is_refused(client, operation_id):
    response = send_request(client, operation_id, ARBITRARY_REQUEST)

    assert get_error(response) == (401, "token_invalid")


@pytest.mark.parametrize("operation_id", PROTECTED_OPERATION_IDS)
def test_expired_token_is_refused(staff_client, advance_clock, operation_id):
    advance_clock(timedelta(hours=10, seconds=1))

    response = send_request(staff_client, operation_id, ARBITRARY_REQUEST)

    assert get_error(response) == (401, "token_expired")


@pytest.mark.parametrize("operation_id", PROTECTED_OPERATION_IDS)
def test_revoked_token_is_refused(staff_client, operation_id):
    staff_client.post("/auth/sign-out").raise_for_status()

    response = send_request(staff_client, operation_id, ARBITRARY_REQUEST)

    assert get_error(response) == (401, "token_invalid")


@pytest.mark.parametrize("operation_id", PROTECTED_OPERATION_IDS)
def test_wrongly_signed_token_is_refused(staff_client, operation_id):
    claims = jwt.decode(get_token(staff_client), options={"verify_signature": False})
    staff_client.headers["Authorization"] = f"Bearer {jwt.encode(claims, secrets.token_bytes())}"

    response = send_request(staff_client, operation_id, ARBITRARY_REQUEST)

    assert get_error(response) == (401, "token_invalid")


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_one_sufficient_permission_is_accepted(
    session, staff_client, example_requests, operation_id
):
    permission = min(get_sufficient_permissions(operation_id))
    session.exec(update(StaffSessionRow).values(permissions=[permission]))
    session.commit()

    response = send_request(staff_client, operation_id, example_requests[operation_id])

    assert str(response.status_code) in OPERATIONS[operation_id]["responses"]


@pytest.mark.parametrize("operation_id", list_protected_operations("sign_out"))
def test_missing_permission_is_refused(session, staff_client, example_requests, operation_id):
    other_permissions = set(Permission) - get_sufficient_permissions(operation_id)
    session.exec(update(StaffSessionRow).values(permissions=list(other_permissions)))
    session.commit()

    response = send_request(staff_client, operation_id, example_requests[operation_id])

    assert response.status_code == 403
    assert response.json() == {
        "code": "permission_denied",
        "message": "Not permitted for your role",
    }


@pytest.mark.parametrize(
    "operation_id",
    list_protected_operations("sign_out", "create_import", *EMPTY_RESPONSES_BY_OPERATION_ID),
)
def test_ids_of_another_institution_are_not_found(
    sign_in, other_institution, example_requests, operation_id
):
    other_client = sign_in(Role.ADMINISTRATOR, institution=other_institution)

    response = send_request(other_client, operation_id, example_requests[operation_id])

    assert response.status_code == 404


@pytest.mark.parametrize(("operation_id", "expected"), EMPTY_RESPONSES_BY_OPERATION_ID.items())
def test_lists_omit_another_institution(
    sign_in, other_institution, example_requests, operation_id, expected
):
    other_client = sign_in(Role.ADMINISTRATOR, institution=other_institution)

    response = send_request(other_client, operation_id, example_requests[operation_id])

    assert response.json() == expected
