"""Search for known phrases in a text by their stems, in each language that the text uses."""

import re
from collections.abc import Container, Iterable, Iterator
from dataclasses import dataclass
from itertools import chain, compress, count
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
    """A trie from stem sequences to values."""

    __slots__ = ("children", "values")

    def __init__(self, entries: Iterable[tuple[list[str], Value]] = ()) -> None:
        self.children: dict[str, PhraseTable[Value]] = {}
        self.values: tuple[Value, ...] = ()
        for stems, value in entries:
            node = self
            for stem in stems:
                if stem not in node.children:
                    node.children[stem] = PhraseTable()
                node = node.children[stem]
            node.values += (value,)

    def get_word_values(self, stem: str) -> tuple[Value, ...]:
        return self.children[stem].values if stem in self.children else ()

    def find_spans(self, stems: list[str]) -> Iterator[Span[Value]]:
        """Yield every occurrence of every phrase, including overlapping ones."""
        terminated_stems = [*stems, "\n"]  # No stem is a newline, so each walk ends in the list.
        for start in find_indexes(stems, self.children):
            children, end = self.children, start
            while (stem := terminated_stems[end]) in children:
                node = children[stem]
                children, end = node.children, end + 1
                for value in node.values:
                    yield Span(start, end, value)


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
    english_stems = stem_tokens(tokens, "en")
    stems_by_language = {"en": english_stems}
    # Short Spanish or Portuguese texts are often identified as a related, unsupported language.
    for latin_language in LATIN_ALGORITHMS:
        is_candidate = language == latin_language or language not in SUPPORTED_LANGUAGES
        if is_candidate and latin_language != "en":
            stems_by_language[latin_language] = stem_tokens(tokens, latin_language)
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
