"""Joins wrapped lines, and decides whether a line-end hyphen belongs to the word."""

import re
from itertools import pairwise

from ats.contacts import find_urls
from ats.parsing.text import UNSPACED_CHARACTER
from ats.parsing.vocabulary import get_words

HYPHENATING_PRODUCER = re.compile(r"TeX|dvipdf|InDesign|react-pdf|Scribus")
MIN_BROKEN_WORD_COUNT = 5
# Browsers and Typst print these, never U+002D, where they hyphenate.
DISCRETIONARY_HYPHENS = ("\xad", "‐")
COMPOUND_PREFIXES = get_words("compound_prefixes")
COMPOUND_SUFFIXES = get_words("compound_suffixes")
PUNCTUATION = ".,;:!?()[]“”\"'"


def split_at_break(line: str, next_line: str) -> tuple[str, str]:
    """Return the word parts before and after the hyphen that ends line."""
    head, tail = line[:-1].rpartition(" ")[2], next_line.partition(" ")[0]
    return head.strip(PUNCTUATION), tail.strip(PUNCTUATION)


def is_compound(head: str, tail: str) -> bool:
    return (
        not (head[-1:].islower() and tail[:1].islower())
        or "-" in head + tail
        or "@" in head + tail
        or bool(find_urls(head + tail))
        or head.lower() in COMPOUND_PREFIXES
        or tail in COMPOUND_SUFFIXES
    )


class LineJoiner:
    def __init__(self, paragraphs: list[list[str]], producer: str) -> None:
        """paragraphs holds the lines of every paragraph of the document."""
        self._text = "\n".join(line for lines in paragraphs for line in lines).lower()
        breaks = {
            split_at_break(line, next_line)
            for lines in paragraphs
            for line, next_line in pairwise(lines)
            if line.endswith("-")
        }
        self._is_hyphenated = (
            HYPHENATING_PRODUCER.search(producer) is not None
            or sum(not is_compound(*parts) for parts in breaks) >= MIN_BROKEN_WORD_COUNT
        )

    def join_lines(self, lines: list[str]) -> str:
        parts = [self._terminate_line(line, next_line) for line, next_line in pairwise(lines)]
        return "".join([*parts, lines[-1].removesuffix("\xad")])

    def _terminate_line(self, line: str, next_line: str) -> str:
        if line.endswith(DISCRETIONARY_HYPHENS):
            return line[:-1]
        if line.endswith(("-", "/", "–", "—")) and line[-2:-1].strip():
            is_broken = line[-1] == "-" and self._is_broken_word(*split_at_break(line, next_line))
            return line[:-1] if is_broken else line
        if UNSPACED_CHARACTER.match(line[-1]) or UNSPACED_CHARACTER.match(next_line):
            return line
        return line + " "

    def _is_broken_word(self, head: str, tail: str) -> bool:
        if f"{head}-{tail}".lower() in self._text or not (head + tail).isalpha():
            return False
        if (head + tail).lower() in self._text:
            return True
        return self._is_hyphenated and not is_compound(head, tail)
