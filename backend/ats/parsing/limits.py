"""Bounds on the size of a document, which also bound the time and memory of parsing."""

from ats.parsing.errors import DocumentError, DocumentErrorCode

MAX_PAGE_COUNT = 6
MAX_CHARACTER_COUNT = 60_000
MAX_LINE_COUNT = 3_000
MAX_FRAGMENTS_PER_PAGE = 800
MAX_LINK_COUNT = 50  # Further links keep only their labels, as do longer ones.
MAX_LINK_LENGTH = 250
MAX_DECOMPRESSED_BYTES = 40 * 1024 * 1024
MAX_DOCX_ELEMENT_COUNT = 500_000
MAX_DOCX_PART_COUNT = 1_000
MAX_PDF_OBJECTS_PER_PAGE = 100_000


def check_page_count(page_count: int) -> None:
    if page_count > MAX_PAGE_COUNT:
        params = {"count": page_count, "limit": MAX_PAGE_COUNT}
        raise DocumentError(DocumentErrorCode.TOO_MANY_PAGES, params)


def check_content_size(size: int, limit: int) -> None:
    if size > limit:
        raise DocumentError(DocumentErrorCode.TOO_MUCH_TEXT)
