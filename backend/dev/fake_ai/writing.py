"""Parts shared by the fake rewrites and cover letters."""

import re
import tomllib
from collections.abc import Iterable
from pathlib import Path

from ats.keywords import split_search_terms
from ats.language import SUPPORTED_LANGUAGES
from ats.scoring.impact.conventions import load_conventions
from ats.scoring.impact.verbs import find_action_verb, find_weak_phrase

PHRASES_PATH = Path(__file__).parent / "writing_phrases.toml"
PHRASES: dict[str, dict[str, str]] = tomllib.loads(PHRASES_PATH.read_text("utf-8"))
MIN_TERM_COUNT = 6
SENTENCE_BREAK_PATTERN = re.compile(r"[.।|] |。.")


def get_phrases(language: str) -> dict[str, str]:
    return PHRASES.get(language, PHRASES["en"])


def rank_lines(lines: Iterable[str], job_text: str, language: str) -> list[str]:
    """Return the longer lines: achievements first, then by the terms shared with job_text."""
    job_terms = set(split_search_terms(job_text))
    terms_by_line = {line: split_search_terms(line) for line in lines}
    return sorted(
        (line for line, terms in terms_by_line.items() if len(terms) >= MIN_TERM_COUNT),
        key=lambda line: (
            _is_achievement(line, language),
            len(job_terms.intersection(terms_by_line[line])),
        ),
        reverse=True,
    )


def _is_achievement(line: str, language: str) -> bool:
    """Return whether line is one sentence with a verb, unlike an entry, a list or a summary."""
    if language not in SUPPORTED_LANGUAGES or SENTENCE_BREAK_PATTERN.search(line):
        return False
    conventions = load_conventions(language)
    return bool(find_action_verb(line, conventions) or find_weak_phrase(line, conventions))
