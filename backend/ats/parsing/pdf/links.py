"""Reads a page's link annotations."""

import ctypes

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from ats.parsing.limits import MAX_LINK_COUNT, MAX_LINK_LENGTH
from ats.parsing.model import Link


def read_url(page: pdfium.PdfPage, link: pdfium_c.FPDF_LINK) -> str:
    """Return "" if link has no URL, or one over MAX_LINK_LENGTH."""
    buffer = ctypes.create_string_buffer(MAX_LINK_LENGTH + 1)
    pdfium_c.FPDFAction_GetURIPath(page.pdf, pdfium_c.FPDFLink_GetAction(link), buffer, len(buffer))
    return buffer.value.decode(errors="replace")


def read_links(text_page: pdfium.PdfTextPage) -> list[Link]:
    links: list[Link] = []
    position, link, box = ctypes.c_int(), pdfium_c.FPDF_LINK(), pdfium_c.FS_RECTF()
    while len(links) < MAX_LINK_COUNT and pdfium_c.FPDFLink_Enumerate(
        text_page.page, position, link
    ):
        url = read_url(text_page.page, link)
        if url.startswith("http") and pdfium_c.FPDFLink_GetAnnotRect(link, box):
            label = text_page.get_text_bounded(box.left, box.bottom, box.right, box.top)
            links.append(Link(label, url))
    return links
