"""Catalog skills in a text."""

from collections.abc import Callable, Container
from functools import cache

from ats.keywords.ambiguity import AmbiguityResolver
from ats.keywords.compounds import find_compound_spans
from ats.keywords.labels import Label, Mention, find_label_spans, get_mention_term
from ats.keywords.phrases import StemmedText, select_longest_spans, stem_text
from ats.keywords.skills import get_implied_skill_ids
from ats.keywords.tokenizer import Tokens
from ats.keywords.types import Keyword, SkillKind
from ats.keywords.vocabulary import get_vocabulary

MIN_CONTAINED_NAME_LENGTH = 3  # Objective-C does not imply C.


def find_catalog_skills(text: str, language: str) -> list[Keyword]:
    """Return each catalog skill of text once, in text order, with its first term."""
    stemmed_text = stem_text(text, language)
    keywords: dict[str, Keyword] = {}
    for mention in find_mentions(stemmed_text):
        skill, term = mention.value.skill, get_mention_term(stemmed_text.tokens, mention)
        keywords.setdefault(skill.id, skill.create_keyword(term))
    return list(keywords.values())


def find_mentions(
    text: StemmedText,
    *,
    is_trusted: Callable[[int], bool] = lambda _: False,
    literal_indexes: Container[int] = (),
    allows_overlap: bool = False,
) -> list[Mention]:
    """Return the longest skill labels of text, in text order.

    An ambiguous label needs less context at a word index that is_trusted. An ambiguous common
    noun ("sales") needs none in literal_indexes.
    """
    spans = _find_all_spans(text)
    resolver = _create_resolver(text, spans, is_trusted)
    plausible_spans = (
        span
        for span in spans
        if not span.value.is_ambiguous
        or (span.start in literal_indexes and not span.value.is_case_sensitive)
        or resolver.is_skill(span)
    )
    return select_longest_spans(plausible_spans, allows_overlap=allows_overlap)


@cache
def get_satisfied_skill_ids(label: Label) -> frozenset[str]:
    """Return the skill of label and those that it contains or implies: AWS for AWS Lambda."""
    names = stem_text(f"{label.text}\n{label.skill.get_label('en')}", "en")
    spans = find_label_spans(names.tokens, names.stems_by_language["en"], "en")
    contained = (span.value for span in spans if _is_implied(span.value, label))
    skill_ids = {label.skill.id, *(inner_label.skill.id for inner_label in contained)}
    return frozenset[str]().union(*map(get_implied_skill_ids, skill_ids))


def _find_all_spans(text: StemmedText) -> list[Mention]:
    spans: list[Mention] = []
    for language, stems in text.stems_by_language.items():
        spans += find_label_spans(text.tokens, stems, language)
    if "de" in text.stems_by_language:
        spans += find_compound_spans(text.tokens)
    return spans


def _create_resolver(
    text: StemmedText, spans: list[Mention], is_trusted: Callable[[int], bool]
) -> AmbiguityResolver:
    evidence = [span for span in spans if _is_evidence(text.tokens, span)]
    return AmbiguityResolver(
        tokens=text.tokens,
        vocabulary=get_vocabulary(text),
        evidence={index: span.value for span in evidence for index in (span.start, span.end - 1)},
        is_trusted=is_trusted,
    )


def _is_evidence(tokens: Tokens, mention: Mention) -> bool:
    """Return whether mention makes an ambiguous label beside it more likely to be a skill."""
    start, end, label = mention
    if label.is_ambiguous:
        return len(label.text) > 1 and tokens.get_text(start, end) == label.text
    return label.skill.kind is SkillKind.HARD


def _is_implied(inner_label: Label, outer_label: Label) -> bool:
    if not (inner_label.is_ambiguous and inner_label.is_case_sensitive):
        return True
    return outer_label.skill.is_proper_name and len(inner_label.text) >= MIN_CONTAINED_NAME_LENGTH
