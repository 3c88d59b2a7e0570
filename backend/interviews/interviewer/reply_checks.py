"""Enforcement of prompt rules that a model can break."""

from collections.abc import Iterable

import regex
from rapidfuzz import fuzz

from ai.errors import AiUnavailableError

DEFAULT_QUOTE_LENGTH = 60

_NON_WORD = regex.compile(r"\W+")
# One character of a script that has no spaces, or one word.
_TOKEN = regex.compile(r"[\p{Han}\p{Hiragana}\p{Katakana}]|[\w'’]+")


def find_verbatim_quote(quote: str, transcript: str) -> str:
    """Return the whole words of transcript that are closest to quote, or its opening words."""
    if quote and quote in transcript:
        return quote
    start, end = 0, DEFAULT_QUOTE_LENGTH
    if quote and (alignment := fuzz.partial_ratio_alignment(quote, transcript)):
        start, end = alignment.dest_start, alignment.dest_end
    tokens = [
        token
        for token in _TOKEN.finditer(transcript)
        if token.start() < end and token.end() > start
    ]
    return transcript[tokens[0].start() : tokens[-1].end()] if tokens else transcript[start:end]


def choose_new_question(candidates: Iterable[str], asked_questions: Iterable[str]) -> str:
    """Return the first candidate that was not asked, ignoring case and punctuation."""
    asked_keys = {_normalize_question(question) for question in asked_questions}
    for candidate in candidates:
        if candidate and _normalize_question(candidate) not in asked_keys:
            return candidate
    raise AiUnavailableError("every candidate question repeats an earlier question")


def _normalize_question(question: str) -> str:
    return _NON_WORD.sub("", question.casefold())
