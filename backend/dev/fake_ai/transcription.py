"""A transcriber that returns a canned answer of about the recording's length."""

import io
import tomllib
from itertools import cycle
from pathlib import Path

import av

from ai.client import ProviderConfig
from ai.deadline import Deadline
from interviews.delivery.pace import count_words

SENTENCES = tomllib.loads(Path(__file__).with_name("transcripts.toml").read_text(encoding="utf-8"))
MIN_WORDS_PER_SECOND = 2


class FakeTranscriptionProvider:
    def __init__(self, config: ProviderConfig) -> None:
        pass

    def transcribe_audio(
        self, audio: bytes, *, file_name: str, language: str, prompt: str, deadline: Deadline
    ) -> str:
        with av.open(io.BytesIO(audio), "r") as container:
            duration_seconds = (container.duration or 0) / av.time_base
        remaining_word_count = MIN_WORDS_PER_SECOND * duration_seconds
        sentences = []
        for sentence in cycle(SENTENCES[language]):
            sentences.append(sentence)
            remaining_word_count -= count_words(sentence, language)
            if remaining_word_count <= 0:
                break
        return " ".join(sentences)
