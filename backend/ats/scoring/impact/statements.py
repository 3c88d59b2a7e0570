"""Selects the lines that describe work, and analyzes each once for all impact rules."""

import re
from dataclasses import dataclass, replace

from ats.document import Cv, CvLine, LineKind, SectionKind
from ats.scoring.formatting.content import TEMPLATE_TEXT
from ats.scoring.impact.conventions import Conventions, split_words
from ats.scoring.impact.numbers import contains_quantity
from ats.scoring.impact.verbs import LABEL, SENTENCE_END, find_action_verb, find_weak_phrase
from ats.word_count import count_words

WORK_SECTION_KINDS = {SectionKind.EXPERIENCE, SectionKind.PROJECTS, SectionKind.VOLUNTEERING}
LIST_SEPARATOR = re.compile(r"[,;|·•،，、]")
MIN_LIST_ITEM_COUNT = 3
MAX_WORDS_PER_LIST_ITEM = 3
MIN_SENTENCE_WORD_COUNT = 6
DEFAULT_MAX_WORD_COUNT = 55


@dataclass(frozen=True)
class Statement:
    line: CvLine
    words: str  # Normalized, and separated by single spaces.
    word_count: int
    is_long: bool
    has_result: bool
    action_verb: str | None = None
    weak_phrase: str | None = None
    is_repeat: bool = False  # An earlier statement has the same words.

    def count_sentences(self) -> int:
        parts = SENTENCE_END.split(self.line.text)
        return max(1, sum(count_words(part) >= MIN_SENTENCE_WORD_COUNT for part in parts))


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
    has_bullets = any(line.kind == LineKind.BULLET for line in lines)
    statements = (_analyze_line(line, conventions) for line in lines)
    return _mark_repeats([each for each in statements if _describes_work(each, has_bullets)])


def _mark_repeats(statements: list[Statement]) -> list[Statement]:
    first_by_words = {statement.words: statement for statement in reversed(statements)}
    return [
        each if each is first_by_words[each.words] else replace(each, is_repeat=True)
        for each in statements
    ]


def _analyze_line(line: CvLine, conventions: Conventions | None) -> Statement:
    text = " ".join(line.text.split())
    words = " ".join(split_words(text))
    word_count = count_words(text)
    is_long = word_count > (conventions.max_word_count if conventions else DEFAULT_MAX_WORD_COUNT)
    if conventions is None:
        return Statement(line, words, word_count, is_long, contains_quantity(text))
    weak_phrase = find_weak_phrase(text, conventions)
    return Statement(
        line,
        words,
        word_count,
        is_long,
        has_result=contains_quantity(text) or bool(conventions.number_words.find_first(words)),
        action_verb=None if weak_phrase else find_action_verb(text, conventions),
        weak_phrase=weak_phrase,
    )


def _describes_work(statement: Statement, has_bullets: bool) -> bool:
    """Reject subheadings, locations, links, template text and lists of tools."""
    text = statement.line.text.strip()
    if statement.word_count < 2 or not statement.words or text.endswith((":", "：")):
        return False
    if TEMPLATE_TEXT.search(text):
        return False
    if statement.action_verb or statement.weak_phrase:
        return statement.line.kind == LineKind.BULLET or statement.word_count > 2
    if _is_list(text) or (text.isascii() and text.istitle()):
        return False
    if has_bullets:  # Plain text beside bullets describes the employer or the project.
        return statement.line.kind == LineKind.BULLET
    return statement.word_count >= MIN_SENTENCE_WORD_COUNT


def _is_list(text: str) -> bool:
    label = LABEL.match(text)
    items = text[label.end() :] if label else text
    item_count = len(LIST_SEPARATOR.split(items))
    has_short_items = count_words(items) <= MAX_WORDS_PER_LIST_ITEM * item_count
    return has_short_items and (label is not None or item_count >= MIN_LIST_ITEM_COUNT)
