"""Development settings: the production settings, with local defaults and fakes."""

import os
from copy import deepcopy

from dev.environment import CONSOLE_EMAIL_URL, FAKE_PROVIDER_URL, get_dev_environment

os.environ.update(get_dev_environment())

from config.settings import *

INSTALLED_APPS = [*INSTALLED_APPS, "dev"]
ROOT_URLCONF = "dev.urls"
SECURE_SSL_REDIRECT = False

LOGGING = deepcopy(LOGGING)
LOGGING["formatters"]["default"]["class"] = "logging.Formatter"
# Scheduled tasks would scroll Expo's QR code out of the terminal.
LOGGING["loggers"]["core.task_logging"] = {"level": "WARNING"}

# Screen tests sign in many users from one address.
RATE_LIMITS = RATE_LIMITS | dict.fromkeys(
    ["login_link_by_address", "login_verify_by_address"], RATE_LIMITS["write"]
)

RECEIPT_VERIFIERS = {"fake": "dev.fake_receipts.verify_fake_receipt"}
if os.environ["EMAIL_URL"] == CONSOLE_EMAIL_URL:
    EMAIL_BACKEND = "dev.outbox.OutboxEmailBackend"
if AI_BASE_URL == FAKE_PROVIDER_URL:
    TEXT_PROVIDER = "dev.fake_ai.text_provider.FakeTextProvider"
if TRANSCRIPTION_BASE_URL == FAKE_PROVIDER_URL:
    TRANSCRIPTION_PROVIDER = "dev.fake_ai.transcription.FakeTranscriptionProvider"
