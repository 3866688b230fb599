import logging

from stackhand.logs import LOG_FORMAT, RedactingFormatter
from tests.factories import STAFF_PASSWORD, create_patron, create_staff_account
from tests.support.api_requests import post_sign_in
from tests.support.concurrency import wait_until


def test_server_log_has_request_ids_and_no_secrets(server, session, institution):
    patron = create_patron(session, institution)
    with server.create_client() as client:
        token = post_sign_in(client, create_staff_account(session, institution)).json()["token"]
        client.headers["Authorization"] = f"Bearer {token}"
        client.get(f"/unknown/{patron.barcode}?q={patron.barcode}")
        response = client.get(f"/patrons/{patron.barcode}")

    wait_until(lambda: response.headers["X-Request-Id"] in server.read_log())
    log = server.read_log()
    assert "GET /patrons/{barcode} 200" in log
    assert [secret for secret in (STAFF_PASSWORD, token, patron.barcode) if secret in log] == []


def test_exception_log_has_classes_but_no_messages():
    error = RuntimeError("outer-secret")
    error.__cause__ = ExceptionGroup("group-secret", [KeyError("inner-secret")])
    record = logging.makeLogRecord({"msg": "failed", "exc_info": (RuntimeError, error, None)})

    text = RedactingFormatter(LOG_FORMAT).format(record)

    assert "RuntimeError" in text
    assert "KeyError" in text
    assert "secret" not in text
