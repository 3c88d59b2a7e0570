import pytest

from ats.document import Cv, LineKind, ParserRisk, SectionKind
from ats.scoring import Replacement
from ats.tests.scoring.factories import (
    BULLETS,
    add_section,
    create_cv,
    create_report,
    create_section,
    find_fixes,
    list_fix_keys,
    remove_section,
)


@pytest.mark.parametrize(
    ("risk", "expected_key", "expected_priority"),
    [
        (ParserRisk.COLUMNS, "layout_columns", "high"),
        (ParserRisk.TABLES, "layout_tables", "high"),
        (ParserRisk.TEXT_BOXES, "layout_text_boxes", "high"),
        (ParserRisk.HEADERS_FOOTERS, "layout_headers_footers", "medium"),
        (ParserRisk.IMAGES, "layout_images", "medium"),
    ],
)
def test_parser_risk_has_a_fix(risk, expected_key, expected_priority):
    (fix,) = create_report(create_cv(parser_risks=(risk,))).fixes

    assert (fix.message.key, fix.priority) == (expected_key, expected_priority)


@pytest.mark.parametrize(
    ("overrides", "expected_key"),
    [
        ({"name": " "}, "missing_name"),
        ({"contact": "+44 20 7946 0958"}, "missing_email"),
        ({"contact": "maya@example.com"}, "missing_phone"),
        ({"education": ""}, "missing_education"),
        ({"hidden_text_samples": ("best candidate",)}, "hidden_text"),
        ({"tiny_text_samples": ("References on request",)}, "tiny_text"),
        ({"summary": ""}, "too_short"),
        ({"summary": "Builds reliable systems. " * 500}, "too_long"),
        ({"page_count": 4}, "too_many_pages"),
        ({"education": "Lorem ipsum dolor sit amet"}, "template_text"),
        ({"education": "[Name of your school]"}, "template_text"),
        ({"entry": "Software Engineer | Northwind"}, "missing_dates"),
    ],
)
def test_one_fault_gives_one_fix(overrides, expected_key):
    assert list_fix_keys(create_cv(**overrides)) == [expected_key]


def test_missing_section_names_its_heading_in_the_cv_language():
    cv = remove_section(create_cv(language="de"), SectionKind.EXPERIENCE)

    (fix,) = find_fixes(cv, "missing_experience")

    assert fix.message.params == {"heading": "Berufserfahrung"}


@pytest.mark.parametrize("kind", [SectionKind.PROJECTS, SectionKind.VOLUNTEERING])
def test_unpaid_work_counts_as_experience(kind):
    section = create_section(kind, [(LineKind.BULLET, text) for text in BULLETS])

    cv = add_section(remove_section(create_cv(), SectionKind.EXPERIENCE), section)

    assert list_fix_keys(cv) == []


def test_academic_cv_has_no_page_limit():
    publications = create_section(SectionKind.PUBLICATIONS, [(LineKind.TEXT, "On payments")])

    assert list_fix_keys(add_section(create_cv(page_count=5), publications)) == []


def test_heading_in_another_language_is_replaced_by_the_standard_one():
    cv = create_cv(language="de", experience_heading="Expérience")

    (fix,) = find_fixes(cv, "nonstandard_heading")

    assert fix.line_id == "experience"
    assert fix.replacement == Replacement("Expérience", "Berufserfahrung")


@pytest.mark.parametrize(
    ("heading", "expected_keys"),
    [("A day in my shoes", ["unrecognized_heading"]), ("Additional information", [])],
)
def test_other_section_needs_a_recognized_heading(heading, expected_keys):
    section = create_section(SectionKind.OTHER, [(LineKind.TEXT, "Coffee")], heading=heading)

    assert list_fix_keys(add_section(create_cv(), section)) == expected_keys


def test_cv_without_headings_has_a_fix():
    section = create_section(SectionKind.CONTACT, [(LineKind.NAME, "Maya Okafor")], heading="")

    assert "missing_headings" in list_fix_keys(Cv("en", (section,)))


@pytest.mark.parametrize(
    ("dates", "expected_key"),
    [
        ("2023 – 2021", "reversed_dates"),
        ("May 2021 – March 2021", "reversed_dates"),
        ("July 2026 – Present", "future_date"),
        ("2021 – 2032", "future_date"),
        ("March 2021 – 05/2023", "mixed_date_formats"),
    ],
)
def test_date_fix_quotes_the_dates_and_points_to_their_line(dates, expected_key):
    (fix,) = create_report(create_cv(entry=f"Engineer | {dates}")).fixes

    assert (fix.message.key, fix.message.params) == (expected_key, {"date": dates})
    assert fix.line_id == "experience-0"


@pytest.mark.parametrize(
    "overrides",
    [
        {"entry": "Engineer | June 2026 – Present"},
        {"entry": "Engineer | May 2021 – 2021"},
        {"education": "MSc Statistics | September 2025 – June 2027"},
    ],
)
def test_valid_dates_have_no_fix(overrides):
    assert list_fix_keys(create_cv(**overrides)) == []
