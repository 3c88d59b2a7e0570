import pytest

from cover_letters.sender import list_contact_lines
from cvs.tests.factories import CvFactory, build_section


@pytest.mark.parametrize(
    ("texts", "expected_lines"),
    [
        (["Leeds", " ", "maya@example.com"], ["Leeds", "maya@example.com"]),
        (
            ["Born 1990", "Married", "Swedish", "Driver", "+44 7700 900123", "maya@example.com"],
            ["+44 7700 900123", "maya@example.com"],
        ),
    ],
)
def test_only_a_long_contact_section_is_reduced_to_contact_methods(texts, expected_lines):
    section = build_section("contact", "", *[(text, "text", text) for text in texts])
    cv = CvFactory.build(sections=[section])

    assert list_contact_lines(cv.get_content()) == expected_lines


def test_closing_signature_is_not_a_contact_line():
    details = build_section("contact", "", ("email", "text", "maya@example.com"))
    signature = build_section("contact", "", ("signature", "text", "Leeds, 5 January 2026"))
    cv = CvFactory.build(sections=[details, signature])

    assert list_contact_lines(cv.get_content()) == ["maya@example.com"]
