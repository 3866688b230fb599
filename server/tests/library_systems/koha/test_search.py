import json

import pytest

from stackhand.library_systems.koha.search import MAX_CANDIDATE_COUNT, PAGE_SIZE
from stackhand.schemas.items import ItemFormat
from tests.library_systems.koha.koha_mock import build_list_response
from tests.library_systems.koha.payloads import BARCODE, build_biblio


def build_biblios(record_count):
    return [build_biblio(100 + index, title="Atlas of tides") for index in range(record_count)]


def get_conditions(koha):
    return json.loads(koha.list_requests("/biblios")[0].url.params["q"])["-and"]


def test_search_ranks_exact_title_then_prefix_then_length(system, koha):
    titles = ["Tides", "Tides of the North Sea", "On tides", "Atlas of tides"]
    biblios = [build_biblio(index, title=title) for index, title in enumerate(reversed(titles))]
    koha.set_rows("/biblios", *biblios)

    page = system.search_catalog("TIDES", None, None)

    assert [record.title for record in page.records] == titles


def test_search_requires_every_word_and_drops_wildcards(system, koha):
    system.search_catalog("tide% _okafor", None, None)

    [has_all_words] = get_conditions(koha)
    assert has_all_words["-and"] == [
        [{field: {"like": pattern}} for field in ("me.title", "me.subtitle", "me.author")]
        for pattern in ("%tide%", "%okafor%")
    ]


def test_query_without_words_has_no_matches(system):
    assert system.search_catalog("%", None, None).records == []


@pytest.mark.parametrize("isbn", ["0-306-40615-2", "9780306406157"])
def test_either_isbn_form_matches_both(system, koha, isbn):
    system.search_catalog(isbn, None, None)

    assert get_conditions(koha) == [{"isbn": {"like": "%030640615%"}}]


def test_search_finds_record_by_barcode(system, koha):
    koha.set_rows("/biblios")

    assert [record.id for record in system.search_catalog(BARCODE, None, None).records] == ["7"]


def test_format_filter_becomes_item_type_condition(system, koha):
    system.search_catalog("tides", ItemFormat.SERIAL, None)

    assert [{"item_type": ["CR"]}, {"me.serial": 1}] in get_conditions(koha)


def test_book_filter_omits_serial_with_book_item_type(system, koha):
    koha.set_rows("/biblios", build_biblio(serial=True))

    assert system.search_catalog("tides", ItemFormat.BOOK, None).records == []


def test_cursor_returns_remaining_records(system, koha):
    koha.set_rows("/biblios", *build_biblios(PAGE_SIZE + 1))
    cursor = system.search_catalog("tides", None, None).next_cursor

    page = system.search_catalog("tides", None, cursor)

    assert [record.id for record in page.records] == [str(100 + PAGE_SIZE)]
    assert page.next_cursor is None


def test_truncated_search_still_finds_exact_title(system, koha):
    results = [build_biblios(MAX_CANDIDATE_COUNT + 1), [build_biblio(title="Tides")]]
    koha.router.get("/api/v1/biblios").mock(side_effect=map(build_list_response, results))

    page = system.search_catalog("tides", None, None)

    assert (page.records[0].title, page.truncated) == ("Tides", True)
