"""Forms that have one field for the given name and another for the family name."""

import re
from dataclasses import replace

from ats.parsing.model import Paragraph
from ats.parsing.vocabulary import build_pattern

MAX_FIELD_INDEX = 20
FIELD_PATTERNS = [
    re.compile(rf"{build_pattern(list_name)}(?: ?[:\t])+ ?([^\d:@\t]{{2,40}})", re.IGNORECASE)
    for list_name in ("given_name_labels", "family_name_labels")
]


def find_field(paragraphs: list[Paragraph], pattern: re.Pattern[str]) -> tuple[int, str] | None:
    """Return the index and text of the value, whose label can be in the preceding cell."""
    for index, paragraph in enumerate(paragraphs[:MAX_FIELD_INDEX]):
        label = f"{paragraphs[index - 1].text}\t" if paragraph.continues_row else ""
        if match := pattern.fullmatch(label + paragraph.text):
            return index, match[1]
    return None


def join_name_fields(paragraphs: list[Paragraph]) -> tuple[list[Paragraph], Paragraph] | None:
    """Return paragraphs with the two values moved into one new element, and that element."""
    fields = [field for pattern in FIELD_PATTERNS if (field := find_field(paragraphs, pattern))]
    if len(fields) < len(FIELD_PATTERNS):
        return None
    lines = paragraphs.copy()
    for index, value in fields:
        lines[index] = replace(lines[index], text=lines[index].text.removesuffix(value).strip(" :"))
    given_index = fields[0][0]
    name = replace(paragraphs[given_index], text=" ".join(value for _, value in fields))
    lines.insert(given_index + 1, name)
    return [line for line in lines if line.text], name
