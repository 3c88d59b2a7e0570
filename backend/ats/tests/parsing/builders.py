"""Generates PDF and DOCX fixtures, and flattens a parsed CV for assertions."""

import zipfile
from io import BytesIO

import docx
from docx.oxml import parse_xml
from docx.oxml.ns import nsdecls
from PIL import Image
from reportlab.pdfgen.canvas import Canvas

from ats.parsing import parse_cv

CONTACT = ("Maya Reid", "maya.reid@example.com")
SUMMARY = "Operations manager with nine years in food logistics and a record of calm decisions."
PAGE_WIDTH, PAGE_HEIGHT = 595, 842
LEFT_MARGIN = 50
EXTRA_NAMESPACES = (
    'xmlns:mc="http://schemas.openxmlformats.org/markup-compatibility/2006" '
    'xmlns:v="urn:schemas-microsoft-com:vml"'
)


class PdfBuilder:
    """Writes lines downwards. y is the baseline of the last line, from the page bottom."""

    def __init__(self, **canvas_options):
        self.canvas = Canvas(BytesIO(), (PAGE_WIDTH, PAGE_HEIGHT), invariant=1, **canvas_options)
        self.x, self.y = LEFT_MARGIN, 780

    def move_to(self, x, y):
        self.x, self.y = x, y
        return self

    def add_lines(self, *texts, font="Helvetica", size=10, indent=0):
        for text in texts:
            self.y -= size * 1.3
            self.canvas.setFont(font, size)
            self.canvas.drawString(self.x + indent, self.y, text)
        return self

    def add_beside(self, text, x):
        self.canvas.setFont("Helvetica", 10)
        self.canvas.drawString(x, self.y, text)
        return self

    def add_heading(self, text):
        self.y -= 10
        return self.add_lines(text, font="Helvetica-Bold", size=14)

    def add_entry(self, text):
        self.y -= 4
        return self.add_lines(text, font="Helvetica-Bold")

    def add_bullet(self, first_line, *other_lines):
        self.add_lines(first_line, indent=12).add_beside("•", self.x)
        return self.add_lines(*other_lines, indent=12)

    def add_contact(self):
        self.add_lines("Maya Reid", font="Helvetica-Bold", size=22)
        return self.add_lines("maya.reid@example.com | Leeds, England")

    def add_page(self):
        self.canvas.showPage()
        return self.move_to(LEFT_MARGIN, 780)

    def build(self):
        return self.canvas.getpdfdata()

    def parse(self):
        return parse_cv(self.build())


def start_pdf(heading="Experience"):
    return PdfBuilder().add_contact().add_heading(heading)


def start_docx(heading="Experience"):
    document = docx.Document()
    document.add_heading("Maya Reid", level=0)
    document.add_paragraph("maya.reid@example.com | Leeds, England")
    if heading:
        document.add_heading(heading)
    return document


def add_xml(document, xml):
    wrapper = parse_xml(f"<w:body {nsdecls('w', 'wp')} {EXTRA_NAMESPACES}>{xml}</w:body>")
    for element in list(wrapper):
        document.element.body.sectPr.addprevious(element)


def save_docx(document):
    output = BytesIO()
    document.save(output)
    return output.getvalue()


def parse_docx(document):
    return parse_cv(save_docx(document))


def replace_part(content, name, part_content):
    output = BytesIO()
    with zipfile.ZipFile(BytesIO(content)) as source:
        parts = {part: source.read(part) for part in source.namelist()} | {name: part_content}
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as target:
        for part, data in parts.items():
            target.writestr(part, data)
    return output.getvalue()


def build_png():
    output = BytesIO()
    Image.new("RGB", (8, 8), "gray").save(output, "PNG")
    output.seek(0)
    return output


def list_headings(cv):
    return [section.heading for section in cv.sections if section.heading]


def list_texts(cv, section_kind):
    return [line.text for section, line in cv.iterate_lines() if section.kind == section_kind]


def list_items(cv, section_kind="experience"):
    return [
        (line.kind, line.text)
        for section, line in cv.iterate_lines()
        if section.kind == section_kind
    ]


def list_names(cv):
    return [line.text for _, line in cv.iterate_lines() if line.kind == "name"]


def parse_lines(*lines):
    """Parse a DOCX in which "# " marks a heading style and "**" marks bold text."""
    document = docx.Document()
    for line in lines:
        if line.startswith("# "):
            document.add_heading(line[2:])
        else:
            document.add_paragraph().add_run(line.removeprefix("**")).bold = line.startswith("**")
    return parse_docx(document)
