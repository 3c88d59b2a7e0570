import pytest

from dev.mock_provider import build_transcription_response
from interviews.tests.api import start_interview
from interviews.tests.replies import TRANSCRIPT, build_default_response


@pytest.fixture
def provider(mock_provider):
    """The mock provider, with a valid reply to every request that a test does not script."""
    mock_provider.chat.default_response = build_default_response
    mock_provider.transcription.default_response = build_transcription_response(TRANSCRIPT)
    return mock_provider


@pytest.fixture
def interview_path(api_client, provider):
    return start_interview(api_client)
