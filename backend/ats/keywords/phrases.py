"""Search for known phrases in a text by their stems, in each language that the text uses."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from typing import Generic, NamedTuple, TypeVar

from ats.keywords.stemming import LATIN_ALGORITHMS, stem_tokens
from ats.keywords.tokenizer import (
    ARABIC,
    CYRILLIC,
    DEVANAGARI,
    HAN,
    HANGUL,
    HIRAGANA,
    KATAKANA,
    Tokens,
    tokenize,
)
from ats.language import SUPPORTED_LANGUAGES

Value = TypeVar("Value")

_SCRIPT_BY_LANGUAGE = {
    "ar": re.compile(f"[{ARABIC}]"),
    "hi": re.compile(f"[{DEVANAGARI}]"),
    "ja": re.compile(f"[{HIRAGANA}{KATAKANA}]"),
    "ko": re.compile(f"[{HANGUL}]"),
    "ru": re.compile(f"[{CYRILLIC}]"),
}
_HAN_CHARACTER = re.compile(f"[{HAN}]")


@dataclass(frozen=True)
class StemmedText:
    tokens: Tokens
    stems_by_language: dict[str, list[str]]  # English is always present, and first.


class Span(NamedTuple, Generic[Value]):
    """The word indexes start (inclusive) to end (exclusive), and what was found there."""

    start: int
    end: int
    value: Value


class PhraseTable(Generic[Value]):
    """A map from stem sequences to values. Every prefix of a sequence is also a key."""

    def __init__(self, entries: Iterable[tuple[list[str], Value]]) -> None:
        self._values: dict[str, tuple[Value, ...]] = {}
        for stems, value in entries:
            for length in range(1, len(stems)):
                self._values.setdefault(" ".join(stems[:length]), ())
            key = " ".join(stems)
            self._values[key] = (*self.get_values(key), value)

    def get_values(self, key: str) -> tuple[Value, ...]:
        return self._values.get(key, ())

    def find_spans(self, stems: list[str]) -> Iterator[Span[Value]]:
        """Yield every occurrence of every phrase, including overlapping ones."""
        values, stem_count = self._values, len(stems)
        for start, key in enumerate(stems):
            end = start + 1
            while key in values:
                for value in values[key]:
                    yield Span(start, end, value)
                if end == stem_count:
                    break
                key = f"{key} {stems[end]}"
                end += 1


def stem_text(text: str, language: str) -> StemmedText:
    """Tokenize text and stem it for English, for language and for each script that it uses."""
    tokens = tokenize(text)
    english_stems = stem_tokens(tokens, "en")
    stems_by_language = {"en": english_stems}
    # Short Spanish or Portuguese texts are often identified as a related, unsupported language.
    for latin_language in LATIN_ALGORITHMS:
        is_candidate = language == latin_language or language not in SUPPORTED_LANGUAGES
        if is_candidate and latin_language != "en":
            stems_by_language[latin_language] = stem_tokens(tokens, latin_language)
    for script_language in _detect_script_languages("".join(tokens.words), language):
        stems_by_language[script_language] = english_stems
    return StemmedText(tokens, stems_by_language)


def select_longest_spans(spans: Iterable[Span[Value]]) -> list[Span[Value]]:
    """Return spans in text order, without those inside another. The first of equal spans wins."""
    selected: list[Span[Value]] = []
    for span in sorted(spans, key=lambda span: (span.start, -span.end)):
        if not selected or span.end > selected[-1].end:
            selected.append(span)
    return selected


def collect_indexes(spans: Iterable[Span[Value]]) -> set[int]:
    return {index for span in spans for index in range(span.start, span.end)}


def _detect_script_languages(text: str, language: str) -> list[str]:
    if text.isascii():
        return []
    languages = [code for code, script in _SCRIPT_BY_LANGUAGE.items() if script.search(text)]
    if language in ("ja", "zh"):
        languages.append(language)
    elif "ja" not in languages and _HAN_CHARACTER.search(text):
        languages.append("zh")
    return languages
