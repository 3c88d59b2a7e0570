import pytest

from dev.mock_provider import MockProvider


@pytest.fixture
def mock_provider(settings):
    """Point the real provider clients at a scriptable local server."""
    with MockProvider() as provider:
        settings.TEXT_PROVIDER = "ai.text_provider.OpenAiTextProvider"
        settings.AI_BASE_URL = provider.base_url
        settings.AI_API_KEY = "text-key"
        settings.AI_MODEL = "text-model"
        settings.TRANSCRIPTION_PROVIDER = "ai.transcription_provider.OpenAiTranscriptionProvider"
        settings.TRANSCRIPTION_BASE_URL = provider.base_url
        settings.TRANSCRIPTION_API_KEY = "transcription-key"
        settings.TRANSCRIPTION_MODEL = "transcription-model"
        yield provider
