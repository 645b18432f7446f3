import pytest

from tests.support.api_client import get_error
from tests.support.builders import build_problem, build_summary

LONGEST_ADDRESS = f"{'a' * 64}@{'b' * 63}.{'c' * 63}.{'d' * 53}.example"


def get_invalid_field(response):
    assert get_error(response) == (400, "invalid_request")
    return response.json["field"]


def test_validation_error_names_the_field(adult_client):
    response = adult_client.send_email(to=["a@example.com", "abc"])

    assert response.json == {
        "code": "invalid_request",
        "field": "to.1",
        "message": "to.1: Not a valid email address.",
    }


@pytest.mark.parametrize(
    "address", ["o'brien+math@school.k12.example", "a@xn--bcher-kva.example", LONGEST_ADDRESS]
)
def test_valid_address_is_accepted(client, address):
    assert client.request_magic_link(address).status_code == 204


@pytest.mark.parametrize(
    "address",
    [
        "abc",
        "a@localhost",
        "a@192.0.2.1",
        "a..b@example.com",
        '"a b"@example.com',
        "josé@example.com",
        "a@example.com\r\nBcc: b@example.com",
        "=?utf-8?q?b?=@example.com",
        f"{'a' * 65}@example.com",
        f"{LONGEST_ADDRESS}s",
    ],
)
def test_invalid_address_is_rejected(client, address):
    assert get_invalid_field(client.request_magic_link(address)) == "email"


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"to": []}, "to"),
        ({"to": [f"{index}@example.com" for index in range(6)]}, "to"),
        ({"note": "a" * 501}, "note"),
        ({"note": "a\x00b"}, "note"),
        ({"note": "\ud83d"}, "note"),
        ({"summary": "<p>HTML</p>"}, "summary"),
        ({"attachmentId": "../file"}, "attachmentId"),
        ({"idempotency_key": "a" * 129}, "Idempotency-Key"),
    ],
)
def test_invalid_send_request_is_rejected(adult_client, overrides, expected_field):
    assert get_invalid_field(adult_client.send_email(**overrides)) == expected_field


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("firstName", " "),
        ("firstName", "a" * 21),
        ("firstName", "Mia\r\nBcc: a"),
        ("testDate", "2027-02-30"),
        ("correctCount", 4),
        ("elapsedSeconds", -1),
        ("elapsedSeconds", 1.5),
        ("problems", [build_problem()] * 6),
        ("profileId", "any"),
    ],
)
def test_invalid_summary_is_rejected(adult_client, field, value):
    response = adult_client.send_email(summary={**build_summary(), field: value})

    assert get_invalid_field(response) == f"summary.{field}"


@pytest.mark.parametrize(
    ("field", "value"),
    [("operation", "pow"), ("minOperand", 11), ("timerSeconds", 59), ("instantFeedback", "yes")],
)
def test_invalid_settings_are_rejected(adult_client, field, value):
    summary = build_summary()
    summary["settings"][field] = value

    response = adult_client.send_email(summary=summary)

    assert get_invalid_field(response) == f"summary.settings.{field}"


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"op": "div", "b": 0}, "b"),
        ({"op": "div", "b": 2}, "b"),
        ({"op": "sub"}, "b"),
        ({"given": 10000, "state": "wrong"}, "given"),
        ({"given": 14, "state": "correct"}, "state"),
        ({"given": 14, "state": "unanswered"}, "given"),
    ],
)
def test_invalid_problem_is_rejected(adult_client, overrides, expected_field):
    response = adult_client.send_email(summary=build_summary([build_problem(**overrides)] * 5))

    assert get_invalid_field(response) == f"summary.problems.0.{expected_field}"


def test_overlong_problem_list_is_rejected_before_its_items_are_read(adult_client):
    response = adult_client.send_email(summary={**build_summary(), "problems": [{}] * 10_000})

    assert get_invalid_field(response) == "summary.problems"


def test_largest_request_is_accepted(adult_client):
    problems = [build_problem(a=400, b=20, op="div", given=9999, state="corrected")] * 100
    summary = build_summary(problems, firstName="🦊" * 20, elapsedSeconds=86_400)

    assert adult_client.send_email(summary=summary, note="🦊" * 500).status_code == 200


@pytest.mark.parametrize(
    "body",
    [b"{", b"[]", b"null", b"\xff\xfe", b"[" * 50_000, b"9" * 50_000],
    ids=["truncated", "array", "null", "not UTF-8", "deep nesting", "huge integer"],
)
def test_malformed_json_is_rejected(client, body):
    response = client.post("/auth/login", data=body, content_type="application/json")

    assert get_invalid_field(response) == "body"


def test_oversized_body_is_rejected(adult_client):
    assert get_error(adult_client.send_email(note="a" * 70_000)) == (413, "payload_too_large")


def test_oversized_chunked_body_is_rejected(client):
    response = client.post(
        "/auth/login",
        json={"password": "a" * 70_000},
        headers={"Transfer-Encoding": "chunked"},
        environ_overrides={"wsgi.input_terminated": True},
    )

    assert get_error(response) == (413, "payload_too_large")


def test_unknown_path_has_the_error_shape(client):
    assert get_error(client.get("/email/not-a-uuid")) == (404, "not_found")


def test_unsupported_method_has_the_error_shape(client):
    assert get_error(client.get("/auth/login")) == (405, "method_not_allowed")
