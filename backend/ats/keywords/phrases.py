"""Search for known phrases in a text by their stems, in each language that the text uses."""

import re
from collections.abc import Container, Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import chain, compress, count
from operator import itemgetter
from typing import Generic, NamedTuple, TypeVar

from ahocorasick_rs import BytesAhoCorasick

from ats.keywords.stemming import LATIN_ALGORITHMS, join_stems, stem_tokens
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
    stems_by_language: dict[str, str]  # See join_stems. English is always present, and first.


class Span(NamedTuple, Generic[Value]):
    """The word indexes start (inclusive) to end (exclusive), and what was found there."""

    start: int
    end: int
    value: Value


class PhraseTable(Generic[Value]):
    """A searchable map from phrases to values. Phrases and texts come from join_stems."""

    def __init__(self, entries: Iterable[tuple[str, Value]]) -> None:
        self._values_by_phrase: dict[str, list[Value]] = {}
        for phrase, value in entries:
            self._values_by_phrase.setdefault(phrase, []).append(value)
        self._phrases = list(self._values_by_phrase)
        self._automaton = BytesAhoCorasick(phrase.encode() for phrase in self._phrases)

    def get_word_values(self, stem: str) -> Sequence[Value]:
        return self._values_by_phrase.get(join_stems([stem]), ())

    def find_spans(self, text: str) -> Iterator[Span[Value]]:
        """Yield every occurrence of every phrase in text order, including overlapping ones."""
        encoded_text = text.encode()
        matches = self._automaton.find_matches_as_indexes(encoded_text, overlapping=True)
        start = previous_offset = 0
        for phrase_index, offset, _ in sorted(matches, key=itemgetter(1)):
            # The index of a word is the number of spaces before its own leading space.
            start += encoded_text.count(b" ", previous_offset, offset)
            previous_offset = offset
            phrase = self._phrases[phrase_index]
            for value in self._values_by_phrase[phrase]:
                yield Span(start, start + phrase.count(" ") - 1, value)


def find_indexes(values: list[Value], targets: Container[Value]) -> Iterator[int]:
    """Yield the index of each value in targets. Twice as fast as a comprehension."""
    return compress(count(), map(targets.__contains__, values))


def find_word_indexes(tokens: Tokens, words: frozenset[str]) -> Iterable[int]:
    """Return the index of each of the normalized words, with no scan if none occurs."""
    targets = words & tokens.distinct_words
    return find_indexes(tokens.normalized_words, targets) if targets else ()


def stem_text(text: str, language: str) -> StemmedText:
    """Tokenize text and stem it for English, for language and for each script that it uses."""
    tokens = tokenize(text)
    english_stems = join_stems(stem_tokens(tokens, "en"))
    stems_by_language = {"en": english_stems}
    # Short Spanish or Portuguese texts are often identified as a related, unsupported language.
    for latin_language in LATIN_ALGORITHMS:
        is_candidate = language == latin_language or language not in SUPPORTED_LANGUAGES
        if is_candidate and latin_language != "en":
            stems_by_language[latin_language] = join_stems(stem_tokens(tokens, latin_language))
    for script_language in _detect_script_languages("".join(tokens.distinct_words), language):
        stems_by_language[script_language] = english_stems
    return StemmedText(tokens, stems_by_language)


def select_longest_spans(
    spans: Iterable[Span[Value]], *, allows_overlap: bool = True
) -> list[Span[Value]]:
    """Return spans in text order, without those inside another. The first of equal spans wins."""
    selected: list[Span[Value]] = []
    previous_end = 0
    for span in sorted(spans, key=lambda span: (span.start, -span.end)):
        if span.start >= previous_end or (allows_overlap and span.end > previous_end):
            selected.append(span)
            previous_end = span.end
    return selected


def collect_indexes(spans: Iterable[Span[Value]]) -> set[int]:
    return set(chain.from_iterable(range(start, end) for start, end, _ in spans))


def _detect_script_languages(text: str, language: str) -> list[str]:
    if text.isascii():
        return []
    languages = [code for code, script in _SCRIPT_BY_LANGUAGE.items() if script.search(text)]
    if _HAN_CHARACTER.search(text):
        languages.append("ja" if language == "ja" else "zh")
    return languages
