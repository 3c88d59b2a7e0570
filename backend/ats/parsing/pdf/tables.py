"""Finds ruled tables, and arranges their text so that each row is read cell by cell."""

from collections import Counter, defaultdict
from dataclasses import replace
from operator import attrgetter
from typing import NamedTuple

from ats.parsing.pdf.model import Box, Fragment, Graphics
from ats.parsing.wrapped_fields import is_split_heading, join_field_lines
from ats.word_count import UNSPACED_CHARACTER

RULE_JOIN_TOLERANCE = 2.5
MIN_GRID_RULE_COUNT = 3
MIN_CELL_WIDTH = 12.0
MAX_GRID_RULE_COUNT = 300
MAX_LABEL_WIDTH_EM = 6.0
MIN_OPEN_TABLE_COLUMN_COUNT = 3


class Grid(NamedTuple):
    horizontals: list[Box]
    verticals: list[Box]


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


def find_grid(fragments: list[Fragment], graphics: Graphics) -> Grid | None:
    """Return the page's rules if a vertical one with text on both sides crosses several others."""
    if not graphics.vertical_rules:
        return None
    horizontals = join_horizontal_rules(graphics.horizontal_rules)
    transposed = join_horizontal_rules([transpose_box(rule) for rule in graphics.vertical_rules])
    verticals = [transpose_box(rule) for rule in transposed]
    has_cells = any(is_cell_border(rule, horizontals, fragments) for rule in verticals)
    return Grid(horizontals, verticals) if has_cells else None


def has_open_table(fragments: list[Fragment]) -> bool:
    """Detect a table with no vertical rules: several rows whose cells share a horizontal rule."""
    cell_counts = Counter((item.rule, round(item.baseline)) for item in fragments if item.rule)
    return sum(count >= MIN_OPEN_TABLE_COLUMN_COUNT for count in cell_counts.values()) > 1


def find_enclosing_edges(edges: list[float], position: float) -> tuple[float, float] | None:
    before = [edge for edge in edges if edge < position]
    after = [edge for edge in edges if edge >= position]
    return (max(before), min(after)) if before and after else None


def find_cell(fragment: Fragment, grid: Grid) -> Box | None:
    x, y = (fragment.left + fragment.right) / 2, fragment.baseline - fragment.style.size / 3
    column_edges = [rule.left for rule in grid.verticals if rule.top < y < rule.bottom]
    row_edges = [rule.top for rule in grid.horizontals if rule.left < x < rule.right]
    column, row = find_enclosing_edges(column_edges, x), find_enclosing_edges(row_edges, y)
    return Box(column[0], row[0], column[1], row[1]) if column and row else None


def join_label(cell: Box, lines: list[Fragment]) -> list[Fragment]:
    """Return one fragment for a heading, or a narrow CJK label, that cell breaks into lines."""
    first, texts = lines[0], [line.text for line in lines]
    is_narrow = cell.width < MAX_LABEL_WIDTH_EM * first.style.size
    if is_split_heading(texts) or (is_narrow and all(map(UNSPACED_CHARACTER.match, texts))):
        return [replace(first, text=join_field_lines(texts))]
    return lines


def align_cells(fragments: list[Fragment], grid: Grid) -> list[Fragment]:
    """Move the text of each cell up to the first line of its row, since forms center it."""
    lines_by_cell: defaultdict[Box, list[Fragment]] = defaultdict(list)
    baseline_by_row_top: dict[float, float] = {}
    aligned = []
    for fragment in fragments:
        if cell := find_cell(fragment, grid):
            lines_by_cell[cell].append(fragment)
            baseline_by_row_top.setdefault(cell.top, fragment.baseline)
        else:
            aligned.append(fragment)
    for cell, lines in lines_by_cell.items():
        offset = lines[0].baseline - baseline_by_row_top[cell.top]
        aligned += [
            replace(line, baseline=line.baseline - offset, cell=cell)
            for line in join_label(cell, lines)
        ]
    return sorted(aligned, key=lambda fragment: (round(fragment.baseline), fragment.left))
