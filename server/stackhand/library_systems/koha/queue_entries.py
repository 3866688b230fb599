"""The stored copy of Koha's holds queue. Nothing in this module calls Koha."""

from datetime import UTC, datetime, timedelta

from cryptography.fernet import InvalidToken
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select

from stackhand.encryption import compute_keyed_hash, decrypt_text, encrypt_text
from stackhand.errors import HoldClosedError, HoldNotFoundError
from stackhand.library_systems.koha.resources import KohaQueueEntry
from stackhand.library_systems.koha.scope import KohaScope
from stackhand.library_systems.koha.tables import QueueEntryRow, QueueEntryState
from stackhand.models.hold_mark import HoldMarkRow
from stackhand.schemas.holds import Hold

RETENTION = timedelta(days=7)


def get_hold_to_pull(scope: KohaScope, hold_id: str) -> Hold:
    row = _get_row(scope, hold_id)
    if row.state == QueueEntryState.CLOSED:
        raise HoldClosedError(f"hold {hold_id!r} has left the pull list")
    return convert_row(row)


def dismiss_cancelled_hold(scope: KohaScope, hold_id: str) -> None:
    row = _get_row(scope, hold_id)
    if row.state == QueueEntryState.CANCELLED:
        set_state(row, QueueEntryState.CLOSED)


def load_open_rows(scope: KohaScope, branch_id: str) -> list[QueueEntryRow]:
    statement = (
        select(QueueEntryRow)
        .filter_by(institution_id=scope.institution.id, branch_id=branch_id)
        .where(QueueEntryRow.state != QueueEntryState.CLOSED)
    )
    return list(scope.session.exec(statement))


def load_pulled_ids(scope: KohaScope, rows: list[QueueEntryRow]) -> set[str]:
    statement = (
        select(HoldMarkRow.hold_id)
        .filter_by(institution_id=scope.institution.id)
        .where(col(HoldMarkRow.hold_id).in_([row.id for row in rows]))
        .where(col(HoldMarkRow.pulled_at).is_not(None))
    )
    return set(scope.session.exec(statement))


def insert_row(scope: KohaScope, entry: KohaQueueEntry, hold: Hold, queued_at: datetime) -> None:
    """Store `entry`, unless a concurrent request has stored it."""
    statement = insert(QueueEntryRow).values(
        id=hold.id,
        institution_id=scope.institution.id,
        branch_id=entry.holding_library_id,
        state=QueueEntryState.QUEUED,
        fingerprint=compute_fingerprint(scope, entry),
        encrypted_entry=encrypt_text(entry.model_dump_json()),
        hold=hold.model_dump(mode="json"),
        last_queued_at=queued_at,
    )
    scope.session.exec(statement.on_conflict_do_nothing())


def set_state(row: QueueEntryRow, state: QueueEntryState) -> None:
    row.state = state
    if state in (QueueEntryState.CANCELLED, QueueEntryState.CLOSED):
        # If the patron places the hold again, it gets a new row without this row's marks.
        row.fingerprint = None
        row.encrypted_entry = None


def delete_expired_rows(scope: KohaScope) -> None:
    scope.session.exec(
        delete(QueueEntryRow)
        .filter_by(institution_id=scope.institution.id)
        .where(col(QueueEntryRow.state) != QueueEntryState.CANCELLED)
        .where(col(QueueEntryRow.last_queued_at) < datetime.now(UTC) - RETENTION)
    )


def compute_fingerprint(scope: KohaScope, entry: KohaQueueEntry) -> str:
    fields = {"biblio_id", "patron_id", "hold_date", "item_id", "holding_library_id"}
    return compute_keyed_hash(scope.institution.id + entry.model_dump_json(include=fields))


def decrypt_entry(row: QueueEntryRow) -> KohaQueueEntry | None:
    """Return None if `row` has no entry, or was stored under another SECRET_KEY."""
    try:
        return KohaQueueEntry.model_validate_json(decrypt_text(row.encrypted_entry or ""))
    except InvalidToken:
        return None


def convert_row(row: QueueEntryRow) -> Hold:
    return Hold.model_validate(row.hold | {"cancelled": row.state == QueueEntryState.CANCELLED})


def _get_row(scope: KohaScope, hold_id: str) -> QueueEntryRow:
    row = scope.session.get(QueueEntryRow, hold_id)
    if row is None or row.institution_id != scope.institution.id:
        raise HoldNotFoundError(f"hold {hold_id!r} does not exist")
    return row
