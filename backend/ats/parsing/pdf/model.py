"""Positioned page content, in points from the top corner at which reading starts.

A right-to-left document is mirrored when it is read, so "left" is always the start of a line.
"""

from dataclasses import dataclass, field
from typing import Any, NamedTuple

from pypdfium2 import PdfMatrix

from ats.parsing.model import TextStyle


class Box(NamedTuple):
    left: float
    top: float
    right: float
    bottom: float

    @property
    def width(self) -> float:
        return self.right - self.left

    @property
    def height(self) -> float:
        return self.bottom - self.top

    def contains(self, x: float, y: float) -> bool:
        return self.left <= x <= self.right and self.top <= y <= self.bottom


class PageFrame(NamedTuple):
    """The visible area of a page in PDF user space, whose y axis points up."""

    left: float
    top: float
    width: float
    height: float
    is_rtl: bool

    def convert_box(self, left: float, bottom: float, right: float, top: float) -> Box:
        left, right = left - self.left, right - self.left
        if self.is_rtl:
            left, right = self.width - right, self.width - left
        return Box(left, self.top - top, right, self.top - bottom)


@dataclass(slots=True)
class Token:
    """A word, the part of a word that has one style, or one glyph cluster."""

    text: str  # Empty for an icon.
    left: float
    right: float
    baseline: float
    style: TextStyle
    is_painted: bool
    has_space_before: bool = False
    letter_gap: float = 0.0  # The mean gap between its characters.


@dataclass(slots=True, eq=False)
class Fragment:
    """Text on one baseline with no wide gap in it."""

    text: str
    left: float  # After any bullet or icon.
    right: float
    baseline: float
    style: TextStyle  # Of most characters.
    first_style: TextStyle
    last_style: TextStyle
    first_word_width: float
    page_index: int
    is_bullet: bool = False
    marker: Token | None = None  # The bullet glyph, which text omits.
    icon_width: float = 0.0  # Of an icon or unmapped glyph before the text.
    cell: Box | None = None  # The ruled table cell that contains it.
    rule: Box | None = None  # The horizontal rule below or beside it.
    indent: int | None = 0  # None if it is centered on the page.
    space_above: float | None = None  # None if no text is near above it.
    is_heading: bool = False
    outline_level: None = None  # Only a DOCX has outline levels.

    @property
    def has_rule(self) -> bool:
        return self.rule is not None


class PositionedObject(NamedTuple):
    handle: Any
    box: Box
    matrix: PdfMatrix  # From the object to the page.


@dataclass
class Graphics:
    images: list[Box] = field(default_factory=list)
    backgrounds: list[Box] = field(default_factory=list)  # White text is visible on these.
    horizontal_rules: list[Box] = field(default_factory=list)
    vertical_rules: list[Box] = field(default_factory=list)
    dots: list[Box] = field(default_factory=list)
    text_objects: list[PositionedObject] = field(default_factory=list)
