import pytest

from ai.errors import AiTimeoutError, AiUnavailableError
from ai.factory import get_transcription_provider, start_deadline
from dev.mock_provider import MockResponse, build_transcription_response


def transcribe_audio():
    return get_transcription_provider().transcribe_audio(
        b"audio-bytes",
        file_name="answer.m4a",
        language="de",
        prompt="Äh",
        deadline=start_deadline(),
    )


def test_returns_stripped_transcript(mock_provider):
    mock_provider.transcription.enqueue(build_transcription_response(" Guten Tag\n"))

    assert transcribe_audio() == "Guten Tag"


def test_sends_audio_with_its_file_name(mock_provider):
    mock_provider.transcription.enqueue(build_transcription_response("Guten Tag"))

    transcribe_audio()

    body = mock_provider.transcription.requests[0].body
    assert b'filename="answer.m4a"' in body
    assert b"audio-bytes" in body


@pytest.mark.parametrize(
    ("model", "expected_field"),
    [("whisper-1", b'name="language"'), ("gpt-transcribe", b'name="languages[]"')],
)
def test_sends_only_the_language_field_of_the_model(mock_provider, settings, model, expected_field):
    settings.TRANSCRIPTION_MODEL = model
    mock_provider.transcription.enqueue(build_transcription_response("Guten Tag"))

    transcribe_audio()

    body = mock_provider.transcription.requests[0].body
    assert expected_field in body
    assert body.count(b'name="language') == 1


@pytest.mark.parametrize(
    "response",
    [MockResponse(status=429), MockResponse(status=500), MockResponse(body='{"text": null}')],
)
def test_failure_raises_unavailable(mock_provider, response):
    mock_provider.transcription.enqueue(response)

    with pytest.raises(AiUnavailableError):
        transcribe_audio()


def test_slow_reply_raises_timeout(mock_provider, settings):
    settings.AI_TIMEOUT_SECONDS = 0.2
    mock_provider.transcription.enqueue(build_transcription_response("Late", delay_seconds=30))

    with pytest.raises(AiTimeoutError):
        transcribe_audio()
