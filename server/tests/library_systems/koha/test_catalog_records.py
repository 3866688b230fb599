import pytest

from stackhand.errors import NotFoundError
from stackhand.library_systems.koha.catalog_records import MAX_ITEM_COUNT
from stackhand.schemas.catalog import BranchAvailability
from tests.library_systems.koha.payloads import BARCODE, build_biblio, build_item


def test_availability_counts_items_by_branch(system, koha):
    koha.set_items(
        build_item(1),
        build_item(2, checked_out_date="2027-01-30"),
        build_item(3, holding_library_id="MPL"),
    )

    assert system.get_catalog_record("7").availability == [
        BranchAvailability(branch_id="CPL", available_count=1, total_count=2),
        BranchAvailability(branch_id="MPL", available_count=1, total_count=1),
    ]


def test_record_has_first_isbn_publisher_and_items(system, koha):
    koha.set_rows("/biblios", build_biblio(isbn="0306406152 | 9780306406157", publisher="Reef,"))

    record = system.get_catalog_record("7")

    assert (record.isbn, record.publisher) == ("0306406152", "Reef")
    assert [item.barcode for item in record.items] == [BARCODE]


@pytest.mark.parametrize(
    ("copyright_date", "year_text", "expected"),
    [(2019, None, 2019), (None, "DL 2004", 2004), (None, None, None)],
)
def test_publication_year_uses_either_field(system, koha, copyright_date, year_text, expected):
    biblio = build_biblio(copyright_date=copyright_date, publication_year=year_text)
    koha.set_rows("/biblios", biblio)

    assert system.get_catalog_record("7").publication_year == expected


@pytest.mark.parametrize("record_id", ["8", "7abc"])
def test_unknown_record_is_not_found(system, record_id):
    with pytest.raises(NotFoundError):
        system.get_catalog_record(record_id)


def test_search_page_is_shorter_if_records_have_many_items(system, koha):
    koha.set_rows("/biblios", build_biblio(7), build_biblio(8))
    koha.set_items(build_item(), total_count=MAX_ITEM_COUNT + 1)

    page = system.search_catalog("tide", None, None)

    assert len(page.records) == 1
    assert page.next_cursor is not None
