"""Rules about the text as a whole: contact details, length and template text."""

import math
import re

from ats.contacts import find_emails, find_phone_numbers
from ats.document import Cv, LineKind, SectionKind
from ats.scoring.findings import Finding, create_excerpt
from ats.scoring.messages import Message, MessageKey
from ats.word_count import count_words

MISSING_NAME_POINTS = 20
MISSING_EMAIL_POINTS = 24
MISSING_ALL_CONTACTS_POINTS = 76  # With MISSING_PHONE_POINTS, limits the overall score to 79.
MISSING_PHONE_POINTS = 8
MAX_TOO_SHORT_POINTS = 24
TOO_LONG_POINTS = 6
TEMPLATE_TEXT_POINTS = 16
MIN_WORD_COUNT = 150
MAX_WORD_COUNT = 1400
MAX_PAGE_COUNT = 3
TEMPLATE_TEXT = re.compile(r"[Ll]orem [Ii]psum|20XX|\[Insert |^\[[^]]{4,}\]$")


def check_contact_details(cv: Cv) -> list[Finding]:
    lines = [line for _, line in cv.iterate_lines() if line.text.strip()]
    first_line_id = lines[0].id if lines else None
    missing_details = []
    if not any(line.kind == LineKind.NAME for line in lines):
        missing_details.append((MISSING_NAME_POINTS, MessageKey.MISSING_NAME))
    has_phone = any(find_phone_numbers(line.text) for line in lines)
    if not any(find_emails(line.text) for line in lines):
        email_points = MISSING_EMAIL_POINTS if has_phone else MISSING_ALL_CONTACTS_POINTS
        missing_details.append((email_points, MessageKey.MISSING_EMAIL))
    if not has_phone:
        missing_details.append((MISSING_PHONE_POINTS, MessageKey.MISSING_PHONE))
    return [Finding(points, Message(key), first_line_id) for points, key in missing_details]


def check_length(cv: Cv) -> list[Finding]:
    word_count = count_words(cv.join_lines())
    if word_count < MIN_WORD_COUNT:
        message = Message(MessageKey.TOO_SHORT, {"count": word_count, "limit": MIN_WORD_COUNT})
        points = math.ceil(MAX_TOO_SHORT_POINTS * (MIN_WORD_COUNT - word_count) / MIN_WORD_COUNT)
        return [Finding(points, message)]
    # An academic CV is a complete record, so it has no upper limit.
    if any(section.kind == SectionKind.PUBLICATIONS for section in cv.sections):
        return []
    page_count = cv.layout.page_count or 0
    if page_count > MAX_PAGE_COUNT:
        message = Message(MessageKey.TOO_MANY_PAGES, {"count": page_count, "limit": MAX_PAGE_COUNT})
        return [Finding(TOO_LONG_POINTS, message)]
    if word_count > MAX_WORD_COUNT:
        message = Message(MessageKey.TOO_LONG, {"count": word_count, "limit": MAX_WORD_COUNT})
        return [Finding(TOO_LONG_POINTS, message)]
    return []


def check_template_text(cv: Cv) -> list[Finding]:
    for _, line in cv.iterate_lines():
        if match := TEMPLATE_TEXT.search(line.text):
            excerpt = create_excerpt(line.text[match.start() :])
            message = Message(MessageKey.TEMPLATE_TEXT, {"excerpt": excerpt})
            return [Finding(TEMPLATE_TEXT_POINTS, message, line.id)]
    return []
