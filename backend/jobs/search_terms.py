"""The terms in the search index. A posting matches when it has every term of the query.

Text is tokenized in Python, because PostgreSQL's parser reduces `C++` to `c` and keeps unspaced
CJK text as one token. Filters are terms too, so that one index scan answers any combination.
"""

import re
from collections.abc import Iterable
from functools import lru_cache

from ats.keywords import split_search_terms
from ats.keywords.stemming import MAX_UNSTEMMED_LENGTH, stem_word
from ats.keywords.tokenizer import WORD_CACHE_SIZE, is_cjk
from jobs.models import JobPosting

# Keeps each term far below the size limit of a GIN index entry.
MAX_TERM_LENGTH = 60
# Long enough that JavaScript is not a compound of Java, nor international of intern.
MIN_COMPOUND_LENGTH = 14
MIN_COMPOUND_PART_LENGTH = 6

# Latin-script words lose only plural and feminine endings. A Snowball stemmer would also merge
# engineer with engine and accountant with account. A rule that removes `es` also removes `e`, so
# that both coach/coaches and cache/caches share a stem.
PLURAL_RULES = (
    (re.compile(r"ies?$"), "y"),
    (re.compile(r"(ch|sh|ss|x|ion|...[dst]or)es?$"), r"\1"),
    (re.compile(r"(?<!s)s$"), ""),
)
FEMININE_RULES = (
    (re.compile(r"(?<=..)(er|eur|or|ist|nt|kt|zt|ar)in(?:nen)?$"), r"\1"),  # Entwicklerin
    (re.compile(r"(fach|kauf)(?:frau|mann)$"), r"\1kraft"),  # Pflegefachfrau
    (re.compile(r"(?<=...)(?:euse|(?<=t)rice)$"), "eur"),  # développeuse, directrice
    (re.compile(r"(?<=...)(ier|ien|ant|eur)n?e$"), r"\1"),  # infirmière, technicienne
    (re.compile(r"(?<=...)(er|eir|ad|ic|ari|iv|og)a$"), r"\1o"),  # enfermera, enfermeira
    (re.compile(r"(?<=...)ora$"), "or"),  # vendedora
)
# München, which is indexed as munchen, is also written Muenchen.
UMLAUT_TRANSLITERATION = re.compile(r"(?<=[aou])e(?=..)")
# Without the final `s`, each is a common word with another meaning.
UNSTEMMED_WORDS = frozenset({"news", "goods", "rails", "windows"})


@lru_cache(maxsize=WORD_CACHE_SIZE)
def stem_term(term: str) -> str:
    """Return the form that a normalized term shares with its inflections."""
    if len(term) <= MAX_UNSTEMMED_LENGTH or term in UNSTEMMED_WORDS:
        return term
    if not term.isascii():
        return stem_word(term, "en")  # Arabic, Cyrillic and Devanagari select their own stemmer.
    singular = apply_first_rule(PLURAL_RULES, term)
    return apply_first_rule(FEMININE_RULES, UMLAUT_TRANSLITERATION.sub("", singular))


def apply_first_rule(rules: Iterable[tuple[re.Pattern[str], str]], term: str) -> str:
    for pattern, replacement in rules:
        if pattern.search(term):
            return pattern.sub(replacement, term)
    return term


def split_terms(text: str) -> set[str]:
    return {stem_term(term[:MAX_TERM_LENGTH]) for term in set(split_search_terms(text))}


def split_indexed_terms(text: str) -> set[str]:
    """Return the terms of text, and each CJK character so that one-character queries match."""
    terms = split_terms(text)
    return terms | {character for term in terms if is_cjk(term) for character in term}


def split_compound_parts(text: str) -> set[str]:
    """Return the prefixes and suffixes of long words, so that Pflege finds Pflegefachkraft."""
    return {
        stem_term(part)
        for term in split_terms(text)
        if len(term) >= MIN_COMPOUND_LENGTH
        for length in range(MIN_COMPOUND_PART_LENGTH, len(term))
        for part in (term[:length], term[-length:])
    }


def set_posting_terms(posting: JobPosting) -> None:
    title_terms = split_indexed_terms(f"{posting.title}\n{posting.company}")
    title_terms |= split_compound_parts(posting.title)
    location_terms = split_indexed_terms(posting.location)
    filter_terms = build_filter_terms(location_terms, posting.remote, posting.seniority)
    posting.title_terms = sorted(title_terms)
    posting.search_terms = sorted(
        split_indexed_terms(posting.description) | title_terms | location_terms | filter_terms
    )


def build_filter_terms(location_terms: set[str], remote: bool | None, seniority: str) -> set[str]:
    terms = {f"location:{term}" for term in location_terms}
    if remote is not None:
        terms.add(f"remote:{remote}")
    if seniority:
        terms.add(f"seniority:{seniority}")
    return terms
