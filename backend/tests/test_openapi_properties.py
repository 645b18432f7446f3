"""Seeded property tests whose request bodies are generated from openapi.json."""

import json
from uuid import uuid4

import jsonschema
import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema

from sumtick.config import BACKEND_DIRECTORY
from tests.support.builders import ADULT_ADDRESS, PASSWORD, build_send_body, build_summary
from tests.support.mail import get_body

SPECIFICATION = json.loads((BACKEND_DIRECTORY / "openapi.json").read_text(encoding="utf-8"))
JSON_OPERATIONS = [
    (method, path)
    for path, path_item in SPECIFICATION["paths"].items()
    for method in ("post", "put")
    if "application/json" in path_item.get(method, {}).get("requestBody", {}).get("content", {})
]
VALID_BODY_BY_PATH = {
    "/auth/login": {"email": ADULT_ADDRESS, "password": PASSWORD},
    "/auth/password": {"password": PASSWORD},
    "/auth/magic": {"email": ADULT_ADDRESS},
    "/auth/magic/verify": {"email": ADULT_ADDRESS, "code": "12345678"},
    "/email/send": build_send_body(attachmentId=None),
}

ANY_TEXT = st.text(st.characters() | st.sampled_from("\x00\r\n\ud800\u2028"))
ANY_JSON = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | ANY_TEXT,
    lambda values: st.lists(values, max_size=3) | st.dictionaries(ANY_TEXT, values, max_size=3),
    max_leaves=4,
)
PRINTABLE_CHARACTERS = st.characters(categories=["L", "M", "N", "P", "S", "Cf"])

seeded_settings = settings(
    derandomize=True, max_examples=40, deadline=None, suppress_health_check=list(HealthCheck)
)


def get_json_schema(request_or_response):
    if reference := request_or_response.get("$ref"):
        request_or_response = SPECIFICATION["components"]["responses"][reference.split("/")[-1]]
    schema = request_or_response["content"]["application/json"]["schema"]
    return {**schema, "components": SPECIFICATION["components"]}


@st.composite
def replace_one_value(draw, document):
    """Draw a copy of `document` in which one value, at any depth, is arbitrary JSON."""
    key = draw(st.sampled_from(list(document) if isinstance(document, dict) else [0]))
    should_descend = isinstance(document[key], dict | list) and draw(st.integers(0, 4))
    mutated_document = document.copy()
    mutated_document[key] = draw(replace_one_value(document[key]) if should_descend else ANY_JSON)
    return mutated_document


@pytest.fixture
def assert_documented_response(create_adult_client):
    def assert_documented_response(method, path, body):
        client = create_adult_client(f"{uuid4()}@example.com")

        response = client.open(path, method=method, json=body)

        documented_responses = SPECIFICATION["paths"][path][method]["responses"]
        assert response.status_code < 500
        assert str(response.status_code) in documented_responses
        if response.data:
            schema = get_json_schema(documented_responses[str(response.status_code)])
            jsonschema.validate(response.json, schema)

    return assert_documented_response


@pytest.mark.parametrize(("method", "path"), JSON_OPERATIONS)
def test_schema_conforming_body_gets_a_documented_response(
    assert_documented_response, method, path
):
    schema = get_json_schema(SPECIFICATION["paths"][path][method]["requestBody"])

    @seeded_settings
    @given(from_schema(schema, custom_formats={"uuid": st.uuids().map(str)}))
    def check_body(body):
        assert_documented_response(method, path, body)

    check_body()


@pytest.mark.parametrize(("method", "path"), JSON_OPERATIONS)
@settings(seeded_settings, max_examples=100)
@given(data=st.data())
def test_mutated_body_gets_a_documented_response(assert_documented_response, method, path, data):
    body = data.draw(replace_one_value(VALID_BODY_BY_PATH[path]))

    assert_documented_response(method, path, body)


@seeded_settings
@given(
    first_name=st.text(PRINTABLE_CHARACTERS, min_size=1, max_size=20),
    note=st.text(PRINTABLE_CHARACTERS, max_size=500),
)
def test_printable_name_and_note_arrive_unchanged(
    create_adult_client, run_queued_tasks, smtp_server, first_name, note
):
    client = create_adult_client(f"{uuid4()}@example.com")

    client.send_email(summary=build_summary(firstName=first_name), note=note)
    run_queued_tasks()

    message = smtp_server.messages[-1]
    assert message["Subject"] == f"{first_name} scored 5/5 (100%) in addition"
    assert note in get_body(message)
