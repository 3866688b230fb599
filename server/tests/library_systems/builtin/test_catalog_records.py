from uuid import UUID

import pytest

from stackhand.errors import NotFoundError
from tests.factories import create_item


def test_record_counts_availability_by_branch(session, system, branch, other_branch, item):
    create_item(session, branch, title=item.title, status="checkedOut")
    create_item(session, other_branch, title=item.title, status="missing")

    record = system.get_catalog_record(str(item.catalog_record_id))

    assert [entry.model_dump() for entry in record.availability] == [
        {"branch_id": str(branch.id), "available_count": 1, "total_count": 2},
        {"branch_id": str(other_branch.id), "available_count": 0, "total_count": 1},
    ]


def test_record_lists_copies_in_shelf_order(session, system, branch, item):
    for copy_number in ["10", "2"]:
        create_item(session, branch, title=item.title, copy_number=copy_number)

    record = system.get_catalog_record(str(item.catalog_record_id))

    assert [copy.copy_number for copy in record.items] == [None, "c.2", "c.10"]


def test_another_edition_is_another_record(session, system, branch, item):
    create_item(session, branch, title=item.title, publication_year=1994)

    record = system.get_catalog_record(str(item.catalog_record_id))

    assert [copy.barcode for copy in record.items] == [item.barcode]


@pytest.mark.parametrize("record_id", ["abc", str(UUID(int=1))])
def test_unknown_record_id_is_not_found(system, item, record_id):
    with pytest.raises(NotFoundError):
        system.get_catalog_record(record_id)
