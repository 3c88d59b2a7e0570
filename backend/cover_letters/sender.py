"""The sender block of a letter, taken from a CV."""

from ats.contacts import find_emails, find_phone_numbers, find_urls
from ats.document import Cv, CvSection, LineKind, SectionKind

MAX_SENDER_LINE_COUNT = 5


def get_sender_name(cv: Cv) -> str:
    names = (line.text.strip() for _, line in cv.iterate_lines() if line.kind == LineKind.NAME)
    return next(names, "")


def list_contact_lines(cv: Cv) -> list[str]:
    lines = [
        line.text.strip()
        for section, line in cv.iterate_lines()
        if _is_letterhead_section(cv, section) and line.kind != LineKind.NAME and line.text.strip()
    ]
    if len(lines) > MAX_SENDER_LINE_COUNT:
        # A long section also holds details that a letter omits, such as a date of birth.
        lines = [line for line in lines if _has_contact_method(line)]
    return lines[:MAX_SENDER_LINE_COUNT]


def _is_letterhead_section(cv: Cv, section: CvSection) -> bool:
    is_signature = not section.heading and section is cv.sections[-1] and len(cv.sections) > 1
    return section.kind == SectionKind.CONTACT and not is_signature


def _has_contact_method(line: str) -> bool:
    return bool(find_emails(line) or find_phone_numbers(line) or find_urls(line))
