"""Delivery of results emails."""

import logging
from uuid import UUID

from celery import shared_task

from sumtick.attachment_files import delete_attachment_files
from sumtick.extensions import db
from sumtick.mail.messages import build_results_message
from sumtick.mail.smtp import send_message
from sumtick.models.base import get_current_time
from sumtick.models.email import DeliveryStatus, Email, Recipient
from sumtick.sockets import emit_email_status

logger = logging.getLogger(__name__)


@shared_task
def deliver_email(email_id: UUID) -> None:
    """Send a separate message to each due recipient, committing after each one.

    The row lock is held during the SMTP exchange. It excludes other workers, and PostgreSQL
    releases it if this worker dies.
    """
    while email := lock_email(email_id):
        recipient = next((recipient for recipient in email.recipients if recipient.is_due), None)
        if recipient is None:
            return
        recipient.record_result(send_results_message(email, recipient))
        if email.status is not DeliveryStatus.PENDING:
            complete_email(email)
            return
        db.session.commit()


def send_results_message(email: Email, recipient: Recipient) -> DeliveryStatus:
    try:
        message = build_results_message(email, recipient)
    except FileNotFoundError as error:
        # Only the app can replace the file: it uploads a new one when the adult retries.
        logger.error("Attachment of email %s is missing: %s", email.id, error)
        return DeliveryStatus.FAILED
    return send_message(message)


def lock_email(email_id: UUID) -> Email | None:
    """Lock and reload the email. Returns None if it is deleted or locked by another worker."""
    db.session.expunge_all()
    return db.session.get(Email, email_id, with_for_update={"skip_locked": True})


def complete_email(email: Email) -> None:
    """Commit the final status of the locked `email`, erase its content and notify its owner."""
    attachment = email.attachment
    email.summary = None
    email.note = None
    email.attachment = None
    email.completed_at = get_current_time()
    db.session.commit()
    if attachment:
        delete_attachment_files([attachment.id])
    emit_email_status(email)
