"""Distinguishes entry lines (employer, title, school, dates) from bullets and plain text."""

import re

from ats.dates import find_date_ranges
from ats.document import LineKind, SectionKind
from ats.parsing.model import CELL_SEPARATOR, Paragraph, TextStyle
from ats.parsing.structure.appearance import find_body_style
from ats.parsing.text import SENTENCE_TERMINATORS
from ats.word_count import count_words

MAX_TITLE_WORD_COUNT = 9
MAX_EMPHASIZED_WORD_COUNT = 22
MAX_DATED_WORD_COUNT = 16
FINAL_ABBREVIATION = re.compile(r"[ .](?:Inc|Ltda?|Co|Corp|Univ|Dept|Sc|Eng|[^\W\d])\.$")
FIELD_LABEL = re.compile(r"[^:：\d]{2,20}[:：].")
KINDS_WITHOUT_ENTRIES = frozenset(
    {
        SectionKind.SUMMARY,
        SectionKind.SKILLS,
        SectionKind.LANGUAGES,
        SectionKind.INTERESTS,
        SectionKind.REFERENCES,
    }
)


def is_sentence(text: str) -> bool:
    return text.endswith(SENTENCE_TERMINATORS) and not FINAL_ABBREVIATION.search(text[-6:])


def is_dated(text: str, *, needs_range: bool = False) -> bool:
    """Return whether a date is a field of text, as opposed to part of a sentence in it."""
    for found in find_date_ranges(text):
        before, after = text[: found.span[0]].strip(), text[found.span[1] :].strip()
        is_range = bool(found.end or found.is_ongoing)
        if needs_range and not is_range:
            continue
        if before.endswith("|") or after.startswith("|"):
            return True
        is_delimited = not before[-1:].isalpha() and (is_range or not after[:1].islower())
        is_field = is_delimited or (is_range and not after and not needs_range)
        is_short = count_words(f"{before} {after}") <= MAX_DATED_WORD_COUNT
        if is_field and is_short and not is_sentence(after):
            return True
    return False


def is_emphasized(style: TextStyle, body: TextStyle) -> bool:
    return style.is_bold > body.is_bold or style.size > 1.08 * body.size


def is_explicit_entry(paragraph: Paragraph, body: TextStyle) -> bool:
    text = paragraph.text
    if is_dated(text):
        return True
    if is_sentence(text) or text.endswith((":", "：")):
        return False
    is_set_apart = is_emphasized(paragraph.style, body) or CELL_SEPARATOR in text
    is_subheading = paragraph.outline_level is not None
    return (is_set_apart or is_subheading) and count_words(text) <= MAX_EMPHASIZED_WORD_COUNT


def has_title_form(paragraph: Paragraph) -> bool:
    text = paragraph.text
    return (
        not paragraph.is_bullet
        and count_words(text) <= MAX_TITLE_WORD_COUNT
        and not is_sentence(text)
        and not any(colon in text for colon in ":：")
    )


def is_form_field(paragraph: Paragraph) -> bool:
    """Detect a labelled part of an entry, such as "Employer: Northfield"."""
    text = paragraph.text
    has_one_value = count_words(text) <= MAX_TITLE_WORD_COUNT and text.count(",") < 2
    return has_one_value and not paragraph.is_bullet and FIELD_LABEL.match(text) is not None


def is_mostly_lowercase(text: str) -> bool:
    words = [word for word in text.split() if len(word) > 3 and word[0].isalpha()]
    return len(words) > 2 and sum(map(str.islower, words)) > len(words) / 2


def is_bulleted_entry(paragraphs: list[Paragraph], index: int, body: TextStyle) -> bool:
    """Some templates mark each position with a bullet or a dot on a timeline."""
    text = paragraphs[index].text
    if is_emphasized(paragraphs[index].style, body):
        return is_dated(text) or (
            is_explicit_entry(paragraphs[index], body) and not is_mostly_lowercase(text)
        )
    is_in_list = index > 0 and paragraphs[index - 1].is_bullet
    is_row = CELL_SEPARATOR in text
    return (is_row or not (is_in_list or is_mostly_lowercase(text))) and is_dated(
        text, needs_range=True
    )


def find_entry_indices(paragraphs: list[Paragraph], body: TextStyle) -> set[int]:
    """Return the explicit entries, and the short lines beside one or above a list of bullets."""
    indices = {
        index
        for index, item in enumerate(paragraphs)
        if (
            is_bulleted_entry(paragraphs, index, body)
            if item.is_bullet
            else is_explicit_entry(item, body)
        )
    }
    for index in reversed(range(len(paragraphs))):
        paragraph = paragraphs[index]
        if index + 1 in indices and all(map(is_form_field, paragraphs[index : index + 2])):
            indices.add(index)
        if index in indices or not has_title_form(paragraph):
            continue
        is_above_bullet = any(item.is_bullet for item in paragraphs[index + 1 : index + 2])
        is_beside_entry = index + 1 in indices or index - 1 in indices
        if is_above_bullet or (is_beside_entry and not is_mostly_lowercase(paragraph.text)):
            indices.add(index)
    return indices


def find_section_body_style(paragraphs: list[Paragraph], body: TextStyle) -> TextStyle:
    """Columns can differ in font size, so the section's own bullets define its body text."""
    bullets = [item for item in paragraphs if item.is_bullet and not item.style.is_bold]
    return find_body_style(bullets) if bullets else body


def classify_lines(
    paragraphs: list[Paragraph], section_kind: SectionKind, body: TextStyle
) -> list[LineKind]:
    if section_kind is SectionKind.CONTACT:
        return [LineKind.TEXT] * len(paragraphs)
    kinds = [LineKind.BULLET if paragraph.is_bullet else LineKind.TEXT for paragraph in paragraphs]
    if section_kind not in KINDS_WITHOUT_ENTRIES:
        for index in find_entry_indices(paragraphs, find_section_body_style(paragraphs, body)):
            kinds[index] = LineKind.ENTRY
    return kinds
