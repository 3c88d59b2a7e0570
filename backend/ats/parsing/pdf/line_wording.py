"""What the first and last words of a line say about whether it wraps."""

from ats.contacts import find_emails, find_phone_numbers, find_urls
from ats.dates import find_date_ranges
from ats.parsing.pdf.model import Fragment
from ats.parsing.vocabulary import get_words

CONTINUATION_ENDINGS = (",", "،", "、", "，", "&", "/", "-", "\xad", "–", "—", "(", "~", "|")
CONNECTIVES = get_words("connectives")


def starts_with_contact_detail(text: str) -> bool:
    details = find_emails(text) or find_urls(text) or find_phone_numbers(text)
    return bool(details) and text.startswith(details[0])


def starts_with_date_range(text: str) -> bool:
    return any(
        found.span[0] == 0 and (found.end or found.is_ongoing) for found in find_date_ranges(text)
    )


def ends_with_connective(text: str) -> bool:
    preceding, _, last_word = text.rpartition(" ")
    return bool(preceding) and last_word in CONNECTIVES


def is_mid_sentence(last: Fragment, line: Fragment) -> bool:
    if last.text.endswith(CONTINUATION_ENDINGS) or last.text.count("(") > last.text.count(")"):
        return True
    first_word = line.text.partition(" ")[0]
    if first_word in ("|", "&") or ends_with_connective(last.text):
        return True
    is_lowercase = first_word[0].islower() and first_word.islower()
    if not is_lowercase or last.text[-1] == ".":
        return False
    return not (starts_with_contact_detail(line.text) or starts_with_date_range(line.text))


def has_edge_date(text: str) -> bool:
    """Return whether text starts or ends with a date range, as an entry line does."""
    return any(
        (found.end or found.is_ongoing or found.span == (0, len(text)))
        and (found.span[0] == 0 or found.span[1] >= len(text) - 1)
        for found in find_date_ranges(text)
    )
