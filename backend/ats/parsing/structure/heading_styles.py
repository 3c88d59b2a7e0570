"""Finds section headings.

Lines with a listed wording show which style the document uses for headings. That style then
identifies the headings with any other wording, and rules out labels such as "Languages" inside
a skills section.
"""

from collections.abc import Sequence

from ats.document import SectionKind
from ats.headings import classify_heading
from ats.parsing.model import is_white
from ats.parsing.structure.appearance import StyledText, ends_with_heading, is_set_apart
from ats.parsing.structure.heading_groups import (
    BOLD_PROMINENCE,
    CLEAR_PROMINENCE,
    CORE_KINDS,
    MODERATE_PROMINENCE,
    SLIGHT_PROMINENCE,
    STRONG_PROMINENCE,
    HeadingGroup,
    group_by_appearance,
)
from ats.parsing.structure.heading_peers import ENTRY_LINE_COUNT

EXPECTED_KINDS = CORE_KINDS | {SectionKind.SKILLS, SectionKind.SUMMARY}
MAX_PEER_DIFFERENCE = 0.6


def is_reserved_for_headings(group: HeadingGroup) -> bool:
    if group.prominence > STRONG_PROMINENCE:
        return True
    is_distinct = group.has_own_size or group.prominence > MODERATE_PROMINENCE
    if is_distinct and group.is_mostly_headings():
        is_spaced = all(is_set_apart(group.lines[index]) for index in group.listed)
        return not group.has_entry_titles(ENTRY_LINE_COUNT if is_spaced else 1)
    return (
        group.prominence > (SLIGHT_PROMINENCE if group.has_own_size else CLEAR_PROMINENCE)
        and bool(group.kinds & CORE_KINDS)
        and not group.has_entry_titles(ENTRY_LINE_COUNT)
    )


def select_primary_headings(group: HeadingGroup) -> set[int]:
    headings = group.select_all()
    is_well_formed = len(group.lines) - len(headings) <= max(1, len(headings) // 9)
    is_reserved = is_well_formed and is_reserved_for_headings(group)
    return headings if is_reserved else group.select_confirmed()


def is_recolored(group: HeadingGroup, primary: HeadingGroup) -> bool:
    """Return whether only the color differs from the primary headings, as in a dark sidebar."""
    style = group.style._replace(color=primary.style.color)
    return (
        group.prominence > SLIGHT_PROMINENCE
        and (group.has_own_color or is_white(primary.style.color))
        and group.appearance._replace(style=style) == primary.appearance
    )


def select_secondary_headings(group: HeadingGroup, primary: HeadingGroup) -> set[int]:
    """Return the headings in another style, such as a sidebar's or a mixed heading level."""
    if group.style == primary.style and group.prominence > STRONG_PROMINENCE:
        return group.select_all()
    if is_recolored(group, primary):
        return group.select_peers(primary) | select_listed_headings(group, primary)
    return select_listed_headings(group, primary)


def select_listed_headings(group: HeadingGroup, primary: HeadingGroup) -> set[int]:
    """Return the headings of a secondary style, judged by its listed wordings."""
    if not group.listed:
        return set()
    new_kinds = group.kinds - primary.kinds
    is_peer = group.prominence > primary.prominence - MAX_PEER_DIFFERENCE
    # Labels such as "Achievements" repeat under every position; headings do not.
    is_repetitive = len(group.listed) > 1.4 * len(group.kinds)
    is_distinct = bool(new_kinds) and group.prominence > STRONG_PROMINENCE
    if is_distinct and not is_repetitive and (is_peer or group.is_mostly_headings()):
        return group.select_all()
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
        if group.prominence <= CLEAR_PROMINENCE:
            headings = {index for index in headings if group.lines[index].has_rule}
        if group.prominence > BOLD_PROMINENCE and len(headings) > 1:
            return headings
    return set()


def find_qualified_headings(groups: list[HeadingGroup]) -> set[int]:
    """Return the emphasized lines, such as "Legal Experience", for core kinds that none lists."""
    kinds = CORE_KINDS.difference(*(group.kinds for group in groups))
    return {
        index
        for group in groups
        if kinds and group.prominence > SLIGHT_PROMINENCE
        for index in group.select_all()
        if ends_with_heading(text := group.lines[index].text) and classify_heading(text) in kinds
    }


def find_styled_headings(lines: Sequence[StyledText]) -> set[int]:
    """Return the indices of the lines that are section headings."""
    groups = group_by_appearance(lines) if lines else []
    listed_groups = [group for group in groups if group.listed]
    if not listed_groups:
        return find_unlisted_headings(groups) | find_qualified_headings(groups)
    primary = max(listed_groups, key=HeadingGroup.get_rank)
    headings = select_primary_headings(primary) | find_qualified_headings(groups)
    for group in groups:
        if group is not primary:
            headings |= select_secondary_headings(group, primary)
    return headings
