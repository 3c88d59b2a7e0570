"""Section headings of CVs: their kind, and whether an ATS expects their wording."""

from ats.headings.vocabulary import (
    classify_heading,
    get_standard_heading,
    is_known_heading,
    is_standard_heading,
    normalize_words,
)

__all__ = [
    "classify_heading",
    "get_standard_heading",
    "is_known_heading",
    "is_standard_heading",
    "normalize_words",
]
