from datetime import timedelta
from unittest.mock import Mock
from uuid import UUID

import pytest
from kombu.exceptions import OperationalError

from sumtick.mail.smtp import send_message
from sumtick.tasks import results
from tests.support.builders import build_summary
from tests.support.concurrency import call_concurrently
from tests.support.services import empty_redis_database

ADDRESSES = ["a@example.com", "b@example.com"]


@pytest.fixture
def delete_account_during_delivery(adult_client, run_queued_tasks, monkeypatch):
    """Return a function that deletes the account while the worker is sending a message."""

    def delete_account_during_delivery():
        responses = []

        def delete_account_and_send(message):
            # On another thread, the request does not share the task's database session.
            responses.extend(
                call_concurrently(lambda _: adult_client.delete("/auth/account"), thread_count=1)
            )
            return send_message(message)

        monkeypatch.setattr(results, "send_message", delete_account_and_send)
        run_queued_tasks()
        return responses[0]

    return delete_account_during_delivery


def test_permanent_refusal_fails_only_that_recipient(adult_client, run_queued_tasks, smtp_server):
    smtp_server.reply_by_address["a@example.com"] = "550 No such user"
    email_id = adult_client.send_email(to=ADDRESSES).json["emailId"]

    run_queued_tasks()

    assert smtp_server.delivered_addresses == ["b@example.com"]
    assert adult_client.get_email_status(email_id).json == {
        "emailId": email_id,
        "status": "failed",
        "failedRecipients": ["a@example.com"],
    }


@pytest.mark.parametrize(
    ("data_reply", "expected_status"), [("451 Try later", "pending"), ("554 Rejected", "failed")]
)
def test_refusal_of_the_content_is_classified_by_reply_code(
    adult_client, run_queued_tasks, smtp_server, data_reply, expected_status
):
    smtp_server.data_reply = data_reply
    email_id = adult_client.send_email().json["emailId"]

    run_queued_tasks()

    assert adult_client.get_email_status(email_id).json["status"] == expected_status


def test_temporary_refusal_retries_only_that_recipient(
    adult_client, run_periodic_tasks, advance_time, smtp_server
):
    smtp_server.reply_by_address["a@example.com"] = "450 Mailbox busy"
    adult_client.send_email(to=ADDRESSES)
    run_periodic_tasks()

    smtp_server.reply_by_address.clear()
    advance_time(timedelta(seconds=30))
    run_periodic_tasks()

    assert smtp_server.delivered_addresses == ["b@example.com", "a@example.com"]


def test_retry_delay_doubles(app, adult_client, run_periodic_tasks, advance_time, smtp_server):
    app.config["FIRST_RETRY_DELAY_SECONDS"] = 3600
    smtp_server.data_reply = "451 Try later"
    adult_client.send_email()

    attempt_count_by_hour = []
    for _ in range(8):
        run_periodic_tasks()
        attempt_count_by_hour.append(len(smtp_server.attempted_addresses))
        advance_time(timedelta(hours=1))

    assert attempt_count_by_hour == [1, 2, 2, 3, 3, 3, 3, 4]


def test_mail_dropped_by_an_emptied_redis_is_delivered(
    app, adult_client, run_periodic_tasks, smtp_server
):
    adult_client.request_magic_link()
    adult_client.send_email()
    with app.app_context():
        empty_redis_database()

    run_periodic_tasks()

    assert smtp_server.delivered_addresses == ["adult@example.com", "teacher@example.com"]


def test_broker_failure_after_the_commit_loses_nothing(
    adult_client, run_periodic_tasks, smtp_server, monkeypatch
):
    unavailable_task = Mock(delay=Mock(side_effect=OperationalError))
    monkeypatch.setattr("sumtick.routes.emails.deliver_email", unavailable_task)

    response = adult_client.send_email()
    run_periodic_tasks()

    assert response.status_code == 200
    assert smtp_server.delivered_addresses == ["teacher@example.com"]


def test_concurrent_duplicate_tasks_deliver_once(adult_client, smtp_server):
    email_id = UUID(adult_client.send_email(to=ADDRESSES).json["emailId"])

    call_concurrently(lambda _: results.deliver_email(email_id), thread_count=8)

    assert smtp_server.delivered_addresses == ["a@example.com", "b@example.com"]


def test_crash_between_smtp_and_commit_repeats_the_message_id(
    adult_client, run_periodic_tasks, smtp_server, monkeypatch
):
    email_id = UUID(adult_client.send_email().json["emailId"])
    monkeypatch.setattr(results, "complete_email", Mock(side_effect=SystemExit))
    with pytest.raises(SystemExit):
        results.deliver_email(email_id)
    monkeypatch.undo()

    run_periodic_tasks()

    original, duplicate = smtp_server.messages
    assert duplicate["Message-ID"] == original["Message-ID"]


def test_refusal_is_logged_without_content_or_address(
    adult_client, run_queued_tasks, smtp_server, caplog
):
    smtp_server.data_reply = "554 Rejected: Rosalind, teacher@example.com"
    adult_client.send_email(summary=build_summary(firstName="Rosalind"))

    run_queued_tasks()

    assert "with code 554" in caplog.text
    assert "Rosalind" not in caplog.text
    assert "teacher@example.com" not in caplog.text


def test_account_deletion_does_not_wait_for_smtp(
    adult_client, delete_account_during_delivery, dump_database
):
    adult_client.send_email(**adult_client.upload_attachment().json)

    response = delete_account_during_delivery()

    assert response.status_code == 204
    assert dump_database() == ""


def test_account_deletion_cancels_the_remaining_recipients(
    adult_client, delete_account_during_delivery, smtp_server
):
    adult_client.send_email(to=ADDRESSES)

    delete_account_during_delivery()

    assert smtp_server.delivered_addresses == ["a@example.com"]
