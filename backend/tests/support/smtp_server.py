"""A real SMTP server on loopback that records what it accepts."""

import asyncio
from email import message_from_bytes, policy
from email.message import EmailMessage
from typing import Any

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from tests.support.services import LOOPBACK_HOST, find_unused_port

OK_REPLY = "250 OK"


class SmtpServer:
    def __init__(self) -> None:
        self.port = find_unused_port()
        self.messages: list[EmailMessage] = []
        self.raw_messages: list[bytes] = []
        self.delivered_addresses: list[str] = []
        self.attempted_addresses: list[str] = []
        self.reply_by_address: dict[str, str] = {}
        self.data_reply = OK_REPLY
        self.recipient_delay_seconds = 0.0
        self.should_disconnect_on_quit = False
        self._controller: Controller | None = None

    def start(self, **controller_options: Any) -> None:
        """Start or restart the server. `controller_options` are those of aiosmtpd."""
        self.stop()
        self._controller = Controller(self, LOOPBACK_HOST, self.port, **controller_options)
        self._controller.start()

    def stop(self) -> None:
        if self._controller:
            self._controller.stop()
            self._controller = None

    async def handle_RCPT(
        self, _server: SMTP, _session: Session, envelope: Envelope, address: str, _options: object
    ) -> str:
        self.attempted_addresses.append(address)
        await asyncio.sleep(self.recipient_delay_seconds)
        envelope.rcpt_tos.append(address)
        return self.reply_by_address.get(address, OK_REPLY)

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:
        if self.data_reply == OK_REPLY:
            raw_message = envelope.original_content or b""
            self.raw_messages.append(raw_message)
            self.messages.append(message_from_bytes(raw_message, policy=policy.default))
            self.delivered_addresses.extend(envelope.rcpt_tos)
        return self.data_reply

    async def handle_QUIT(self, server: SMTP, _session: Session, _envelope: Envelope) -> str:
        if self.should_disconnect_on_quit and server.transport:
            server.transport.close()
        return "221 Bye"
