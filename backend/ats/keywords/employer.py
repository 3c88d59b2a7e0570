"""The words of a post that name the employer, its location, a department or an organization."""

import re
from collections.abc import Iterator
from itertools import filterfalse, takewhile

from ats.keywords.phrases import PhraseTable, collect_indexes, find_word_indexes
from ats.keywords.post import Post
from ats.keywords.stemming import join_stems
from ats.keywords.tokenizer import tokenize
from ats.keywords.vocabulary import CueKind, select_cues

MAX_NAME_WORDS = 9

_NAME_DELIMITER = re.compile(r"[,;/|()、،]")


def find_given_name_indexes(post: Post, company: str, location: str) -> set[int]:
    """Return the word indexes of each occurrence of company, of location and of their parts."""
    parts = _NAME_DELIMITER.split(f"{company},{location}")
    names = [tokenize(part).normalized_words for part in parts]
    names += [name[:-1] for name in names if name and name[-1] in post.vocabulary.legal_forms]
    names = [name for name in names if name and post.tokens.distinct_words.issuperset(name)]
    if not names:
        return set()
    table = PhraseTable((join_stems(name), None) for name in names)
    return collect_indexes(table.find_spans(join_stems(post.tokens.normalized_words)))


def find_department_indexes(post: Post) -> set[int]:
    """Return the indexes of the capitalized words in "liaise with Sales and Marketing"."""
    tokens = post.tokens
    indexes: set[int] = set()
    for cue in select_cues(post.cues, CueKind.COLLEAGUES):
        window = range(cue.end, min(cue.end + MAX_NAME_WORDS, len(tokens.words)))
        sentence = takewhile(lambda index: not tokens.starts_sentence(index), window)
        indexes.update(index for index in sentence if tokens.words[index].istitle())
    return indexes


def find_organization_words(post: Post, company: str, location: str) -> set[str]:
    """Return the normalized words that cannot form an uncatalogued skill by themselves."""
    company_tokens = tokenize(company)
    initials = "".join(word[0] for word in company_tokens.words if word[0].isupper())
    return {
        initials.lower(),
        *company_tokens.normalized_words,
        *tokenize(location).normalized_words,
        *_iterate_organization_names(post),
    }


def find_organization_acronyms(post: Post) -> set[str]:
    """Return the normalized acronyms that the post defines as in "Dental Association (DA)"."""
    tokens = post.tokens
    acronyms = set()
    for index in find_word_indexes(tokens, post.vocabulary.organization_words):
        following_indexes = range(index + 1, min(index + MAX_NAME_WORDS, len(tokens.words)))
        end = next(filterfalse(tokens.continues_phrase, following_indexes), None)
        if end and tokens.words[index].istitle() and "(" in tokens.separators[end]:
            initial = tokens.words[index][0]
            if tokens.words[end].isupper() and initial in tokens.words[end]:
                acronyms.add(tokens.normalized_words[end])
    return acronyms


def _iterate_organization_names(post: Post) -> Iterator[str]:
    """Yield the name in "join Acme" and in "Acme Ltd"."""
    tokens, vocabulary = post.tokens, post.vocabulary
    words = tokens.normalized_words
    for index in find_word_indexes(tokens, vocabulary.employer_prefixes):
        if tokens.continues_phrase(index + 1) and not tokens.words[index + 1].islower():
            yield words[index + 1]
    for index in find_word_indexes(tokens, vocabulary.organization_words | vocabulary.legal_forms):
        if tokens.continues_phrase(index) and not tokens.words[index - 1].islower():
            yield words[index - 1]
