import pytest

from ats.document import SectionKind
from ats.headings import classify_heading, get_standard_heading, is_standard_heading
from ats.language import SUPPORTED_LANGUAGES


@pytest.mark.parametrize(
    ("heading", "expected_kind"),
    [
        ("WORK EXPERIENCE:", "experience"),
        ("FORMACION ACADEMICA", "education"),
        ("Education & Certifications", "education"),
        ("Hospitality Experience", "experience"),
        ("Other Volunteer Experience", "volunteering"),
        ("【職務経歴】", "experience"),
        ("الخبرة العملية", "experience"),
        ("Additional information", "other"),
        ("On the water", None),
        ("", None),
    ],
)
def test_classify_heading(heading, expected_kind):
    assert classify_heading(heading) == expected_kind


@pytest.mark.parametrize(
    ("heading", "language", "expected"),
    [
        ("Honors & Awards", "en", True),
        ("Top Skills", "en", True),
        ("Опыт работы — 10 лет 7 месяцев", "ru", True),
        ("My journey", "en", False),
        ("Berufserfahrung", "de", True),
        ("Experience", "de", False),
    ],
)
def test_is_standard_heading(heading, language, expected):
    assert is_standard_heading(heading, language) is expected


@pytest.mark.parametrize("language", SUPPORTED_LANGUAGES)
def test_suggested_heading_has_its_own_kind(language):
    kinds = [kind for kind in SectionKind if kind is not SectionKind.OTHER]

    assert [classify_heading(get_standard_heading(kind, language)) for kind in kinds] == kinds


def test_unsupported_language_has_no_suggested_heading():
    assert get_standard_heading(SectionKind.SKILLS, "sv") is None
