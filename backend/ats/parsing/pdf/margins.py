"""Finds page headers, page footers and page numbers."""

import re
from itertools import pairwise

from ats.parsing.pdf.model import Fragment
from ats.parsing.pdf.pages import Page
from ats.parsing.vocabulary import DOCUMENT_TITLE, PAGE_NUMBER

MARGIN_HEIGHT_SHARE = 0.13
MIN_BODY_DISTANCE_EM = 2.1
FIELD_SEPARATOR = re.compile(r" [-–—|·•] |, ")
SINGLE_DIGIT = re.compile(r"\b\d\b")


def get_repetition_key(fragment: Fragment) -> str:
    return SINGLE_DIGIT.sub("0", fragment.text)


def find_edge_block(page: Page, *, is_top: bool) -> list[Fragment]:
    """Return the fragments in the top or bottom margin that a gap separates from the body."""
    edge = 0 if is_top else page.frame.height
    fragments = sorted(page.fragments, key=lambda fragment: abs(fragment.baseline - edge))
    for index, (outer, inner) in enumerate(pairwise(fragments)):
        if outer.is_bullet or abs(outer.baseline - edge) > MARGIN_HEIGHT_SHARE * page.frame.height:
            break
        if abs(outer.baseline - inner.baseline) > MIN_BODY_DISTANCE_EM * outer.style.size:
            return fragments[: index + 1]
    # On a full page, only a page number identifies the outermost row.
    row = [item for item in fragments if abs(item.baseline - fragments[0].baseline) < 1]
    is_in_margin = row and abs(row[0].baseline - edge) < MARGIN_HEIGHT_SHARE * page.frame.height
    return row if is_in_margin and any(PAGE_NUMBER.fullmatch(item.text) for item in row) else []


def is_repeated(block: list[Fragment], blocks: list[list[Fragment]]) -> bool:
    return all(
        any(
            other.page_index != fragment.page_index
            and abs(other.baseline - fragment.baseline) < fragment.style.size
            and get_repetition_key(other) == get_repetition_key(fragment)
            for other_block in blocks
            for other in other_block
        )
        for fragment in block
    )


def has_page_label(block: list[Fragment]) -> bool:
    """Detect a document title or a page number, also as one field: "Maya Reid – Page 2"."""
    fields = (field for item in block for field in (item.text, *FIELD_SEPARATOR.split(item.text)))
    return any(PAGE_NUMBER.fullmatch(field) or DOCUMENT_TITLE.search(field) for field in fields)


def find_margin_fragments(pages: list[Page], body_size: float) -> list[Fragment]:
    """Return every fragment that is not part of the body text."""
    headers = [find_edge_block(page, is_top=True) for page in pages]
    footers = [find_edge_block(page, is_top=False) for page in pages]
    # The top of the first page stays in the body, where it is read as the contact block.
    fragments = [fragment for fragment in headers[0] if PAGE_NUMBER.fullmatch(fragment.text)]
    for header in headers[1:]:
        if has_page_label(header) or is_repeated(header, headers):
            fragments.extend(header)
    for footer in footers:
        has_small_font = len(pages) == 1 and all(
            fragment.style.size < 0.9 * body_size for fragment in footer
        )
        if has_small_font or has_page_label(footer) or is_repeated(footer, footers):
            fragments.extend(footer)
    return fragments


def remove_repetitions(margin_fragments: list[Fragment], body: list[Fragment]) -> list[Fragment]:
    """Return the first copy of each header or footer text that the body lacks."""
    body_texts = {fragment.text for fragment in body}
    first_copies: dict[str, Fragment] = {}
    for fragment in margin_fragments:
        if fragment.text not in body_texts:
            first_copies.setdefault(get_repetition_key(fragment), fragment)
    return list(first_copies.values())
