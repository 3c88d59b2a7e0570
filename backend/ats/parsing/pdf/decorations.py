"""Relates drawn shapes to text: bullets, heading rules and table grids."""

from bisect import bisect_left
from operator import attrgetter

from ats.parsing.pdf.model import Box, Fragment, Graphics

MAX_BULLET_DISTANCE_EM = 2.5
MAX_BULLET_WIDTH_EM = 0.66  # An unmapped glyph that is wider is an icon.
RULE_JOIN_TOLERANCE = 2.5
MIN_GRID_RULE_COUNT = 3
MIN_CELL_WIDTH = 12.0
MAX_GRID_RULE_COUNT = 300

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


def has_rule(fragment: Fragment, rules: list[Box]) -> bool:
    size = fragment.style.size
    return any(
        rule.left < fragment.right + 2 * size and rule.right > fragment.right + size
        for rule in select_between(rules, fragment.baseline - size / 2, fragment.baseline + size)
    )


def mark_decorations(fragments: list[Fragment], graphics: Graphics) -> None:
    dots = sorted(graphics.dots, key=get_top)
    rules = sorted(graphics.horizontal_rules, key=get_top)
    for fragment in fragments:
        fragment.has_rule = bool(rules) and has_rule(fragment, rules)
        if 0 < fragment.icon_width < MAX_BULLET_WIDTH_EM * fragment.style.size:
            fragment.is_bullet = True
        elif dots and not fragment.is_bullet:
            fragment.is_bullet = has_drawn_bullet(fragment, dots)


def transpose_box(box: Box) -> Box:
    return Box(box.top, box.left, box.bottom, box.right)


def join_horizontal_rules(rules: list[Box]) -> list[Box]:
    """Join collinear pieces, since producers draw a border cell by cell. Longest first."""
    joined: list[Box] = []
    for rule in sorted(rules, key=lambda rule: ((rule.top + rule.bottom) // 2, rule.left)):
        last = joined[-1] if joined else None
        if (
            last
            and abs(rule.top - last.top) < RULE_JOIN_TOLERANCE
            and last.left <= rule.left < last.right + RULE_JOIN_TOLERANCE
        ):
            joined[-1] = last._replace(right=max(last.right, rule.right))
        else:
            joined.append(rule)
    return sorted(joined, key=attrgetter("width"), reverse=True)[:MAX_GRID_RULE_COUNT]


def is_cell_border(vertical: Box, horizontals: list[Box], fragments: list[Fragment]) -> bool:
    crossing = [
        rule
        for rule in horizontals
        if rule.left + MIN_CELL_WIDTH < vertical.left < rule.right - MIN_CELL_WIDTH
        and vertical.top - RULE_JOIN_TOLERANCE < rule.bottom
        and rule.top < vertical.bottom + RULE_JOIN_TOLERANCE
    ]
    if len({rule.top // MIN_CELL_WIDTH for rule in crossing}) < MIN_GRID_RULE_COUNT:
        return False
    grid = Box(crossing[0].left, vertical.top, crossing[0].right, vertical.bottom)
    cells = [fragment for fragment in fragments if grid.contains(fragment.left, fragment.baseline)]
    return len({cell.left < vertical.left for cell in cells}) == 2


def has_table(fragments: list[Fragment], graphics: Graphics) -> bool:
    """Return whether a vertical rule with text on both sides crosses several horizontal rules."""
    if not graphics.vertical_rules:
        return False
    horizontals = join_horizontal_rules(graphics.horizontal_rules)
    verticals = join_horizontal_rules([transpose_box(rule) for rule in graphics.vertical_rules])
    return any(is_cell_border(transpose_box(rule), horizontals, fragments) for rule in verticals)
