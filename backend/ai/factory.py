"""Providers and deadlines from Django's settings. No other module of ai imports Django."""

from django.conf import settings
from django.utils.module_loading import import_string

from ai.client import ProviderConfig
from ai.deadline import Deadline
from ai.text_provider import TextProvider
from ai.transcription_provider import TranscriptionProvider


def get_text_provider() -> TextProvider:
    config = ProviderConfig(settings.AI_BASE_URL, settings.AI_API_KEY, settings.AI_MODEL)
    provider: TextProvider = import_string(settings.TEXT_PROVIDER)(config)
    return provider


def get_transcription_provider() -> TranscriptionProvider:
    config = ProviderConfig(
        settings.TRANSCRIPTION_BASE_URL,
        settings.TRANSCRIPTION_API_KEY,
        settings.TRANSCRIPTION_MODEL,
    )
    provider: TranscriptionProvider = import_string(settings.TRANSCRIPTION_PROVIDER)(config)
    return provider


def start_deadline() -> Deadline:
    """Start the deadline that all provider calls of one HTTP request share."""
    return Deadline(settings.AI_TIMEOUT_SECONDS)
