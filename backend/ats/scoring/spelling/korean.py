"""Korean spelling. A written word is a chain of morphemes, and wordfreq lists only morphemes."""

import unicodedata
from functools import cache

from ats.scoring.language_data import read_language_table
from ats.scoring.spelling.frequencies import (
    SimilarWordIndex,
    convert_bin_to_zipf,
    read_frequency_bins,
)

# Nearly every syllable is listed alone, so only a frequent one counts as a morpheme.
MIN_SYLLABLE_ZIPF = 4.6
MIN_CORRECTION_ZIPF = 4.2
MAX_MORPHEME_LENGTH = 6
MAX_WORD_LENGTH = 10
# Verb endings that are written as the final consonant of the stem's last syllable: ㄴ ㄹ ㅁ ㅂ ㅆ.
FUSED_ENDINGS = "\u11ab\u11af\u11b7\u11b8\u11bb"


class KoreanSpellChecker:
    def __init__(self) -> None:
        bins = read_frequency_bins("ko")
        self._zipf_by_morpheme = {
            word: convert_bin_to_zipf(index) for index, words in enumerate(bins) for word in words
        }
        # NFD splits a syllable into its letters, so that one wrong key is one edit.
        self._similar_words = SimilarWordIndex(
            unicodedata.normalize("NFD", word) for word in self._zipf_by_morpheme
        )
        self._corrections: dict[str, str] = read_language_table("ko", "spelling")["corrections"]

    def contains(self, word: str) -> bool:
        has_listed_error = any(error in word for error in self._corrections)
        return not has_listed_error and self._is_morpheme_chain(word)

    def find_correction(self, word: str, *, may_be_name: bool) -> str | None:
        for error, correction in self._corrections.items():
            if error in word:
                return word.replace(error, correction)
        if may_be_name or len(word) > MAX_WORD_LENGTH:
            return None
        for length in range(min(len(word), MAX_MORPHEME_LENGTH), 1, -1):
            for start in range(len(word) - length + 1):
                head, stem, tail = (
                    word[:start],
                    word[start : start + length],
                    word[start + length :],
                )
                is_rest_valid = self._is_morpheme_chain(head) and self._is_morpheme_chain(tail)
                if is_rest_valid and (corrected_stem := self._correct_stem(stem)):
                    return head + corrected_stem + tail
        return None

    def _is_morpheme_chain(self, word: str) -> bool:
        boundaries = [0]
        for end in range(1, len(word) + 1):
            if any(
                self._is_morpheme(word[start:end]) for start in boundaries[-MAX_MORPHEME_LENGTH:]
            ):
                boundaries.append(end)
        return boundaries[-1] == len(word)

    def _is_morpheme(self, text: str) -> bool:
        if len(text) == 1:
            return self._zipf_by_morpheme.get(text, 0) >= MIN_SYLLABLE_ZIPF
        letters = unicodedata.normalize("NFD", text).rstrip(FUSED_ENDINGS)
        stem = unicodedata.normalize("NFC", letters)
        return text in self._zipf_by_morpheme or stem in self._zipf_by_morpheme

    def _correct_stem(self, stem: str) -> str | None:
        letters = unicodedata.normalize("NFD", stem)
        similar_words = (
            unicodedata.normalize("NFC", word)
            for word in self._similar_words.find_similar_words(letters, max_distance=1)
            if word[0] == letters[0]
        )
        candidates = [
            word
            for word in similar_words
            if len(word) == len(stem) and self._zipf_by_morpheme.get(word, 0) >= MIN_CORRECTION_ZIPF
        ]
        return max(candidates, key=lambda word: self._zipf_by_morpheme[word], default=None)


@cache
def load_korean_spell_checker() -> KoreanSpellChecker:
    return KoreanSpellChecker()
