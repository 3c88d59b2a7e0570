"""The keywords of a job post."""

from ats.keywords.mentions import find_catalog_skills
from ats.keywords.types import Keyword
from ats.language import detect_language


def extract_keywords(
    text: str, *, title: str = "", company: str = "", location: str = ""
) -> list[Keyword]:
    """Return the skills that a job post asks for, most important first."""
    keywords = find_catalog_skills(f"{title}\n{text}", detect_language(text[:1000]))
    keywords = [keyword for keyword in keywords if keyword.term not in (company, location)]
    return sorted(keywords, key=lambda keyword: -keyword.weight)
