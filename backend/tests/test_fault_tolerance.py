"""Two gunicorn processes and two Celery workers, under three overlapping faults."""

from collections import Counter
from itertools import cycle

import requests
from sqlalchemy import select

from sumtick.extensions import db
from sumtick.models.email import Recipient
from sumtick.tasks.queue import WORKER_THREAD_COUNT
from tests.support.builders import build_bearer_headers, build_send_body
from tests.support.concurrency import WAIT_TIMEOUT_SECONDS, wait_until
from tests.support.services import empty_redis_database

ADDRESSES = [f"recipient{index:03}@example.com" for index in range(200)]
ADULT_COUNT = 10


def load_recipients(app):
    with app.app_context():
        return db.session.scalars(select(Recipient)).all()


def count_statuses(app):
    return Counter(recipient.status for recipient in load_recipients(app))


def test_every_accepted_email_is_delivered_once(app, cluster, smtp_server, issue_token):
    first_worker = cluster.start_worker()
    cluster.start_worker()
    api_urls = cycle([cluster.start_api(), cluster.start_api()])
    tokens = cycle([issue_token(f"adult{index}@example.com") for index in range(ADULT_COUNT)])

    def send_emails(addresses):
        for address in addresses:
            requests.post(
                f"{next(api_urls)}/email/send",
                json=build_send_body(to=[address]),
                headers=build_bearer_headers(next(tokens)),
                timeout=WAIT_TIMEOUT_SECONDS,
            ).raise_for_status()

    send_emails(ADDRESSES[:50])
    wait_until(lambda: count_statuses(app) == {"delivered": 50})

    # SMTP stalls. More open exchanges than one worker has threads means both are mid-delivery.
    smtp_server.recipient_delay_seconds = WAIT_TIMEOUT_SECONDS
    send_emails(ADDRESSES[50:100])
    wait_until(lambda: len(smtp_server.attempted_addresses) > 50 + WORKER_THREAD_COUNT)
    cluster.kill_process(first_worker)

    send_emails(ADDRESSES[100:150])
    with app.app_context():
        empty_redis_database()

    smtp_server.stop()
    send_emails(ADDRESSES[150:])
    wait_until(lambda: any(recipient.attempt_count >= 2 for recipient in load_recipients(app)))
    smtp_server.recipient_delay_seconds = 0
    smtp_server.start()
    wait_until(lambda: "pending" not in count_statuses(app))

    assert count_statuses(app) == {"delivered": 200}
    assert sorted(smtp_server.delivered_addresses) == ADDRESSES
