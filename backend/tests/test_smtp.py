import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from flask_mail import Message

from sumtick.mail.smtp import send_message

CONTEXT_OPTION_BY_SECURITY = {"starttls": "tls_context", "tls": "ssl_context"}


@pytest.fixture(scope="module")
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def server_context(certificate_authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture
def trusted_server_context(server_context, certificate_authority, monkeypatch):
    with certificate_authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        yield server_context


@pytest.fixture
def send_test_message(build_app):
    def send_test_message(**variables):
        with build_app(**variables).app_context():
            return send_message(Message("Subject", ["a@example.com"], "Body"))

    return send_test_message


def authenticate_client(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (b"user", b"right"), handled=False)


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_trusted_certificate_is_accepted(
    smtp_server, trusted_server_context, send_test_message, security
):
    smtp_server.start(**{CONTEXT_OPTION_BY_SECURITY[security]: trusted_server_context})

    assert send_test_message(SMTP_SECURITY=security) == "delivered"


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_untrusted_certificate_is_refused(smtp_server, server_context, send_test_message, security):
    smtp_server.start(**{CONTEXT_OPTION_BY_SECURITY[security]: server_context})

    assert send_test_message(SMTP_SECURITY=security) == "pending"
    assert smtp_server.attempted_addresses == []


def test_server_without_tls_is_refused_by_default(smtp_server, send_test_message):
    assert send_test_message(SMTP_SECURITY="") == "pending"
    assert smtp_server.attempted_addresses == []


@pytest.mark.parametrize(
    ("password", "expected_status"), [("right", "delivered"), ("wrong", "pending")]
)
def test_mail_waits_for_valid_smtp_credentials(
    smtp_server, trusted_server_context, send_test_message, password, expected_status
):
    smtp_server.start(
        tls_context=trusted_server_context, authenticator=authenticate_client, auth_required=True
    )

    status = send_test_message(
        SMTP_SECURITY="starttls", SMTP_USERNAME="user", SMTP_PASSWORD=password
    )

    assert status == expected_status


@pytest.mark.parametrize("reply_code", [530, 535, 538])
def test_authentication_error_for_a_recipient_is_temporary(
    smtp_server, send_test_message, reply_code
):
    smtp_server.reply_by_address["a@example.com"] = f"{reply_code} Authentication required"

    assert send_test_message() == "pending"


def test_unresponsive_server_times_out(smtp_server, send_test_message):
    smtp_server.recipient_delay_seconds = 30

    assert send_test_message(SMTP_TIMEOUT_SECONDS="0.1") == "pending"


def test_failed_quit_does_not_undo_delivery(smtp_server, send_test_message):
    smtp_server.should_disconnect_on_quit = True

    assert send_test_message() == "delivered"
