"""File type detection by content. It decompresses nothing, so API threads can call it."""

from enum import StrEnum

from ats.parsing.errors import DocumentError, DocumentErrorCode

PDF_SIGNATURE = b"%PDF-"
MAX_PDF_SIGNATURE_OFFSET = 1024
ZIP_SIGNATURE = b"PK\x03\x04"
ZIP_END_SIGNATURE = b"PK\x05\x06"
DOCX_MAIN_PART_PREFIX = b"word/document"
# Word stores both .doc files and password-protected .docx files as OLE compound files.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1"
ERROR_CODE_BY_OLE_STREAM = {
    "EncryptedPackage": DocumentErrorCode.ENCRYPTED_FILE,
    "WordDocument": DocumentErrorCode.LEGACY_DOC_FILE,
}


class FileType(StrEnum):
    PDF = "pdf"
    DOCX = "docx"


def detect_file_type(content: bytes) -> FileType:
    """Return the type of content, or raise DocumentError if it is neither PDF nor DOCX."""
    if not content or content.isspace():
        raise DocumentError(DocumentErrorCode.EMPTY_FILE)
    if content.startswith(ZIP_SIGNATURE):
        if ZIP_END_SIGNATURE not in content:
            raise DocumentError(DocumentErrorCode.CORRUPT_FILE)
        if DOCX_MAIN_PART_PREFIX in content:
            return FileType.DOCX
    elif content.startswith(OLE_SIGNATURE):
        for stream_name, code in ERROR_CODE_BY_OLE_STREAM.items():
            if stream_name.encode("utf-16-le") in content:
                raise DocumentError(code)
    elif PDF_SIGNATURE in content[:MAX_PDF_SIGNATURE_OFFSET]:
        return FileType.PDF
    raise DocumentError(DocumentErrorCode.UNSUPPORTED_FILE_TYPE)
