from hypothesis import given, settings
from hypothesis import strategies as st

from ats.keywords import extract_keywords, index_text, match_keywords
from ats.keywords.skills import load_skills
from ats.language import SUPPORTED_LANGUAGES

seeded = settings(derandomize=True, deadline=None, database=None, max_examples=150)

FRAGMENTS = [
    "Requirements:",
    "Benefits",
    "You have experience with",
    "knowledge of",
    "certification",
    "Erfahrung mit",
    "Vertriebserfahrung",
    "熟悉",
    "の経験",
    "FlowLogix",
    "kiln glazes",
    "go",
    "R",
    "the",
]
SEPARATORS = [", ", " ", "\n", ". ", " and ", "/", "、", " (", "-"]

languages = st.sampled_from(SUPPORTED_LANGUAGES)
labels = st.builds(
    lambda skill_id, language: load_skills()[skill_id].get_label(language),
    st.sampled_from(sorted(load_skills())),
    st.just("en") | languages,
)
items = st.tuples(labels | st.sampled_from(FRAGMENTS), st.sampled_from(SEPARATORS)).map("".join)
texts = st.lists(items, min_size=3, max_size=25).map("".join)


@seeded
@given(texts, texts, languages, st.sampled_from(["\n", ", "]))
def test_adding_a_missing_term_matches_its_keyword(post_text, cv_text, language, separator):
    for keyword in extract_keywords(post_text):
        assert index_text(cv_text + separator + keyword.term, language).contains(keyword)


@seeded
@given(texts, texts, languages)
def test_adding_a_missing_term_never_lowers_the_match(post_text, cv_text, language):
    keywords = extract_keywords(post_text)
    match = match_keywords(keywords, index_text(cv_text, language))

    for term in match.missing_terms:
        extended_index = index_text(f"{cv_text}\n{term}", language)
        assert match_keywords(keywords, extended_index).percent >= match.percent


@seeded
@given(texts, texts)
def test_keywords_do_not_depend_on_earlier_calls(post_text, other_text):
    expected_keywords = extract_keywords(post_text)
    extract_keywords(other_text)

    assert extract_keywords(post_text) == expected_keywords


@seeded
@given(texts | st.text(), st.text(max_size=20), st.text(max_size=20))
def test_keys_are_unique_for_any_input(post_text, title, company):
    keys = [keyword.key for keyword in extract_keywords(post_text, title=title, company=company)]

    assert len(keys) == len(set(keys))
