import pytest

from tests.support.api_client import get_error
from tests.support.builders import build_summary
from tests.support.concurrency import call_concurrently


def test_accepted_email_is_pending(adult_client):
    email_id = adult_client.send_email().json["emailId"]

    response = adult_client.get_email_status(email_id)

    assert response.json == {"emailId": email_id, "status": "pending", "failedRecipients": []}


def test_status_is_delivered_after_the_worker_runs(adult_client, run_queued_tasks):
    email_id = adult_client.send_email().json["emailId"]

    run_queued_tasks()

    assert adult_client.get_email_status(email_id).json["status"] == "delivered"


def test_note_is_optional(adult_client):
    body = {"to": ["teacher@example.com"], "summary": build_summary()}

    assert adult_client.post("/email/send", json=body).status_code == 200


def test_adult_cannot_read_another_adults_email(adult_client, other_adult_client):
    email_id = adult_client.send_email().json["emailId"]

    assert get_error(other_adult_client.get_email_status(email_id)) == (404, "not_found")


@pytest.mark.parametrize(
    "typed_addresses",
    [
        ["a@example.com", "b@example.com"],
        [" A@Example.com ", "b@example.com", "a@example.com"] * 2,
        ["a@example.com, b@example.com;"],
        ["a@example.com\r\nb@example.com a@example.com", ""],
    ],
)
def test_each_distinct_recipient_gets_a_separate_message(
    adult_client, run_queued_tasks, smtp_server, typed_addresses
):
    adult_client.send_email(to=typed_addresses)

    run_queued_tasks()

    assert [message["To"] for message in smtp_server.messages] == ["a@example.com", "b@example.com"]


def test_concurrent_requests_with_one_key_give_one_email(
    adult_client, run_periodic_tasks, smtp_server
):
    email_ids = call_concurrently(
        lambda _: adult_client.send_email(idempotency_key="key").json["emailId"], thread_count=10
    )
    run_periodic_tasks()

    assert len(set(email_ids)) == 1
    assert smtp_server.delivered_addresses == ["teacher@example.com"]


def test_key_repeated_after_delivery_sends_nothing(adult_client, run_queued_tasks, smtp_server):
    adult_client.send_email(idempotency_key="key")
    run_queued_tasks()

    adult_client.send_email(idempotency_key="key")
    run_queued_tasks()

    assert smtp_server.delivered_addresses == ["teacher@example.com"]


def test_key_repeated_with_a_new_attachment_returns_the_first_email(adult_client):
    first_response = adult_client.send_email("key", **adult_client.upload_attachment().json)

    second_response = adult_client.send_email("key", **adult_client.upload_attachment().json)

    assert second_response.json["emailId"] == first_response.json["emailId"]


def test_key_is_scoped_to_the_adult(adult_client, other_adult_client):
    first_response = adult_client.send_email(idempotency_key="key")

    second_response = other_adult_client.send_email(idempotency_key="key")

    assert second_response.json["emailId"] != first_response.json["emailId"]


def test_broker_receives_only_the_email_id(app, adult_client):
    email_id = adult_client.send_email().json["emailId"]

    with app.extensions["celery"].connection() as connection:
        args, kwargs, _options = connection.SimpleQueue("celery", no_ack=True).get_nowait().payload

    assert ([str(argument) for argument in args], kwargs) == ([email_id], {})
