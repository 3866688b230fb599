from io import BytesIO

import pytest
from openpyxl import Workbook

from stackhand.library_systems.builtin.importers.errors import ImportFileError

HEADER = ["Barcode", "Title", "Branch", "Location"]
ROW = ["1", "Emma", "Main", "Stacks"]


def build_workbook(*sheets, first_cell_format="General"):
    workbook = Workbook()
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
        sheet["A2"].number_format = first_cell_format
    file = BytesIO()
    workbook.save(file)
    return file.getvalue()


@pytest.mark.parametrize(
    ("value", "barcode_format", "expected"),
    [
        ("007", "@", "007"),
        (39001000000001, "General", "39001000000001"),
        (1234, "00000000", "00001234"),
    ],
)
def test_barcode_keeps_all_digits(run_import, system, value, barcode_format, expected):
    run_import(build_workbook([HEADER, [value, *ROW[1:]]], first_cell_format=barcode_format))

    assert system.get_item(expected).title == "Emma"


@pytest.mark.parametrize(
    ("value", "number_format", "expected"),
    [
        (5.133, "000.000", "005.133"),
        (20, "000.000", "020.000"),
        (5.1334, "000.000", "005.1334"),
        (5.1, "000.###", "005.1"),
    ],
)
def test_dewey_number_keeps_zeros_of_its_format(run_import, system, value, number_format, expected):
    rows = [["Call number", *HEADER], [value, *ROW]]

    run_import(build_workbook(rows, first_cell_format=number_format))

    assert system.get_item("1").call_number == expected


def test_empty_last_cell_clears_stored_value(run_import, system):
    header = [*HEADER, "Temporary location"]
    run_import(build_workbook([header, [*ROW, "Display"]]))

    run_import(build_workbook([header, ROW]))

    assert system.get_item("1").temporary_location is None


def test_header_is_found_below_title_on_later_sheet(run_import):
    summary = run_import(build_workbook([["Notes"]], [["Inventory 2026"], [], HEADER, ROW]))

    assert summary.created_count == 1


def test_skipped_row_has_spreadsheet_row_number(run_import):
    summary = run_import(build_workbook([[], HEADER, ROW, [], ["2"]]))

    assert summary.skipped_rows[0].row_number == 5


@pytest.mark.parametrize("barcode_format", ["General", "0" * 16])
def test_number_beyond_excel_precision_is_refused(run_import, barcode_format):
    rows = [HEADER, [3900100000000010, *ROW[1:]]]

    with pytest.raises(ImportFileError, match="row 2: a spreadsheet turned the barcode"):
        run_import(build_workbook(rows, first_cell_format=barcode_format))


def test_several_sheets_with_barcodes_are_refused(run_import):
    with pytest.raises(ImportFileError, match="save each as its own file"):
        run_import(build_workbook([HEADER, ROW], [HEADER, ROW]))


def test_truncated_workbook_is_refused(run_import):
    with pytest.raises(ImportFileError, match="not a readable XLSX workbook"):
        run_import(build_workbook([HEADER, ROW])[:-100])
