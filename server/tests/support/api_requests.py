"""Requests that several test modules send. Arguments are the rows of `tests.factories`."""

from uuid import uuid4

from tests.factories import STAFF_PASSWORD

STARTED_AT = "2027-01-09T14:00:00Z"


def get_error(response):
    return response.status_code, response.json()["code"]


def get_token(client):
    return client.headers["Authorization"].removeprefix("Bearer ")


def post_sign_in(client, account, **fields):
    body = {
        "institutionId": account.institution_id,
        "username": account.username,
        "password": STAFF_PASSWORD,
    }
    return client.post("/auth/sign-in", json=body | fields)


def post_check_in(client, item, key=None, **fields):
    body = {"itemBarcode": item.barcode, "branchId": str(item.branch_id)}
    return client.post("/checkin", json=body | fields, headers=_build_idempotency_headers(key))


def post_loan(client, item, patron, key=None, **fields):
    body = {
        "itemBarcode": item.barcode,
        "patronBarcode": patron.barcode,
        "branchId": str(item.branch_id),
    }
    return client.post("/loans", json=body | fields, headers=_build_idempotency_headers(key))


def post_hold(client, item, patron, **fields):
    body = {
        "itemBarcode": item.barcode,
        "patronBarcode": patron.barcode,
        "pickupBranchId": str(item.branch_id),
    }
    return client.post("/holds", json=body | fields)


def post_receipt(client, items, patron, language="en"):
    body = {
        "itemBarcodes": [item.barcode for item in items],
        "patronBarcode": patron.barcode,
        "branchId": str(items[0].branch_id),
        "language": language,
    }
    return client.post("/receipts", json=body)


def request_email(client, receipt_path, **fields):
    return client.post(f"{receipt_path}/email", json=fields).raise_for_status().json()


def get_delivery_state(client, receipt_path):
    return client.get(receipt_path).json()["deliveryState"]


def get_pull_list(client, branch, **filters):
    response = client.get("/pulllists", params={"branchId": branch.id, **filters})
    return response.raise_for_status().json()["holds"]


def build_work_session(branch, **fields):
    return {
        "kind": "inventory",
        "branchId": str(branch.id),
        "location": "Stacks",
        "state": "active",
        "startedAt": STARTED_AT,
    } | fields


def start_work_session(client, branch, **fields):
    """Return the URL path of the new work session."""
    path = f"/sessions/{uuid4()}"
    client.put(path, json=build_work_session(branch, **fields)).raise_for_status()
    return path


def build_scan(barcode, **fields):
    return {"id": str(uuid4()), "barcode": barcode, "scannedAt": STARTED_AT} | fields


def submit_scans(client, session_path, scans):
    response = client.post(f"{session_path}/scans", json={"scans": scans})
    return response.raise_for_status().json()["scans"]


def list_scans(client, session_path):
    return client.get(f"{session_path}/scans").raise_for_status().json()["scans"]


def _build_idempotency_headers(key):
    return {"Idempotency-Key": key} if key else {}
