"""Marks the drawn bullet, the rule, the alignment and the space above each fragment."""

from bisect import bisect_left
from collections import Counter
from operator import attrgetter

from ats.parsing.pdf.model import Box, Fragment, Graphics

MAX_BULLET_DISTANCE_EM = 2.5
MAX_BULLET_WIDTH_EM = 0.66  # An unmapped glyph that is wider is an icon.
MIN_SHADING_ASPECT_RATIO = 10
MAX_SPACE_ABOVE = 45.0

get_top = attrgetter("top")


def select_between(boxes: list[Box], top: float, bottom: float) -> list[Box]:
    """Return the boxes whose top edge is in the range. boxes is sorted by top edge."""
    return boxes[bisect_left(boxes, top, key=get_top) : bisect_left(boxes, bottom, key=get_top)]


def has_drawn_bullet(fragment: Fragment, dots: list[Box]) -> bool:
    size = fragment.style.size
    row_dots = select_between(dots, fragment.baseline - 0.85 * size, fragment.baseline)
    distances = [(fragment.left - dot.right) / size for dot in row_dots]
    nearby = [distance for distance in distances if 0 < distance < 2 * MAX_BULLET_DISTANCE_EM]
    # Several dots side by side are a rating or a leader.
    return bool(nearby) and min(nearby) < MAX_BULLET_DISTANCE_EM and max(nearby) - min(nearby) < 0.2


def find_rule(fragment: Fragment, rules: list[Box]) -> Box | None:
    size = fragment.style.size
    for rule in select_between(rules, fragment.baseline - size / 2, fragment.baseline + size):
        is_underline = abs(rule.left - fragment.left) + abs(rule.right - fragment.right) < size
        if is_underline or rule.left - 2 * size < fragment.right < rule.right - size:
            return rule
    return None


def list_rules(graphics: Graphics) -> list[Box]:
    """Return the horizontal rules and the bottom edges of shaded lines, from top to bottom."""
    edges = [
        box._replace(top=box.bottom)
        for box in graphics.backgrounds
        if box.width > MIN_SHADING_ASPECT_RATIO * box.height
    ]
    return sorted(graphics.horizontal_rules + edges, key=get_top)


def measure_space_above(fragments: list[Fragment], index: int) -> float | None:
    """Return the distance to the nearest text above fragments[index], which are in row order."""
    fragment = fragments[index]
    for other_index in reversed(range(index)):
        other = fragments[other_index]
        space = fragment.baseline - fragment.style.size - other.baseline
        if space > MAX_SPACE_ABOVE:
            break
        overlaps = other.left < fragment.right and fragment.left < other.right
        if overlaps or (fragment.indent is None and space > 0):
            return space
    return None


def mark_decorations(fragments: list[Fragment], graphics: Graphics, page_width: float) -> None:
    dots = sorted(graphics.dots, key=get_top)
    rules = list_rules(graphics)
    indent_counts = Counter(round(fragment.left) for fragment in fragments)
    for index, fragment in enumerate(fragments):
        # A line can be centered by chance, in which case other lines share its left edge.
        indent = round(fragment.left)
        is_centered = abs(fragment.left + fragment.right - page_width) < fragment.style.size
        fragment.indent = None if is_centered and indent_counts[indent] < 3 else indent
        fragment.space_above = measure_space_above(fragments, index)
        fragment.rule = find_rule(fragment, rules) if rules else None
        if 0 < fragment.icon_width < MAX_BULLET_WIDTH_EM * fragment.style.size:
            fragment.is_bullet = True
        elif dots and not fragment.is_bullet:
            fragment.is_bullet = has_drawn_bullet(fragment, dots)
