"""The role that a CV targets, from its job titles and then its skills."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from functools import cache

from ats.document import Cv, LineKind, SectionKind
from ats.keywords.matching import index_text
from ats.keywords.phrases import PhraseTable, select_longest_spans, stem_text
from ats.keywords.roles import Role, get_role_keywords, list_roles
from ats.keywords.stemming import stem_tokens
from ats.keywords.tokenizer import tokenize
from ats.keywords.types import SkillKind

HEADLINE_WEIGHT = 8.0
SUMMARY_WEIGHT = 2.5
LATEST_ENTRY_WEIGHT = 3.0
ENTRY_WEIGHT_DECAY = 0.6
MIN_SKILL_COUNT = 3


def infer_role(cv: Cv) -> Role | None:
    """Return the best supported role, or None if cv has no known title and too few skills."""
    scores: dict[Role, float] = defaultdict(float)
    for role, weight in _iterate_title_evidence(cv):
        scores[role] += weight
    if scores:
        return max(scores, key=lambda role: scores[role])
    return _infer_role_from_skills(cv)


@cache
def load_title_table(language: str) -> PhraseTable[Role]:
    return PhraseTable(
        (stem_tokens(tokenize(title), language), role)
        for role in list_roles()
        for title in role.titles.get(language, ())
    )


def _iterate_title_evidence(cv: Cv) -> Iterator[tuple[Role, float]]:
    entry_weight = LATEST_ENTRY_WEIGHT
    for section, line in cv.iterate_lines():
        if section.kind is SectionKind.CONTACT and line.kind is not LineKind.NAME:
            if role := _find_first_role(line.text, cv.language):
                yield role, HEADLINE_WEIGHT
        elif section.kind is SectionKind.EXPERIENCE and line.kind is LineKind.ENTRY:
            if role := _find_first_role(line.text, cv.language):
                yield role, entry_weight
                entry_weight *= ENTRY_WEIGHT_DECAY


def _find_first_role(text: str, language: str) -> Role | None:
    spans = select_longest_spans(
        span
        for code, stems in stem_text(text, language).stems_by_language.items()
        for span in load_title_table(code).find_spans(stems)
    )
    return spans[0].value if spans else None


def _infer_role_from_skills(cv: Cv) -> Role | None:
    skill_ids = index_text(cv.join_lines(), cv.language).skill_ids
    counts = {role: len(skill_ids.intersection(_get_hard_skill_ids(role))) for role in list_roles()}
    role = max(counts, key=lambda role: counts[role])
    return role if counts[role] >= MIN_SKILL_COUNT else None


@cache
def _get_hard_skill_ids(role: Role) -> Iterable[str]:
    return [item.key for item in get_role_keywords(role, "en") if item.kind is SkillKind.HARD]
