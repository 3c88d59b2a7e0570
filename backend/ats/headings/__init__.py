"""Section headings of CVs: their kind, and whether an ATS expects their wording."""

from ats.headings.vocabulary import (
    HEADING_NUMBER,
    classify_heading,
    get_standard_heading,
    is_known_heading,
    is_standard_heading,
    normalize_words,
)

__all__ = [
    "HEADING_NUMBER",
    "classify_heading",
    "get_standard_heading",
    "is_known_heading",
    "is_standard_heading",
    "normalize_words",
]
