"""The sign-in message and the results message, each in HTML and plain text."""

from email.header import Header
from uuid import UUID, uuid4

from flask import current_app, render_template
from flask_mail import Message

from sumtick.attachment_files import get_attachment_path
from sumtick.mail import formatting
from sumtick.models.email import Email, Recipient
from sumtick.models.magic_link import MAGIC_LINK_LIFETIME_MINUTES
from sumtick.schemas.summary import SummarySchema
from sumtick.summary import Summary


def build_sign_in_message(address: str, token: str, code: str) -> Message:
    return render_message(
        "sign_in",
        message_id=uuid4(),
        address=address,
        subject="Sign in to SumTick",
        link=f"{current_app.config['PUBLIC_URL']}/auth/magic/open#token={token}",
        code=formatting.format_code(code),
        lifetime_minutes=MAGIC_LINK_LIFETIME_MINUTES,
    )


def build_results_message(email: Email, recipient: Recipient) -> Message:
    if email.summary is None or recipient.address is None:
        raise ValueError(f"Delivery to recipient {recipient.id} has already ended")
    summary: Summary = SummarySchema().load(email.summary)
    message = render_message(
        "results",
        # Constant across attempts, so that a mailbox can discard a duplicate.
        message_id=recipient.id,
        address=recipient.address,
        subject=formatting.format_subject(summary),
        summary=summary,
        note=email.note,
        adult_address=email.adult.address,
        has_attachment=email.attachment is not None,
        formatting=formatting,
    )
    message.reply_to = email.adult.address
    if email.attachment:
        message.attach(
            filename=formatting.format_pdf_filename(summary),
            content_type="application/pdf",
            data=get_attachment_path(email.attachment.id).read_bytes(),
        )
    return message


def render_message(
    template_name: str, *, message_id: UUID, address: str, subject: str, **context: object
) -> Message:
    message = Message(
        # Always encoded, so that a name that resembles an RFC 2047 encoded word stays text.
        subject=Header(subject, "utf-8", header_name="Subject").encode(linesep="\r\n"),
        recipients=[address],
        body=render_template(f"mail/{template_name}.txt", subject=subject, **context),
        html=render_template(f"mail/{template_name}.html", subject=subject, **context),
        extra_headers={"Auto-Submitted": "auto-generated"},
    )
    sender_domain = current_app.config["SENDER_ADDRESS"].partition("@")[2]
    message.msgId = f"<{message_id.hex}@{sender_domain}>"
    return message
