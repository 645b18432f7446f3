"""Results emails."""

from typing import Any
from uuid import UUID, uuid4

from flask_jwt_extended import jwt_required
from sqlalchemy import select

from sumtick.api import Blueprint
from sumtick.authentication import get_access_token, lock_current_adult
from sumtick.errors import ApiError
from sumtick.extensions import db
from sumtick.models.attachment import Attachment
from sumtick.models.email import Email, Recipient
from sumtick.rate_limits import consume_email_quota
from sumtick.schemas.email import (
    AcceptedEmailSchema,
    EmailStatusSchema,
    SendHeadersSchema,
    SendRequestSchema,
)
from sumtick.schemas.error import ErrorCode
from sumtick.schemas.summary import SummarySchema
from sumtick.tasks.queue import enqueue_task
from sumtick.tasks.results import deliver_email

blueprint = Blueprint("emails", __name__, url_prefix="/email", description=__doc__)


@blueprint.post("/send")
@jwt_required()
@blueprint.doc(operationId="sendEmail")
@blueprint.arguments(SendRequestSchema)
@blueprint.arguments(SendHeadersSchema, location="headers")
@blueprint.response(200, AcceptedEmailSchema)
@blueprint.document_errors(
    ErrorCode.INVALID_REQUEST,
    ErrorCode.UNKNOWN_ATTACHMENT,
    ErrorCode.UNAUTHORIZED,
    ErrorCode.DAILY_LIMIT_REACHED,
)
def send_email(body: dict[str, Any], headers: dict[str, str]) -> Email:
    """Accept a results email for delivery. A 200 means that it is committed to the database."""
    adult = lock_current_adult()
    idempotency_key = headers.get("idempotency_key", str(uuid4()))
    existing_email = db.session.scalar(
        select(Email).filter_by(adult_id=adult.id, idempotency_key=idempotency_key)
    )
    if existing_email:
        return existing_email

    email = Email(
        adult_id=adult.id,
        idempotency_key=idempotency_key,
        summary=SummarySchema().dump(body["summary"]),
        note=body.get("note"),
        recipients=[Recipient(address=address) for address in body["to"]],
    )
    if attachment_id := body.get("attachment_id"):
        email.attachment = lock_unused_attachment(attachment_id, adult.id)
    db.session.add(email)
    # Quota cannot be refunded, so it is consumed after every other step that can fail.
    db.session.flush()
    consume_email_quota(adult.id)
    db.session.commit()
    enqueue_task(deliver_email, email.id)
    return email


@blueprint.get("/<uuid:emailId>")
@jwt_required()
@blueprint.doc(operationId="getEmailStatus")
@blueprint.response(200, EmailStatusSchema)
@blueprint.document_errors(ErrorCode.UNAUTHORIZED, ErrorCode.NOT_FOUND)
def get_email_status(emailId: UUID) -> Email:  # noqa: N803 (the name appears in openapi.json)
    """Return the delivery status, which the Socket.IO event `email:status` also carries."""
    email = db.session.scalar(
        select(Email).filter_by(id=emailId, adult_id=get_access_token().adult_id)
    )
    if email is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return email


def lock_unused_attachment(attachment_id: UUID, adult_id: UUID) -> Attachment:
    attachment = db.session.scalar(
        select(Attachment)
        .filter_by(id=attachment_id, adult_id=adult_id, email_id=None)
        .with_for_update()
    )
    if attachment is None:
        raise ApiError(ErrorCode.UNKNOWN_ATTACHMENT)
    return attachment
