from io import BytesIO

import pytest
from sqlmodel import func, select

from stackhand.library_systems.builtin.importers.batches import BATCH_ROW_COUNT
from stackhand.library_systems.builtin.importers.files import build_import_lock_key, import_file
from stackhand.library_systems.builtin.tables import BranchRow, ItemRow
from stackhand.models.import_job import ImportChunkRow
from stackhand.schemas.imports import ImportOptions
from stackhand.services import imports
from stackhand.services.import_uploads import CHUNK_BYTES
from tests.support.concurrency import map_concurrently
from tests.support.postgres import count_rows

ROW = "1,Emma,Main,Stacks\n"


def create_job(session, institution, rows=ROW):
    file = BytesIO(f"barcode,title,branch,location\n{rows}".encode())
    return imports.create_import_job(session, institution.id, file, ImportOptions(kind="items"))


def reload_job(session, institution, job):
    session.expire_all()
    return imports.get_import_job(session, institution.id, job.id)


def run_interrupted_attempt():
    """Run the next job, and fail after its rows are written but before they are committed."""

    def import_then_raise(*arguments):
        import_file(*arguments)
        raise ConnectionError

    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(imports, "import_file", import_then_raise)
        with pytest.raises(ConnectionError):
            imports.run_pending_imports()


def test_jobs_run_in_upload_order(session, institution):
    create_job(session, institution, "1,Older,Main,Stacks\n")
    create_job(session, institution, "1,Newer,Main,Stacks\n")

    imports.run_pending_imports()

    assert session.exec(select(ItemRow.title)).all() == ["Newer"]


def test_file_of_several_chunks_is_reassembled(session, institution):
    blank_rows = (" " * 1023 + "\n") * (2 * CHUNK_BYTES // 1024)
    create_job(session, institution, ROW + blank_rows + "2,Walden,Main,Stacks\n")

    imports.run_pending_imports()

    assert count_rows(ItemRow) == 2


@pytest.mark.parametrize("rows", [ROW, ""], ids=["succeeded", "failed"])
def test_finished_job_deletes_its_file(session, institution, rows):
    create_job(session, institution, rows)

    imports.run_pending_imports()

    assert count_rows(ImportChunkRow) == 0


def test_failed_job_changes_nothing(session, institution):
    rows = "".join(f"{index},Emma,Main,Stacks\n" for index in range(BATCH_ROW_COUNT + 1))
    create_job(session, institution, rows + "3.9E+13,Emma,Main,Stacks\n")

    imports.run_pending_imports()

    assert (count_rows(BranchRow), count_rows(ItemRow)) == (0, 0)


def test_interrupted_job_runs_again(session, institution):
    job = create_job(session, institution)
    run_interrupted_attempt()

    imports.run_pending_imports()

    assert reload_job(session, institution, job).summary.created_count == 1


def test_repeatedly_interrupted_job_fails(session, institution):
    job = create_job(session, institution)
    for _ in range(imports.MAX_ATTEMPT_COUNT):
        run_interrupted_attempt()

    imports.run_pending_imports()

    assert "interrupted 3 times" in reload_job(session, institution, job).error


def test_concurrent_workers_run_a_job_once(session, institution):
    job = create_job(session, institution)

    map_concurrently(lambda _worker_index: imports.run_pending_imports(), range(4))

    assert reload_job(session, institution, job).summary.created_count == 1


def test_running_import_delays_only_its_own_institution(session, institution, other_institution):
    create_job(session, institution)
    create_job(session, other_institution)
    session.exec(select(func.pg_advisory_xact_lock(build_import_lock_key(institution.id))))

    imports.run_pending_imports()

    assert session.exec(select(ItemRow.institution_id)).all() == [other_institution.id]
