"""Rules about the dates of jobs, studies and projects."""

from collections import Counter
from dataclasses import dataclass
from datetime import date

from ats.dates import DateRange, DateStyle, PartialDate, find_date_ranges
from ats.document import Cv, CvLine, LineKind, SectionKind
from ats.scoring.findings import Finding
from ats.scoring.messages import Message, MessageKey
from ats.word_count import count_words

DATED_SECTION_KINDS = {
    SectionKind.EXPERIENCE,
    SectionKind.EDUCATION,
    SectionKind.PROJECTS,
    SectionKind.VOLUNTEERING,
}
MISSING_DATES_POINTS = 10
MIXED_FORMATS_POINTS = 4
INVALID_DATE_POINTS = 6
MAX_INVALID_DATE_COUNT = 4
MAX_ENTRY_WORD_COUNT = 12
MAX_YEARS_UNTIL_GRADUATION = 7


@dataclass(frozen=True)
class EntryDate:
    section_kind: SectionKind
    line_id: str
    text: str
    range: DateRange

    def list_endpoints(self) -> list[PartialDate]:
        return [self.range.start, self.range.end] if self.range.end else [self.range.start]


def find_entry_dates(cv: Cv) -> list[EntryDate]:
    return [
        EntryDate(section.kind, line.id, line.text[slice(*date_range.span)], date_range)
        for section, line in cv.iterate_lines()
        if section.kind in DATED_SECTION_KINDS and _is_entry(line)
        for date_range in find_date_ranges(line.text)
    ]


def check_experience_has_dates(cv: Cv) -> list[Finding]:
    lines = [
        line
        for section, line in cv.iterate_lines()
        if section.kind == SectionKind.EXPERIENCE and line.text.strip()
    ]
    if not lines or any(find_date_ranges(line.text) for line in lines):
        return []
    return [Finding(MISSING_DATES_POINTS, Message(MessageKey.MISSING_DATES), lines[0].id)]


def check_dates(entry_dates: list[EntryDate], today: date) -> list[Finding]:
    findings = [
        Finding(INVALID_DATE_POINTS, Message(key, {"date": entry_date.text}), entry_date.line_id)
        for entry_date in entry_dates
        if (key := _find_date_error(entry_date, today))
    ]
    return findings[:MAX_INVALID_DATE_COUNT] + _check_date_formats(entry_dates)


def _is_entry(line: CvLine) -> bool:
    if line.kind == LineKind.TEXT:
        return count_words(line.text) <= MAX_ENTRY_WORD_COUNT
    return line.kind == LineKind.ENTRY


def _find_date_error(entry_date: EntryDate, today: date) -> MessageKey | None:
    start, end = entry_date.range.start, entry_date.range.end
    if end and _is_after(start, end.year, end.month):
        return MessageKey.REVERSED_DATES
    max_year = today.year
    if entry_date.section_kind == SectionKind.EDUCATION:
        max_year += MAX_YEARS_UNTIL_GRADUATION
    return MessageKey.FUTURE_DATE if _is_after(end or start, max_year, today.month) else None


def _is_after(partial_date: PartialDate, year: int, month: int | None) -> bool:
    if partial_date.month is None or month is None:
        return partial_date.year > year
    return (partial_date.year, partial_date.month) > (year, month)


def _check_date_formats(entry_dates: list[EntryDate]) -> list[Finding]:
    """Compare the dates that have a month. A bare year fits any format."""
    styled_dates = [
        (endpoint.style, entry_date)
        for entry_date in entry_dates
        for endpoint in entry_date.list_endpoints()
        if endpoint.style != DateStyle.YEAR
    ]
    style_counts = Counter(style for style, _ in styled_dates)
    if len(style_counts) <= 1:
        return []
    main_style, _ = style_counts.most_common(1)[0]
    outlier = next(entry_date for style, entry_date in styled_dates if style != main_style)
    message = Message(MessageKey.MIXED_DATE_FORMATS, {"date": outlier.text})
    return [Finding(MIXED_FORMATS_POINTS, message, outlier.line_id)]
