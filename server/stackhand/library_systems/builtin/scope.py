"""Database access on behalf of one institution.

The modules of this package build their statements once, at import, with bound parameters:
building a statement takes longer than running it.
"""

import re
from dataclasses import dataclass
from typing import Any

from sqlalchemy import BindParameter, CursorResult, Executable, bindparam
from sqlmodel import Session

from stackhand.models.institution import InstitutionRow

INSTITUTION_ID: BindParameter[str] = bindparam("scope_institution_id")

# Nine digits always fit an `integer` column.
_ROW_ID = re.compile(r"[1-9][0-9]{0,8}")


@dataclass(frozen=True)
class InstitutionScope:
    session: Session
    institution: InstitutionRow

    def execute_scoped(self, statement: Executable, **parameters: object) -> CursorResult[Any]:
        """Run `statement` with `INSTITUTION_ID` bound to this institution."""
        return self.execute_statement(
            statement, scope_institution_id=self.institution.id, **parameters
        )

    def execute_statement(self, statement: Executable, **parameters: object) -> CursorResult[Any]:
        """Run `statement`. A parameter that is named after a column sets that column."""
        return self.session.connection().execute(statement, parameters)


def parse_row_id(text: str) -> int | None:
    """Return the row id that `text` spells, or None, which equals no id in SQL."""
    return int(text) if _ROW_ID.fullmatch(text) else None
