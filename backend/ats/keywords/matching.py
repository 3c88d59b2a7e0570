"""The comparison of keywords with the text of a CV."""

from collections.abc import Iterable
from dataclasses import dataclass
from fractions import Fraction
from functools import lru_cache

from ats.keywords.mentions import find_mentions, get_satisfied_skill_ids
from ats.keywords.phrases import stem_text
from ats.keywords.stemming import join_stems, stem_tokens
from ats.keywords.tokenizer import tokenize
from ats.keywords.types import Keyword, KeywordMatch, MatchedKeyword
from ats.rounding import round_half_up

MAX_MISSING_TERMS = 20
TERM_CACHE_SIZE = 20_000


@dataclass(frozen=True)
class TextIndex:
    skill_ids: frozenset[str]
    joined_stems: str

    def contains(self, keyword: Keyword) -> bool:
        if keyword.key in self.skill_ids:
            return True
        # A term that index_text cannot resolve to its key in a CV of any language, such as an
        # uncatalogued skill or a German label, is compared by its stems.
        has_stems = _stem_term(keyword.term) in self.joined_stems
        return has_stems and keyword.key not in _resolve_term(keyword.term)


def index_text(text: str, language: str) -> TextIndex:
    """Index the text of a CV once, for any number of match_keywords calls."""
    stemmed_text = stem_text(text, language)
    all_indexes = range(len(stemmed_text.tokens.words))
    mentions = find_mentions(
        stemmed_text, is_trusted=lambda _: True, literal_indexes=all_indexes, allows_overlap=True
    )
    skill_ids = (get_satisfied_skill_ids(mention.value) for mention in mentions)
    return TextIndex(frozenset().union(*skill_ids), stemmed_text.stems_by_language["en"])


def match_keywords(keywords: Iterable[Keyword], index: TextIndex) -> KeywordMatch:
    """Return the weighted share of keywords that index contains; 0 for no keywords."""
    results = tuple(
        MatchedKeyword(item.key, item.term, item.kind, item.weight, index.contains(item))
        for item in keywords
    )
    missing = [result for result in results if not result.is_matched]
    missing.sort(key=lambda result: -result.weight)
    total_weight = sum(result.weight for result in results)
    matched_weight = total_weight - sum(result.weight for result in missing)
    return KeywordMatch(
        percent=round_half_up(Fraction(100 * matched_weight, total_weight)) if total_weight else 0,
        keywords=results,
        missing_terms=tuple(result.term for result in missing[:MAX_MISSING_TERMS]),
    )


@lru_cache(maxsize=TERM_CACHE_SIZE)
def _stem_term(term: str) -> str:
    return join_stems(stem_tokens(tokenize(term), "en"))


@lru_cache(maxsize=TERM_CACHE_SIZE)
def _resolve_term(term: str) -> frozenset[str]:
    return index_text(term, "en").skill_ids
