import pytest

from stackhand.call_numbers import format_copy_number, format_volume


@pytest.mark.parametrize(
    ("volume", "expected"),
    [
        ("2", "v.2"),
        (" v.2 ", "v.2"),
        ("pt. 1", "pt. 1"),
        ("1998", "1998"),
        (" ", None),
        (None, None),
    ],
)
def test_only_an_unlabeled_volume_number_gets_a_label(volume, expected):
    assert format_volume(volume) == expected


def test_copy_number_gets_its_own_label():
    assert format_copy_number("2") == "c.2"
