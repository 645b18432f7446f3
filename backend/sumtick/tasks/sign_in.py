"""Delivery of sign-in emails."""

from uuid import UUID

from celery import shared_task
from sqlalchemy import select, update

from sumtick.extensions import db
from sumtick.mail.messages import build_sign_in_message
from sumtick.mail.smtp import send_message
from sumtick.models.email import DeliveryStatus
from sumtick.models.magic_link import MagicLink


@shared_task
def deliver_magic_link(magic_link_id: UUID) -> None:
    """Generate the link's secrets and mail them, so that they never pass through the broker."""
    magic_link = db.session.scalar(
        select(MagicLink)
        .where(MagicLink.id == magic_link_id, MagicLink.is_usable())
        .with_for_update(skip_locked=True)
    )
    if magic_link is None or not magic_link.is_due:
        return

    # Committed before sending: the link works on arrival, and is retried if this worker dies.
    token, code = magic_link.generate_secrets()
    magic_link.schedule_retry()
    db.session.commit()

    status = send_message(build_sign_in_message(magic_link.address, token, code))
    if status is not DeliveryStatus.PENDING:
        db.session.execute(
            update(MagicLink).filter_by(id=magic_link_id).values(next_attempt_at=None)
        )
        db.session.commit()
