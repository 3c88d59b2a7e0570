"""The word lists in words.toml."""

import re
import tomllib
from pathlib import Path

WORD_LISTS = tomllib.loads(Path(__file__).with_name("words.toml").read_text("utf-8"))


def get_words(list_name: str) -> frozenset[str]:
    return frozenset(word.strip() for word in WORD_LISTS[list_name].split("|"))


def build_pattern(list_name: str) -> str:
    """Return a pattern for any label in the list, with any spaces or hyphens inside it."""
    labels = sorted(get_words(list_name), key=lambda label: (-len(label), label))
    alternatives = ("[ -]?".join(map(re.escape, label.replace(" ", ""))) for label in labels)
    return f"(?:{'|'.join(alternatives)})"


DOCUMENT_TITLE = re.compile(rf"(?<![\w/.]){build_pattern('document_titles')}(?!\w)", re.IGNORECASE)
PAGE_NUMBER = re.compile(
    rf"[-–— ]*{build_pattern('page_labels')}?[ |]*\d ?[页頁]?"
    rf"(?: ?(?:[/|,，]|{build_pattern('page_count_labels')})[ 共]*\d ?[页頁]?)?[-–— ]*",
    re.IGNORECASE,
)
