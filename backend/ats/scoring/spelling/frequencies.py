"""Word frequencies and similar-word search, from the wordfreq lists.

Frequencies are on the Zipf scale: log10 of the occurrences per billion words.
"""

from collections import defaultdict
from collections.abc import Iterable
from itertools import chain, islice

import numpy as np
import wordfreq
from rapidfuzz import process
from rapidfuzz.distance import OSA

MAX_SUGGESTION_COUNT = 100_000
MAX_ZIPF = 9
BINS_PER_ZIPF = 100


def read_frequency_bins(language: str) -> list[list[str]]:
    """Return lists of casefolded words. List i has the Zipf frequency 9 - i / 100."""
    # wordfreq.get_frequency_list would cache the strings, about 300 MB for these languages.
    return wordfreq.read_cBpack(wordfreq.available_languages()[language])


class FrequencyTable:
    """Stores each word as a 64-bit hash, which takes a tenth of the memory of a dict."""

    def __init__(self, bins: list[list[str]]) -> None:
        hashes = np.fromiter(map(hash, chain.from_iterable(bins)), dtype=np.int64)
        bin_indexes = np.repeat(np.arange(len(bins), dtype=np.int16), list(map(len, bins)))
        order = hashes.argsort()
        self._hashes = hashes[order]
        self._bin_indexes = bin_indexes[order]

    def get_zipf(self, word: str) -> float:
        """Return the frequency of a casefolded word, or 0 if it is not listed."""
        word_hash = hash(word)
        index = int(self._hashes.searchsorted(word_hash))
        if index == len(self._hashes) or self._hashes.item(index) != word_hash:
            return 0
        return MAX_ZIPF - int(self._bin_indexes.item(index)) / BINS_PER_ZIPF


class SimilarWordIndex:
    """Groups words by length and by their first or last letters, which a typo rarely both hits."""

    def __init__(self, words_by_frequency: Iterable[str]) -> None:
        self._words_by_start: defaultdict[tuple[str, int], list[str]] = defaultdict(list)
        self._words_by_end: defaultdict[tuple[str, int], list[str]] = defaultdict(list)
        for word in islice(words_by_frequency, MAX_SUGGESTION_COUNT):
            self._words_by_start[word[:2], len(word)].append(word)
            self._words_by_end[word[-2:], len(word)].append(word)

    def find_similar_words(self, word: str, max_distance: int) -> dict[str, int]:
        """Return the other words within max_distance edits of word, with their distances."""
        choices: list[str] = []
        for length in range(len(word) - max_distance, len(word) + max_distance + 1):
            choices += self._words_by_start.get((word[:2], length), ())
            if abs(length - len(word)) <= 1:
                choices += self._words_by_end.get((word[-2:], length), ())
        matches = process.extract(
            word, choices, scorer=OSA.distance, score_cutoff=max_distance, limit=None
        )
        return {choice: int(distance) for choice, distance, _ in matches if distance > 0}
