"""The English dictionary, in American and British spelling."""

import re
from functools import cache

from spellchecker import SpellChecker

from ats.scoring.language_data import read_language_table
from ats.scoring.spelling.dictionary import Dictionary

MIN_ATTESTED_ZIPF = 1.3
REGULAR_PLURAL_SUFFIX = re.compile(r"(?<![osxyz])(?<![cs]h)s$")
VERB_SUFFIX = re.compile(r"(?<=[a-z]{3}[^aeiouy]{2})(?:ed|ing)$")
ISE_SUFFIX = re.compile(r"(?<!pr)is(?=(?:e[dsr]?|ers|ing|ations?)$)")


class EnglishDictionary(Dictionary):
    """simplemma lists frequent errors, such as "occured", so pyspellchecker's list comes first.

    That list is American. simplemma adds only names and British spellings.
    """

    def __init__(self) -> None:
        super().__init__("en")
        table = read_language_table("en", "spelling")
        self._american_by_british: dict[str, str] = table["american_by_british"]
        self._american_words = frozenset(SpellChecker(language="en").word_frequency.words())

    def contains(self, word: str) -> bool:
        return (
            word in self._american_words
            or super().contains(word)
            or self._is_rare_plural(word)
            or self._is_rare_ise_spelling(word)
        )

    def is_derived(self, word: str) -> bool:
        """Jargon also makes a verb of a rare noun: "precepted"."""
        stem = VERB_SUFFIX.sub("", word)
        return (stem != word and stem in self._american_words) or super().is_derived(word)

    def find_listed_form(self, word: str) -> str | None:
        form = super().find_listed_form(word)
        if word in self._american_words:
            return form or word
        is_name = form is not None and not form.islower()
        return form if is_name or self._has_american_spelling(word) else None

    def is_regular_verb(self, word: str) -> bool:
        """Return whether the dictionary has a regular past tense of word."""
        past_forms = [f"{word}d"] if word.endswith("e") else [f"{word}ed", f"{word}{word[-1]}ed"]
        return not self._american_words.isdisjoint(past_forms)

    def _has_american_spelling(self, word: str) -> bool:
        return any(
            american.join(word.rsplit(british, 1)) in self._american_words
            for british, american in self._american_by_british.items()
        )

    def _is_rare_plural(self, word: str) -> bool:
        if word.endswith("ies"):
            singular = word.removesuffix("ies") + "y"
        else:
            singular = REGULAR_PLURAL_SUFFIX.sub("", word)
        return self.get_zipf(word) >= MIN_ATTESTED_ZIPF and bool(self.find_listed_form(singular))

    def _is_rare_ise_spelling(self, word: str) -> bool:
        american_word = ISE_SUFFIX.sub("iz", word)
        return american_word != word and self.get_zipf(american_word) >= MIN_ATTESTED_ZIPF


@cache
def load_english_dictionary() -> EnglishDictionary:
    return EnglishDictionary()
