import pytest

from ats.document import Cv, CvLine, CvSection, LineKind, SectionKind
from ats.keywords import get_role, get_role_keywords, infer_role, list_roles
from ats.language import SUPPORTED_LANGUAGES

BULLET = "Did the work"


def create_section(kind, texts):
    line_kind = LineKind.ENTRY if kind == "experience" else LineKind.TEXT
    lines = (
        CvLine(f"{kind}-{index}", text, LineKind.BULLET if text == BULLET else line_kind)
        for index, text in enumerate(texts)
    )
    return CvSection(kind, "", SectionKind(kind), tuple(lines))


def infer_role_id(language="en", **texts_by_kind):
    sections = tuple(create_section(kind, texts) for kind, texts in texts_by_kind.items())
    role = infer_role(Cv(language, sections))
    return role and role.id


def test_headline_outweighs_entries():
    role_id = infer_role_id(contact=["Data Analyst"], experience=["Web Developer", "Web Developer"])

    assert role_id == "data-analyst"


def test_latest_entry_outweighs_an_earlier_entry():
    assert infer_role_id(experience=["Data Engineer", BULLET, "Cook"]) == "data-engineer"


@pytest.mark.parametrize(("skill", "expected_id"), [("SQL", "data-analyst"), ("Chess", None)])
def test_earlier_title_needs_a_typical_skill(skill, expected_id):
    experience = ["Founder", BULLET, "Data Analyst"]

    assert infer_role_id(experience=experience, skills=[skill]) == expected_id


@pytest.mark.parametrize("text", ["221B Baker Street", "Cook County, IL", "jane.cook@example.com"])
def test_address_is_not_a_headline(text):
    assert infer_role_id(contact=[text]) is None


def test_summary_names_the_role():
    assert infer_role_id(summary=["Senior data scientist with ten years"]) == "data-scientist"


def test_longest_title_wins():
    assert infer_role_id(contact=["Embedded Software Engineer"]) == "embedded-software-engineer"


@pytest.mark.parametrize(
    ("language", "headline"),
    [
        ("de", "Datenanalystin"),
        ("de", "Data Analyst"),
        ("zh", "高级数据分析师"),
        ("ar", "محللة بيانات"),
    ],
)
def test_title_variant_is_recognized(language, headline):
    assert infer_role_id(language, contact=[headline]) == "data-analyst"


@pytest.mark.parametrize("language", SUPPORTED_LANGUAGES)
def test_every_displayed_title_gives_its_role(language):
    unrecognized_ids = [
        role.id
        for role in list_roles()
        if infer_role_id(language, contact=[role.get_title(language)]) != role.id
    ]

    assert unrecognized_ids == []


def test_skills_decide_without_a_known_title():
    assert infer_role_id(skills=["Swift, SwiftUI, UIKit, Xcode, Git"]) == "ios-developer"


def test_word_with_the_stem_of_a_title_is_no_evidence():
    assert infer_role_id(summary=["Opened an account for the development"]) is None


def test_cv_without_evidence_has_no_role():
    assert infer_role_id(contact=["Leeds"], skills=["Git"]) is None


def test_get_role_returns_none_for_an_unknown_id():
    assert get_role("unknown") is None


def test_title_falls_back_to_english():
    assert get_role("data-analyst").get_title("it") == "Data analyst"


def test_role_keywords_are_translated_except_proper_names():
    keywords = get_role_keywords(get_role("data-analyst"), "de")

    assert [keyword.term for keyword in keywords[:2]] == ["Datenanalyse", "SQL"]
