"""The selection and ranking of the keywords of a job post."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Iterator
from itertools import islice
from typing import NamedTuple

from ats.keywords.degrees import get_alternative_degree_ids
from ats.keywords.employer import (
    find_department_indexes,
    find_given_name_indexes,
    find_organization_acronyms,
    find_organization_words,
)
from ats.keywords.inflections import is_agent_noun, is_verb_form
from ats.keywords.labels import Mention, get_mention_term
from ats.keywords.names import find_names
from ats.keywords.post import Post, analyze_post
from ats.keywords.requirement_lists import find_listed_phrases, find_required_phrases
from ats.keywords.sections import Passage
from ats.keywords.stemming import stem_word
from ats.keywords.types import WEIGHT_BY_KIND, Keyword, SkillKind

MAX_KEYWORDS = 60
MAX_UNCATALOGUED_KEYWORDS = 15
MAX_OCCURRENCES_PER_FINDER = 40
PHRASE_KEY_PREFIX = "phrase:"

TITLE_POINTS = 4
CATALOG_POINTS = 2
MAX_REPETITION_POINTS = 3


class Candidate(NamedTuple):
    keyword: Keyword
    importance: int


def extract_keywords(
    text: str, *, title: str = "", company: str = "", location: str = ""
) -> list[Keyword]:
    """Return the skills that a job post asks for, most important first."""
    post = analyze_post(text, title)
    acronyms = find_organization_acronyms(post)
    name_indexes = find_given_name_indexes(post, company, location)
    organization_words = acronyms | find_organization_words(post, company, location)
    uncatalogued = _find_uncatalogued(post, organization_words)
    candidates = [
        *_find_catalogued(post, name_indexes, acronyms),
        *_select_most_important(uncatalogued, MAX_UNCATALOGUED_KEYWORDS),
    ]
    keywords = [candidate.keyword for candidate in _select_most_important(candidates, MAX_KEYWORDS)]
    return sorted(keywords, key=lambda keyword: -keyword.weight)


def _select_most_important(candidates: Iterable[Candidate], limit: int) -> list[Candidate]:
    return sorted(candidates, key=lambda candidate: -candidate.importance)[:limit]


def _find_catalogued(post: Post, name_indexes: set[int], acronyms: set[str]) -> Iterator[Candidate]:
    groups: dict[str, list[Mention]] = defaultdict(list)
    department_indexes = find_department_indexes(post)
    for mention in post.mentions:
        start, end, label = mention
        is_given_name = start in name_indexes and end - 1 in name_indexes
        is_redefined = label.is_ambiguous and label.words[0] in acronyms
        is_department = start in department_indexes and not label.skill.is_proper_name
        if not (is_given_name or is_redefined or is_department) and _is_requested(post, mention):
            groups[label.skill.id].append(mention)
    for degree_id in get_alternative_degree_ids(groups):
        del groups[degree_id]
    importances: Counter[str] = Counter()
    for skill_id, mentions in groups.items():
        importances[skill_id] = _calculate_importance(post, [item.start for item in mentions])
    for skill_id, importance in importances.most_common(MAX_KEYWORDS):
        mention = max(groups[skill_id], key=lambda item: post.passages[item.start])
        keyword = mention.value.skill.create_keyword(_get_term(post, mention))
        yield Candidate(keyword, importance + CATALOG_POINTS)


def _get_term(post: Post, mention: Mention) -> str:
    """Return mention as written, or the noun for an English verb: "Automation" for "automate"."""
    start, end, label = mention
    word = post.tokens.normalized_words[start]
    is_single_word = end - start == 1 and label.language == "en"
    if is_single_word and label.skill.kind is SkillKind.HARD and is_verb_form(word, label.words[0]):
        return label.text
    return get_mention_term(post.tokens, mention)


def _is_requested(post: Post, mention: Mention) -> bool:
    start, end, label = mention
    if label.skill.is_proper_name:
        # A product in the description of a company is usually part of its technology stack.
        return post.passages[start] >= Passage.COMPANY
    word, label_word = post.tokens.normalized_words[end - 1], label.words[-1]
    is_adjective = word.endswith("ed") and word != label_word
    # "Our project managers" and "an automated warehouse" ask for no hard skill.
    if label.skill.kind is SkillKind.HARD and (is_adjective or is_agent_noun(word, label_word)):
        return False
    return post.passages[start] >= Passage.DUTY


def _find_uncatalogued(post: Post, organization_words: set[str]) -> Iterator[Candidate]:
    groups: dict[str, list[range]] = defaultdict(list)
    used_indexes: set[int] = set()
    for find_phrases in (find_names, find_required_phrases, find_listed_phrases):
        phrases = (item for item in find_phrases(post) if post.passages[item.start] >= Passage.DUTY)
        for phrase in islice(phrases, MAX_OCCURRENCES_PER_FINDER):
            words = post.tokens.normalized_words[phrase.start : phrase.stop]
            if used_indexes.isdisjoint(phrase) and not organization_words.issuperset(words):
                used_indexes.update(phrase)
                groups[" ".join(stem_word(word, "en") for word in words)].append(phrase)
    for stems, occurrences in groups.items():
        term = post.tokens.get_text(occurrences[0].start, occurrences[0].stop)
        kind = SkillKind.HARD
        keyword = Keyword(PHRASE_KEY_PREFIX + stems, term, kind, WEIGHT_BY_KIND[kind])
        yield Candidate(keyword, _calculate_importance(post, [item.start for item in occurrences]))


def _calculate_importance(post: Post, starts: list[int]) -> int:
    """Score a skill by its most relevant passage, its repetition and its presence in the title."""
    passage_points = max(post.passages[start] for start in starts)
    title_points = TITLE_POINTS if min(starts) < post.title_length else 0
    return passage_points + min(len(starts), MAX_REPETITION_POINTS) + title_points
