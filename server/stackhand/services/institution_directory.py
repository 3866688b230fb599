"""The public side of institutions: the picker's search and applications for activation."""

import re
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from stackhand.encryption import compute_keyed_hash
from stackhand.models.institution import InstitutionRow
from stackhand.schemas.institutions import ActivationApplication, Institution
from stackhand.services.institutions import get_institution
from stackhand.services.rate_limits import RateLimit, record_attempt
from stackhand.text_folding import fold_text

APPLICATION_WINDOW = timedelta(hours=1)
MAX_APPLICATIONS_PER_ADDRESS = 10
MAX_ID_NAME_LENGTH = 40
ID_HASH_LENGTH = 8


def search_activated_institutions(session: Session, query: str) -> list[Institution]:
    """Return those whose name contains every word of `query`, ignoring case and accents."""
    words = fold_text(query).split()
    rows = session.exec(select(InstitutionRow).where(col(InstitutionRow.activated_at).is_not(None)))
    return [
        Institution.model_validate(row)
        for row in sorted(rows, key=lambda row: fold_text(row.name))
        if all(word in fold_text(row.name) for word in words)
    ]


def submit_application(
    session: Session, application: ActivationApplication, client_address: str
) -> Institution:
    """Store an institution for the operator to activate. An identical repeat adds none."""
    subject = ("applications", client_address)
    record_attempt(session, [RateLimit(subject, APPLICATION_WINDOW, MAX_APPLICATIONS_PER_ADDRESS)])
    row = InstitutionRow(id=_derive_institution_id(application), **application.model_dump())
    session.exec(insert(InstitutionRow).values(row.model_dump()).on_conflict_do_nothing())
    session.commit()
    return Institution.model_validate(get_institution(session, row.id))


def _derive_institution_id(application: ActivationApplication) -> str:
    words = re.findall(r"[a-z0-9]+", fold_text(application.name)[:MAX_ID_NAME_LENGTH])
    return "-".join([*words, compute_keyed_hash(application.model_dump_json())[:ID_HASH_LENGTH]])
