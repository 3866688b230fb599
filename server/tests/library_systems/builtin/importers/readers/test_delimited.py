import pytest

from stackhand.library_systems.builtin.importers.errors import ImportFileError

HEADER = "barcode,title,branch,location\n"
TITLE = "L'été à Noël"
ROW = f"007,{TITLE},Main,Stacks\n"
CLEAN = HEADER + ROW

VARIATIONS = {
    "semicolons": CLEAN.replace(",", ";"),
    "tabs": CLEAN.replace(",", "\t"),
    "pipes": CLEAN.replace(",", "|"),
    "spaces after commas": CLEAN.replace(",", ", "),
    "quoted header": '"barcode","title","branch","location"\n' + ROW,
    "CRLF": CLEAN.replace("\n", "\r\n"),
    "CR": CLEAN.replace("\n", "\r"),
    "no final line break": CLEAN.rstrip(),
    "header aliases": "Item Barcode,TITLE,Home library, Shelving Location \n" + ROW,
    "title above header": "Barcode report; May 2026\n\n" + CLEAN,
    "empty rows": HEADER + "\n,,,\n" + ROW + " , , ,\n",
    "repeated header": CLEAN + HEADER,
    "trailing delimiters": HEADER + ROW.replace("\n", ",,\n"),
    "UTF-8 with byte-order mark": CLEAN.encode("utf-8-sig"),
    "Windows-1252": CLEAN.encode("cp1252"),
    "UTF-16 little-endian": f"\ufeff{CLEAN}".encode("utf-16-le"),
    "UTF-16 big-endian": f"\ufeff{CLEAN}".encode("utf-16-be"),
    "repeated header after byte-order mark": (CLEAN + HEADER).encode("utf-8-sig"),
    "concatenated files": CLEAN.encode("utf-8-sig") + HEADER.encode("utf-8-sig"),
    "barcode as text formula": CLEAN.replace("007", '="007"'),
}


@pytest.mark.parametrize("content", VARIATIONS.values(), ids=VARIATIONS)
def test_variation_imports_like_clean_file(run_import, system, content):
    summary = run_import(content)

    assert (summary.created_count, summary.skipped_count) == (1, 0)
    assert system.get_item("007").title == TITLE


@pytest.mark.parametrize("encoding", ["utf-8", "utf-16", "cp1252"])
def test_accents_after_megabytes_of_ascii_are_decoded(run_import, system, encoding):
    blank_rows = (" " * 999 + "\n") * 2500

    run_import((HEADER + blank_rows + ROW).encode(encoding))

    assert system.get_item("007").title == TITLE


def test_rare_characters_in_utf_8_are_decoded(run_import, system):
    title = "魑魅魍魎饕餮" * 20

    run_import(HEADER + f"1,{title},Main,Stacks\n")

    assert system.get_item("1").title == title


@pytest.mark.parametrize(("encoding", "title"), [("cp1252", TITLE), ("cp1250", "Łódź")])
def test_encoding_option_overrides_detection(run_import, system, encoding, title):
    run_import((HEADER + f"1,{title},Main,Stacks\n").encode(encoding), encoding=encoding)

    assert system.get_item("1").title == title


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig"])
def test_windows_1252_byte_in_utf_8_file_names_line(run_import, encoding):
    content = CLEAN.encode(encoding) + "2,Café,Main,Stacks\n".encode("cp1252")

    with pytest.raises(ImportFileError, match=r"line 3 is not valid utf_8.*--encoding"):
        run_import(content)


def test_utf_8_line_in_windows_1252_file_names_line(run_import):
    content = CLEAN.encode("cp1252") + "2,Café,Main,Stacks\n".encode()

    with pytest.raises(ImportFileError, match=r"line 3 is not valid cp1252.*--encoding"):
        run_import(content)


def test_unknown_columns_are_reported(run_import):
    summary = run_import("barcode,title,price,branch,location\n1,Emma,9.99,Main,Stacks\n")

    assert summary.ignored_columns == ["price"]


def test_row_with_unquoted_delimiter_is_skipped(run_import):
    summary = run_import(CLEAN + "2,Guns, germs,Main,Stacks\n")

    assert summary.skipped_rows[0].reason == "the row has 5 cells, but the header has 4"


def test_row_without_required_cell_is_skipped(run_import):
    summary = run_import(CLEAN + "2,Guns,Ma")

    assert summary.skipped_rows[0].reason == "the row ends before column 'location'"


def test_row_without_optional_cell_is_reported(run_import):
    summary = run_import("barcode,title,branch,location,author\n" + ROW)

    [warning] = summary.warnings
    assert (warning.row_number, warning.reason) == (2, "the row ends before column 'author'")


def test_worldshare_report_keeps_quotation_marks(run_import, system):
    run_import(
        "Institution_Symbol|Item_Holding_Location|Item_Permanent_Shelving_Location|Title|"
        "Material_Format|Item_Barcode|Item_Status_Current_Status\n"
        'ABC|MAIN|MAIN-STACKS|"Quoted" review|Jrnl|1|TRANSIT\n'
    )

    item = system.get_item("1")
    assert (item.title, item.format, item.status) == ('"Quoted" review', "serial", "inTransit")


@pytest.mark.parametrize(
    ("content", "options", "expected_message"),
    [
        ("title,branch,location\nEmma,Main,Stacks\n", {}, "no barcode column"),
        ("barcode,branch,location\n1,Main,Stacks\n", {}, "row 1: the header has no 'title' column"),
        ("barcode,title,Title,branch,location\n", {}, "several 'title' columns"),
        (HEADER + '1,"Emma,Main,Stacks\n' + ROW, {}, "row 2: a cell has unbalanced quotation"),
        (HEADER + '1,"Emma,Main,Stacks\n2,12",Main,Stacks\n', {}, "row 2: quotation marks enclose"),
        (CLEAN.encode("utf-16")[:-1], {}, "not valid utf_16"),
        (CLEAN.encode("cp1252"), {"encoding": "utf-8"}, "not valid utf-8"),
        (HEADER.encode() + b"1,\x81\x8d,Main,Stacks\n", {}, "name its encoding with --encoding"),
        (CLEAN, {"encoding": "marc-8"}, "needs a MARC 21 file"),
    ],
)
def test_unusable_file_names_cause(run_import, content, options, expected_message):
    with pytest.raises(ImportFileError, match=expected_message):
        run_import(content, **options)
