"""The comparison of keywords with the text of a CV."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import lru_cache

from ats.keywords.mentions import find_mentions, get_satisfied_skill_ids
from ats.keywords.phrases import stem_text
from ats.keywords.stemming import stem_tokens
from ats.keywords.tokenizer import WORD_CACHE_SIZE, tokenize
from ats.keywords.types import Keyword, KeywordMatch, MatchedKeyword

MAX_MISSING_TERMS = 20


@dataclass(frozen=True)
class TextIndex:
    skill_ids: frozenset[str]
    joined_stems: str

    def contains(self, keyword: Keyword) -> bool:
        if keyword.key.startswith("phrase:"):
            return _join_term_stems(keyword.term) in self.joined_stems
        return keyword.key in self.skill_ids


def index_text(text: str, language: str) -> TextIndex:
    """Index the text of a CV once, for any number of match_keywords calls."""
    stemmed_text = stem_text(text, language)
    skill_ids = (get_satisfied_skill_ids(span.value) for span in find_mentions(stemmed_text))
    stems = stemmed_text.stems_by_language["en"]
    return TextIndex(frozenset().union(*skill_ids), f" {' '.join(stems)} ")


def match_keywords(keywords: Iterable[Keyword], index: TextIndex) -> KeywordMatch:
    """Return the weighted share of keywords that index contains; 0 for no keywords."""
    results = tuple(
        MatchedKeyword(
            keyword.key, keyword.term, keyword.kind, keyword.weight, index.contains(keyword)
        )
        for keyword in keywords
    )
    total_weight = sum(result.weight for result in results)
    matched_weight = sum(result.weight for result in results if result.is_matched)
    missing = sorted(
        (result for result in results if not result.is_matched), key=lambda result: -result.weight
    )
    return KeywordMatch(
        percent=round(100 * matched_weight / total_weight) if total_weight else 0,
        keywords=results,
        missing_terms=tuple(result.term for result in missing[:MAX_MISSING_TERMS]),
    )


@lru_cache(maxsize=WORD_CACHE_SIZE)
def _join_term_stems(term: str) -> str:
    return f" {' '.join(stem_tokens(tokenize(term), 'en'))} "
