"""The pull list: a branch's stored queue entries, brought up to date with Koha's holds queue.

The queue with its items takes Koha 2 seconds for 100 entries, so an item is read only when it is
new or has changed. Progress is committed before each call, and a retry continues from there.
"""

from collections.abc import Iterator
from contextlib import suppress
from datetime import UTC, datetime
from uuid import uuid4

from stackhand.errors import LibrarySystemTimeoutError, LibrarySystemUnavailableError
from stackhand.library_systems.koha import queue_entries
from stackhand.library_systems.koha.client import Condition
from stackhand.library_systems.koha.hold_outcomes import determine_state
from stackhand.library_systems.koha.item_conversion import RoutingState, convert_item
from stackhand.library_systems.koha.item_queries import search_items, split_into_batches
from stackhand.library_systems.koha.resources import KohaQueueEntry
from stackhand.library_systems.koha.retries import MAX_CLOCK_SKEW
from stackhand.library_systems.koha.scope import KohaScope
from stackhand.library_systems.koha.tables import QueueEntryRow, QueueEntryState
from stackhand.schemas.holds import Hold, HoldType
from stackhand.schemas.items import Item

# With less time left, the remaining vanished entries are looked up by the next request.
_MIN_SECONDS_FOR_LOOKUP = 5


def list_holds_to_pull(scope: KohaScope, branch_id: str) -> list[Hold]:
    scope.codes.validate_branch(branch_id)
    queue_entries.delete_expired_rows(scope)
    # Loaded before the queue, so that a concurrent request's newer rows do not look vanished.
    stored_rows = queue_entries.load_open_rows(scope, branch_id)
    pulled_ids = queue_entries.load_pulled_ids(scope, stored_rows)
    queued_at = datetime.now(UTC)
    queue = _fetch_queue(scope, branch_id)

    rows = {row.fingerprint: row for row in stored_rows if row.fingerprint}
    _insert_entries(scope, [queue[key] for key in queue.keys() - rows.keys()], queued_at)
    _update_rows(scope, [(rows[key], queue[key]) for key in queue.keys() & rows.keys()], queued_at)
    _explain_vanished_rows(scope, [rows[key] for key in rows.keys() - queue.keys()], pulled_ids)
    holds = [
        queue_entries.convert_row(row)
        for row in queue_entries.load_open_rows(scope, branch_id)
        if row.fingerprint in queue
        or row.id in pulled_ids
        or row.state == QueueEntryState.CANCELLED
    ]
    scope.session.commit()
    return holds


def _fetch_queue(scope: KohaScope, branch_id: str) -> dict[str, KohaQueueEntry]:
    """Return the branch's entries by fingerprint."""
    condition = {"me.holding_library_id": branch_id}
    entries = scope.client.search_rows("/holds/queue", KohaQueueEntry, condition).rows
    return {queue_entries.compute_fingerprint(scope, entry): entry for entry in entries}


def _insert_entries(scope: KohaScope, entries: list[KohaQueueEntry], queued_at: datetime) -> None:
    entries_by_item_id = {entry.item_id: entry for entry in entries}
    for item_id, item in _fetch_queued_items(scope, list(entries_by_item_id)):
        entry = entries_by_item_id[item_id]
        hold = _build_hold(scope, str(uuid4()), entry, item)
        queue_entries.insert_row(scope, entry, hold, queued_at)


def _update_rows(
    scope: KohaScope, matches: list[tuple[QueueEntryRow, KohaQueueEntry]], queued_at: datetime
) -> None:
    if not matches:
        return
    changed_since = min(row.last_queued_at for row, _ in matches) - MAX_CLOCK_SKEW
    is_changed = {"me.timestamp": {">=": changed_since.isoformat(timespec="seconds")}}
    item_ids = [entry.item_id for _, entry in matches]
    changed_items = dict(_fetch_queued_items(scope, item_ids, is_changed))
    for row, entry in matches:
        item = changed_items.get(entry.item_id) or queue_entries.convert_row(row).item
        row.hold = _build_hold(scope, row.id, entry, item).model_dump(mode="json")
        row.state = QueueEntryState.QUEUED
        row.last_queued_at = queued_at


def _explain_vanished_rows(
    scope: KohaScope, rows: list[QueueEntryRow], pulled_ids: set[str]
) -> None:
    # Pulled rows come first: a staff member has those items in hand.
    for row in sorted(rows, key=lambda row: row.id not in pulled_ids):
        is_pulled = row.id in pulled_ids
        entry = queue_entries.decrypt_entry(row)
        if entry is None:
            queue_entries.set_state(row, QueueEntryState.CLOSED)
        elif is_pulled or row.state == QueueEntryState.QUEUED:
            # The list is usable without this row's state, and the next request tries again.
            with suppress(LibrarySystemTimeoutError, LibrarySystemUnavailableError):
                queue_entries.set_state(row, determine_state(scope.client, entry, is_pulled))
            if scope.client.remaining_seconds < _MIN_SECONDS_FOR_LOOKUP:
                return


def _fetch_queued_items(
    scope: KohaScope, item_ids: list[int], *conditions: Condition
) -> Iterator[tuple[int, Item]]:
    for batch in split_into_batches(item_ids):
        result = search_items(scope.client, {"me.item_id": batch}, *conditions, limit=len(batch))
        for koha_item in result.rows:
            state = RoutingState(has_open_hold=True)
            yield koha_item.item_id, convert_item(scope, koha_item, state)


def _build_hold(scope: KohaScope, hold_id: str, entry: KohaQueueEntry, item: Item) -> Hold:
    return Hold(
        id=hold_id,
        item_barcode=item.barcode,
        pickup_branch_id=entry.pickup_library_id,
        destination=scope.codes.get_branch_name(entry.pickup_library_id),
        hold_type=HoldType.SPECIAL_REQUEST if entry.item_level else HoldType.STANDARD,
        external=False,
        staff_note=entry.notes or None,
        cancelled=False,
        item=item,
    )
