"""Finds section headings.

Lines with a listed wording show which style the document uses for headings. That style then
identifies the headings with any other wording, and rules out labels such as "Languages" inside
a skills section.
"""

from collections import Counter, defaultdict
from collections.abc import Sequence
from typing import NamedTuple, Protocol

from ats.dates import find_date_ranges
from ats.document import SectionKind
from ats.headings import classify_heading, is_known_heading
from ats.parsing.model import TextStyle
from ats.parsing.text import count_words
from ats.parsing.vocabulary import DOCUMENT_TITLE

MAX_HEADING_LENGTH = 60
MAX_HEADING_WORD_COUNT = 7
MIN_KNOWN_SHARE = 0.5
MIN_LARGE_SIZE_RATIO = 1.12
CORE_KINDS = frozenset({SectionKind.EXPERIENCE, SectionKind.EDUCATION})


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
    def outline_level(self) -> int | None: ...


class Appearance(NamedTuple):
    style: TextStyle
    is_uppercase: bool
    outline_level: int | None


def find_body_style(lines: Sequence[StyledText]) -> TextStyle:
    lengths: Counter[TextStyle] = Counter()
    for line in lines:
        lengths[line.style] += len(line.text)
    return lengths.most_common(1)[0][0]


def get_appearance(line: StyledText) -> Appearance:
    # A Latin acronym does not make a heading in a script without case uppercase.
    is_uppercase = line.text.isupper() and all(map(str.isupper, filter(str.isalpha, line.text)))
    return Appearance(line.style, is_uppercase, line.outline_level)


def has_heading_form(line: StyledText) -> bool:
    text = line.text
    return (
        not line.is_bullet
        and len(text) <= MAX_HEADING_LENGTH
        and count_words(text) <= MAX_HEADING_WORD_COUNT
        and (text == "&" or any(map(str.isalpha, text)))
        and not text.endswith((".", "。", "।"))
        and not any(symbol in text for symbol in ("@", "|", ": "))
        and not find_date_ranges(text)
        and not DOCUMENT_TITLE.fullmatch(text)
    )


def is_listed_heading(line: StyledText, index: int) -> bool:
    if line.is_bullet or len(line.text) > MAX_HEADING_LENGTH or line.text.endswith((".", ",")):
        return False
    if not is_known_heading(line.text) or sum(map(str.isdecimal, line.text)) > 2:
        return False
    # "Résumé" is a document title in English and a heading in French.
    return not (index == 0 and DOCUMENT_TITLE.fullmatch(line.text))


def measure_prominence(appearance: Appearance, body: TextStyle) -> float:
    """Return 0 for body text, and about 1 more for each way in which text stands out."""
    style = appearance.style
    return (
        8 * (style.size / body.size - 1)
        + (style.is_bold and not body.is_bold)
        + appearance.is_uppercase
        + (style.color != body.color) / 2
        + (appearance.outline_level is not None)
    )


class HeadingGroup:
    """The lines that share one appearance."""

    def __init__(
        self, lines: dict[int, StyledText], appearance: Appearance, body: TextStyle
    ) -> None:
        self.lines = lines
        self.appearance = appearance
        self.prominence = measure_prominence(appearance, body)
        self.listed = [index for index, line in lines.items() if is_listed_heading(line, index)]
        self.kinds = {classify_heading(lines[index].text) for index in self.listed}

    def get_rank(self) -> float:
        kind_score = len(self.kinds) + 2 * len(self.kinds & CORE_KINDS)
        return kind_score * (1 if self.prominence > 0.4 else 0.4) + min(self.prominence, 4) / 2

    def is_exclusive(self) -> bool:
        """Return whether the appearance is used for headings and not also for entry titles."""
        if self.prominence < 0.4:
            return False
        others = [line for index, line in self.lines.items() if index not in self.listed]
        unrecognized_count = sum(
            not has_heading_form(line) or classify_heading(line.text) is None for line in others
        )
        return unrecognized_count <= (1 - MIN_KNOWN_SHARE) * len(self.lines)

    def select_headings(self, *, is_exclusive: bool) -> set[int]:
        ruled = {index for index, line in self.lines.items() if line.has_rule}
        is_ruled = ruled.issuperset(self.listed) and len(ruled) < 3 * len(self.listed)
        headings = set(self.listed)
        for index, line in self.lines.items():
            if index in headings or not has_heading_form(line):
                continue
            # "Hospitality Experience" ends in a listed heading; "Project Manager" does not.
            is_extension = count_words(line.text) <= 3 and is_known_heading(line.text.split()[-1])
            if is_exclusive or (
                line.has_rule if is_ruled else is_extension and self.prominence > 0
            ):
                headings.add(index)
        return headings


def group_by_appearance(lines: Sequence[StyledText]) -> list[HeadingGroup]:
    body = find_body_style(lines)
    lines_by_appearance: dict[Appearance, dict[int, StyledText]] = defaultdict(dict)
    for index, line in enumerate(lines):
        lines_by_appearance[get_appearance(line)][index] = line
    return [HeadingGroup(group, key, body) for key, group in lines_by_appearance.items()]


def select_secondary_headings(group: HeadingGroup, primary: HeadingGroup) -> set[int]:
    """Return the headings in another style, such as a sidebar's or a mixed heading level."""
    if group.appearance.style == primary.appearance.style and primary.prominence > 3.5:
        return group.select_headings(is_exclusive=True)
    if not group.listed:
        return set()
    new_kinds = group.kinds - primary.kinds
    if len(new_kinds) > 1 and len(group.kinds) > 0.7 * len(group.listed) and group.is_exclusive():
        is_distinct = group.prominence > 1.6 or group.prominence >= primary.prominence - 0.5
        if is_distinct or new_kinds == group.kinds:
            return group.select_headings(is_exclusive=is_distinct)
    is_peer = group.prominence >= primary.prominence - 0.6 and group.is_exclusive()
    if is_peer or len(new_kinds) > len(primary.kinds):
        return set(group.listed)
    missing_kinds = new_kinds & CORE_KINDS if group.prominence > 0.4 else set()
    return {i for i in group.listed if classify_heading(group.lines[i].text) in missing_kinds}


def find_unlisted_headings(groups: list[HeadingGroup]) -> set[int]:
    """With no listed wording, as in an unlisted language, use the most prominent repeated style."""
    candidates = [
        group
        for group in groups
        if group.prominence > 1.5 and sum(map(has_heading_form, group.lines.values())) > 1
        if min(group.lines) > 0
    ]
    if not candidates:
        return set()
    return max(candidates, key=lambda group: group.prominence).select_headings(is_exclusive=True)


def find_styled_headings(lines: Sequence[StyledText]) -> set[int]:
    """Return the indices of the lines that are section headings."""
    groups = group_by_appearance(lines) if lines else []
    listed_groups = [group for group in groups if group.listed]
    if not listed_groups:
        return find_unlisted_headings(groups)
    primary = max(listed_groups, key=HeadingGroup.get_rank)
    is_well_formed = sum(map(has_heading_form, primary.lines.values())) >= 0.9 * len(primary.lines)
    is_exclusive = is_well_formed and (
        primary.prominence > 3 or (primary.prominence > 1.1 and primary.is_exclusive())
    )
    headings = primary.select_headings(is_exclusive=is_exclusive)
    for group in groups:
        if group is not primary:
            headings |= select_secondary_headings(group, primary)
    return headings
