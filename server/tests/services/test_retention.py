from datetime import timedelta

import pytest

from stackhand.models.idempotency_key import IdempotencyKeyRow
from stackhand.models.import_job import ImportJobRow
from stackhand.models.rate_limit_counter import RateLimitCounterRow
from stackhand.models.receipt import ReceiptEmailRow, ReceiptRow
from stackhand.models.staff_session import StaffSessionRow
from stackhand.services.receipt_delivery import send_due_emails
from stackhand.services.retention import purge_expired_rows
from tests.factories import create_item
from tests.support.api_requests import post_check_in, request_email
from tests.support.operations import IMPORT_REQUEST, send_request
from tests.support.postgres import count_rows


@pytest.fixture
def one_row_per_table(session, staff_client, branch, receipt_path):
    post_check_in(staff_client, create_item(session, branch))
    send_request(staff_client, "create_import", IMPORT_REQUEST)
    request_email(staff_client, receipt_path)
    send_due_emails()


@pytest.mark.parametrize(("offset_minutes", "expected_count"), [(-5, 1), (5, 0)])
@pytest.mark.parametrize(
    ("table", "retention"),
    [
        (StaffSessionRow, timedelta(hours=10)),
        (IdempotencyKeyRow, timedelta(hours=24)),
        (ReceiptRow, timedelta(hours=24)),
        (ReceiptEmailRow, timedelta(hours=24)),
        (RateLimitCounterRow, timedelta(days=30)),
        (ImportJobRow, timedelta(days=30)),
    ],
)
@pytest.mark.usefixtures("one_row_per_table")
def test_row_is_purged_after_its_retention_period(
    advance_clock, table, retention, offset_minutes, expected_count
):
    advance_clock(retention + timedelta(minutes=offset_minutes))

    purge_expired_rows()

    assert count_rows(table) == expected_count


def test_receipt_with_a_queued_email_is_kept(staff_client, receipt_path, advance_clock):
    request_email(staff_client, receipt_path)
    advance_clock(timedelta(days=2))

    purge_expired_rows()

    assert count_rows(ReceiptEmailRow) == 1
