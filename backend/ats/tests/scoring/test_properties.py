from dataclasses import replace

import pytest
from hypothesis import given, settings

from ats.tests.scoring.factories import apply_replacement, create_report, edit_text
from ats.tests.scoring.strategies import arbitrary_cvs, faulty_cvs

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
}


def apply_fix(cv, fix):
    key, params = fix.message.key, fix.message.params
    if fix.replacement:
        return apply_replacement(cv, fix)
    if key in EDIT_BY_KEY:
        return edit_text(cv, fix.line_id, lambda text: EDIT_BY_KEY[key](text, params))
    if key == "missing_role_keywords":
        return edit_text(cv, "skills-0", lambda text: f"{text}, {params['terms']}")
    risks = tuple(risk for risk in cv.layout.parser_risks if key != f"layout_{risk}")
    return replace(cv, layout=replace(cv.layout, parser_risks=risks))


@seeded
@given(faulty_cvs | arbitrary_cvs)
def test_same_input_gives_same_report(cv):
    assert create_report(cv) == create_report(cv)


@seeded
@given(faulty_cvs)
def test_applying_a_fix_never_lowers_its_score(cv):
    report = create_report(cv)

    for fix in report.fixes:
        fixed_report = create_report(apply_fix(cv, fix))

        assert getattr(fixed_report, fix.section) >= getattr(report, fix.section)


@seeded
@given(faulty_cvs | arbitrary_cvs)
def test_score_deltas_add_up_to_the_lost_points(cv):
    report = create_report(cv)

    total_delta = sum(fix.score_delta for fix in report.fixes)

    rounding_error = 1 + 0.05 * len(report.fixes)
    assert total_delta == pytest.approx(100 - report.overall, abs=rounding_error)
