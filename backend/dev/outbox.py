"""Prints each e-mail, and keeps the latest one per address for GET /dev/outbox."""

from datetime import timedelta

from django.conf import settings
from django.core.mail import EmailMessage
from django.core.mail.backends import console

from core.connections import get_redis_client

MESSAGE_LIFETIME = timedelta(minutes=15)


def get_outbox_key(email: str) -> str:
    return f"{settings.REDIS_KEY_PREFIX}outbox:{email}"


def get_latest_body(email: str) -> str | None:
    body = get_redis_client().get(get_outbox_key(email))
    return body.decode() if isinstance(body, bytes) else None


class OutboxEmailBackend(console.EmailBackend):
    def write_message(self, message: EmailMessage) -> None:
        for email in message.to:
            get_redis_client().set(get_outbox_key(email), str(message.body), ex=MESSAGE_LIFETIME)
            self.stream.write(f"E-mail to {email}: {message.subject}\n{message.body}\n")
