"""Tokenization of digit groups and number words."""

from collections.abc import Iterator
from dataclasses import dataclass
from decimal import Decimal
from enum import Enum, auto
from functools import cache

import regex

from ai.facts.lexicon import build_alternation, compile_pattern, invert_word_table, load_lexicon

# \d and Decimal accept the digits of every script, including Arabic-Indic and full-width.
DIGITS_PATTERN = regex.compile(
    r"""
    (?: (?<![\p{Latin}\p{Cyrillic}\d])                     # Not the digit of "S3" or "B2B",
      | (?<=\b(?:USD|EUR|GBP|CHF|INR|AED|SAR|RMB|Rs|x|[Tt]op)) )   # but that of "USD500" or "x3".
    (?! (?:[2348]D|[2-6]G|2FA|3PL|5S|1[C\u0421])(?!\p{Latin}) )    # Terms that start with a digit.
    (?: (?P<integer>(?:19|20)\d\d)(?=\.\d\d?(?!\d))        # The year of "2021.03".
      | (?P<integer>
            (?!0)\d{1,3}(?:,\d\d)*(?:[,.'\u2019\u066c\uff0c\ \u00a0\u202f]\d{3})+(?!\d)
          | \d+ )
        (?: [.,\u066b\uff0e] (?!(?:19|20)\d\d) (?P<fraction>\d+) )?   # Not the year of "03.2021".
    )
    (?: (?P<abbreviation>[kK]|MM|[mM]n?|[bB]n|B)(?!\p{Latin}|[²³]) )?
    """,
    regex.VERBOSE,
)
SCALE_BY_INITIAL = {"k": 10**3, "m": 10**6, "b": 10**9}
LETTER = r"[\p{L}\p{M}]"


class NumeralKind(Enum):
    DIGITS = auto()
    NUMBER_WORD = auto()
    SCALE_WORD = auto()
    FACTOR_WORD = auto()
    PERCENTAGE_WORD = auto()


@dataclass(frozen=True)
class Numeral:
    start: int
    end: int
    value: Decimal
    kind: NumeralKind


def find_numerals(text: str, language: str) -> list[Numeral]:
    numerals = [*_find_digit_groups(text), *_find_number_words(text, language)]
    return sorted(numerals, key=lambda numeral: numeral.start)


def _find_digit_groups(text: str) -> Iterator[Numeral]:
    for match in DIGITS_PATTERN.finditer(text):
        integer_digits = "".join(filter(str.isdecimal, match["integer"]))
        value = Decimal(f"0{integer_digits}.{match['fraction'] or 0}")
        if match["abbreviation"]:
            value *= SCALE_BY_INITIAL[match["abbreviation"][0].lower()]
        yield Numeral(match.start(), match.end(), value, NumeralKind.DIGITS)


def _find_number_words(text: str, language: str) -> Iterator[Numeral]:
    pattern, entry_by_word = _build_word_matcher(language)
    for match in pattern.finditer(text):
        for start, end in match.spans("word"):
            # The pattern also matches "İ" for "i", which casefold keeps distinct.
            if entry := entry_by_word.get(text[start:end].casefold()):
                value, kind = entry
                yield Numeral(start, end, Decimal(value), kind)


@cache
def _build_word_matcher(
    language: str,
) -> tuple[regex.Pattern[str], dict[str, tuple[int, NumeralKind]]]:
    """Return a pattern for a word that consists of number words, and their values and kinds."""
    lexicon = load_lexicon(language)
    table_by_kind = {
        NumeralKind.NUMBER_WORD: lexicon.numbers,
        NumeralKind.SCALE_WORD: lexicon.scales,
        NumeralKind.FACTOR_WORD: lexicon.factors,
        NumeralKind.PERCENTAGE_WORD: lexicon.percentages,
    }
    entry_by_word = {
        word: (value, kind)
        for kind, table in table_by_kind.items()
        for word, value in invert_word_table(table).items()
    }
    word = f"(?P<word>{build_alternation(entry_by_word)})"
    pattern = f"{word}(?:(?:{lexicon.connector})?{word}){{0,9}}"
    if lexicon.has_word_spaces:
        pattern = f"(?<!{LETTER})(?:{lexicon.prefix})??{pattern}(?:{lexicon.suffix})?(?!{LETTER})"
    return compile_pattern(pattern), {key.casefold(): entry for key, entry in entry_by_word.items()}
