from stackhand.api.body_limit import MAX_BODY_BYTES
from tests.support.api_requests import get_error

OVERSIZED_BODY = b" " * (MAX_BODY_BYTES + 1)


def test_declared_length_is_refused_without_reading_the_body(client):
    response = client.post("/auth/sign-in", headers={"Content-Length": str(MAX_BODY_BYTES + 1)})

    assert get_error(response) == (413, "request_too_large")


def test_chunked_body_is_refused_beyond_the_limit(client):
    response = client.post("/auth/sign-in", content=iter([OVERSIZED_BODY]))

    assert get_error(response) == (413, "request_too_large")


def test_import_upload_has_a_higher_limit(staff_client):
    files = {"file": ("items.csv", OVERSIZED_BODY)}

    assert staff_client.post("/imports?kind=items", files=files).status_code == 202
