"""The layout of the item field in each library system's MARC export."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, replace

from pymarc import Field

from stackhand.library_systems.builtin.importers.columns import ITEM_COLUMNS
from stackhand.library_systems.builtin.importers.errors import ImportFileError
from stackhand.library_systems.builtin.importers.terms import find_status
from stackhand.schemas.imports import ImportOptions, MarcProfileName
from stackhand.schemas.items import ItemStatus


@dataclass(frozen=True)
class MarcProfile:
    item_tag: str
    codes_by_column: Mapping[str, str]
    """Subfield codes. The values of several codes are joined with spaces."""
    get_status: Callable[[Field], ItemStatus | None] = lambda _field: None
    """Reads a status that the system stores as a code or a flag."""


_KOHA_MISSING_CODE = "4"
_SIERRA_STATUS_BY_CODE = {
    "-": ItemStatus.AVAILABLE,
    "m": ItemStatus.MISSING,
    "z": ItemStatus.MISSING,
    "l": ItemStatus.LOST,
    "n": ItemStatus.LOST,
    "$": ItemStatus.LOST,
    "w": ItemStatus.LOST,
    "t": ItemStatus.IN_TRANSIT,
    "!": ItemStatus.ON_HOLD_SHELF,
    "p": ItemStatus.IN_PROCESS,
}


def _get_koha_status(field: Field) -> ItemStatus:
    lost_code = field.get("1") or "0"
    withdrawn_code = field.get("0") or "0"
    due_date = field.get("q")
    if withdrawn_code != "0":
        return ItemStatus.LOST
    if lost_code == _KOHA_MISSING_CODE:
        return ItemStatus.MISSING
    if lost_code != "0":
        return ItemStatus.LOST
    return ItemStatus.CHECKED_OUT if due_date else ItemStatus.AVAILABLE


def _get_symphony_status(field: Field) -> ItemStatus:
    """Symphony stores a status as the current location ($k) or the home location ($l)."""
    return find_status(field.get("k") or field.get("l") or "") or ItemStatus.AVAILABLE


_PROFILES = {
    MarcProfileName.KOHA: MarcProfile(
        item_tag="952",
        codes_by_column={
            "barcode": "p",
            "branch": "a",
            "location": "c",
            "call_number": "o",
            "call_number_scheme": "2",
            "volume": "h",
            "copy": "t",
        },
        get_status=_get_koha_status,
    ),
    MarcProfileName.SYMPHONY: MarcProfile(
        item_tag="999",
        codes_by_column={
            "barcode": "i",
            "branch": "m",
            "location": "l",
            "call_number": "a",
            "call_number_scheme": "w",
            "volume": "v",
            "copy": "c",
        },
        get_status=_get_symphony_status,
    ),
    MarcProfileName.EVERGREEN: MarcProfile(
        item_tag="852",
        codes_by_column={
            "barcode": "p",
            "branch": "b",
            "location": "c",
            "call_number": "kjm",
            "copy": "t",
        },
        get_status=lambda field: find_status(field.get("z") or ""),
    ),
    MarcProfileName.SIERRA: MarcProfile(
        item_tag="945",
        codes_by_column={
            "barcode": "i",
            "location": "l",
            "call_number": "ab",
            "volume": "c",
            "copy": "g",
        },
        get_status=lambda field: _SIERRA_STATUS_BY_CODE.get((field.get("s") or "").strip()),
    ),
}


def build_marc_profile(options: ImportOptions) -> MarcProfile:
    """Return the profile that `options` names, with its item field and subfield overrides."""
    if options.marc_profile:
        profile = _PROFILES[options.marc_profile]
    elif options.marc_item_field:
        profile = MarcProfile(options.marc_item_field, codes_by_column={})
    else:
        raise ImportFileError(
            f"a MARC file needs --marc-profile ({', '.join(MarcProfileName)}), "
            "or --marc-item-field with --marc-subfield"
        )

    codes_by_column = dict(profile.codes_by_column)
    for assignment in options.marc_subfield:
        column, codes = assignment.split("=")
        if column not in ITEM_COLUMNS.aliases_by_column:
            raise ImportFileError(
                f"--marc-subfield {assignment}: the column must be one of "
                + ", ".join(ITEM_COLUMNS.aliases_by_column)
            )
        codes_by_column[column] = codes
    if "barcode" not in codes_by_column:
        raise ImportFileError("--marc-item-field needs --marc-subfield barcode=CODE")

    item_tag = options.marc_item_field or profile.item_tag
    return replace(profile, item_tag=item_tag, codes_by_column=codes_by_column)
