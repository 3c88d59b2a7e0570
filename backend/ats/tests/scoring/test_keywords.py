import pytest

from ats.document import Cv, LineKind, SectionKind
from ats.tests.scoring.factories import create_report, create_section

TERMS = "Python, PostgreSQL, Docker, Kubernetes, Terraform, Redis, Django, Linux, GraphQL, MongoDB"


def create_skills_cv(skills, language="en"):
    return Cv(language, (create_section(SectionKind.SKILLS, [(LineKind.TEXT, skills)]),))


def list_keyword_fixes(report):
    return [fix for fix in report.fixes if fix.section == "keywords"]


@pytest.mark.parametrize(("is_job_linked", "expected_score"), [(False, 100), (True, 63)])
def test_role_needs_less_coverage_than_job(is_job_linked, expected_score):
    cv = create_skills_cv("Python, PostgreSQL, Docker, Kubernetes, Terraform")

    report = create_report(cv, keyword_text=TERMS, is_job_linked=is_job_linked)

    assert report.keywords == expected_score


@pytest.mark.parametrize(("skills", "expected_score"), [("Python", 50), ("Teamwork", 25)])
def test_hard_skill_has_double_weight(skills, expected_score):
    cv = create_skills_cv(skills)

    report = create_report(cv, keyword_text="Python, Docker, teamwork", is_job_linked=True)

    assert report.keywords == expected_score


def test_fix_lists_missing_terms_and_how_many_reach_the_full_score():
    cv = create_skills_cv("Python, PostgreSQL, Docker, Kubernetes, Terraform, Redis")

    (fix,) = list_keyword_fixes(create_report(cv, keyword_text=TERMS, is_job_linked=True))

    assert fix.message.params == {"count": 2, "terms": "Django, Linux, GraphQL, MongoDB"}
    assert fix.score_delta == 8.8


@pytest.mark.parametrize(
    ("language", "expected_terms"), [("ar", "Docker، Redis"), ("zh", "Docker、Redis")]
)
def test_fix_lists_terms_with_the_separator_of_the_cv_language(language, expected_terms):
    cv = create_skills_cv("Python", language)

    (fix,) = list_keyword_fixes(create_report(cv, keyword_text="Docker, Redis"))

    assert fix.message.params["terms"] == expected_terms


@pytest.mark.parametrize("keyword_text", [TERMS, ""])
def test_fix_points_to_the_skills_section(keyword_text):
    (fix,) = list_keyword_fixes(
        create_report(create_skills_cv("Python"), keyword_text=keyword_text)
    )

    assert fix.line_id == "skills-0"


def test_cv_without_role_is_scored_by_its_skill_count():
    report = create_report(create_skills_cv("Python, Docker, Terraform"), keyword_text="")

    assert report.keywords == 25
    assert [notice.message.key for notice in report.notices] == ["no_role"]
