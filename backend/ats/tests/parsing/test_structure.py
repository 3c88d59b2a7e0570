import docx
import pytest

from ats.tests.parsing.builders import list_headings, list_items, list_names, list_texts, parse_docx

CONTACT = ("Maya Reid", "maya.reid@example.com")
SUMMARY = "Operations manager with nine years in food logistics and a record of calm decisions."


def parse_lines(*lines):
    """Parse a DOCX in which "# " marks a heading style and "**" marks bold text."""
    document = docx.Document()
    for line in lines:
        if line.startswith("# "):
            document.add_heading(line[2:])
        else:
            document.add_paragraph().add_run(line.removeprefix("**")).bold = line.startswith("**")
    return parse_docx(document)


@pytest.mark.parametrize(
    "lines",
    [
        ["Maya Reid"],
        ["# Maya Reid"],
        ["# Curriculum Vitae", "Maya Reid"],
        ["Resume: Maya Reid"],
        ["Maya Reid CV"],
        ["Maya Reid, RN"],
        ["Maya Reid (she/her)"],
        ["Maya Reid | Operations Manager"],
        ["**Senior Operations Manager", "Maya Reid"],
        ["# Personal details", "Name: Maya Reid"],
        ["# Personal details", "Name\t:\tMaya Reid"],
    ],
)
def test_finds_name(lines):
    cv = parse_lines(*lines, "office@example.com", "# Experience", SUMMARY, "# Skills", "Excel")

    assert list_names(cv) == ["Maya Reid"]


def test_keeps_surname_first_name_whole():
    assert list_names(parse_lines("Reid, Maya", "# Summary", SUMMARY)) == ["Reid, Maya"]


def test_finds_name_after_padded_label():
    cv = parse_lines("# 基本信息", "姓    名：张小雨", "# 自我评价", SUMMARY)

    assert list_names(cv) == ["张小雨"]


def test_finds_no_name_in_anonymous_cv():
    assert list_names(parse_lines("# Summary", SUMMARY, "# Skills", "Demand Planning")) == []


def test_unheaded_summary_is_not_contact():
    cv = parse_lines(*CONTACT, "12 Mill Road, Leeds LS1 4AB", SUMMARY, "# Skills", "Excel")

    assert list_texts(cv, "contact") == [*CONTACT, "12 Mill Road, Leeds LS1 4AB"]
    assert list_texts(cv, "summary") == [SUMMARY]


def test_summary_under_contact_heading_is_not_contact():
    cv = parse_lines(
        "Maya Reid", "# Contact", "maya.reid@example.com", SUMMARY, "# Skills", "Excel"
    )

    assert list_texts(cv, "summary") == [SUMMARY]


@pytest.mark.parametrize("heading", ["# Profile", "# Say hello", "# Interests"])
def test_details_under_another_heading_are_contact(heading):
    cv = parse_lines(
        "Maya Reid", "# Skills", "Excel", heading, "maya.reid@example.com", "Address: 12 Mill Road"
    )

    assert list_texts(cv, "contact") == [*CONTACT, "Address: 12 Mill Road"]


def test_referee_details_stay_in_references():
    cv = parse_lines(*CONTACT, "# References", "tom@example.com")

    assert list_texts(cv, "references") == ["tom@example.com"]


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


def test_history_in_cv_without_headings_is_not_contact():
    cv = parse_lines(*CONTACT, "Planner, Northfield, 2019 – 2021", "- Led a team")

    assert list_texts(cv, "contact") == list(CONTACT)


@pytest.mark.parametrize(
    ("lines", "expected_kinds"),
    [
        (["Planner", "Northfield Foods Inc.", "- Led a team"], ["entry", "entry", "bullet"]),
        (["- Planner, Northfield (2019 – 2021)", SUMMARY], ["entry", "text"]),
        (["**Planner", "Doubled the output between 2019 and 2021."], ["entry", "text"]),
        (
            ["**Planner", "- Grew the sales of frozen food by 30% (2019 – 2021)"],
            ["entry", "bullet"],
        ),
        (["**Planner", "Responsibilities:", "- Led a team"], ["entry", "text", "bullet"]),
        (["**Planner", "1. Led a team", "2. Cut costs"], ["entry", "bullet", "bullet"]),
    ],
)
def test_classifies_experience_lines(lines, expected_kinds):
    cv = parse_lines(*CONTACT, "# Experience", *lines)

    assert [kind for kind, _ in list_items(cv)] == expected_kinds


def test_numbers_sections_and_lines_in_order():
    cv = parse_lines(*CONTACT, "# Skills", "Excel")

    assert [(section.id, line.id) for section, line in cv.iterate_lines()] == [
        ("s1", "l1"),
        ("s1", "l2"),
        ("s2", "l3"),
    ]
