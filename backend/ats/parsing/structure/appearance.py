"""What a single line looks like, and whether its wording could be a heading."""

import re
from collections import Counter
from collections.abc import Sequence
from typing import NamedTuple, Protocol

from ats.dates import find_date_ranges
from ats.headings import HEADING_NUMBER, is_known_heading
from ats.parsing.model import TextStyle
from ats.parsing.vocabulary import DOCUMENT_TITLE
from ats.word_count import count_words

MAX_HEADING_LENGTH = 60
MAX_HEADING_WORD_COUNT = 7
MIN_HEADING_SPACE = 6.0  # In points.
MIN_COLUMN_WIDTH = 100  # In points.
THREE_DIGITS = re.compile(r"(?:\D*\d){3}")
CAPITAL_HEIGHT_RATIO = 1.2  # Capitals look this much larger than lowercase text of their size.


class StyledText(Protocol):
    @property
    def text(self) -> str: ...
    @property
    def style(self) -> TextStyle: ...
    @property
    def is_bullet(self) -> bool: ...
    @property
    def has_rule(self) -> bool: ...
    @property
    def indent(self) -> int | None: ...
    @property
    def space_above(self) -> float | None: ...
    @property
    def outline_level(self) -> int | None: ...


class Appearance(NamedTuple):
    style: TextStyle
    is_uppercase: bool
    outline_level: int | None


class Decoration(NamedTuple):
    """What can distinguish a heading from an entry title that has the same Appearance."""

    has_rule: bool
    has_colon: bool
    is_numbered: bool
    is_centered: bool
    is_bullet: bool


def get_decoration(line: StyledText) -> Decoration:
    return Decoration(
        has_rule=line.has_rule,
        has_colon=line.text.endswith(":"),
        is_numbered=HEADING_NUMBER.match(line.text) is not None,
        is_centered=line.indent is None,
        is_bullet=line.is_bullet,
    )


def find_body_style(lines: Sequence[StyledText]) -> TextStyle:
    lengths: Counter[TextStyle] = Counter()
    for line in lines:
        lengths[line.style] += len(line.text)
    return lengths.most_common(1)[0][0]


def get_appearance(line: StyledText) -> Appearance:
    if line.style.has_caps:
        return Appearance(line.style._replace(has_caps=False), True, line.outline_level)
    # A Latin acronym does not make a heading in a script without case uppercase.
    is_uppercase = line.text.isupper() and all(map(str.isupper, filter(str.isalpha, line.text)))
    return Appearance(line.style, is_uppercase, line.outline_level)


def is_set_apart(line: StyledText) -> bool:
    return line.space_above is None or line.space_above >= MIN_HEADING_SPACE


def is_in_other_column(line: StyledText, heading: StyledText) -> bool:
    """Until a PDF's columns are found, their lines alternate."""
    if line.indent is None or heading.indent is None:
        return False
    return is_set_apart(line) and abs(line.indent - heading.indent) > MIN_COLUMN_WIDTH


def has_heading_form(line: StyledText) -> bool:
    text = line.text
    return (
        len(text) <= MAX_HEADING_LENGTH
        and count_words(text) <= MAX_HEADING_WORD_COUNT
        and (text == "&" or any(map(str.isalpha, text)))
        and not text.endswith((".", "。", "।"))
        and not any(symbol in text for symbol in ("@", "|", ": "))
        and not find_date_ranges(text)
        and not DOCUMENT_TITLE.fullmatch(text)
    )


def is_listed_heading(line: StyledText, index: int, *, allows_period: bool) -> bool:
    endings = "," if allows_period else (".", ",")
    if len(line.text) > MAX_HEADING_LENGTH or line.text.endswith(endings):
        return False
    if THREE_DIGITS.match(line.text) or not is_known_heading(line.text):
        return False
    # "Résumé" is a document title in English and a heading in French.
    return not (index == 0 and DOCUMENT_TITLE.fullmatch(line.text))


def ends_with_heading(text: str) -> bool:
    """Return True for "Hospitality Experience", and False for "Project Manager"."""
    return count_words(text) <= 3 and is_known_heading(text.rpartition(" ")[2])


def is_phrase(text: str) -> bool:
    """Return True for "ON THE WATER", and False for "SQL" and "ISO 9001"."""
    words = text.removesuffix(":").replace("&", " ").split()
    return len(words) > 1 and all(map(str.isalpha, words))


def measure_prominence(appearance: Appearance, body: TextStyle) -> float:
    """Return 0 for body text, and about 1 more for each way in which text stands out."""
    style = appearance.style
    size_ratio = style.size / body.size
    if appearance.is_uppercase and size_ratio < 1:
        size_ratio = min(1.0, CAPITAL_HEIGHT_RATIO * size_ratio)
    return (
        8 * (size_ratio - 1)
        + (style.is_bold and not body.is_bold)
        + appearance.is_uppercase
        + (style.color != body.color) / 2
        + (appearance.outline_level is not None)
    )
