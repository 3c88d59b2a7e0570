import pytest

from ai.facts.validator import FactValidator


def find_warning_values(key, text, source, language="en"):
    validator = FactValidator(language=language, skill_source=source, name_source=source)
    warnings = validator.validate_text(text, figure_source=source).warnings
    return [warning["value"] for warning in warnings if warning["key"] == key]


@pytest.mark.parametrize(
    ("text", "source", "expected_skills"),
    [
        ("Deployed Python services on Kubernetes", "Python", ["Kubernetes"]),
        ("Deployed services on Kubernetes", "Skills: k8s", []),
        ("Showed leadership and teamwork", "Python", []),
    ],
)
def test_warns_of_hard_skills_that_the_source_lacks(text, source, expected_skills):
    assert find_warning_values("unsupported_skill", text, source) == expected_skills


@pytest.mark.parametrize(
    ("language", "text", "expected_name"),
    [
        ("en", "Built tools at Goldman Sachs", "Goldman Sachs"),
        ("en", "Led Globex's migration", "Globex"),
        ("en", "Worked at KPMG", "KPMG"),
        ("en", "Initech Ltd promoted me", "Initech Ltd"),
        ("es", "Dirigí proyectos en Telefónica", "Telefónica"),
        ("fr", "Chef de projet chez Renault", "Renault"),
        ("de", "Leitete Projekte bei Bosch", "Bosch"),
        ("pt", "Liderei projetos na Petrobras", "Petrobras"),
        ("ru", "Руководил отделом в Газпроме", "Газпроме"),
        ("ar", "عملت في شركة أرامكو", "أرامكو"),
        ("hi", "मैंने Infosys में काम किया", "Infosys"),
        ("zh", "曾在腾讯担任工程师", "腾讯"),
        ("ja", "株式会社メルカリで開発を担当", "メルカリ"),
        ("ko", "삼성전자에서 근무했습니다", "삼성전자"),
    ],
)
def test_warns_of_an_employer_that_the_source_lacks(language, text, expected_name):
    assert find_warning_values("unsupported_name", text, "Acme", language) == [expected_name]


@pytest.mark.parametrize(
    ("language", "text", "source"),
    [
        ("en", "Built tools at Acme. Tracked KPIs.", "Engineer, ACME"),
        ("en", "Dear Recruiting Committee,\n\nI am applying.", ""),
        ("en", "I can start on Monday.\n\nKind Regards,", ""),
        ("en", "Deployed services on Kubernetes", ""),
        ("de", "Unterstützte die Leitung bei Visiten und bei Bedarf", ""),
        ("ru", "Работал в Сбербанке", "ПАО Сбербанк"),
        ("zh", "希望加入贵公司", ""),
    ],
)
def test_does_not_warn_of_known_names_or_ordinary_words(language, text, source):
    assert find_warning_values("unsupported_name", text, source, language) == []
