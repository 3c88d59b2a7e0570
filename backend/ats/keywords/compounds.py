"""Skills inside German compound words."""

import re
from collections.abc import Iterator
from functools import lru_cache

from ats.keywords.labels import Label, Mention, load_label_table
from ats.keywords.phrases import Span
from ats.keywords.stemming import stem_word
from ats.keywords.tokenizer import WORD_CACHE_SIZE, Tokens
from ats.keywords.types import SkillKind

COMPOUND_LENGTHS = range(11, 50)
MIN_MODIFIER_LENGTH = 4
MIN_HEAD_LENGTH = 9

_CONJUNCTIONS = ("und", "oder", "sowie", "and")  # The tokenizer normalizes "&" to "and".
_GENERIC_HEAD = re.compile(
    r"(?:grund|fach|sprach)?"
    r"(?:kenntnis|erfahrung|kompetenz|fahigkeit|wissen|bereich|umfeld|aufgabe|tatigkeit|prozess"
    r"|methode|geschick|starke|talent|entwickler|entwicklung|programmierung)(?:s?en?|n|in)?$"
)


def find_compound_spans(tokens: Tokens) -> Iterator[Mention]:
    for index, word in enumerate(tokens.normalized_words):
        if tokens.separators[index + 1] == "- ":
            label = _find_elided_label(tokens, index)
        else:
            label = _find_compound_label(word) if len(word) in COMPOUND_LENGTHS else None
        if label:
            yield Span(index, index + 1, label)


def _find_elided_label(tokens: Tokens, index: int) -> Label | None:
    """Return Teamfähigkeit for the first word of "Team- und Konfliktfähigkeit"."""
    word, *following = tokens.normalized_words[index : index + 3]
    if (
        len(following) < 2
        or following[0] not in _CONJUNCTIONS
        or len(following[1]) not in COMPOUND_LENGTHS
    ):
        return None
    compound = following[1]
    starts = range(MIN_MODIFIER_LENGTH, len(compound) - MIN_MODIFIER_LENGTH)
    return next(filter(None, (_get_label(word + compound[start:]) for start in starts)), None)


@lru_cache(maxsize=WORD_CACHE_SIZE)
def _find_compound_label(word: str) -> Label | None:
    """Return the skill in the modifier (Vertriebserfahrung) or head (Konzernbuchhaltung)."""
    modifier = _GENERIC_HEAD.sub("", word)
    if modifier != word:
        return _get_label(modifier) or _get_label(modifier.removesuffix("s"))
    for start in range(MIN_MODIFIER_LENGTH, len(word) - MIN_HEAD_LENGTH + 1):
        label = _get_label(word[start:])
        if label and label.skill.kind is SkillKind.HARD:
            return label
    return None


def _get_label(word: str) -> Label | None:
    for language in ("de", "en"):
        for label in load_label_table(language).get_word_values(stem_word(word, language)):
            if label.words == (word,):
                return label
    return None
