"""The terms in the search index. A posting matches when it has every term of the query.

Text is tokenized in Python, because PostgreSQL's parser reduces `C++` to `c` and keeps unspaced
CJK text as one token. Filters are terms too, so that one index scan answers any combination.
"""

from ats.keywords import split_search_terms
from ats.keywords.tokenizer import is_cjk
from jobs.models import PostingContent

# Keeps each term far below the size limit of a GIN index entry.
MAX_TERM_LENGTH = 60


def split_terms(text: str) -> set[str]:
    return {term[:MAX_TERM_LENGTH] for term in split_search_terms(text)}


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
