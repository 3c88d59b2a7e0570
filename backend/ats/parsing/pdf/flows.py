"""Reading order: splits pages into flows, each of which is read from top to bottom."""

from dataclasses import dataclass, replace

from ats.parsing.pdf.gutters import Gutter, count_characters, find_gutter
from ats.parsing.pdf.model import Fragment

MAX_SPLIT_DEPTH = 3
MAX_CENTER_OFFSET_SHARE = 0.04

# A horizontal slice of the document: two columns, or full-width text.
Band = Gutter | list[Fragment]


@dataclass(frozen=True)
class Flow:
    fragments: list[Fragment]
    right_edge: float  # The page margin or the next column.
    is_column: bool = False
    is_independent: bool = False  # It does not continue the text of the preceding flow.


def split_bands(fragments: list[Fragment], depth: int) -> list[Band]:
    gutter = find_gutter(fragments, is_whole_page=depth == 0) if depth < MAX_SPLIT_DEPTH else None
    if gutter is None:
        return [fragments] if fragments else []
    inside = {*gutter.left, *gutter.right}
    outside = [fragment for fragment in fragments if fragment not in inside]
    top = min(gutter.left[0].baseline, gutter.right[0].baseline)
    return [
        *split_bands([fragment for fragment in outside if fragment.baseline <= top], depth + 1),
        gutter,
        *split_bands([fragment for fragment in outside if fragment.baseline > top], depth + 1),
    ]


def is_centered(gutter: Gutter, page_width: float) -> bool:
    """Text runs from one equal column into the next; a sidebar continues on the next page."""
    return abs(gutter.x - page_width / 2) < MAX_CENTER_OFFSET_SHARE * page_width


def continue_columns(gutter: Gutter, fragments: list[Fragment]) -> Gutter | None:
    """Return gutter extended over the next page's fragments, or None if any of them crosses it."""
    left = [fragment for fragment in fragments if fragment.right <= gutter.x]
    right = [fragment for fragment in fragments if fragment.right > gutter.x]
    left_edge = max(fragment.right for fragment in gutter.left)
    if any(fragment.left < left_edge for fragment in right):
        return None
    return Gutter(gutter.x, gutter.left + left, gutter.right + right)


def collect_bands(pages: list[list[Fragment]], page_width: float, depth: int) -> list[Band]:
    bands: list[Band] = []
    for fragments in pages:
        last = bands[-1] if bands else None
        if (
            isinstance(last, Gutter)
            and not is_centered(last, page_width)
            and (continued := continue_columns(last, fragments))
        ):
            bands[-1] = continued
            continue
        page_bands = split_bands(fragments, depth)
        if isinstance(last, list) and page_bands and isinstance(page_bands[0], list):
            bands[-1] = last + page_bands[0]
            page_bands = page_bands[1:]
        bands.extend(page_bands)
    return bands


def split_column(column: Flow, page_width: float, depth: int) -> list[Flow]:
    """Return the flows of one side of a gutter, which may hold further columns."""
    page_indices = sorted({fragment.page_index for fragment in column.fragments})
    pages = [[item for item in column.fragments if item.page_index == i] for i in page_indices]
    first, *others = order_flows(pages, page_width, column.right_edge, depth + 1)
    return [replace(first, is_column=True, is_independent=column.is_independent), *others]


def order_flows(
    pages: list[list[Fragment]], page_width: float, right_edge: float, depth: int = 0
) -> list[Flow]:
    bands = collect_bands(pages, page_width, depth)
    flows = []
    for band, next_band in zip(bands, [*bands[1:], None], strict=False):
        if isinstance(band, list):
            flows.append(Flow(band, right_edge))
            continue
        has_sidebar = not is_centered(band, page_width)
        columns = [
            Flow(band.left, band.x, is_independent=has_sidebar),
            Flow(band.right, right_edge, is_independent=has_sidebar),
        ]
        if has_sidebar and isinstance(next_band, list) and not next_band[0].is_heading:
            # The text below continues the main column, so that column is read last.
            columns.sort(key=lambda column: count_characters(column.fragments))
        flows += [flow for column in columns for flow in split_column(column, page_width, depth)]
    return flows
