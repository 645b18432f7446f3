"""Delivery of results emails."""

import logging
from uuid import UUID

from celery import shared_task
from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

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
    """Send a separate message to each due recipient, committing after each one."""
    while email := claim_email(email_id):
        recipient = next((recipient for recipient in email.recipients if recipient.is_due), None)
        if recipient is None:
            return
        status = send_results_message(email, recipient)
        if not lock_email_row(email_id):
            return
        recipient.record_result(status)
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


def claim_email(email_id: UUID) -> Email | None:
    """Exclude other workers until the transaction ends, and reload the email.

    Returns None if it is deleted or claimed by another worker. The claim is an advisory lock,
    because a row lock held during the SMTP exchange would block the account's deletion.
    """
    lock_key = func.hashtextextended(str(email_id), 0)
    if not db.session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
        return None
    db.session.expunge_all()
    # One statement, so that a concurrent deletion cannot leave the email partly loaded.
    return db.session.get(Email, email_id, options=[joinedload("*")])


def lock_email_row(email_id: UUID) -> bool:
    """Lock a claimed email before changing it. Returns False if it has been deleted."""
    return db.session.scalar(select(Email.id).filter_by(id=email_id).with_for_update()) is not None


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
