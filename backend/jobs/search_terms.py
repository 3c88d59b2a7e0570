"""The terms in the search index. A posting matches when it has every term of the query.

Text is tokenized in Python, because PostgreSQL's parser reduces `C++` to `c` and keeps unspaced
CJK text as one token. Filters are terms too, so that one index scan answers any combination.
"""

import re
from functools import lru_cache

from ats.keywords import split_search_terms
from ats.keywords.stemming import MAX_UNSTEMMED_LENGTH, stem_word
from ats.keywords.tokenizer import WORD_CACHE_SIZE, is_cjk
from jobs.models import PostingContent

# Keeps each term far below the size limit of a GIN index entry.
MAX_TERM_LENGTH = 60

# Latin-script words lose only their plural ending. A Snowball stemmer would also merge engineer
# with engine and accountant with account. A rule that removes `es` also removes `e`, so that
# both coach/coaches and cache/caches share a stem.
PLURAL_RULES = (
    (re.compile(r"ies?$"), "y"),
    (re.compile(r"(ch|sh|ss|x|ion|...[dst]or)es?$"), r"\1"),
    (re.compile(r"(?<!s)s$"), ""),
)
# Without the final `s`, each is a common word with another meaning.
UNSTEMMED_WORDS = frozenset({"news", "goods", "rails", "windows"})


@lru_cache(maxsize=WORD_CACHE_SIZE)
def stem_term(term: str) -> str:
    """Return the form that a normalized term shares with its inflections."""
    if len(term) <= MAX_UNSTEMMED_LENGTH or term in UNSTEMMED_WORDS:
        return term
    if not term.isascii():
        return stem_word(term, "en")  # Arabic, Cyrillic and Devanagari select their own stemmer.
    for pattern, replacement in PLURAL_RULES:
        if pattern.search(term):
            return pattern.sub(replacement, term)
    return term


def split_terms(text: str) -> set[str]:
    return {stem_term(term[:MAX_TERM_LENGTH]) for term in set(split_search_terms(text))}


def split_indexed_terms(text: str) -> set[str]:
    """Return the terms of text, and each CJK character so that one-character queries match."""
    terms = split_terms(text)
    return terms | {character for term in terms if is_cjk(term) for character in term}


def build_posting_terms(posting: PostingContent) -> set[str]:
    text = "\n".join([posting.title, posting.company, posting.location, posting.description])
    location_terms = split_indexed_terms(posting.location)
    return split_indexed_terms(text) | build_filter_terms(
        location_terms, posting.remote, posting.seniority
    )


def build_filter_terms(location_terms: set[str], remote: bool | None, seniority: str) -> set[str]:
    terms = {f"location:{term}" for term in location_terms}
    if remote is not None:
        terms.add(f"remote:{remote}")
    if seniority:
        terms.add(f"seniority:{seniority}")
    return terms
