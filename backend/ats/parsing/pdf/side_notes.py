"""Dates and locations that are stacked in a side column, beside the bullets of their entry."""

from ats.dates import find_date_ranges
from ats.parsing.pdf.model import Fragment
from ats.parsing.pdf.wrapping import MAX_ALIGNMENT_ERROR_EM, Block
from ats.parsing.wrapped_fields import is_date

MAX_STACK_PITCH_EM = 1.8
MAX_DISPLACED_ROW_COUNT = 4


def is_stacked(upper: Fragment, lower: Fragment) -> bool:
    size = lower.style.size
    edge_offset = min(abs(upper.left - lower.left), abs(upper.right - lower.right))
    return (
        0 < lower.baseline - upper.baseline < MAX_STACK_PITCH_EM * size
        and edge_offset < MAX_ALIGNMENT_ERROR_EM * size
        and not (upper.is_bullet or upper.is_heading or lower.is_heading)
        # A second date belongs to the bullet beside it.
        and not (find_date_ranges(upper.text) and find_date_ranges(lower.text))
    )


def is_beside(line: Fragment, bullet: Block) -> bool:
    first, last = bullet.lines[0], bullet.lines[-1]
    return (
        line.page_index == last.page_index
        and line.baseline < last.baseline + line.style.size
        and (line.right < first.left or line.left > first.right)
    )


def attach_displaced_dates(rows: list[list[Block]]) -> None:
    """Move each date that a margin heading pushed down to the entry title beside that heading."""
    for index, row in enumerate(rows):
        if len(row) != 2 or not row[0].lines[0].is_heading:
            continue
        title = row[1].lines[0]
        for next_row in rows[index + 1 : index + MAX_DISPLACED_ROW_COUNT]:
            lines = [block.lines[0] for block in next_row]
            if any(line.is_heading or line.style == title.style for line in lines):
                break
            if lines[0].right < title.left and is_date(lines[0].text):
                row.insert(1, next_row.pop(0))
                break


def attach_side_notes(rows: list[list[Block]]) -> list[list[Block]]:
    """Move each block beside a bullet to the entry row that has the block above it."""
    entry_row: list[Block] = []
    bullet = None
    for row in rows:
        bullet = next((block for block in row if block.lines[0].is_bullet), bullet)
        for block in [block for block in row if not block.lines[0].is_bullet]:
            line = block.lines[0]
            candidates = entry_row if bullet and is_beside(line, bullet) else []
            upper = next((item for item in candidates if is_stacked(item.lines[-1], line)), None)
            if upper:
                row.remove(block)
                entry_row.insert(entry_row.index(upper) + 1, block)
        if any(not block.lines[0].is_bullet for block in row):
            entry_row = row
    return [row for row in rows if row]
