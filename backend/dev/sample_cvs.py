"""Builds CV files from a Markdown subset: `#` name, `##` heading, `###` entry and `-` bullet."""

import io
from collections.abc import Iterator
from html import escape
from pathlib import Path

import docx
from PIL import Image, ImageDraw
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import getSampleStyleSheet
from reportlab.platypus import Flowable, Paragraph, SimpleDocTemplate

DATA_DIRECTORY = Path(__file__).parent / "data"
SAMPLE_CV_MARKDOWN = (DATA_DIRECTORY / "sample_cv.md").read_text(encoding="utf-8")
WEAK_CV_MARKDOWN = (DATA_DIRECTORY / "weak_cv.md").read_text(encoding="utf-8")

DOCX_STYLE_BY_MARKER = {
    "#": "Title",
    "##": "Heading 1",
    "###": "Heading 2",
    "-": "List Bullet",
    "": "Normal",
}
PDF_STYLE_BY_MARKER = {
    "#": "Title",
    "##": "Heading2",
    "###": "Heading4",
    "-": "Bullet",
    "": "BodyText",
}
SECOND_PAGE_HEADING = "Projects"


def iterate_paragraphs(markdown: str) -> Iterator[tuple[str, str]]:
    """Yield (marker, text) for each line; the marker of plain text is empty."""
    for line in markdown.splitlines():
        marker, _, text = line.partition(" ")
        yield (marker, text) if marker in DOCX_STYLE_BY_MARKER else ("", line)


def build_sample_docx(markdown: str = SAMPLE_CV_MARKDOWN) -> bytes:
    document = docx.Document()
    for marker, text in iterate_paragraphs(markdown):
        paragraph = document.add_paragraph(text, style=DOCX_STYLE_BY_MARKER[marker])
        if text == SECOND_PAGE_HEADING:
            paragraph.paragraph_format.page_break_before = True
    buffer = io.BytesIO()
    document.save(buffer)
    return buffer.getvalue()


def build_sample_pdf(markdown: str = SAMPLE_CV_MARKDOWN) -> bytes:
    styles = getSampleStyleSheet()
    paragraphs: list[Flowable] = [
        Paragraph(
            escape(text),
            styles[PDF_STYLE_BY_MARKER[marker]],
            bulletText="-" if marker == "-" else None,
        )
        for marker, text in iterate_paragraphs(markdown)
    ]
    buffer = io.BytesIO()
    SimpleDocTemplate(buffer, pagesize=A4).build(paragraphs)
    return buffer.getvalue()


def build_scanned_pdf() -> bytes:
    """Return a PDF whose only content is a picture of the sample CV."""
    page = Image.new("L", (827, 1169), color="white")
    ImageDraw.Draw(page).multiline_text((60, 60), SAMPLE_CV_MARKDOWN, fill="black")
    buffer = io.BytesIO()
    page.save(buffer, format="PDF", resolution=100)
    return buffer.getvalue()
