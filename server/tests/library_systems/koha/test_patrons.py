import pytest

from stackhand.errors import PatronNotFoundError
from tests.library_systems.koha.payloads import CARD_NUMBER, build_patron


def test_get_patron_returns_name_email_and_loan_count(system):
    patron = system.get_patron(CARD_NUMBER)

    assert (patron.name, patron.email, patron.loan_count) == ("Inés Varga", "ines@example.org", 2)
    assert not patron.blocked


@pytest.mark.parametrize(
    ("flag", "block_code"),
    [
        ("restricted", "restricted"),
        ("expired", "expired"),
        ("patron_card_lost", "cardLost"),
        ("incorrect_address", "addressUnconfirmed"),
    ],
)
def test_flag_blocks_patron(system, koha, flag, block_code):
    koha.set_rows("/patrons", build_patron(**{flag: True}))

    patron = system.get_patron(CARD_NUMBER)

    assert (patron.blocked, patron.block_code) == (True, block_code)


def test_card_number_matches_exactly(system, koha):
    koha.set_rows("/patrons", build_patron(cardnumber="P100"))

    with pytest.raises(PatronNotFoundError):
        system.get_patron("p100")
