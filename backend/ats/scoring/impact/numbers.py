"""Tells a quantity from a date, phone number, address or product version."""

import re

from ats.contacts import find_emails, find_phone_numbers, find_urls
from ats.dates import find_date_ranges

DIGIT = re.compile(r"\d")
# Digits that follow Latin letters belong to a name: S3, B2B, COVID-19.
NUMBER = re.compile(r"(?<![A-Za-z\d])(?<![A-Z]-)(?<!\d[.,:/])\d+(?:[.,:/]\d+)*")
NON_QUANTITY = re.compile(
    r"^\W*\d\d?[.)、](?!\d)"  # A list number.
    r"|(?<![\w.,])(?:[23]D|[345]G|2FA|5S|24[/x]7|1:1|401\(?k|3rd[- ]party)(?![A-Za-z\d])"
    r"|(?<![\w.,])(?:1[CС]\b(?: [78]\.\d)?|(?:8|10)-[KQ]s?\b|[13][- ]phase)"
    r"|(?:[123](?:st|nd|rd)(?:/|, | and |[- ])){1,3}line"
    r"|(?:Office|Microsoft|Dynamics) ?365"
)
UNIT_SUFFIX = re.compile(r" ?[%％٪+×€$£]|[kKMx]\b")
# A capitalized word inside a sentence makes the next number a version: "to Java 17", "ISO 9001".
NAME_PREFIX = re.compile(
    r"(?<=[^.!?:A-Za-z]) ?[A-Z][A-Za-z.#+]* $|(?<=[A-Za-z] )[A-Z][A-Za-z.#+]* $"
)
QUANTITY_PREFIX = re.compile(r"\b(?:USD|EUR|GBP|CHF|CAD|AUD|INR|AED|SAR|BRL|MXN|RMB|Rs\.?|Top) $")
MAX_PREFIX_LENGTH = 24
# The only year that is also a usual round quantity.
ROUND_QUANTITY = re.compile(r"(?<!in )(?<!since )2000 [^\W\d]{4}")


def contains_quantity(text: str) -> bool:
    if not DIGIT.search(text):
        return False
    text = _remove_dates_and_contacts(NON_QUANTITY.sub(" ", text))
    return any(not _is_version(text, number) for number in NUMBER.finditer(text))


def _remove_dates_and_contacts(text: str) -> str:
    for contact in (*find_emails(text), *find_urls(text), *find_phone_numbers(text)):
        text = text.replace(contact, ";")
    for date_range in reversed(find_date_ranges(text)):
        start, end = date_range.span
        if not ROUND_QUANTITY.match(text, start):
            text = f"{text[:start]};{text[end:]}"
    return text


def _is_version(text: str, number: re.Match[str]) -> bool:
    prefix_span = (max(0, number.start() - MAX_PREFIX_LENGTH), number.start())
    if UNIT_SUFFIX.match(text, number.end()) or QUANTITY_PREFIX.search(text, *prefix_span):
        return False
    return NAME_PREFIX.search(text, *prefix_span) is not None
