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
    MISSING_HEADINGS = auto()
    NONSTANDARD_HEADING = auto()
    UNRECOGNIZED_HEADING = auto()
    MISSING_DATES = auto()
    MIXED_DATE_FORMATS = auto()
    REVERSED_DATES = auto()
    FUTURE_DATE = auto()
    TEMPLATE_TEXT = auto()
    TOO_SHORT = auto()
    TOO_LONG = auto()
    TOO_MANY_PAGES = auto()

    # Keyword fixes
    MISSING_JOB_KEYWORDS = auto()
    MISSING_ROLE_KEYWORDS = auto()
    FEW_SKILLS = auto()

    # Spelling fixes
    MISSPELLED_WORD = auto()
    MORE_MISSPELLED_WORDS = auto()

    # Impact fixes
    NO_ACHIEVEMENTS = auto()
    FEW_ACHIEVEMENTS = auto()
    WEAK_PHRASE = auto()
    MORE_WEAK_PHRASES = auto()
    NO_OPENING_VERB = auto()
    NO_CLOSING_VERB = auto()
    MORE_WITHOUT_VERB = auto()
    NO_RESULT = auto()
    MORE_WITHOUT_RESULT = auto()
    UNFILLED_PLACEHOLDER = auto()
    MORE_UNFILLED_PLACEHOLDERS = auto()
    REPEATED_VERB = auto()
    REPEATED_LINE = auto()
    MORE_REPEATED_LINES = auto()
    LONG_BULLET = auto()
    MORE_LONG_BULLETS = auto()

    # Passed checks
    PASSED_LAYOUT = auto()
    PASSED_READABLE_TEXT = auto()
    PASSED_CONTACT = auto()
    PASSED_SECTIONS = auto()
    PASSED_HEADINGS = auto()
    PASSED_DATES = auto()
    PASSED_LENGTH = auto()
    PASSED_JOB_KEYWORDS = auto()
    PASSED_ROLE_KEYWORDS = auto()
    PASSED_SKILL_COUNT = auto()
    PASSED_SPELLING = auto()
    PASSED_ACTION_VERBS = auto()
    PASSED_RESULTS = auto()
    PASSED_VARIETY = auto()
    PASSED_BULLET_LENGTH = auto()

    # Notices
    LATIN_SPELLING_ONLY = auto()
    UNSUPPORTED_LANGUAGE = auto()
    NO_ROLE = auto()


@dataclass(frozen=True)
class Message:
    key: MessageKey
    # Numbers, or text in the CV's language. No value needs translation.
    params: dict[str, str | int] = field(default_factory=dict)
