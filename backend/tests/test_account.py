from datetime import timedelta

import pytest

from tests.support.api_client import get_error
from tests.support.builders import PASSWORD


@pytest.mark.parametrize(
    ("password", "expected_status"),
    [("a" * 9, 400), ("a" * 10, 204), ("🔑" * 128, 204), ("a" * 129, 400)],
    ids=["9", "10", "128 emoji", "129"],
)
def test_password_has_10_to_128_code_points(adult_client, password, expected_status):
    assert adult_client.set_password(password).status_code == expected_status


def test_password_is_stored_hashed(adult_client, dump_database):
    adult_client.set_password()

    assert "scrypt:" in dump_database()
    assert PASSWORD not in dump_database()


def test_password_can_be_set_14_minutes_after_sign_in(adult_client, advance_time):
    advance_time(timedelta(minutes=14))

    assert adult_client.set_password().status_code == 204


def test_password_change_after_15_minutes_requires_a_new_sign_in(adult_client, advance_time):
    advance_time(timedelta(minutes=15))

    assert get_error(adult_client.set_password()) == (403, "reauthentication_required")


def test_password_change_invalidates_the_previous_password(adult_client, client):
    adult_client.set_password("the first password")

    adult_client.set_password("the second password")

    assert client.log_in(password="the first password").status_code == 401


def test_password_change_revokes_only_the_adults_other_tokens(
    adult_client, create_adult_client, other_adult_client
):
    second_device_client = create_adult_client()

    adult_client.set_password()

    assert second_device_client.send_email().status_code == 401
    assert adult_client.send_email().status_code == 200
    assert other_adult_client.send_email().status_code == 200


def test_password_change_voids_only_the_adults_magic_links(
    adult_client, client, receive_sign_in_secrets
):
    own_secrets = receive_sign_in_secrets()
    other_secrets = receive_sign_in_secrets("other@example.com")

    adult_client.set_password()

    assert get_error(client.verify_token(own_secrets.token)) == (401, "invalid_link")
    assert client.verify_token(other_secrets.token).status_code == 200


def test_logout_revokes_only_its_own_token(adult_client, create_adult_client):
    second_device_client = create_adult_client()

    adult_client.post("/auth/logout")

    assert adult_client.send_email().status_code == 401
    assert second_device_client.send_email().status_code == 200


def test_account_deletion_revokes_every_token(adult_client, create_adult_client):
    second_device_client = create_adult_client()

    adult_client.delete("/auth/account")

    assert adult_client.send_email().status_code == 401
    assert second_device_client.send_email().status_code == 401


def test_account_deletion_leaves_no_row_or_file(adult_client, dump_database, attachment_directory):
    adult_client.request_magic_link()
    adult_client.send_email(**adult_client.upload_attachment().json)
    adult_client.upload_attachment()

    adult_client.delete("/auth/account")

    assert dump_database() == ""
    assert list(attachment_directory.iterdir()) == []


def test_account_deletion_cancels_only_that_adults_queued_email(
    adult_client, other_adult_client, run_queued_tasks, smtp_server
):
    adult_client.send_email(to=["cancelled@example.com"])
    other_adult_client.send_email(to=["kept@example.com"])

    adult_client.delete("/auth/account")
    run_queued_tasks()

    assert smtp_server.delivered_addresses == ["kept@example.com"]
