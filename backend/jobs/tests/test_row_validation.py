import pytest

from jobs.importing.importer import build_posting
from jobs.tests.postings import build_row


@pytest.mark.parametrize(
    ("text", "expected_time"),
    [
        ("2025-01-05T10:00:00+01:00", "2025-01-05T09:00:00+00:00"),
        ("2025/01/05 09:00", "2025-01-05T09:00:00+00:00"),
        ("05.01.2025", "2025-01-05T00:00:00+00:00"),
        ("25/01/2025", "2025-01-25T00:00:00+00:00"),
        ("1/25/2025 3:00 PM", "2025-01-25T15:00:00+00:00"),
        ("5 Jan 2025", "2025-01-05T00:00:00+00:00"),
        ("05.01.25", "2025-01-05T00:00:00+00:00"),
        ("Sun, 05 Jan 2025 09:00:00 GMT", "2025-01-05T09:00:00+00:00"),
        ("2025-01-05 11:00 GMT+2", "2025-01-05T09:00:00+00:00"),
    ],
)
def test_unambiguous_date_is_read(text, expected_time):
    assert build_posting(build_row(posted_at=text)).posted_at.isoformat() == expected_time


@pytest.mark.parametrize(
    ("values", "expected_cause"),
    [
        ({"posted_at": "01/02/2025"}, "postedAt='01/02/2025': Ambiguous"),
        ({"posted_at": None}, "postedAt: This field is required"),
        ({"posted_at": "2025-01-05 09:00 IST"}, "Unknown time zone IST"),
        ({"description": "<p></p>"}, "The HTML has no text"),
        ({"posted_at": "March 2025"}, "incomplete date"),
        ({"posted_at": "45662"}, "Not a date"),
        ({"posted_at": "2999-01-01"}, "in the future"),
        ({"url": "javascript:alert(1)"}, "Not an http or https URL"),
        ({"external_id": "1.23E+11"}, "Rounded by a spreadsheet"),
        ({"title": " "}, "title=' ': This field is required"),
        ({"title": "a\0b"}, "Null characters"),
        ({"remote": "sometimes"}, "remote='sometimes'"),
        ({"seniority": "wizard"}, "Not one of entry, mid, senior, lead"),
    ],
)
def test_invalid_value_names_its_cause(values, expected_cause):
    assert expected_cause in build_posting(build_row(**values)).cause


@pytest.mark.parametrize(
    ("text", "expected_remote"),
    [("TRUE", True), (" yes ", True), ("WAHR", True), ("0", False), ("", False)],
)
def test_spreadsheet_boolean_is_read(text, expected_remote):
    assert build_posting(build_row(remote=text)).remote is expected_remote


@pytest.mark.parametrize(
    ("title", "expected_seniority"),
    [
        ("Sr. Accountant", "senior"),
        ("Senior Team Lead", "lead"),
        ("Marketing Intern", "entry"),
        ("Mid-level Developer", "mid"),
        ("高级数据分析师", "senior"),
        ("Internal Auditor", ""),
        ("Lead Generation Specialist", ""),
        ("Data Entry Clerk", ""),
    ],
)
def test_missing_seniority_is_inferred_from_the_title(title, expected_seniority):
    assert build_posting(build_row(title=title)).seniority == expected_seniority


def test_entities_in_the_title_are_decoded():
    assert build_posting(build_row(title="R&amp;D&nbsp;Analyst")).title == "R&D Analyst"


def test_given_seniority_overrides_the_title():
    assert (
        build_posting(build_row(title="Senior Clerk", seniority="Entry level")).seniority == "entry"
    )


@pytest.mark.parametrize(
    ("description", "expected_text"),
    [
        (
            "<p>Use <b>SQL</b>\n daily</p><ul><li>R&amp;D</li><li><p>QA</p></li></ul>",
            "Use SQL daily\n\n• R&D\n• QA",
        ),
        ("One<br>Two<script>alert(1)</script>", "One\nTwo"),
        ("&lt;p&gt;Escaped&lt;/p&gt;", "Escaped"),
        ("Know List<String>\nand a < b", "Know List<String>\nand a < b"),
    ],
)
def test_description_becomes_plain_text(description, expected_text):
    assert build_posting(build_row(description=description)).description == expected_text
