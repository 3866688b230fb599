import codecs
from bisect import insort
from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict, Field, StringConstraints, field_validator

from stackhand.schemas.base import Identifier, Name, Schema

MAX_IMPORT_FILE_BYTES = 1024**3
MAX_IMPORT_ROW_COUNT = 2_000_000
MAX_SUMMARY_LIST_LENGTH = 100_000

MARC_8_ENCODING = "marc-8"

MarcTag = Annotated[str, StringConstraints(pattern=r"^(0[1-9]|[1-9][0-9])[0-9]$")]
SubfieldAssignment = Annotated[str, StringConstraints(pattern=r"^[a-z_]{1,30}=[a-z0-9]{1,10}$")]


class ImportKind(StrEnum):
    ITEMS = "items"
    PATRONS = "patrons"


class MarcProfileName(StrEnum):
    KOHA = "koha"
    SYMPHONY = "symphony"
    EVERGREEN = "evergreen"
    SIERRA = "sierra"


class ImportOptions(Schema):
    kind: ImportKind
    encoding: Identifier | None = None
    """Encoding of a text or MARC 21 file: a Python codec name, or `marc-8`."""
    default_branch: Name | None = None
    """Branch of the items that name none."""
    marc_profile: MarcProfileName | None = None
    marc_item_field: MarcTag | None = None
    """Tag of the MARC field that holds one item. It overrides the profile's."""
    marc_subfield: list[SubfieldAssignment] = Field(default_factory=list, max_length=20)
    """`COLUMN=CODES` entries, such as `barcode=p`. They override the profile's."""

    @field_validator("encoding")
    @classmethod
    def normalize_encoding(cls, encoding: str | None) -> str | None:
        if encoding is None:
            return None
        if encoding.lower() in (MARC_8_ENCODING, "marc8"):
            return MARC_8_ENCODING
        try:
            "".encode(encoding)  # Unlike codecs.lookup, this rejects binary codecs such as zlib.
        except LookupError as error:
            raise ValueError(f"{encoding!r} is not a text encoding") from error
        return codecs.lookup(encoding).name


class SkippedRow(Schema):
    row_number: int
    """Counts from 1: the spreadsheet row, or the record of a MARC file."""
    reason: str


class RowWarning(Schema):
    """An optional cell that is invalid or missing, and was therefore not applied."""

    row_number: int
    reason: str


class ImportSummary(Schema):
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)

    created_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    skipped_count: int = 0
    skipped_rows: list[SkippedRow] = Field(default_factory=list)
    """The first 100,000 skipped rows."""
    warning_count: int = 0
    warnings: list[RowWarning] = Field(default_factory=list)
    """The first 100,000 warnings."""
    ignored_columns: list[str] = Field(default_factory=list)
    """Header cells that name no importable column."""

    def count_row(self, *, is_new: bool, is_changed: bool) -> None:
        if is_new:
            self.created_count += 1
        elif is_changed:
            self.updated_count += 1
        else:
            self.unchanged_count += 1

    def add_skipped_row(self, row_number: int, reason: str) -> None:
        self.skipped_count += 1
        if self.skipped_count <= MAX_SUMMARY_LIST_LENGTH:
            skipped_row = SkippedRow(row_number=row_number, reason=reason)
            insort(self.skipped_rows, skipped_row, key=lambda row: row.row_number)

    def add_warning(self, row_number: int, reason: str) -> None:
        self.warning_count += 1
        if self.warning_count <= MAX_SUMMARY_LIST_LENGTH:
            self.warnings.append(RowWarning(row_number=row_number, reason=reason))


class ImportState(StrEnum):
    PENDING = "pending"
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class ImportJob(Schema):
    id: UUID
    state: ImportState
    created_at: datetime
    total_bytes: int
    processed_bytes: int
    summary: ImportSummary | None
    """Set if `state` is `succeeded`."""
    error: str | None
    """Set if `state` is `failed`. A failed import changes nothing."""
