"""Finds the misspelled words of one CV."""

from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache

import regex

from ats.keywords import get_catalog_words
from ats.scoring.spelling.corrections import find_correction
from ats.scoring.spelling.dictionary import Dictionary
from ats.scoring.spelling.english import load_english_dictionary
from ats.scoring.spelling.korean import load_korean_spell_checker
from ats.scoring.spelling.words import Passage, Word, iterate_words
from ats.word_count import count_words

HANGUL = regex.compile(r"\p{Hangul}")
SCRIPT_BY_LANGUAGE = {
    # An accented word in English is a foreign name or a loanword, such as "résumé".
    "en": regex.compile(r"[a-z]+$"),
    **dict.fromkeys(("es", "fr", "de", "pt"), regex.compile(r"\p{Latin}")),
    "ru": regex.compile(r"\p{Cyrillic}"),
    "ar": regex.compile(r"\p{Arabic}"),
    "hi": regex.compile(r"\p{Devanagari}"),
}
MIN_WORD_LENGTH = 3
# A passage with this many unknown words, making up this share, is in another language.
MIN_FOREIGN_WORD_COUNT = 5
MIN_FOREIGN_WORD_SHARE = 0.4
# These bound the time for a CV of unknown words. A real CV has a few dozen.
MAX_UNKNOWN_WORD_COUNT = 300
MAX_SEARCH_COUNT = 150


@cache
def load_dictionary(language: str) -> Dictionary:
    return load_english_dictionary() if language == "en" else Dictionary(language)


@dataclass(frozen=True)
class Misspelling:
    word: Word
    correction: str


class SpellChecker:
    """Checks the passages of one CV, and looks each distinct word up once."""

    def __init__(self, language: str, accepted_words: set[str]) -> None:
        self._language = language
        self._known_words = set(accepted_words)
        # English terms are correct in a CV of any language.
        languages = [code for code in dict.fromkeys((language, "en")) if code in SCRIPT_BY_LANGUAGE]
        self._dictionaries = {code: load_dictionary(code) for code in languages}
        self._common_words = self._dictionaries[languages[0]].common_words
        self._unknown_words: set[str] = set()
        self._corrections: dict[tuple[str, bool], str | None] = {}

    def find_misspellings(self, passage: Passage) -> Iterator[Misspelling]:
        unknown_words = list(self._iterate_unknown_words(passage))
        if _is_foreign(passage, len(unknown_words)):
            return
        for word in unknown_words:
            key = (word.normalized, word.may_be_name)
            if key not in self._corrections and len(self._corrections) < MAX_SEARCH_COUNT:
                self._corrections[key] = self._find_correction(word)
            if correction := self._corrections.get(key):
                is_capitalized = word.text[0].isupper()
                yield Misspelling(word, correction.capitalize() if is_capitalized else correction)

    def _iterate_unknown_words(self, passage: Passage) -> Iterator[Word]:
        for word in iterate_words(passage, self._common_words):
            if len(self._unknown_words) >= MAX_UNKNOWN_WORD_COUNT:
                return
            if not self._is_known(word.normalized):
                yield word

    def _is_known(self, word: str) -> bool:
        if word not in self._known_words and word not in self._unknown_words:
            words = self._known_words if self._look_up_word(word) else self._unknown_words
            words.add(word)
        return word in self._known_words

    def _look_up_word(self, word: str) -> bool:
        if word.casefold() in get_catalog_words():
            return True
        if self._is_korean(word):
            return load_korean_spell_checker().contains(word)
        dictionaries = self._list_dictionaries(word)
        if len(word) < MIN_WORD_LENGTH or not dictionaries:
            return True
        return any(dictionary.contains(word) for dictionary in dictionaries)

    def _find_correction(self, word: Word) -> str | None:
        if self._is_korean(word.normalized):
            checker = load_korean_spell_checker()
            return checker.find_correction(word.normalized, may_be_name=word.may_be_name)
        dictionary = self._list_dictionaries(word.normalized)[0]
        return find_correction(word.normalized, dictionary, may_be_name=word.may_be_name)

    def _is_korean(self, word: str) -> bool:
        return self._language == "ko" and HANGUL.match(word) is not None

    def _list_dictionaries(self, word: str) -> list[Dictionary]:
        return [
            dictionary
            for language, dictionary in self._dictionaries.items()
            if SCRIPT_BY_LANGUAGE[language].match(word)
        ]


def _is_foreign(passage: Passage, unknown_word_count: int) -> bool:
    return (
        unknown_word_count >= MIN_FOREIGN_WORD_COUNT
        and unknown_word_count >= MIN_FOREIGN_WORD_SHARE * count_words(passage.text)
    )
