import pytest
from hypothesis import HealthCheck, example, given, settings
from hypothesis import strategies as st

from stackhand.library_systems.builtin.search import PAGE_SIZE
from stackhand.library_systems.builtin.search_candidates import MAX_CANDIDATE_COUNT
from tests.factories import create_item


def search_titles(system, query, item_format=None):
    return [record.title for record in system.search_catalog(query, item_format, None).records]


@pytest.mark.parametrize(
    ("fields", "query"),
    [
        ({"author": "Marková, Ivana"}, "markova"),
        ({"author": "Markova, Ivana"}, "MARKOVÁ"),
        ({"author": "Miłosz, Czesław"}, "czeslaw milosz"),
        ({"author": "O’Brien, Tim"}, "obrien"),
        ({"title": "L'Étranger"}, "etranger"),
        ({"title": "Die Straße"}, "strasse"),
        ({"title": "The Great Gatsby", "author": "Fitzgerald"}, "fitz gats"),
        ({"title": "Modern internationalization"}, "internationalization"),
        ({"title": '100% "real"'}, '100% "'),
        ({"title": "Война и мир"}, "МИР"),
        ({"title": "تَارِيخ العرب"}, "تاريخ"),
        ({"title": "中国历史地图"}, "历史"),
        ({"title": "中国历史地图"}, "图"),
        ({"title": "한국의 역사"}, "역사"),
        ({"call_number": "QA76.73.P98 H65 2002"}, "qa 76.73 .p9"),
        ({"call_number": "FIC ADA"}, "fic ada"),
        ({"isbn": "0521824850 (pbk.)"}, "978-0-521-82485-9"),
        ({"isbn": "9780521824859"}, "0 521 82485 0"),
        ({"isbn": "080442957X"}, "080442957x"),
        ({"barcode": "00/7%"}, " 00/7% "),
    ],
)
def test_query_finds_record(session, system, branch, item, fields, query):
    expected_item = create_item(session, branch, **fields)

    assert search_titles(system, query) == [expected_item.title]


@pytest.mark.parametrize("query", ["", "%", "_", "march", "middlemarch dickens", "format:book"])
def test_query_without_match_finds_nothing(system, item, query):
    assert search_titles(system, query) == []


def test_ranking_is_exact_title_then_prefix_then_length(session, system, branch):
    titles = ["Art", "Art now", "Art and illusion", "On art", "The story of art"]
    for title in reversed(titles):
        create_item(session, branch, title=title)

    assert search_titles(system, "art") == titles


def test_punctuation_decides_between_exact_titles(session, system, branch):
    for title in ["C primer", "C++ primer", "C# primer"]:
        create_item(session, branch, title=title)

    assert search_titles(system, "c++ primer")[0] == "C++ primer"


def test_call_number_matches_are_in_shelf_order(session, system, branch):
    for call_number in ["QA760 .A1", "QA76.9 .A1", "QA76.73 .A1"]:
        create_item(session, branch, call_number=call_number)

    records = system.search_catalog("QA76", None, None).records

    assert [record.call_number for record in records] == ["QA76.73 .A1", "QA76.9 .A1", "QA760 .A1"]


@pytest.mark.parametrize("query", ["dune", "herbert", "PS3558"])
def test_format_filter_excludes_other_formats(session, system, branch, query):
    for title, item_format in [("Dune", "book"), ("Dune on film", "video")]:
        create_item(
            session, branch, title=title, format=item_format, author="Herbert", call_number="PS3558"
        )

    assert search_titles(system, query, "video") == ["Dune on film"]


def test_copies_are_one_result(session, system, other_branch, item):
    create_item(session, other_branch, title=item.title)

    assert search_titles(system, "middlemarch") == ["Middlemarch"]


def test_pages_hold_each_match_once(session, system, branch):
    titles = [f"Poems {index:02}" for index in range(PAGE_SIZE + 1)]
    for title in titles:
        create_item(session, branch, title=title)
    first_page = system.search_catalog("poems", None, None)

    last_page = system.search_catalog("poems", None, first_page.next_cursor)

    assert sorted(record.title for record in first_page.records + last_page.records) == titles
    assert (last_page.total_count, last_page.next_cursor, last_page.truncated) == (
        len(titles),
        None,
        False,
    )


@pytest.mark.parametrize("other_title", ["A history", "History"])
def test_exact_title_ranks_first_in_truncated_results(session, system, branch, other_title):
    for index in range(MAX_CANDIDATE_COUNT + 1):
        create_item(session, branch, title=f"{other_title} {index}")
    create_item(session, branch, title="History")

    page = system.search_catalog("history", None, None)

    assert (page.records[0].title, page.truncated) == ("History", True)


# The examples only read, so they can share the fixtures.
@settings(suppress_health_check=[HealthCheck.function_scoped_fixture], deadline=None)
@given(st.text(st.characters()))
@example("\x00")
@example("\ud800")
@example("\ufdfa" * 1000)
@example("'; DROP TABLE item; --")
def test_any_text_is_a_valid_query(system, item, query):
    assert search_titles(system, query) in ([], [item.title])
