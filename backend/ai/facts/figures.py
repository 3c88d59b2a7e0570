"""Figures: the quantities in a text, in a form that is independent of their notation."""

from collections.abc import Iterator
from dataclasses import dataclass
from decimal import Decimal
from typing import NamedTuple

from ai.facts.lexicon import Lexicon, compile_pattern, load_lexicon
from ai.facts.numerals import Numeral, NumeralKind, find_numerals

PERCENT_SIGN = r"[%\u066a\uff05]"
UNIVERSAL_IDIOM = r"\b(?:1:1|1-on-1|1-to-1|six sigma)s?\b|\b401\(?k"
# What follows the first number of "10-20%" or "10 to 20%", up to the percent sign.
RANGE_END = r"\s*(?:\p{Pd}|[~\uff5e]|\p{L}{1,4})\s*[\d.,]+"
STANDALONE_KINDS = (NumeralKind.FACTOR_WORD, NumeralKind.PERCENTAGE_WORD)


class Quantity(NamedTuple):
    value: Decimal
    is_percentage: bool


@dataclass(frozen=True)
class Figure:
    """The span excludes a percent or currency sign, which stays beside a placeholder."""

    start: int
    end: int
    quantities: frozenset[Quantity]  # Two, if it is unclear whether this is a percentage.
    is_factor: bool

    @property
    def is_percentage(self) -> bool:
        return all(quantity.is_percentage for quantity in self.quantities)


def find_figures(text: str, language: str) -> list[Figure]:
    lexicon = load_lexicon(language)
    idiom_pattern = compile_pattern(f"{UNIVERSAL_IDIOM}|{lexicon.idiom}")
    idiom_spans = [match.span() for match in idiom_pattern.finditer(text)]
    figures = []
    for numerals in _group_numerals(text, language):
        figure = _build_figure(text, numerals, lexicon)
        is_quantity = figure.is_percentage or not _is_ambiguous(text, numerals, lexicon)
        if is_quantity and not is_inside_any_span(figure, idiom_spans):
            figures.append(figure)
    return figures


def find_quantities(text: str, language: str) -> set[Quantity]:
    return {quantity for figure in find_figures(text, language) for quantity in figure.quantities}


def is_inside_any_span(figure: Figure, spans: list[tuple[int, int]]) -> bool:
    return any(start <= figure.start and figure.end <= end for start, end in spans)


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
    if previous.kind in STANDALONE_KINDS or current.kind in STANDALONE_KINDS:
        return False
    if current.kind == NumeralKind.DIGITS:
        return previous.kind == NumeralKind.SCALE_WORD and not separator  # "3万5000".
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
    terms: list[Decimal] = []
    for numeral in numerals:
        multiplicand = Decimal(0)
        while numeral.kind == NumeralKind.SCALE_WORD and terms and terms[-1] < numeral.value:
            multiplicand += terms.pop()
        terms.append((multiplicand or 1) * numeral.value)
    return sum(terms, Decimal(0))


def _build_figure(text: str, numerals: list[Numeral], lexicon: Lexicon) -> Figure:
    start, end = numerals[0].start, numerals[-1].end
    percent_after = rf"[\s-]?(?:{PERCENT_SIGN}|{lexicon.percent_after})"
    if (
        numerals[0].kind == NumeralKind.PERCENTAGE_WORD
        or compile_pattern(f"(?<={lexicon.percent_before})").match(text, start)
        or compile_pattern(percent_after).match(text, end)
    ):
        readings = [True]
    elif compile_pattern(RANGE_END + percent_after).match(text, end):
        readings = [True, False]
    else:
        readings = [False]
    value = _calculate_value(numerals)
    quantities = frozenset(Quantity(value, is_percentage) for is_percentage in readings)
    return Figure(start, end, quantities, is_factor=numerals[0].kind == NumeralKind.FACTOR_WORD)


def _is_ambiguous(text: str, numerals: list[Numeral], lexicon: Lexicon) -> bool:
    word_pattern = compile_pattern(lexicon.ambiguous_word)
    if not all(word_pattern.fullmatch(text[numeral.start : numeral.end]) for numeral in numerals):
        return False
    return not compile_pattern(rf"[\s-]?(?:{lexicon.unit})").match(text, numerals[-1].end)
