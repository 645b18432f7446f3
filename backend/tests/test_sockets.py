"""Socket.IO under gunicorn. Tasks run in the test process, so every event crosses Redis."""

from contextlib import ExitStack, closing

import pytest
import socketio

from tests.support.builders import build_bearer_headers
from tests.support.cluster import Cluster
from tests.support.concurrency import WAIT_TIMEOUT_SECONDS

SENTINEL_EVENT = "sentinel"


@pytest.fixture(scope="module")
def api_url(base_environment):
    with closing(Cluster({**base_environment, "CORS_ORIGINS": "http://localhost:8081"})) as cluster:
        yield cluster.start_api()


@pytest.fixture
def connect_socket(api_url):
    with ExitStack() as open_sockets:

        def connect_socket(auth, origin=api_url):
            socket = socketio.SimpleClient(websocket_extra_options={"origin": origin})
            open_sockets.enter_context(socket)
            socket.connect(api_url, auth=auth, transports=["websocket"])
            return socket

        yield connect_socket


@pytest.fixture
def receive_events(app):
    """Return a function that returns the events emitted to a socket so far."""

    def receive_events(socket):
        app.extensions["socketio"].emit(SENTINEL_EVENT, to=socket.sid)
        return list(iter(lambda: socket.receive(WAIT_TIMEOUT_SECONDS), [SENTINEL_EVENT]))

    return receive_events


def test_owner_receives_the_delivery_result(
    connect_socket, receive_events, issue_token, adult_client, run_queued_tasks, smtp_server
):
    socket = connect_socket({"token": issue_token()})
    smtp_server.reply_by_address["b@example.com"] = "550 No such user"
    email_id = adult_client.send_email(to=["a@example.com", "b@example.com"]).json["emailId"]

    run_queued_tasks()

    payload = {"emailId": email_id, "status": "failed", "failedRecipients": ["b@example.com"]}
    assert receive_events(socket) == [["email:status", payload]]


def test_another_adult_receives_nothing(
    connect_socket, receive_events, issue_token, adult_client, run_queued_tasks
):
    socket = connect_socket({"token": issue_token("other@example.com")})
    adult_client.send_email()

    run_queued_tasks()

    assert receive_events(socket) == []


def test_open_socket_receives_nothing_after_logout(
    connect_socket, receive_events, issue_token, client, adult_client, run_queued_tasks
):
    token = issue_token()
    socket = connect_socket({"token": token})
    adult_client.send_email()

    client.post("/auth/logout", headers=build_bearer_headers(token))
    run_queued_tasks()

    assert receive_events(socket) == []


@pytest.mark.parametrize("auth", [None, {"token": "a.b.c"}, {"token": 7}])
def test_connection_without_a_valid_token_is_refused(connect_socket, auth):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(auth)


def test_connection_with_a_revoked_token_is_refused(connect_socket, issue_token, client):
    token = issue_token()
    client.post("/auth/logout", headers=build_bearer_headers(token))

    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket({"token": token})


@pytest.mark.parametrize("origin", ["https://api.sumtick.example", "http://localhost:8081"])
def test_configured_origin_is_accepted(connect_socket, issue_token, origin):
    assert connect_socket({"token": issue_token()}, origin).connected


def test_unknown_origin_is_refused(connect_socket, issue_token):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket({"token": issue_token()}, "https://unknown.example")
