import pytest

pytestmark = pytest.mark.parametrize("delimiter", ["\t", "|"])


def build_file(delimiter, *rows):
    """Return an items file. Each of `rows` is the barcode, title and author cells."""
    lines = [("barcode", "title", "author", "branch", "location")]
    lines += [(*cells, "Main", "Stacks") for cells in rows]
    return "".join(delimiter.join(cells) + "\n" for cells in lines)


@pytest.mark.parametrize(
    ("cell", "expected_title"),
    [
        ('"A" is for alibi', '"A" is for alibi'),
        ('"Unclosed', '"Unclosed'),
        ('"""A"" is for alibi"', '"A" is for alibi'),
        ('"Guns, germs"', "Guns, germs"),
        ('"Guns\ngerms"', "Guns germs"),
    ],
)
def test_quotation_marks_affect_only_their_cell(
    run_import, system, delimiter, cell, expected_title
):
    run_import(build_file(delimiter, ("1", cell, ""), ("2", "Emma", ""), ("3", 'Single 12"', "")))

    titles = [system.get_item(barcode).title for barcode in ("1", "2", "3")]
    assert titles == [expected_title, "Emma", 'Single 12"']


def test_stray_quotation_marks_do_not_merge_cells(run_import, system, delimiter):
    run_import(build_file(delimiter, ("1", '"Unclosed', 'The 12"')))

    item = system.get_item("1")
    assert (item.title, item.author) == ('"Unclosed', 'The 12"')


def test_cell_with_line_break_belongs_to_one_row(run_import, delimiter):
    summary = run_import(build_file(delimiter, ("1", '"Guns\ngerms"', ""), ("2", "", "")))

    assert [row.row_number for row in summary.skipped_rows] == [3]
