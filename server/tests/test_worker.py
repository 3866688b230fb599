"""Runs `stackhand run-worker` with the database broker and a real SMTP server."""

from datetime import UTC, datetime

from sqlmodel import select

from stackhand.database import open_session
from stackhand.models.receipt import ReceiptEmailRow
from stackhand.services.receipt_delivery import LEASE_DURATION
from tests.support.api_requests import get_delivery_state, request_email
from tests.support.concurrency import TIMEOUT_SECONDS, wait_until
from tests.support.operations import IMPORT_REQUEST, send_request
from tests.support.postgres import simulate_database_outage


def wait_until_sent(client, receipt_path):
    wait_until(lambda: get_delivery_state(client, receipt_path) == "sent")


def is_retry_scheduled():
    """Return True once a failed attempt has replaced its lease with the shorter retry delay."""
    with open_session() as session:
        email = session.exec(select(ReceiptEmailRow)).one()
    return (
        email.attempt_count > 0 and email.next_attempt_at < datetime.now(UTC) + LEASE_DURATION / 2
    )


def test_email_survives_an_smtp_outage_and_a_killed_worker(
    processes, staff_client, receipt_path, smtp_server
):
    smtp_server.stop()
    first_worker = processes.start_worker()
    request_email(staff_client, receipt_path)
    wait_until(is_retry_scheduled)
    first_worker.kill()
    smtp_server.start()

    processes.start_worker()

    wait_until_sent(staff_client, receipt_path)
    assert len(smtp_server.messages) == 1


def test_worker_continues_after_a_database_outage(
    processes, staff_client, receipt_path, smtp_server, monkeypatch
):
    worker = processes.start_worker()
    with simulate_database_outage():
        wait_until(lambda: "was not published" in worker.read_log())
    # Without the API's message, delivery depends on the worker's schedule as well.
    monkeypatch.setattr("stackhand.services.receipts.enqueue_task", lambda _task_name: None)

    request_email(staff_client, receipt_path)

    wait_until_sent(staff_client, receipt_path)
    assert len(smtp_server.messages) == 1


def test_worker_imports_an_upload(processes, staff_client):
    processes.start_worker()

    job = send_request(staff_client, "create_import", IMPORT_REQUEST).json()

    wait_until(lambda: staff_client.get(f"/imports/{job['id']}").json()["state"] == "succeeded")
    assert staff_client.get("/patrons/21").json()["name"] == "Ada"


def test_worker_exits_on_sigterm(processes):
    worker = processes.start_worker()

    worker.popen.terminate()

    assert worker.popen.wait(TIMEOUT_SECONDS) == 0
