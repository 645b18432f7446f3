"""The periodic task that starts retries and replaces lost tasks."""

from celery import shared_task
from sqlalchemy import select

from sumtick.extensions import db
from sumtick.models.base import get_current_time
from sumtick.models.email import Recipient
from sumtick.models.magic_link import MagicLink
from sumtick.tasks.results import deliver_email
from sumtick.tasks.sign_in import deliver_magic_link

# Bounds the duplicate tasks that one run adds to the queue while workers are behind.
BATCH_SIZE = 500


@shared_task
def enqueue_due_mail() -> None:
    now = get_current_time()
    magic_link_ids = db.session.scalars(
        select(MagicLink.id).where(MagicLink.next_attempt_at <= now).limit(BATCH_SIZE)
    )
    for magic_link_id in magic_link_ids:
        deliver_magic_link.delay(magic_link_id)

    email_ids = db.session.scalars(
        select(Recipient.email_id)
        .where(Recipient.next_attempt_at <= now)
        .order_by(Recipient.next_attempt_at)
        .limit(BATCH_SIZE)
    )
    for email_id in email_ids.unique():
        deliver_email.delay(email_id)
