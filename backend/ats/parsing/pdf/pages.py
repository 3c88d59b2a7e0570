"""Opens a PDF with PDFium and reads each page into fragments and graphics."""

from dataclasses import dataclass

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from ats.parsing.errors import DocumentError, DocumentErrorCode
from ats.parsing.limits import (
    MAX_CHARACTER_COUNT,
    MAX_FRAGMENTS_PER_PAGE,
    check_content_size,
    check_page_count,
)
from ats.parsing.model import Link
from ats.parsing.pdf.bidi import is_rtl_text
from ats.parsing.pdf.characters import CharacterReader, read_page_text
from ats.parsing.pdf.clusters import COMPLEX_SCRIPT, read_clusters
from ats.parsing.pdf.decorations import mark_decorations
from ats.parsing.pdf.fragments import build_fragments
from ats.parsing.pdf.graphics import GraphicsReader
from ats.parsing.pdf.links import read_links
from ats.parsing.pdf.model import Fragment, Graphics, PageFrame
from ats.parsing.pdf.streams import check_decompressed_size
from ats.parsing.pdf.tables import align_cells, find_grid, has_open_table
from ats.parsing.pdf.visibility import partition_tokens
from ats.parsing.pdf.words import WordReader

ENCRYPTION_ERROR_CODES = (pdfium_c.FPDF_ERR_PASSWORD, pdfium_c.FPDF_ERR_SECURITY)


@dataclass(frozen=True)
class Page:
    frame: PageFrame
    fragments: list[Fragment]
    hidden_fragments: list[Fragment]
    graphics: Graphics
    has_table: bool
    links: list[Link]


def remove_rotation(page: pdfium.PdfPage) -> None:
    """Apply the page's display rotation to its objects, in memory."""
    if rotation := page.get_rotation():
        matrix = pdfium.PdfMatrix().rotate(rotation)
        bounds = matrix.on_rect(*page.get_bbox())
        for page_object in page.get_objects(max_depth=1):
            page_object.transform(matrix)
        page.set_mediabox(*bounds)
        page.set_cropbox(*bounds)
        page.set_rotation(0)


def read_page(text_page: pdfium.PdfTextPage, text: str, page_index: int, *, is_rtl: bool) -> Page:
    left, bottom, right, top = text_page.page.get_bbox()
    frame = PageFrame(left, top, right - left, top - bottom, is_rtl)
    reader = CharacterReader(text_page, text, frame)
    is_complex = is_rtl or COMPLEX_SCRIPT.search(text) is not None
    graphics = GraphicsReader(frame, include_text=is_complex).read_page(text_page.page)
    if is_complex:
        tokens = read_clusters(reader, graphics.text_objects)
        graphics.text_objects.clear()  # The handles are invalid once the document is closed.
    else:
        tokens = WordReader(reader).read_tokens()
    visible_tokens, hidden_tokens = partition_tokens(tokens, text_page.page, graphics, frame)
    fragments = build_fragments(visible_tokens, page_index, is_rtl=is_rtl)
    check_content_size(len(fragments), MAX_FRAGMENTS_PER_PAGE)
    mark_decorations(fragments, graphics, frame.width)
    if grid := find_grid(fragments, graphics):
        fragments = align_cells(fragments, grid)
    hidden_fragments = build_fragments(hidden_tokens, page_index, is_rtl=is_rtl)
    has_table = grid is not None or has_open_table(fragments)
    links = read_links(text_page) if page_index == 0 else []
    return Page(frame, fragments, hidden_fragments, graphics, has_table, links)


def read_pages(document: pdfium.PdfDocument) -> list[Page]:
    check_page_count(len(document))
    text_pages = []
    for page in document:
        remove_rotation(page)
        text_pages.append(page.get_textpage())
        check_content_size(sum(item.count_chars() for item in text_pages), MAX_CHARACTER_COUNT)
    texts = [read_page_text(text_page) for text_page in text_pages]
    is_rtl = is_rtl_text("".join(texts))
    return [
        read_page(text_page, texts[page_index], page_index, is_rtl=is_rtl)
        for page_index, text_page in enumerate(text_pages)
    ]


def read_pdf(content: bytes) -> tuple[list[Page], str]:
    """Return the pages of a PDF and the names of the programs that produced it."""
    check_decompressed_size(content)
    try:
        with pdfium.PdfDocument(content) as document:
            programs = [document.get_metadata_value(key) for key in ("Creator", "Producer")]
            return read_pages(document), " ".join(programs)
    except pdfium.PdfiumError as error:
        is_encrypted = error.err_code in ENCRYPTION_ERROR_CODES
        code = DocumentErrorCode.ENCRYPTED_FILE if is_encrypted else DocumentErrorCode.CORRUPT_FILE
        raise DocumentError(code) from error
    except UnicodeDecodeError as error:
        raise DocumentError(DocumentErrorCode.CORRUPT_FILE) from error
