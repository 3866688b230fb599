import pytest

from stackhand.library_systems.builtin.importers.batches import BATCH_ROW_COUNT
from stackhand.library_systems.builtin.system import BuiltinLibrarySystem
from tests.factories import create_branch, create_hold, create_item, create_loan

HEADER = "barcode,title,branch,location\n"


def build_csv(**values):
    """Return a file with one item row."""
    row = {"barcode": "1", "title": "Emma", "branch": "Main", "location": "Stacks"} | values
    return ",".join(row) + "\n" + ",".join(f'"{value}"' for value in row.values()) + "\n"


@pytest.mark.parametrize(
    ("column", "text", "field", "expected"),
    [
        ("title", "  Emma \n revisited ", "title", "Emma revisited"),
        ("title", "The book of tea /", "title", "The book of tea"),
        ("title", "Cafe\u0301", "title", "Café"),
        ("author", "Austen, Jane,", "author", "Austen, Jane"),
        ("call_number", "PR4034 .E5", "call_number", "PR4034 .E5"),
        ("volume", "2", "volume", "v.2"),
        ("copy", "3", "copy_number", "c.3"),
        ("location", "", "permanent_location", "Unassigned"),
        ("temporary_location", "Display", "temporary_location", "Display"),
        ("status", "", "status", "available"),
        ("status", "Checked out", "status", "checkedOut"),
        ("status", "ON_LOAN", "status", "checkedOut"),
        ("status", "Withdrawn", "status", "lost"),
        ("status", "DISCARD", "status", "lost"),
        ("format", "", "format", "book"),
        ("format", "Video_DVD", "format", "video"),
        ("format", "Laptop", "format", "other"),
    ],
)
def test_column_sets_item_field(run_import, system, column, text, field, expected):
    run_import(build_csv(**{column: text}))

    assert getattr(system.get_item("1"), field) == expected


@pytest.mark.parametrize(
    ("column", "text", "expected"),
    [
        ("isbn", "0-8014-0480-0 (pbk.)^9780801404801", "0801404800"),
        ("isbn", "801404800", "0801404800"),
        ("publisher", "Penguin,", "Penguin"),
        ("publication_year", "c1999", 1999),
        ("publication_year", "undated", None),
    ],
)
def test_column_sets_record_field(run_import, system, column, text, expected):
    run_import(build_csv(**{column: text}))

    record = system.get_catalog_record(system.get_item("1").catalog_record_id)
    assert getattr(record, column) == expected


@pytest.mark.parametrize("barcode", ["000123", "86/75%+ 309", "12E3", "back\\slash"])
def test_barcode_stays_text(run_import, system, barcode):
    run_import(build_csv(barcode=barcode))

    assert system.get_item(barcode).title == "Emma"


def test_copies_share_one_searchable_record(run_import, system):
    run_import(HEADER + "1,Emma,Main,Stacks\n2,Emma,Main,Stacks\n")

    [record] = system.search_catalog("emm", None, None).records
    assert record.availability[0].total_count == 2


def test_branches_and_locations_are_created_once_ignoring_case(run_import, system):
    run_import(HEADER + "1,Emma,Main,Stacks\n2,Emma,MAIN,stacks\n3,Emma,East,Maps\n")

    locations = {branch.name: branch.shelving_locations for branch in system.list_branches()}
    assert locations == {"East": ["Maps"], "Main": ["Stacks"]}


def test_default_branch_applies_without_branch_column(run_import, system, other_branch):
    run_import("barcode,title,location\n1,Emma,Stacks\n", default_branch=other_branch.name)

    assert system.get_item("1").branch_id == str(other_branch.id)


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        (",Emma,Main,Stacks,,", "'barcode' is empty"),
        ("1,Persuasion,Main,Stacks,,", "row 2 has the same barcode"),
        ("9" * 65 + ",Emma,Main,Stacks,,", "longer than 64 characters"),
        ("2,,Main,Stacks,,", "'title' is empty"),
        ("2,Em\0ma,Main,Stacks,,", "control character"),
        ("2,Emma,,Stacks,,", "--default-branch"),
    ],
)
def test_invalid_row_is_skipped_with_reason(run_import, row, expected_reason):
    summary = run_import(build_csv(status="", isbn="") + row)

    [skipped_row] = summary.skipped_rows
    assert (summary.created_count, summary.skipped_count, skipped_row.row_number) == (1, 1, 3)
    assert expected_reason in skipped_row.reason


@pytest.mark.parametrize(
    ("column", "text", "expected_reason"),
    [
        ("status", "eaten", "'status' is 'eaten'"),
        ("isbn", "9.78014E+12", "turned the ISBN into the number 9.78014E+12"),
        ("volume", "9" * 201, "'volume' is longer than 200 characters"),
        ("author", "Aus\0ten", "'author' contains a control character"),
    ],
)
def test_invalid_optional_cell_gives_warning(run_import, column, text, expected_reason):
    summary = run_import(build_csv(**{column: text}))

    [warning] = summary.warnings
    assert (summary.created_count, summary.warning_count, warning.row_number) == (1, 1, 2)
    assert expected_reason in warning.reason


