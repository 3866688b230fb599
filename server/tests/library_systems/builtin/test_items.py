import pytest

from stackhand.errors import ItemNotFoundError
from tests.factories import create_item, create_loan


@pytest.mark.parametrize("barcode", ["00123", "A/1", "50%", "A+B", "A 1", "O'1"])
def test_barcode_is_text(session, system, branch, barcode):
    create_item(session, branch, barcode=barcode, title="Emma")

    assert system.get_item(barcode).title == "Emma"


@pytest.mark.parametrize("barcode", ["123A", "00123a", "0012", "0012%"])
def test_barcode_must_match_exactly(session, system, branch, barcode):
    create_item(session, branch, barcode="00123A")

    with pytest.raises(ItemNotFoundError, match="Barcode not found in catalog"):
        system.get_item(barcode)


def test_item_shows_volume_and_copy(session, system, branch):
    row = create_item(session, branch, volume="3", copy_number="2")

    item = system.get_item(row.barcode)

    assert (item.volume, item.copy_number) == ("v.3", "c.2")


def test_item_has_due_date_of_open_loan(session, system, item, patron):
    loan = create_loan(session, item, patron)

    assert system.get_item(item.barcode).due_at == loan.due_at


def test_get_items_omits_unknown_barcodes(system, item):
    assert list(system.get_items(["unknown", item.barcode])) == [item.barcode]


def test_get_items_accepts_no_barcodes(system, item):
    assert system.get_items([]) == {}
