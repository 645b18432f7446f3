import socket
from io import BytesIO

import pytest
from sqlalchemy import text

from sumtick.config import DATABASE_ENGINE_OPTIONS
from sumtick.extensions import db
from tests.support.api_client import get_error
from tests.support.builders import build_summary
from tests.support.services import find_unused_port

URL_TEMPLATE_BY_VARIABLE = {
    "DATABASE_URL": "postgresql://127.0.0.1:{port}/sumtick",
    "REDIS_URL": "redis://127.0.0.1:{port}/0",
}


def test_health_check_passes(client):
    response = client.get("/health")

    assert (response.status_code, response.json) == (200, {"status": "ok"})


@pytest.mark.parametrize("variable", URL_TEMPLATE_BY_VARIABLE)
def test_stopped_dependency_gives_503(build_app, issue_token, variable):
    url = URL_TEMPLATE_BY_VARIABLE[variable].format(port=find_unused_port())
    client = build_app(**{variable: url}).test_client()
    client.set_token(issue_token())

    responses = [
        client.get("/health"),
        client.log_in(),
        client.request_magic_link(),
        client.verify_token("token"),
        client.send_email(),
        client.upload_attachment(),
    ]

    assert [get_error(response) for response in responses] == [(503, "service_unavailable")] * 6


@pytest.mark.parametrize("variable", URL_TEMPLATE_BY_VARIABLE)
def test_unresponsive_dependency_gives_503(build_app, variable):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = URL_TEMPLATE_BY_VARIABLE[variable].format(port=listener.getsockname()[1])

        response = build_app(**{variable: url}).test_client().log_in()

    assert get_error(response) == (503, "service_unavailable")


def test_failed_insert_is_logged_without_content(app, build_app, issue_token, monkeypatch, caplog):
    monkeypatch.setitem(DATABASE_ENGINE_OPTIONS, "connect_args", {"options": "-c lock_timeout=1"})
    client = build_app().test_client()
    client.set_token(issue_token())

    with app.app_context():
        db.session.execute(text("LOCK TABLE emails IN SHARE MODE"))
        client.send_email(summary=build_summary(firstName="Rosalind"), note="Rosalind")

    assert "INSERT INTO emails" in caplog.text
    assert "Rosalind" not in caplog.text


@pytest.mark.parametrize(
    ("method", "path", "content_type"),
    [
        ("POST", "/auth/login", "application/json"),
        ("POST", "/auth/magic", "application/json"),
        ("POST", "/auth/magic/verify", "application/json"),
        ("PUT", "/auth/password", "application/json"),
        ("POST", "/email/send", "application/json"),
        ("POST", "/email/attachments", "multipart/form-data; boundary=boundary"),
    ],
)
def test_body_is_read_without_a_database_connection(adult_client, method, path, content_type):
    connection_counts = set()

    class RecordingStream(BytesIO):
        def readinto(self, buffer):
            connection_counts.add(db.engine.pool.checkedout())
            return super().readinto(buffer)

    adult_client.open(
        path, method=method, content_type=content_type, input_stream=RecordingStream(b"{}")
    )

    assert connection_counts == {0}
