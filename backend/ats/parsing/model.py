"""What the PDF and DOCX readers produce: styled paragraphs in reading order."""

from dataclasses import dataclass
from typing import NamedTuple

from ats.document import ParserRisk

CELL_SEPARATOR = " | "
MIN_VISIBLE_FONT_SIZE = 3.0
MIN_PICTURE_SIZE = 26.0  # In points. A smaller image is an icon.
MIN_WHITE_CHANNEL_VALUE = 0xF0


class TextStyle(NamedTuple):
    size: float  # In points.
    is_bold: bool = False
    is_italic: bool = False
    color: int = 0  # 0xRRGGBB
    has_caps: bool = False  # Lowercase letters are shown as capitals or small capitals.


@dataclass(slots=True, eq=False)
class Paragraph:
    text: str
    style: TextStyle
    is_bullet: bool = False
    has_rule: bool = False  # It is underlined or shaded, or has a horizontal rule beside it.
    indent: int | None = 0  # In points from a PDF column's edge. None if the text is centered.
    space_above: float | None = 0.0  # In points. None at the top of a page, column or cell.
    outline_level: int | None = None  # 0 for Word's "Heading 1".
    continues_row: bool = False  # It is beside the preceding paragraph, as a date is.
    starts_column: bool = False  # It does not continue the section of the preceding paragraph.


class Link(NamedTuple):
    label: str
    url: str


@dataclass(frozen=True)
class ExtractedDocument:
    paragraphs: list[Paragraph]
    margin_paragraphs: list[Paragraph]  # Page headers and footers, without page numbers.
    hidden_texts: list[str]
    links: list[Link]
    risks: set[ParserRisk]
    page_count: int | None


def is_white(color: int) -> bool:
    return min(color >> 16, color >> 8 & 0xFF, color & 0xFF) >= MIN_WHITE_CHANNEL_VALUE
