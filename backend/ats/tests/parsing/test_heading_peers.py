"""Headings with unlisted wording, in a style that does not identify them by itself."""

import pytest
from docx.shared import Pt

from ats.tests.parsing.builders import (
    CONTACT,
    SUMMARY,
    PdfBuilder,
    add_xml,
    list_headings,
    list_texts,
    parse_docx,
    parse_lines,
    start_docx,
)

EXPERIENCE = ("", "**Experience", "**Planner", "2019 – 2021", f"- {SUMMARY}")
SECOND_ENTRY = ("**Stock Controller", "2017 – 2019", f"- {SUMMARY}")


def test_space_above_distinguishes_heading_from_entry_title():
    cv = parse_lines(
        *CONTACT, *EXPERIENCE, *SECOND_ENTRY, "", "**Sailing", "**Skipper", "2015 – 2017"
    )

    assert list_headings(cv) == ["Experience", "Sailing"]


def test_dates_distinguish_equally_spaced_entry_title_from_heading():
    cv = parse_lines(*CONTACT, *EXPERIENCE, "", *SECOND_ENTRY, "", "**Sailing", "Dinghy racing")

    assert list_headings(cv) == ["Experience", "Sailing"]


def test_equally_spaced_undated_entry_title_is_not_a_heading():
    projects = ("**Projects", "**Route Finder", "- Maps stops", "", "**Stock Alarm", "- Warns")

    cv = parse_lines(*CONTACT, *EXPERIENCE, "", *projects)

    assert list_headings(cv) == ["Experience", "Projects"]


@pytest.mark.parametrize("attribute", ["all_caps", "small_caps"])
def test_finds_heading_in_capitals_smaller_than_body_text(attribute):
    document = start_docx(heading=None)
    for heading in ("Experience", "Sailing"):
        font = document.add_paragraph().add_run(heading).font
        font.size = Pt(9.5)
        setattr(font, attribute, True)
        document.add_paragraph(SUMMARY)

    assert list_headings(parse_docx(document)) == ["Experience", "Sailing"]


def test_shaded_cell_distinguishes_heading_from_entry_title():
    document = start_docx(heading=None)
    for heading, title in [("Experience", "Planner"), ("Sailing", "Skipper")]:
        run = f"<w:r><w:rPr><w:b/></w:rPr><w:t>{heading}</w:t></w:r>"
        cell = f'<w:tc><w:tcPr><w:shd w:fill="D9D9D9"/></w:tcPr><w:p>{run}</w:p></w:tc>'
        add_xml(document, f"<w:tbl><w:tr>{cell}</w:tr></w:tbl>")
        document.add_paragraph().add_run(title).bold = True
        document.add_paragraph(SUMMARY)

    assert list_headings(parse_docx(document)) == ["Experience", "Sailing"]


def test_unlisted_heading_in_table_row_heads_the_cell_below():
    document = start_docx(heading=None)
    table = document.add_table(2, 2)
    for column, (heading, text) in enumerate([("Sailing", SUMMARY), ("Skills", "Excel\nSAP")]):
        table.cell(0, column).add_paragraph(heading, style="Heading 1")
        table.cell(1, column).text = text

    assert list_texts(parse_docx(document), "skills") == ["Excel", "SAP"]


def test_finds_recolored_headings_in_dark_sidebar():
    builder = PdfBuilder().add_contact()
    builder.canvas.rect(450, 0, 145, 740, fill=True)
    builder.add_entry("Experience").add_lines(SUMMARY, SUMMARY)
    builder.canvas.setFillGray(1)
    builder.move_to(460, 720).add_entry("Sailing").add_lines("Dinghy racing")
    builder.add_entry("Music").add_lines("Double bass")

    assert list_headings(builder.parse()) == ["Experience", "Sailing", "Music"]


def test_entry_title_in_heading_style_beside_a_sidebar_is_not_a_heading():
    builder = PdfBuilder().add_contact()
    builder.move_to(50, 720).add_entry("EXPERIENCE").add_entry("NORTHFIELD").add_lines(SUMMARY)
    builder.move_to(460, 720).add_entry("SKILLS").add_lines("Excel", "Forecasting")

    assert list_headings(builder.parse()) == ["EXPERIENCE", "SKILLS"]


def test_uppercase_employer_under_its_date_is_not_a_heading():
    experience = ("", "**EXPERIENCE", "2019 – 2021", "**NORTHFIELD FOODS", SUMMARY)

    cv = parse_lines(*CONTACT, *experience, "", "**SKILLS", "Excel")

    assert list_headings(cv) == ["EXPERIENCE", "SKILLS"]


def test_finds_underlined_headings_when_no_wording_is_listed():
    document = start_docx(heading=None)
    for heading in ("Työkokemus", "Koulutus"):
        run = document.add_paragraph().add_run(heading)
        run.bold = run.underline = True
        document.add_paragraph(SUMMARY)

    assert list_headings(parse_docx(document)) == ["Työkokemus", "Koulutus"]
