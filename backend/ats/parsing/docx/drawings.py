"""Pictures, shapes and text boxes, in DrawingML or the older VML."""

import re
from dataclasses import dataclass

from ats.parsing.docx.elements import (
    DRAWING_ML,
    VML,
    WP,
    Element,
    W,
    iterate_content,
    parse_integer,
)
from ats.parsing.model import MIN_PICTURE_SIZE

EMU_PER_POINT = 12_700
POINTS_PER_UNIT = {"pt": 1.0, "in": 72.0, "cm": 28.35, "mm": 2.835, "px": 0.75}
VML_LENGTH = re.compile(r"([a-z-]{1,20}):(-?\d{1,6}(?:\.\d+)?)(pt|in|cm|mm|px)")
COLUMN_GRID_WIDTH = 150.0
MIN_COLUMN_HEIGHT = 250.0
MAX_COLUMN_WIDTH = 320.0


@dataclass(frozen=True)
class Drawing:
    left: float  # In points from its anchor.
    top: float
    width: float
    height: float
    has_image: bool
    text_boxes: list[Element]

    @property
    def is_picture(self) -> bool:
        return self.has_image and min(self.width, self.height) >= MIN_PICTURE_SIZE

    @property
    def is_column(self) -> bool:
        is_tall_and_narrow = self.height > MIN_COLUMN_HEIGHT and self.width < MAX_COLUMN_WIDTH
        return bool(self.text_boxes) and is_tall_and_narrow


def read_bounds(element: Element) -> list[float]:
    """Return left, top, width and height."""
    extent = element.find(f"*/{WP}extent")
    if extent is not None:
        offsets = [element.findtext(f"*/{WP}position{axis}/{WP}posOffset") for axis in "HV"]
        values = [*offsets, extent.get("cx"), extent.get("cy")]
        return [parse_integer(value) / EMU_PER_POINT for value in values]
    css = ";".join(shape.get("style", "") for shape in element.iterchildren(f"{VML}*"))
    lengths = {
        name: float(number) * POINTS_PER_UNIT[unit]
        for name, number, unit in VML_LENGTH.findall(css)
    }
    return [lengths.get(name, 0.0) for name in ("margin-left", "margin-top", "width", "height")]


def read_drawing(element: Element) -> Drawing:
    left, top, width, height = read_bounds(element)
    has_image = next(element.iter(f"{DRAWING_ML}blip", f"{VML}imagedata"), None) is not None
    text_boxes = list(iterate_content(element, [f"{W}txbxContent"]))
    return Drawing(left, top, width, height, has_image, text_boxes)


def read_drawings(parent: Element) -> list[Drawing]:
    """Return the drawings anchored in parent, column by column."""
    drawings = map(read_drawing, iterate_content(parent, [f"{W}drawing", f"{W}pict"]))
    return sorted(drawings, key=lambda item: (max(0, item.left // COLUMN_GRID_WIDTH), item.top))
