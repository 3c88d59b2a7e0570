"""Korean spelling. A written word is a chain of morphemes, and wordfreq lists only morphemes."""

import unicodedata
from functools import cache
from itertools import chain

from ats.scoring.language_data import read_language_table
from ats.scoring.spelling.frequencies import FrequencyTable, SimilarWordIndex, read_frequency_bins

# Nearly every syllable is listed alone, so only a frequent one counts as a morpheme.
MIN_SYLLABLE_ZIPF = 4.6
MIN_CORRECTION_ZIPF = 4.0
MAX_MORPHEME_LENGTH = 6


class KoreanSpellChecker:
    def __init__(self) -> None:
        bins = read_frequency_bins("ko")
        self._frequencies = FrequencyTable(bins)
        # NFD splits a syllable into its letters, so that one wrong key is one edit.
        self._similar_words = SimilarWordIndex(
            unicodedata.normalize("NFD", word) for word in chain.from_iterable(bins)
        )
        self._corrections: dict[str, str] = read_language_table("ko", "spelling")["corrections"]

    def contains(self, word: str) -> bool:
        has_listed_error = any(error in word for error in self._corrections)
        return not has_listed_error and self._is_morpheme_chain(word)

    def find_correction(self, word: str, *, may_be_name: bool) -> str | None:
        for error, correction in self._corrections.items():
            if error in word:
                return word.replace(error, correction)
        if may_be_name:
            return None
        for stem_length in range(min(len(word), MAX_MORPHEME_LENGTH), 1, -1):
            stem, ending = word[:stem_length], word[stem_length:]
            if self._is_morpheme_chain(ending) and (corrected_stem := self._correct_stem(stem)):
                return corrected_stem + ending
        return None

    def _is_morpheme_chain(self, word: str) -> bool:
        boundaries = [0]
        for end in range(1, len(word) + 1):
            if any(self._is_morpheme(word[start:end]) for start in reversed(boundaries)):
                boundaries.append(end)
        return boundaries[-1] == len(word)

    def _is_morpheme(self, text: str) -> bool:
        zipf = self._frequencies.get_zipf(text)
        return zipf >= MIN_SYLLABLE_ZIPF if len(text) == 1 else zipf > 0

    def _correct_stem(self, stem: str) -> str | None:
        letters = unicodedata.normalize("NFD", stem)
        similar_words = (
            unicodedata.normalize("NFC", word)
            for word in self._similar_words.find_similar_words(letters, max_distance=1)
        )
        candidates = [
            word
            for word in similar_words
            if len(word) == len(stem) and self._frequencies.get_zipf(word) >= MIN_CORRECTION_ZIPF
        ]
        return max(candidates, key=self._frequencies.get_zipf, default=None)


@cache
def load_korean_spell_checker() -> KoreanSpellChecker:
    return KoreanSpellChecker()
