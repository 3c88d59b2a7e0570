from pathlib import Path

import pytest

from ats.keywords import extract_keywords
from ats.language import SUPPORTED_LANGUAGES

POST_DIRECTORY = Path(__file__).parent / "posts"


def read_post(language):
    return (POST_DIRECTORY / f"{language}.txt").read_text(encoding="utf-8")


@pytest.mark.parametrize(
    ("language", "expected_ids"),
    [
        ("en", {"go", "kubernetes", "ci-cd", "code-review", "communication"}),
        ("es", {"microsoft-excel", "sap", "english", "teamwork", "attention-to-detail"}),
        ("fr", {"microsoft-excel", "english", "empathy", "teamwork"}),
        ("de", {"project-management", "data-analysis", "german", "english", "teamwork"}),
        ("pt", {"data-analysis", "english", "negotiation", "creativity"}),
        ("ar", {"project-management", "data-analysis", "sap", "english", "teamwork"}),
        ("hi", {"customer-service", "data-entry", "salesforce", "time-management"}),
        ("zh", {"java", "cpp", "machine-learning", "project-management", "teamwork"}),
        ("ja", {"go", "ruby", "code-review", "project-management", "english"}),
        ("ko", {"react", "data-analysis", "web-development", "english", "problem-solving"}),
        ("ru", {"go", "microservices", "project-management", "english", "teamwork"}),
    ],
)
def test_catalog_skills_are_extracted(language, expected_ids):
    assert expected_ids <= {keyword.key for keyword in extract_keywords(read_post(language))}


@pytest.mark.parametrize(
    ("language", "expected_terms"),
    [
        ("en", {"Redpanda"}),
        ("es", {"Holded", "precios de transferencia", "consolidación fiscal"}),
        ("fr", {"DxCare", "hémodialyse"}),
        ("de", {"LucaNet"}),
        ("pt", {"mLabs", "mídia programática"}),
        ("ar", {"Qoyod", "احتساب الزكاة"}),
        ("hi", {"Ameyo"}),
        ("zh", {"Nacos", "分库分表", "消息中间件"}),
        ("ja", {"Mackerel", "決済基盤"}),
        ("ko", {"Recoil", "결제 연동"}),
        ("ru", {"Tarantool", "теории графов"}),
    ],
)
def test_uncatalogued_skills_are_extracted(language, expected_terms):
    keywords = extract_keywords(read_post(language))

    assert {item.term for item in keywords if item.key.startswith("phrase:")} == expected_terms


@pytest.mark.parametrize("language", SUPPORTED_LANGUAGES)
def test_company_industry_and_language_courses_are_ignored(language):
    keys = {keyword.key for keyword in extract_keywords(read_post(language))}

    assert keys & {"logistics", "coaching", "spanish", "french", "mandarin"} == set()


@pytest.mark.parametrize("language", SUPPORTED_LANGUAGES)
def test_windows_line_endings_and_no_break_spaces_change_nothing(language):
    text = read_post(language)
    pasted_text = text.replace("\n", "\r\n").replace(" ", "\u00a0")

    assert extract_keywords(pasted_text) == extract_keywords(text)
