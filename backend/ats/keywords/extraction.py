"""The selection and ranking of the keywords of a job post."""

from collections import defaultdict
from collections.abc import Iterator
from typing import NamedTuple

from ats.keywords.degrees import get_alternative_degree_ids
from ats.keywords.employer import find_given_name_indexes, find_organization_words
from ats.keywords.inflections import is_agent_noun
from ats.keywords.names import find_names
from ats.keywords.passages import Passage
from ats.keywords.post import Post, analyze_post
from ats.keywords.requirement_lists import find_listed_phrases, find_required_phrases
from ats.keywords.stemming import stem_word
from ats.keywords.types import WEIGHT_BY_KIND, Keyword, SkillKind

MAX_KEYWORDS = 60
MAX_UNCATALOGUED_KEYWORDS = 15
PHRASE_KEY_PREFIX = "phrase:"


class Occurrence(NamedTuple):
    key: str
    kind: SkillKind
    start: int
    end: int


def extract_keywords(
    text: str, *, title: str = "", company: str = "", location: str = ""
) -> list[Keyword]:
    """Return the skills that a job post asks for, most important first."""
    post = analyze_post(text, title)
    name_indexes = find_given_name_indexes(post, company, location)
    groups: dict[str, list[Occurrence]] = defaultdict(list)
    for occurrence in (
        *_find_catalogued(post),
        *_find_uncatalogued(post, find_organization_words(post, company, location)),
    ):
        if not name_indexes.issuperset(range(occurrence.start, occurrence.end)):
            groups[occurrence.key].append(occurrence)

    for degree_id in get_alternative_degree_ids(groups):
        del groups[degree_id]

    keys = sorted(groups, key=lambda key: -_calculate_importance(post, groups[key]))
    uncatalogued_keys = [key for key in keys if key.startswith(PHRASE_KEY_PREFIX)]
    excess_keys = set(uncatalogued_keys[MAX_UNCATALOGUED_KEYWORDS:])
    selected_keys = [key for key in keys if key not in excess_keys][:MAX_KEYWORDS]
    keywords = [_create_keyword(post, groups[key]) for key in selected_keys]
    return sorted(keywords, key=lambda keyword: -keyword.weight)


def _find_catalogued(post: Post) -> Iterator[Occurrence]:
    for start, end, label in post.mentions:
        # A product in the company's description is usually part of its technology stack.
        minimum_passage = Passage.COMPANY if label.skill.is_proper_name else Passage.DUTY
        last_word = post.tokens.normalized_words[end - 1]
        is_job_title = label.skill.kind is SkillKind.HARD and is_agent_noun(
            last_word, label.words[-1]
        )
        if post.passages[start] >= minimum_passage and not is_job_title:
            yield Occurrence(label.skill.id, label.skill.kind, start, end)


def _find_uncatalogued(post: Post, organization_words: set[str]) -> Iterator[Occurrence]:
    used_indexes: set[int] = set()
    for indexes in (*find_names(post), *find_required_phrases(post), *find_listed_phrases(post)):
        words = post.tokens.normalized_words[indexes.start : indexes.stop]
        is_relevant = post.passages[indexes.start] >= Passage.DUTY
        if is_relevant and used_indexes.isdisjoint(indexes) and set(words) - organization_words:
            used_indexes.update(indexes)
            key = PHRASE_KEY_PREFIX + " ".join(stem_word(word, "en") for word in words)
            yield Occurrence(key, SkillKind.HARD, indexes.start, indexes.stop)


def _calculate_importance(post: Post, occurrences: list[Occurrence]) -> int:
    """Score a skill by its most relevant passage, its repetition and its presence in the title."""
    starts = [occurrence.start for occurrence in occurrences]
    passage_points = max(post.passages[start] for start in starts)
    title_points = 4 if min(starts) < post.title_length else 0
    catalog_points = 0 if occurrences[0].key.startswith(PHRASE_KEY_PREFIX) else 2
    return passage_points + min(len(starts), 3) + title_points + catalog_points


def _create_keyword(post: Post, occurrences: list[Occurrence]) -> Keyword:
    """Take the term from the first occurrence in the most relevant passage."""
    key, kind, start, end = max(occurrences, key=lambda item: post.passages[item.start])
    return Keyword(key, post.tokens.get_text(start, end), kind, WEIGHT_BY_KIND[kind])
