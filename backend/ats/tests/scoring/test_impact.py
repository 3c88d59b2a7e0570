import pytest

from ats.document import LineKind, SectionKind
from ats.scoring.impact.numbers import contains_quantity
from ats.tests.scoring.factories import (
    BULLETS,
    add_section,
    create_cv,
    create_report,
    create_section,
    find_fixes,
    list_fix_keys,
)

VERB_KEYS = {"weak_phrase", "no_opening_verb", "no_closing_verb"}


def find_verb_messages(language, bullet):
    fixes = create_report(create_cv(language=language, bullets=[bullet])).fixes
    return [fix.message for fix in fixes if fix.message.key in VERB_KEYS]


def list_passed_keys(language, bullet):
    report = create_report(create_cv(language=language, bullets=[bullet]))
    return [note.message.key for note in report.passed_checks]


@pytest.mark.parametrize(
    ("language", "bullet"),
    [
        ("en", "Manages the regional sales team"),
        ("en", "I successfully co-led the migration"),
        ("en", "Billing platform: rebuilt the invoice service"),
        ("en", "Titrate sedation for ventilated patients"),
        ("en", "Second-chaired a jury trial"),
        ("de", "Eindecken der Tische"),
        ("es", "Dirigí el equipo de ventas"),
        ("es", "Gestión de la cartera de clientes"),
        ("fr", "Mise en place d’un outil de suivi"),
        ("fr", "J’ai piloté la refonte du site"),
        ("de", "Erfolgreiche Einführung eines neuen Dienstplans"),
        ("de", "Kosten im gesamten Lager deutlich gesenkt"),
        ("pt", "Desenvolvi um sistema de cobrança"),
        ("ru", "Внедрила систему учёта заявок"),
        ("ru", "Python, Redis. Сократил время ответа сервиса"),
        ("hi", "गोदाम का नया नक्शा तैयार किया, जिससे सामान जल्दी मिलता है"),
        ("ar", "طوّرت نظام التقارير المالية"),
        ("hi", "नए पाठ्यक्रम का विकास किया।"),
        ("zh", "使用Python搭建数据平台"),
        ("ja", "新しい在庫システムを構築しました。"),
        ("ko", "새로운 결제 시스템을 구축했습니다."),
    ],
)
def test_action_verb_follows_the_convention_of_its_language(language, bullet):
    assert "passed_action_verbs" in list_passed_keys(language, bullet)


@pytest.mark.parametrize(
    ("language", "bullet", "expected_phrase"),
    [
        ("en", "Responsible for the regional sales team", "Responsible for"),
        ("es", "Encargada de la cartera de clientes", "Encargada de"),
        ("fr", "En charge de la relation client", "En charge de"),
        ("de", "Zuständig für die Dienstpläne", "Zuständig für"),
        ("pt", "Responsável pela equipe de vendas", "Responsável pela"),
        ("ru", "Отвечала за работу с клиентами", "Отвечала за"),
        ("ar", "مسؤول عن التقارير المالية", "مسؤول عن"),
        ("hi", "परीक्षा के आयोजन में मदद की।", "मदद की"),
        ("zh", "参与数据平台的日常工作", "参与"),
        ("ja", "在庫システムの開発を手伝いました。", "手伝い"),
        ("ko", "결제 시스템 프로젝트에 참여", "참여"),
    ],
)
def test_weak_phrase_is_quoted_as_written(language, bullet, expected_phrase):
    (message,) = find_verb_messages(language, bullet)

    assert (message.key, message.params["phrase"]) == ("weak_phrase", expected_phrase)


@pytest.mark.parametrize(
    ("language", "bullet", "expected_key"),
    [
        ("en", "Various tasks for the sales team", "no_opening_verb"),
        ("en", "Experienced in many kinds of sales", "no_opening_verb"),
        ("en", "Team meetings and other tasks", "no_opening_verb"),
        ("en", "Detail-oriented member of the team", "no_opening_verb"),
        ("ko", "여러 가지 사무 업무", "no_closing_verb"),
    ],
)
def test_missing_verb_is_requested_where_the_language_puts_it(language, bullet, expected_key):
    assert [message.key for message in find_verb_messages(language, bullet)] == [expected_key]


