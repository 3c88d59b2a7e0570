"""Finds section headings.

Lines with a listed wording show which style the document uses for headings. That style then
identifies the headings with any other wording, and rules out labels such as "Languages" inside
a skills section.
"""

from collections import defaultdict
from collections.abc import Sequence

from ats.document import SectionKind
from ats.headings import classify_heading
from ats.parsing.model import TextStyle
from ats.parsing.structure.appearance import (
    Appearance,
    StyledText,
    ends_with_heading,
    find_body_style,
    get_appearance,
    has_heading_form,
    is_listed_heading,
    measure_prominence,
)

CORE_KINDS = frozenset({SectionKind.EXPERIENCE, SectionKind.EDUCATION})
EXPECTED_KINDS = CORE_KINDS | {SectionKind.SKILLS, SectionKind.SUMMARY}

# Thresholds for measure_prominence, each with an example that just exceeds it.
SLIGHT_PROMINENCE = 0.4  # Colored.
MODERATE_PROMINENCE = 1.1  # Bold and colored.
CLEAR_PROMINENCE = 1.6  # Bold and uppercase.
STRONG_PROMINENCE = 3.0  # Bold and 30% larger.
MAX_PEER_DIFFERENCE = 0.6


class HeadingGroup:
    """The lines that share one appearance, by index."""

    def __init__(
        self, lines: dict[int, StyledText], appearance: Appearance, body: TextStyle
    ) -> None:
        self.lines = lines
        self.style = appearance.style
        self.prominence = measure_prominence(appearance, body)
        self.listed = self._find_listed_headings()
        self.kinds = set(self.listed.values())

    def get_rank(self) -> float:
        kind_score = len(self.kinds) + 2 * len(self.kinds & CORE_KINDS)
        weight = 1.0 if self.prominence > SLIGHT_PROMINENCE else 0.4
        return weight * kind_score + min(self.prominence, 4) / 2

    def is_mostly_headings(self) -> bool:
        """Return whether the appearance is used for headings and not also for entry titles."""
        if self.prominence < SLIGHT_PROMINENCE or len(self.lines) > 4 * len(self.listed):
            return False
        recognized_count = sum(
            index in self.listed or (has_heading_form(line) and bool(classify_heading(line.text)))
            for index, line in self.lines.items()
        )
        return recognized_count >= len(self.lines) / 2

    def select_all(self) -> set[int]:
        has_markers = any(self.lines[index].is_bullet for index in self.listed)
        return {
            index
            for index, line in self.lines.items()
            if index in self.listed or (line.is_bullet <= has_markers and has_heading_form(line))
        }

    def select_evident(self) -> set[int]:
        """Return the listed headings, and others that a rule or their last word confirms."""
        if self.prominence < SLIGHT_PROMINENCE:
            return set(self.listed)
        ruled = {index for index, line in self.lines.items() if line.has_rule}
        if ruled.issuperset(self.listed) and len(ruled) < 3 * len(self.listed):
            return ruled & self.select_all()
        extended = {index for index, line in self.lines.items() if ends_with_heading(line.text)}
        return set(self.listed) | (extended & self.select_all())

    def _find_listed_headings(self) -> dict[int, SectionKind | None]:
        listed = {
            index: classify_heading(line.text)
            for index, line in self.lines.items()
            if is_listed_heading(line, index)
        }
        # "■ Education" is a decorated heading, whereas "• Leadership" is a skill.
        marked = {index for index in listed if self.lines[index].is_bullet}
        kinds = {listed[index] for index in marked}
        is_list = any(index + 1 in marked for index in marked)
        is_outline = len(kinds) + len(kinds & CORE_KINDS) > 3 and bool(kinds & CORE_KINDS)
        if self.prominence > CLEAR_PROMINENCE or (is_outline and not is_list):
            return listed
        return {index: kind for index, kind in listed.items() if not self.lines[index].is_bullet}


def group_by_appearance(lines: Sequence[StyledText]) -> list[HeadingGroup]:
    body = find_body_style(lines)
    lines_by_appearance: dict[Appearance, dict[int, StyledText]] = defaultdict(dict)
    for index, line in enumerate(lines):
        lines_by_appearance[get_appearance(line)][index] = line
    return [HeadingGroup(group, key, body) for key, group in lines_by_appearance.items()]


def select_primary_headings(group: HeadingGroup) -> set[int]:
    headings = group.select_all()
    is_reserved = group.prominence > STRONG_PROMINENCE or (
        group.prominence > MODERATE_PROMINENCE and group.is_mostly_headings()
    )
    is_well_formed = len(group.lines) - len(headings) <= max(1, len(headings) // 9)
    return headings if is_reserved and is_well_formed else group.select_evident()


def select_secondary_headings(group: HeadingGroup, primary: HeadingGroup) -> set[int]:
    """Return the headings in another style, such as a sidebar's or a mixed heading level."""
    if group.style == primary.style and group.prominence > STRONG_PROMINENCE:
        return group.select_all()
    if not group.listed:
        return set()
    new_kinds = group.kinds - primary.kinds
    is_peer = group.prominence > primary.prominence - MAX_PEER_DIFFERENCE
    # Labels such as "Achievements" repeat under every position; headings do not.
    is_repetitive = len(group.listed) > 1.4 * len(group.kinds)
    if not is_repetitive and group.is_mostly_headings():
        if len(new_kinds) > 1 and (is_peer or group.prominence > CLEAR_PROMINENCE):
            return group.select_all()
        if is_peer or (len(new_kinds) > 1 and new_kinds == group.kinds):
            return set(group.listed)
    if len(new_kinds) > len(primary.kinds):
        return set(group.listed)
    if is_repetitive or group.prominence < SLIGHT_PROMINENCE:
        return set()
    return {index for index, kind in group.listed.items() if kind in new_kinds & EXPECTED_KINDS}


def find_unlisted_headings(groups: list[HeadingGroup]) -> set[int]:
    """With no listed wording, as in an unlisted language, use the most prominent repeated style."""
    for group in sorted(groups, key=lambda group: group.prominence, reverse=True):
        headings = group.select_all() - {0}  # The first line is the name.
        if group.prominence > CLEAR_PROMINENCE and len(headings) > 1:
            return headings
    return set()


def find_styled_headings(lines: Sequence[StyledText]) -> set[int]:
    """Return the indices of the lines that are section headings."""
    groups = group_by_appearance(lines) if lines else []
    listed_groups = [group for group in groups if group.listed]
    if not listed_groups:
        return find_unlisted_headings(groups)
    primary = max(listed_groups, key=HeadingGroup.get_rank)
    headings = select_primary_headings(primary)
    for group in groups:
        if group is not primary:
            headings |= select_secondary_headings(group, primary)
    return headings
