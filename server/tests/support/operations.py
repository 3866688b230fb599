"""The operations of the OpenAPI document, and one valid request for each."""

import json
import re
from dataclasses import dataclass, field
from urllib.parse import quote

from stackhand.openapi import build_openapi_document
from stackhand.services.circulation_groups import create_circulation_group
from tests import factories
from tests.support import api_requests

OPERATIONS = {
    operation["operationId"]: {"method": method, "path": path, **operation}
    for path, operations in build_openapi_document()["paths"].items()
    for method, operation in operations.items()
}
PROTECTED_OPERATION_IDS = [name for name in OPERATIONS if "security" in OPERATIONS[name]]


@dataclass(frozen=True)
class ExampleRequest:
    path_parameter: object = None
    query: dict = field(default_factory=dict)
    headers: dict = field(default_factory=dict)
    body: object = None
    files: dict | None = None


IMPORT_REQUEST = ExampleRequest(
    query={"kind": "patrons"}, files={"file": ("patrons.csv", b"barcode,name\n21,Ada\n")}
)


def send_request(client, operation_id, request):
    operation = OPERATIONS[operation_id]
    path = re.sub(r"\{\w+\}", quote(str(request.path_parameter), safe=""), operation["path"])
    options = {"params": request.query, "files": request.files, "headers": request.headers}
    if request.body is not None:
        # Unlike the client's own encoder, json.dumps accepts NaN and unpaired surrogates.
        options["content"] = json.dumps(request.body)
        options["headers"] = request.headers | {"Content-Type": "application/json"}
    return client.request(operation["method"], path, **options)


def create_example_requests(session, institution, branch, client):
    """Create the resources that the requests name, and return the requests by operation id."""
    account = factories.create_staff_account(session, institution)
    item, lent_item = (factories.create_item(session, branch) for _ in range(2))
    patron = factories.create_patron(session, institution)
    factories.create_loan(session, lent_item, patron)
    group = create_circulation_group(session, institution.id, "Couriers")
    session_path = api_requests.start_work_session(client, branch, kind="shelfReading")
    report = {"generatedAt": api_requests.STARTED_AT, "summary": {"a": 1}, "lists": {"a": ["1"]}}
    client.put(f"{session_path}/report", json=report)

    barcode = item.barcode
    branch_id = {"branchId": str(branch.id)}
    borrower = {"patronBarcode": patron.barcode}
    hold_id = factories.create_hold(session, item, patron).id
    import_id = send_request(client, "create_import", IMPORT_REQUEST).json()["id"]
    receipt_id = api_requests.post_receipt(client, [lent_item], patron).json()["id"]
    session_id = session_path.removeprefix("/sessions/")
    application = {
        "name": "Lakeside",
        "contactEmail": "desk@example.org",
        "librarySystem": "koha",
        "systemBaseUrl": "https://koha.example.org",
        "timeZone": "UTC",
    }
    credentials = {"username": account.username, "password": factories.STAFF_PASSWORD}
    placement = {
        "itemBarcode": factories.create_item(session, branch).barcode,
        "pickupBranchId": str(branch.id),
        **borrower,
    }
    work_session = api_requests.build_work_session(
        branch, kind="shelfReading", state="finished", finishedAt=api_requests.STARTED_AT
    )
    scan = api_requests.build_scan(item.barcode, result="present")
    return {
        "get_health": ExampleRequest(),
        "list_institutions": ExampleRequest(),
        "submit_application": ExampleRequest(body=application),
        "sign_in": ExampleRequest(body={"institutionId": institution.id, **credentials}),
        "sign_out": ExampleRequest(),
        "list_branches": ExampleRequest(),
        "list_circulation_groups": ExampleRequest(),
        "get_item": ExampleRequest(barcode),
        "get_item_neighbors": ExampleRequest(barcode),
        "change_item_location": ExampleRequest(barcode, body={"temporaryLocation": "Reserves"}),
        "list_location_items": ExampleRequest(query={"location": "Stacks", **branch_id}),
        "list_shelf_items": ExampleRequest(query={"startBarcode": item.barcode}),
        "check_in_item": ExampleRequest(body={"itemBarcode": item.barcode, **branch_id}),
        "get_patron": ExampleRequest(patron.barcode),
        "create_loan": ExampleRequest(body={"itemBarcode": item.barcode, **borrower, **branch_id}),
        "create_receipt": ExampleRequest(
            body={"itemBarcodes": [lent_item.barcode], "language": "en", **borrower, **branch_id}
        ),
        "get_receipt": ExampleRequest(receipt_id),
        "email_receipt": ExampleRequest(receipt_id, body={"emailAddress": "ada@example.org"}),
        "get_pull_list": ExampleRequest(query=branch_id),
        "place_hold": ExampleRequest(body={**placement, "external": True, "staffNote": "Rush"}),
        "cancel_hold": ExampleRequest(hold_id),
        "mark_hold_pulled": ExampleRequest(hold_id),
        "remove_pulled_mark": ExampleRequest(hold_id),
        "forward_hold": ExampleRequest(hold_id, body={"circulationGroupId": group.id}),
        "dismiss_cancelled_hold": ExampleRequest(hold_id),
        "search_catalog": ExampleRequest(query={"q": item.barcode}),
        "get_catalog_record": ExampleRequest(item.catalog_record_id),
        "list_work_sessions": ExampleRequest(),
        "save_work_session": ExampleRequest(session_id, body=work_session),
        "record_scans": ExampleRequest(session_id, body={"scans": [scan]}),
        "list_scans": ExampleRequest(session_id),
        "save_report": ExampleRequest(session_id, body=report),
        "get_report": ExampleRequest(session_id),
        "create_import": IMPORT_REQUEST,
        "get_import": ExampleRequest(import_id),
    }
