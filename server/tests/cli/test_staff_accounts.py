import secrets

import pytest

from tests.factories import create_branch, create_staff_account
from tests.support.api_requests import post_sign_in

PASSWORD = secrets.token_urlsafe()


@pytest.fixture
def account(session, institution):
    return create_staff_account(session, institution, username="ada")


def post_new_credentials(client, institution):
    body = {"institutionId": institution.id, "username": "ada", "password": PASSWORD}
    return client.post("/auth/sign-in", json=body)


def test_created_account_has_its_roles_name_and_branch(
    run_command, client, session, institution, branch
):
    home_branch = create_branch(session, institution, "East")

    run_command(
        f"create-staff-account {institution.id} ada --role student --role cataloger "
        "--display-name 'Ada Okafor' --branch east --password-stdin",
        stdin=f"{PASSWORD}\n",
    )

    staff_session = post_new_credentials(client, institution).json()
    assert staff_session["displayName"] == "Ada Okafor"
    assert staff_session["branchId"] == str(home_branch.id)
    assert {"shelf.reading", "item.location.edit"} <= set(staff_session["permissions"])


def test_password_is_prompted_for_twice(run_command, client, institution):
    run_command(f"create-staff-account {institution.id} ada --role student", f"{PASSWORD}\n" * 2)

    assert post_new_credentials(client, institution).status_code == 200


def test_unknown_branch_error_lists_the_branches(run_command, institution, branch):
    result = run_command(f"create-staff-account {institution.id} ada --role student --branch West")

    assert result.stderr == f"Error: branch 'West' does not exist (branches: {branch.name})\n"


def test_reset_replaces_the_password(run_command, client, institution, account):
    run_command(f"reset-staff-password {institution.id} ada --password-stdin", PASSWORD)

    assert post_sign_in(client, account).status_code == 401
    assert post_new_credentials(client, institution).status_code == 200


@pytest.mark.parametrize(
    "command", ["reset-staff-password --password-stdin", "disable-staff-account"]
)
def test_command_ends_only_that_users_sessions(
    run_command, sign_in, staff_client, institution, command
):
    ada_client = sign_in("student", username="ada")

    run_command(f"{command} {institution.id} ada", PASSWORD)

    assert ada_client.get("/branches").status_code == 401
    assert staff_client.get("/branches").status_code == 200


def test_disabled_account_cannot_sign_in(run_command, client, account):
    run_command(f"disable-staff-account {account.institution_id} ada")

    assert post_sign_in(client, account).status_code == 401


def test_enabled_account_can_sign_in_again(run_command, client, account):
    run_command(f"disable-staff-account {account.institution_id} ada")

    run_command(f"enable-staff-account {account.institution_id} ada")

    assert post_sign_in(client, account).status_code == 200


def test_list_shows_only_the_institutions_accounts(
    run_command, session, account, other_institution
):
    create_staff_account(session, other_institution)

    result = run_command(f"list-staff-accounts {account.institution_id}")

    [_header, row] = result.stdout.splitlines()
    assert row.split() == ["ada", "ada", "administrator", "enabled"]
