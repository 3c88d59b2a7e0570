"""The keyword types that extraction produces and that matching consumes."""

from dataclasses import dataclass
from enum import StrEnum


class SkillKind(StrEnum):
    HARD = "hard"
    SOFT = "soft"


WEIGHT_BY_KIND = {SkillKind.HARD: 2, SkillKind.SOFT: 1}
LIST_SEPARATORS = {"ar": "، ", "zh": "、", "ja": "、"}


@dataclass(frozen=True)
class Keyword:
    key: str  # A catalog skill id, or "phrase:" and the stems of an uncatalogued skill.
    term: str  # As written in the source text; extraction gives the noun for a verb.
    kind: SkillKind
    weight: int


@dataclass(frozen=True)
class MatchedKeyword(Keyword):
    is_matched: bool


@dataclass(frozen=True)
class KeywordMatch:
    percent: int
    keywords: tuple[MatchedKeyword, ...]
    missing_terms: tuple[str, ...]
