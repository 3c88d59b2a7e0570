import docx
import pytest
from docx.oxml.ns import qn
from docx.shared import Pt, RGBColor

from ats.tests.parsing.builders import (
    add_xml,
    build_png,
    list_items,
    list_names,
    list_texts,
    parse_docx,
    start_docx,
)

RUN = "<w:r><w:t>Excel</w:t></w:r>"
TEXT_BOX = f"<w:txbxContent><w:p>{RUN}</w:p></w:txbxContent>"


def parse_skills_xml(xml):
    document = start_docx("Skills")
    add_xml(document, xml)
    return parse_docx(document)


@pytest.mark.parametrize(
    ("text", "style"),
    [
        ("Led a team", "List Bullet"),
        ("•\tLed a team", None),
        ("- Led a team", None),
        ("ㆍLed a team", None),
        ("\uf0b7 Led a team", None),
    ],
)
def test_recognizes_bullet(text, style):
    document = start_docx()
    document.add_paragraph(text, style=style)

    assert list_items(parse_docx(document)) == [("bullet", "Led a team")]


def test_joins_tabbed_date_to_its_entry():
    document = start_docx()
    document.add_paragraph("Planner, Northfield\t\t2019 – 2021")

    assert list_items(parse_docx(document)) == [("entry", "Planner, Northfield | 2019 – 2021")]


def test_splits_paragraph_at_line_break():
    document = start_docx("Skills")
    document.add_paragraph("Excel\nForecasting")

    assert list_texts(parse_docx(document), "skills") == ["Excel", "Forecasting"]


def test_joins_sentence_that_was_wrapped_manually():
    document = start_docx()
    document.add_paragraph("• Planned the weekly deliveries to forty stores in the north of")
    document.add_paragraph("   the country")

    assert list_items(parse_docx(document)) == [
        ("bullet", "Planned the weekly deliveries to forty stores in the north of the country")
    ]


@pytest.mark.parametrize(
    "xml",
    [
        pytest.param(
            f"<w:sdt><w:sdtContent><w:p>{RUN}</w:p></w:sdtContent></w:sdt>", id="content control"
        ),
        pytest.param(f"<w:p><w:hyperlink>{RUN}</w:hyperlink></w:p>", id="hyperlink"),
        pytest.param(
            f"<w:p><w:del><w:r><w:delText>Word</w:delText></w:r></w:del><w:ins>{RUN}</w:ins></w:p>",
            id="tracked edit",
        ),
        pytest.param(
            f"<w:p><w:moveFrom>{RUN}</w:moveFrom><w:moveTo>{RUN}</w:moveTo></w:p>",
            id="tracked move",
        ),
        pytest.param(
            f"<w:p><w:r><w:instrText>REF skill</w:instrText></w:r>{RUN}</w:p>", id="field"
        ),
    ],
)
def test_reads_displayed_text_of_wrapped_run(xml):
    assert list_texts(parse_skills_xml(xml), "skills") == ["Excel"]


def test_reads_text_box_once():
    cv = parse_skills_xml(
        "<w:p><w:r><mc:AlternateContent>"
        f"<mc:Choice><w:drawing>{TEXT_BOX}</w:drawing></mc:Choice>"
        f"<mc:Fallback><w:pict>{TEXT_BOX}</w:pict></mc:Fallback>"
        "</mc:AlternateContent></w:r></w:p>"
    )

    assert list_texts(cv, "skills") == ["Excel"]
    assert cv.layout.parser_risks == ("text_boxes",)


def test_reads_table_row_as_entry():
    document = start_docx()
    date_cell, text_cell = document.add_table(1, 2).rows[0].cells
    date_cell.text, text_cell.text = "2019 – 2021", "Planner"
    text_cell.add_paragraph("Led a team", style="List Bullet")

    cv = parse_docx(document)

    assert list_items(cv) == [("entry", "2019 – 2021 | Planner"), ("bullet", "Led a team")]
    assert cv.layout.parser_risks == ("tables",)


def test_reads_nested_table_in_merged_cell_once():
    document = start_docx("Skills")
    table = document.add_table(1, 2)
    table.cell(0, 0).merge(table.cell(0, 1)).add_table(1, 1).cell(0, 0).text = "Excel"

    assert list_texts(parse_docx(document), "skills") == ["Excel"]


def test_reads_layout_table_as_columns():
    document = start_docx(heading=None)
    cells = document.add_table(1, 2).rows[0].cells
    for cell, heading, text in zip(
        cells, ["Skills", "Languages"], ["Excel\nSAP\nSQL", "French\nGerman\nThai"], strict=True
    ):
        cell.add_paragraph(heading, style="Heading 1")
        cell.add_paragraph(text)

    cv = parse_docx(document)

    assert list_texts(cv, "skills") == ["Excel", "SAP", "SQL"]
    assert cv.layout.parser_risks == ("columns", "tables")


def test_reports_section_columns():
    document = start_docx()
    document.element.body.sectPr.find(qn("w:cols")).set(qn("w:num"), "2")

    assert parse_docx(document).layout.parser_risks == ("columns",)


def test_reports_picture():
    document = start_docx()
    document.add_picture(build_png(), width=Pt(90))

    assert parse_docx(document).layout.parser_risks == ("images",)


def test_finds_name_in_page_header():
    document = docx.Document()
    document.sections[0].header.paragraphs[0].text = "Maya Reid | maya.reid@example.com"
    document.add_heading("Skills")
    document.add_paragraph("Demand Planning")

    cv = parse_docx(document)

    assert list_names(cv) == ["Maya Reid"]
    assert cv.layout.parser_risks == ("headers_footers",)


def test_reports_hidden_and_white_text_and_omits_it():
    document = start_docx("Skills")
    document.add_paragraph().add_run("Kubernetes").font.hidden = True
    document.add_paragraph().add_run("Terraform").font.color.rgb = RGBColor(255, 255, 255)

    cv = parse_docx(document)

    assert cv.layout.hidden_text_samples == ("Kubernetes", "Terraform")
    assert list_texts(cv, "skills") == []


def test_counts_unreadable_characters():
    document = start_docx()
    document.add_paragraph("O\ue001ce caf\ufffd")

    assert parse_docx(document).layout.unreadable_character_count == 2


def test_sidebar_with_no_listed_heading_does_not_interrupt_its_anchor():
    document = start_docx()
    shape = f'<v:shape style="width:150pt;height:600pt">{TEXT_BOX}</v:shape>'
    add_xml(document, f"<w:p><w:r><w:pict>{shape}</w:pict></w:r></w:p>")
    document.add_paragraph("Led a team")

    assert list_texts(parse_docx(document), "experience") == ["Led a team"]
