from datetime import UTC, datetime

import pytest

from stackhand.schemas.items import ItemStatus
from stackhand.services.in_house_uses import list_in_house_uses
from tests.factories import create_item
from tests.support.api_requests import build_scan, start_work_session, submit_scans


@pytest.fixture
def reshelving_path(session, staff_client, branch):
    create_item(session, branch, barcode="31")
    create_item(session, branch, barcode="32", status=ItemStatus.LOST)
    return start_work_session(staff_client, branch, kind="reshelving", location=None)


def list_used_barcodes(session, institution):
    return [use.item.barcode for use in list_in_house_uses(session, institution.id)]


def test_each_scan_of_a_cataloged_item_is_a_use(
    session, staff_client, institution, reshelving_path
):
    scans = [build_scan(barcode) for barcode in ("31", "32", "unknown", "31")]

    submit_scans(staff_client, reshelving_path, scans)

    assert list_used_barcodes(session, institution) == ["31", "32", "31"]


def test_replayed_scan_is_one_use(session, staff_client, institution, reshelving_path):
    scans = [build_scan("31")]
    submit_scans(staff_client, reshelving_path, scans)

    submit_scans(staff_client, reshelving_path, scans)

    assert list_used_barcodes(session, institution) == ["31"]


def test_inventory_scan_is_not_a_use(session, staff_client, institution, branch):
    scans = [build_scan(create_item(session, branch).barcode)]

    submit_scans(staff_client, start_work_session(staff_client, branch), scans)

    assert list_used_barcodes(session, institution) == []


def test_uses_belong_to_one_institution(session, staff_client, other_institution, reshelving_path):
    submit_scans(staff_client, reshelving_path, [build_scan("31")])

    assert list_used_barcodes(session, other_institution) == []


def test_range_includes_its_start_and_excludes_its_end(
    session, staff_client, institution, reshelving_path
):
    times = [datetime(2027, 1, day, tzinfo=UTC) for day in (1, 2, 3)]
    scans = [build_scan("31", scannedAt=time.isoformat()) for time in times]
    submit_scans(staff_client, reshelving_path, scans)

    uses = list_in_house_uses(session, institution.id, times[1], times[2])

    assert [use.used_at for use in uses] == [times[1]]
