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
from ats.scoring.scorer import load_dictionaries, score_cv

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
    "load_dictionaries",
    "score_cv",
]
