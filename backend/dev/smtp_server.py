"""An SMTP server on loopback that records its messages."""

import email.policy
import re
from collections.abc import Iterator
from contextlib import contextmanager
from email.message import EmailMessage

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session


class RecordingHandler:
    def __init__(self, reply: str) -> None:
        self.reply = reply
        self.messages: list[EmailMessage] = []

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        self.messages.append(email.message_from_bytes(content, policy=email.policy.default))
        return self.reply


@contextmanager
def run_smtp_server(port: int, reply: str = "250 OK") -> Iterator[list[EmailMessage]]:
    handler = RecordingHandler(reply)
    controller = Controller(handler, hostname="127.0.0.1", port=port)
    controller.start()
    try:
        yield handler.messages
    finally:
        controller.stop()


def read_login_token(message: EmailMessage) -> str:
    text_part = next(message.iter_parts())
    [token] = re.findall(r"token=(\S+)", text_part.get_content())
    return str(token)
