"""Reads the glyph clusters and space glyphs of a page. Positions are not mirrored."""

import codecs
import ctypes
import unicodedata
from collections import defaultdict
from typing import Any

import pypdfium2.raw as pdfium_c

from ats.parsing.pdf.bidi import RTL_LETTER
from ats.parsing.pdf.characters import CharacterReader
from ats.parsing.pdf.model import PositionedObject, Token
from ats.parsing.pdf.words import build_token

MAX_ACTUAL_TEXT_BYTES = 256
MAX_BLANK_WIDTH = 0.01
HALF_SPACE_WIDTH = 1.0
ALEF_LETTERS = "اأإآ"

Point = tuple[float, float]


def find_actual_text(handle: Any) -> tuple[bytes, str] | None:
    """Return the address and text of the /ActualText span that contains a text object."""
    for index in range(pdfium_c.FPDFPageObj_CountMarks(handle)):
        mark = pdfium_c.FPDFPageObj_GetMark(handle, index)
        buffer, byte_count = (ctypes.c_ubyte * MAX_ACTUAL_TEXT_BYTES)(), ctypes.c_ulong()
        has_text = pdfium_c.FPDFPageObjMark_GetParamBlobValue(
            mark, b"ActualText", buffer, MAX_ACTUAL_TEXT_BYTES, byte_count
        )
        if has_text and 0 < byte_count.value <= MAX_ACTUAL_TEXT_BYTES:
            value = bytes(buffer)[: byte_count.value]
            encoding = "utf-16" if value.startswith(codecs.BOM_UTF16_BE) else "latin-1"
            return bytes(mark), value.decode(encoding, "replace")
    return None


def read_span(reader: CharacterReader, text: str, objects: list[PositionedObject]) -> Token:
    base = max(objects, key=lambda item: item.box.height)  # The others are dots or vowel signs.
    text_object = reader.read_positioned_object(base)
    left = min(item.box.left for item in objects)
    right = max(item.box.right for item in objects)
    if reader.frame.is_rtl:
        left, right = reader.frame.width - right, reader.frame.width - left
    return build_token(text, left, right, text_object)


def is_reversed(reader: CharacterReader, indices: list[int]) -> bool:
    """Return whether PDFium reversed a ligature's letters along with the word around it."""
    text, lefts = reader.text, reader.lefts
    if not any(RTL_LETTER.match(text[index]) for index in indices):
        return False
    first, last = indices[0], indices[-1]
    if unicodedata.combining(text[first]) or unicodedata.combining(text[last]):
        return unicodedata.combining(text[first]) > 0
    if len(indices) == 2 and (text[first] in ALEF_LETTERS or text[last] in ALEF_LETTERS):
        return text[first] in ALEF_LETTERS  # Alef never joins the letter after it.
    if RTL_LETTER.match(text, last + 1):
        return lefts[last + 1] < lefts[last]
    return not (first and RTL_LETTER.match(text, first - 1)) or lefts[first - 1] > lefts[first]


def read_cluster(reader: CharacterReader, indices: list[int]) -> Token:
    """Return the token for the characters that one glyph maps to."""
    first = indices[0]
    text = "".join(reader.text[index] for index in indices)
    if len(indices) > 1 and is_reversed(reader, indices):
        text = text[::-1]
    return build_token(text, reader.lefts[first], reader.rights[first], reader.get_object(first))


def read_characters(
    reader: CharacterReader, excluded: set[bytes]
) -> tuple[list[Token], list[Point]]:
    """Read the characters of every text object whose address is not excluded."""
    indices_by_glyph = defaultdict(list)
    spaces = []
    for index, character in enumerate(reader.text):
        left, right = reader.lefts[index], reader.rights[index]
        # The spaces and line breaks that PDFium infers have no width, like some marks.
        is_inferred = right <= left and unicodedata.category(character) != "Mn"
        if is_inferred or (address := reader.get_address(index)) in excluded:
            continue
        if character.isspace():
            spaces.append(((left + right) / 2, reader.get_baseline(index)))
        else:
            indices_by_glyph[address, left, right].append(index)
    return [read_cluster(reader, indices) for indices in indices_by_glyph.values()], spaces


def read_glyphs(
    reader: CharacterReader, objects: list[PositionedObject]
) -> tuple[list[Token], list[Point]]:
    """Return the clusters and the positions of spaces.

    PDFium's text page drops text objects that hold only a space, and some /ActualText spans,
    so both are read from the page's objects.
    """
    frame = reader.frame
    spans = defaultdict(list)
    blanks = []
    for item in objects:
        span = find_actual_text(item.handle)
        if span and not span[1].isspace():
            spans[span].append(item)
        elif item.box.width < MAX_BLANK_WIDTH:
            blanks.append((item.matrix.e - frame.left + HALF_SPACE_WIDTH, item.box.top))
    excluded = {bytes(item.handle) for span_objects in spans.values() for item in span_objects}
    clusters, spaces = read_characters(reader, excluded)
    clusters += [read_span(reader, text, items) for (_, text), items in spans.items() if text]
    # With a fallback font, LibreOffice draws all spaces of a line as one object. Their positions
    # are unknown, so gaps must separate the words.
    has_space_runs = any(item.box.height < MAX_BLANK_WIDTH < item.box.width for item in objects)
    return clusters, [] if has_space_runs else spaces + blanks
