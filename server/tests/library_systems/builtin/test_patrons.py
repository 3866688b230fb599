import pytest

from stackhand.errors import PatronNotFoundError
from tests.factories import create_item, create_loan, create_patron


@pytest.mark.parametrize(("block_reason", "expected_blocked"), [(None, False), ("Fines", True)])
def test_block_reason_blocks_patron(session, institution, system, block_reason, expected_blocked):
    barcode = create_patron(session, institution, block_reason=block_reason).barcode

    patron = system.get_patron(barcode)

    assert (patron.blocked, patron.block_reason) == (expected_blocked, block_reason)


def test_loan_count_excludes_other_patrons(session, system, branch, patron, other_patron):
    for borrower in [patron, patron, other_patron]:
        create_loan(session, create_item(session, branch), borrower)

    assert system.get_patron(patron.barcode).loan_count == 2


def test_partial_barcode_is_not_found(system, patron):
    with pytest.raises(PatronNotFoundError):
        system.get_patron(patron.barcode[:-1])
