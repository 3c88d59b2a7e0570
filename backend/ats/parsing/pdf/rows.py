from operator import attrgetter

from ats.parsing.pdf.model import Fragment

MAX_ROW_OFFSET_EM = 0.55
HEADING_OFFSET_EM = 0.85


def is_same_row(first: Fragment, second: Fragment) -> bool:
    mean_size = (first.style.size + second.style.size) / 2
    return (
        first.page_index == second.page_index
        and abs(first.baseline - second.baseline) < MAX_ROW_OFFSET_EM * mean_size
    )


def get_vertical_position(fragment: Fragment) -> tuple[int, float]:
    """Sort a margin heading before the first line beside it, even if that line is higher."""
    offset = HEADING_OFFSET_EM * fragment.style.size if fragment.is_heading else 0.0
    return fragment.page_index, fragment.baseline - offset


def group_rows(fragments: list[Fragment]) -> list[list[Fragment]]:
    """Return the rows from top to bottom, each from left to right."""
    rows: list[list[Fragment]] = []
    for fragment in sorted(fragments, key=get_vertical_position):
        if rows and is_same_row(rows[-1][0], fragment):
            rows[-1].append(fragment)
        else:
            rows.append([fragment])
    return [sorted(row, key=attrgetter("left")) for row in rows]
