"""Fixtures: a fresh app per test, on real PostgreSQL, Redis and SMTP servers."""

from contextlib import closing, suppress
from queue import Empty

import pytest
from sqlalchemy import DateTime, select

from sumtick.app import create_app
from sumtick.config import ConfigError
from sumtick.extensions import db
from sumtick.tasks.recovery import enqueue_due_mail
from sumtick.tasks.retention import erase_expired_data
from tests.support.api_client import ApiClient
from tests.support.builders import ADULT_ADDRESS, create_token
from tests.support.cluster import Cluster
from tests.support.mail import parse_sign_in_secrets
from tests.support.services import build_environment, erase_all_data, prepare_services
from tests.support.smtp_server import SmtpServer


@pytest.fixture(scope="session")
def base_environment():
    environment = build_environment("sumtick_test", redis_database_number=15)
    try:
        with create_app(environment).app_context():
            prepare_services()
    except ConfigError as error:
        pytest.exit(str(error))
    return environment


@pytest.fixture
def smtp_server():
    server = SmtpServer()
    server.start()
    yield server
    server.stop()


@pytest.fixture
def attachment_directory(tmp_path):
    return tmp_path / "attachments"


@pytest.fixture
def environment(base_environment, smtp_server, attachment_directory):
    return {
        **base_environment,
        "SMTP_PORT": str(smtp_server.port),
        "ATTACHMENT_DIRECTORY": str(attachment_directory),
    }


@pytest.fixture
def build_app(environment):
    """Return a function that creates an app, with keyword arguments as environment variables."""
    apps = []

    def build_app(**variables):
        app = create_app({**environment, **variables})
        app.test_client_class = ApiClient
        apps.append(app)
        return app

    with build_app().app_context():
        erase_all_data()
    yield build_app
    for app in apps:
        with app.app_context():
            db.engine.dispose()


@pytest.fixture
def app(build_app):
    return build_app()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def issue_token(app):
    def issue_token(address=ADULT_ADDRESS):
        with app.app_context():
            return create_token(address)

    return issue_token


@pytest.fixture
def create_adult_client(app, issue_token):
    def create_adult_client(address=ADULT_ADDRESS):
        client = app.test_client()
        client.set_token(issue_token(address))
        return client

    return create_adult_client


@pytest.fixture
def adult_client(create_adult_client):
    return create_adult_client()


@pytest.fixture
def other_adult_client(create_adult_client):
    return create_adult_client("other@example.com")


@pytest.fixture
def run_queued_tasks(app):
    """Return a function that runs every task in the broker's queue in this process."""
    celery = app.extensions["celery"]

    def run_queued_tasks():
        with celery.connection() as connection, suppress(Empty):
            queue = connection.SimpleQueue("celery", no_ack=True)
            while message := queue.get_nowait():
                args, kwargs, _options = message.payload
                celery.tasks[message.headers["task"]](*args, **kwargs)

    return run_queued_tasks


@pytest.fixture
def run_periodic_tasks(run_queued_tasks):
    def run_periodic_tasks():
        erase_expired_data.delay()
        enqueue_due_mail.delay()
        run_queued_tasks()

    return run_periodic_tasks


@pytest.fixture
def advance_time(app):
    """Return a function that simulates elapsed time by moving every stored timestamp back."""

    def advance_time(duration):
        with app.app_context():
            for table in db.metadata.sorted_tables:
                columns = [column for column in table.columns if isinstance(column.type, DateTime)]
                shifted_values = {column: column - duration for column in columns}
                db.session.execute(table.update().values(shifted_values))
            db.session.commit()

    return advance_time


@pytest.fixture
def dump_database(app):
    """Return a function that returns every row of every table as text."""

    def dump_database():
        with app.app_context():
            results = [db.session.execute(select(table)) for table in db.metadata.sorted_tables]
            return "\n".join(str(tuple(row)) for result in results for row in result)

    return dump_database


@pytest.fixture
def receive_sign_in_secrets(client, run_queued_tasks, smtp_server):
    def receive_sign_in_secrets(address=ADULT_ADDRESS):
        client.request_magic_link(address)
        run_queued_tasks()
        return parse_sign_in_secrets(smtp_server.messages[-1])

    return receive_sign_in_secrets


@pytest.fixture
def cluster(app, environment):
    short_intervals = {
        "FIRST_RETRY_DELAY_SECONDS": "0.2",
        "SCHEDULE_INTERVAL_SECONDS": "1",
        "SMTP_TIMEOUT_SECONDS": "10",
    }
    with closing(Cluster({**environment, **short_intervals})) as cluster:
        yield cluster
