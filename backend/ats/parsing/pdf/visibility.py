"""Separates the text that a reader sees from the text that only a parser sees."""

from functools import cached_property

import numpy as np
import pypdfium2 as pdfium
from numpy.typing import NDArray

from ats.parsing.model import MIN_VISIBLE_FONT_SIZE, MIN_WHITE_CHANNEL_VALUE, is_white
from ats.parsing.pdf.model import Box, Graphics, PageFrame, Token

MIN_SCAN_AREA_SHARE = 0.5
MAX_BACKGROUND_COUNT = 500
THUMBNAIL_SIZE = 300


def get_area(box: Box) -> float:
    return box.width * box.height


def has_ocr_layer(tokens: list[Token], graphics: Graphics, frame: PageFrame) -> bool:
    """Return whether the page is a scan, whose recognized text is unpainted by design."""
    min_area = MIN_SCAN_AREA_SHARE * frame.width * frame.height
    is_scan = any(get_area(image) > min_area for image in graphics.images)
    return is_scan and sum(token.is_painted for token in tokens) < len(tokens) / 10


class PageBackground:
    """What is painted behind the text of a page."""

    def __init__(self, page: pdfium.PdfPage, graphics: Graphics, frame: PageFrame) -> None:
        self._page = page
        self._frame = frame
        self._boxes = sorted(graphics.backgrounds, key=get_area)[-MAX_BACKGROUND_COUNT:]
        self._scale = THUMBNAIL_SIZE / max(frame.width, frame.height, 1)

    def is_colored(self, token: Token) -> bool:
        x, y = (token.left + token.right) / 2, token.baseline - token.style.size / 3
        if any(box.contains(x, y) for box in self._boxes):
            return True
        # PDFium reports a gradient fill as white, so only the pixels can rule one out.
        x = self._frame.width - x if self._frame.is_rtl else x
        max_indices = np.array(self._pixels.shape[:2]) - 1
        row, column = np.clip(np.array([y, x]) * self._scale, 0, max_indices).astype(int)
        return bool(self._pixels[row, column].min() < MIN_WHITE_CHANNEL_VALUE)

    @cached_property
    def _pixels(self) -> NDArray[np.uint8]:
        return np.array(self._page.render(scale=self._scale).to_numpy())


def partition_tokens(
    tokens: list[Token], page: pdfium.PdfPage, graphics: Graphics, frame: PageFrame
) -> tuple[list[Token], list[Token]]:
    """Return the visible tokens and the hidden tokens."""
    if has_ocr_layer(tokens, graphics, frame):
        return tokens, []
    white_colors = set(filter(is_white, {token.style.color for token in tokens}))
    background = PageBackground(page, graphics, frame)
    visible: list[Token] = []
    hidden: list[Token] = []
    for token in tokens:
        style = token.style
        is_visible = (
            token.is_painted
            and style.size >= MIN_VISIBLE_FONT_SIZE
            and token.right > 0
            and token.left < frame.width
            and 0 < token.baseline < frame.height + style.size / 2
            and (style.color not in white_colors or background.is_colored(token))
        )
        (visible if is_visible else hidden).append(token)
    return visible, hidden
