from urllib.parse import quote

import pytest

from stackhand.schemas.items import ItemFormat, ItemStatus
from tests.factories import create_item
from tests.support.api_requests import get_error


@pytest.mark.parametrize("barcode", ["000123", "A/1", "50%2F", "A+B", "A B", "A?B#C"])
def test_barcode_is_text_in_a_path(session, server, staff_client, branch, barcode):
    create_item(session, branch, barcode=barcode)

    # Starlette's TestClient decodes a path twice, so this test needs a real server.
    with server.create_client(dict(staff_client.headers)) as client:
        response = client.get(f"/items/{quote(barcode, safe='')}")

    assert response.json()["barcode"] == barcode


@pytest.mark.parametrize("scanned_text", ["A31234B", "d31234c", " 31234 "])
def test_lookup_ignores_codabar_letters_and_white_space(
    session, staff_client, branch, scanned_text
):
    create_item(session, branch, barcode="31234")

    assert staff_client.get(f"/items/{scanned_text}").json()["barcode"] == "31234"


def test_exact_barcode_takes_precedence_over_codabar(session, staff_client, branch):
    create_item(session, branch, barcode="31234")
    create_item(session, branch, barcode="A31234B")

    assert staff_client.get("/items/A31234B").json()["barcode"] == "A31234B"


def test_unknown_barcode_is_not_found(staff_client):
    assert staff_client.get("/items/A404B").json() == {
        "code": "item_not_found",
        "message": "Barcode not found in catalog",
    }


def test_neighbors_route_accepts_a_barcode_with_a_slash(session, staff_client, branch):
    previous = create_item(session, branch, call_number="QA9 .A1")
    create_item(session, branch, call_number="QA76 .A1", barcode="A/1")

    neighbors = staff_client.get("/items/A%2F1/neighbors").json()

    assert (neighbors["previous"]["barcode"], neighbors["next"]) == (previous.barcode, None)


def test_location_list_classifies_items_for_offline_use(session, staff_client, branch):
    create_item(session, branch, call_number="QA1")
    create_item(session, branch, call_number="QA2", status=ItemStatus.LOST)
    create_item(session, branch, call_number="QA3", temporary_location="Reserves")

    page = staff_client.get("/items", params={"branchId": branch.id, "location": "Stacks"}).json()

    assert [item["exceptionType"] for item in page["items"]] == [None, "lost", "wrongLocation"]


def test_shelf_list_defaults_to_the_next_50_items(session, staff_client, branch):
    items = [create_item(session, branch, call_number=f"QA{n}") for n in range(1, 53)]

    page = staff_client.get("/shelf-list", params={"startBarcode": items[0].barcode}).json()

    assert [item["barcode"] for item in page["items"]] == [item.barcode for item in items[1:51]]


@pytest.mark.parametrize(("count", "status"), [(0, 422), (1, 200), (1000, 200), (1001, 422)])
def test_shelf_list_count_is_1_to_1000(staff_client, item, count, status):
    parameters = {"startBarcode": item.barcode, "requestedCount": count, "cursor": ""}

    assert staff_client.get("/shelf-list", params=parameters).status_code == status


@pytest.mark.parametrize(
    ("change", "expected"),
    [
        ({"permanentLocation": "Reserves"}, ("Reserves", "Display")),
        ({"temporaryLocation": "Reserves"}, ("Stacks", "Reserves")),
        ({"temporaryLocation": None}, ("Stacks", None)),
    ],
)
def test_location_change_is_stored(session, staff_client, branch, change, expected):
    item = create_item(session, branch, temporary_location="Display")

    staff_client.patch(f"/items/A{item.barcode}B/location", json=change)

    stored = staff_client.get(f"/items/{item.barcode}").json()
    assert (stored["permanentLocation"], stored["temporaryLocation"]) == expected


@pytest.mark.parametrize(
    ("item_format", "change", "code"),
    [
        (ItemFormat.SERIAL, {"permanentLocation": "Reserves"}, "monographs_only"),
        (ItemFormat.BOOK, {"permanentLocation": "Attic"}, "unknown_location"),
        (ItemFormat.BOOK, {"permanentLocation": None}, "invalid_request"),
        (ItemFormat.BOOK, {}, "invalid_request"),
    ],
)
def test_invalid_location_change_is_refused(
    session, staff_client, branch, item_format, change, code
):
    item = create_item(session, branch, format=item_format)

    response = staff_client.patch(f"/items/{item.barcode}/location", json=change)

    assert get_error(response) == (422, code)
