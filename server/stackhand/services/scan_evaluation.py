"""The result of a new scan in each kind of work session."""

from stackhand.errors import InvalidRequestError
from stackhand.models.work_session import WorkSessionRow
from stackhand.schemas.check_ins import ClearedStatus
from stackhand.schemas.items import ExceptionType, Item, ItemStatus
from stackhand.schemas.scans import ScanEntry, ScanResult, ScanSubmission
from stackhand.schemas.work_sessions import WorkSessionKind
from stackhand.services.barcodes import collect_candidate_barcodes, find_by_barcode
from stackhand.services.context import StaffContext
from stackhand.services.item_exceptions import classify_item, classify_shelved_item
from stackhand.services.pull_lists import notify_pull_list_changed

MAX_REMOTE_SCAN_COUNT = 50
# POST /checkin and POST /loans have processed these scans already.
RECORD_ONLY_KINDS = {WorkSessionKind.CHECK_IN, WorkSessionKind.CHECK_OUT}
SHELF_READING_MARKS = {ScanResult.PRESENT, ScanResult.MISSING, ScanResult.OUT_OF_ORDER}


def evaluate_scans(
    context: StaffContext, work_session: WorkSessionRow, scans: list[ScanSubmission]
) -> list[ScanEntry]:
    """Return the entries of `scans` in order, clearing the status of missing items found.

    A remote library system is slow, so the result has at most `MAX_REMOTE_SCAN_COUNT` entries. It
    also ends at the first write, whose entry must be stored before a later scan can fail.
    """
    if context.library_system.is_remote:
        scans = scans[:MAX_REMOTE_SCAN_COUNT]
    barcodes = collect_candidate_barcodes(scan.barcode for scan in scans)
    items = context.library_system.get_items(barcodes)
    found_indexes = _index_found_missing_items(work_session, scans, items)
    if found_indexes and context.library_system.is_remote:
        scans = scans[: min(found_indexes.values()) + 1]
    # Concurrent batches lock their items in barcode order, so they cannot deadlock.
    cleared_items = {
        scan_index: _clear_missing_status(context, items[barcode])
        for barcode, scan_index in sorted(found_indexes.items())
        if scan_index < len(scans)
    }
    entries = []
    for scan_index, scan in enumerate(scans):
        if cleared_item := cleared_items.get(scan_index):
            items[cleared_item.barcode] = cleared_item
            entries.append(_build_entry(work_session, scan, cleared_item, ClearedStatus.MISSING))
        else:
            entries.append(_build_entry(work_session, scan, find_by_barcode(items, scan.barcode)))
    return entries


def _index_found_missing_items(
    work_session: WorkSessionRow, scans: list[ScanSubmission], items: dict[str, Item]
) -> dict[str, int]:
    """Return, by barcode, the index of the first scan that found a missing item on the shelf."""
    scan_indexes: dict[str, int] = {}
    if work_session.kind is not WorkSessionKind.SHELF_READING:
        return scan_indexes
    for scan_index, scan in enumerate(scans):
        item = find_by_barcode(items, scan.barcode)
        if item and _get_mark(scan) is not ScanResult.MISSING and item.status is ItemStatus.MISSING:
            scan_indexes.setdefault(item.barcode, scan_index)
    return scan_indexes


def _clear_missing_status(context: StaffContext, item: Item) -> Item | None:
    cleared_item = context.library_system.clear_missing_status(item.barcode)
    if cleared_item and cleared_item.has_open_hold:
        notify_pull_list_changed(context, cleared_item.branch_id)
    return cleared_item


def _build_entry(
    work_session: WorkSessionRow,
    scan: ScanSubmission,
    item: Item | None,
    cleared_status: ClearedStatus | None = None,
) -> ScanEntry:
    result, exception_type = _classify_scan(work_session, scan, item)
    return ScanEntry(
        id=scan.id,
        session_id=work_session.id,
        barcode=item.barcode if item else scan.barcode,
        scanned_at=scan.scanned_at,
        result=result,
        exception_type=exception_type,
        cleared_status=cleared_status,
        item=item,
    )


def _classify_scan(
    work_session: WorkSessionRow, scan: ScanSubmission, item: Item | None
) -> tuple[ScanResult, ExceptionType | None]:
    if work_session.kind in RECORD_ONLY_KINDS:
        return ScanResult.OK, None
    if item is None:
        return ScanResult.NOT_FOUND, ExceptionType.NOT_IN_CATALOG
    if work_session.kind is WorkSessionKind.RESHELVING:
        exception_type = classify_item(item)
    else:
        exception_type = classify_shelved_item(item, work_session.branch_id, work_session.location)
    if work_session.kind is WorkSessionKind.SHELF_READING:
        return _get_mark(scan), exception_type
    return ScanResult.EXCEPTION if exception_type else ScanResult.OK, exception_type


def _get_mark(scan: ScanSubmission) -> ScanResult:
    mark = scan.result or ScanResult.PRESENT
    if mark not in SHELF_READING_MARKS:
        raise InvalidRequestError(
            f"scan {scan.id}: result is '{mark}'; expected 'present', 'missing' or 'outOfOrder'"
        )
    return mark
