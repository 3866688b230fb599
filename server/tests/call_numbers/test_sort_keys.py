from decimal import Decimal
from itertools import pairwise
from string import ascii_uppercase

import pytest
from hypothesis import example, given, settings
from hypothesis import strategies as st

from stackhand.call_numbers import MAX_SORT_KEY_LENGTH, CallNumberScheme, normalize_call_number

SHELF_ORDERS = {
    "class letters": ("lc", ["P301", "PS3545", "Q1", "QA1"]),
    "class numbers": ("lc", ["QA9", "QA76", "QA76.73", "QA76.9", "QA760"]),
    "decimal cutters": ("lc", ["QA9", "QA9 .I48", "QA9 .I5", "QA9 .I5 B12", "QA9 .I5 B2"]),
    "work letters": ("lc", ["PZ7 .L97", "PZ7 .L97 Ho", "PZ7 .L971"]),
    "years": ("lc", ["B2 .A1 1999", "B2 .A1 2000", "B2 .A1 2000 pt.1", "B2 .A1 2000b"]),
    "ordinals": ("lc", ["KF4558 2nd", "KF4558 14th", "KF4558 .A1"]),
    "volumes": ("lc", ["B2 .A1 c.2", "B2 .A1 v.2", "B2 .A1 v.2 c.10", "B2 .A1 v.10", "B2 .A1 B2"]),
    "numbering without periods": (
        "lc",
        ["M3 .B1 1990 v2", "M3 .B1 1990 v10", "M3 .B1 op9", "M3 .B1 op10"],
    ),
    "months": ("lc", ["AP2 .T5 2020 Jan.", "AP2 .T5 2020 April", "AP2 .T5 2020:Dec"]),
    "prefixes": ("lc", ["F12", "J87", "JA1", "Q1", "Z9", "Folio N6", "J PZ7", "REF A1", "REF Z9"]),
    "NLM classes": ("nlm", ["QS 4 G7", "W1 JO649", "W1 JO65", "W 18 A1", "WB 39 H2", "WB 100 A1"]),
    "Dewey decimals": ("dewey", ["004", "020.9", "331", "331.041", "331.1", "900"]),
    "Dewey cutters": ("dewey", ["813.54 K48", "813.54 K5", "813.54 KIN", "813.6 ADA"]),
    "Dewey prefixes": ("dewey", ["999 ZED", "J 001.9 ABE", "J 599 ABE", "REF 030 WOR"]),
    "SuDoc integers": ("sudoc", ["A 1.2:F 9", "A 1.2:F 76", "A 1.11:", "A 13.2:"]),
    "SuDoc stems": ("sudoc", ["C 3.2:Z 9", "C 3.2:5", "C 3.2/A:1", "C 3.2/2:1"]),
    "natural order": (
        "local",
        ["DVD 9", "DVD 204", "FIC ADA", "FIC ÉCO", "FIC O'BRIEN", "FIC OKR"],
    ),
}

letters = st.text(ascii_uppercase, min_size=1, max_size=2)
fractions = st.decimals("0.001", "0.999", places=3)
cutters = st.tuples(st.sampled_from(ascii_uppercase), fractions)
lc_parts = st.tuples(
    st.sampled_from(["F", "Q", "QA", "KFN"]),
    st.decimals(1, 9999, places=2) | st.just(Decimal(76)),
    st.lists(cutters, max_size=2),
    st.integers(1500, 2099),
    st.integers(1, 500),
)


def format_cutter(cutter):
    letter, fraction = cutter
    return letter + str(fraction).removeprefix("0.").rstrip("0")


def format_lc(class_letters, class_number, cutters, year, volume):
    cutter_text = " ".join(map(format_cutter, cutters))
    return f"{class_letters}{class_number} {cutter_text} {year} v.{volume}"


GRAMMARS = {
    "lc": (lc_parts, format_lc),
    "dewey": (
        st.tuples(st.decimals(0, 999, places=4) | st.just(Decimal(813)), cutters),
        lambda class_number, cutter: f"{class_number:08.4f} {format_cutter(cutter)}",
    ),
    "sudoc": (st.tuples(letters, *[st.integers(1, 300)] * 3), "{} {}.{}:{}".format),
    "local": (st.tuples(letters, st.integers(0, 10**30)), "BOX {} {}".format),
}


