import pytest

from ats.document import Cv, ParserRisk
from ats.scoring import ScoreSection, get_grade
from ats.scoring.weights import calculate_overall
from ats.tests.scoring.factories import BULLETS, create_cv, create_report

DUTIES = (
    "Responsible for the website",
    "Helped with diffrent projects",
    "Worked on bugs",
    "Various office tasks",
)


def test_strong_cv_has_full_score_and_no_fixes():
    report = create_report(create_cv())

    assert (report.overall, report.fixes, report.notices) == (100, (), ())


def test_weak_cv_fails():
    report = create_report(create_cv(summary="", bullets=DUTIES, skills="Python"))

    assert report.overall == 51


def test_failed_check_is_not_listed_as_passed():
    all_checks = create_report(create_cv()).passed_checks

    checks = create_report(create_cv(contact="")).passed_checks

    assert [note.message.key for note in all_checks if note not in checks] == ["passed_contact"]


@pytest.mark.parametrize(
    ("scores", "expected_overall"),
    [
        ((100, 0, 0, 0), 25),
        ((0, 100, 0, 0), 35),
        ((0, 0, 100, 0), 15),
        ((0, 0, 0, 100), 25),
        ((50, 0, 0, 0), 13),
        ((0, 90, 0, 0), 32),
    ],
)
def test_overall_is_weighted_sum_rounded_half_up(scores, expected_overall):
    assert calculate_overall(dict(zip(ScoreSection, scores, strict=True))) == expected_overall


@pytest.mark.parametrize(
    ("score", "expected_grade"),
    [(90, "A"), (89, "B"), (80, "B"), (79, "C"), (70, "C"), (69, "D"), (60, "D"), (59, "F")],
)
def test_grade_bands(score, expected_grade):
    assert get_grade(score) == expected_grade


def test_fixes_are_sorted_by_priority_that_follows_from_points():
    bullets = [f"Built {count} internal tools" for count in range(2, 6)]

    report = create_report(create_cv(contact="", bullets=bullets, summary="Builds tools. " * 80))

    assert [(fix.message.key, fix.priority, fix.score_delta) for fix in report.fixes] == [
        ("missing_email", "high", 19.0),
        ("missing_phone", "medium", 2.0),
        ("repeated_verb", "low", 0.8),
    ]


def test_scrambled_text_has_high_priority_despite_few_points():
    (fix,) = create_report(create_cv(unreadable_character_count=2)).fixes

    assert (fix.priority, fix.score_delta) == ("high", 0.5)


def test_score_delta_is_the_gain_in_overall_score():
    report = create_report(create_cv(parser_risks=(ParserRisk.COLUMNS,)))

    assert (report.overall, report.fixes[0].score_delta) == (95, 5.0)


def test_similar_fixes_beyond_the_row_limit_share_one_row():
    bullets = [f"Responsible for {count} servers" for count in range(10, 30)]

    summary, *rows = create_report(create_cv(bullets=bullets)).fixes

    assert [fix.line_id for fix in rows] == ["experience-1", "experience-2", "experience-3"]
    assert (summary.message.key, summary.line_id) == ("more_weak_phrases", "experience-4")
    assert (summary.message.params["count"], summary.score_delta) == (17, 13.3)


def test_cv_without_sections_is_scored():
    report = create_report(Cv("en", ()))

    assert (report.formatting, report.keywords, report.impact) == (0, 0, 0)


def test_section_score_is_never_negative():
    cv = create_cv(name="", contact="", parser_risks=tuple(ParserRisk), hidden_text_samples=("x",))

    assert create_report(cv).formatting == 0


@pytest.mark.parametrize(("contact", "expected_overall"), [("", 79), ("+44 20 7946 0958", 94)])
def test_missing_email_costs_most_without_a_phone_number(contact, expected_overall):
    assert create_report(create_cv(contact=contact)).overall == expected_overall


def test_weak_phrase_outranks_missing_verb_in_a_long_cv():
    bullets = [f"{bullet} in {count} regions" for bullet in BULLETS for count in (2, 3, 4)]

    report = create_report(create_cv(bullets=[*bullets, "Various office tasks", "Worked on bugs"]))

    assert [(fix.message.key, fix.priority) for fix in report.fixes] == [
        ("weak_phrase", "medium"),
        ("no_opening_verb", "low"),
    ]
