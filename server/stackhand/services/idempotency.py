"""Execution of a check-in or check-out so that a repeated request returns the first response."""

import time
from collections.abc import Callable
from dataclasses import dataclass
from http import HTTPStatus
from uuid import uuid4

from stackhand.errors import ConflictError, LibrarySystemTimeoutError, NotFoundError
from stackhand.library_systems.base import InterruptedWrite
from stackhand.schemas.base import Schema
from stackhand.schemas.check_ins import CheckInRequest
from stackhand.schemas.items import Item
from stackhand.schemas.loans import LoanRequest
from stackhand.services.context import StaffContext
from stackhand.services.idempotency_keys import IdempotencyKey, Outcome
from stackhand.services.items import get_item

# Half the deadline of a remote system, so that an attempt after the wait has time to finish.
CONCURRENT_REPEAT_TIMEOUT_SECONDS = 5
POLL_INTERVAL_SECONDS = 0.1


@dataclass(frozen=True)
class ItemWrite:
    request: CheckInRequest | LoanRequest
    apply: Callable[[Item, InterruptedWrite | None], Schema]
    """Writes to the library system. It receives the item as it was before this attempt."""
    success_status: HTTPStatus


def run_idempotently(context: StaffContext, write: ItemWrite, key_text: str | None) -> Outcome:
    """Apply `write` at most once for `key_text`. Without a key, every request is a new one."""
    key = IdempotencyKey(context, key_text or str(uuid4()), write.request)
    attempt_write = _attempt_remote if context.library_system.is_remote else _attempt_local
    deadline = time.monotonic() + CONCURRENT_REPEAT_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        outcome = attempt_write(context, write, key)
        context.session.commit()
        if outcome:
            return outcome
        time.sleep(POLL_INTERVAL_SECONDS)
    raise LibrarySystemTimeoutError("An earlier request with this Idempotency-Key is in progress")


def _attempt_local(context: StaffContext, write: ItemWrite, key: IdempotencyKey) -> Outcome | None:
    """Store the write and the key in one transaction, which a repeat rolls back."""
    outcome = _apply_write(context, write, get_item(context, write.request.item_barcode), None)
    if key.insert_with_outcome(outcome):
        return outcome
    context.session.rollback()
    return key.find_outcome()


def _attempt_remote(context: StaffContext, write: ItemWrite, key: IdempotencyKey) -> Outcome | None:
    """Commit the key before the write, which cannot be rolled back.

    Return None while a concurrent repeat holds the key's lease.
    """
    if outcome := key.find_outcome():
        return outcome
    if key.is_leased():
        return None
    item = get_item(context, write.request.item_barcode)
    interrupted_write = key.acquire_expired_lease()
    if not interrupted_write and not key.insert_with_lease(item.status):
        return None
    context.session.commit()
    try:
        outcome = _apply_write(context, write, item, interrupted_write)
    except LibrarySystemTimeoutError:
        # The write can still be running, so the lease keeps a retry from overlapping it.
        raise
    except Exception:
        context.session.rollback()
        key.expire_lease()
        context.session.commit()
        raise
    key.store_outcome(outcome)
    return outcome


def _apply_write(
    context: StaffContext, write: ItemWrite, item: Item, interrupted_write: InterruptedWrite | None
) -> Outcome:
    """Return a success or a refusal. Any other error is not final, so it propagates."""
    try:
        result = write.apply(item, interrupted_write)
    except (ConflictError, NotFoundError) as refusal:
        context.session.rollback()
        return Outcome(refusal.status, refusal.to_json())
    return Outcome(write.success_status, result.model_dump_json(by_alias=True))
