"""Converts one w:p element into paragraphs: one for each line break and tab stop."""

import re
from collections import Counter

from ats.parsing.docx.elements import Element, W, iterate_content, parse_integer
from ats.parsing.docx.styles import (
    Properties,
    StyleSheet,
    build_text_style,
    is_colored_fill,
    is_enabled,
)
from ats.parsing.limits import MAX_CHARACTER_COUNT, check_content_size
from ats.parsing.model import MIN_VISIBLE_FONT_SIZE, Paragraph, TextStyle, is_white
from ats.parsing.text import SENTENCE_TERMINATORS, clean_text, split_bullet
from ats.word_count import count_words

TEXT_BY_TAG = {
    f"{W}tab": "\t",
    f"{W}ptab": "\t",
    f"{W}br": "\n",
    f"{W}cr": "\n",
    f"{W}noBreakHyphen": "-",
    f"{W}sym": "•",
}
BODY_TEXT_OUTLINE_LEVEL = 9
MIN_FULL_LINE_WORD_COUNT = 10
TWIPS_PER_POINT = 20
BLANK_LINE_HEIGHT = 12.0
LINE = re.compile(r"[^\n]+")
CELL = re.compile(r"\S+(?:[^\S\t]{1,3}\S+)*")  # Tabs and runs of spaces separate cells.
SYMBOL_FONT_BULLET = re.compile(r"\s*(?:[\uf000-\uf0ff]|o\t)")


def read_run_text(run: Element) -> str:
    parts = []
    for child in run:
        if child.tag == f"{W}t":
            parts.append((child.text or "").replace("\n", " "))
        elif child.tag == f"{W}ruby":
            parts.extend(read_run_text(base) for base in iterate_content(child, [f"{W}r"]))
        else:
            parts.append(TEXT_BY_TAG.get(str(child.tag), ""))
    return "".join(parts)


def is_hidden(properties: Properties, style: TextStyle, *, has_background: bool) -> bool:
    if is_enabled(properties, "vanish") or style.size < MIN_VISIBLE_FONT_SIZE:
        return True
    is_shaded = is_colored_fill(properties.get("shd")) or is_enabled(properties, "highlight")
    return is_white(style.color) and not has_background and not is_shaded


def has_rule(properties: Properties) -> bool:
    is_underlined = is_enabled(properties, "pBdr") or is_enabled(properties, "u")
    return is_underlined or is_colored_fill(properties.get("shd"))


def split_line(line: str, styles: list[TextStyle], properties: Properties) -> list[Paragraph]:
    """Return the cells of a line. styles has one element per character."""
    symbol = SYMBOL_FONT_BULLET.match(line)
    has_marker, content = (True, line[symbol.end() :]) if symbol else split_bullet(line.lstrip())
    outline_level = parse_integer(properties.get("outlineLvl"), BODY_TEXT_OUTLINE_LEVEL)
    cells: list[Paragraph] = []
    for match in CELL.finditer(line, len(line) - len(content)):
        if text := clean_text(match[0]):
            cell = Paragraph(
                text=text,
                style=Counter(styles[match.start() : match.end()]).most_common(1)[0][0],
                is_bullet=has_marker and not cells,
                has_rule=has_rule(properties),
                indent=None if properties.get("jc") == "center" else 0,
                outline_level=outline_level if outline_level < BODY_TEXT_OUTLINE_LEVEL else None,
                continues_row=bool(cells),
            )
            cells.append(cell)
    return cells


def read_paragraph(
    element: Element, style_sheet: StyleSheet, *, has_background: bool
) -> tuple[list[Paragraph], str]:
    """Return the visible paragraphs of a w:p element and its hidden text."""
    properties = style_sheet.resolve_paragraph(element)
    has_background = has_background or is_colored_fill(properties.get("shd"))
    line_properties = properties
    text = hidden_text = ""
    styles: list[TextStyle] = []
    for run in iterate_content(element, [f"{W}r"]):
        run_text = read_run_text(run)
        if not run_text:
            continue
        check_content_size(len(text) + len(hidden_text) + len(run_text), MAX_CHARACTER_COUNT)
        run_properties = style_sheet.resolve_run(run, properties)
        style = build_text_style(run_properties)
        if run_text.strip() and is_hidden(run_properties, style, has_background=has_background):
            hidden_text += run_text
        else:
            if not text.strip():  # The first word decides whether the paragraph is underlined.
                line_properties = properties | {"u": run_properties.get("u", "none")}
            text += run_text
            styles += [style] * len(run_text)
    paragraphs = [
        cell
        for line in LINE.finditer(text)
        for cell in split_line(line[0], styles[line.start() : line.end()], line_properties)
    ]
    if paragraphs and is_enabled(properties, "numPr") and paragraphs[0].outline_level is None:
        paragraphs[0].is_bullet = True
    if paragraphs:
        space_before = parse_integer(properties.get("spacing")) / TWIPS_PER_POINT
        paragraphs[0].space_above = space_before + BLANK_LINE_HEIGHT * text.startswith("\n")
    return paragraphs, clean_text(hidden_text)


def is_manual_wrap(paragraph: Paragraph, following: Paragraph) -> bool:
    first_word = following.text.partition(" ")[0].rstrip(".,;")
    return (
        first_word.isalpha()
        and first_word.islower()
        and not (following.is_bullet or following.continues_row or paragraph.text[0].islower())
        and not paragraph.text.endswith((*SENTENCE_TERMINATORS, ":", ";"))
        and count_words(paragraph.text) >= MIN_FULL_LINE_WORD_COUNT
        and paragraph.style == following.style
    )


def join_manual_wraps(paragraphs: list[Paragraph]) -> list[Paragraph]:
    """Join the sentences that an author or a PDF converter broke with the Enter key."""
    joined = paragraphs[:1]
    for paragraph in paragraphs[1:]:
        if is_manual_wrap(joined[-1], paragraph):
            joined[-1].text += f" {paragraph.text}"
        else:
            joined.append(paragraph)
    return joined
