"""Reads the images, rules, dots and backgrounds of a page."""

import ctypes
from itertools import pairwise
from typing import Any

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from ats.parsing.limits import MAX_PDF_OBJECTS_PER_PAGE, check_content_size
from ats.parsing.model import is_white
from ats.parsing.pdf.model import Box, Graphics, PageFrame, PositionedObject

MIN_DOT_SIZE = 1.5
MAX_DOT_SIZE = 7.5
MAX_RULE_THICKNESS = 4.5
MAX_GRID_SEGMENT_COUNT = 400


def is_dot(box: Box) -> bool:
    short_side, long_side = sorted((box.width, box.height))
    return short_side >= max(MIN_DOT_SIZE, long_side / 2) and long_side <= MAX_DOT_SIZE


class GraphicsReader:
    def __init__(self, frame: PageFrame, *, include_text: bool) -> None:
        self._graphics = Graphics()
        self._frame = frame
        self._include_text = include_text
        self._object_count = 0
        self._bounds = tuple(ctypes.c_float() for _ in range(4))
        self._rgba = tuple(ctypes.c_uint() for _ in range(4))

    def read_page(self, page: pdfium.PdfPage) -> Graphics:
        count = pdfium_c.FPDFPage_CountObjects(page.raw)
        self._read_objects(page.raw, pdfium_c.FPDFPage_GetObject, count, None)
        return self._graphics

    def _read_objects(
        self, parent: Any, get_object: Any, count: int, matrix: pdfium.PdfMatrix | None
    ) -> None:
        """Read the children of a page or form. matrix maps their coordinates to the page."""
        self._object_count += count
        check_content_size(self._object_count, MAX_PDF_OBJECTS_PER_PAGE)
        get_type = pdfium_c.FPDFPageObj_GetType
        for index in range(count):
            handle = get_object(parent, index)
            object_type = get_type(handle)
            if object_type == pdfium_c.FPDF_PAGEOBJ_TEXT:
                if self._include_text:
                    self._read_text(handle, matrix)
            elif object_type == pdfium_c.FPDF_PAGEOBJ_PATH:
                self._read_path(handle, matrix)
            elif object_type == pdfium_c.FPDF_PAGEOBJ_FORM:
                child_count = pdfium_c.FPDFFormObj_CountObjects(handle)
                form_matrix = self._get_matrix(handle, matrix)
                self._read_objects(handle, pdfium_c.FPDFFormObj_GetObject, child_count, form_matrix)
            else:
                box = self._get_box(handle, matrix)
                self._graphics.backgrounds.append(box)
                if object_type == pdfium_c.FPDF_PAGEOBJ_IMAGE:
                    (self._graphics.dots if is_dot(box) else self._graphics.images).append(box)

    def _read_text(self, handle: Any, matrix: pdfium.PdfMatrix | None) -> None:
        box, text_matrix = self._get_box(handle, matrix), self._get_matrix(handle, matrix)
        self._graphics.text_objects.append(PositionedObject(handle, box, text_matrix))

    def _read_path(self, handle: Any, matrix: pdfium.PdfMatrix | None) -> None:
        box = self._get_box(handle, matrix)
        width, height = box.width, box.height
        if width <= MAX_DOT_SIZE and height <= MAX_DOT_SIZE:
            if is_dot(box):
                self._graphics.dots.append(box)
        elif width <= MAX_RULE_THICKNESS or height <= MAX_RULE_THICKNESS:
            self._add_rule(box)
        else:
            fill_mode, is_stroked = ctypes.c_int(), ctypes.c_int()
            pdfium_c.FPDFPath_GetDrawMode(handle, fill_mode, is_stroked)
            if fill_mode.value and not self._has_white_fill(handle):
                self._graphics.backgrounds.append(box)
            if is_stroked.value:
                self._read_edges(handle, self._get_matrix(handle, matrix))

    def _read_edges(self, handle: Any, matrix: pdfium.PdfMatrix) -> None:
        """Add the straight edges of a stroked path, such as a table cell or a whole grid."""
        segment_count = min(pdfium_c.FPDFPath_CountSegments(handle), MAX_GRID_SEGMENT_COUNT)
        self._object_count += segment_count
        check_content_size(self._object_count, MAX_PDF_OBJECTS_PER_PAGE)
        x, y = ctypes.c_float(), ctypes.c_float()
        points = []
        for index in range(segment_count):
            segment = pdfium_c.FPDFPath_GetPathSegment(handle, index)
            pdfium_c.FPDFPathSegment_GetPoint(segment, x, y)
            is_line = pdfium_c.FPDFPathSegment_GetType(segment) == pdfium_c.FPDF_SEGMENT_LINETO
            points.append((*matrix.on_point(x.value, y.value), is_line))
        for (x0, y0, _), (x1, y1, is_line) in pairwise(points):
            if is_line:
                bounds = (min(x0, x1), min(y0, y1), max(x0, x1), max(y0, y1))
                self._add_rule(self._frame.convert_box(*bounds))

    def _add_rule(self, box: Box) -> None:
        if box.height <= MAX_RULE_THICKNESS < box.width:
            self._graphics.horizontal_rules.append(box)
        elif box.width <= MAX_RULE_THICKNESS < box.height:
            self._graphics.vertical_rules.append(box)

    def _has_white_fill(self, handle: Any) -> bool:
        red, green, blue, alpha = self._rgba
        has_color = pdfium_c.FPDFPageObj_GetFillColor(handle, red, green, blue, alpha)
        return bool(has_color) and is_white(red.value << 16 | green.value << 8 | blue.value)

    def _get_box(self, handle: Any, matrix: pdfium.PdfMatrix | None) -> Box:
        left, bottom, right, top = self._bounds
        pdfium_c.FPDFPageObj_GetBounds(handle, left, bottom, right, top)
        bounds = (left.value, bottom.value, right.value, top.value)
        return self._frame.convert_box(*(matrix.on_rect(*bounds) if matrix else bounds))

    def _get_matrix(self, handle: Any, parent: pdfium.PdfMatrix | None) -> pdfium.PdfMatrix:
        raw_matrix = pdfium_c.FS_MATRIX()
        pdfium_c.FPDFPageObj_GetMatrix(handle, raw_matrix)
        matrix = pdfium.PdfMatrix.from_raw(raw_matrix)
        return matrix.multiply(parent) if parent else matrix
