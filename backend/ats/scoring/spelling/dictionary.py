"""The words of one language: a list of inflected forms, frequencies and word formation."""

from collections.abc import Iterator
from itertools import chain

import Stemmer
from simplemma.strategies.dictionaries import StreamDictionaryFactory

from ats.scoring.language_data import get_values, read_language_table
from ats.scoring.spelling.frequencies import (
    BINS_PER_ZIPF,
    MAX_ZIPF,
    FrequencyTable,
    SimilarWordIndex,
    read_frequency_bins,
)

# The frequency lists come from the web and include typos, but hardly any that is this frequent.
COMMON_WORD_ZIPF = 3.5
MIN_STEM_ZIPF = 3.0
MIN_STEM_LENGTH = 4
MAX_COMPOUND_PART_COUNT = 3


class Dictionary:
    """Every method takes a lowercase word."""

    def __init__(self, language: str) -> None:
        table = read_language_table(language, "spelling")
        self.has_capitalized_nouns: bool = table.get("has_capitalized_nouns", False)
        self.max_edit_count: int = table.get("max_edit_count", 1)
        self.unlisted_word_zipf: float = table.get("unlisted_word_zipf", 0)
        self.function_words = get_values(table, "function_words")
        self._min_trusted_zipf: float = table.get("min_trusted_zipf", COMMON_WORD_ZIPF)
        self._stemmer_name: str | None = table.get("stemmer")
        self._prefixes = get_values(table, "prefixes")
        self._suffixes = get_values(table, "suffixes")
        self._compound_links = get_values(table, "compound_links")
        self._variants: dict[str, str] = table.get("variants", {})
        self._lemma_by_form = StreamDictionaryFactory().get_dictionary(language)

        bins = read_frequency_bins(language)
        common_bin_count = int((MAX_ZIPF - COMMON_WORD_ZIPF) * BINS_PER_ZIPF)
        self.common_words = frozenset(
            chain(*bins[:common_bin_count], get_values(table, "accepted_words"))
        )
        self.similar_words = SimilarWordIndex(chain.from_iterable(bins))
        self._frequencies = FrequencyTable(bins)

    def get_zipf(self, word: str) -> float:
        return self._frequencies.get_zipf(word.casefold())

    def contains(self, word: str) -> bool:
        return (
            word in self.common_words
            or self.get_zipf(word) >= self._min_trusted_zipf
            or self.find_listed_form(word) is not None
        )

    def find_listed_form(self, word: str) -> str | None:
        """Return word as the list of inflected forms writes it, such as "Straße" for "strasse"."""
        head, double_s, tail = word.rpartition("ss")
        spellings = [word]
        if double_s and self.has_capitalized_nouns:
            spellings += [f"{head}ß{tail}", word.replace("ss", "ß", 1)]
        forms = (form for spelling in spellings for form in (spelling, spelling.capitalize()))
        return next((form for form in forms if self._lemma_by_form.get(form)), None)

    def is_variant(self, word: str, other_words: list[str]) -> bool:
        """Return whether word is a regional spelling or an inflection of one of other_words."""
        key, *other_keys = self._create_variant_keys([word, *other_words])
        return any(
            other_key == key and self.contains(other_word)
            for other_key, other_word in zip(other_keys, other_words, strict=True)
        )

    def is_derived(self, word: str) -> bool:
        """Return whether word is a known stem with a productive prefix, suffix or both."""
        rests = {word.removeprefix(prefix) for prefix in ("", *self._prefixes)}
        stems = {rest.removesuffix(suffix) for rest in rests for suffix in ("", *self._suffixes)}
        return any(self._is_stem(stem) for stem in stems - {word})

    def is_compound(self, word: str, part_count: int = MAX_COMPOUND_PART_COUNT) -> bool:
        return any(
            self.contains(tail) or (part_count > 2 and self.is_compound(tail, part_count - 1))
            for _, tail in self.split_compound(word)
        )

    def split_compound(self, word: str) -> Iterator[tuple[str, str]]:
        """Yield each (head, tail) whose head can start a compound, longest head first."""
        if not self._compound_links:
            return
        for index in range(len(word) - MIN_STEM_LENGTH, MIN_STEM_LENGTH - 1, -1):
            head = word[:index]
            stems = {head.removesuffix(link) for link in ("", *self._compound_links)}
            if any(self._is_stem(stem) for stem in stems):
                yield head, word[index:]

    def _create_variant_keys(self, words: list[str]) -> list[str]:
        for variant, standard in self._variants.items():
            words = [word.replace(variant, standard) for word in words]
        if self._stemmer_name:
            # A Stemmer is not thread-safe, so it is not shared.
            words = Stemmer.Stemmer(self._stemmer_name).stemWords(words)
        return words

    def _is_stem(self, word: str) -> bool:
        return (
            len(word) >= MIN_STEM_LENGTH
            and self.get_zipf(word) >= MIN_STEM_ZIPF
            and self.contains(word)
        )
