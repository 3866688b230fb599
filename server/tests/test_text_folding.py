import pytest

from stackhand.text_folding import fold_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Marková", "markova"),
        ("Markova\u0301", "markova"),
        ("Straße", "strasse"),
        ("Łódź, Œuvres", "lodz, oeuvres"),
        ("O’Brien", "o'brien"),
        ("ＱＡ７６ ٣", "qa76 3"),
        ("역사", "역사"),
    ],
)
def test_fold_text_removes_case_and_accents(text, expected):
    assert fold_text(text) == expected
