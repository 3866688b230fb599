import pytest

from tests.library_systems.koha.payloads import BARCODE, build_item, build_item_type


def test_branches_and_locations_are_sorted_by_name(system):
    centerville, midway = system.list_branches()

    assert (centerville.id, centerville.name, midway.id) == ("CPL", "Centerville", "MPL")
    assert midway.shelving_locations == ["Fiction", "General stacks", "On display", "Unassigned"]


def test_locations_with_equal_descriptions_have_distinct_names(system, koha):
    koha.set_codes(locations={"A": "Stacks", "B": "Stacks"})

    locations = system.list_branches()[0].shelving_locations

    assert locations == ["Stacks (A)", "Stacks (B)", "Unassigned"]


@pytest.mark.parametrize(
    ("description", "expected_status"),
    [
        ("Missing in inventory", "missing"),
        ("Vermisst", "missing"),
        ("Lost and paid for", "lost"),
        ("Disc missing", "lost"),
        (None, "lost"),
    ],
)
def test_description_of_lost_value_decides_status(system, koha, description, expected_status):
    koha.set_codes(lost_values={"9": description})
    koha.set_items(build_item(lost_status=9))

    assert system.get_item(BARCODE).status == expected_status


@pytest.mark.parametrize(
    ("description", "sip_media_type", "expected_format"),
    [
        ("Books", None, "book"),
        ("Continuing Resources", None, "serial"),
        ("Périodiques", None, "serial"),
        ("Visual Materials", None, "video"),
        ("Book on CD", None, "audio"),
        ("Sheet music", None, "score"),
        ("Maps", None, "map"),
        ("CD-ROM", None, "other"),
        ("Bound books", "003", "serial"),
    ],
)
def test_item_type_decides_format(system, koha, description, sip_media_type, expected_format):
    koha.set_rows("/item_types", build_item_type("BK", description, sip_media_type))

    assert system.get_item(BARCODE).format == expected_format
