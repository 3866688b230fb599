"""Patron lookup by barcode."""

from typing import NamedTuple

from sqlalchemy import bindparam, func, select
from sqlmodel import col

from stackhand.errors import PatronNotFoundError
from stackhand.library_systems.builtin.scope import INSTITUTION_ID, InstitutionScope
from stackhand.library_systems.builtin.tables import IS_OPEN_LOAN, LoanRow, PatronRow
from stackhand.schemas.patrons import Patron

_LOAN_COUNT = select(func.count()).where(col(LoanRow.patron_id) == PatronRow.id, IS_OPEN_LOAN)
_SELECT_PATRON = select(
    col(PatronRow.id),
    col(PatronRow.name),
    col(PatronRow.email),
    col(PatronRow.block_reason),
    _LOAN_COUNT.label("loan_count"),
).where(
    col(PatronRow.institution_id) == INSTITUTION_ID, col(PatronRow.barcode) == bindparam("barcode")
)


class StoredPatron(NamedTuple):
    id: int
    patron: Patron


def load_patron(scope: InstitutionScope, barcode: str) -> StoredPatron:
    row = scope.execute_scoped(_SELECT_PATRON, barcode=barcode).first()
    if row is None:
        raise PatronNotFoundError("Patron barcode not found")
    patron = Patron(
        barcode=barcode,
        name=row.name,
        email=row.email,
        blocked=row.block_reason is not None,
        block_reason=row.block_reason,
        block_code=None,
        loan_count=row.loan_count,
    )
    return StoredPatron(row.id, patron)
