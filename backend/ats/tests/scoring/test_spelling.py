import pytest

from ats.scoring import Replacement
from ats.tests.scoring.factories import apply_replacement, create_cv, create_report, find_fixes


def find_corrections(**overrides):
    fixes = find_fixes(create_cv(**overrides), "misspelled_word")
    return [fix.message.params["correction"] for fix in fixes]


@pytest.mark.parametrize(
    ("language", "bullet", "expected_correction"),
    [
        ("en", "Recieved an award", "Received"),
        ("en", "Fixed errors that occured daily", "occurred"),
        ("en", "Led teh team", "the"),
        ("en", "Hired a team toimplement the plan", "to implement"),
        ("es", "Dirigí el desarollo del producto", "desarrollo"),
        ("fr", "Pilotage du dévelopement commercial", "développement"),
        ("de", "Leitung der Entwiklung", "Entwicklung"),
        ("de", "Planung von Maßnamen", "Maßnahmen"),
        ("de", "Aufbau der Stationsverwaltnug", "Stationsverwaltung"),
        ("de", "Betreuung der Kuden", "Kunden"),
        ("ko", "불량율을 낮췄습니다", "불량률을"),
        ("pt", "Liderei o desenvolvimeto do produto", "desenvolvimento"),
        ("ru", "Руководил разроботкой продукта", "разработкой"),
        ("ar", "إعداد التقاررير المالية", "التقارير"),
        ("hi", "शिक्षकों को प्रशीक्षण दिया", "प्रशिक्षण"),
        ("ko", "신규 프로젝투를 주도했습니다", "프로젝트를"),
        ("ko", "팀장 역활을 수행했습니다", "역할을"),
        ("zh", "负责项目managment工作", "management"),
        ("ja", "プロジェクトのmanagmentを担当", "management"),
    ],
)
def test_typo_is_corrected(language, bullet, expected_correction):
    assert find_corrections(language=language, bullets=[bullet]) == [expected_correction]


@pytest.mark.parametrize(
    ("language", "bullet"),
    [
        ("en", "Organised the colour catalogue and modelled the centre’s programme"),
        ("en", "Organized the color catalog and modeled the center's program"),
        ("en", "Reported to Jonson at Analytix and Xpertise"),
        ("en", "Deployed nginx and pytest for the MGMNT team with easyDeploi"),
        ("en", "Published example.com/managment and wrote to recieve@example.com"),
        ("en", "Replatformed automations that weren’t monitored"),
        ("en", "Precepted new graduate nurses"),
        ("de", "Betreuung der Sieman AG"),
        ("en", "Led ofﬁce man\u00adagement"),
        ("en", "Earned a diploma in langue française"),
        ("fr", "Pilotage du de\u0301veloppement et mise en oeuvre"),
        ("de", "Aufbau der Lieferantenbewertungsdatenbank"),
        ("de", "Planung von Massnahmen in der Schweiz"),
        ("es", "Dirigí el onboarding y el forecasting"),
        ("pt", "Geri a equipa, os contactos e o planeamento"),
        ("ru", "Внедрён учёт, внедрен учет"),
        ("ar", "وبالتقارير الشهريّة"),
        ("hi", "हिन्दी और हिंदी में पाठ डिज़ाइन किए"),
        ("ko", "고객 만족도를 높였습니다"),
    ],
)
def test_correct_text_has_no_fix(language, bullet):
    assert find_corrections(language=language, bullets=[bullet]) == []


def test_typo_in_job_title_is_corrected():
    assert find_corrections(entry="Senior Enginer | Northwind | 2021") == ["Engineer"]


@pytest.mark.parametrize(
    "overrides",
    [
        {"entry": "Engineer | Luminious | 2021"},
        {"contact": "Skype: kmartin"},
        {"bullets": ["Budgit: built a savings app"]},
    ],
)
def test_name_that_resembles_a_word_has_no_fix(overrides):
    assert find_corrections(**overrides) == []


def test_own_name_is_accepted_in_other_lines():
    assert find_corrections(name="Maya Recieved", bullets=["Recieved Ltd was my firm"]) == []


def test_fix_has_a_replacement_for_its_line():
    (fix,) = find_fixes(create_cv(bullets=["Led the managment team"]), "misspelled_word")

    assert fix.line_id == "experience-1"
    assert fix.replacement == Replacement("managment", "management")


def test_replacement_skips_an_earlier_word_that_contains_the_typo():
    cv = create_cv(bullets=["Studied sadness adn joy"])

    fixed_cv = apply_replacement(cv, *find_fixes(cv, "misspelled_word"))

    assert "Studied sadness and joy" in fixed_cv.join_lines()


def test_line_in_another_language_is_skipped():
    bullet = "Gestione delle relazioni commerciali e organizzazione della formazione"

    assert find_corrections(bullets=[bullet]) == []


def test_unsupported_language_loses_no_spelling_points():
    cv = create_cv(language="it", bullets=["Gestione delle relazioni"])

    assert create_report(cv).spelling == 100


@pytest.mark.parametrize(
    ("language", "expected_key"),
    [("zh", "latin_spelling_only"), ("ja", "latin_spelling_only"), ("it", "unsupported_language")],
)
def test_limited_check_has_a_notice(language, expected_key):
    notices = create_report(create_cv(language=language)).notices

    assert [notice.message.key for notice in notices] == [expected_key]
