from collections import Counter
from datetime import timedelta

import pytest

from tests.support.api_client import get_error
from tests.support.concurrency import call_concurrently
from tests.support.mail import get_body, parse_sign_in_secrets


@pytest.fixture
def secrets(receive_sign_in_secrets):
    return receive_sign_in_secrets()


def build_wrong_code(code):
    return f"{(int(code) + 1) % 10**8:08}"


def test_first_verified_link_creates_an_account(client, secrets):
    client.set_token(client.verify_token(secrets.token).json["token"])

    assert client.send_email().status_code == 200


def test_later_link_signs_in_to_the_same_account(client, receive_sign_in_secrets):
    first_response = client.verify_token(receive_sign_in_secrets("adult@example.com").token)
    second_response = client.verify_token(receive_sign_in_secrets(" ADULT@example.com ").token)

    assert second_response.json["adultUserId"] == first_response.json["adultUserId"]


@pytest.mark.usefixtures("adult_client")
@pytest.mark.parametrize("address", ["adult@example.com", "nobody@example.com"])
def test_request_does_not_reveal_whether_an_account_exists(client, address):
    response = client.request_magic_link(address)

    assert (response.status_code, response.data) == (204, b"")


@pytest.mark.parametrize("template", ["{}{}", "{} {}", " {}-{}\n", "{}\u00a0{}", "{} \u2013 {}."])
def test_code_signs_in_with_any_separators(client, secrets, template):
    typed_code = template.format(secrets.code[:4], secrets.code[4:])

    assert client.verify_code(typed_code, email=" Adult@Example.com").status_code == 200


def test_code_works_only_with_its_own_address(client, secrets):
    response = client.verify_code(secrets.code, email="other@example.com")

    assert get_error(response) == (401, "invalid_code")


def test_code_is_rejected_before_the_worker_generates_one(client):
    client.request_magic_link()

    assert get_error(client.verify_code("12345678")) == (401, "invalid_code")


def test_using_the_link_consumes_the_code(client, secrets):
    client.verify_token(secrets.token)

    assert get_error(client.verify_code(secrets.code)) == (401, "invalid_code")


def test_using_the_code_consumes_the_link(client, secrets):
    client.verify_code(secrets.code)

    assert get_error(client.verify_token(secrets.token)) == (401, "invalid_link")


def test_concurrent_uses_give_one_sign_in(app, secrets):
    def verify_secret(thread_index):
        if thread_index % 2:
            return app.test_client().verify_code(secrets.code).status_code
        return app.test_client().verify_token(secrets.token).status_code

    assert Counter(call_concurrently(verify_secret, thread_count=12)) == {200: 1, 401: 11}


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (15, 401)])
def test_link_lasts_15_minutes(client, secrets, advance_time, minutes, expected_status):
    advance_time(timedelta(minutes=minutes))

    assert client.verify_token(secrets.token).status_code == expected_status


def test_code_expires_after_15_minutes(client, secrets, advance_time):
    advance_time(timedelta(minutes=15))

    assert get_error(client.verify_code(secrets.code)) == (401, "invalid_code")


@pytest.mark.parametrize(("wrong_code_count", "expected_status"), [(4, 200), (5, 401)])
def test_five_concurrent_wrong_codes_void_the_code(app, secrets, wrong_code_count, expected_status):
    wrong_code = build_wrong_code(secrets.code)

    call_concurrently(lambda _: app.test_client().verify_code(wrong_code), wrong_code_count)

    assert app.test_client().verify_code(secrets.code).status_code == expected_status


def test_new_request_keeps_the_earlier_code_valid(client, secrets, receive_sign_in_secrets):
    receive_sign_in_secrets()

    assert client.verify_code(secrets.code).status_code == 200


def test_secrets_are_stored_hashed(secrets, dump_database):
    assert secrets.token not in dump_database()
    assert secrets.code not in dump_database()


@pytest.mark.parametrize(
    "body",
    [{}, {"code": "12345678"}, {"email": "a@example.com"}, {"token": "a", "code": "12345678"}],
)
def test_verification_needs_a_token_or_an_address_with_a_code(client, body):
    assert get_error(client.post("/auth/magic/verify", json=body)) == (400, "invalid_request")


def test_html_email_has_the_link_and_the_code(secrets, smtp_server):
    html = get_body(smtp_server.messages[0], "html")

    assert f'href="https://api.sumtick.example/auth/magic/open#token={secrets.token}"' in html
    assert f"{secrets.code[:4]} {secrets.code[4:]}" in html


def test_email_is_retried_after_an_smtp_outage(
    client, smtp_server, advance_time, run_periodic_tasks
):
    smtp_server.stop()
    client.request_magic_link()
    run_periodic_tasks()

    smtp_server.start()
    advance_time(timedelta(seconds=30))
    run_periodic_tasks()

    [message] = smtp_server.messages
    assert client.verify_token(parse_sign_in_secrets(message).token).status_code == 200


@pytest.mark.usefixtures("secrets")
def test_delivered_email_is_not_sent_again(smtp_server, advance_time, run_periodic_tasks):
    advance_time(timedelta(minutes=5))

    run_periodic_tasks()

    assert smtp_server.delivered_addresses == ["adult@example.com"]


@pytest.mark.parametrize(
    ("app_link_base", "expected_href"),
    [("", "sumtick://sign-in"), ("exp://host:8081/--/sign-in", "exp://host:8081/--/sign-in")],
)
def test_landing_page_links_to_the_app(build_app, app_link_base, expected_href):
    response = build_app(APP_LINK_BASE=app_link_base).test_client().get("/auth/magic/open")

    assert f'href="{expected_href}"' in response.text


def test_loading_the_landing_page_consumes_nothing(client, secrets):
    client.get(f"/auth/magic/open#token={secrets.token}")

    assert client.verify_token(secrets.token).status_code == 200


@pytest.mark.parametrize(
    ("address", "expected_status"), [("adult@example.com", 200), ("other@example.com", 401)]
)
def test_link_with_an_address_must_have_been_sent_to_it(
    client, receive_sign_in_secrets, address, expected_status
):
    token = receive_sign_in_secrets("adult@example.com").token

    response = client.post("/auth/magic/verify", json={"token": token, "email": address})

    assert response.status_code == expected_status
