"""Catalog skills in a text."""

from collections.abc import Container
from functools import cache

from ats.keywords.ambiguity import AmbiguityResolver
from ats.keywords.compounds import find_compound_spans
from ats.keywords.degrees import get_lower_degree_ids
from ats.keywords.labels import Label, Mention, find_label_spans
from ats.keywords.phrases import StemmedText, collect_indexes, select_longest_spans, stem_text
from ats.keywords.tokenizer import Tokens
from ats.keywords.types import Keyword, SkillKind
from ats.keywords.vocabulary import get_vocabulary

MIN_CONTAINED_NAME_LENGTH = 3  # Objective-C does not imply C.


def find_catalog_skills(text: str, language: str) -> list[Keyword]:
    """Return each catalog skill of text once, in text order, with its first term."""
    stemmed_text = stem_text(text, language)
    keywords: dict[str, Keyword] = {}
    for start, end, label in find_mentions(stemmed_text, trusted_indexes=()):
        term = stemmed_text.tokens.get_text(start, end)
        keywords.setdefault(label.skill.id, label.skill.create_keyword(term))
    return list(keywords.values())


def find_mentions(text: StemmedText, *, trusted_indexes: Container[int]) -> list[Mention]:
    """Return the longest skill labels of text, in text order.

    An ambiguous label needs less context if its first word is in trusted_indexes.
    """
    spans = _find_all_spans(text)
    if "de" in text.stems_by_language:
        spans += find_compound_spans(text.tokens)
    evidence = [span for span in spans if _is_evidence(text.tokens, span)]
    resolver = AmbiguityResolver(
        tokens=text.tokens,
        vocabulary=get_vocabulary(text),
        skill_indexes=collect_indexes(evidence),
        product_indexes=collect_indexes(span for span in evidence if span.value.is_case_sensitive),
        trusted_indexes=trusted_indexes,
    )
    return select_longest_spans(
        span for span in spans if not span.value.is_ambiguous or resolver.is_skill(span)
    )


@cache
def get_satisfied_skill_ids(label: Label) -> frozenset[str]:
    """Return the skill of label and the skills that its name contains: AWS for AWS Lambda."""
    names = stem_text(f"{label.text}\n{label.skill.get_label('en')}", "en")
    spans = find_label_spans(names.tokens, names.stems_by_language["en"], "en")
    contained = (span.value for span in spans if _is_implied(span.value, label))
    contained_ids = (inner_label.skill.id for inner_label in contained)
    return frozenset({label.skill.id, *contained_ids, *get_lower_degree_ids(label.skill.id)})


def _find_all_spans(text: StemmedText) -> list[Mention]:
    return [
        span
        for language, stems in text.stems_by_language.items()
        for span in find_label_spans(text.tokens, stems, language)
    ]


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
