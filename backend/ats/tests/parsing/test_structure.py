import pytest

from ats.tests.parsing.builders import (
    CONTACT,
    SUMMARY,
    list_items,
    list_texts,
    parse_lines,
)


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
        (["Employer: Northfield", "Dates: 2019 – 2021"], ["entry", "entry"]),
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


@pytest.mark.parametrize("signature", [["Leeds, 05.01.2026", "Maya Reid"], ["# (Maya Reid)"]])
def test_signature_is_not_part_of_the_preceding_section(signature):
    cv = parse_lines(*CONTACT, "# Summary", SUMMARY, "# Skills", "Excel", *signature)

    assert list_texts(cv, "skills") == ["Excel"]


def test_signature_closes_the_cv():
    signature = ["Leeds, 05.01.2026", "Maya Reid"]

    cv = parse_lines(*CONTACT, "# Summary", SUMMARY, "# Skills", "Excel", *signature)

    assert [line.text for line in cv.sections[-1].items] == signature


def test_rating_joins_its_skill():
    cv = parse_lines(*CONTACT, "# Skills", "Excel", "●●●○")

    assert list_texts(cv, "skills") == ["Excel | ●●●○"]


def test_contact_section_precedes_other_sections():
    cv = parse_lines("Maya Reid", "# Summary", SUMMARY, "# Contact", "maya.reid@example.com")

    assert [section.kind for section in cv.sections] == ["contact", "contact", "summary"]


def test_document_title_is_not_the_headline():
    cv = parse_lines("Maya Reid", "Resume", "Stock Planner", "# Summary", SUMMARY)

    assert list_texts(cv, "contact") == ["Maya Reid", "Stock Planner", "Resume"]


def test_summary_that_ends_with_a_link_is_not_contact():
    summary = "Maya Reid is an analyst. See linkedin.com/in/maya-reid"

    assert list_texts(parse_lines(*CONTACT, "# Summary", summary), "summary") == [summary]
