import pytest

from stackhand.errors import MonographsOnlyError, UnknownLocationError
from stackhand.schemas.items import PermanentLocationChange, TemporaryLocationChange
from tests.factories import create_item

MOVE_TO_RESERVES = PermanentLocationChange(permanent_location="Reserves")


@pytest.mark.parametrize(
    ("change", "expected_locations"),
    [
        (MOVE_TO_RESERVES, ("Reserves", "Display")),
        (TemporaryLocationChange(temporary_location="Reserves"), ("Stacks", "Reserves")),
        (TemporaryLocationChange(temporary_location=None), ("Stacks", None)),
    ],
)
def test_change_stores_only_the_named_location(session, system, branch, change, expected_locations):
    barcode = create_item(session, branch, temporary_location="Display").barcode

    system.change_item_location(barcode, change)

    item = system.get_item(barcode)
    assert (item.permanent_location, item.temporary_location) == expected_locations


@pytest.mark.parametrize("item_format", ["book", "video", "audio", "score", "map", "other"])
def test_every_format_except_serial_is_a_monograph(session, system, branch, item_format):
    barcode = create_item(session, branch, format=item_format).barcode

    assert system.change_item_location(barcode, MOVE_TO_RESERVES).permanent_location == "Reserves"


def test_serial_is_refused(session, system, branch):
    barcode = create_item(session, branch, format="serial").barcode

    with pytest.raises(MonographsOnlyError, match="Location change supports monographs only"):
        system.change_item_location(barcode, MOVE_TO_RESERVES)


@pytest.mark.parametrize(
    "change",
    [
        PermanentLocationChange(permanent_location="Maps"),
        TemporaryLocationChange(temporary_location="Maps"),
    ],
)
def test_location_of_another_branch_is_refused(system, item, other_branch, change):
    with pytest.raises(UnknownLocationError):
        system.change_item_location(item.barcode, change)
