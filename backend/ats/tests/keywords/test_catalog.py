import csv
import re
from collections import Counter, defaultdict

import pytest

from ats.keywords import (
    SkillKind,
    get_catalog_words,
    get_role_keywords,
    index_text,
    list_roles,
    tokenize,
)
from ats.keywords.degrees import DEGREE_IDS
from ats.keywords.skills import CATALOG_DIRECTORY, load_skills, read_catalog_rows
from ats.language import SUPPORTED_LANGUAGES

COLUMNS = {
    "skills": ["id", "kind", "is_proper_name", "ambiguous_labels", *SUPPORTED_LANGUAGES],
    "roles": ["id", "skills", *SUPPORTED_LANGUAGES],
}


def iterate_labels(labels_by_language):
    for language, labels in labels_by_language.items():
        for label in labels:
            yield language, label


def find_shared_labels(labels_by_id):
    """Return the labels of several entries. English labels apply in every language."""
    ids_by_label = defaultdict(set)
    for entry_id, labels in labels_by_id.items():
        for language, label in iterate_labels(labels):
            words = " ".join(tokenize(label).normalized_words)
            for code in SUPPORTED_LANGUAGES if language == "en" else [language]:
                ids_by_label[code, words].add(entry_id)
    return {words: ids for (_, words), ids in ids_by_label.items() if len(ids) > 1}


def test_catalog_has_at_least_2000_skills():
    assert len(load_skills()) >= 2000


def test_catalog_has_at_least_25_fields():
    assert len(list(CATALOG_DIRECTORY.glob("skills/*.csv"))) >= 25


def test_catalog_has_at_least_150_roles():
    assert len(list_roles()) >= 150


@pytest.mark.parametrize("directory_name", COLUMNS)
def test_every_row_has_the_documented_columns(directory_name):
    for path in CATALOG_DIRECTORY.glob(f"{directory_name}/*.csv"):
        header, *rows = csv.reader(path.read_text(encoding="utf-8").splitlines())

        assert header == COLUMNS[directory_name], path.name
        assert {len(row) for row in rows} == {len(header)}, path.name


@pytest.mark.parametrize("directory_name", COLUMNS)
def test_ids_are_unique(directory_name):
    id_counts = Counter(row["id"] for row in read_catalog_rows(directory_name))

    assert [entry_id for entry_id, count in id_counts.items() if count > 1] == []


@pytest.mark.parametrize("directory_name", COLUMNS)
def test_ids_are_kebab_case(directory_name):
    ids = [row["id"] for row in read_catalog_rows(directory_name)]

    assert [item for item in ids if not re.fullmatch(r"[a-z0-9]+(-[a-z0-9]+)*", item)] == []


def test_is_proper_name_is_yes_or_empty():
    assert {row["is_proper_name"] for row in read_catalog_rows("skills")} == {"yes", ""}


def test_every_skill_has_an_english_label():
    assert [skill.id for skill in load_skills().values() if "en" not in skill.labels] == []


def test_labels_are_trimmed_and_contain_a_word():
    cells = [skill.labels for skill in load_skills().values()]
    cells += [role.titles for role in list_roles()]
    labels = [label for cell in cells for _, label in iterate_labels(cell)]

    assert [label for label in labels if label != label.strip() or not tokenize(label).words] == []


def test_ambiguous_labels_are_labels_of_their_skill():
    unknown_labels = [
        (skill.id, label)
        for skill in load_skills().values()
        for label in skill.ambiguous_labels
        if not any(label in labels for labels in skill.labels.values())
    ]

    assert unknown_labels == []


def test_each_label_belongs_to_one_skill():
    assert find_shared_labels({skill.id: skill.labels for skill in load_skills().values()}) == {}


def test_each_title_belongs_to_one_role():
    assert find_shared_labels({role.id: role.titles for role in list_roles()}) == {}


def test_roles_have_a_title_in_every_language():
    assert [role.id for role in list_roles() if tuple(role.titles) != SUPPORTED_LANGUAGES] == []


def test_roles_have_12_to_16_distinct_skills():
    invalid_ids = [
        role.id
        for role in list_roles()
        if not 12 <= len(set(role.skill_ids)) == len(role.skill_ids) <= 16
    ]

    assert invalid_ids == []


def test_roles_and_degrees_refer_to_existing_skills():
    referenced_ids = {skill_id for role in list_roles() for skill_id in role.skill_ids}

    assert referenced_ids.union(DEGREE_IDS) - set(load_skills()) == set()


def test_implications_refer_to_existing_skills():
    _, *lines = (CATALOG_DIRECTORY / "implications.csv").read_text(encoding="utf-8").splitlines()
    referenced_ids = {skill_id for line in lines for skill_id in re.split("[,|]", line)}

    assert referenced_ids - set(load_skills()) == set()


def test_soft_and_role_typical_skills_have_a_label_in_every_language():
    typical_ids = {skill_id for role in list_roles() for skill_id in role.skill_ids}
    untranslated_ids = [
        skill.id
        for skill in load_skills().values()
        if (skill.kind is SkillKind.SOFT or (skill.id in typical_ids and not skill.is_proper_name))
        and tuple(skill.labels) != SUPPORTED_LANGUAGES
    ]

    assert untranslated_ids == []


@pytest.mark.parametrize("language", SUPPORTED_LANGUAGES)
def test_every_label_is_found_as_its_own_skill(language):
    unmatched_labels = [
        (skill.id, label)
        for skill in load_skills().values()
        for label in skill.labels.get(language, ())
        if skill.id not in index_text(label, language).skill_ids
    ]

    assert unmatched_labels == []


@pytest.mark.parametrize("language", SUPPORTED_LANGUAGES)
def test_a_list_of_role_terms_matches_every_role_keyword(language):
    unmatched_terms = set()
    for role in list_roles():
        keywords = get_role_keywords(role, language)
        index = index_text(", ".join(keyword.term for keyword in keywords), language)
        unmatched_terms |= {keyword.term for keyword in keywords if not index.contains(keyword)}

    assert unmatched_terms == set()


def test_catalog_words_are_casefolded_and_keep_their_accents():
    assert {"kubernetes", "postgresql", "análisis"} <= get_catalog_words()