def test_second_import_of_same_file_changes_nothing(run_import):
    content = build_csv(call_number="PR4034 .E5", volume="1", status="lost", isbn="0801404800")
    run_import(content)

    summary = run_import(content)

    assert (summary.created_count, summary.updated_count, summary.unchanged_count) == (0, 0, 1)


def test_newer_file_updates_by_barcode(run_import, system):
    run_import(build_csv())

    summary = run_import(build_csv(location="Annex"))

    assert summary.updated_count == 1
    assert system.get_item("1").permanent_location == "Annex"


@pytest.mark.parametrize("status", ["checkedOut", "lost", "missing"])
def test_same_file_does_not_undo_check_in(run_import, session, system, branch, status):
    run_import(build_csv(status=status))
    system.check_in_item("1", str(branch.id))
    session.commit()

    summary = run_import(build_csv(status=status))

    assert (summary.unchanged_count, system.get_item("1").status) == (1, "available")


@pytest.mark.parametrize(
    ("changed_cells", "expected"),
    [
        ({}, ("inTransit", "Reserves", "Display")),
        ({"title": "Persuasion"}, ("inTransit", "Reserves", "Display")),
        ({"status": "lost"}, ("lost", "Reserves", "Display")),
        ({"location": "Annex"}, ("inTransit", "Annex", "Display")),
        ({"temporary_location": "Annex"}, ("inTransit", "Reserves", "Annex")),
        ({"branch": "East"}, ("inTransit", "Stacks", None)),
    ],
)
def test_only_changed_cells_replace_staff_changes(
    run_import, staff_client, branch, other_branch, changed_cells, expected
):
    cells = {"branch": branch.name, "status": "checkedOut", "temporary_location": ""}
    run_import(build_csv(**cells))
    staff_client.post("/checkin", json={"itemBarcode": "1", "branchId": str(other_branch.id)})
    staff_client.patch("/items/1/location", json={"permanentLocation": "Reserves"})
    staff_client.patch("/items/1/location", json={"temporaryLocation": "Display"})

    run_import(build_csv(**cells | changed_cells))

    item = staff_client.get("/items/1").json()
    assert (item["status"], item["permanentLocation"], item["temporaryLocation"]) == expected


def test_status_overridden_by_loan_is_not_applied_later(run_import, session, system, item, patron):
    content = build_csv(barcode=item.barcode, status="lost")
    create_loan(session, item, patron)
    run_import(content)
    system.check_in_item(item.barcode, str(item.branch_id))
    session.commit()

    run_import(content)

    assert system.get_item(item.barcode).status == "available"


def test_replaced_title_leaves_search(run_import, system):
    run_import(build_csv(title="Ema"))

    run_import(build_csv(title="Emma"))

    assert [record.title for record in system.search_catalog("em", None, None).records] == ["Emma"]


def test_absent_columns_keep_stored_values(run_import):
    run_import(
        build_csv(
            author="Austen, Jane",
            call_number="PR 12",
            call_number_scheme="local",
            volume="2",
            temporary_location="Display",
            status="lost",
            format="audio",
            publication_year="1815",
        )
    )

    assert run_import(build_csv()).unchanged_count == 1


def test_empty_cell_clears_stored_value(run_import, system):
    run_import(build_csv(temporary_location="Display"))

    run_import(build_csv(temporary_location=""))

    assert system.get_item("1").temporary_location is None


def test_branch_change_clears_temporary_location(run_import, system):
    run_import(build_csv(temporary_location="Display"))

    run_import(build_csv(branch="East"))

    assert system.get_item("1").temporary_location is None


def test_update_keeps_open_loan(run_import, session, system, item, patron):
    loan = create_loan(session, item, patron)

    run_import(build_csv(barcode=item.barcode, status="available"))

    updated = system.get_item(item.barcode)
    assert (updated.title, updated.status, updated.due_at) == ("Emma", "checkedOut", loan.due_at)


def test_update_keeps_trapped_hold(run_import, session, system, branch, patron):
    create_hold(session, create_item(session, branch, barcode="1", status="onHoldShelf"), patron)

    run_import(build_csv(status="available"))

    updated = system.get_item("1")
    assert (updated.title, updated.status, updated.has_open_hold) == ("Emma", "onHoldShelf", True)


def test_check_out_during_import_is_not_overwritten(run_import, session, system, item, patron):
    later_rows = "".join(f"x{index},Emma,Main,Stacks\n" for index in range(BATCH_ROW_COUNT))
    loans = []

    def check_out_once(_byte_count):
        if not loans:
            loans.append(create_loan(session, item, patron))

    summary = run_import(
        build_csv(barcode=item.barcode) + later_rows, report_progress=check_out_once
    )

    assert system.get_item(item.barcode).status == "checkedOut"
    assert summary.skipped_rows[0].reason == "staff changed the item during the import"


def test_equal_barcode_of_another_institution_is_unchanged(run_import, session, other_institution):
    create_item(session, create_branch(session, other_institution), barcode="1", title="Walden")

    run_import(build_csv())

    assert BuiltinLibrarySystem(session, other_institution).get_item("1").title == "Walden"
