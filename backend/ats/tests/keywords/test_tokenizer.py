import pytest

from ats.keywords import split_search_terms, tokenize


@pytest.mark.parametrize(
    ("text", "expected_words"),
    [
        ("C/C++, (C#).", ["C", "C++", "C#"]),
        ("C++17", ["C++", "17"]),
        ("C#/.NET and asp.net", ["C#", ".NET", "and", "asp", ".net"]),
        ("example.net", ["example", "net"]),
        ("React+Redux, Security+, 5+ years", ["React", "Redux", "Security+", "5", "years"]),
        ("精通C#开发", ["精", "通", "C#", "开", "发"]),
        ("डेटा विश्लेषण।", ["डेटा", "विश्लेषण"]),
        ("Excel وSAP", ["Excel", "و", "SAP"]),
        ("Kuber\u00adnetes", ["Kubernetes"]),
        ("Java™ and Excel®", ["Java", "and", "Excel"]),
        ("", []),
    ],
)
def test_tokenize_splits_words(text, expected_words):
    assert tokenize(text).words == expected_words


@pytest.mark.parametrize(
    ("word", "expected_word"),
    [
        ("CAFÉ", "cafe"),
        ("Cafe\u0301", "cafe"),
        ("Straße", "strasse"),
        ("Ｊａｖａ", "java"),
        ("Учёт", "учет"),
        ("إِدَارَة", "اداره"),
        ("デ", "デ"),
    ],
)
def test_tokenize_folds_case_accents_and_width(word, expected_word):
    assert tokenize(word).normalized_words == [expected_word]


def test_get_text_restores_inner_separators():
    assert tokenize("We use CI/CD daily").get_text(2, 4) == "CI/CD"


@pytest.mark.parametrize(
    ("text", "expected_terms"),
    [
        ("Développeur C++", ["developpeur", "c++"]),
        ("Java数据分析", ["java", "数据", "据分", "分析"]),
        ("车", ["车"]),
        ("?!", []),
    ],
)
def test_split_search_terms_returns_words_and_cjk_bigrams(text, expected_terms):
    assert split_search_terms(text) == expected_terms
