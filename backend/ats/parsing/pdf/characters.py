"""Access to the characters of a PDFium text page, with few ctypes calls."""

import ctypes
import math
import re
from typing import Any, NamedTuple

import numpy as np
import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from ats.parsing.model import TextStyle
from ats.parsing.pdf.model import PageFrame, PositionedObject

BOLD_FONT = re.compile(
    r"bold|black|heavy|demi|medi|[-,]bd|(?:cm|sf|ec)\w*[bs]x|-w[6-9]|(?-i:[a-zOT]BI?\b)", re.I
)
ITALIC_FONT = re.compile(r"ital|obli|slant|it$|(?:cm|sf|ec)(?:bx)?(?:ti|sl|ssi|si)\d", re.I)
DINGBAT_FONT = re.compile(r"dings|dingbats", re.I)
SYMBOLIC_FONT = re.compile(
    rf"awesome|icons?(?![a-z])|icomoon|material.?(?:icon|sym)|marvosym|{DINGBAT_FONT.pattern}", re.I
)
MAX_FONT_NAME_BYTES = 256
MAX_MARGIN_HEIGHT = 80.0
RECTANGLE_SEGMENT_COUNTS = (4, 5)


class Font(NamedTuple):
    is_bold: bool
    is_italic: bool
    is_symbolic: bool  # Its glyphs are icons or dingbats.
    is_dingbat: bool


class TextObject(NamedTuple):
    style: TextStyle
    font: Font
    is_painted: bool
    is_upright: bool
    is_clipped: bool
    baseline: float


def read_page_text(text_page: pdfium.PdfTextPage) -> str:
    """Return a string whose indices are PDFium's character indices."""
    character_count = text_page.count_chars()
    text: str = text_page.get_text_range()
    if len(text) == character_count:
        return text
    # get_text_range omits unmapped characters and combines surrogate pairs.
    codes = (pdfium_c.FPDFText_GetUnicode(text_page.raw, index) for index in range(character_count))
    return "".join(chr(code) if code <= 0x10FFFF else "\ufffd" for code in codes)


def read_extents(text_page: pdfium.PdfTextPage, offset: float) -> tuple[list[float], list[float]]:
    """Return the left edges and the right edges of all characters."""
    rects = (pdfium_c.FS_RECTF * text_page.count_chars())()
    handle, read_box = text_page.raw, pdfium_c.FPDFText_GetLooseCharBox
    for index, rect in enumerate(rects):
        read_box(handle, index, rect)
    # Each rect is left, top, right, bottom.
    edges = np.nan_to_num(np.frombuffer(rects, dtype=np.float32)).astype(float) - offset
    return edges[0::4].tolist(), edges[2::4].tolist()


def is_outside_clip_path(handle: Any) -> bool:
    """Browsers repeat the text beside a page break in the other page's margin, clipped away."""
    clip_path = pdfium_c.FPDFPageObj_GetClipPath(handle)
    if pdfium_c.FPDFClipPath_CountPathSegments(clip_path, 0) not in RECTANGLE_SEGMENT_COUNTS:
        return False
    x, y, left, bottom, right, top = (ctypes.c_float() for _ in range(6))
    edges = []
    for corner in (0, 2):
        segment = pdfium_c.FPDFClipPath_GetPathSegment(clip_path, 0, corner)
        pdfium_c.FPDFPathSegment_GetPoint(segment, x, y)
        edges.append(y.value)
    pdfium_c.FPDFPageObj_GetBounds(handle, left, bottom, right, top)
    return not min(edges) - 1 <= (bottom.value + top.value) / 2 <= max(edges) + 1


class CharacterReader:
    def __init__(self, text_page: pdfium.PdfTextPage, text: str, frame: PageFrame) -> None:
        self.text = text
        self.frame = frame
        self.lefts, self.rights = read_extents(text_page, frame.left)  # Not mirrored.
        self._handle = text_page.raw
        self._matrix = pdfium_c.FS_MATRIX()
        self._font_size = ctypes.c_float()
        self._origin = (ctypes.c_double(), ctypes.c_double())
        self._rgba = tuple(ctypes.c_uint() for _ in range(4))
        self._objects_by_address: dict[bytes, TextObject] = {}
        self._fonts_by_address: dict[bytes, Font] = {}

    def get_baseline(self, index: int) -> float:
        x, y = self._origin
        pdfium_c.FPDFText_GetCharOrigin(self._handle, index, x, y)
        return self.frame.top - y.value

    def get_address(self, index: int) -> bytes:
        """Return a key that identifies the text object of a character."""
        return bytes(pdfium_c.FPDFText_GetTextObject(self._handle, index))

    def get_object(self, index: int) -> TextObject:
        handle = pdfium_c.FPDFText_GetTextObject(self._handle, index)
        address = bytes(handle)
        text_object = self._objects_by_address.get(address)
        if text_object is None:
            pdfium_c.FPDFText_GetMatrix(self._handle, index, self._matrix)
            text_object = self._read_object(handle, self._matrix, self.get_baseline(index))
            self._objects_by_address[address] = text_object
        return text_object

    def read_positioned_object(self, positioned: PositionedObject) -> TextObject:
        return self._read_object(
            positioned.handle, positioned.matrix, self.frame.top - positioned.matrix.f
        )

    def _read_object(self, handle: Any, matrix: Any, baseline: float) -> TextObject:
        red, green, blue, alpha = self._rgba
        pdfium_c.FPDFPageObj_GetFillColor(handle, red, green, blue, alpha)
        pdfium_c.FPDFTextObj_GetFontSize(handle, self._font_size)
        mode = pdfium_c.FPDFTextObj_GetTextRenderMode(handle)
        font = self._get_font(pdfium_c.FPDFTextObj_GetFont(handle))
        # The height of the em square, which a slant does not change.
        scale = (matrix.a * matrix.d - matrix.b * matrix.c) / (math.hypot(matrix.a, matrix.b) or 1)
        style = TextStyle(
            max(0.1, round(abs(self._font_size.value * scale), 1)),
            font.is_bold or mode == pdfium_c.FPDF_TEXTRENDERMODE_FILL_STROKE,
            font.is_italic,
            red.value << 16 | green.value << 8 | blue.value,
        )
        is_painted = mode != pdfium_c.FPDF_TEXTRENDERMODE_INVISIBLE and alpha.value > 0
        is_upright = matrix.a > 10 * abs(matrix.b)
        is_near_edge = not MAX_MARGIN_HEIGHT < baseline < self.frame.height - MAX_MARGIN_HEIGHT
        is_clipped = is_near_edge and is_outside_clip_path(handle)
        return TextObject(style, font, is_painted, is_upright, is_clipped, baseline)

    def _get_font(self, handle: Any) -> Font:
        address = bytes(handle)
        if address not in self._fonts_by_address:
            buffer = ctypes.create_string_buffer(MAX_FONT_NAME_BYTES)
            pdfium_c.FPDFFont_GetBaseFontName(handle, buffer, MAX_FONT_NAME_BYTES)
            name = buffer.value.decode("latin-1").rpartition("+")[2]
            patterns = (BOLD_FONT, ITALIC_FONT, SYMBOLIC_FONT, DINGBAT_FONT)
            self._fonts_by_address[address] = Font(*(bool(p.search(name)) for p in patterns))
        return self._fonts_by_address[address]
