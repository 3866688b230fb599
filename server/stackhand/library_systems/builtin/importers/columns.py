"""The importable columns, and the header cells that name them."""

from collections.abc import Mapping
from dataclasses import dataclass
from functools import cached_property

from stackhand.library_systems.builtin.importers.labels import index_labels, normalize_label


@dataclass(frozen=True)
class ColumnSet:
    aliases_by_column: Mapping[str, tuple[str, ...]]
    required_columns: tuple[str, ...]

    def find_column(self, header_cell: str) -> str | None:
        return self._columns_by_label.get(normalize_label(header_cell))

    def is_header(self, cells: list[str]) -> bool:
        return any(self.find_column(cell) == "barcode" for cell in cells)

    @cached_property
    def _columns_by_label(self) -> dict[str, str]:
        return index_labels(self.aliases_by_column)


# The aliases with underscores are the columns of the OCLC WorldShare item inventory report.
ITEM_COLUMNS = ColumnSet(
    aliases_by_column={
        "barcode": ("Item_Barcode",),
        "title": (),
        "branch": ("Item_Holding_Location", "library", "home library", "home branch"),
        "location": ("Item_Permanent_Shelving_Location", "shelving location", "permanent location"),
        "author": ("Author_Name",),
        "call_number": ("Item_Call_Number", "call no", "call #"),
        "call_number_scheme": (),
        "volume": ("Item_Enumeration_and_Chronology",),
        "copy": ("copy number",),
        "temporary_location": ("Item_Temporary_Shelving_Location",),
        "status": ("Item_Status_Current_Status", "item status"),
        "format": ("Material_Format",),
        "isbn": ("Title_ISBN",),
        "publisher": (),
        "publication_year": ("Publication_Date", "year"),
    },
    required_columns=("barcode", "title", "location"),
)

PATRON_COLUMNS = ColumnSet(
    aliases_by_column={
        "barcode": ("patron barcode", "card number"),
        "name": ("patron name", "full name"),
        "email": ("email address",),
        "block_reason": (),
    },
    required_columns=("barcode", "name"),
)
