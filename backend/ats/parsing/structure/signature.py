"""The location, date and name that close a German or Indian CV."""

import re

from ats.headings import normalize_words
from ats.parsing.model import Paragraph

MAX_SIGNATURE_LINE_COUNT = 3
LOCATION_AND_DATE = re.compile(
    r"[^\d,]{2,30}, (?:\w+ )?\d\d?[. /].{1,15}\d{4}(?: \|.*)?|(?:Place|Date) ?:.*"
)


def find_signature(paragraphs: list[Paragraph], name: Paragraph) -> list[Paragraph]:
    """Return the final paragraphs that sign the CV with name, or an empty list."""
    if not paragraphs:
        return []
    signed_words = set(normalize_words(paragraphs[-1].text.rpartition("|")[2]).split())
    if len(signed_words) < 2 or not signed_words <= set(normalize_words(name.text).split()):
        return []
    *preceding, last = paragraphs[-MAX_SIGNATURE_LINE_COUNT:]
    return [*(item for item in preceding if LOCATION_AND_DATE.fullmatch(item.text)), last]
