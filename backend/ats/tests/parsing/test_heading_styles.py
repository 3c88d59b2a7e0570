import pytest
from docx.enum.text import WD_ALIGN_PARAGRAPH

from ats.tests.parsing.builders import (
    CONTACT,
    SUMMARY,
    list_headings,
    list_texts,
    parse_docx,
    parse_lines,
    start_docx,
)


def test_keeps_unknown_section():
    cv = parse_lines(*CONTACT, "# Skills", "Excel", "# On the water", "Dinghy racing")

    assert (cv.sections[-1].heading, cv.sections[-1].kind) == ("On the water", "other")


def test_label_inside_section_is_not_a_heading():
    cv = parse_lines(
        *CONTACT,
        "# Experience",
        SUMMARY,
        "**Achievements",
        "- Cut costs",
        "# Skills",
        "**Languages",
        "Python",
        "**Tools",
        "Git",
    )

    assert list_headings(cv) == ["Experience", "Skills"]


def test_job_title_in_heading_style_is_not_a_heading():
    cv = parse_lines(*CONTACT, "**Experience", "**Project Manager", SUMMARY, "**Education", "BSc")

    assert list_headings(cv) == ["Experience", "Education"]


def test_finds_headings_in_unformatted_text():
    cv = parse_lines(*CONTACT, "Experience", SUMMARY, "Skills:", "Excel")

    assert list_headings(cv) == ["Experience", "Skills:"]


def test_finds_headings_with_inconsistent_formatting():
    cv = parse_lines(
        *CONTACT,
        "**EXPERIENCE",
        "**Planner",
        "**Northfield",
        SUMMARY,
        "**EDUCATION",
        "BSc",
        "**Skills",
        "Excel",
    )

    assert list_headings(cv) == ["EXPERIENCE", "EDUCATION", "Skills"]


def test_finds_headings_marked_with_a_bullet():
    cv = parse_lines(*CONTACT, "■職務経歴", "物流部長", "■学歴", "大阪大学")

    assert list_headings(cv) == ["職務経歴", "学歴"]


def test_finds_run_in_heading():
    cv = parse_lines(*CONTACT, f"OBJECTIVE: {SUMMARY}", "**EDUCATION", "BSc", "SKILLS: Excel, SAP")

    assert list_texts(cv, "skills") == ["Excel, SAP"]


def test_finds_headings_in_unlisted_language():
    cv = parse_lines(*CONTACT, "# Työkokemus", "Varastopäällikkö", "# Koulutus", "Tradenomi")

    assert list_headings(cv) == ["Työkokemus", "Koulutus"]


def add_centered_line(document, text):
    paragraph = document.add_paragraph()
    paragraph.alignment = WD_ALIGN_PARAGRAPH.CENTER
    paragraph.add_run(text).bold = True


def add_underlined_line(document, text):
    run = document.add_paragraph().add_run(text)
    run.bold = run.underline = True


@pytest.mark.parametrize("add_heading", [add_centered_line, add_underlined_line])
def test_decoration_distinguishes_headings_from_bold_entries(add_heading):
    document = start_docx(heading=None)
    for heading, entry in [("Experience", "Northfield Foods"), ("Sailing", "Hull Yacht Club")]:
        add_heading(document, heading)
        document.add_paragraph().add_run(entry).bold = True
        document.add_paragraph(f"2019 – 2021\n{SUMMARY}")

    assert list_headings(parse_docx(document)) == ["Experience", "Sailing"]


@pytest.mark.parametrize(
    ("lines", "expected_headings"),
    [
        pytest.param(
            ["**I. EXPERIENCE", "**NORTHFIELD", "Planner", SUMMARY, "**II. SAILING"],
            ["I. EXPERIENCE", "II. SAILING"],
            id="numbered",
        ),
        pytest.param(
            ["**Experience", SUMMARY, "- Led", "- Ran", "**On the water"],
            ["Experience", "On the water"],
            id="style unused for entries",
        ),
        pytest.param(
            ["**Legal Experience", "**Northfield", SUMMARY], ["Legal Experience"], id="qualified"
        ),
        pytest.param(
            ["# Experience.", SUMMARY, "# Skills."], ["Experience.", "Skills."], id="final period"
        ),
        pytest.param(["# expeRience", SUMMARY], ["Experience"], id="damaged small caps"),
    ],
)
def test_finds_heading_with_unlisted_wording(lines, expected_headings):
    assert list_headings(parse_lines(*CONTACT, *lines, "Dinghy racing")) == expected_headings


def test_greeting_above_name_is_not_a_heading():
    cv = parse_lines("# Hello", *CONTACT, "# Experience", SUMMARY)

    assert list_headings(cv) == ["Experience"]


def test_unrecognized_section_with_dates_and_bullets_is_experience():
    cv = parse_lines(
        *CONTACT, "# So far", "Planner, 2019 – 2021", "- Led a team", "# Skills", SUMMARY
    )

    assert list_texts(cv, "experience") == ["Planner, 2019 – 2021", "Led a team"]
