import pytest
from docx.opc.constants import RELATIONSHIP_TYPE
from docx.oxml.ns import nsdecls

from ats.tests.parsing.builders import PdfBuilder, add_xml, list_texts, parse_docx, start_docx


def parse_pdf_link(label, url):
    builder = PdfBuilder().add_contact().move_to(50, 710).add_lines(label)
    builder.canvas.linkURL(url, (builder.x, builder.y - 2, builder.x + 200, builder.y + 9))
    return builder.add_heading("Skills").add_lines("Excel").parse()


def parse_docx_link(label, url, heading=None):
    document = start_docx(heading)
    relationship_id = document.part.relate_to(url, RELATIONSHIP_TYPE.HYPERLINK, is_external=True)
    add_xml(
        document,
        f'<w:p><w:hyperlink {nsdecls("r")} r:id="{relationship_id}">'
        f"<w:r><w:t>{label}</w:t></w:r></w:hyperlink></w:p>",
    )
    return parse_docx(document)


@pytest.mark.parametrize("parse_link", [parse_pdf_link, parse_docx_link])
@pytest.mark.parametrize(
    ("label", "url", "expected_text"),
    [
        ("LinkedIn", "https://www.linkedin.com/in/mreid/", "linkedin.com/in/mreid"),
        ("LinkedIn", "https://linkedin.com/in/m%C3%BCller?utm_source=a", "linkedin.com/in/müller"),
        ("@mreid7", "https://github.com/mreid7", "github.com/mreid7"),
        ("My portfolio", "https://example.org/work", "My portfolio: example.org/work"),
        ("example.org/work", "https://example.org/work", "example.org/work"),
        ("York", "https://example.org/maps/York", "York"),
        ("Northwind", "https://northwind.example", "Northwind"),
        ("My site", "file:///C:/site.html", "My site"),
        ("My site", f"https://example.org/{'a' * 300}", "My site"),
    ],
)
def test_contact_link_shows_its_address(parse_link, label, url, expected_text):
    assert list_texts(parse_link(label, url), "contact")[-1] == expected_text


def test_link_outside_the_contact_section_keeps_its_label():
    cv = parse_docx_link("Northwind", "https://example.org", heading="Experience")

    assert list_texts(cv, "experience") == ["Northwind"]
