"""Decides whether a word that the dictionary lacks is a typo, and of which word.

CVs are full of names and jargon, so absence from the dictionary is not enough: a similar word
must also be much more frequent than the word itself.
"""

import re
import unicodedata

from ats.scoring.spelling.dictionary import Dictionary

MIN_LENGTH_FOR_TWO_EDITS = 6
# Costs and margins are in Zipf units: a cost of 1 needs a word that is ten times as frequent.
ACCENT_OR_DOUBLING_COST = 0.0
TRANSPOSITION_COST = 0.4
VOWEL_COST = 0.7
OMISSION_COST = 0.7
OTHER_EDIT_COST = 1.4
FIRST_LETTER_COST = 0.8
MIN_MARGIN = 0.9
MIN_DERIVED_WORD_MARGIN = 2.6
MIN_NAME_MARGIN = 1.6
MIN_NAME_LENGTH = 7
MIN_NAME_CORRECTION_ZIPF = 3.5

ACCENTS = re.compile(r"[\u0300-\u036f\u0653-\u0655]")
DOUBLED_LETTER = re.compile(r"(.)(?=\1)")
VOWELS = re.compile(r"[aeiouyаеиоуыэюяьاويىةه\u0901\u0902\u093e-\u094d]")


def find_correction(word: str, dictionary: Dictionary, *, may_be_name: bool) -> str | None:
    """Return the correction of a lowercase word that dictionary lacks, or None to accept it."""
    if may_be_name and len(word) < MIN_NAME_LENGTH:
        return None
    if dictionary.is_compound(word):
        return None
    min_margin = MIN_NAME_MARGIN if may_be_name else MIN_MARGIN
    if dictionary.is_derived(word):
        min_margin = MIN_DERIVED_WORD_MARGIN
    candidates = _rank_candidates(word.casefold(), dictionary, min_margin)
    for candidate in candidates:
        form = dictionary.find_listed_form(candidate)
        if may_be_name and not _is_typo_rather_than_name(word, form, dictionary):
            return None
        if form or candidate in dictionary.common_words:
            return form.lower() if form else candidate
    return None if may_be_name else _correct_compound_tail(word, dictionary)


def _rank_candidates(word: str, dictionary: Dictionary, min_margin: float) -> list[str]:
    """Return the words that are likelier than word by min_margin, likeliest first."""
    max_distance = 2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1
    distances = dictionary.similar_words.find_similar_words(word, max_distance)
    min_score = dictionary.get_zipf(word) + min_margin
    scores = {}
    for candidate, distance in distances.items():
        zipf = dictionary.get_zipf(candidate)
        if dictionary.is_variant(word, candidate):
            return []
        if zipf >= min_score:
            scores[candidate] = zipf - _calculate_edit_cost(word, candidate, distance)
    ranking = sorted(scores, key=lambda candidate: -scores[candidate])
    return [candidate for candidate in ranking if scores[candidate] >= min_score]


def _calculate_edit_cost(word: str, candidate: str, distance: int) -> float:
    """Return how unlikely it is to type word for candidate."""
    word, candidate = _remove_accents(word), _remove_accents(candidate)
    letters, candidate_letters = DOUBLED_LETTER.sub("", word), DOUBLED_LETTER.sub("", candidate)
    if letters == candidate_letters:
        return ACCENT_OR_DOUBLING_COST
    if sorted(word) == sorted(candidate):
        edit_cost = TRANSPOSITION_COST
    elif VOWELS.sub("", letters) == VOWELS.sub("", candidate_letters):
        edit_cost = VOWEL_COST
    elif len(candidate) - len(word) == distance:
        edit_cost = OMISSION_COST
    else:
        edit_cost = OTHER_EDIT_COST
    return (
        edit_cost * distance
        + OTHER_EDIT_COST * (distance - 1)
        + FIRST_LETTER_COST * (word[:1] != candidate[:1])
    )


def _remove_accents(word: str) -> str:
    return word if word.isascii() else ACCENTS.sub("", unicodedata.normalize("NFD", word))


def _is_typo_rather_than_name(word: str, form: str | None, dictionary: Dictionary) -> bool:
    """Accept "Managment". A brand changes the start or end of a word: "Analytix", "Xpertise"."""
    if form is None or not (form.islower() or dictionary.has_capitalized_nouns):
        return False
    has_same_ends = word[0] == form[0].lower() and word[-1] == form[-1]
    return has_same_ends and dictionary.get_zipf(form) >= MIN_NAME_CORRECTION_ZIPF


def _correct_compound_tail(word: str, dictionary: Dictionary) -> str | None:
    """Correct the last part of a compound that is too rare to be listed."""
    if dictionary.get_zipf(word) > 0:
        return None
    for head, tail in dictionary.split_compound(word):
        if correction := find_correction(tail, dictionary, may_be_name=True):
            return head + correction
    return None
