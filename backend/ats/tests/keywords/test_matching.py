import pytest

from ats.keywords import Keyword, SkillKind, extract_keywords, index_text, match_keywords

PYTHON = Keyword("python", "Python", SkillKind.HARD, 2)
KUBERNETES = Keyword("kubernetes", "Kubernetes", SkillKind.HARD, 2)
TEAMWORK = Keyword("teamwork", "teamwork", SkillKind.SOFT, 1)


def calculate_percent(post_text, cv_text, cv_language="en"):
    keywords = extract_keywords(post_text)
    assert keywords
    return match_keywords(keywords, index_text(cv_text, cv_language)).percent


@pytest.mark.parametrize(
    ("cv_text", "expected_percent"),
    [("", 0), ("Teamwork", 20), ("Python", 40), ("Python, k8s, teamwork", 100)],
)
def test_hard_skill_has_double_weight(cv_text, expected_percent):
    match = match_keywords([PYTHON, KUBERNETES, TEAMWORK], index_text(cv_text, "en"))

    assert match.percent == expected_percent


def test_each_keyword_reports_whether_it_matched():
    match = match_keywords([PYTHON, KUBERNETES], index_text("Python", "en"))

    assert [keyword.is_matched for keyword in match.keywords] == [True, False]


def test_missing_terms_are_sorted_by_weight():
    match = match_keywords([TEAMWORK, PYTHON, KUBERNETES], index_text("", "en"))

    assert match.missing_terms == ("Python", "Kubernetes", "teamwork")


def test_missing_terms_are_limited_to_20():
    keywords = [Keyword(f"phrase:x{index}", f"x{index}", SkillKind.HARD, 2) for index in range(25)]

    assert len(match_keywords(keywords, index_text("", "en")).missing_terms) == 20


def test_no_keywords_give_zero_percent():
    assert match_keywords([], index_text("Python", "en")).percent == 0


def test_german_post_matches_english_cv():
    post_text = "Sie haben Erfahrung im Projektmanagement und in der Datenanalyse."

    assert calculate_percent(post_text, "Project management and data analysis") == 100


def test_english_post_matches_chinese_cv():
    post_text = "You have experience with machine learning and Python."

    assert calculate_percent(post_text, "使用Python进行机器学习", "zh") == 100


@pytest.mark.parametrize(
    ("term", "cv_text"),
    [
        ("AWS", "AWS Lambda"),
        ("SQL", "MSSQL"),
        ("SQL", "PostgreSQL"),
        ("version control", "GitHub"),
        ("Spring", "Spring Boot"),
        (".NET", "ASP.NET Core"),
        ("project management", "Project Manager"),
        ("a bachelor's degree", "PhD"),
        ("a bachelor's degree", "MBA"),
        ("CRM", "Salesforce"),
        ("CAD", "SolidWorks"),
        ("Microsoft Office", "Word, Excel"),
        ("kilns", "Fired a kiln"),
    ],
)
def test_cv_text_satisfies_keyword(term, cv_text):
    assert calculate_percent(f"You have experience with {term}.", cv_text) == 100


@pytest.mark.parametrize(
    ("term", "cv_text"),
    [
        ("Java", "JavaScript"),
        ("C", "C++, C# and Objective-C"),
        ("AWS Lambda", "AWS"),
        ("Go", "Always ready to go further"),
        ("IT", "Built it and shipped it"),
        ("marketing", "Opened new markets"),
        ("a PhD", "BSc"),
    ],
)
def test_cv_text_does_not_satisfy_keyword(term, cv_text):
    assert calculate_percent(f"You have experience with {term}.", cv_text) == 0


def test_percent_is_rounded_half_up():
    keywords = extract_keywords("You have Python, Docker, SQL, teamwork and patience.")

    assert match_keywords(keywords, index_text("Python, Docker, teamwork", "en")).percent == 63


@pytest.mark.parametrize(
    ("requirement", "cv_text"),
    [("gestion des stocks", "Gestion de stock"), ("gestion de la paie", "Gestion de paie")],
)
def test_article_after_de_is_ignored(requirement, cv_text):
    assert calculate_percent(f"Vous avez une expérience en {requirement}.", cv_text, "fr") == 100


def test_score_attached_to_a_name_is_not_part_of_it():
    assert calculate_percent("TOEIC600点以上の方を歓迎します。", "TOEIC 905") == 100
