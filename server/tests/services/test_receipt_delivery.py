from datetime import timedelta
from unittest.mock import patch

import pytest
from sqlmodel import update

from stackhand.models.receipt import ReceiptRow
from stackhand.services import receipt_delivery
from stackhand.services.receipt_delivery import send_due_emails
from stackhand.settings import get_settings
from tests.support.api_requests import get_delivery_state, request_email
from tests.support.concurrency import map_concurrently
from tests.support.smtp import ACCEPTED


def list_recipients(smtp_server):
    return [message["To"] for message in smtp_server.messages]


def test_delivery_state_follows_the_email(staff_client, receipt_path):
    assert get_delivery_state(staff_client, receipt_path) == "notRequested"

    request_email(staff_client, receipt_path)
    assert get_delivery_state(staff_client, receipt_path) == "queued"

    send_due_emails()
    assert get_delivery_state(staff_client, receipt_path) == "sent"


def test_email_has_the_text_and_then_the_printed_html(staff_client, receipt_path, smtp_server):
    receipt = request_email(staff_client, receipt_path)

    send_due_emails()

    [message] = smtp_server.messages
    parts = [part for part in message.walk() if not part.is_multipart()]
    assert [(part.get_content_type(), part.get_content()) for part in parts] == [
        ("text/plain", receipt["text"]),
        ("text/html", receipt["html"]),
    ]


def test_email_is_valid_mime(staff_client, receipt_path, smtp_server):
    request_email(staff_client, receipt_path)

    send_due_emails()

    assert [defect for part in smtp_server.messages[0].walk() for defect in part.defects] == []


def test_email_headers_name_the_institution(staff_client, receipt_path, smtp_server):
    request_email(staff_client, receipt_path)

    send_due_emails()

    [message] = smtp_server.messages
    assert message["From"] == "Riverside Library <receipts@example.org>"
    assert message["Subject"] == "Due date receipt – Riverside Library"


def test_institution_name_stays_text_in_a_header(
    session, staff_client, institution, receipt_path, smtp_server
):
    institution.name = "Bücherei, <Nord>\r\nBcc: eve@example.org"
    session.commit()
    request_email(staff_client, receipt_path)

    send_due_emails()

    [sender] = smtp_server.messages[0]["From"].addresses
    assert sender.display_name == "Bücherei, <Nord> Bcc: eve@example.org"


def test_typed_address_does_not_replace_the_one_on_file(staff_client, receipt_path, smtp_server):
    request_email(staff_client, receipt_path, emailAddress="typed@example.org")
    request_email(staff_client, receipt_path)

    send_due_emails()

    assert list_recipients(smtp_server) == ["typed@example.org", "ada@example.org"]


def test_repeated_request_sends_one_email(staff_client, receipt_path, smtp_server):
    for _ in range(2):
        request_email(staff_client, receipt_path)
        send_due_emails()

    assert list_recipients(smtp_server) == ["ada@example.org"]


def test_concurrent_workers_send_one_email(staff_client, receipt_path, smtp_server):
    request_email(staff_client, receipt_path)

    map_concurrently(lambda _: send_due_emails(), range(4))

    assert list_recipients(smtp_server) == ["ada@example.org"]


def test_email_stays_queued_during_an_outage_and_is_sent_afterwards(
    staff_client, receipt_path, smtp_server, advance_clock
):
    smtp_server.stop()
    request_email(staff_client, receipt_path)
    send_due_emails()
    assert get_delivery_state(staff_client, receipt_path) == "queued"

    smtp_server.start()
    advance_clock(timedelta(seconds=6))
    send_due_emails()
    assert list_recipients(smtp_server) == ["ada@example.org"]


def test_email_of_a_dead_worker_is_sent_after_its_lease(
    staff_client, receipt_path, smtp_server, advance_clock
):
    request_email(staff_client, receipt_path)
    with (
        patch.object(receipt_delivery, "send_mail", side_effect=SystemExit),
        pytest.raises(SystemExit),
    ):
        send_due_emails()
    advance_clock(timedelta(seconds=61))

    send_due_emails()

    assert list_recipients(smtp_server) == ["ada@example.org"]


@pytest.mark.parametrize(
    ("reply", "expected"), [("450 Mailbox busy", "queued"), ("550 No such user", "failed")]
)
def test_only_a_permanent_refusal_fails(staff_client, receipt_path, smtp_server, reply, expected):
    smtp_server.recipient_reply = reply
    request_email(staff_client, receipt_path)

    send_due_emails()

    assert get_delivery_state(staff_client, receipt_path) == expected


def test_email_fails_after_the_retry_period(staff_client, receipt_path, smtp_server, monkeypatch):
    monkeypatch.setattr(receipt_delivery, "RETRY_PERIOD", timedelta(0))
    smtp_server.stop()
    request_email(staff_client, receipt_path)

    send_due_emails()

    assert get_delivery_state(staff_client, receipt_path) == "failed"


def test_malformed_address_on_file_fails(session, staff_client, receipt_path):
    session.exec(update(ReceiptRow).values(patron_email="ask at the desk"))
    session.commit()
    request_email(staff_client, receipt_path)

    send_due_emails()

    assert get_delivery_state(staff_client, receipt_path) == "failed"


def test_failed_email_can_be_requested_again(staff_client, receipt_path, smtp_server):
    smtp_server.recipient_reply = "550 No such user"
    request_email(staff_client, receipt_path)
    send_due_emails()
    smtp_server.recipient_reply = ACCEPTED

    request_email(staff_client, receipt_path)
    send_due_emails()

    assert list_recipients(smtp_server) == ["ada@example.org"]


def test_failure_log_omits_the_address(staff_client, receipt_path, smtp_server, caplog):
    smtp_server.recipient_reply = "550 ada@example.org is unknown"
    request_email(staff_client, receipt_path)

    send_due_emails()

    assert "attempt 1 failed" in caplog.text
    assert "ada@example.org" not in caplog.text


def test_email_fails_if_the_worker_has_no_smtp_host(staff_client, receipt_path, monkeypatch):
    request_email(staff_client, receipt_path)
    monkeypatch.setattr(get_settings(), "smtp_host", None)
    monkeypatch.setattr(receipt_delivery, "RETRY_PERIOD", timedelta(0))

    send_due_emails()

    assert get_delivery_state(staff_client, receipt_path) == "failed"
