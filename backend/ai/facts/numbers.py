"""Numbers: adjacent numerals that combine into one value."""

from collections.abc import Iterator
from dataclasses import dataclass
from decimal import Decimal

from ai.facts.lexicon import Lexicon, compile_pattern, load_lexicon
from ai.facts.numerals import Numeral, NumeralKind, find_numerals


@dataclass(frozen=True)
class Number:
    start: int
    end: int
    value: Decimal
    scale: Decimal  # The value of its final scale word, or 1.
    is_factor_word: bool
    is_ambiguous: bool  # Its words have another meaning, as "one" does.


def find_numbers(text: str, language: str) -> list[Number]:
    ambiguous_pattern = compile_pattern(load_lexicon(language).ambiguous_word)
    return [
        Number(
            start=numerals[0].start,
            end=numerals[-1].end,
            value=_calculate_value(numerals),
            scale=numerals[-1].value if numerals[-1].kind == NumeralKind.SCALE_WORD else Decimal(1),
            is_factor_word=numerals[0].kind == NumeralKind.FACTOR_WORD,
            is_ambiguous=all(
                ambiguous_pattern.fullmatch(text[numeral.start : numeral.end])
                for numeral in numerals
            ),
        )
        for numerals in _group_numerals(text, language)
    ]


def _group_numerals(text: str, language: str) -> Iterator[list[Numeral]]:
    """Yield the numerals of each number: "two hundred and five" is one, "two and five" two."""
    lexicon = load_lexicon(language)
    group: list[Numeral] = []
    for numeral in find_numerals(text, language):
        if group and not _continues_number(text, group[-1], numeral, lexicon):
            yield group
            group = []
        group.append(numeral)
    if group:
        yield group


def _continues_number(text: str, previous: Numeral, current: Numeral, lexicon: Lexicon) -> bool:
    separator = text[previous.end : current.start]
    if NumeralKind.FACTOR_WORD in (previous.kind, current.kind):
        return False
    if current.kind == NumeralKind.DIGITS:
        is_attached = not separator or (separator == " " and lexicon.has_space_after_scale)
        return previous.kind == NumeralKind.SCALE_WORD and is_attached  # "3万5000".
    if current.kind == NumeralKind.SCALE_WORD:
        return compile_pattern(r"[\p{Zs}-]?").fullmatch(separator) is not None
    separator_pattern = compile_pattern(rf"[\p{{Zs}}-]?(?:{lexicon.connector})?[\p{{Zs}}-]?")
    if previous.kind == NumeralKind.DIGITS or not separator_pattern.fullmatch(separator):
        return False
    first, second = int(previous.value), int(current.value)
    return _fills_zeros(first, second) or (
        lexicon.has_units_before_tens and _fills_zeros(second, first)
    )


def _fills_zeros(round_number: int, addend: int) -> bool:
    """Return whether addend fits in the trailing zeros of round_number, as 5 does in 20."""
    return str(round_number).endswith("0" * len(str(addend))) and round_number > addend


def _calculate_value(numerals: list[Numeral]) -> Decimal:
    """Sum the numerals, after each scale word has multiplied the smaller terms before it."""
    if [numeral.kind for numeral in numerals] == [NumeralKind.DIGITS, NumeralKind.SCALE_WORD]:
        return numerals[0].value * numerals[1].value  # The digits can exceed the scale: "1500k".
    terms: list[Decimal] = []
    for numeral in numerals:
        multiplicand = Decimal(0)
        while numeral.kind == NumeralKind.SCALE_WORD and terms and terms[-1] < numeral.value:
            multiplicand += terms.pop()
        terms.append((multiplicand or 1) * numeral.value)
    return sum(terms, Decimal(0))
