from datetime import timedelta

import pytest

from tests.support.builders import build_summary


@pytest.fixture
def email_id(adult_client):
    response = adult_client.send_email(
        summary=build_summary(firstName="Rosalind"),
        note="Private note",
        **adult_client.upload_attachment().json,
    )
    return response.json["emailId"]


@pytest.fixture
def list_stored_content(dump_database, attachment_directory):
    def list_stored_content():
        is_stored_by_name = {
            "summary": "Rosalind" in dump_database(),
            "note": "Private note" in dump_database(),
            "attachment": any(attachment_directory.iterdir()),
            "recipient": "teacher@example.com" in dump_database(),
        }
        return [name for name, is_stored in is_stored_by_name.items() if is_stored]

    return list_stored_content


@pytest.fixture
def run_periodic_tasks_after(advance_time, run_periodic_tasks):
    def run_periodic_tasks_after(**duration):
        advance_time(timedelta(**duration))
        run_periodic_tasks()

    return run_periodic_tasks_after


@pytest.mark.usefixtures("email_id")
def test_delivery_erases_the_content_and_the_address(run_queued_tasks, list_stored_content):
    run_queued_tasks()

    assert list_stored_content() == []


@pytest.mark.usefixtures("email_id")
def test_failure_keeps_only_the_failed_address(smtp_server, run_queued_tasks, list_stored_content):
    smtp_server.data_reply = "554 Rejected"

    run_queued_tasks()

    assert list_stored_content() == ["recipient"]


@pytest.mark.parametrize(
    ("hours", "expected_status", "expected_content"),
    [
        (23, "pending", ["summary", "note", "attachment", "recipient"]),
        (24, "failed", ["recipient"]),
    ],
)
def test_undelivered_email_expires_after_24_hours(
    adult_client,
    email_id,
    smtp_server,
    run_periodic_tasks_after,
    list_stored_content,
    hours,
    expected_status,
    expected_content,
):
    smtp_server.stop()

    run_periodic_tasks_after(hours=hours)

    assert adult_client.get_email_status(email_id).json["status"] == expected_status
    assert list_stored_content() == expected_content


@pytest.mark.parametrize(("days", "expected_status"), [(29, 200), (30, 404)])
def test_status_is_kept_for_30_days(
    email_id, create_adult_client, run_periodic_tasks_after, days, expected_status
):
    run_periodic_tasks_after(days=days)

    assert create_adult_client().get_email_status(email_id).status_code == expected_status


@pytest.mark.parametrize(("minutes", "expected_content"), [(59, ["attachment"]), (60, [])])
def test_unused_attachment_is_kept_for_an_hour(
    adult_client, run_periodic_tasks_after, list_stored_content, minutes, expected_content
):
    adult_client.upload_attachment()

    run_periodic_tasks_after(minutes=minutes)

    assert list_stored_content() == expected_content


def test_unrelated_file_in_the_directory_is_kept(attachment_directory, run_periodic_tasks):
    attachment_directory.mkdir()
    (attachment_directory / "report.pdf").touch()

    run_periodic_tasks()

    assert (attachment_directory / "report.pdf").exists()


def test_unverified_address_is_erased_after_15_minutes(
    client, run_periodic_tasks_after, dump_database
):
    client.request_magic_link()

    run_periodic_tasks_after(minutes=15)

    assert dump_database() == ""


@pytest.mark.usefixtures("email_id")
def test_only_the_account_remains_after_30_days(run_periodic_tasks_after, dump_database):
    run_periodic_tasks_after(days=30)

    [remaining_row] = dump_database().splitlines()
    assert "adult@example.com" in remaining_row
