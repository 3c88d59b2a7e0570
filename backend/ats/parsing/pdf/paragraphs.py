"""Builds paragraphs from flows: joins wrapped lines downwards, then the cells of a row."""

from collections import ChainMap, Counter
from itertools import pairwise

from ats.dates import find_date_ranges
from ats.parsing.model import Paragraph
from ats.parsing.pdf.flows import Flow
from ats.parsing.pdf.hyphenation import LineJoiner
from ats.parsing.pdf.model import Fragment
from ats.parsing.pdf.rows import group_rows
from ats.parsing.pdf.side_notes import attach_displaced_dates, attach_side_notes
from ats.parsing.pdf.wrapping import Block, continues_block

EDGE_PADDING = 20.0
MAX_OPEN_BLOCK_COUNT = 12
MAX_RAGGED_EDGE_SHARE = 0.06
MAX_DATE_COLUMN_GAP_SHARE = 0.16


def remove_date_column(fragments: list[Fragment], width: float) -> list[Fragment]:
    """Omit a narrow column on the right if the long lines stop just before it."""
    text_right = max(
        (item.right for item in fragments if item.right - item.left > width / 2), default=0
    )
    column_left = min((item.left for item in fragments if item.right > text_right), default=0)
    if 0 < column_left - text_right < MAX_DATE_COLUMN_GAP_SHARE * width:
        return [fragment for fragment in fragments if fragment.right <= text_right]
    return fragments


def find_right_limit(flow: Flow) -> float:
    """Return the x at which the flow wraps. Its longest line may stop well before that."""
    max_right = max(fragment.right for fragment in flow.fragments)
    width = max_right - min(fragment.left for fragment in flow.fragments)
    for fragments in (remove_date_column(flow.fragments, width), flow.fragments):
        rights = sorted((fragment.right for fragment in fragments), reverse=True)
        if len(rights) > 2 and rights[0] - rights[2] < MAX_RAGGED_EDGE_SHARE * width:
            return rights[0]
    return max(max_right, flow.right_edge - EDGE_PADDING)


def measure_min_pitches(flow: Flow) -> dict[float, float]:
    """Return the smallest baseline distance under a long line, by font size."""
    pitches: dict[float, float] = {}
    right_limit = find_right_limit(flow)
    for row, next_row in pairwise(group_rows(flow.fragments)):
        upper, lower = row[-1], next_row[-1]
        size, pitch = lower.style.size, lower.baseline - upper.baseline
        is_long = upper.right - upper.left > 4 * (right_limit - upper.right)
        is_aligned = abs(upper.left - lower.left) < size
        if upper.style == lower.style and is_long and is_aligned and pitch >= size:
            pitches[size] = min(pitch, pitches.get(size, pitch))
    return pitches


def restore_leading_dash(block: Block, line: Fragment, marker_counts: Counter[str]) -> None:
    """Undo the bullet on a wrapped line that only happens to start with a dash."""
    last, dash = block.lines[-1], line.marker
    if (
        dash is None
        or dash.text not in "-–—"
        or block.right_limit - last.right > 2 * last.style.size
    ):
        return
    dates = find_date_ranges(f"{last.text} {dash.text} {line.text}")
    is_in_range = any(found.span[0] < len(last.text) < found.span[1] for found in dates)
    if is_in_range or (marker_counts[dash.text] == 1 and last.last_style == line.first_style):
        line.text, line.left, line.is_bullet = f"{dash.text} {line.text}", dash.left, False


def find_block_above(open_blocks: list[Block], line: Fragment) -> Block | None:
    for block in reversed(open_blocks[-MAX_OPEN_BLOCK_COUNT:]):
        last = block.lines[-1]
        overlap = min(last.right, line.right) - max(last.left, line.left)
        if overlap > min(last.right - last.left, line.right - line.left) / 4:
            return block
    return None


def start_block(
    line: Fragment, left_limit: float, right_limit: float, neighbor: Fragment | None
) -> Block:
    if line.cell:
        padding = min(line.left - line.cell.left, line.style.size)
        return Block([line], line.cell.left, line.cell.right - padding, has_neighbor=False)
    if neighbor:
        return Block([line], left_limit, neighbor.left - line.style.size, has_neighbor=True)
    return Block([line], left_limit, right_limit, has_neighbor=False)


def group_blocks(flow: Flow, min_pitches: dict[float, float]) -> list[list[Block]]:
    """Return the blocks of flow, grouped by the row in which they start."""
    rows = group_rows(flow.fragments)
    right_limit = find_right_limit(flow)
    flow_left = min(fragment.left for fragment in flow.fragments)
    marker_counts = Counter(item.marker.text for item in flow.fragments if item.marker)
    open_blocks: list[Block] = []
    block_rows = []
    for row in rows:
        new_blocks = []
        left_limits = [flow_left, *(line.right for line in row[:-1])]
        for line, left_limit, neighbor in zip(row, left_limits, [*row[1:], None], strict=True):
            block = find_block_above(open_blocks, line)
            if block:
                restore_leading_dash(block, line, marker_counts)
            if block and continues_block(block, line, min_pitches):
                block.lines.append(line)
            else:
                block = start_block(line, left_limit, right_limit, neighbor)
                new_blocks.append(block)
            open_blocks.append(block)
        if new_blocks:
            block_rows.append(new_blocks)
    attach_displaced_dates(block_rows)
    return attach_side_notes(block_rows)


def build_paragraph(
    block: Block, joiner: LineJoiner, flow_left: float, *, continues_row: bool
) -> Paragraph:
    first = block.lines[0]
    return Paragraph(
        text=joiner.join_lines([line.text for line in block.lines]),
        style=max(block.lines, key=lambda line: len(line.text)).style,
        is_bullet=first.is_bullet,
        has_rule=block.lines[-1].has_rule,
        indent=None if first.indent is None else round(first.left - flow_left),
        space_above=0.0 if continues_row else first.space_above,
        continues_row=continues_row,
    )


def build_paragraphs(flows: list[Flow], producer: str) -> list[Paragraph]:
    pitches_by_flow = [measure_min_pitches(flow) for flow in flows]
    rows_by_flow = [
        # A flow with no wrapped line of its own takes the line pitch of the others.
        group_blocks(flow, dict(ChainMap(pitches, *pitches_by_flow)))
        for flow, pitches in zip(flows, pitches_by_flow, strict=True)
    ]
    blocks = [block for rows in rows_by_flow for row in rows for block in row]
    joiner = LineJoiner([[line.text for line in block.lines] for block in blocks], producer)
    paragraphs = []
    for flow, rows in zip(flows, rows_by_flow, strict=True):
        flow_left = min(fragment.left for fragment in flow.fragments)
        flow_paragraphs = [
            build_paragraph(block, joiner, flow_left, continues_row=index > 0)
            for row in rows
            for index, block in enumerate(row)
        ]
        flow_paragraphs[0].starts_column = flow.is_independent
        paragraphs.extend(flow_paragraphs)
    return paragraphs
