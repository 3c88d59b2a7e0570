"""Parses the dates of a feed, which has no fixed date format."""

import re
from datetime import UTC, datetime

from dateutil import parser as date_parser

LEADING_YEAR = re.compile(r"\d{4}")
ISO_DATE = re.compile(r"\d{4}-\d\d-\d\d")
DOTTED_DATE = re.compile(r"\d{1,2}\.\d{1,2}\.\d{2}")
# dateutil follows POSIX, in which GMT+2 is two hours behind UTC.
OFFSET_PREFIX = re.compile(r"(?:GMT|UTC)(?=[+-])")
# They differ in year, month and day, so a date with a missing part parses to two values.
DEFAULT_DATES = (datetime(2000, 1, 1, tzinfo=UTC), datetime(2004, 3, 2, tzinfo=UTC))


class DateError(Exception):
    """The text does not name exactly one instant."""


def parse_date(text: str) -> datetime:
    """Return the instant that text names. A time with no zone is UTC."""
    text = OFFSET_PREFIX.sub("", text)
    default_dates = DEFAULT_DATES[:1] if ISO_DATE.match(text) else DEFAULT_DATES
    try:
        instants = {
            date_parser.parse(
                text, default=default, dayfirst=is_day_first, tzinfos=get_offset_seconds
            ).astimezone(UTC)
            for default in default_dates
            for is_day_first in list_day_first_options(text)
        }
    except (ValueError, OverflowError) as error:
        raise DateError("Not a date; write YYYY-MM-DD.") from error
    if len(instants) > 1:
        raise DateError("Ambiguous or incomplete date; write YYYY-MM-DD.")
    return instants.pop()


def list_day_first_options(text: str) -> list[bool]:
    if LEADING_YEAR.match(text):
        return [False]
    return [True] if DOTTED_DATE.match(text) else [False, True]


def get_offset_seconds(zone_name: str | None, offset_seconds: int | None) -> int:
    if zone_name and offset_seconds is None:
        raise DateError(f"Unknown time zone {zone_name}; write an offset such as -05:00.")
    return offset_seconds or 0
