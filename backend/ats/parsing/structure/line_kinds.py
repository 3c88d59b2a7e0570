"""Distinguishes entry lines (employer, title, school, dates) from bullets and plain text."""

from ats.dates import find_date_ranges
from ats.document import LineKind, SectionKind
from ats.parsing.model import CELL_SEPARATOR, Paragraph, TextStyle
from ats.parsing.text import SENTENCE_TERMINATORS, count_words

MAX_TITLE_WORD_COUNT = 9
MAX_EMPHASIZED_WORD_COUNT = 22
MAX_DATED_WORD_COUNT = 16
MAX_ABBREVIATION_LENGTH = 5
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
    """Return whether text ends a sentence. "Acme Inc." and "2020 г." do not."""
    last_word = text.rpartition(" ")[2]
    is_abbreviation = text.endswith(".") and (
        len(last_word) <= 2
        or "." in last_word[-3:-1]
        or (len(last_word) <= MAX_ABBREVIATION_LENGTH and last_word.istitle())
    )
    return text.endswith(SENTENCE_TERMINATORS) and not is_abbreviation


def is_dated(text: str, *, needs_period: bool = False) -> bool:
    """Return whether a date is a field of text, as opposed to part of a sentence in it."""
    for found in find_date_ranges(text):
        before, after = text[: found.span[0]].strip(), text[found.span[1] :].strip()
        is_period = bool(found.end or found.is_ongoing)
        if needs_period and not is_period:
            continue
        if before.endswith("|") or after.startswith("|"):
            return True
        is_delimited = not before[-1:].isalpha() and (is_period or not after[:1].islower())
        is_field = is_delimited or (is_period and not after and not needs_period)
        is_short = count_words(f"{before} {after}") <= MAX_DATED_WORD_COUNT
        if is_field and is_short and not is_sentence(after):
            return True
    return False


def is_emphasized(style: TextStyle, body: TextStyle) -> bool:
    return style.is_bold > body.is_bold or style.size > 1.08 * body.size


def is_evident_entry(paragraph: Paragraph, body: TextStyle) -> bool:
    text = paragraph.text
    if paragraph.is_bullet:
        return is_dated(text, needs_period=not is_emphasized(paragraph.style, body))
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


def is_mostly_lowercase(text: str) -> bool:
    words = [word for word in text.split() if len(word) > 3]
    return len(words) > 2 and sum(map(str.islower, words)) > len(words) / 2


def find_entry_indices(paragraphs: list[Paragraph], body: TextStyle) -> set[int]:
    """Return the evident entries, and the short lines beside one or above a list of bullets."""
    indices = {index for index, item in enumerate(paragraphs) if is_evident_entry(item, body)}
    for index in reversed(range(len(paragraphs))):
        paragraph = paragraphs[index]
        if index in indices or not has_title_form(paragraph):
            continue
        is_above_bullet = any(item.is_bullet for item in paragraphs[index + 1 : index + 2])
        is_beside_entry = index + 1 in indices or index - 1 in indices
        if is_above_bullet or (is_beside_entry and not is_mostly_lowercase(paragraph.text)):
            indices.add(index)
    return indices


def classify_lines(
    paragraphs: list[Paragraph], section_kind: SectionKind, body: TextStyle
) -> list[LineKind]:
    if section_kind is SectionKind.CONTACT:
        return [LineKind.TEXT] * len(paragraphs)
    kinds = [LineKind.BULLET if paragraph.is_bullet else LineKind.TEXT for paragraph in paragraphs]
    if section_kind not in KINDS_WITHOUT_ENTRIES:
        for index in find_entry_indices(paragraphs, body):
            kinds[index] = LineKind.ENTRY
    return kinds
