"""Judges whether text reads like a person's name, whatever its style and position."""

import re

import regex

from ats.headings import is_known_heading, normalize_words
from ats.keywords.roles import is_role_title
from ats.parsing.vocabulary import DOCUMENT_TITLE, build_pattern, get_words
from ats.word_count import count_words

MAX_NAME_WORD_COUNT = 6
MAX_MONOGRAM_LENGTH = 3
EMAIL_MATCH_SCORE = 2.0
NON_NAME_WORDS = get_words("non_name_words")
PARTICLES = get_words("name_particles")
NAME = regex.compile(r"\[?(?:\p{L}\p{M}*|(?<=.)[ .,'’·・\"“”()\u200c\u200d-]){2,60}\]?")
NAME_LABEL = re.compile(
    rf"{build_pattern('name_labels')}(?: ?[:：] ?|$|(?<=[\u3400-\ud7af]) )", re.IGNORECASE
)
TITLE_PREFIX = re.compile(
    rf"{DOCUMENT_TITLE.pattern}(?: of | de | von |[ :：|–—-]*)"
    rf"|(?:{build_pattern('greetings')}\W+)?{build_pattern('name_introductions')} ",
    re.IGNORECASE,
)
# The comma in "Reid, Maya" is part of the name; the one in "Maya Reid, RN" is not.
SEPARATOR = regex.compile(
    rf" ?[|｜•，]|(?<=\w \S+),| ?(?=（)| [–—·/-]+ | (?=\S*[@/\d]|(?i:{DOCUMENT_TITLE.pattern}))"
)
STATE_SUFFIX = re.compile(r"[a-z], [A-Z]{2}$")  # "Boston, MA"
# What a form prints before the value: a colon, or the script of the name, as in "(한글)".
VALUE_PREFIX = re.compile(r"(?:[:：]|[(（]\w+[)）]) ?")


def count_name_words(name: str) -> int:
    return count_words(" ".join(word for word in name.lower().split() if word not in PARTICLES))


def find_name_span(text: str) -> tuple[int, int] | None:
    """Return the span of a possible name, after any label and before any separator."""
    prefix = TITLE_PREFIX.match(text) or NAME_LABEL.match(text) or VALUE_PREFIX.match(text)
    start = prefix.end() if prefix and not NAME_LABEL.fullmatch(text) else 0
    separator = SEPARATOR.search(text, start)
    end = separator.start() if separator else len(text)
    name = text[start:end]
    if count_name_words(name) > MAX_NAME_WORD_COUNT or not NAME.fullmatch(name):
        return None
    return None if is_known_heading(name) else (start, end)


def resembles_email(words: list[str], email: str) -> bool:
    """Return whether the mailbox contains one of the words, or has their initials as a part."""
    mailbox = email.partition("@")[0].lower()
    initials = "".join(word[0] for word in words)
    has_initials = len(words) > 1 and initials in normalize_words(mailbox).split()
    return has_initials or any(len(word) > 2 and word in mailbox for word in words)


def score_wording(name: str, email: str) -> float:
    words = normalize_words(name).split()
    return (
        EMAIL_MATCH_SCORE
        * resembles_email([word for word in words if word not in PARTICLES], email)
        - 4.0 * (is_role_title(name) or not NON_NAME_WORDS.isdisjoint(name.lower().split()))
        - 4.0 * (name.isascii() and len("".join(words)) <= MAX_MONOGRAM_LENGTH)
        - 3.0 * bool(STATE_SUFFIX.search(name))
        - 3.0 * (name[0].islower() and not name.islower())
        - 1.0 * sum(word.islower() and word not in PARTICLES for word in name.split())
    )
