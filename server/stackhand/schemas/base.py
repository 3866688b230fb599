"""Base class and constrained field types of the API schemas."""

import re
from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

MAX_BARCODE_LENGTH = 64
MAX_NAME_LENGTH = 200
MAX_SCANNED_TEXT_LENGTH = 200
MIN_YEAR = 1900
MAX_YEAR = 2999

UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")


def replace_unstorable_characters(text: str) -> str:
    """Replace U+0000 and unpaired surrogates, which PostgreSQL cannot store, with U+FFFD."""
    return UNSTORABLE_CHARACTER.sub("\ufffd", text)


def sanitize_scanned_text(text: str) -> str:
    return replace_unstorable_characters(text.strip()[:MAX_SCANNED_TEXT_LENGTH])


def convert_to_utc(timestamp: datetime) -> datetime:
    if not MIN_YEAR <= timestamp.year <= MAX_YEAR:
        raise ValueError(f"expected a year from {MIN_YEAR} to {MAX_YEAR}")
    return timestamp.astimezone(UTC)


# PostgreSQL cannot store U+0000 in a text column.
StorableText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]

Barcode = Annotated[StorableText, StringConstraints(min_length=1, max_length=MAX_BARCODE_LENGTH)]
Identifier = Annotated[StorableText, StringConstraints(min_length=1, max_length=100)]
Name = Annotated[StorableText, StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH)]
Cursor = Annotated[StorableText, StringConstraints(min_length=1, max_length=4000)]
ScannedText = Annotated[str, AfterValidator(sanitize_scanned_text)]
Timestamp = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]


class Schema(BaseModel):
    """A request or response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        from_attributes=True,
        use_attribute_docstrings=True,
        validate_by_name=True,
    )
