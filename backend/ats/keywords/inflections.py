"""Checks that words with the same stem are forms of one word: market is not marketing."""

from functools import lru_cache
from os.path import commonprefix

from ats.keywords.stemming import LATIN_ALGORITHMS, unify_spelling
from ats.keywords.tokenizer import WORD_CACHE_SIZE

MAX_WORD_ENDING_LENGTH = 3
MAX_LABEL_ENDING_LENGTH = 2

_ACTIVITY_ENDINGS = ("ing", "ion")
_VERB_ENDINGS = ("ed", "ing", "ate", "ates", "ize", "izes", "shoot", "shoots")
_AGENT_ENDINGS = ("er", "ers", "or", "ors", "ant", "ants", "eur", "eurs", "ores")


@lru_cache(maxsize=WORD_CACHE_SIZE)
def is_inflection(word: str, label_word: str, language: str) -> bool:
    """Return whether word is a plural, a case or a verb form of a one-word label."""
    if language not in LATIN_ALGORITHMS:
        return True
    word, label_word = unify_spelling(word, language), unify_spelling(label_word, language)
    if language != "en":
        prefix_length = len(commonprefix([word, label_word]))
        return (
            len(word) - prefix_length <= MAX_WORD_ENDING_LENGTH
            and len(label_word) - prefix_length <= MAX_LABEL_ENDING_LENGTH
        )
    is_verb_form = label_word.endswith(_ACTIVITY_ENDINGS) and word.endswith(_VERB_ENDINGS)
    return is_verb_form or is_same_noun(word, label_word)


def is_same_noun(word: str, label_word: str) -> bool:
    """Return whether two English words differ at most in number. Genetic is not genetics."""
    singular, plural = sorted((word, label_word), key=len)
    is_plural = plural in (f"{singular}s", f"{singular[:-1]}ies") and not plural.endswith("ics")
    return word == label_word or is_plural


def is_agent_noun(word: str, label_word: str) -> bool:
    """Return whether word names the person (manager) for an activity label (management)."""
    return word.endswith(_AGENT_ENDINGS) and not label_word.endswith(_AGENT_ENDINGS)
