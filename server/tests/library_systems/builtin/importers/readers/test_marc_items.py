import pytest

from stackhand.library_systems.builtin.importers.errors import ImportFileError
from tests.library_systems.builtin.importers.readers.marc_files import build_record

TITLE_FIELD = "245$aEmma"
KOHA_FIELD = "952$p007$aMain"


@pytest.mark.parametrize(
    ("options", "item_field"),
    [
        ({"marc_profile": "koha"}, "952$p007$aMain$bEast$cStacks$oPR4034 .E5$11"),
        ({"marc_profile": "symphony"}, "999$i007$mMain$lStacks$aPR4034 .E5$wLC$kLOST"),
        ({"marc_profile": "evergreen"}, "852$p007$bMain$bEast$cStacks$jPR4034 .E5$zLost"),
        ({"marc_profile": "sierra", "default_branch": "Main"}, "945$i007$lStacks$aPR4034$b.E5$sl"),
        (
            {
                "marc_item_field": "949",
                "marc_subfield": [
                    "barcode=p",
                    "branch=b",
                    "location=c",
                    "call_number=hi",
                    "status=s",
                ],
            },
            "949$p007$bMain$cStacks$hPR4034$i.E5$slost",
        ),
    ],
)
def test_profile_maps_item_field(run_import, system, branch, options, item_field):
    run_import(build_record(TITLE_FIELD, item_field).as_marc(), **options)

    item = system.get_item("007")
    assert (item.branch_id, item.permanent_location) == (str(branch.id), "Stacks")
    assert (item.call_number, item.status) == ("PR4034 .E5", "lost")


@pytest.mark.parametrize(
    ("subfields", "expected"),
    [
        ("$10$00", "available"),
        ("$14", "missing"),
        ("$01", "lost"),
        ("$01$14", "lost"),
        ("$q2026-05-01", "checkedOut"),
    ],
)
def test_koha_flags_set_status(run_import, system, subfields, expected):
    run_import(build_record(TITLE_FIELD, KOHA_FIELD + subfields).as_marc(), marc_profile="koha")

    assert system.get_item("007").status == expected


def test_subfield_option_overrides_profile(run_import, system):
    content = build_record(TITLE_FIELD, KOHA_FIELD + "$cStacks$8Fiction").as_marc()

    run_import(content, marc_profile="koha", marc_subfield=["location=8"])

    assert system.get_item("007").permanent_location == "Fiction"


@pytest.mark.parametrize(
    ("field", "name", "expected"),
    [
        ("245$aEmma :$ba novel /$cJane Austen.", "title", "Emma : a novel"),
        ("500$aA note", "title", "[Untitled]"),
        ("100$aAusten, Jane.", "author", "Austen, Jane"),
        ("100$aDate, C. J.", "author", "Date, C. J."),
        ("050$aPR4034$b.E5", "call_number", "PR4034 .E5"),
    ],
)
def test_bibliographic_field_describes_item(run_import, system, field, name, expected):
    run_import(build_record(field, KOHA_FIELD).as_marc(), marc_profile="koha")

    assert getattr(system.get_item("007"), name) == expected


@pytest.mark.parametrize(
    ("record_type", "expected"),
    [("am", "book"), ("as", "serial"), ("gm", "video"), ("rm", "other")],
)
def test_leader_sets_format(run_import, system, record_type, expected):
    record = build_record(TITLE_FIELD, KOHA_FIELD, record_type=record_type)

    run_import(record.as_marc(), marc_profile="koha")

    assert system.get_item("007").format == expected


def test_each_item_field_is_one_row(run_import):
    record = build_record(TITLE_FIELD, KOHA_FIELD, "952$p008$aMain", "952$aMain")

    summary = run_import(record.as_marc(), marc_profile="koha")

    assert (summary.created_count, summary.skipped_count) == (2, 1)


@pytest.mark.parametrize(
    ("options", "expected_message"),
    [
        ({}, "needs --marc-profile"),
        ({"marc_profile": "sierra"}, "no record has an item field 945"),
        ({"marc_item_field": "952"}, "needs --marc-subfield barcode=CODE"),
        ({"marc_profile": "koha", "marc_subfield": ["shelf=c"]}, "the column must be one of"),
        ({"kind": "patrons"}, "a patron file must be CSV, TSV or XLSX"),
    ],
)
def test_unsuitable_options_name_cause(run_import, options, expected_message):
    with pytest.raises(ImportFileError, match=expected_message):
        run_import(build_record(TITLE_FIELD, KOHA_FIELD).as_marc(), **options)