@pytest.mark.parametrize(
    "text",
    [
        "Cut costs by 12%",
        "Managed 8 people",
        "Raised USD 2 million in 2021",
        "Served 2000 customers",
        "Grew ARR 3x",
        "Сократил расходы на 1,5 млн",
        "خفض التكاليف بنسبة ١٥٪",
        "将效率提升30％",
    ],
)
def test_quantity_is_a_result(text):
    assert contains_quantity(text)


@pytest.mark.parametrize(
    "text",
    [
        "Opened the office in March 2021",
        "Ran the shop from 2018 to 2020",
        "Answered the hotline on +44 20 7946 0958",
        "Migrated the service to Java 17",
        "Prepared the ISO 9001 audit",
        "Built B2B tools and 3D models on S3",
        "Provided 24/7 support during COVID-19",
        "Published example.com/posts/42",
        "Filed 10-K and 10-Q reports",
        "Provided 1st and 2nd line support",
        "Wired 3-phase panels",
        "Учёт в 1С 8.3",
        "1. Opened the office",
        "Cut costs by [?]%",
    ],
)
def test_date_contact_or_name_is_not_a_result(text):
    assert not contains_quantity(text)


def test_number_in_words_is_a_result():
    assert "passed_results" in list_passed_keys("en", "Hired five engineers")


def test_numbers_are_requested_for_only_part_of_the_bullets():
    bullets = ["Led sales", "Built tools", "Wrote guides", "Ran events", "Cut costs"]

    fixes = find_fixes(create_cv(bullets=bullets), "no_result")

    assert [fix.message.params["excerpt"] for fix in fixes] == ["Led sales", "Built tools"]


def test_placeholder_has_one_fix_that_includes_the_points_of_its_result():
    bullets = ["Led 4 people", "Built tools", "Wrote guides", "Cut costs by [?]%"]

    fixes = [fix for fix in create_report(create_cv(bullets=bullets)).fixes if fix.line_id]

    assert [(fix.message.key, fix.score_delta) for fix in fixes] == [("unfilled_placeholder", 7.1)]


@pytest.mark.parametrize(
    ("bullet", "expected_key"),
    [(BULLETS[0].upper(), "repeated_line"), ("Wrote 9 " + "long " * 50 + "reports", "long_bullet")],
)
def test_wording_fix_points_to_its_line(bullet, expected_key):
    (fix,) = create_report(create_cv(bullets=[*BULLETS, bullet])).fixes

    assert (fix.message.key, fix.line_id) == (expected_key, "experience-6")


def test_repeated_verb_is_quoted_with_its_count():
    bullets = [f"Managed {count} accounts" for count in range(2, 6)]

    (fix,) = find_fixes(create_cv(bullets=bullets), "repeated_verb")

    assert fix.message.params == {"verb": "Managed", "count": 4}


@pytest.mark.parametrize(
    "line", ["", "Key achievements:", "Stack: Python, Django, Redis", "Leeds, England"]
)
def test_line_that_describes_no_work_is_ignored(line):
    assert list_fix_keys(create_cv(bullets=[*BULLETS, line])) == []


def test_light_verb_is_not_a_repetition():
    bullets = [f"動画を{count}本撮影しました" for count in range(2, 7)]

    assert find_fixes(create_cv(language="ja", bullets=bullets), "repeated_verb") == []


def test_description_of_a_project_beside_bullets_needs_no_verb():
    line = (LineKind.TEXT, "A small library for tracing requests between services")

    assert (
        list_fix_keys(add_section(create_cv(), create_section(SectionKind.PROJECTS, [line]))) == []
    )


def test_each_sentence_of_a_paragraph_counts_as_an_achievement():
    paragraph = ". ".join(BULLETS)

    assert find_fixes(create_cv(bullets=[paragraph]), "few_achievements") == []


def test_jobs_without_descriptions_score_zero():
    report = create_report(create_cv(bullets=[]))

    assert (report.impact, report.fixes[0].message.key) == (0, "no_achievements")


def test_one_strong_bullet_is_not_enough():
    (fix,) = find_fixes(create_cv(bullets=BULLETS[:1]), "few_achievements")

    assert fix.message.params == {"count": 3}
