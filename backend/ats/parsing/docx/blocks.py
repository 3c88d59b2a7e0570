"""Walks the paragraphs, tables and text boxes of a DOCX part in reading order."""

from dataclasses import replace

from ats.document import ParserRisk
from ats.headings import is_known_heading
from ats.parsing.docx.drawings import Drawing, read_drawings
from ats.parsing.docx.elements import Element, W, get_value, iterate_content
from ats.parsing.docx.paragraphs import BLANK_LINE_HEIGHT, join_manual_wraps, read_paragraph
from ats.parsing.docx.styles import StyleSheet, is_colored_fill
from ats.parsing.limits import MAX_CHARACTER_COUNT, check_content_size
from ats.parsing.model import Paragraph
from ats.parsing.structure.appearance import get_appearance
from ats.parsing.wrapped_fields import is_date, is_split_heading, join_field_lines

MAX_LABEL_CELL_LINE_COUNT = 3


def contains_section(paragraphs: list[Paragraph]) -> bool:
    return any(not item.is_bullet and is_known_heading(item.text) for item in paragraphs[:-1])


def is_column_layout(cells: list[list[Paragraph]]) -> bool:
    """Return whether the cells of a row are separate flows, rather than one entry."""
    long_cell_count = sum(len(cell) > MAX_LABEL_CELL_LINE_COUNT for cell in cells)
    return long_cell_count > 1 and any(map(contains_section, cells))


def is_heading_row(cells: list[list[Paragraph]], next_cells: list[list[Paragraph]]) -> bool:
    """Return whether each cell is a listed heading, or is styled as one and unlike next_cells."""
    labels = [paragraph for cell in cells for paragraph in cell]
    if len(labels) < 2 or len(cells) != len(next_cells) or max(map(len, cells)) > 1:
        return False
    listed_count = sum(is_known_heading(label.text) for label in labels)
    appearances = set(map(get_appearance, labels))
    next_appearances = [get_appearance(cell[-1]) for cell in next_cells if cell]
    is_styled_alike = len(appearances) == 1 and appearances.isdisjoint(next_appearances)
    return listed_count == len(labels) or (
        listed_count > 0 and is_styled_alike and max(map(len, next_cells)) > 1
    )


def merge_heading_rows(rows: list[list[list[Paragraph]]]) -> list[list[list[Paragraph]]]:
    """Put each cell of a row of headings above the cell that it heads."""
    merged_rows = rows[:1]
    for row in rows[1:]:
        if is_heading_row(merged_rows[-1], row):
            merged_rows[-1] = [top + cell for top, cell in zip(merged_rows[-1], row, strict=True)]
        else:
            merged_rows.append(row)
    return merged_rows


def join_wrapped_field(cell: list[Paragraph]) -> list[Paragraph]:
    """Return one paragraph for a cell whose lines form a heading or a date range."""
    lines = [paragraph.text for paragraph in cell]
    if len(lines) > 1 and (is_split_heading(lines) or is_date(" ".join(lines))):
        return [replace(cell[0], text=join_field_lines(lines))]
    return cell


def join_cells(cells: list[list[Paragraph]]) -> list[Paragraph]:
    """Return the first lines of the cells as one row, followed by their other lines."""
    if any(map(contains_section, cells)):
        return [paragraph for cell in cells for paragraph in cell]
    for cell in cells[1:]:
        cell[0].continues_row, cell[0].space_above = True, 0.0
    return [cell[0] for cell in cells] + [paragraph for cell in cells for paragraph in cell[1:]]


class BlockReader:
    """Reads the parts of one document, and collects their risks and hidden text."""

    def __init__(self, style_sheet: StyleSheet) -> None:
        self.risks: set[ParserRisk] = set()
        self.hidden_texts: list[str] = []
        self._style_sheet = style_sheet
        self._floating_sections: list[Paragraph] = []
        self._character_count = 0

    def read_part(self, root: Element, *, has_background: bool) -> list[Paragraph]:
        self._floating_sections = []
        return join_manual_wraps(self._read_blocks(root, has_background) + self._floating_sections)

    def _read_blocks(self, parent: Element, has_background: bool) -> list[Paragraph]:
        paragraphs: list[Paragraph] = []
        blank_height = 0.0
        for block in iterate_content(parent, [f"{W}p", f"{W}tbl"]):
            read_block = self._read_paragraph if block.tag == f"{W}p" else self._read_table
            lines = read_block(block, has_background)
            if lines and lines[0].space_above is not None:
                lines[0].space_above = lines[0].space_above + blank_height if paragraphs else None
            blank_height = 0.0 if lines else blank_height + BLANK_LINE_HEIGHT
            paragraphs.extend(lines)
        return paragraphs

    def _read_paragraph(self, element: Element, has_background: bool) -> list[Paragraph]:
        paragraphs, hidden_text = read_paragraph(
            element, self._style_sheet, has_background=has_background
        )
        if hidden_text:
            self.hidden_texts.append(hidden_text)
        self._character_count += 1 + len(hidden_text) + sum(len(item.text) for item in paragraphs)
        check_content_size(self._character_count, MAX_CHARACTER_COUNT)
        for drawing in read_drawings(element):
            paragraphs.extend(self._read_drawing(drawing))
        return paragraphs

    def _read_drawing(self, drawing: Drawing) -> list[Paragraph]:
        if drawing.is_picture:
            self.risks.add(ParserRisk.IMAGES)
        paragraphs = [item for box in drawing.text_boxes for item in self._read_blocks(box, True)]
        if paragraphs:
            self.risks.add(ParserRisk.TEXT_BOXES)
        if paragraphs and drawing.is_column:
            self.risks.add(ParserRisk.COLUMNS)
        if not paragraphs or not (drawing.is_column or contains_section(paragraphs)):
            return paragraphs
        # A sidebar would interrupt the section in which it is anchored.
        paragraphs[0].starts_column = True
        self._floating_sections.extend(paragraphs)
        return []

    def _read_table(self, table: Element, has_background: bool) -> list[Paragraph]:
        has_background |= self._style_sheet.has_shading(get_value(table, "tblPr/tblStyle"))
        has_background |= is_colored_fill(get_value(table, "tblPr/shd", "fill"))
        rows = [self._read_row(row, has_background) for row in iterate_content(table, [f"{W}tr"])]
        paragraphs = []
        for row in merge_heading_rows(rows):
            cells = [cell for cell in row if cell]
            if is_column_layout(cells):
                self.risks.add(ParserRisk.COLUMNS)
                for cell in cells:
                    cell[0].starts_column = True
            paragraphs.extend(join_cells(cells))
        if paragraphs:
            self.risks.add(ParserRisk.TABLES)
        return paragraphs

    def _read_row(self, row: Element, has_background: bool) -> list[list[Paragraph]]:
        cells = []
        for cell in iterate_content(row, [f"{W}tc"]):
            is_shaded = is_colored_fill(get_value(cell, "tcPr/shd", "fill"))
            paragraphs = join_wrapped_field(self._read_blocks(cell, has_background or is_shaded))
            has_border = get_value(cell, "tcPr/tcBorders/bottom") not in (None, "nil", "none")
            if len(paragraphs) == 1 and (is_shaded or has_border):
                paragraphs[0].has_rule = True
            cells.append(paragraphs)
        return cells
