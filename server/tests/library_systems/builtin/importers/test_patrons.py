import pytest

PATRONS = "barcode,name,email,block_reason\n007,Ada Okafor,ada@example.org,Unpaid fees\n"


def test_patron_is_created(run_import, system):
    run_import(PATRONS, kind="patrons")

    patron = system.get_patron("007")
    assert (patron.name, patron.email) == ("Ada Okafor", "ada@example.org")
    assert (patron.blocked, patron.block_reason) == (True, "Unpaid fees")


def test_second_import_of_same_file_changes_nothing(run_import):
    run_import(PATRONS, kind="patrons")

    summary = run_import(PATRONS, kind="patrons")

    assert (summary.created_count, summary.updated_count, summary.unchanged_count) == (0, 0, 1)


def test_empty_block_reason_lifts_block(run_import, system):
    run_import(PATRONS, kind="patrons")

    run_import("barcode,name,block_reason\n007,Ada Okafor,\n", kind="patrons")

    assert not system.get_patron("007").blocked


def test_absent_block_reason_column_keeps_block(run_import, system):
    run_import(PATRONS, kind="patrons")

    run_import("barcode,name\n007,Ada Reyes\n", kind="patrons")

    patron = system.get_patron("007")
    assert (patron.name, patron.blocked) == ("Ada Reyes", True)


def test_short_row_keeps_values_of_missing_cells(run_import, system):
    run_import(PATRONS, kind="patrons")

    run_import("barcode,name,email,block_reason\n007,Ada Okafor", kind="patrons")

    patron = system.get_patron("007")
    assert (patron.email, patron.blocked) == ("ada@example.org", True)


def test_row_with_invalid_email_applies_its_other_cells(run_import, system):
    run_import(PATRONS, kind="patrons")

    run_import(
        "barcode,name,email,block_reason\n007,Ada,a@example.org; b@example.org,Card stolen\n",
        kind="patrons",
    )

    patron = system.get_patron("007")
    assert (patron.email, patron.block_reason) == ("ada@example.org", "Card stolen")


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        ("008,,,", "column 'name' is empty"),
        ("007,Luis Ferrer,,", "row 2 has the same barcode"),
    ],
)
def test_invalid_row_is_skipped_with_reason(run_import, row, expected_reason):
    summary = run_import(PATRONS + row, kind="patrons")

    assert [skipped_row.reason for skipped_row in summary.skipped_rows] == [expected_reason]
