"""Message keys of a report. The app translates each key in locales/LANGUAGE/fixes.json."""

from dataclasses import dataclass, field
from enum import StrEnum, auto


class MessageKey(StrEnum):
    # Formatting fixes
    LAYOUT_COLUMNS = auto()
    LAYOUT_TABLES = auto()
    LAYOUT_IMAGES = auto()
    LAYOUT_HEADERS_FOOTERS = auto()
    LAYOUT_TEXT_BOXES = auto()
    TINY_TEXT = auto()
    HIDDEN_TEXT = auto()
    UNREADABLE_CHARACTERS = auto()
    MISSING_NAME = auto()
    MISSING_EMAIL = auto()
    MISSING_PHONE = auto()
    MISSING_EXPERIENCE = auto()
    MISSING_EDUCATION = auto()
    MISSING_SKILLS = auto()
    NONSTANDARD_HEADING = auto()
    MIXED_DATE_FORMATS = auto()
    REVERSED_DATES = auto()
    FUTURE_DATE = auto()
    TOO_SHORT = auto()
    TOO_LONG = auto()

    # Keyword fixes
    MISSING_HARD_SKILLS = auto()
    MISSING_SOFT_SKILLS = auto()
    FEW_SKILLS = auto()

    # Spelling fixes
    MISSPELLED_WORD = auto()
    MORE_MISSPELLED_WORDS = auto()

    # Impact fixes
    NO_ACHIEVEMENTS = auto()
    WEAK_PHRASE = auto()
    NO_ACTION_VERB = auto()
    NO_RESULT = auto()
    UNFILLED_PLACEHOLDER = auto()
    REPEATED_VERB = auto()
    LONG_BULLET = auto()

    # Passed checks
    PASSED_LAYOUT = auto()
    PASSED_CONTACT = auto()
    PASSED_SPELLING = auto()

    # Notices
    LATIN_SPELLING_ONLY = auto()
    UNSUPPORTED_LANGUAGE = auto()
    NO_ROLE = auto()


@dataclass(frozen=True)
class Message:
    key: MessageKey
    # Numbers, or text in the CV's language. No value needs translation.
    params: dict[str, str | int] = field(default_factory=dict)
