"""Turns an uploaded recording into a transcript and delivery measurements."""

from dataclasses import dataclass

from ai.deadline import Deadline
from core.errors import ApiError, ErrorCode
from interviews.delivery.decoding import decode_audio
from interviews.delivery.errors import AudioError
from interviews.delivery.scoring import Delivery, score_delivery
from interviews.delivery.speech import measure_speech
from interviews.interviewer.transcription import transcribe_answer

# Three minutes of uncompressed 16 kHz audio. The app's recordings are an eighth of this.
MAX_AUDIO_BYTES = 6_000_000

CONTENT_TYPE_BY_EXTENSION = {"m4a": "audio/mp4", "mp3": "audio/mpeg", "wav": "audio/wav"}


@dataclass(frozen=True)
class Recording:
    file_name: str
    content_type: str
    duration_seconds: float
    transcript: str
    delivery: Delivery


def analyze_recording(content: bytes, *, language: str, deadline: Deadline) -> Recording:
    """The transcriber is called only for audio that is valid and contains speech."""
    if len(content) > MAX_AUDIO_BYTES:
        message = f"size={len(content)} exceeds MAX_AUDIO_BYTES={MAX_AUDIO_BYTES}"
        raise ApiError(ErrorCode.FILE_TOO_LARGE, message)
    try:
        audio = decode_audio(content)
        timing = measure_speech(audio.samples)
        file_name = f"answer.{audio.extension}"
        transcript = transcribe_answer(
            content, file_name=file_name, language=language, deadline=deadline
        )
    except AudioError as error:
        raise ApiError(ErrorCode(error.code), str(error)) from error
    return Recording(
        file_name=file_name,
        content_type=CONTENT_TYPE_BY_EXTENSION[audio.extension],
        duration_seconds=audio.duration_seconds,
        transcript=transcript,
        delivery=score_delivery(timing, transcript, language),
    )
