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
      | (?<=\b(?:x|[Tt]op|FY|Rs|RMB|USD|EUR|GBP|CHF|CAD|AUD|NZD|SGD|HKD|INR|JPY|CNY|KRW
                |BRL|MXN|RUB|AED|SAR|EGP|ZAR)) )           # but that of "x3" or "USD500".
    (?! (?:[2348]D|[2-6]G|2FA|3PL|5S|1[C\u0421])(?!\p{Latin}) )    # Terms that start with a digit.
    (?: (?P<integer>(?:19|20)\d\d)(?=\.\d\d?(?!\d))        # The year of "2021.03".
      | (?P<integer>
            (?!0)\d{1,3}(?:,\d\d)*(?:[,.'\u2019\u066c\uff0c\ \u00a0\u202f]\d{3})+(?!\d)
          | \d+ )
        (?: [.,\u066b\uff0e] (?!(?:19|20)\d\d) (?P<fraction>\d+) )?   # Not the year of "03.2021".
    )
    """,
    regex.VERBOSE,
)
# Each follows digits. Case and spaces matter: "5 M" and "5m" are millions, and "5 m" is a length.
UNIVERSAL_ABBREVIATIONS = {
    "1000": r"\p{Zs}?[kK]",
    "1000000": r"m|\p{Zs}?(?:MM?|[mM]n)",
    "1000000000": r"B|\p{Zs}?[bB]n",
}
ABBREVIATION_END = r"(?!\p{Latin}|[²³&]|(?<=\p{Zs}.)-)"  # Not "5m²", "5 M&A" or "5 K-12".
LETTER = r"[\p{L}\p{M}]"


class NumeralKind(Enum):
    DIGITS = auto()
    NUMBER_WORD = auto()
    SCALE_WORD = auto()
    FACTOR_WORD = auto()


@dataclass(frozen=True)
class Numeral:
    start: int
    end: int
    value: Decimal
    kind: NumeralKind


def find_numerals(text: str, language: str) -> list[Numeral]:
    numerals = [*_find_digit_groups(text, language), *_find_number_words(text, language)]
    return sorted(numerals, key=lambda numeral: numeral.start)


def _find_digit_groups(text: str, language: str) -> Iterator[Numeral]:
    for match in DIGITS_PATTERN.finditer(text):
        integer_digits = "".join(filter(str.isdecimal, match["integer"]))
        value = Decimal(f"0{integer_digits}.{match['fraction'] or 0}")
        yield Numeral(match.start(), match.end(), value, NumeralKind.DIGITS)
        yield from _find_abbreviations(text, match.end(), language)


def _find_abbreviations(text: str, start: int, language: str) -> Iterator[Numeral]:
    for table in (UNIVERSAL_ABBREVIATIONS, load_lexicon(language).abbreviations):
        for value, abbreviation in table.items():
            pattern = compile_pattern(f"(?-i:{abbreviation}){ABBREVIATION_END}")
            if match := pattern.match(text, start):
                yield Numeral(start, match.end(), Decimal(value), NumeralKind.SCALE_WORD)


def _find_number_words(text: str, language: str) -> Iterator[Numeral]:
    pattern, entry_by_word = _build_word_matcher(language)
    for match in pattern.finditer(text):
        for start, end in match.spans("word"):
            # The pattern also matches "İ" for "i", which casefold keeps distinct.
            if entry := entry_by_word.get(text[start:end].casefold()):
                value, kind = entry
                yield Numeral(start, end, value, kind)


@cache
def _build_word_matcher(
    language: str,
) -> tuple[regex.Pattern[str], dict[str, tuple[Decimal, NumeralKind]]]:
    """Return a pattern for a word that consists of number words, and their values and kinds."""
    lexicon = load_lexicon(language)
    table_by_kind = {
        NumeralKind.NUMBER_WORD: lexicon.numbers,
        NumeralKind.SCALE_WORD: lexicon.scales,
        NumeralKind.FACTOR_WORD: lexicon.factors,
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
