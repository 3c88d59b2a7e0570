"""Finds each year, extends it to the month around it, then pairs adjacent dates into ranges."""

import re
import tomllib
from collections.abc import Iterable
from dataclasses import dataclass, replace
from enum import StrEnum
from pathlib import Path


class DateStyle(StrEnum):
    YEAR = "year"  # 2021
    MONTH_NAME = "month_name"  # March 2021, Mar. 2021
    MONTH_FIRST = "month_first"  # 03/2021, 15.03.2021
    YEAR_FIRST = "year_first"  # 2021-03, 2021.03.15
    CJK = "cjk"  # 2021年3月, 2021년 3월


@dataclass(frozen=True)
class PartialDate:
    year: int
    month: int | None
    style: DateStyle


@dataclass(frozen=True)
class DateRange:
    span: tuple[int, int]  # Start and end index in the text.
    start: PartialDate
    end: PartialDate | None = None  # None for a single date and for an ongoing range.
    is_ongoing: bool = False


WORDS = tomllib.loads(Path(__file__).with_name("words.toml").read_text("utf-8"))
MONTH_BY_NAME = {
    name.casefold(): month
    for months in WORDS["months"].values()
    for month, names in enumerate(months.split(","), start=1)
    for name in names.strip().split("|")
}


def build_alternation(values: Iterable[str]) -> str:
    words = [word for value in values for word in value.split("|")]
    return "|".join(map(re.escape, sorted(words, key=len, reverse=True)))


MONTH = r"(?:1[0-2]|0?[1-9])"
DAY = r"(?:3[01]|[12]\d|0?[1-9])"
DASH = r"[-‐‑‒–—―−－~～〜→]{1,3}"
CONNECTOR = rf"\.?\s*(?:{DASH}|{build_alternation(WORDS['connectors'].values())})\s*"
# Not part of an amount, an identifier, a phone number or a standard such as ISO 9001:2015.
YEAR = re.compile(
    r"(?:19[5-9]\d|20\d\d)(?<![\d$€£¥₹#+]....)(?<!\d:....)(?<!\D\d{3}[.-]....)(?![\d%+@]|[A-Za-z]\b)"
    r"|\d\d\b(?<=['’]..)"
)
CJK_SUFFIX = re.compile(rf" ?[年년](?: ?({MONTH}) ?[月월](?: ?{DAY} ?[日일])?)?")
NUMERIC_SUFFIX = re.compile(rf"(?:[./-]|\. (?=\d\d))({MONTH})(?:[./-]{DAY})?(?![\d%]|[./]\d{{4}})")
RUSSIAN_YEAR_SUFFIX = re.compile(r" ?(?:года?\b|гг?\b\.?)")
NUMERIC_PREFIX = re.compile(rf"(?<![\d.])(?:({DAY})[./-])?({DAY})(?:[./-]| / )$")
NAME_PREFIX = re.compile(
    r"((?:كانون |تشرين )?(?:[^\W\d_]|[\u0900-\u0963])+)[.,॰]?"
    rf"(?: {DAY}(?:st|nd|rd|th)?,| del?)?[ /-]?['’]?$"
)
RANGE_CONNECTOR = re.compile(rf"{CONNECTOR}(?:{DAY}\.? )?", re.IGNORECASE)
PRESENT_SUFFIX = re.compile(
    rf"(?:{CONNECTOR}|\s(?=\S+$))(?:{build_alternation(WORDS['present'].values())})(?![a-zа-я])",
    re.IGNORECASE,
)
SHORT_END_YEAR = re.compile(rf"(?: ?{DASH} ?|/)(\d\d)(?![\d%]|[./]\d)")
START_MONTH_PREFIX = re.compile(rf"\b([^\W\d_]+)\b{CONNECTOR}$", re.IGNORECASE)
SINCE_PREFIX = re.compile(rf"\b(?:{build_alternation(WORDS['since'].values())}) $", re.IGNORECASE)
MAX_PREFIX_LENGTH = 22
DIGIT_PAIR = re.compile(r"\d\d")
NON_ASCII_DIGIT = re.compile(r"[^\D0-9]")
NON_ASCII_SPACE = re.compile(r"[\u00a0\u2002-\u200a\u202f\u3000]")


