import secrets

import pytest

from stackhand.errors import InvalidCredentialsError, InvalidRequestError, NotFoundError
from stackhand.library_systems.builtin.accounts import reset_password, set_account_disabled
from stackhand.schemas.authentication import Permission
from tests.factories import STAFF_PASSWORD, create_staff_account

DESK = {"circulation.checkin", "circulation.checkout", "holds.pull", "holds.manage"}
SHELF = {"shelf.inventory", "shelf.reshelving", "shelf.reading"}


@pytest.fixture
def account(session, institution):
    return create_staff_account(session, institution, username="maya")


@pytest.mark.parametrize(
    ("roles", "expected_permissions"),
    [
        (["circulation"], DESK | {"catalog.search"}),
        (["student"], SHELF),
        (["cataloger"], {"item.location.edit"}),
        (["student", "circulation"], SHELF | DESK | {"catalog.search"}),
        (["administrator"], set(Permission)),
    ],
)
def test_roles_grant_permissions(session, institution, system, roles, expected_permissions):
    account = create_staff_account(session, institution, roles=roles)

    assert system.sign_in(account.username, STAFF_PASSWORD).permissions == expected_permissions


def test_username_ignores_case(system, account):
    assert system.sign_in("Maya", STAFF_PASSWORD).user_id == str(account.id)


@pytest.mark.parametrize("password", ["incorrect", "\x00", "\ud800"], ids=ascii)
def test_sign_in_refuses_incorrect_password(system, account, password):
    with pytest.raises(InvalidCredentialsError):
        system.sign_in("maya", password)


def test_sign_in_refuses_unknown_username(system, account):
    with pytest.raises(InvalidCredentialsError):
        system.sign_in("unknown", STAFF_PASSWORD)


def test_sign_in_refuses_disabled_account(session, institution, system, account):
    set_account_disabled(session, institution.id, "maya", disabled=True)

    with pytest.raises(InvalidCredentialsError):
        system.sign_in("maya", STAFF_PASSWORD)


def test_identity_has_home_branch(session, institution, system, branch, other_branch):
    account = create_staff_account(session, institution, branch=other_branch)

    assert system.sign_in(account.username, STAFF_PASSWORD).branch_id == str(other_branch.id)


def test_home_branch_defaults_to_first_branch(system, account, branch, other_branch):
    assert system.sign_in("maya", STAFF_PASSWORD).branch_id == str(branch.id)


def test_identity_has_no_branch_if_none_exists(system, account):
    assert system.sign_in("maya", STAFF_PASSWORD).branch_id is None


def test_reset_password_sets_new_password(session, institution, system, account):
    new_password = secrets.token_urlsafe()

    reset_password(session, institution.id, "maya", new_password)

    assert system.sign_in("maya", new_password).user_id == str(account.id)


def test_reset_password_refuses_unknown_username(session, institution):
    with pytest.raises(NotFoundError, match="'unknown' does not exist"):
        reset_password(session, institution.id, "unknown", STAFF_PASSWORD)


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"username": "MAYA"}, "already exists"),
        ({"username": " "}, "username must have"),
        ({"password": "short"}, "password must have"),
    ],
)
def test_create_account_refuses_invalid_field(
    session, institution, account, fields, expected_message
):
    with pytest.raises(InvalidRequestError, match=expected_message):
        create_staff_account(session, institution, **fields)
