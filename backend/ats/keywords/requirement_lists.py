"""Uncatalogued noun phrases beside a cue: "experience with X and Y", "X certification"."""

import re
from collections.abc import Iterator
from itertools import zip_longest

from ats.keywords.phrases import select_longest_spans
from ats.keywords.post import Post
from ats.keywords.sections import Passage
from ats.keywords.tokenizer import HIRAGANA, is_cjk
from ats.keywords.types import SkillKind
from ats.keywords.vocabulary import LIST_CUE_KINDS, CueKind, select_cues
from ats.word_ranks import RANKED_WORD_COUNT, get_word_rank

MAX_LIST_WORDS = 40
MAX_PHRASE_WORDS = 3
MAX_LISTED_PHRASE_WORDS = 2
CJK_PHRASE_LENGTHS = range(3, 11)
PHRASE_LENGTHS = range(3, 50)
# A phrase needs one word of at least this frequency rank. A single word must be rarer still.
MIN_PHRASE_RANK = 1_500
MIN_SINGLE_WORD_RANK = RANKED_WORD_COUNT

_LIST_SEPARATOR = re.compile(r"[ ,、،/(:'’]*|\.|\., ")
_HIRAGANA_OR_NUMBER = re.compile(rf"[{HIRAGANA}\d]")
_ENGLISH_NON_NOUN = re.compile(r"[a-z]{3,}(?:ed|ly|al|ble|ive|ous|ic|izes|ists?|ians?)")


def find_required_phrases(post: Post) -> Iterator[range]:
    """Yield the word indexes of each phrase that a cue introduces as a skill."""
    cues = select_longest_spans(select_cues(post.cues, *LIST_CUE_KINDS))
    limits = [0, *(index for cue in cues for index in (cue.start, cue.end)), len(post.passages)]
    for position, cue in enumerate(cues):
        if post.passages[cue.start] is not Passage.REQUIREMENT:
            continue
        if cue.value is CueKind.LEADING:
            limit = min(limits[2 * position + 3], cue.end + MAX_LIST_WORDS)
            items = list(_iterate_list_items(post, cue.end, limit))
        else:
            items = [_find_preceding_item(post, cue.start, limits[2 * position])]
        phrases = (_trim_item(post, item) for item in items)
        yield from (phrase for phrase in phrases if _is_skill_phrase(post, phrase))


def find_listed_phrases(post: Post) -> Iterator[range]:
    """Yield each whole list item that follows a required catalog skill: "SQL, cube design"."""
    for mention, next_mention in zip_longest(post.mentions, post.mentions[1:]):
        is_hard = mention.value.skill.kind is SkillKind.HARD
        if not is_hard or post.passages[mention.start] is not Passage.REQUIREMENT:
            continue
        if not _is_item_boundary(post, mention.end):
            continue
        next_start = next_mention.start if next_mention else len(post.passages)
        limit = min(next_start, mention.end + MAX_LIST_WORDS)
        for item in _iterate_list_items(post, mention.end, limit):
            is_whole_item = all(_is_item_boundary(post, index) for index in (item.start, item.stop))
            if not is_whole_item or len(item) > MAX_LISTED_PHRASE_WORDS:
                break
            if _trim_item(post, item) == item and _is_skill_phrase(post, item):
                yield item


def _is_item_boundary(post: Post, index: int) -> bool:
    adjacent_words = post.tokens.normalized_words[index - 1 : index + 1]
    has_conjunction = not post.vocabulary.conjunctions.isdisjoint(adjacent_words)
    return has_conjunction or not post.tokens.continues_phrase(index)


def _iterate_list_items(post: Post, start: int, limit: int) -> Iterator[range]:
    """Yield the runs of content words from start, until a stop word or sentence punctuation."""
    tokens, vocabulary = post.tokens, post.vocabulary
    while start < limit and _LIST_SEPARATOR.fullmatch(tokens.separators[start]):
        word = tokens.normalized_words[start]
        end = start + 1
        if _is_phrase_word(post, start):
            while end < limit and _is_joined(post, end) and _is_phrase_word(post, end):
                end += 1
            yield range(start, end)
        elif word not in vocabulary.conjunctions and word not in vocabulary.list_markers:
            return
        start = end


def _find_preceding_item(post: Post, end: int, limit: int) -> range:
    start = end
    while start > limit and _is_joined(post, start) and _is_phrase_word(post, start - 1):
        start -= 1
    return range(start, end)


def _is_joined(post: Post, index: int) -> bool:
    tokens = post.tokens
    if not tokens.continues_phrase(index) or "/" in tokens.separators[index]:
        return False
    # Except in German, the capital in "kiln glazes Proven ability" marks a lost line break.
    starts_line = tokens.words[index - 1].islower() and tokens.words[index].istitle()
    follows_link = tokens.normalized_words[index - 1] in post.vocabulary.linking_words
    return not starts_line or follows_link or post.language == "de"


def _is_phrase_word(post: Post, index: int) -> bool:
    words, vocabulary = post.tokens.normalized_words, post.vocabulary
    word = words[index]
    if word in vocabulary.linking_words:
        return True
    if vocabulary.is_function_word(word) or _HIRAGANA_OR_NUMBER.match(word):
        return False
    if not is_cjk(word):
        return True
    bigrams = ("".join(words[index - 1 : index + 1]), "".join(words[index : index + 2]))
    return vocabulary.stop_words.isdisjoint(bigrams)


def _trim_item(post: Post, item: range) -> range:
    words, vocabulary = post.tokens.normalized_words, post.vocabulary
    start, end = item.start, item.stop
    while start < end and (
        words[start] in vocabulary.modifiers or words[start] in vocabulary.linking_words
    ):
        start += 1
    while start < end and (
        words[end - 1] in vocabulary.generic_heads or words[end - 1] in vocabulary.linking_words
    ):
        end -= 1
    return range(start, end)


def _is_skill_phrase(post: Post, phrase: range) -> bool:
    words = post.tokens.normalized_words[phrase.start : phrase.stop]
    joined_words = "".join(words)
    if len(joined_words) not in PHRASE_LENGTHS or not post.mention_indexes.isdisjoint(phrase):
        return False
    if any(map(is_cjk, words)):
        is_single_script = all(map(is_cjk, words))
        is_specific = not post.vocabulary.is_generic(joined_words)
        return is_single_script and is_specific and len(words) in CJK_PHRASE_LENGTHS
    content_words = [word for word in words if word not in post.vocabulary.linking_words]
    return (
        len(content_words) <= MAX_PHRASE_WORDS
        and (post.language != "en" or _is_english_noun_phrase(words))
        and any(_is_specific_word(post, index, len(words)) for index in phrase)
    )


def _is_english_noun_phrase(words: list[str]) -> bool:
    """Reject verb phrases ("detecting plaque") and adjectives ("recreational")."""
    has_verb = any(word.endswith(("ing", "ly")) for word in words[:-1])
    return not has_verb and not _ENGLISH_NON_NOUN.fullmatch(words[-1])


def _is_specific_word(post: Post, index: int, phrase_length: int) -> bool:
    if post.vocabulary.is_generic(post.tokens.normalized_words[index]):
        return False
    word = post.tokens.words[index]
    minimum_rank = MIN_PHRASE_RANK if phrase_length > 1 else MIN_SINGLE_WORD_RANK
    # An inflected form is rarer than its word: "reviewing" is as common as "review".
    base = word.removesuffix("s").removesuffix("ing") if phrase_length == 1 else word
    forms = (word, base, f"{base}e")
    return all(get_word_rank(form, post.language) >= minimum_rank for form in forms)
