"""Finds the gutter between two independent columns of text.

An empty vertical strip is not enough: right-aligned dates, margin labels and grids also leave
one. Their rows must be read across, whereas columns must be read one after the other.
"""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import product
from operator import attrgetter

from ats.dates import find_date_ranges
from ats.document import SectionKind
from ats.headings import classify_heading, is_known_heading
from ats.parsing.pdf.model import Fragment
from ats.parsing.pdf.rows import is_same_row
from ats.parsing.wrapped_fields import is_date

MIN_GUTTER_WIDTH = 4.0
MIN_UNHEADED_COLUMN_LINE_COUNT = 5
MAX_ALIGNED_BLOCK_SHARE = 0.6
MAX_DATE_SHARE = 0.25
MAX_LABEL_TEXT_SHARE = 0.3
MAX_RULED_LINE_SHARE = 0.45
MAX_LINE_PITCH_EM = 1.7


@dataclass(frozen=True)
class Gutter:
    x: float
    left: list[Fragment]  # Both sides are sorted from top to bottom.
    right: list[Fragment]


def list_candidate_positions(fragments: list[Fragment]) -> list[float]:
    """Return an x just before each fragment that has text beside it on its left."""
    positions = set()
    for index, fragment in enumerate(fragments):
        x = fragment.left - MIN_GUTTER_WIDTH
        if any(other.right < x for other in fragments[max(0, index - 3) : index + 4]):
            positions.add((fragment.left - 1) // MIN_GUTTER_WIDTH * MIN_GUTTER_WIDTH)
    return sorted(positions)


def iterate_strips(fragments: list[Fragment], x: float) -> Iterator[Gutter]:
    """Yield each vertical range in which no text crosses x and both sides have text."""
    left: list[Fragment] = []
    right: list[Fragment] = []
    for fragment in fragments:
        if fragment.right <= x:
            left.append(fragment)
        elif fragment.left >= x:
            right.append(fragment)
        elif left or right:
            if len(left) > 1 and len(right) > 1:
                yield Gutter(x, left, right)
            left, right = [], []
    if len(left) > 1 and len(right) > 1:
        yield Gutter(x, left, right)


def list_headings(fragments: list[Fragment]) -> list[Fragment]:
    return [fragment for fragment in fragments if fragment.is_heading]


def count_characters(fragments: list[Fragment]) -> int:
    return sum(len(fragment.text) for fragment in fragments)


def list_block_starts(fragments: list[Fragment]) -> list[Fragment]:
    """Return the fragments that have more than a line of space above them."""
    return [
        fragment
        for index, fragment in enumerate(fragments)
        if index == 0
        or fragment.baseline - fragments[index - 1].baseline
        > MAX_LINE_PITCH_EM * fragment.style.size
    ]


def has_full_width_rule(heading: Fragment, gutter: Gutter) -> bool:
    return (
        heading.rule is not None
        and heading.rule.left < min(fragment.right for fragment in gutter.left)
        and heading.rule.right > max(fragment.left for fragment in gutter.right)
    )


def has_sidebar(gutter: Gutter) -> bool:
    """Return whether the smaller side is a flow of its own, rather than labels for the other."""
    side, main = sorted((gutter.left, gutter.right), key=count_characters)
    lines = [fragment for fragment in side if not fragment.is_heading]
    if min(len(lines), len(main)) < MIN_UNHEADED_COLUMN_LINE_COUNT:
        return False
    headings = list_headings(side + main)
    if not headings or lines[-1].baseline < headings[0].baseline:
        return False
    if has_full_width_rule(headings[-1], gutter):
        return False
    if sum(bool(find_date_ranges(line.text)) for line in lines) > MAX_DATE_SHARE * len(lines):
        return False
    starts = list_block_starts(side)
    aligned_count = sum(
        any(abs(start.baseline - other.baseline) < 0.25 * start.style.size for other in main)
        for start in starts
    )
    return aligned_count <= MAX_ALIGNED_BLOCK_SHARE * len(starts)


def has_sections(side: list[Fragment]) -> bool:
    """Return whether side has a listed heading, or several aligned headings, with text below."""
    headings = list_headings(side[:-1])
    is_stacked = len({round(heading.left) for heading in headings}) < len(headings)
    return is_stacked or any(is_known_heading(heading.text) for heading in headings)


def has_adjacent_headings(gutter: Gutter) -> bool:
    """Return whether a listed heading has another in its style beside it, each above text."""
    pairs = product(list_headings(gutter.left[:-1]), list_headings(gutter.right[:-1]))
    return any(
        is_same_row(left, right)
        and left.style == right.style
        and (is_known_heading(left.text) or is_known_heading(right.text))
        for left, right in pairs
    )


def has_only_labels(side: list[Fragment]) -> bool:
    """Return whether side has several headings, which can wrap, and little else but dates."""
    headings = list_headings(side)
    styles = {heading.style for heading in headings}
    others = [fragment for fragment in side if fragment.style not in styles]
    label_line_count = len(side) - len(others)
    return (
        len(headings) > 2
        and label_line_count < 2 * len(headings)
        and sum(not is_date(fragment.text) for fragment in others) < len(headings)
    )


def has_margin_labels(gutter: Gutter) -> bool:
    """Return whether the left side holds the headings of the text on the right side."""
    labels = list_headings(gutter.left)
    text = [fragment for fragment in gutter.right if not fragment.is_heading]
    return has_only_labels(gutter.left) or (
        len(labels) > len(list_headings(gutter.right))
        and count_characters(gutter.left) < MAX_LABEL_TEXT_SHARE * count_characters(text)
        and any(classify_heading(label.text) is SectionKind.EXPERIENCE for label in labels)
    )


def is_ruled_form(gutter: Gutter) -> bool:
    lines = [fragment for fragment in gutter.left + gutter.right if not fragment.is_heading]
    cells = {line.cell for line in lines if line.cell}
    return max(len(cells), sum(line.has_rule for line in lines)) > MAX_RULED_LINE_SHARE * len(lines)


def separates_columns(gutter: Gutter, *, is_whole_page: bool) -> bool:
    has_two_flows = (
        (has_sections(gutter.left) and has_sections(gutter.right))
        or has_adjacent_headings(gutter)
        or (is_whole_page and has_sidebar(gutter))
    )
    return has_two_flows and not has_margin_labels(gutter) and not is_ruled_form(gutter)


def crop_gutter(gutter: Gutter, top: float, bottom: float) -> Gutter:
    left, right = (
        [fragment for fragment in side if top <= fragment.baseline < bottom]
        for side in (gutter.left, gutter.right)
    )
    return Gutter(gutter.x, left, right)


def trim_gutter(gutter: Gutter, fragments: list[Fragment]) -> Gutter:
    """Exclude the short lines of the full-width text above and below the columns."""
    left_headings, right_headings = list_headings(gutter.left), list_headings(gutter.right)
    if not left_headings or not right_headings:
        return gutter
    top, bottom = float("-inf"), float("inf")
    # With nothing beside them, the first left sections are the end of the full-width text.
    starts_mid_section = not gutter.left[0].is_heading and not any(
        fragment.baseline < right_headings[0].baseline and not find_date_ranges(fragment.text)
        for fragment in gutter.right
    )
    has_text_above = starts_mid_section and list_headings(fragments)[0] is not left_headings[0]
    for heading in left_headings if has_text_above else left_headings[:1]:
        if is_same_row(heading, right_headings[0]):
            top = min(heading.baseline, right_headings[0].baseline)
    end = max(gutter.left[-1].baseline, gutter.right[-1].baseline)
    following = next((fragment for fragment in fragments if fragment.baseline > end), None)
    if following and not following.is_heading and len(left_headings) > 1:
        heading_top = left_headings[-1].baseline - left_headings[-1].style.size
        beside = [fragment for fragment in gutter.right if fragment.baseline > heading_top]
        # Right-aligned dates under the last heading do not start at the column's edge.
        if all(item.left > right_headings[-1].left + 3 * item.style.size for item in beside):
            bottom = heading_top
    return crop_gutter(gutter, top, bottom)


def find_gutter(fragments: list[Fragment], *, is_whole_page: bool) -> Gutter | None:
    """Return the gutter that separates the most text, or None if there is one column."""
    fragments = sorted(fragments, key=attrgetter("baseline"))
    strips = [
        strip for x in list_candidate_positions(fragments) for strip in iterate_strips(fragments, x)
    ]

    def rank_strip(strip: Gutter) -> tuple[bool, int, float]:
        headings = list_headings(strip.right)
        # Among equal strips, the gutter is the one next to the second column's headings.
        distance = min((heading.left - strip.x for heading in headings), default=strip.x)
        has_headings = bool(headings and list_headings(strip.left))
        return has_headings, len(strip.left) + len(strip.right), -distance

    for strip in sorted(strips, key=rank_strip, reverse=True):
        if separates_columns(strip, is_whole_page=is_whole_page):
            gutter = trim_gutter(strip, fragments)
            return gutter if gutter.left and gutter.right else strip
    return None