@pytest.mark.parametrize(("scheme", "call_numbers"), SHELF_ORDERS.values(), ids=list(SHELF_ORDERS))
def test_keys_follow_shelf_order(scheme, call_numbers):
    for left, right in pairwise(call_numbers):
        assert normalize_call_number(left, scheme) < normalize_call_number(right, scheme)


@pytest.mark.parametrize(
    ("scheme", "spellings"),
    [
        ("lc", ["QA76.73.P98 H65 2002", "qa 76.73 .p98 .h65  2002", " QA76.73P98H65\n2002"]),
        ("lc", ["B2 .A1 v.2 c.3", "B2 .A1 Vol. 2 copy 3"]),
        ("dewey", ["641.5945 H39", "641.5/945 h39", "641'.5945H39"]),
        ("sudoc", ["Y 4.F 76/2:AF 8", "y4.f76 / 2: af8"]),
        ("local", ["DVD 204", "dvd-0204"]),
    ],
)
def test_case_and_spacing_do_not_change_key(scheme, spellings):
    assert len({normalize_call_number(spelling, scheme) for spelling in spellings}) == 1


@pytest.mark.parametrize(
    ("call_number", "scheme"),
    [
        ("REF QA76.9 .D3", "lc"),
        ("M452 .B4 op.18:no.1", "lc"),
        ("WB 100 H322", "nlm"),
        ("813.54 K58", "dewey"),
        ("REF 030 W92", "dewey"),
        ("A 13.28:W 63", "sudoc"),
        ("Y 4.F 76/2:AF 8", "sudoc"),
        ("DVD 204", "local"),
        ("FIC ADA", "local"),
    ],
)
def test_missing_scheme_is_detected(call_number, scheme):
    assert normalize_call_number(call_number) == normalize_call_number(call_number, scheme)


@pytest.mark.parametrize(
    "call_numbers",
    [
        ["FIC ADA", "FIC ADA v.2", "FIC ADA v.10", "FIC KIN", "FIC KIN 2", "FIC LE"],
        ["DVD 99", "DVD 204", "DVD 204 disc 2", "DVD 1204"],
    ],
)
def test_detection_keeps_local_sequence_together(call_numbers):
    assert sorted(call_numbers, key=normalize_call_number) == call_numbers


@pytest.mark.parametrize("scheme", CallNumberScheme)
def test_unparsable_text_sorts_as_local(scheme):
    assert normalize_call_number("FIC ADA", scheme) == normalize_call_number("FIC ADA", "local")


@pytest.mark.parametrize("call_number", ["B2 .A1 1999", "813.54 KIN", "FIC ADA"])
@pytest.mark.parametrize(("volume", "copy_number"), [("2", "3"), ("vol. 2", "c.3")])
def test_separate_volume_and_copy_equal_embedded_ones(call_number, volume, copy_number):
    key = normalize_call_number(call_number, volume=volume, copy_number=copy_number)

    assert key == normalize_call_number(f"{call_number} v.2 c.3")


@pytest.mark.parametrize("scheme", GRAMMARS)
@settings(deadline=None)
@given(data=st.data())
def test_key_order_equals_order_of_parts(scheme, data):
    parts_strategy, format_parts = GRAMMARS[scheme]
    shelf = data.draw(st.lists(parts_strategy, min_size=2, max_size=10))

    sorted_shelf = sorted(
        shelf, key=lambda parts: normalize_call_number(format_parts(*parts), scheme)
    )

    assert sorted_shelf == sorted(shelf)


@settings(deadline=None)
@given(st.text(st.characters()), st.none() | st.sampled_from(CallNumberScheme))
@example("\U00020000" * 500, None)
@example("9" * 5000, None)
@example("A1\x00\ud800", None)
def test_any_text_gives_a_bounded_key_that_utf16_orders_by_code_point(text, scheme):
    key = normalize_call_number(text, scheme, volume=text, copy_number=text)

    assert len(key.encode("utf-16-le")) == 2 * len(key) <= 2 * MAX_SORT_KEY_LENGTH
    assert "\x00" not in key
