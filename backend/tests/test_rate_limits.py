import time
from collections import Counter
from datetime import timedelta

import pytest

from tests.support.api_client import get_error
from tests.support.concurrency import call_concurrently
from tests.support.services import empty_redis_database


@pytest.fixture
def advance_window(advance_time, monkeypatch):
    """Return a function that simulates elapsed time for both the rows and Flask-Limiter."""

    def advance_window(duration):
        advance_time(duration)
        get_timestamp = time.time
        monkeypatch.setattr(time, "time", lambda: get_timestamp() + duration.total_seconds())

    return advance_window


def exhaust_magic_link_ip_limit(client, forwarded_for):
    for index in range(200):
        response = client.request_magic_link(
            f"teacher{index}@example.com", headers={"X-Forwarded-For": forwarded_for}
        )
        assert response.status_code == 204


def exhaust_daily_limit(client):
    for index in range(20):
        assert client.send_email(idempotency_key=f"key-{index}").status_code == 200


def test_login_allows_10_failures_per_normalized_address(client):
    statuses = [client.log_in("adult@example.com").status_code for _ in range(10)]

    assert statuses == [401] * 10
    assert get_error(client.log_in(" ADULT@example.com")) == (429, "rate_limited")
    assert client.log_in("other@example.com").status_code == 401


def test_successful_logins_do_not_exhaust_the_address_limit(adult_client, client):
    adult_client.set_password()

    statuses = [client.log_in().status_code for _ in range(11)]

    assert statuses == [200] * 11


def test_correct_password_is_refused_after_10_failures(adult_client, client):
    adult_client.set_password()
    for _ in range(10):
        client.log_in(password="a wrong password")

    assert get_error(client.log_in()) == (429, "rate_limited")


def test_30_concurrent_logins_give_10_password_checks(client):
    statuses = call_concurrently(lambda _: client.log_in().status_code, thread_count=30)

    assert Counter(statuses) == {401: 10, 429: 20}


def test_login_allows_300_attempts_per_ip(client, monkeypatch):
    monkeypatch.setattr("sumtick.routes.account.check_password_hash", lambda *_: False)

    statuses = [client.log_in(f"teacher{index}@example.com").status_code for index in range(301)]

    assert statuses == [401] * 300 + [429]


def test_magic_link_allows_5_requests_per_address(client):
    statuses = [client.request_magic_link().status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


def test_verification_allows_300_attempts_per_ip(client):
    statuses = [client.verify_token("unknown").status_code for _ in range(301)]

    assert statuses == [401] * 300 + [429]


@pytest.mark.parametrize(
    ("proxy_count", "forwarded_for", "expected_status"),
    [
        pytest.param("0", "192.0.2.2", 429, id="header is ignored without a proxy"),
        pytest.param("1", "192.0.2.2", 204, id="each client behind the proxy has a limit"),
        pytest.param("1", "192.0.2.2, 192.0.2.1", 429, id="client-supplied value is ignored"),
    ],
)
def test_ip_limit_trusts_only_configured_proxies(
    build_app, proxy_count, forwarded_for, expected_status
):
    client = build_app(TRUSTED_PROXY_COUNT=proxy_count).test_client()
    exhaust_magic_link_ip_limit(client, forwarded_for="192.0.2.1")

    response = client.request_magic_link(headers={"X-Forwarded-For": forwarded_for})

    assert response.status_code == expected_status


def test_upload_allows_100_files_per_adult(adult_client):
    statuses = [adult_client.upload_attachment().status_code for _ in range(101)]

    assert statuses == [201] * 100 + [429]


def test_21st_email_reaches_the_daily_limit(adult_client):
    exhaust_daily_limit(adult_client)

    response = adult_client.send_email()

    assert response.status_code == 429
    assert response.json == {"code": "daily_limit_reached", "message": "Daily email limit reached"}


def test_daily_limit_holds_after_redis_is_emptied(app, adult_client):
    for _ in range(15):
        adult_client.send_email()
    with app.app_context():
        empty_redis_database()

    statuses = call_concurrently(lambda _: adult_client.send_email().status_code, thread_count=20)

    assert Counter(statuses) == {200: 5, 429: 15}


@pytest.mark.parametrize(("hours", "expected_count"), [(11, 0), (12, 5), (24, 20)])
def test_daily_limit_is_a_moving_window(adult_client, advance_window, hours, expected_count):
    for _ in range(5):
        adult_client.send_email()
    advance_window(timedelta(hours=12))
    for _ in range(15):
        adult_client.send_email()
    advance_window(timedelta(hours=hours))

    statuses = [adult_client.send_email().status_code for _ in range(21)]

    assert statuses.count(200) == expected_count


def test_daily_limit_belongs_to_the_adult(adult_client, create_adult_client, other_adult_client):
    exhaust_daily_limit(adult_client)

    assert create_adult_client().send_email().status_code == 429
    assert other_adult_client.send_email().status_code == 200


def test_40_concurrent_sends_give_20_acceptances(adult_client, run_periodic_tasks, smtp_server):
    statuses = call_concurrently(lambda _: adult_client.send_email().status_code, thread_count=40)
    run_periodic_tasks()

    assert Counter(statuses) == {200: 20, 429: 20}
    assert len(smtp_server.delivered_addresses) == 20


@pytest.mark.parametrize(
    "invalid_fields", [{"to": ["abc"]}, {"attachmentId": "00000000-0000-4000-8000-000000000000"}]
)
def test_rejected_requests_do_not_count(adult_client, invalid_fields):
    for _ in range(20):
        adult_client.send_email(**invalid_fields)

    assert adult_client.send_email().status_code == 200


def test_repeated_idempotency_key_counts_once(adult_client):
    for _ in range(20):
        adult_client.send_email(idempotency_key="repeated")

    assert adult_client.send_email().status_code == 200


def test_repeated_idempotency_key_succeeds_past_the_daily_limit(adult_client):
    exhaust_daily_limit(adult_client)

    assert adult_client.send_email(idempotency_key="key-19").status_code == 200
