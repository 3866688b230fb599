import pytest
from pymarc import record_to_xml

from stackhand.library_systems.builtin.importers.errors import ImportFileError
from tests.library_systems.builtin.importers.readers.marc_files import build_record

DECLARES_MARC_8 = b" "
DECLARES_UTF_8 = b"a"
VALID_RECORD = build_record("245$aÉmile", "952$p1$aMain")


def encode_record(title_bytes, declared_encoding):
    """Return a record of item 007 whose title has exactly `title_bytes`."""
    placeholder = "#" * len(title_bytes)
    content = build_record(f"245$a{placeholder}", "952$p007$aMain").as_marc()
    content = content.replace(placeholder.encode(), title_bytes)
    return content[:9] + declared_encoding + content[10:]


@pytest.mark.parametrize(
    ("title_bytes", "declared_encoding", "encoding", "expected"),
    [
        ("Café".encode(), DECLARES_UTF_8, None, "Café"),
        ("Café".encode(), DECLARES_MARC_8, None, "Café"),
        (b"Caf\xe2e", DECLARES_MARC_8, None, "Café"),
        (b"\x1b(NMIR\x1b(B", DECLARES_MARC_8, None, "мир"),
        (b"Caf\xe2e", DECLARES_UTF_8, "marc-8", "Café"),
        ("Café".encode("latin-1"), DECLARES_MARC_8, "iso8859-1", "Café"),
    ],
)
def test_title_is_decoded(run_import, system, title_bytes, declared_encoding, encoding, expected):
    content = encode_record(title_bytes, declared_encoding)

    run_import(content, marc_profile="koha", encoding=encoding)

    assert system.get_item("007").title == expected


@pytest.mark.parametrize("declared_encoding", [DECLARES_MARC_8, DECLARES_UTF_8])
@pytest.mark.parametrize("title", ["Café society", "Müller"])
def test_record_in_undeclared_encoding_is_skipped(run_import, declared_encoding, title):
    content = VALID_RECORD.as_marc() + encode_record(title.encode("latin-1"), declared_encoding)

    [skipped_row] = run_import(content, marc_profile="koha").skipped_rows

    assert skipped_row.row_number == 2
    assert "name the encoding with --encoding" in skipped_row.reason


def test_record_with_damaged_directory_is_skipped(run_import):
    content = VALID_RECORD.as_marc()
    damaged_content = content[:27] + b"????" + content[31:]

    summary = run_import(damaged_content + content, marc_profile="koha")

    assert summary.created_count == 1
    assert summary.skipped_rows[0].reason.startswith("the record is damaged")


def test_line_break_after_last_record_is_ignored(run_import):
    summary = run_import(VALID_RECORD.as_marc() + b"\r\n", marc_profile="koha")

    assert (summary.created_count, summary.skipped_count) == (1, 0)


def test_truncated_marc_21_file_is_refused(run_import):
    with pytest.raises(ImportFileError, match="record 2 does not have the length"):
        run_import((VALID_RECORD.as_marc() * 2)[:-10], marc_profile="koha")


def test_marcxml_record_is_imported(run_import, system):
    run_import(record_to_xml(VALID_RECORD, namespace=True), marc_profile="koha")

    assert system.get_item("1").title == "Émile"


def test_truncated_marcxml_file_is_refused(run_import):
    with pytest.raises(ImportFileError, match="not valid MARCXML"):
        run_import(b"<collection>" + record_to_xml(VALID_RECORD), marc_profile="koha")
