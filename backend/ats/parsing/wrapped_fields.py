"""Headings and dates that a narrow column or table cell breaks into several lines."""

from ats.dates import find_date_ranges
from ats.headings import is_known_heading
from ats.word_count import UNSPACED_CHARACTER

MAX_DATE_LENGTH = 45
MAX_HEADING_LINE_COUNT = 6  # A vertical Chinese label has one character on each line.


def is_date(text: str) -> bool:
    """Return whether the whole of text is one date or date range."""
    return len(text) <= MAX_DATE_LENGTH and any(
        found.span == (0, len(text.rstrip(" -–—~～")))
        and (found.end is None or found.end.year >= found.start.year)
        for found in find_date_ranges(text)
    )


def is_split_heading(lines: list[str]) -> bool:
    """Return whether lines are the parts of one listed heading."""
    text = " ".join(lines)
    return (
        1 < len(lines) <= MAX_HEADING_LINE_COUNT
        and not any(map(str.isdecimal, " ".join(lines[1:])))  # is_known_heading ignores digits.
        and is_known_heading(text)
    )


def join_field_lines(lines: list[str]) -> str:
    separator = "" if UNSPACED_CHARACTER.match(lines[0][-1]) else " "
    return separator.join(lines)
