"""Base class and constrained field types of the API schemas."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

MAX_BARCODE_LENGTH = 64
MAX_NAME_LENGTH = 200

# PostgreSQL cannot store U+0000 in a text column.
StorableText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]

Barcode = Annotated[StorableText, StringConstraints(min_length=1, max_length=MAX_BARCODE_LENGTH)]
Identifier = Annotated[StorableText, StringConstraints(min_length=1, max_length=100)]
Name = Annotated[StorableText, StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH)]
Cursor = Annotated[StorableText, StringConstraints(min_length=1, max_length=4000)]


class Schema(BaseModel):
    """A request or response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        from_attributes=True,
        use_attribute_docstrings=True,
        validate_by_name=True,
    )
