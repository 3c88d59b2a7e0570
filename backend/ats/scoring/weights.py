"""The weight of each section in the overall score."""

from collections.abc import Mapping
from fractions import Fraction

from ats.rounding import round_half_up
from ats.scoring.report import ScoreSection

WEIGHT_BY_SECTION = {
    ScoreSection.FORMATTING: Fraction("0.25"),
    ScoreSection.KEYWORDS: Fraction("0.35"),
    ScoreSection.SPELLING: Fraction("0.15"),
    ScoreSection.IMPACT: Fraction("0.25"),
}


def calculate_overall(scores: Mapping[ScoreSection, int]) -> int:
    return round_half_up(sum(WEIGHT_BY_SECTION[section] * scores[section] for section in scores))
