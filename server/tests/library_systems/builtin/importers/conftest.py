from io import BytesIO

import pytest

from stackhand.database import open_session
from stackhand.library_systems.builtin.importers.files import import_file
from stackhand.schemas.imports import ImportOptions


@pytest.fixture
def run_import(institution):
    """A function that imports text or bytes into `institution` in its own transaction."""

    def run_import(content, kind="items", report_progress=lambda _byte_count: None, **options):
        file = BytesIO(content.encode() if isinstance(content, str) else content)
        with open_session() as session:
            return import_file(
                session, institution.id, file, ImportOptions(kind=kind, **options), report_progress
            )

    return run_import
