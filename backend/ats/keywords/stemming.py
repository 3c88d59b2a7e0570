"""Reduction of normalized words to stems, so that inflected forms compare equal."""

import re
from functools import lru_cache

import Stemmer

from ats.keywords.tokenizer import ARABIC, CYRILLIC, DEVANAGARI, WORD_CACHE_SIZE, Tokens

LATIN_ALGORITHMS = {
    "en": "english",
    "es": "spanish",
    "fr": "french",
    "de": "german",
    "pt": "portuguese",
}
MAX_UNSTEMMED_LENGTH = 3  # Shorter words are mostly acronyms: AWS is not the plural of AW.

_ARABIC_LETTER = re.compile(f"[{ARABIC}]")
_CYRILLIC_LETTER = re.compile(f"[{CYRILLIC}]")
_DEVANAGARI_LETTER = re.compile(f"[{DEVANAGARI}]")

# Snowball's Arabic algorithm stems a noun differently with and without its article. These
# patterns also strip a root letter that looks like a prefix, but they do so in every form.
_ARABIC_PREFIXES = re.compile("^(?:ال|[وفبكل]){1,6}(?=.{3})")
_ARABIC_SUFFIX = re.compile("(?<=.{3})(?:يات|ات|ون|ين|يه|[هي])$")

# The preposition fuses with an article: "gestion de stock" is "gestion des stocks".
_FORMS_OF_DE = {"es": ("del",), "fr": ("d", "du", "des"), "pt": ("do", "da", "dos", "das")}

# Variants that Snowball stems differently: British spellings, and some plurals.
_SPELLING_VARIANTS = {
    "en": (
        (re.compile(r"(?<=.{3}[iy])s(?=(?:e|ed|es|er|ing|ations?|ational)$)"), "z"),
        (re.compile(r"(?<=.{3})our(?=(?:s|al|ing)?$)"), "or"),
        (re.compile(r"(?<=.{3})tre(?=s?$)"), "ter"),
        (re.compile(r"(?<=gram)me(?=s?$)"), ""),
        (re.compile(r"(?<=licen|defen)c"), "s"),
        (re.compile(r"(?<=analy)sis$"), "ze"),
        (re.compile(r"^([^aeiouy]{3,5})s$"), r"\1"),  # SDKs
    ),
    "es": ((re.compile(r"(?<=ion)es$"), ""),),
    "pt": ((re.compile(r"oes$"), "ao"), (re.compile(r"(?<=.{3}a)is$"), "l")),
}


def get_stemming_language(language: str) -> str:
    """Return the language whose stemmer applies to the Latin-script words of a text."""
    return language if language in LATIN_ALGORITHMS else "en"


def stem_tokens(tokens: Tokens, language: str) -> list[str]:
    stemming_language = get_stemming_language(language)
    # A CJK text has thousands of distinct characters, and each is its own stem.
    words = [word for word in tokens.distinct_words if len(word) > 1 or word.isascii()]
    stems = {word: stem_word(word, stemming_language) for word in words}
    return [stems.get(word, word) for word in tokens.normalized_words]


def join_stems(stems: list[str]) -> str:
    """Put a space on both sides of each stem, so that a substring search matches whole words."""
    return f" {' '.join(stems)} "


@lru_cache(maxsize=WORD_CACHE_SIZE)
def stem_word(word: str, stemming_language: str) -> str:
    """Return the stem of a normalized word. A non-Latin script selects its own stemmer."""
    if len(word) <= MAX_UNSTEMMED_LENGTH:
        return "de" if word in _FORMS_OF_DE.get(stemming_language, ()) else word
    if _ARABIC_LETTER.match(word):
        return _ARABIC_SUFFIX.sub("", _ARABIC_PREFIXES.sub("", word))
    if _CYRILLIC_LETTER.match(word):
        return _run_snowball(word, "russian")
    if _DEVANAGARI_LETTER.match(word):
        return _run_snowball(word, "hindi")
    algorithm = LATIN_ALGORITHMS[stemming_language]
    return _run_snowball(unify_spelling(word, stemming_language), algorithm)


def unify_spelling(word: str, language: str) -> str:
    for pattern, replacement in _SPELLING_VARIANTS.get(language, ()):
        word = pattern.sub(replacement, word)
    return word


def _run_snowball(word: str, algorithm: str) -> str:
    # A Stemmer is not thread-safe, and is cheap to create without its cache.
    return str(Stemmer.Stemmer(algorithm, 0).stemWord(word))
