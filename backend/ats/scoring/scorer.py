"""Runs the rules of the four sections and combines their findings into a report."""

from collections.abc import Sequence
from datetime import date

from ats.document import Cv
from ats.keywords import Keyword
from ats.language import SUPPORTED_LANGUAGES
from ats.rounding import round_half_up
from ats.scoring.findings import MAX_SCORE, limit_points, sum_points
from ats.scoring.fixes import create_fixes
from ats.scoring.formatting import check_formatting
from ats.scoring.impact import check_impact
from ats.scoring.impact.conventions import load_conventions
from ats.scoring.keywords import check_keywords
from ats.scoring.report import Note, Report, ScoreSection
from ats.scoring.spelling import check_spelling, load_spell_checkers
from ats.scoring.weights import calculate_overall


def load_dictionaries() -> None:
    """Load the data of every language now. Otherwise each language loads on its first use."""
    load_spell_checkers()
    for language in SUPPORTED_LANGUAGES:
        load_conventions(language)


def score_cv(
    cv: Cv, *, keywords: Sequence[Keyword], today: date, is_job_linked: bool = False
) -> Report:
    """Score cv.

    keywords are the linked job's if is_job_linked, else the target role's. They are empty
    when the CV has neither.
    """
    results = {
        ScoreSection.FORMATTING: check_formatting(cv, today),
        ScoreSection.KEYWORDS: check_keywords(cv, keywords, is_job_linked=is_job_linked),
        ScoreSection.SPELLING: check_spelling(cv, keywords),
        ScoreSection.IMPACT: check_impact(cv),
    }
    findings = {
        section: limit_points(result.findings, MAX_SCORE) for section, result in results.items()
    }
    scores = {
        section: round_half_up(MAX_SCORE - sum_points(findings[section])) for section in results
    }
    return Report(
        overall=calculate_overall(scores),
        formatting=scores[ScoreSection.FORMATTING],
        keywords=scores[ScoreSection.KEYWORDS],
        spelling=scores[ScoreSection.SPELLING],
        impact=scores[ScoreSection.IMPACT],
        fixes=create_fixes(findings),
        passed_checks=tuple(
            Note(section, message)
            for section, result in results.items()
            for message in result.passed_checks
        ),
        notices=tuple(
            Note(section, message)
            for section, result in results.items()
            for message in result.notices
        ),
    )
