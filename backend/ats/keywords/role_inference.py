"""The role that a CV targets, from its job titles and then its skills."""

from collections import Counter
from collections.abc import Iterable
from functools import cache
from itertools import groupby

from ats.document import Cv, CvLine, LineKind, SectionKind
from ats.keywords.inflections import is_inflection, is_same_noun
from ats.keywords.matching import index_text
from ats.keywords.phrases import PhraseTable, Span, StemmedText, select_longest_spans, stem_text
from ats.keywords.roles import Role, get_role_keywords, list_roles
from ats.keywords.stemming import join_stems, stem_tokens
from ats.keywords.tokenizer import remove_links, tokenize
from ats.keywords.types import SkillKind
from ats.keywords.vocabulary import get_vocabulary

HEADLINE_WEIGHT = 6
SUMMARY_WEIGHT = 3
LATEST_ENTRY_WEIGHT = 2
EARLIER_TITLE_POINTS = 4
MIN_SKILL_POINTS = 5
MAX_TITLE_LINE_LENGTH = 120  # A summary names its author's role at its start.


def infer_role(cv: Cv) -> Role | None:
    """Return the best supported role, or None if cv has too little evidence for any."""
    scores = _score_current_titles(cv)
    if scores:
        return max(scores, key=lambda role: scores[role])
    return _infer_role_from_skills(cv)


@cache
def load_title_table(language: str) -> PhraseTable[tuple[Role, list[str]]]:
    """Map each title of language to its role and its normalized words."""
    titles = (
        (role, tokenize(form))
        for role in list_roles()
        for title in role.titles.get(language, ())
        for form in ((title, f"{title}in") if language == "de" else (title,))
    )
    return PhraseTable(
        (join_stems(stem_tokens(tokens, language)), (role, tokens.normalized_words))
        for role, tokens in titles
    )


def _score_current_titles(cv: Cv) -> Counter[Role]:
    """Weigh the first title of the headline, of the summary and of the latest position."""
    experience = _get_lines(cv, SectionKind.EXPERIENCE)
    entries = (list(lines) for is_entry, lines in groupby(experience, _is_entry) if is_entry)
    scores: Counter[Role] = Counter()
    for lines, weight in (
        (_get_lines(cv, SectionKind.CONTACT), HEADLINE_WEIGHT),
        (_get_lines(cv, SectionKind.SUMMARY)[:1], SUMMARY_WEIGHT),
        (next(entries, experience[:1]), LATEST_ENTRY_WEIGHT),
    ):
        for role in _find_roles(lines, cv.language)[:1]:
            scores[role] += weight
    return scores


def _infer_role_from_skills(cv: Cv) -> Role | None:
    """Score one point for each typical hard skill, and more for the title of an earlier job."""
    skill_ids = index_text(cv.join_lines(), cv.language).skill_ids
    scores = {role: len(skill_ids & _get_hard_skill_ids(role)) for role in list_roles()}
    entry_lines = filter(_is_entry, _get_lines(cv, SectionKind.EXPERIENCE))
    for role in set(_find_roles(entry_lines, cv.language)):
        scores[role] += EARLIER_TITLE_POINTS
    best_role = max(scores, key=lambda role: scores[role])
    return best_role if scores[best_role] >= MIN_SKILL_POINTS else None


def _get_lines(cv: Cv, kind: SectionKind) -> list[CvLine]:
    lines = (line for section, line in cv.iterate_lines() if section.kind is kind)
    return [line for line in lines if line.kind is not LineKind.NAME]


def _is_entry(line: CvLine) -> bool:
    return line.kind is LineKind.ENTRY


def _find_roles(lines: Iterable[CvLine], language: str) -> list[Role]:
    """Return the role of each job title in lines, in text order."""
    line_starts = "\n".join(line.text[:MAX_TITLE_LINE_LENGTH] for line in lines)
    text = stem_text(remove_links(line_starts), language)
    spans = (
        Span(start, end, role)
        for code, stems in text.stems_by_language.items()
        for start, end, (role, title_words) in load_title_table(code).find_spans(stems)
        if text.tokens.is_phrase(start, end)
        and _is_title_form(text.tokens.normalized_words[start:end], title_words, code)
        and not _precedes_address_word(text, end)
    )
    return [span.value for span in select_longest_spans(spans)]


def _precedes_address_word(text: StemmedText, end: int) -> bool:
    """Detect a title that is part of an address, such as Baker Street."""
    address_words = get_vocabulary(text).address_words
    return text.tokens.continues_phrase(end) and text.tokens.normalized_words[end] in address_words


def _is_title_form(words: list[str], title_words: list[str], language: str) -> bool:
    """Reject a word that only shares its stem with the title: an account is no accountant."""
    if language == "en":
        has_same_modifier = is_inflection(words[0], title_words[0], language)
        return has_same_modifier and is_same_noun(words[-1], title_words[-1])
    return is_inflection(words[-1], title_words[-1], language)


@cache
def _get_hard_skill_ids(role: Role) -> frozenset[str]:
    keywords = get_role_keywords(role, "en")
    return frozenset(keyword.key for keyword in keywords if keyword.kind is SkillKind.HARD)
