from dataclasses import replace
from datetime import UTC, datetime

import jwt
import pytest
from sqlmodel import select

from stackhand.encryption import decrypt_text
from stackhand.errors import LibrarySystemUnavailableError
from stackhand.library_systems.builtin.accounts import Role
from stackhand.library_systems.builtin.system import BuiltinLibrarySystem
from stackhand.models.staff_session import StaffSessionRow
from stackhand.services.institutions import activate_institution, deactivate_institution
from stackhand.services.staff_sessions import revoke_user_sessions
from tests.factories import create_staff_account
from tests.support.api_requests import get_error, get_token, post_sign_in


@pytest.fixture
def account(session, institution, branch):
    return create_staff_account(session, institution, roles=[Role.STUDENT], display_name="Sam Lee")


def get_branches_status(client, token):
    return client.get("/branches", headers={"Authorization": f"Bearer {token}"}).status_code


def test_sign_in_returns_a_staff_session_for_one_shift(client, account, branch, time_machine):
    time_machine.move_to(datetime(2027, 1, 9, 8, tzinfo=UTC), tick=False)

    staff_session = post_sign_in(client, account, language="de").json()

    assert get_branches_status(client, staff_session.pop("token")) == 200
    assert staff_session == {
        "tokenExpiresAt": "2027-01-09T18:00:00Z",
        "userId": str(account.id),
        "displayName": "Sam Lee",
        "permissions": ["shelf.inventory", "shelf.reading", "shelf.reshelving"],
        "detectsHolds": True,
        "institutionId": "riverside",
        "institutionName": "Riverside Library",
        "timeZone": "America/New_York",
        "branchId": str(branch.id),
        "language": "de",
    }


@pytest.mark.parametrize("fields", [{"password": "incorrect"}, {"username": "unknown"}])
def test_wrong_credentials_are_refused(client, account, fields):
    assert get_error(post_sign_in(client, account, **fields)) == (401, "invalid_credentials")


def test_credentials_are_refused_at_another_institution(client, account, other_institution):
    response = post_sign_in(client, account, institutionId=other_institution.id)

    assert get_error(response) == (401, "invalid_credentials")


@pytest.mark.parametrize("institution_id", ["riverside", "unknown"])
def test_sign_in_requires_an_activated_institution(session, client, account, institution_id):
    deactivate_institution(session, "riverside")

    response = post_sign_in(client, account, institutionId=institution_id)

    assert get_error(response) == (403, "institution_not_activated")


def test_unsigned_token_is_refused(client, staff_client):
    claims = jwt.decode(get_token(staff_client), options={"verify_signature": False})

    assert get_branches_status(client, jwt.encode(claims, None, "none")) == 401


@pytest.mark.parametrize(
    "token", [b"\xe9", b"a.b.c", b"W1tb" * 3000 + b".e30.AA"], ids=["latin-1", "short", "nested"]
)
def test_malformed_token_is_refused(client, token):
    response = client.get("/branches", headers={"Authorization": b"Bearer " + token})

    assert get_error(response) == (401, "token_invalid")


def test_sign_out_keeps_the_users_other_sessions(client, account):
    tokens = [post_sign_in(client, account).json()["token"] for _ in range(2)]

    client.post("/auth/sign-out", headers={"Authorization": f"Bearer {tokens[0]}"})

    assert [get_branches_status(client, token) for token in tokens] == [401, 200]


def test_sign_out_revokes_the_token_when_the_library_system_fails(staff_client, monkeypatch):
    def fail_sign_out(_system):
        raise LibrarySystemUnavailableError("connection refused")

    monkeypatch.setattr(BuiltinLibrarySystem, "sign_out", fail_sign_out)

    response = staff_client.post("/auth/sign-out")

    assert (response.status_code, staff_client.get("/branches").status_code) == (204, 401)


def test_revoking_a_user_keeps_other_users_signed_in(session, client, staff_client, account):
    tokens = [post_sign_in(client, account).json()["token"], get_token(staff_client)]

    revoke_user_sessions(session, account.institution_id, str(account.id))

    assert [get_branches_status(client, token) for token in tokens] == [401, 200]


def test_reactivation_does_not_restore_staff_sessions(session, institution, staff_client):
    deactivate_institution(session, institution.id)

    activate_institution(session, institution.id)

    assert get_error(staff_client.get("/branches")) == (401, "token_invalid")


def test_system_session_exists_only_encrypted(session, client, account, monkeypatch):
    sign_in = BuiltinLibrarySystem.sign_in
    monkeypatch.setattr(
        BuiltinLibrarySystem,
        "sign_in",
        lambda *arguments: replace(sign_in(*arguments), system_session="system-cookie"),
    )

    response = post_sign_in(client, account)

    ciphertext = session.exec(select(StaffSessionRow.encrypted_system_session)).one()
    assert "system-cookie" not in response.text + ciphertext
    assert decrypt_text(ciphertext) == "system-cookie"
