"""Separates the text that a reader sees from the text that only a parser sees."""

from ats.parsing.model import MIN_VISIBLE_FONT_SIZE, is_white
from ats.parsing.pdf.model import Box, Graphics, PageFrame, Token

MIN_SCAN_AREA_SHARE = 0.5
MAX_BACKGROUND_COUNT = 500


def get_area(box: Box) -> float:
    return box.width * box.height


def has_ocr_layer(tokens: list[Token], graphics: Graphics, frame: PageFrame) -> bool:
    """Return whether the page is a scan, whose recognized text is unpainted by design."""
    min_area = MIN_SCAN_AREA_SHARE * frame.width * frame.height
    is_scan = any(get_area(image) > min_area for image in graphics.images)
    return is_scan and sum(token.is_painted for token in tokens) < len(tokens) / 10


def partition_tokens(
    tokens: list[Token], graphics: Graphics, frame: PageFrame
) -> tuple[list[Token], list[Token]]:
    """Return the visible tokens and the hidden tokens."""
    if has_ocr_layer(tokens, graphics, frame):
        return tokens, []
    white_colors = set(filter(is_white, {token.style.color for token in tokens}))
    backgrounds = sorted(graphics.backgrounds, key=get_area, reverse=True)[:MAX_BACKGROUND_COUNT]

    def has_background(token: Token) -> bool:
        x, y = (token.left + token.right) / 2, token.baseline - token.style.size / 3
        return any(background.contains(x, y) for background in backgrounds)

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
            and (style.color not in white_colors or has_background(token))
        )
        (visible if is_visible else hidden).append(token)
    return visible, hidden
