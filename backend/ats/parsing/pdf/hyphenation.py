"""Joins wrapped lines, and decides whether a line-end hyphen belongs to the word."""

import re
from itertools import pairwise

from ats.contacts import find_emails, find_urls
from ats.parsing.text import SOFT_HYPHEN
from ats.parsing.vocabulary import get_words
from ats.word_count import UNSPACED_CHARACTER
from ats.word_ranks import get_word_rank, is_common_word

HYPHENATING_PRODUCER = re.compile(r"TeX|dvipdf|InDesign|react-pdf|Scribus|Typst")
MIN_BROKEN_WORD_COUNT = 5
# A shorter or rarer word is too often a syllable of another.
MIN_WORD_LENGTH = 4
MAX_WORD_RANK = 10_000
COMPOUND_PREFIXES = get_words("compound_prefixes")
COMPOUND_SUFFIXES = get_words("compound_suffixes")
SPACED_LATIN = re.compile(rf"{UNSPACED_CHARACTER.pattern} [A-Za-z0-9]")
PUNCTUATION = ".,;:!?()[]“”\"'"


def split_at_break(line: str, next_line: str) -> tuple[str, str]:
    """Return the word parts before and after the hyphen that ends line."""
    head, tail = line[:-1].rpartition(" ")[2], next_line.partition(" ")[0]
    return head.strip(PUNCTUATION), tail.strip(PUNCTUATION)


def is_english_word(text: str) -> bool:
    return len(text) >= MIN_WORD_LENGTH and get_word_rank(text, "en") < MAX_WORD_RANK


def is_compound(head: str, tail: str) -> bool:
    return (
        not (head[-1:].islower() and tail[:1].islower())
        or "-" in head + tail
        or "@" in head + tail
        or bool(find_urls(head + tail))
        or head.lower() in COMPOUND_PREFIXES
        or tail in COMPOUND_SUFFIXES
        or (is_english_word(head) and is_english_word(tail) and not is_common_word(head + tail))
    )


def is_split_common_word(head: str, tail: str) -> bool:
    """Return True for "deliv-eries", and False for "night-shift" and "re-sign"."""
    head, tail = head.rpartition("-")[2], tail.partition("-")[0]
    return (
        tail.islower()
        and is_common_word(head + tail)
        and not (is_common_word(head) and is_common_word(tail))
    )


def is_split_email(line: str, next_line: str) -> bool:
    """Return whether a narrow column wrapped an e-mail address with no hyphen."""
    if "@" not in line + next_line[0] or " " in next_line or not next_line.islower():
        return False
    address = line.rpartition(" ")[2] + next_line
    is_incomplete = not find_emails(line) or len(next_line) <= 2
    return is_incomplete and find_emails(address) == [address]


def is_unspaced_break(line: str, next_line: str) -> bool:
    """Chinese and Japanese have no spaces, except that some writers put them around Latin text."""
    boundary = line[-1] + next_line[0]
    unspaced_count = len(UNSPACED_CHARACTER.findall(boundary))
    if "|" in boundary:
        return False
    if unspaced_count == 1 and boundary.isalnum():
        return SPACED_LATIN.search(f"{line}\n{next_line}") is None
    return unspaced_count > 0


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
            or any(is_split_common_word(*parts) for parts in breaks)
            or sum(not is_compound(*parts) for parts in breaks) >= MIN_BROKEN_WORD_COUNT
        )

    def join_lines(self, lines: list[str]) -> str:
        parts = [self._terminate_line(line, next_line) for line, next_line in pairwise(lines)]
        return "".join([*parts, lines[-1].replace(SOFT_HYPHEN, "-")])

    def _terminate_line(self, line: str, next_line: str) -> str:
        if line.endswith(("-", SOFT_HYPHEN)) and line[-2:-1].strip():
            return line[:-1] if self._is_broken_word(line, next_line) else line[:-1] + "-"
        if line.endswith(("/", "–", "—", "@")) and line[-2:-1].strip():
            return line
        is_unspaced = is_unspaced_break(line, next_line) or is_split_email(line, next_line)
        return line if is_unspaced else line + " "

    def _is_broken_word(self, line: str, next_line: str) -> bool:
        head, tail = split_at_break(line, next_line)
        if f"{head}-{tail}".lower() in self._text:
            return False
        if is_split_common_word(head, tail):
            return True
        if not (head + tail).isalpha():
            return False
        if (head + tail).lower() in self._text:
            return True
        may_be_broken = self._is_hyphenated or line.endswith(SOFT_HYPHEN)
        return may_be_broken and not is_compound(head, tail)
