"""Builds paragraphs from flows: joins wrapped lines downwards, then the cells of a row."""

from itertools import pairwise

from ats.parsing.model import Paragraph
from ats.parsing.pdf.flows import Flow
from ats.parsing.pdf.hyphenation import LineJoiner
from ats.parsing.pdf.model import Fragment
from ats.parsing.pdf.rows import group_rows
from ats.parsing.pdf.wrapping import Block, continues_block

MAX_OPEN_BLOCK_COUNT = 12


def find_right_limit(flow: Flow, page_width: float) -> float:
    """Return the x at which the flow wraps. Its longest line may stop well before that."""
    rights = sorted((fragment.right for fragment in flow.fragments), reverse=True)
    mirrored_margin = page_width - min(fragment.left for fragment in flow.fragments)
    is_edge_shared = len(rights) > 2 and rights[0] - rights[2] < 0.04 * page_width
    if flow.is_column or is_edge_shared:
        return rights[0]
    return max(rights[0], mirrored_margin - 0.02 * page_width)


def measure_min_pitches(rows: list[list[Fragment]], right_limit: float) -> dict[float, float]:
    """Return the smallest baseline distance under a long line, by font size."""
    pitches: dict[float, float] = {}
    for row, next_row in pairwise(rows):
        upper, lower = row[-1], next_row[-1]
        size, pitch = lower.style.size, lower.baseline - upper.baseline
        is_long = upper.right - upper.left > 2 * (right_limit - upper.right)
        if upper.style == lower.style and len(row) == 1 and is_long and pitch >= size:
            pitches[size] = min(pitch, pitches.get(size, pitch))
    return pitches


def find_block_above(open_blocks: list[Block], line: Fragment) -> Block | None:
    for block in reversed(open_blocks[-MAX_OPEN_BLOCK_COUNT:]):
        if block.lines[-1].left < line.right and line.left < block.lines[-1].right:
            return block
    return None


def group_blocks(flow: Flow, page_width: float) -> list[list[Block]]:
    """Return the blocks of flow, grouped by the row in which they start."""
    rows = group_rows(flow.fragments)
    right_limit = find_right_limit(flow, page_width)
    min_pitches = measure_min_pitches(rows, right_limit)
    open_blocks: list[Block] = []
    block_rows = []
    for row in rows:
        new_blocks = []
        for line, neighbor in zip(row, [*row[1:], None], strict=True):
            block = find_block_above(open_blocks, line)
            if block and continues_block(block, line, min_pitches):
                block.lines.append(line)
            else:
                limit = neighbor.left - line.style.size if neighbor else right_limit
                block = Block([line], limit, has_neighbor=neighbor is not None)
                new_blocks.append(block)
            open_blocks.append(block)
        if new_blocks:
            block_rows.append(new_blocks)
    return block_rows


def build_paragraph(block: Block, joiner: LineJoiner, *, continues_row: bool) -> Paragraph:
    return Paragraph(
        text=joiner.join_lines([line.text for line in block.lines]),
        style=max(block.lines, key=lambda line: len(line.text)).style,
        is_bullet=block.lines[0].is_bullet,
        has_rule=block.lines[-1].has_rule,
        continues_row=continues_row,
    )


def build_paragraphs(flows: list[Flow], page_width: float, producer: str) -> list[Paragraph]:
    rows_by_flow = [group_blocks(flow, page_width) for flow in flows]
    blocks = [block for rows in rows_by_flow for row in rows for block in row]
    joiner = LineJoiner([[line.text for line in block.lines] for block in blocks], producer)
    paragraphs = []
    for flow, rows in zip(flows, rows_by_flow, strict=True):
        flow_paragraphs = [
            build_paragraph(block, joiner, continues_row=index > 0)
            for row in rows
            for index, block in enumerate(row)
        ]
        flow_paragraphs[0].starts_column = flow.is_independent
        paragraphs.extend(flow_paragraphs)
    return paragraphs
