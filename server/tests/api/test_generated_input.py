"""Replaces each parameter and body field of a valid request with unusual values."""

import random
from dataclasses import replace

import pytest

from stackhand.schemas.errors import ErrorCode
from tests.support.operations import OPERATIONS, send_request

UNUSUAL_TEXTS = [
    "",
    " ",
    "a\x00b",
    "x" * 5000,
    "-1",
    "9" * 40,
    "١²",
    "'\";--%_\\/",
    "e30=",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "2027-01-09T14:00:00+23:59",
]
UNUSUAL_JSON_VALUES = [None, True, -1, 10**40, float("nan"), "\ud800", [[]], {"\ud800\x00": 1}]
ALPHABET = "aZ09 \t\n\x01%&+/:<>{}éß中\u202e\u0301😀"
GENERATED_TEXT_COUNT = 3


def generate_texts(generator):
    return UNUSUAL_TEXTS + [
        "".join(generator.choices(ALPHABET, k=generator.randint(1, 60)))
        for _ in range(GENERATED_TEXT_COUNT)
    ]


def generate_json_mutations(value, generator):
    """Yield copies of `value` in which one node is replaced."""
    yield from generate_texts(generator) + UNUSUAL_JSON_VALUES
    if isinstance(value, dict):
        for key, child in value.items():
            yield from (value | {key: new} for new in generate_json_mutations(child, generator))
    if isinstance(value, list):
        yield from ([new] for new in generate_json_mutations(value[0], generator))


def generate_requests(operation_id, example):
    generator = random.Random(operation_id)
    for parameter in OPERATIONS[operation_id].get("parameters", []):
        for text in generate_texts(generator):
            if parameter["in"] == "path":
                yield replace(example, path_parameter=text)
            if parameter["in"] == "query":
                yield replace(example, query=example.query | {parameter["name"]: text})
            if parameter["in"] == "header":
                yield replace(example, headers={parameter["name"]: text.encode()})
    if example.body:
        for body in generate_json_mutations(example.body, generator):
            yield replace(example, body=body)


@pytest.mark.parametrize(
    "operation_id",
    [name for name in OPERATIONS if OPERATIONS[name].keys() & {"parameters", "requestBody"}],
)
def test_unusual_input_succeeds_or_is_refused(staff_client, example_requests, operation_id):
    for request in generate_requests(operation_id, example_requests[operation_id]):
        response = send_request(staff_client, operation_id, request)

        assert response.status_code < 500, ascii(request)[:500]
        assert response.is_success or response.json()["code"] in set(ErrorCode)
