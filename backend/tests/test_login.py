from datetime import timedelta

import pytest
from flask_jwt_extended import decode_token

from sumtick import authentication
from tests.support.api_client import get_error
from tests.support.builders import PASSWORD


def test_login_returns_a_token_that_authorizes_sending(adult_client, client):
    adult_client.set_password()

    client.set_token(client.log_in().json["token"])

    assert client.send_email().status_code == 200


def test_login_normalizes_the_address(adult_client, client):
    adult_client.set_password()

    assert client.log_in("  Adult@Example.COM\n").status_code == 200


def test_login_accepts_either_unicode_form_of_a_password(adult_client, client):
    adult_client.set_password("caf\u00e9 au lait")

    assert client.log_in(password="cafe\u0301 au lait").status_code == 200


@pytest.mark.parametrize("password", ["short", PASSWORD.upper(), f"{PASSWORD} "])
def test_login_rejects_a_wrong_password(adult_client, client, password):
    adult_client.set_password()

    assert get_error(client.log_in(password=password)) == (401, "invalid_credentials")


@pytest.mark.usefixtures("adult_client")
def test_login_rejects_an_account_without_a_password(client):
    assert get_error(client.log_in()) == (401, "invalid_credentials")


def test_unknown_address_gets_the_response_of_a_wrong_password(adult_client, client):
    adult_client.set_password()

    known_response = client.log_in(password="a wrong password")
    unknown_response = client.log_in("nobody@example.com")

    assert (unknown_response.status, unknown_response.data) == (
        known_response.status,
        known_response.data,
    )


def test_token_lasts_30_days(app, issue_token):
    with app.app_context():
        claims = decode_token(issue_token())

    assert timedelta(seconds=claims["exp"] - claims["iat"]) == timedelta(days=30)


def test_expired_token_is_unauthorized(create_adult_client, monkeypatch):
    monkeypatch.setattr(authentication, "ACCESS_TOKEN_LIFETIME", timedelta(seconds=-1))

    assert get_error(create_adult_client().send_email()) == (401, "unauthorized")


def test_token_signed_with_a_previous_secret_is_unauthorized(build_app, issue_token):
    client = build_app(SECRET_KEY="another-secret-key-0123456789abcdef").test_client()
    client.set_token(issue_token())

    assert get_error(client.send_email()) == (401, "unauthorized")


@pytest.mark.parametrize(
    "authorization", ["Bearer", "Bearer a.b.c", "Bearer a b", "Basic YTpi", "Bearer é", "a, ,b"]
)
def test_malformed_authorization_header_is_unauthorized(client, authorization):
    response = client.post("/auth/logout", headers={"Authorization": authorization})

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PUT", "/auth/password"),
        ("POST", "/auth/logout"),
        ("DELETE", "/auth/account"),
        ("POST", "/email/send"),
        ("POST", "/email/attachments"),
        ("GET", "/email/00000000-0000-4000-8000-000000000000"),
    ],
)
def test_protected_route_requires_a_token(client, method, path):
    assert get_error(client.open(path, method=method)) == (401, "unauthorized")
