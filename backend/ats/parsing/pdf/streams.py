"""Bounds the decompressed size of a PDF, because PDFium inflates streams with no limit."""

import re
import zlib
from contextlib import suppress

from ats.parsing.limits import MAX_DECOMPRESSED_BYTES, check_content_size

ZLIB_STREAM_START = re.compile(rb"stream\r?\n(?=[\x48\x58\x68\x78])")
# Parsing does not decode images, and a font program is not expanded into page objects.
IMAGE_OR_FONT = re.compile(rb"/Subtype\s*/(?:Image|\w*Type\dC)\b|/Length1\b")


def check_decompressed_size(content: bytes) -> None:
    byte_count = 0
    for pdf_object in content.split(b"endobj"):
        start = ZLIB_STREAM_START.search(pdf_object)
        if start is None or IMAGE_OR_FONT.search(pdf_object, 0, start.start()):
            continue
        with suppress(zlib.error):  # PDFium decides whether a damaged stream is fatal.
            stream = pdf_object[start.end() :]
            byte_count += len(zlib.decompressobj().decompress(stream, MAX_DECOMPRESSED_BYTES + 1))
        check_content_size(byte_count, MAX_DECOMPRESSED_BYTES)
