"""Parts shared by the fake rewrites and cover letters."""

import tomllib
from pathlib import Path

from ats.keywords import split_search_terms

PHRASES_PATH = Path(__file__).parent / "writing_phrases.toml"
PHRASES: dict[str, dict[str, str]] = tomllib.loads(PHRASES_PATH.read_text("utf-8"))
SENTENCE_END_CHARACTERS = ".;。；। "


def get_phrases(language: str) -> dict[str, str]:
    return PHRASES.get(language, PHRASES["en"])


def sort_by_relevance(lines: list[str], job_text: str) -> list[str]:
    """Return lines, those that share the most terms with job_text first, then the longest."""
    job_terms = set(split_search_terms(job_text))
    return sorted(
        lines,
        key=lambda line: (len(job_terms.intersection(split_search_terms(line))), len(line)),
        reverse=True,
    )


def is_prose(line: str) -> bool:
    """Return whether line is neither a heading nor a comma-separated list."""
    separator_count = sum(map(line.count, ",،、，|·"))
    return len(split_search_terms(line)) >= 4 * (separator_count + 1)
