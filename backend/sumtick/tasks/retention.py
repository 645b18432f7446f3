"""The periodic task that enforces the retention periods of docs/privacy.md."""

from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, select

from sumtick.attachment_files import delete_attachment_files, list_attachment_file_ids
from sumtick.extensions import db
from sumtick.models.adult import ACCESS_TOKEN_LIFETIME, AccessToken
from sumtick.models.attachment import Attachment
from sumtick.models.base import get_current_time
from sumtick.models.email import DeliveryStatus, Email
from sumtick.models.magic_link import MagicLink
from sumtick.tasks.results import claim_email, complete_email, lock_email_row

# The margin covers the wait for the next run, so that content is gone within 24 hours.
DELIVERY_TIMEOUT = timedelta(hours=24) - timedelta(minutes=5)
EMAIL_STATUS_RETENTION = timedelta(days=30)
UNUSED_ATTACHMENT_RETENTION = timedelta(hours=1)


@shared_task
def erase_expired_data() -> None:
    fail_overdue_emails()
    delete_expired_rows()
    delete_orphaned_files()


def fail_overdue_emails() -> None:
    cutoff = get_current_time() - DELIVERY_TIMEOUT
    email_ids = db.session.scalars(
        select(Email.id).where(Email.completed_at.is_(None), Email.created_at <= cutoff)
    ).all()
    for email_id in email_ids:
        email = claim_email(email_id)
        if email and lock_email_row(email_id):
            for recipient in email.get_recipients(DeliveryStatus.PENDING):
                recipient.record_result(DeliveryStatus.FAILED)
            complete_email(email)


def delete_expired_rows() -> None:
    now = get_current_time()
    statements = [
        delete(MagicLink).where(~MagicLink.is_usable()),
        delete(AccessToken).where(AccessToken.created_at <= now - ACCESS_TOKEN_LIFETIME),
        delete(Email).where(Email.created_at <= now - EMAIL_STATUS_RETENTION),
        delete(Attachment).where(
            Attachment.email_id.is_(None),
            Attachment.created_at <= now - UNUSED_ATTACHMENT_RETENTION,
        ),
    ]
    for statement in statements:
        db.session.execute(statement)
        db.session.commit()


def delete_orphaned_files() -> None:
    # Files are listed before rows, so a concurrent upload is never taken for an orphan.
    file_ids = list_attachment_file_ids()
    row_ids = set(db.session.scalars(select(Attachment.id)))
    delete_attachment_files(file_ids - row_ids)
