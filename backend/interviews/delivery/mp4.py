"""Reads the packet count that an MP4 file declares.

FFmpeg allocates about 40 bytes per declared packet while it opens a file, and PyAV cannot limit
that. A corrupt header of a few bytes could therefore take gigabytes.
"""

import re
from collections.abc import Iterator

BOX_HEADER_BYTES = 8
EXTENDED_SIZE_MARKER = 1

# The sample_count field of a sample size box or a track run box (ISO/IEC 14496-12).
_PACKET_COUNT_FIELD = re.compile(rb"(?=(?:stsz.{8}|stz2.{8}|trun.{4})(.{4}))", re.DOTALL)


def count_declared_packets(content: bytes) -> int:
    return sum(
        int.from_bytes(field)
        for box in _iterate_metadata_boxes(content)
        for field in _PACKET_COUNT_FIELD.findall(box)
    )


def _iterate_metadata_boxes(content: bytes) -> Iterator[bytes]:
    offset = 0
    while offset < len(content):
        size = int.from_bytes(content[offset : offset + 4])
        if size == EXTENDED_SIZE_MARKER:
            size = int.from_bytes(content[offset + 8 : offset + 16])
        end = offset + size if size >= BOX_HEADER_BYTES else len(content)
        if content[offset + 4 : offset + 8] in (b"moov", b"moof"):
            yield content[offset:end]
        offset = end
