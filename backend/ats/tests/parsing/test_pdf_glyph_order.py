"""Complex scripts in PDFs that only map glyphs to text, with no /ActualText spans."""

import pytest
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont

from ats.parsing import parse_cv
from ats.tests.parsing.builders import PdfBuilder, list_texts


def build_pdf(glyph_texts, *, glyph_gap=0, space_run=""):
    """Draw Latin glyphs from left to right, and map them to glyph_texts."""
    pdfmetrics.registerFont(TTFont("Vera", "Vera.ttf"))
    letters = "abcdefgh"[: len(glyph_texts)]
    builder = PdfBuilder(pageCompression=0).add_contact().add_heading("Skills")
    builder.add_lines(space_run, font="Vera")
    builder.canvas.drawString(100, builder.y, letters, charSpace=glyph_gap)
    content = builder.build()
    for letter, text in zip(letters, glyph_texts, strict=True):
        target = text.encode("utf-16-be").hex()
        content = content.replace(f"> <{ord(letter):04X}>".encode(), f"> <{target}>".encode())
    return content


@pytest.mark.parametrize(
    ("glyph_texts", "expected_text"),
    [
        (["س", "لا", "م"][::-1], "سلام"),
        (["إ", "لا", " ", "س", "لا", "م"][::-1], "إلا سلام"),
        (["لا", " ", "ش", "ك"][::-1], "لا شك"),
        (["\ufeb3", "\ufefc", "\ufee1"][::-1], "سلام"),
        (["ि", "स्", "थ", "ि", "त"], "स्थिति"),
        (["हं", "ो"], "हों"),
    ],
)
def test_restores_logical_order(glyph_texts, expected_text):
    assert list_texts(parse_cv(build_pdf(glyph_texts)), "skills") == [expected_text]


def test_gaps_separate_words_whose_spaces_are_drawn_as_one_object():
    content = build_pdf(["मैं", "हूँ"], glyph_gap=3, space_run="   ")

    assert list_texts(parse_cv(content), "skills") == ["मैं हूँ"]
