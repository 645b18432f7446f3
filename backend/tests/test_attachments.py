import os
from uuid import UUID

import pytest

from tests.support.api_client import get_error
from tests.support.builders import PDF_CONTENT, build_summary

MEGABYTE = 1024 * 1024


@pytest.fixture
def attachment_id(adult_client):
    return adult_client.upload_attachment().json["attachmentId"]


def test_every_recipient_gets_the_pdf(adult_client, attachment_id, run_queued_tasks, smtp_server):
    adult_client.send_email(to=["a@example.com", "b@example.com"], attachmentId=attachment_id)

    run_queued_tasks()

    parts = [message.get_payload(1) for message in smtp_server.messages]
    assert [part.get_content() for part in parts] == [PDF_CONTENT, PDF_CONTENT]


@pytest.mark.parametrize(
    ("first_name", "expected_filename"),
    [
        ("Mia", "SumTick_Mia_2027-01-08.pdf"),
        ('../Zoë/"x', "SumTick_Zoë_x_2027-01-08.pdf"),
        ("Анна-Мария", "SumTick_Анна_Мария_2027-01-08.pdf"),
        ("प्रिया", "SumTick_प्रिया_2027-01-08.pdf"),
        ("明" * 20, f"SumTick_{'明' * 20}_2027-01-08.pdf"),
        ("🦊", "SumTick_2027-01-08.pdf"),
    ],
)
def test_mailed_filename_keeps_only_the_letters_of_the_name(
    adult_client, attachment_id, run_queued_tasks, smtp_server, first_name, expected_filename
):
    adult_client.send_email(summary=build_summary(firstName=first_name), attachmentId=attachment_id)

    run_queued_tasks()

    assert smtp_server.messages[0].get_payload(1).get_filename() == expected_filename


def test_file_is_stored_under_a_generated_name(adult_client, attachment_directory):
    response = adult_client.upload_attachment(filename="../Mia.pdf")

    expected_path = attachment_directory / f"{UUID(response.json['attachmentId']).hex}.pdf"
    assert list(attachment_directory.parent.rglob("*.pdf")) == [expected_path]


@pytest.mark.parametrize("content", [b"", b"<html>%PDF-1.7</html>"])
def test_file_that_is_not_a_pdf_is_rejected(adult_client, content):
    response = adult_client.upload_attachment(content)

    assert (response.status_code, response.json["field"]) == (400, "file")


def test_request_without_a_file_is_rejected(adult_client):
    response = adult_client.post("/email/attachments", json={"file": "%PDF-"})

    assert (response.status_code, response.json["field"]) == (400, "file")


@pytest.mark.parametrize(
    ("byte_count", "expected_status"),
    [(2 * MEGABYTE, 201), (2 * MEGABYTE + 1, 413), (3 * MEGABYTE, 413)],
)
def test_size_limit_is_2_megabytes(adult_client, byte_count, expected_status):
    response = adult_client.upload_attachment(PDF_CONTENT.ljust(byte_count))

    assert response.status_code == expected_status


def test_adult_cannot_use_another_adults_attachment(attachment_id, other_adult_client):
    response = other_adult_client.send_email(attachmentId=attachment_id)

    assert get_error(response) == (400, "unknown_attachment")


def test_attachment_serves_one_email(adult_client, attachment_id):
    adult_client.send_email(attachmentId=attachment_id)

    response = adult_client.send_email(attachmentId=attachment_id)

    assert get_error(response) == (400, "unknown_attachment")


def test_unwritable_directory_gives_503(adult_client, attachment_directory):
    attachment_directory.touch()

    assert get_error(adult_client.upload_attachment()) == (503, "service_unavailable")


def test_upload_syncs_the_file_and_its_directory(adult_client, attachment_directory, monkeypatch):
    synced_inodes = []
    monkeypatch.setattr(
        os, "fsync", lambda descriptor: synced_inodes.append(os.fstat(descriptor).st_ino)
    )

    adult_client.upload_attachment()

    [file_path] = attachment_directory.iterdir()
    assert synced_inodes == [file_path.stat().st_ino, attachment_directory.stat().st_ino]


def test_missing_file_fails_every_recipient(
    adult_client, attachment_id, attachment_directory, run_queued_tasks
):
    response = adult_client.send_email(
        to=["a@example.com", "b@example.com"], attachmentId=attachment_id
    )
    [file_path] = attachment_directory.iterdir()
    file_path.unlink()

    run_queued_tasks()

    result = adult_client.get_email_status(response.json["emailId"]).json
    assert result["status"] == "failed"
    assert result["failedRecipients"] == ["a@example.com", "b@example.com"]
