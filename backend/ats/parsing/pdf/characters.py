"""Access to the characters of a PDFium text page, with few ctypes calls."""

import ctypes
import math
import re
from typing import Any, NamedTuple

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from ats.parsing.model import TextStyle
from ats.parsing.pdf.model import PageFrame

BOLD_FONT = re.compile(r"bold|black|heavy|demi|medi|[-,]bd|(?:cm|sf|ec)\w*[bs]x|-w[6-9]", re.I)
ITALIC_FONT = re.compile(r"ital|obli|slant|it$|(?:cm|sf|ec)(?:bx)?(?:ti|sl|ssi|si)\d", re.I)
ICON_FONT = re.compile(r"awesome|icons?(?![a-z])|icomoon|material.?(?:icon|sym)|marvosym", re.I)
DINGBAT_FONT = re.compile(r"dings|dingbats", re.I)
MAX_FONT_NAME_BYTES = 256


class Font(NamedTuple):
    is_bold: bool
    is_italic: bool
    is_icon: bool
    is_dingbat: bool


class TextObject(NamedTuple):
    style: TextStyle
    font: Font
    is_painted: bool
    is_upright: bool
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


class CharacterReader:
    def __init__(self, text_page: pdfium.PdfTextPage, text: str, frame: PageFrame) -> None:
        self.text = text
        self.frame = frame
        self._handle = text_page.raw
        self._rect = pdfium_c.FS_RECTF()
        self._matrix = pdfium_c.FS_MATRIX()
        self._origin = (ctypes.c_double(), ctypes.c_double())
        self._rgba = tuple(ctypes.c_uint() for _ in range(4))
        self._objects_by_address: dict[bytes, TextObject] = {}
        self._fonts_by_address: dict[bytes, Font] = {}

    def get_extent(self, index: int) -> tuple[float, float]:
        """Return the left and right edge of a character, not mirrored."""
        rect, offset = self._rect, self.frame.left
        pdfium_c.FPDFText_GetLooseCharBox(self._handle, index, rect)
        return rect.left - offset, rect.right - offset

    def get_origin(self, index: int) -> tuple[float, float]:
        x, y = self._origin
        pdfium_c.FPDFText_GetCharOrigin(self._handle, index, x, y)
        return x.value - self.frame.left, self.frame.top - y.value

    def get_object(self, index: int) -> TextObject:
        handle = pdfium_c.FPDFText_GetTextObject(self._handle, index)
        address = bytes(handle)
        text_object = self._objects_by_address.get(address)
        if text_object is None:
            text_object = self._objects_by_address[address] = self._read_object(handle, index)
        return text_object

    def _read_object(self, handle: Any, index: int) -> TextObject:
        matrix = self._matrix
        red, green, blue, alpha = self._rgba
        pdfium_c.FPDFText_GetMatrix(self._handle, index, matrix)
        pdfium_c.FPDFText_GetFillColor(self._handle, index, red, green, blue, alpha)
        mode = pdfium_c.FPDFTextObj_GetTextRenderMode(handle)
        font = self._get_font(pdfium_c.FPDFTextObj_GetFont(handle))
        size = abs(pdfium_c.FPDFText_GetFontSize(self._handle, index))
        style = TextStyle(
            max(0.1, round(size * math.hypot(matrix.b, matrix.d), 1)),
            font.is_bold or mode == pdfium_c.FPDF_TEXTRENDERMODE_FILL_STROKE,
            font.is_italic,
            red.value << 16 | green.value << 8 | blue.value,
        )
        is_painted = mode != pdfium_c.FPDF_TEXTRENDERMODE_INVISIBLE and alpha.value > 0
        is_upright = matrix.a > 10 * abs(matrix.b)
        return TextObject(style, font, is_painted, is_upright, self.get_origin(index)[1])

    def _get_font(self, handle: Any) -> Font:
        address = bytes(handle)
        if address not in self._fonts_by_address:
            buffer = ctypes.create_string_buffer(MAX_FONT_NAME_BYTES)
            pdfium_c.FPDFFont_GetBaseFontName(handle, buffer, MAX_FONT_NAME_BYTES)
            name = buffer.value.decode("latin-1").rpartition("+")[2]
            patterns = (BOLD_FONT, ITALIC_FONT, ICON_FONT, DINGBAT_FONT)
            self._fonts_by_address[address] = Font(*(bool(p.search(name)) for p in patterns))
        return self._fonts_by_address[address]