def read_month_prefix(text: str, min_index: int, index: int) -> tuple[int, int, DateStyle] | None:
    """Return (start index, month, style) of the month that precedes the year at index."""
    min_index = max(min_index, index - MAX_PREFIX_LENGTH)
    if match := NUMERIC_PREFIX.search(text, min_index, index):
        months = [int(number) for number in (match[2], match[1]) if number and int(number) <= 12]
        return (match.start(), months[0], DateStyle.MONTH_FIRST) if months else None
    match = NAME_PREFIX.search(text, min_index, index)
    if match and (month := MONTH_BY_NAME.get(match[1].casefold())):
        return match.start(), month, DateStyle.MONTH_NAME
    return None


def read_date(text: str, year_match: re.Match[str], min_index: int) -> DateRange | None:
    start, end = year_match.span()
    year = int(year_match[0])
    prefix = read_month_prefix(text, min_index, start)
    if year < 100:
        if prefix is None:
            return None
        year += 1900 if year >= 50 else 2000
    if match := CJK_SUFFIX.match(text, end):
        month = int(match[1]) if match[1] else None
        style = DateStyle.CJK if month else DateStyle.YEAR
        return DateRange((start, match.end()), PartialDate(year, month, style))
    if match := RUSSIAN_YEAR_SUFFIX.match(text, end):
        end = match.end()
    if prefix:
        return DateRange((prefix[0], end), PartialDate(year, prefix[1], prefix[2]))
    if match := NUMERIC_SUFFIX.match(text, end):
        date = PartialDate(year, int(match[1]), DateStyle.YEAR_FIRST)
        return DateRange((start, match.end()), date)
    return DateRange((start, end), PartialDate(year, None, DateStyle.YEAR))


def extend_single_date(text: str, date: DateRange) -> DateRange:
    """Extend date over a part with no four-digit year: "– present", "–19", "June –", "since"."""
    start, end = date.span
    if match := PRESENT_SUFFIX.match(text, end):
        return replace(date, span=(start, match.end()), is_ongoing=True)
    if date.start.style is DateStyle.YEAR and (match := SHORT_END_YEAR.match(text, end)):
        end_year = date.start.year // 100 * 100 + int(match[1])
        if 0 < end_year - date.start.year <= 15:
            end_date = PartialDate(end_year, None, DateStyle.YEAR)
            return replace(date, span=(start, match.end()), end=end_date)
    min_index = max(0, start - MAX_PREFIX_LENGTH)
    if date.start.month and (match := START_MONTH_PREFIX.search(text, min_index, start)):
        month = MONTH_BY_NAME.get(match[1].casefold())
        if month and month <= date.start.month:
            return DateRange((match.start(), end), replace(date.start, month=month), date.start)
    if match := SINCE_PREFIX.search(text, min_index, start):
        return replace(date, span=(match.start(), end), is_ongoing=True)
    return date


def find_date_ranges(text: str) -> list[DateRange]:
    """Return the date ranges and single dates of text, in order."""
    if not DIGIT_PAIR.search(text):
        return []
    if not text.isascii():
        # Both substitutions keep the length, so spans are valid in the original text.
        text = NON_ASCII_DIGIT.sub(lambda digit: str(int(digit[0])), NON_ASCII_SPACE.sub(" ", text))
    ranges: list[DateRange] = []
    for year_match in YEAR.finditer(text):
        previous_end = ranges[-1].span[1] if ranges else 0
        date = read_date(text, year_match, previous_end)
        if date is None:
            continue
        is_connected = RANGE_CONNECTOR.fullmatch(text, previous_end, date.span[0])
        if ranges and ranges[-1].end is None and is_connected:
            span = (ranges[-1].span[0], date.span[1])
            ranges[-1] = DateRange(span, ranges[-1].start, date.start)
        else:
            ranges.append(date)
    return [found if found.end else extend_single_date(text, found) for found in ranges]
