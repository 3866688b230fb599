from datetime import UTC, datetime

import pytest

from stackhand.library_systems.builtin.accounts import Role
from tests.factories import create_item, create_loan, create_patron
from tests.support.api_requests import get_error, post_loan, post_receipt

# February 6 in New York.
DUE_AT = datetime(2027, 2, 7, 4, 59, 59, tzinfo=UTC)


@pytest.fixture
def create_lent_item(session, branch, patron):
    def create_lent_item(title="Beloved"):
        item = create_item(session, branch, title=title)
        create_loan(session, item, patron, DUE_AT)
        return item

    return create_lent_item


@pytest.fixture
def email_path(staff_client, patron, create_lent_item):
    receipt = post_receipt(staff_client, [create_lent_item()], patron).json()
    return f"/receipts/{receipt['id']}/email"


@pytest.mark.parametrize("part", ["html", "text"])
@pytest.mark.parametrize(
    ("language", "expected_texts"),
    [
        ("en", ["1 item checked out", "Feb 6, 2027"]),
        ("fr", ["1 document emprunté", "6 févr. 2027"]),
        ("de", ["1 Medium ausgeliehen", "06.02.2027"]),
        ("es", ["1 ejemplar prestado", "6 feb 2027"]),
    ],
)
def test_receipt_uses_the_language_and_the_institution_time_zone(
    staff_client, patron, create_lent_item, part, language, expected_texts
):
    receipt = post_receipt(staff_client, [create_lent_item()], patron, language).json()

    assert [text for text in expected_texts if text in receipt[part]] == expected_texts


@pytest.mark.parametrize(
    ("checked_out_at", "due_at", "due_date"),
    [
        ("2027-03-01T23:30:00-05:00", "2027-03-30T03:59:59Z", "Mar 29, 2027"),
        ("2027-10-20T00:30:00-04:00", "2027-11-18T04:59:59Z", "Nov 17, 2027"),
    ],
)
def test_due_date_across_a_daylight_saving_change(
    sign_in, item, patron, time_machine, checked_out_at, due_at, due_date
):
    time_machine.move_to(datetime.fromisoformat(checked_out_at))
    client = sign_in(Role.CIRCULATION)
    loan = post_loan(client, item, patron).json()

    receipt = post_receipt(client, [item], patron).json()

    assert loan["dueAt"] == due_at
    assert due_date in receipt["html"]
    assert due_date in receipt["text"]


def test_loans_are_listed_once_in_scan_order(staff_client, patron, create_lent_item):
    emma, ulysses = create_lent_item("Emma"), create_lent_item("Ulysses")

    text = post_receipt(staff_client, [ulysses, emma, ulysses], patron).json()["text"]

    titles = [line for line in text.splitlines() if line in {"Emma", "Ulysses"}]
    assert titles == ["Ulysses", "Emma"]


def test_title_stays_text(staff_client, patron, create_lent_item):
    item = create_lent_item("<b>Q&A</b> {{ 1 }}")

    receipt = post_receipt(staff_client, [item], patron).json()

    assert "&lt;b&gt;Q&amp;A&lt;/b&gt; {{ 1 }}" in receipt["html"]
    assert item.title in receipt["text"]


def test_receipt_does_not_identify_the_patron(staff_client, patron, create_lent_item):
    response = post_receipt(staff_client, [create_lent_item()], patron).raise_for_status()

    assert patron.name not in response.text
    assert patron.barcode not in response.text


def test_item_that_is_not_on_loan_is_omitted(staff_client, item, patron, create_lent_item):
    text = post_receipt(staff_client, [create_lent_item(), item], patron).json()["text"]

    assert item.title not in text


def test_receipt_needs_a_loan_of_the_patron(session, staff_client, institution, create_lent_item):
    other_patron = create_patron(session, institution)

    response = post_receipt(staff_client, [create_lent_item()], other_patron)

    assert get_error(response) == (404, "loan_not_found")


@pytest.mark.usefixtures("smtp_server")
@pytest.mark.parametrize(
    ("body", "code"),
    [
        ({}, "email_address_required"),
        ({"emailAddress": "ada"}, "invalid_request"),
        ({"emailAddress": "ada@example.org\nBcc: eve@example.org"}, "invalid_request"),
    ],
)
def test_email_needs_a_valid_address(staff_client, email_path, body, code):
    assert get_error(staff_client.post(email_path, json=body)) == (422, code)


def test_email_needs_an_smtp_host(staff_client, email_path):
    response = staff_client.post(email_path, json={"emailAddress": "ada@example.org"})

    assert get_error(response) == (409, "email_not_configured")
