"""Storage of idempotency keys."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import Update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select, update

from stackhand.encryption import compute_keyed_hash
from stackhand.errors import IdempotencyKeyReusedError
from stackhand.library_systems.base import InterruptedWrite
from stackhand.models.idempotency_key import IdempotencyKeyRow
from stackhand.schemas.base import Schema
from stackhand.schemas.items import ItemStatus
from stackhand.services.context import StaffContext

# The time that a remote write is given to finish after its request timed out or its process died.
LEASE_DURATION = timedelta(seconds=30)

_INSERT_KEY = (
    insert(IdempotencyKeyRow).on_conflict_do_nothing().returning(col(IdempotencyKeyRow.key))
)


@dataclass(frozen=True)
class Outcome:
    """The final response to a request: a success or a refusal."""

    status: int
    json_body: str


class IdempotencyKey:
    """One user's key for one request. No method commits."""

    def __init__(self, context: StaffContext, key: str, request: Schema) -> None:
        self._session = context.session
        self._request_hash = compute_keyed_hash(request.model_dump_json())
        self._primary_key = {
            "institution_id": context.institution.id,
            "user_id": context.staff_session.user_id,
            "key": key,
        }

    def find_outcome(self) -> Outcome | None:
        """Return the stored outcome; raise IdempotencyKeyReusedError if the request differs."""
        statement = select(IdempotencyKeyRow).filter_by(**self._primary_key)
        row = self._session.exec(statement.execution_options(populate_existing=True)).first()
        if row and row.request_hash != self._request_hash:
            raise IdempotencyKeyReusedError("Idempotency-Key was used for a different request")
        if row and row.response_status and row.response_body:
            return Outcome(row.response_status, row.response_body)
        return None

    def is_leased(self) -> bool:
        statement = select(IdempotencyKeyRow.locked_until).filter_by(**self._primary_key)
        locked_until = self._session.exec(statement).first()
        return locked_until is not None and locked_until > datetime.now(UTC)

    def insert_with_outcome(self, outcome: Outcome) -> bool:
        """Return False if the key exists."""
        return self._insert(response_status=outcome.status, response_body=outcome.json_body)

    def insert_with_lease(self, prior_item_status: ItemStatus) -> bool:
        """Return False if the key exists."""
        locked_until = datetime.now(UTC) + LEASE_DURATION
        return self._insert(prior_item_status=prior_item_status, locked_until=locked_until)

    def acquire_expired_lease(self) -> InterruptedWrite | None:
        """Take over from an attempt that ended without an outcome, if there is one."""
        now = datetime.now(UTC)
        statement = (
            self._build_update()
            .filter_by(request_hash=self._request_hash)
            .where(col(IdempotencyKeyRow.locked_until) <= now)
            .values(locked_until=now + LEASE_DURATION)
            .returning(col(IdempotencyKeyRow.created_at), col(IdempotencyKeyRow.prior_item_status))
        )
        row = self._session.exec(statement).first()
        return InterruptedWrite(row.created_at, row.prior_item_status) if row else None

    def expire_lease(self) -> None:
        statement = self._build_update().filter_by(response_status=None)
        self._session.exec(statement.values(locked_until=IdempotencyKeyRow.created_at))

    def store_outcome(self, outcome: Outcome) -> None:
        statement = self._build_update().values(
            response_status=outcome.status, response_body=outcome.json_body, locked_until=None
        )
        self._session.exec(statement)

    def _build_update(self) -> Update:
        return update(IdempotencyKeyRow).filter_by(**self._primary_key)

    def _insert(self, **values: object) -> bool:
        values |= {"request_hash": self._request_hash, "created_at": datetime.now(UTC)}
        result = self._session.connection().execute(_INSERT_KEY, values | self._primary_key)
        return result.first() is not None
