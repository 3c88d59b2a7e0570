"""Catalog skills in a text."""

from functools import cache

from ats.keywords.compounds import find_compound_spans
from ats.keywords.labels import Label, Mention, find_label_spans
from ats.keywords.phrases import StemmedText, select_longest_spans, stem_text
from ats.keywords.types import Keyword


def find_catalog_skills(text: str, language: str) -> list[Keyword]:
    """Return each catalog skill of text once, in text order, with its first term."""
    stemmed_text = stem_text(text, language)
    keywords: dict[str, Keyword] = {}
    for start, end, label in find_mentions(stemmed_text):
        term = stemmed_text.tokens.get_text(start, end)
        keywords.setdefault(label.skill.id, label.skill.create_keyword(term))
    return list(keywords.values())


def find_mentions(text: StemmedText) -> list[Mention]:
    """Return the longest skill labels of text, in text order."""
    spans = [
        span
        for span in _find_all_spans(text)
        if not span.value.is_ambiguous
        or text.tokens.get_text(span.start, span.end) == span.value.text
    ]
    if "de" in text.stems_by_language:
        spans += find_compound_spans(text.tokens)
    return select_longest_spans(spans)


@cache
def get_satisfied_skill_ids(label: Label) -> frozenset[str]:
    spans = _find_all_spans(stem_text(label.skill.get_label("en"), "en"))
    return frozenset(
        {label.skill.id, *(s.value.skill.id for s in spans if not s.value.is_ambiguous)}
    )


def _find_all_spans(text: StemmedText) -> list[Mention]:
    return [
        span
        for language, stems in text.stems_by_language.items()
        for span in find_label_spans(text.tokens, stems, language)
    ]
