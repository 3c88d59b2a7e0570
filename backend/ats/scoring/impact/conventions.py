"""How each language words an achievement: its action verbs, weak phrases and their position."""

import re
import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache

import regex

from ats.scoring.language_data import get_values, read_language_table

WORD = regex.compile(r"[\p{L}\p{M}\p{N}]+")
ARABIC_DIACRITICS = re.compile(r"[\u0640\u064b-\u065f]")


def split_words(text: str) -> list[str]:
    """Return the lowercase words of text, in the form that a PhraseList compares."""
    if not text.isascii():
        text = ARABIC_DIACRITICS.sub("", unicodedata.normalize("NFKC", text))
    return WORD.findall(text.lower())


class PhraseList:
    """Words and phrases, in which * stands for the rest of a word."""

    def __init__(self, phrases: Iterable[str], *, has_word_spacing: bool) -> None:
        normalized_phrases = {unicodedata.normalize("NFKC", phrase) for phrase in phrases}
        longest_first = sorted(normalized_phrases, key=lambda phrase: (-len(phrase), phrase))
        patterns = [re.escape(phrase).replace(r"\*", r"\S*") for phrase in longest_first]
        alternation = "|".join(patterns) or "(?!)"
        self._pattern = re.compile(
            rf"(?<!\S)(?:{alternation})(?!\S)" if has_word_spacing else alternation
        )

    def find_first(self, words: str) -> str | None:
        match = self._pattern.search(words)
        return match[0] if match else None

    def find_prefix(self, words: str) -> str | None:
        match = self._pattern.match(words)
        return match[0] if match else None

    def remove_all(self, words: str) -> str:
        return self._pattern.sub("", words)


@dataclass(frozen=True)
class Conventions:
    language: str
    has_word_spacing: bool
    # The verb is among this many first or last words; characters if not has_word_spacing.
    leading_word_count: int
    trailing_word_count: int
    max_word_count: int
    example_verbs: str
    ignored_prefixes: PhraseList
    action_verbs: PhraseList
    light_verbs: PhraseList  # Make a verb of any noun, so their repetition is no fault.
    non_verbs: PhraseList
    weak_phrases: PhraseList
    number_words: PhraseList

    @property
    def is_verb_final(self) -> bool:
        return self.leading_word_count == 0


@cache
def load_conventions(language: str) -> Conventions:
    table = read_language_table(language, "impact")
    has_word_spacing = table.get("has_word_spacing", True)

    def read_phrases(field_name: str) -> PhraseList:
        return PhraseList(get_values(table, field_name), has_word_spacing=has_word_spacing)

    verbs = get_values(table, "action_verbs")
    inflected_verbs = [
        verb + suffix
        for suffix in get_values(table, "verb_suffixes")
        for verb in verbs
        if "*" not in verb
    ]
    return Conventions(
        language=language,
        has_word_spacing=has_word_spacing,
        leading_word_count=table.get("leading_word_count", 0),
        trailing_word_count=table.get("trailing_word_count", 0),
        max_word_count=table["max_word_count"],
        example_verbs=table["example_verbs"],
        ignored_prefixes=read_phrases("ignored_prefixes"),
        action_verbs=PhraseList([*verbs, *inflected_verbs], has_word_spacing=has_word_spacing),
        light_verbs=read_phrases("light_verbs"),
        non_verbs=read_phrases("non_verbs"),
        weak_phrases=read_phrases("weak_phrases"),
        number_words=read_phrases("number_words"),
    )
