"""The per-language words and patterns in lexicons/LANGUAGE.toml."""

import tomllib
from collections.abc import Iterable
from dataclasses import dataclass, field
from decimal import Decimal
from functools import cache
from pathlib import Path

import regex

from ats.language import SUPPORTED_LANGUAGES

LEXICON_DIRECTORY = Path(__file__).parent / "lexicons"
NO_MATCH = "(?!)"


@dataclass(frozen=True)
class Lexicon:
    """The first three tables map a value to space-separated words. Other strings are regexes."""

    numbers: dict[str, str] = field(default_factory=dict)  # Added: "twenty-five".
    scales: dict[str, str] = field(default_factory=dict)  # Multiplied: "2 million".
    factors: dict[str, str] = field(default_factory=dict)  # "doubled".
    percentages: dict[str, str] = field(default_factory=dict)  # "by a third".
    abbreviations: dict[str, str] = field(default_factory=dict)  # Scales after digits: "5 Cr".
    has_word_spaces: bool = True
    has_units_before_tens: bool = False  # "fünfundzwanzig".
    has_capitalized_nouns: bool = False
    has_space_after_scale: bool = False  # "3만 5000".
    connector: str = NO_MATCH  # Joins number words: "two hundred and five".
    range_word: str = NO_MATCH  # Joins the ends of a range: "10 to 20%".
    prefix: str = NO_MATCH  # May be attached before a number word.
    suffix: str = NO_MATCH  # May be attached after a number word: "tenfold".
    ambiguous_word: str = NO_MATCH  # Has another meaning, so it is a figure only before a unit.
    unit: str = NO_MATCH
    percent_before: str = NO_MATCH
    percent_after: str = NO_MATCH
    tenth_after: str = NO_MATCH  # "3割" is 30%.
    factor_before: str = NO_MATCH  # "a factor of 3".
    factor_after: str = NO_MATCH  # "3 times".
    idiom: str = NO_MATCH  # Contains a number but states no quantity: "two-factor".
    rhetorical_count: str = NO_MATCH  # Counts the text's own points: "two reasons".
    technical_label: str = NO_MATCH  # Precedes an identifier: "port 443".
    personal_marker: str = NO_MATCH  # First person or past tense.
    hypothetical_marker: str = NO_MATCH
    rule_marker: str = NO_MATCH  # Marks a norm or a reference value: "should", "statutory".
    employer_cue: str = NO_MATCH  # Precedes an employer: "at".
    organization: str = NO_MATCH  # Matches a name that capitalization does not reveal.
    common_word: str = NO_MATCH  # Capitalized, but not a name.


@cache
def load_lexicon(language: str) -> Lexicon:
    """Return the lexicon of language. An unsupported language has an empty one."""
    if language not in SUPPORTED_LANGUAGES:
        return Lexicon()
    return Lexicon(**tomllib.loads((LEXICON_DIRECTORY / f"{language}.toml").read_text("utf-8")))


def invert_word_table(table: dict[str, str]) -> dict[str, Decimal]:
    return {word: Decimal(value) for value, words in table.items() for word in words.split()}


def build_alternation(words: Iterable[str]) -> str:
    """Return a regex that matches any of words, longest first."""
    return "|".join(regex.escape(word) for word in sorted(words, key=len, reverse=True)) or NO_MATCH


@cache
def compile_pattern(pattern: str) -> regex.Pattern[str]:
    return regex.compile(pattern, regex.IGNORECASE)
