import pytest

from stackhand.schemas.items import ItemFormat
from tests.factories import create_item


def search_titles(client, **parameters):
    response = client.get("/catalog", params=parameters).raise_for_status()
    return [record["title"] for record in response.json()["records"]]


@pytest.mark.parametrize(
    ("item_format", "expected"), [("", ["Dune", "Dune: part two"]), ("video", ["Dune: part two"])]
)
def test_search_filters_by_format(session, staff_client, branch, item_format, expected):
    create_item(session, branch, title="Dune")
    create_item(session, branch, title="Dune: part two", format=ItemFormat.VIDEO)

    assert search_titles(staff_client, q="dune", format=item_format) == expected


def test_search_accepts_a_codabar_barcode(staff_client, item):
    assert search_titles(staff_client, q=f"A{item.barcode}B") == [item.title]


@pytest.mark.parametrize("query", ["", "%", "'\"", "\x00", "図書館", "x" * 1000])
def test_any_text_is_a_valid_query(staff_client, item, query):
    assert search_titles(staff_client, q=query) == []
