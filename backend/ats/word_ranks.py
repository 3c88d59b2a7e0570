"""Word frequency, which separates specialist terms and product names from everyday words."""

from collections.abc import Mapping
from functools import cache

from wordfreq import top_n_list

RANKED_LANGUAGES = ("en", "es", "fr", "de", "pt", "ru")
RANKED_WORD_COUNT = 20_000


def get_word_rank(word: str, language: str) -> int:
    """Return the lower of the ranks of word in language and English, up to RANKED_WORD_COUNT."""
    word = word.casefold()
    english_rank = load_word_ranks("en").get(word, RANKED_WORD_COUNT)
    if language not in RANKED_LANGUAGES:
        return english_rank
    return min(english_rank, load_word_ranks(language).get(word, RANKED_WORD_COUNT))


def is_common_word(word: str) -> bool:
    """Return whether word is ranked in any of RANKED_LANGUAGES."""
    return any(word.casefold() in load_word_ranks(language) for language in RANKED_LANGUAGES)


@cache
def load_word_ranks(language: str) -> Mapping[str, int]:
    words = top_n_list(language, RANKED_WORD_COUNT, wordlist="small")
    return {word: rank for rank, word in enumerate(words)}
