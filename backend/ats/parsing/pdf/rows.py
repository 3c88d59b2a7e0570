from operator import attrgetter

from ats.parsing.pdf.model import Fragment

MAX_ROW_OFFSET_EM = 0.55


def is_same_row(first: Fragment, second: Fragment) -> bool:
    mean_size = (first.style.size + second.style.size) / 2
    return (
        first.page_index == second.page_index
        and abs(first.baseline - second.baseline) < MAX_ROW_OFFSET_EM * mean_size
    )


def group_rows(fragments: list[Fragment]) -> list[list[Fragment]]:
    """Return the rows from top to bottom, each from left to right."""
    rows: list[list[Fragment]] = []
    for fragment in sorted(fragments, key=attrgetter("page_index", "baseline")):
        if rows and is_same_row(rows[-1][0], fragment):
            rows[-1].append(fragment)
        else:
            rows.append([fragment])
    return [sorted(row, key=attrgetter("left")) for row in rows]
