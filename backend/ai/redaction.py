"""Removal of contact data from text that is sent to a provider."""

import regex

from ats.contacts import find_emails, find_phone_numbers
from ats.document import Cv, LineKind, SectionKind

# References hold other people's contact data.
WITHHELD_SECTION_KINDS = (SectionKind.CONTACT, SectionKind.REFERENCES)

# Letters that continue a word. In Chinese or Korean, a letter may directly follow a name.
WORD_LETTER = r"[\p{Latin}\p{Cyrillic}\p{Arabic}\p{Devanagari}]"
TOKEN_PATTERN = regex.compile(r"\[contact-[a-z]+\]")
# Tokens are indexed with letters, so that the fact validator finds no figure in them.
DIGITS_TO_LETTERS = str.maketrans("0123456789", "abcdefghij")


class ContactMask:
    """Replaces contact data with tokens in a request, and restores it in the reply."""

    def __init__(self, cv: Cv) -> None:
        self._cv = cv
        self._name_patterns = [
            rf"(?<!{WORD_LETTER})(?i:{regex.escape(line.text.strip())})(?!{WORD_LETTER})"
            for _, line in cv.iterate_lines()
            if line.kind == LineKind.NAME and line.text.strip()
        ]
        self._token_by_value: dict[str, str] = {}

    def mask_text(self, text: str) -> str:
        """Replace e-mail addresses, phone numbers and the name of the CV's owner."""
        values = sorted([*find_emails(text), *find_phone_numbers(text)], key=len, reverse=True)
        patterns = [*map(regex.escape, values), *self._name_patterns]
        if not patterns:
            return text
        return regex.sub("|".join(patterns), lambda match: self._assign_token(match[0]), text)

    def mask_cv(self) -> str:
        """Return the masked text of the CV's sections, except the withheld ones."""
        blocks = [
            "\n".join([section.heading, *(line.text for line in section.items)]).strip()
            for section in self._cv.sections
            if section.kind not in WITHHELD_SECTION_KINDS
        ]
        return self.mask_text("\n\n".join(blocks))

    def restore_text(self, text: str) -> str:
        """Replace each token with its value, and delete tokens that were never assigned."""
        value_by_token = {token: value for value, token in self._token_by_value.items()}
        return TOKEN_PATTERN.sub(lambda match: value_by_token.get(match[0], ""), text).strip()

    def _assign_token(self, value: str) -> str:
        index = str(len(self._token_by_value)).translate(DIGITS_TO_LETTERS)
        return self._token_by_value.setdefault(value, f"[contact-{index}]")


def redact_cv(cv: Cv) -> str:
    """Return the text of cv with neither contact data nor tokens, which a reply could repeat."""
    return TOKEN_PATTERN.sub("", ContactMask(cv).mask_cv())
