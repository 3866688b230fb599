import pytest
from fastapi.testclient import TestClient

from stackhand.services.imports import run_pending_imports
from tests.library_systems.builtin.importers.readers.marc_files import build_record
from tests.support.api_requests import get_error

ITEMS = b"barcode,title,branch,location\n007,Emma,Main,Stacks\n008,,Main,Stacks\n"


def post_import(client, content=ITEMS, **parameters):
    return client.post("/imports", params={"kind": "items"} | parameters, files={"file": content})


def run_upload(client, content=ITEMS, **parameters):
    """Upload `content`, run the worker's task, and return the job."""
    job_id = post_import(client, content, **parameters).json()["id"]
    run_pending_imports()
    return client.get(f"/imports/{job_id}").json()


def test_upload_creates_pending_job(staff_client):
    response = post_import(staff_client)

    job = response.json()
    assert (response.status_code, job["state"], job["totalBytes"]) == (202, "pending", len(ITEMS))


def test_succeeded_job_has_summary(staff_client):
    job = run_upload(staff_client)

    assert (job["state"], job["processedBytes"]) == ("succeeded", len(ITEMS))
    assert job["summary"] == {
        "createdCount": 1,
        "updatedCount": 0,
        "unchangedCount": 0,
        "skippedCount": 1,
        "skippedRows": [{"rowNumber": 3, "reason": "column 'title' is empty"}],
        "warningCount": 0,
        "warnings": [],
        "ignoredColumns": [],
    }


def test_failed_job_names_cause(staff_client):
    job = run_upload(staff_client, b"title\nEmma\n")

    assert (job["state"], job["summary"]) == ("failed", None)
    assert "no barcode column" in job["error"]


def test_marc_options_are_query_parameters(staff_client):
    content = build_record("245$aEmma", "949$i007$cMaps").as_marc()

    run_upload(
        staff_client,
        content,
        marcItemField="949",
        marcSubfield=["barcode=i", "location=c"],
        defaultBranch="Main",
    )

    assert staff_client.get("/items/007").json()["permanentLocation"] == "Maps"


@pytest.mark.parametrize(
    "request_body",
    [
        {"files": {"file": b""}},
        {"files": {"attachment": ITEMS}},
        {"files": {"file": ITEMS}, "data": {"defaultBranch": "Main"}},
        {"content": ITEMS},
    ],
    ids=["empty file", "other field name", "option in form", "no form"],
)
def test_invalid_form_is_refused(staff_client, request_body):
    response = staff_client.post("/imports?kind=items", **request_body)

    assert get_error(response) == (422, "invalid_request")


def test_interrupted_upload_is_a_client_error(app, staff_client):
    async def receive_disconnect():
        return {"type": "http.disconnect"}

    async def call_app_disconnected(scope, _receive, send):
        await app(scope, receive_disconnect, send)

    response = post_import(TestClient(call_app_disconnected, headers=staff_client.headers))

    assert get_error(response) == (422, "invalid_request")
