import pytest

from stackhand.errors import RequestTooLargeError
from stackhand.library_systems.builtin.importers import batches
from stackhand.library_systems.builtin.importers.errors import ImportFileError
from stackhand.library_systems.builtin.importers.files import measure_file
from stackhand.schemas.imports import MAX_IMPORT_FILE_BYTES

HEADER = "barcode,title,branch,location\n"


def build_rows(row_count):
    return "".join(f"{index},Title {index},Main,Stacks\n" for index in range(row_count))


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "the file is empty"),
        (HEADER, "no rows below its header"),
        (HEADER + "1,,Main,Stacks\n", "no row is usable; row 2: column 'title' is empty"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "save it as XLSX or CSV"),
        ("<html><table><tr><td>barcode</td></tr></table></html>", "an HTML or XML report"),
        ('<?xml version="1.0"?>\n<Workbook></Workbook>', "an HTML or XML report"),
    ],
)
def test_unusable_file_names_cause(run_import, content, expected_message):
    with pytest.raises(ImportFileError, match=expected_message):
        run_import(content)


@pytest.mark.parametrize(
    "barcode",
    [
        "3.9E+13",
        "3,9001E+13",
        "39001000000001.0",
        "39,001,000,001",
        "39.001.001",
        "39\xa0001\xa0001",
    ],
)
def test_barcode_formatted_as_number_names_row(run_import, barcode):
    with pytest.raises(ImportFileError, match="row 3: a spreadsheet turned the barcode"):
        run_import(HEADER + build_rows(1) + f'"{barcode}",Emma,Main,Stacks\n')


def test_error_after_first_batch_changes_nothing(run_import, system):
    content = HEADER + build_rows(batches.BATCH_ROW_COUNT + 1) + "3.9E+13,Emma,Main,Stacks\n"

    with pytest.raises(ImportFileError):
        run_import(content)

    assert (system.list_branches(), system.get_items(["0"])) == ([], {})


def test_file_over_size_limit_is_refused(tmp_path):
    with (tmp_path / "items.csv").open("w+b") as file:
        file.truncate(MAX_IMPORT_FILE_BYTES + 1)

        with pytest.raises(RequestTooLargeError, match="the limit is 1,073,741,824"):
            measure_file(file)


def test_file_over_row_limit_is_refused(run_import, monkeypatch):
    monkeypatch.setattr(batches, "MAX_IMPORT_ROW_COUNT", 2)

    with pytest.raises(ImportFileError, match="more than 2 rows"):
        run_import(HEADER + build_rows(3))


def test_progress_rises_to_file_size(run_import):
    content = HEADER + build_rows(batches.BATCH_ROW_COUNT * 2)
    byte_counts = []

    run_import(content, report_progress=byte_counts.append)

    assert 0 < byte_counts[0] < byte_counts[-1] == len(content)
