"""The score report of one CV."""

from dataclasses import dataclass
from enum import StrEnum

from ats.scoring.messages import Message


class ScoreSection(StrEnum):
    FORMATTING = "formatting"
    KEYWORDS = "keywords"
    SPELLING = "spelling"
    IMPACT = "impact"


class Priority(StrEnum):
    HIGH = "high"
    MEDIUM = "medium"
    LOW = "low"


class Grade(StrEnum):
    A = "A"
    B = "B"
    C = "C"
    D = "D"
    F = "F"


MIN_SCORE_BY_GRADE = {Grade.A: 90, Grade.B: 80, Grade.C: 70, Grade.D: 60}


@dataclass(frozen=True)
class Replacement:
    """An edit that replaces the first occurrence of original in a line or heading."""

    original: str
    corrected: str


@dataclass(frozen=True)
class Fix:
    priority: Priority
    section: ScoreSection
    line_id: str | None  # A line id, or a section id for a fix of its heading.
    score_delta: float  # Overall points, rounded to 1 decimal.
    message: Message
    replacement: Replacement | None = None


@dataclass(frozen=True)
class Note:
    section: ScoreSection
    message: Message


@dataclass(frozen=True)
class Report:
    overall: int
    formatting: int
    keywords: int
    spelling: int
    impact: int
    fixes: tuple[Fix, ...]
    passed_checks: tuple[Note, ...]
    notices: tuple[Note, ...]


def get_grade(score: int) -> Grade:
    for grade, min_score in MIN_SCORE_BY_GRADE.items():
        if score >= min_score:
            return grade
    return Grade.F
