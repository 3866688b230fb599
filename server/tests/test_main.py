import os
import subprocess

import pytest

from tests.factories import create_item
from tests.support.concurrency import TIMEOUT_SECONDS, map_concurrently
from tests.support.processes import STACKHAND_COMMAND, find_free_port


def test_server_does_not_start_with_a_weak_secret_key(database_url):
    result = subprocess.run(
        [STACKHAND_COMMAND, "run-server", f"--port={find_free_port()}"],
        env=os.environ | {"DATABASE_URL": database_url, "SECRET_KEY": "weak"},
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )

    assert result.returncode != 0
    assert "SECRET_KEY must have" in result.stderr


def test_large_response_is_compressed(session, staff_client, branch):
    items = [create_item(session, branch) for _ in range(10)]

    response = staff_client.get("/shelf-list", params={"startBarcode": items[0].barcode})

    assert response.headers["Content-Encoding"] == "gzip"


def test_response_is_not_cacheable(staff_client):
    assert staff_client.get("/branches").headers["Cache-Control"] == "no-store"


@pytest.fixture
def thread_count(monkeypatch):
    """Lower the limit before the server starts. It still exceeds the connection pool's size."""
    monkeypatch.setattr("stackhand.api.database_sessions.MAX_OPEN_SESSIONS", 20)
    return 20


def test_more_concurrent_requests_than_threads_do_not_deadlock(thread_count, staff_client):
    responses = map_concurrently(staff_client.get, ["/branches"] * 3 * thread_count)

    assert {response.status_code for response in responses} == {200}
