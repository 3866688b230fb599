from stackhand.library_systems.builtin.tables import LoanRow
from stackhand.schemas.items import ItemStatus
from tests.factories import create_item, create_patron
from tests.support.api_requests import get_error, post_check_in, post_loan
from tests.support.concurrency import map_concurrently
from tests.support.postgres import count_rows


def test_check_in_clears_lost_status(session, staff_client, branch):
    item = create_item(session, branch, status=ItemStatus.LOST)

    result = post_check_in(staff_client, item).json()

    assert (result["clearedStatus"], result["routing"]) == ("lost", "shelve")
    assert staff_client.get(f"/items/{item.barcode}").json()["status"] == "available"


def test_check_in_accepts_codabar_letters(staff_client, item):
    response = post_check_in(staff_client, item, itemBarcode=f"A{item.barcode}B")

    assert response.json()["itemBarcode"] == item.barcode


def test_check_in_at_an_unknown_branch_is_refused(staff_client, item):
    response = post_check_in(staff_client, item, branchId="unknown")

    assert get_error(response) == (404, "branch_not_found")


def test_patron_lookup_accepts_codabar_letters(staff_client, patron):
    assert staff_client.get(f"/patrons/A{patron.barcode}B").json()["name"] == patron.name


def test_loan_accepts_codabar_letters_on_both_barcodes(staff_client, item, patron):
    barcodes = {"itemBarcode": f"A{item.barcode}B", "patronBarcode": f"C{patron.barcode}D"}

    loan = post_loan(staff_client, item, patron, **barcodes).json()

    assert (loan["itemBarcode"], loan["patronBarcode"]) == (item.barcode, patron.barcode)


def test_refused_loan_names_the_reason_and_the_title(session, staff_client, institution, item):
    patron = create_patron(session, institution, block_reason="Unpaid fees")

    response = post_loan(staff_client, item, patron)

    assert get_error(response) == (409, "patron_blocked")
    assert response.json()["itemTitle"] == item.title


def test_twenty_concurrent_check_outs_create_one_loan(session, staff_client, institution, item):
    patrons = [create_patron(session, institution) for _ in range(20)]

    responses = map_concurrently(lambda patron: post_loan(staff_client, item, patron), patrons)

    assert sorted(response.status_code for response in responses) == [201] + [409] * 19
    assert count_rows(LoanRow) == 1
