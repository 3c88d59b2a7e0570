"""Checks that words with the same stem are forms of one word: market is not marketing."""

from functools import lru_cache

from rapidfuzz.distance import Prefix

from ats.keywords.stemming import LATIN_ALGORITHMS, unify_spelling
from ats.keywords.tokenizer import WORD_CACHE_SIZE

ARABIC_ARTICLE = "ال"

_ARABIC_FEMININE_ENDING = "ه"
_HINDI_PLURAL_ENDINGS = ("ों", "ें", "यां", "याँ")
_NUMBER_AND_GENDER_ENDINGS = frozenset({"", "a", "as", "e", "es", "o", "os", "s", "x"})
_GERMAN_ENDINGS = frozenset({"", "e", "em", "en", "er", "es", "m", "n", "r", "s"})
_ACTIVITY_ENDINGS = ("ing", "ion")
_VERB_ENDINGS = ("ed", "ing", "ate", "ates", "ize", "izes", "shoot", "shoots")
_AGENT_ENDINGS = ("er", "ers", "or", "ors", "ant", "ants", "ative", "eur", "eurs", "ores")


@lru_cache(maxsize=WORD_CACHE_SIZE)
def is_inflection(word: str, label_word: str, language: str) -> bool:
    """Return whether word is a plural, a case or a verb form of label_word."""
    if language == "ar":
        noun = label_word.removeprefix(ARABIC_ARTICLE)
        return word.endswith((noun, noun + _ARABIC_FEMININE_ENDING))
    if language == "hi":
        return word.startswith(label_word) or word.endswith(_HINDI_PLURAL_ENDINGS)
    if language not in LATIN_ALGORITHMS:
        return True
    word, label_word = unify_spelling(word, language), unify_spelling(label_word, language)
    if language != "en":
        endings = _GERMAN_ENDINGS if language == "de" else _NUMBER_AND_GENDER_ENDINGS
        prefix_length = Prefix.similarity(word, label_word)
        return word[prefix_length:] in endings and label_word[prefix_length:] in endings
    return is_verb_form(word, label_word) or is_same_noun(word, label_word)


def is_verb_form(word: str, label_word: str) -> bool:
    """Return whether an English word is a verb (automates) for an activity label (automation)."""
    is_activity = label_word.endswith(_ACTIVITY_ENDINGS)
    return is_activity and word != label_word and word.endswith(_VERB_ENDINGS)


def is_same_noun(word: str, label_word: str) -> bool:
    """Return whether two English words differ at most in number. Genetic is not genetics."""
    singular, plural = sorted((word, label_word), key=len)
    is_plural = plural in (f"{singular}s", f"{singular[:-1]}ies") and not plural.endswith("ics")
    return word == label_word or is_plural


def is_agent_noun(word: str, label_word: str) -> bool:
    """Return whether word names the person (manager) for an activity label (management)."""
    return word.endswith(_AGENT_ENDINGS) and not label_word.endswith(_AGENT_ENDINGS)
