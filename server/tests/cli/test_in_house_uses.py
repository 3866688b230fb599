import csv
from pathlib import Path

import pytest

from stackhand.schemas.institutions import LibrarySystemKind
from tests.factories import create_item
from tests.support.api_requests import build_scan, start_work_session, submit_scans


@pytest.fixture
def record_use(session, staff_client, branch):
    path = start_work_session(staff_client, branch, kind="reshelving", location=None)

    def record_use(used_at="2027-01-05T17:00:00Z", **item_fields):
        item = create_item(session, branch, **item_fields)
        submit_scans(staff_client, path, [build_scan(item.barcode, scannedAt=used_at)])

    return record_use


def read_exported_rows():
    with Path("uses.csv").open(encoding="utf-8-sig", newline="") as file:
        return list(csv.DictReader(file))


def test_row_describes_the_use_in_local_time(run_command, institution, record_use):
    record_use(barcode="007", title="Émile", call_number="LB512 .E5", volume="2")

    run_command(f"export-in-house-uses {institution.id} uses.csv")

    assert read_exported_rows() == [
        {
            "used_at": "2027-01-05 12:00:00",
            "branch": "Main Library",
            "location": "Stacks",
            "barcode": "007",
            "call_number": "LB512 .E5",
            "volume": "v.2",
            "copy": "",
            "title": "Émile",
        }
    ]


def test_koha_branch_is_exported_by_id(run_command, session, institution, branch, record_use):
    record_use()
    institution.library_system = LibrarySystemKind.KOHA
    session.commit()

    run_command(f"export-in-house-uses {institution.id} uses.csv")

    assert read_exported_rows()[0]["branch"] == str(branch.id)


@pytest.mark.parametrize("title", ["=1+1", "+SUM(A1)", "-2", "@home"])
def test_formula_like_cell_stays_text(run_command, institution, record_use, title):
    record_use(title=title)

    run_command(f"export-in-house-uses {institution.id} uses.csv")

    assert read_exported_rows()[0]["title"] == f"'{title}"


def test_date_range_covers_whole_local_days(run_command, institution, record_use):
    record_use("2027-01-05T04:59:00Z", title="Day before")
    record_use("2027-01-06T04:59:00Z", title="Last minute")
    record_use("2027-01-06T05:00:00Z", title="Day after")

    run_command(f"export-in-house-uses {institution.id} uses.csv --from 2027-01-05 --to 2027-01-05")

    assert [row["title"] for row in read_exported_rows()] == ["Last minute"]


def test_existing_file_is_not_overwritten(run_command, institution):
    Path("uses.csv").write_text("earlier export")

    result = run_command(f"export-in-house-uses {institution.id} uses.csv")

    assert (result.exit_code, Path("uses.csv").read_text()) == (1, "earlier export")
