"""How unlikely it is to type one word for another.

Costs are in Zipf units: a cost of 1 is offset by a word that is ten times as frequent. A wrong
accent, and a letter that is wrongly doubled or not doubled, cost nothing.
"""

import re
import unicodedata

from rapidfuzz.distance import OSA

TRANSPOSITION_COST = 0.4
VOWEL_COST = 0.7
OMISSION_COST = 0.7
OTHER_EDIT_COST = 1.4
FURTHER_EDIT_COST = 1.2
FIRST_LETTER_COST = 0.8
LAST_LETTER_COST = 0.5

ACCENTS = re.compile(r"[\u0300-\u036f\u0653-\u0655]")
DOUBLED_LETTER = re.compile(r"(.)(?=\1)")
VOWELS = re.compile(r"[aeiouyаеиоуыэюяьاويىةه\u0901\u0902\u093e-\u094d]")


def calculate_edit_cost(word: str, candidate: str) -> float:
    word, candidate = _remove_accents(word), _remove_accents(candidate)
    letters, candidate_letters = DOUBLED_LETTER.sub("", word), DOUBLED_LETTER.sub("", candidate)
    distance = OSA.distance(word, candidate)
    if sorted(word) == sorted(candidate):
        edit_cost = TRANSPOSITION_COST
    elif VOWELS.sub("", letters) == VOWELS.sub("", candidate_letters):
        edit_cost = VOWEL_COST
    elif len(candidate) - len(word) == distance:
        edit_cost = OMISSION_COST
    else:
        edit_cost = OTHER_EDIT_COST
    return (
        edit_cost * min(distance, OSA.distance(letters, candidate_letters))
        + FURTHER_EDIT_COST * max(0, distance - 1)
        + FIRST_LETTER_COST * (word[:1] != candidate[:1])
        + LAST_LETTER_COST * (word[-1:] != candidate[-1:])
    )


def _remove_accents(word: str) -> str:
    return word if word.isascii() else ACCENTS.sub("", unicodedata.normalize("NFD", word))
