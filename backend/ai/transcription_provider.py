"""Speech transcription."""

from typing import Protocol

from openai import AsyncOpenAI, omit
from pydantic import BaseModel

from ai.client import ProviderConfig, send_request
from ai.deadline import Deadline
from ai.reply import StorableText, parse_reply

# These models take `languages`; all others take `language`. A request must not contain both.
LANGUAGE_LIST_MODEL_PREFIX = "gpt-transcribe"


class TranscriptionProvider(Protocol):
    def transcribe_audio(
        self, audio: bytes, *, file_name: str, language: str, prompt: str, deadline: Deadline
    ) -> str:
        """Return the transcript, which may be empty, or raise AiError.

        The extension of file_name identifies the format. prompt is a sample of the expected style.
        """
        ...


class _Transcription(BaseModel):
    text: StorableText


class OpenAiTranscriptionProvider:
    def __init__(self, config: ProviderConfig) -> None:
        self._config = config

    def transcribe_audio(
        self, audio: bytes, *, file_name: str, language: str, prompt: str, deadline: Deadline
    ) -> str:
        takes_language_list = self._config.model.startswith(LANGUAGE_LIST_MODEL_PREFIX)

        async def create_transcription(client: AsyncOpenAI) -> bytes:
            response = await client.audio.transcriptions.with_raw_response.create(
                model=self._config.model,
                file=(file_name, audio),
                language=omit if takes_language_list else language,
                languages=[language] if takes_language_list else omit,
                prompt=prompt or omit,
                response_format="json",
            )
            return response.content

        body = send_request(self._config, create_transcription, deadline)
        return parse_reply(body, _Transcription).text.strip()
