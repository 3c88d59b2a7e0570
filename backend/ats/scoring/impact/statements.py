"""Selects the lines that describe work, and analyzes each once for all impact rules."""

import re
from dataclasses import dataclass

from ats.document import Cv, CvLine, LineKind, SectionKind
from ats.scoring.impact.conventions import Conventions, split_words
from ats.scoring.impact.numbers import contains_quantity
from ats.scoring.impact.verbs import LABEL, find_action_verb, find_weak_phrase
from ats.scoring.word_count import count_words

WORK_SECTION_KINDS = {SectionKind.EXPERIENCE, SectionKind.PROJECTS, SectionKind.VOLUNTEERING}
LIST_SEPARATOR = re.compile(r"[,;|·•،，、]")
MIN_LIST_ITEM_COUNT = 3
MAX_WORDS_PER_LIST_ITEM = 2.5
MIN_SENTENCE_WORD_COUNT = 7


@dataclass(frozen=True)
class Statement:
    line: CvLine
    words: str  # Normalized, and separated by single spaces.
    word_count: int
    has_result: bool
    action_verb: str | None = None
    weak_phrase: str | None = None


def find_statements(cv: Cv, conventions: Conventions | None) -> list[Statement]:
    """Return the statements of the work sections, or else the bullets of unrecognized sections.

    conventions is None for an unsupported language.
    """
    lines = [
        line
        for section, line in cv.iterate_lines()
        if section.kind in WORK_SECTION_KINDS and line.kind in (LineKind.BULLET, LineKind.TEXT)
    ] or [
        line
        for section, line in cv.iterate_lines()
        if section.kind == SectionKind.OTHER and line.kind == LineKind.BULLET
    ]
    statements = (_analyze_line(line, conventions) for line in lines)
    return [statement for statement in statements if _describes_work(statement)]


def _analyze_line(line: CvLine, conventions: Conventions | None) -> Statement:
    text = " ".join(line.text.split())
    words = " ".join(split_words(text))
    if conventions is None:
        return Statement(line, words, count_words(text), contains_quantity(text))
    weak_phrase = find_weak_phrase(text, conventions)
    return Statement(
        line,
        words,
        count_words(text),
        has_result=contains_quantity(text) or bool(conventions.number_words.find_first(words)),
        action_verb=None if weak_phrase else find_action_verb(text, conventions),
        weak_phrase=weak_phrase,
    )


def _describes_work(statement: Statement) -> bool:
    """Reject subheadings, locations, links and lists of tools."""
    text = statement.line.text.strip()
    if statement.word_count < 2 or not statement.words or text.endswith((":", "：")):
        return False
    if statement.action_verb or statement.weak_phrase:
        return statement.line.kind == LineKind.BULLET or statement.word_count > 2
    if _is_list(text):
        return False
    return statement.line.kind == LineKind.BULLET or statement.word_count >= MIN_SENTENCE_WORD_COUNT


def _is_list(text: str) -> bool:
    label = LABEL.match(text)
    items = text[label.end() :] if label else text
    item_count = len(LIST_SEPARATOR.split(items))
    has_short_items = count_words(items) <= MAX_WORDS_PER_LIST_ITEM * item_count
    return has_short_items and (label is not None or item_count >= MIN_LIST_ITEM_COUNT)
