import pytest

from jobs.search_terms import split_terms


@pytest.mark.parametrize(
    ("word", "inflected_word"),
    [
        ("nurse", "Nurses"),
        ("API", "APIs"),
        ("secretary", "secretaries"),
        ("movie", "movies"),
        ("coach", "coaches"),
        ("cache", "caches"),
        ("tax", "taxes"),
        ("waitress", "waitresses"),
        ("store", "stores"),
        ("conductor", "conductores"),
        ("operación", "operaciones"),
        ("infirmière", "infirmières"),
        ("Softwareentwickler", "Softwareentwicklerin"),
        ("Buchhalter", "Buchhalterinnen"),
        ("Zahnarzt", "Zahnärztin"),
        ("Pflegefachkraft", "Pflegefachfrau"),
        ("München", "Muenchen"),
        ("développeur", "développeuse"),
        ("directeur", "directrice"),
        ("infirmier", "infirmières"),
        ("technicien", "technicienne"),
        ("enfermero", "enfermeras"),
        ("engenheiro", "engenheira"),
        ("vendedores", "vendedora"),
        ("محاسب", "المحاسب"),
        ("محاسب", "للمحاسبين"),
        ("бухгалтер", "бухгалтера"),
        ("शिक्षक", "शिक्षकों"),
    ],
)
def test_inflections_have_the_same_term(word, inflected_word):
    assert split_terms(word) == split_terms(inflected_word)


@pytest.mark.parametrize(
    ("word", "other_word"),
    [
        ("Java", "JavaScript"),
        ("engineer", "engine"),
        ("accountant", "account"),
        ("marketing", "market"),
        ("intern", "international"),
        ("care", "cars"),
        ("news", "new"),
        ("iOS", "IO"),
    ],
)
def test_different_words_have_different_terms(word, other_word):
    assert split_terms(word) != split_terms(other_word)
