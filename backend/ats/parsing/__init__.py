"""Reads a PDF or DOCX into a structured CV. See docs/parsing.md."""

from ats.parsing.errors import DocumentError, DocumentErrorCode
from ats.parsing.file_type import FileType, detect_file_type
from ats.parsing.limits import MAX_PAGE_COUNT
from ats.parsing.pipeline import parse_cv

__all__ = [
    "MAX_PAGE_COUNT",
    "DocumentError",
    "DocumentErrorCode",
    "FileType",
    "detect_file_type",
    "parse_cv",
]
