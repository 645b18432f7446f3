"""The SMTP exchange, and the classification of its failures."""

import logging
import smtplib
import ssl
from contextlib import ExitStack, closing, suppress
from email import charset

from flask import current_app
from flask_mail import Connection, Message

from sumtick.models.email import DeliveryStatus

MIN_PERMANENT_REPLY_CODE = 500
# RFC 4954. Some servers report a missing login or missing TLS only in reply to the recipient.
AUTHENTICATION_REPLY_CODES = {530, 535, 538}

logger = logging.getLogger(__name__)

# Importing Flask-Mail disables body encoding, which lets lines exceed SMTP's 998 bytes.
charset.add_charset("utf-8", charset.SHORTEST, charset.QP, "utf-8")


class SmtpConnection(Connection):
    """Adds what Flask-Mail's connection lacks: a timeout and certificate verification."""

    def configure_host(self) -> smtplib.SMTP:
        config = current_app.config
        address = (config["SMTP_HOST"], config["SMTP_PORT"])
        timeout = config["SMTP_TIMEOUT_SECONDS"]
        host: smtplib.SMTP
        if config["SMTP_SECURITY"] == "tls":
            host = smtplib.SMTP_SSL(*address, timeout=timeout, context=ssl.create_default_context())
        else:
            host = smtplib.SMTP(*address, timeout=timeout)

        with ExitStack() as failure_cleanup:
            failure_cleanup.callback(host.close)
            if config["SMTP_SECURITY"] == "starttls":
                host.starttls(context=ssl.create_default_context())
            if config["SMTP_USERNAME"]:
                host.login(config["SMTP_USERNAME"], config["SMTP_PASSWORD"])
            failure_cleanup.pop_all()
        return host

    def __exit__(self, *_exception_details: object) -> None:
        # A failed QUIT must not cause an accepted message to be sent again.
        if self.host:
            with closing(self.host), suppress(OSError):
                self.host.quit()


def send_message(message: Message) -> DeliveryStatus:
    """Send `message` to its one recipient. PENDING means that the failure is temporary.

    Only a 5xx reply to the recipient or the content is permanent. A refused connection, login or
    sender is a fault of the deployment, and mail waits until it is repaired.
    """
    try:
        with SmtpConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except smtplib.SMTPRecipientsRefused as error:
        [(reply_code, _reply_text)] = error.recipients.values()
    except smtplib.SMTPDataError as error:
        reply_code = error.smtp_code
    except OSError as error:  # Includes every other SMTP, TLS and socket error.
        logger.warning("Cannot send message %s: %r", message.msgId, error)
        return DeliveryStatus.PENDING
    else:
        return DeliveryStatus.DELIVERED

    # The reply text is not logged, because it can quote the address or the content.
    logger.warning("SMTP server refused message %s with code %d", message.msgId, reply_code)
    if reply_code in AUTHENTICATION_REPLY_CODES:
        return DeliveryStatus.PENDING
    is_permanent = reply_code >= MIN_PERMANENT_REPLY_CODE
    return DeliveryStatus.FAILED if is_permanent else DeliveryStatus.PENDING
