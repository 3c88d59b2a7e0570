"""Decides whether a word that the dictionary lacks is a typo, and of which word.

CVs are full of names and jargon, so absence from the dictionary is not enough: a similar word
must also be more frequent than the word itself, by its edit cost and a margin in Zipf units.
"""

from dataclasses import dataclass

from rapidfuzz.distance import OSA

from ats.keywords import get_catalog_words
from ats.scoring.spelling.dictionary import Dictionary
from ats.scoring.spelling.edit_cost import calculate_edit_cost


@dataclass(frozen=True)
class Thresholds:
    min_margin: float
    cost_factor: float
    max_edit_count: int


PLAIN_WORD_THRESHOLDS = Thresholds(min_margin=0.9, cost_factor=1, max_edit_count=3)
DERIVED_WORD_THRESHOLDS = Thresholds(min_margin=1.5, cost_factor=2.5, max_edit_count=1)
NAME_THRESHOLDS = Thresholds(min_margin=2.2, cost_factor=1, max_edit_count=1)

MIN_LENGTH_BY_EDIT_COUNT = {1: 0, 2: 6, 3: 9}
MIN_ZIPF_DIFFERENCE = 0.9
# A short word resembles another by chance far more often than a long one.
REFERENCE_LENGTH = 6
MARGIN_PER_LETTER = 0.4
MIN_SEPARATED_LENGTH = 4
MIN_NAME_LENGTH = 7
MIN_TRANSPOSED_NAME_LENGTH = 5
MIN_NAME_CORRECTION_ZIPF = 4.3
MIN_NOUN_CORRECTION_ZIPF = 3.3


def find_correction(word: str, dictionary: Dictionary, *, may_be_name: bool) -> str | None:
    """Return the correction of a lowercase word that dictionary lacks, or None to accept it."""
    if (may_be_name and len(word) < MIN_TRANSPOSED_NAME_LENGTH) or dictionary.is_compound(word):
        return None
    thresholds = _select_thresholds(word, dictionary, may_be_name=may_be_name)
    candidates = _rank_candidates(word.casefold(), dictionary, thresholds)
    has_close_candidate = any(OSA.distance(word, candidate) == 1 for candidate in candidates)
    if not (may_be_name or has_close_candidate) and (words := _insert_space(word, dictionary)):
        return words
    for candidate in candidates:
        form = dictionary.find_listed_form(candidate)
        if form and form[0].isupper() and not dictionary.has_capitalized_nouns:
            if may_be_name:
                return None  # It resembles a name, as "Jonson" does.
            continue
        if may_be_name and (form is None or _is_plausible_name(word, form, dictionary)):
            return None
        if form or candidate in dictionary.common_words:
            return form.lower() if form else candidate
    return _correct_compound_tail(word, dictionary)


def _select_thresholds(word: str, dictionary: Dictionary, *, may_be_name: bool) -> Thresholds:
    if dictionary.is_derived(word):
        return DERIVED_WORD_THRESHOLDS
    return NAME_THRESHOLDS if may_be_name else PLAIN_WORD_THRESHOLDS


def _rank_candidates(word: str, dictionary: Dictionary, thresholds: Thresholds) -> list[str]:
    """Return the words that pass thresholds, likeliest first."""
    max_edit_count = min(
        thresholds.max_edit_count,
        dictionary.max_edit_count,
        max(count for count, length in MIN_LENGTH_BY_EDIT_COUNT.items() if len(word) >= length),
    )
    candidates = dictionary.similar_words.find_similar_words(word, max_edit_count)
    if dictionary.is_variant(word, candidates):
        return []
    word_zipf = dictionary.get_zipf(word)
    scores = {
        candidate: zipf - thresholds.cost_factor * calculate_edit_cost(word, candidate)
        for candidate in candidates
        if (zipf := dictionary.get_zipf(candidate)) >= word_zipf + MIN_ZIPF_DIFFERENCE
    }
    length_bonus = MARGIN_PER_LETTER * (len(word) - REFERENCE_LENGTH)
    min_score = max(word_zipf, dictionary.unlisted_word_zipf) + thresholds.min_margin - length_bonus
    ranking = sorted(scores, key=lambda candidate: -scores[candidate])
    return [candidate for candidate in ranking if scores[candidate] >= min_score]


def _is_plausible_name(word: str, correction: str, dictionary: Dictionary) -> bool:
    """Tell "Analytix" from "Managment", which is a usual word of a CV with a typo inside it."""
    correction = correction.lower()
    min_zipf = (
        MIN_NOUN_CORRECTION_ZIPF if dictionary.has_capitalized_nouns else MIN_NAME_CORRECTION_ZIPF
    )
    return (
        (word[0], word[-1]) != (correction[0], correction[-1])
        or (len(word) < MIN_NAME_LENGTH and sorted(word) != sorted(correction))
        or (dictionary.get_zipf(correction) < min_zipf and correction not in get_catalog_words())
    )


def _insert_space(word: str, dictionary: Dictionary) -> str | None:
    """Separate a function word from a common word: "toimplement", "completedthe"."""
    for function_word in dictionary.function_words:
        if (rest := word.removeprefix(function_word)) in dictionary.common_words:
            return f"{function_word} {rest}" if len(rest) >= MIN_SEPARATED_LENGTH else None
        if (rest := word.removesuffix(function_word)) in dictionary.common_words:
            return f"{rest} {function_word}" if len(rest) >= MIN_SEPARATED_LENGTH else None
    return None


def _correct_compound_tail(word: str, dictionary: Dictionary) -> str | None:
    """Correct the last part of a compound that is too rare to be listed."""
    if dictionary.get_zipf(word) > 0:
        return None
    for head, tail in dictionary.split_compound(word):
        if correction := find_correction(tail, dictionary, may_be_name=True):
            return head + correction
    return None
