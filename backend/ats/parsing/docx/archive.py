"""Opens a DOCX with bounded memory."""

import zipfile
import zlib
from io import BytesIO

import docx
from docx.document import Document
from docx.exceptions import PythonDocxError
from docx.opc.exceptions import OpcError
from lxml import etree

from ats.parsing.errors import DocumentError, DocumentErrorCode
from ats.parsing.limits import (
    MAX_DECOMPRESSED_BYTES,
    MAX_DOCX_ELEMENT_COUNT,
    MAX_DOCX_PART_COUNT,
    check_content_size,
)

ALLOWED_COMPRESSION_TYPES = (zipfile.ZIP_STORED, zipfile.ZIP_DEFLATED)
ZIP_ENCRYPTION_FLAG = 0x1
ZIP_ERRORS = (zipfile.BadZipFile, zlib.error, EOFError, NotImplementedError, OverflowError)
# python-docx raises built-in errors for a missing part or attribute.
PACKAGE_ERRORS = (OpcError, PythonDocxError, AttributeError, LookupError, TypeError, ValueError)


def decompress_archive(content: bytes) -> BytesIO:
    """Return an uncompressed copy, because python-docx would inflate parts with no size limit."""
    output = BytesIO()
    with zipfile.ZipFile(BytesIO(content)) as source, zipfile.ZipFile(output, "w") as target:
        parts = list({part.filename: part for part in source.infolist()}.values())
        check_content_size(len(parts), MAX_DOCX_PART_COUNT)
        check_content_size(sum(part.file_size for part in parts), MAX_DECOMPRESSED_BYTES)
        tag_count = 0
        for part in parts:
            if part.flag_bits & ZIP_ENCRYPTION_FLAG:
                raise DocumentError(DocumentErrorCode.ENCRYPTED_FILE)
            if part.compress_type not in ALLOWED_COMPRESSION_TYPES:
                raise DocumentError(DocumentErrorCode.CORRUPT_FILE)
            with source.open(part) as stream:
                part_content = stream.read(part.file_size)
            tag_count += part_content.count(b"<")
            check_content_size(tag_count, MAX_DOCX_ELEMENT_COUNT)
            target.writestr(part.filename, part_content)
    return output


def open_document(content: bytes) -> Document:
    try:
        return docx.Document(decompress_archive(content))
    except (*ZIP_ERRORS, *PACKAGE_ERRORS, etree.LxmlError) as error:
        raise DocumentError(DocumentErrorCode.CORRUPT_FILE) from error
