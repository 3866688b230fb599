"""Path and query parameter types that several routers share."""

from typing import Annotated

from fastapi import Query
from pydantic import BeforeValidator

from stackhand.schemas.base import Cursor, Identifier

# An optional query parameter with an empty value, as in `?location=`, is absent.
EMPTY_AS_NONE = BeforeValidator(lambda value: value or None)

BranchIdQuery = Annotated[Identifier, Query(alias="branchId")]
OptionalCursor = Annotated[Cursor | None, Query(), EMPTY_AS_NONE]
