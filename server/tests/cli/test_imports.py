from pathlib import Path

from tests.library_systems.builtin.importers.readers.marc_files import build_record


def test_summary_lists_skips_ignored_columns_and_counts(run_command, institution):
    Path("items.csv").write_text("barcode,title,location,price\n1,Emma,Stacks,9\n2,,Stacks,9\n")

    result = run_command(f"import-items {institution.id} items.csv --default-branch Main")

    assert result.stdout.splitlines() == [
        "Skipped row 3: column 'title' is empty",
        "Ignored columns: 'price'",
        "1 created, 0 updated, 0 unchanged, 1 skipped",
    ]


def test_summary_lists_warnings(run_command, institution):
    Path("patrons.csv").write_text("barcode,name,email\n007,Ada,none\n")

    result = run_command(f"import-patrons {institution.id} patrons.csv")

    assert result.stdout.splitlines() == [
        "Ignored part of row 2: column 'email' is not one email address",
        "1 created, 0 updated, 0 unchanged, 0 skipped",
    ]


def test_marc_options_select_the_item_field(run_command, institution, staff_client):
    Path("items.mrc").write_bytes(build_record("245$aEmma", "949$i007$aMain").as_marc())

    run_command(
        f"import-items {institution.id} items.mrc "
        "--marc-profile koha --marc-item-field 949 --marc-subfield barcode=i"
    )

    assert staff_client.get("/items/007").json()["title"] == "Emma"


def test_patrons_are_imported_in_the_named_encoding(run_command, institution, staff_client):
    Path("patrons.csv").write_text("barcode,name\n007,Michał\n", encoding="cp1250")

    run_command(f"import-patrons {institution.id} patrons.csv --encoding cp1250")

    assert staff_client.get("/patrons/007").json()["name"] == "Michał"
