"""Figures: the quantities in a text, in a form that is independent of their notation."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from decimal import Decimal
from enum import Enum, auto
from itertools import zip_longest
from typing import NamedTuple

from ai.facts.lexicon import Lexicon, compile_pattern, load_lexicon
from ai.facts.numbers import Number, find_numbers

PERCENT_SIGN = r"[%\u066a\uff05]"
FACTOR_SIGN = r"(?<!\p{Latin})[x\u00d7](?!\p{Latin})"
UNIVERSAL_IDIOM = r"\b(?:1:1|1-on-1|1-to-1|six sigma|covid[- ]19|K-12)s?\b|\b401\(?k"
RANGE_SIGN = r"\p{Pd}|[~\uff5e]"


class Unit(Enum):
    COUNT = auto()
    PERCENT = auto()
    FACTOR = auto()


class Quantity(NamedTuple):
    value: Decimal
    unit: Unit


@dataclass(frozen=True)
class Figure:
    """The span excludes a percent or currency sign, which stays beside a placeholder."""

    start: int
    end: int
    quantities: frozenset[Quantity]  # Several, if the text has several readings.
    implied_sign: str = ""  # The sign that a word stands for: "%" for "half".

    @property
    def is_percentage(self) -> bool:
        return all(quantity.unit == Unit.PERCENT for quantity in self.quantities)


def find_figures(text: str, language: str) -> list[Figure]:
    lexicon = load_lexicon(language)
    idiom_pattern = compile_pattern(f"{UNIVERSAL_IDIOM}|{lexicon.idiom}|{lexicon.rhetorical_count}")
    idiom_spans = [match.span() for match in idiom_pattern.finditer(text)]
    phrases = list(_find_percentage_phrases(text, lexicon))
    # "two-thirds" is one phrase, so its "two" is not a figure.
    phrase_spans = [(phrase.start, phrase.end) for phrase in phrases]
    numeric_figures = exclude_spans(_find_numeric_figures(text, language), phrase_spans)
    figures = exclude_spans([*phrases, *numeric_figures], idiom_spans)
    return sorted(figures, key=lambda figure: figure.start)


def find_quantities(text: str, language: str) -> set[Quantity]:
    return {quantity for figure in find_figures(text, language) for quantity in figure.quantities}


def exclude_spans(figures: Iterable[Figure], spans: list[tuple[int, int]]) -> list[Figure]:
    """Return the figures that lie inside none of spans."""
    return [
        figure
        for figure in figures
        if not any(start <= figure.start and figure.end <= end for start, end in spans)
    ]


def _find_percentage_phrases(text: str, lexicon: Lexicon) -> Iterator[Figure]:
    for value, pattern in lexicon.percentages.items():
        quantities = frozenset({Quantity(Decimal(value), Unit.PERCENT)})
        for match in compile_pattern(pattern).finditer(text):
            yield Figure(match.start(), match.end(), quantities, implied_sign="%")


def _find_numeric_figures(text: str, language: str) -> Iterator[Figure]:
    lexicon = load_lexicon(language)
    numbers = find_numbers(text, language)
    for number, next_number in zip_longest(numbers, numbers[1:]):
        quantity = _read_quantity(text, number, lexicon)
        has_unit = quantity.unit == Unit.PERCENT or _is_followed_by(lexicon.unit, text, number)
        if number.is_ambiguous and not has_unit:
            continue
        quantities = {quantity}
        if next_number and _is_range(text, number, next_number, lexicon):
            # The start of "2-3%" or "2-3M" can share the unit and the scale of the end.
            unit = _read_quantity(text, next_number, lexicon).unit
            quantities.add(Quantity(number.value * next_number.scale, unit))
        implied_sign = "×" if number.is_factor_word else ""
        yield Figure(number.start, number.end, frozenset(quantities), implied_sign)


def _read_quantity(text: str, number: Number, lexicon: Lexicon) -> Quantity:
    percent_after = f"{PERCENT_SIGN}|{lexicon.percent_after}"
    if _is_preceded_by(lexicon.percent_before, text, number):
        return Quantity(number.value, Unit.PERCENT)
    if _is_followed_by(percent_after, text, number):
        return Quantity(number.value, Unit.PERCENT)
    if _is_followed_by(lexicon.tenth_after, text, number):
        return Quantity(number.value * 10, Unit.PERCENT)
    is_factor = (
        number.is_factor_word
        or _is_preceded_by(f"{FACTOR_SIGN}|{lexicon.factor_before}", text, number)
        or _is_followed_by(f"{FACTOR_SIGN}|{lexicon.factor_after}", text, number)
    )
    return Quantity(number.value, Unit.FACTOR if is_factor else Unit.COUNT)


def _is_range(text: str, first: Number, second: Number, lexicon: Lexicon) -> bool:
    separator_pattern = compile_pattern(rf"\s*(?:{RANGE_SIGN}|{lexicon.range_word})\s*")
    return separator_pattern.fullmatch(text[first.end : second.start]) is not None


def _is_preceded_by(pattern: str, text: str, number: Number) -> bool:
    return compile_pattern(f"(?<={pattern})").match(text, number.start) is not None


def _is_followed_by(pattern: str, text: str, number: Number) -> bool:
    return compile_pattern(rf"[\s-]?(?:{pattern})").match(text, number.end) is not None
