"""Reasons to reject a recording."""

from enum import StrEnum


class AudioErrorCode(StrEnum):
    INVALID_AUDIO = "invalid_audio"
    TOO_LONG = "audio_too_long"
    NO_SPEECH = "no_speech"


class AudioError(Exception):
    def __init__(self, code: AudioErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
