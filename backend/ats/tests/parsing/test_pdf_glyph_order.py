"""Complex scripts in PDFs that only map glyphs to text, with no /ActualText spans."""

import pytest
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont

from ats.parsing import parse_cv
from ats.tests.parsing.builders import PdfBuilder, list_texts


def build_pdf(glyph_texts):
    """Draw Latin glyphs from left to right, and map them to glyph_texts."""
    pdfmetrics.registerFont(TTFont("Vera", "Vera.ttf"))
    letters = "abcdefgh"[: len(glyph_texts)]
    builder = PdfBuilder(pageCompression=0).add_contact().add_heading("Skills")
    content = builder.add_lines(letters, font="Vera").build()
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
    ],
)
def test_restores_logical_order(glyph_texts, expected_text):
    assert list_texts(parse_cv(build_pdf(glyph_texts)), "skills") == [expected_text]
