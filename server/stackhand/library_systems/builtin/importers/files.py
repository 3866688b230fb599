"""Imports one file. The command line and the worker both call `import_file`."""

import os
from collections.abc import Callable, Iterable, Iterator
from typing import BinaryIO

from sqlalchemy import ColumnElement
from sqlmodel import Session, func, select

from stackhand.errors import RequestTooLargeError
from stackhand.library_systems.builtin.importers.batches import BATCH_ROW_COUNT
from stackhand.library_systems.builtin.importers.errors import ImportFileError
from stackhand.library_systems.builtin.importers.items import import_items
from stackhand.library_systems.builtin.importers.patrons import import_patrons
from stackhand.library_systems.builtin.importers.readers.file_formats import read_source
from stackhand.library_systems.builtin.importers.readers.source import SourceRow
from stackhand.schemas.imports import (
    MAX_IMPORT_FILE_BYTES,
    ImportKind,
    ImportOptions,
    ImportSummary,
)


def measure_file(file: BinaryIO) -> int:
    """Return the size of `file` in bytes; raise if it is empty or exceeds the limit."""
    byte_count = file.seek(0, os.SEEK_END)
    file.seek(0)
    if byte_count > MAX_IMPORT_FILE_BYTES:
        raise RequestTooLargeError(
            f"the file has {byte_count:,} bytes; the limit is {MAX_IMPORT_FILE_BYTES:,}"
        )
    if byte_count == 0:
        raise ImportFileError("the file is empty")
    return byte_count


def build_import_lock_key(institution_id: str) -> ColumnElement[int]:
    """Return the advisory lock key under which an institution's imports run one at a time."""
    return func.hashtextextended(f"import:{institution_id}", 0)


def import_file(
    session: Session,
    institution_id: str,
    file: BinaryIO,
    options: ImportOptions,
    report_progress: Callable[[int], None],
) -> ImportSummary:
    """Apply the seekable `file`. The caller commits, or rolls back on an ImportFileError.

    `report_progress` receives the number of bytes read so far.
    """
    measure_file(file)
    session.exec(select(func.pg_advisory_xact_lock(build_import_lock_key(institution_id))))

    source = read_source(file, options)
    rows = _track_progress(source.rows, lambda: report_progress(file.tell()))
    if options.kind is ImportKind.ITEMS:
        summary = import_items(session, institution_id, rows, options.default_branch)
    else:
        summary = import_patrons(session, institution_id, rows)
    summary.ignored_columns = source.ignored_columns

    if summary.created_count or summary.updated_count or summary.unchanged_count:
        return summary
    if summary.skipped_rows:
        first = summary.skipped_rows[0]
        raise ImportFileError(f"no row is usable; row {first.row_number}: {first.reason}")
    raise ImportFileError("the file has no rows below its header")


def _track_progress(rows: Iterable[SourceRow], on_batch: Callable[[], None]) -> Iterator[SourceRow]:
    for row_count, row in enumerate(rows, start=1):
        yield row
        if row_count % BATCH_ROW_COUNT == 0:
            on_batch()
    on_batch()
