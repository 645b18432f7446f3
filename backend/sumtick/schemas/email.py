"""Bodies and headers of the email routes."""

from marshmallow import Schema, fields, validate

from sumtick.models.email import DeliveryStatus
from sumtick.schemas.base import CamelCaseSchema
from sumtick.schemas.fields import EmailAddress, EmailAddressList, MultilineText, Text
from sumtick.schemas.summary import SummarySchema

MAX_RECIPIENT_COUNT = 5
MAX_NOTE_LENGTH = 500
MAX_IDEMPOTENCY_KEY_LENGTH = 128


class SendHeadersSchema(Schema):
    idempotency_key = Text(
        data_key="Idempotency-Key",
        validate=validate.Length(1, MAX_IDEMPOTENCY_KEY_LENGTH),
        metadata={"description": "A repeated key returns the adult's first `emailId` for it."},
    )


class SendRequestSchema(CamelCaseSchema):
    to = EmailAddressList(required=True, validate=validate.Length(1, MAX_RECIPIENT_COUNT))
    note = MultilineText(allow_none=True, validate=validate.Length(max=MAX_NOTE_LENGTH))
    summary = fields.Nested(SummarySchema, required=True)
    attachment_id = fields.UUID(allow_none=True)


class AcceptedEmailSchema(CamelCaseSchema):
    email_id = fields.UUID(required=True, attribute="id")


class EmailStatusSchema(AcceptedEmailSchema):
    status = fields.Enum(
        DeliveryStatus,
        by_value=fields.String,
        required=True,
        metadata={"description": "`pending` while any recipient is; then `failed` if any failed."},
    )
    failed_recipients = fields.List(EmailAddress(), required=True, attribute="failed_addresses")
