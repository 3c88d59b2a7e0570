"""CV scoring: four section scores, an overall score and prioritized fixes."""

from ats.scoring.messages import Message, MessageKey
from ats.scoring.report import (
    Fix,
    Grade,
    Note,
    Priority,
    Replacement,
    Report,
    ScoreSection,
    get_grade,
)

__all__ = [
    "Fix",
    "Grade",
    "Message",
    "MessageKey",
    "Note",
    "Priority",
    "Replacement",
    "Report",
    "ScoreSection",
    "get_grade",
]
