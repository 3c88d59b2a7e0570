from dataclasses import replace
from functools import partial

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from ats.document import LineKind, SectionKind
from ats.tests.scoring.factories import (
    BULLETS,
    SKILLS,
    add_section,
    apply_replacement,
    create_cv,
    create_report,
    create_section,
    edit_text,
)
from ats.tests.scoring.strategies import FAULTY_BULLETS, arbitrary_cvs, faulty_cvs

seeded = settings(derandomize=True, deadline=None, max_examples=60)

# The edit that a user makes to the line of each fix.
EDIT_BY_KEY = {
    "missing_email": lambda text, params: f"{text} maya@example.com",
    "missing_phone": lambda text, params: f"{text} +44 20 7946 0958",
    "missing_dates": lambda text, params: f"{text} | 2021 – 2023",
    "reversed_dates": lambda text, params: text.replace(params["date"], "2021 – 2023"),
    "future_date": lambda text, params: text.replace(params["date"], "2021"),
    "weak_phrase": lambda text, params: text.replace(params["phrase"], "Coordinated"),
    "no_opening_verb": lambda text, params: f"Completed {text.lower()}",
    "no_result": lambda text, params: f"{text} for 300 customers",
    "unfilled_placeholder": lambda text, params: text.replace("[?]", "20"),
    "long_bullet": lambda text, params: text.replace("very ", ""),
    "repeated_verb": lambda text, params: text.replace(params["verb"], "Created"),
    "repeated_line": lambda text, params: "Negotiated 3 supplier contracts",
    "mixed_date_formats": lambda text, params: text.replace(params["date"], "2021 – 2023"),
    "few_skills": lambda text, params: f"{text}, Terraform",
    "missing_role_keywords": lambda text, params: f"{text}, {params['terms']}",
    "missing_job_keywords": lambda text, params: f"{text}, {params['terms']}",
}
NEW_BULLET = "Trained 4 new colleagues"


def list_single_fixes(report):
    """Return the fixes of report, without the rows that sum up further findings of a rule."""
    return [fix for fix in report.fixes if not fix.message.key.startswith("more_")]


def apply_fix(cv, fix):
    """Return cv after the edit that fix asks for. A fix with no known edit raises KeyError."""
    key, params = fix.message.key, fix.message.params
    if fix.replacement:
        return apply_replacement(cv, fix)
    if key in ("no_achievements", "few_achievements", "too_short"):
        return add_section(
            cv, create_section(SectionKind.PROJECTS, [(LineKind.BULLET, NEW_BULLET)])
        )
    if key.startswith("layout_"):
        risks = tuple(risk for risk in cv.layout.parser_risks if key != f"layout_{risk}")
        return replace(cv, layout=replace(cv.layout, parser_risks=risks))
    edit = EDIT_BY_KEY[key]
    return edit_text(cv, fix.line_id, lambda text: edit(text, params))


@seeded
@given(faulty_cvs | arbitrary_cvs)
def test_same_input_gives_same_report(cv):
    assert create_report(cv) == create_report(cv)


@seeded
@given(faulty_cvs, st.sampled_from([SKILLS, ""]), st.booleans())
def test_applying_a_fix_never_lowers_its_score(cv, keyword_text, is_job_linked):
    score_cv = partial(create_report, keyword_text=keyword_text, is_job_linked=is_job_linked)
    report = score_cv(cv)

    for fix in list_single_fixes(report):
        fixed_report = score_cv(apply_fix(cv, fix))

        assert getattr(fixed_report, fix.section) >= getattr(report, fix.section)


@seeded
@given(faulty_cvs)
def test_applying_a_fix_resolves_it(cv):
    for fix in list_single_fixes(create_report(cv)):
        remaining_fixes = create_report(apply_fix(cv, fix)).fixes

        assert (fix.message, fix.line_id) not in [(f.message, f.line_id) for f in remaining_fixes]


@seeded
@given(st.lists(st.sampled_from(BULLETS + FAULTY_BULLETS), unique=True))
def test_splitting_a_long_bullet_never_lowers_the_impact_score(bullets):
    halves = ["Planned " + "very " * 25 + "large events", "Hired " + "very " * 25 + "good staff"]

    joined_report = create_report(create_cv(bullets=[*bullets, ". ".join(halves)]))
    split_report = create_report(create_cv(bullets=[*bullets, *halves]))

    assert split_report.impact >= joined_report.impact


@seeded
@given(faulty_cvs | arbitrary_cvs)
def test_score_deltas_add_up_to_the_lost_points(cv):
    report = create_report(cv)

    total_delta = sum(fix.score_delta for fix in report.fixes)

    rounding_error = 1 + 0.05 * len(report.fixes)
    assert total_delta == pytest.approx(100 - report.overall, abs=rounding_error)
