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
MAX_MATCH_COUNT = 60
MAX_ZIPF = 9
BINS_PER_ZIPF = 100


def read_frequency_bins(language: str) -> list[list[str]]:
    """Return lists of casefolded words. List i has the Zipf frequency 9 - i / 100."""
    # wordfreq.get_frequency_list would cache the strings, about 300 MB for these languages.
    return wordfreq.read_cBpack(wordfreq.available_languages()[language])


def convert_bin_to_zipf(bin_index: int) -> float:
    return MAX_ZIPF - bin_index / BINS_PER_ZIPF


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
        return convert_bin_to_zipf(self._bin_indexes.item(index))


class SimilarWordIndex:
    """Groups words by length and by their first or last letters, which a typo rarely both hits."""

    def __init__(self, words_by_frequency: Iterable[str]) -> None:
        words_by_start: defaultdict[tuple[str, int], list[str]] = defaultdict(list)
        words_by_end: defaultdict[tuple[str, int], list[str]] = defaultdict(list)
        for word in islice(words_by_frequency, MAX_SUGGESTION_COUNT):
            length = len(word)
            key_length = _get_key_length(length)
            words_by_start[word[:key_length], length].append(word)
            words_by_end[word[-key_length:], length].append(word)
        # One string per group takes far less memory than one per word.
        self._words_by_start = {key: " ".join(words) for key, words in words_by_start.items()}
        self._words_by_end = {key: " ".join(words) for key, words in words_by_end.items()}

    def find_similar_words(self, word: str, max_distance: int) -> list[str]:
        """Return the closest other words within max_distance edits of word."""
        choices: list[str] = []
        for length in range(len(word) - max_distance, len(word) + max_distance + 1):
            key_length = _get_key_length(length)
            choices += self._words_by_start.get((word[:key_length], length), "").split()
            if abs(length - len(word)) <= 1:
                choices += self._words_by_end.get((word[-key_length:], length), "").split()
        matches = process.extract(
            word, choices, scorer=OSA.distance, score_cutoff=max_distance, limit=MAX_MATCH_COUNT
        )
        return list(dict.fromkeys(choice for choice, _, _ in matches if choice != word))


def _get_key_length(word_length: int) -> int:
    """Return a length for which one transposition cannot change both keys of a word."""
    return 2 if word_length >= 5 else 1
