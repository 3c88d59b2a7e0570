"""Uncatalogued acronyms, products and disciplines, recognized by their form and neighbors."""

import re
from collections.abc import Iterator
from functools import lru_cache

from ats.keywords.phrases import collect_indexes
from ats.keywords.post import Post
from ats.keywords.sections import Passage
from ats.keywords.tokenizer import WORD_CACHE_SIZE, Tokens
from ats.keywords.types import SkillKind
from ats.keywords.vocabulary import LIST_CUE_KINDS, select_cues
from ats.language import SUPPORTED_LANGUAGES
from ats.word_ranks import RANKED_WORD_COUNT, get_word_rank

MAX_NAME_WORDS = 3
MIN_NAME_LENGTH = 3
CONTEXT_WORD_COUNT = 6

_LATIN_WORD = re.compile(r"[A-Za-z][A-Za-z0-9+#]{2,24}")
_ACRONYM = re.compile(r"[A-Z][A-Z0-9]{2,7}s?")
_MIXED_CASE = re.compile(r"[a-z][A-Z]|[A-Z]{2}[a-z]{2}")
_ORDINARY_ENDING = re.compile(r"(?:ion|ent|ist|ian|ing|ncy|ble|ure|ity|ic|al|ee|ed|ly|er)s?$")
_DISCIPLINE_ENDINGS = ("ology", "graphy", "scopy", "metry", "omics", "onics", "therapy", "genesis")


def find_names(post: Post) -> Iterator[range]:
    """Yield the word indexes of each name that is required or is listed with catalog products."""
    words = post.tokens.words
    indexes = [
        index
        for index, word in enumerate(words)
        if word.isascii()
        and _is_uncommon_word(word, post.language)
        and not post.vocabulary.is_generic(word.lower())
        and index not in post.mention_indexes
    ]
    hard_mentions = [item for item in post.mentions if item.value.skill.kind is SkillKind.HARD]
    products = collect_indexes(item for item in hard_mentions if item.value.skill.is_proper_name)
    context = collect_indexes(select_cues(post.cues, *LIST_CUE_KINDS))
    context |= collect_indexes(hard_mentions)
    name = range(0)
    for index in indexes:
        if index in name:
            continue
        name = _extend_name(post.tokens, index)
        if len(name) > MAX_NAME_WORDS or not post.mention_indexes.isdisjoint(name):
            continue
        if len(name) > 1 and words[name.stop - 1].endswith("ed"):  # An adjective: "ABA-accredited".
            continue
        is_ordinary_word = words[index].islower() and _ORDINARY_ENDING.search(words[index])
        if not is_ordinary_word and _is_listed_with(post, name, products):
            products.update(name)
            yield name
        elif _has_name_form(post, index) and _is_required(post, name, context):
            yield name


@lru_cache(maxsize=WORD_CACHE_SIZE)
def _is_uncommon_word(word: str, language: str) -> bool:
    # Without a frequency list for language, all of its words would count as uncommon.
    if not _LATIN_WORD.fullmatch(word) or (word.islower() and language not in SUPPORTED_LANGUAGES):
        return False
    is_short_acronym = word.isupper() and len(word) == MIN_NAME_LENGTH
    ranks = (get_word_rank(form, language) for form in (word, word.removesuffix("s")))
    return is_short_acronym or min(ranks) == RANKED_WORD_COUNT


def _has_name_form(post: Post, index: int) -> bool:
    word = post.tokens.words[index]
    if _ACRONYM.fullmatch(word) or _MIXED_CASE.search(word) or word.endswith(_DISCIPLINE_ENDINGS):
        return True
    # German capitalizes every noun, and other languages the first word of a sentence.
    if not word.istitle() or post.language == "de" or post.tokens.starts_sentence(index):
        return False
    return not _ORDINARY_ENDING.search(word) and not _is_in_capitalized_phrase(post.tokens, index)


def _is_in_capitalized_phrase(tokens: Tokens, index: int) -> bool:
    """Detect a word of a longer title, such as National Board of Examiners."""
    return any(
        tokens.words[other_index].istitle()
        and not tokens.starts_sentence(other_index)
        and tokens.is_phrase(min(index, other_index), max(index, other_index) + 1)
        for other_index in range(max(index - 2, 0), min(index + 2, len(tokens.words)))
        if other_index != index
    )


def _is_required(post: Post, name: range, context_indexes: set[int]) -> bool:
    window = range(name.start - CONTEXT_WORD_COUNT, name.stop + CONTEXT_WORD_COUNT)
    is_requirement = post.passages[name.start] is Passage.REQUIREMENT
    return is_requirement and not context_indexes.isdisjoint(window)


def _extend_name(tokens: Tokens, index: int) -> range:
    """Include the words that a dot or a hyphen joins to words[index], as in Hapi.js."""
    start, end = index, index + 1
    while start > 0 and _joins_latin_words(tokens, start):
        start -= 1
    while end < len(tokens.words) and _joins_latin_words(tokens, end):
        end += 1
    return range(start, end)


def _joins_latin_words(tokens: Tokens, index: int) -> bool:
    is_joined = tokens.separators[index] in ("-", ".")
    return is_joined and tokens.get_text(index - 1, index + 1).isascii()


def _is_listed_with(post: Post, name: range, product_indexes: set[int]) -> bool:
    words = post.tokens.normalized_words
    for index, step in ((name.start - 1, -1), (name.stop, 1)):
        if index == len(words) or post.tokens.starts_sentence(max(index, index - step)):
            continue
        neighbor_index = index + step if words[index] in post.vocabulary.conjunctions else index
        if neighbor_index in product_indexes:
            return True
    return False
