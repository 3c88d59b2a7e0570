"""Dates and date ranges as CVs write them, in every supported language."""

from ats.dates.ranges import DateRange, DateStyle, PartialDate, find_date_ranges

__all__ = ["DateRange", "DateStyle", "PartialDate", "find_date_ranges"]
