"""Joins the tokens of one fragment into text in logical order."""

import re
import unicodedata
from itertools import pairwise
from statistics import median_low

from ats.parsing.pdf.bidi import RTL_LETTER, reorder_ltr_line, reorder_rtl_line
from ats.parsing.pdf.clusters import COMPLEX_SCRIPT
from ats.parsing.pdf.model import Token

MIN_TRACKING_EM = 0.03
MIN_WORD_SPACE_EM = 0.14
MIN_TRACKED_LETTER_COUNT = 3
MIN_SINGLE_LETTER_SHARE = 0.75
# TeX's default font encoding prints an accent as a separate glyph before its letter.
COMBINING_ACCENTS = {"´": "\u0301", "¨": "\u0308", "ˆ": "\u0302", "˜": "\u0303", "¸": "\u0327"}
ACCENT_AND_LETTER = re.compile(rf"([{''.join(COMBINING_ACCENTS)}])([aeiouıcnAEIOUCN])")
# A Devanagari nasal sign can be drawn to the left of the vowel sign that it follows.
NASAL_AND_VOWEL_SIGN = re.compile(r"([\u0901\u0902])([\u093e-\u094c])")


def measure_tracking(tokens: list[Token]) -> float | None:
    """Return the gap between the letters of letter-spaced text, or None for other text."""
    min_tracking = MIN_TRACKING_EM * tokens[0].style.size
    letter_gaps = [token.letter_gap for token in tokens if len(token.text) > 1]
    if letter_gaps and sum(gap > min_tracking for gap in letter_gaps) <= len(letter_gaps) / 2:
        # Kerning can close the gap in a few pairs of letter-spaced text.
        letter_count = sum(len(token.text) == 1 and token.text.isupper() for token in tokens)
        if letter_count <= MIN_SINGLE_LETTER_SHARE * len(tokens):
            return None
    text = "".join(token.text for token in tokens)
    is_letter = str.isalnum if letter_gaps else str.isalpha
    if sum(map(is_letter, text)) < MIN_TRACKED_LETTER_COUNT or COMPLEX_SCRIPT.search(text):
        return None
    gaps = [token.left - previous.right for previous, token in pairwise(tokens)]
    gaps += [token.letter_gap for token in tokens for _ in token.text[1:]]
    tracking = median_low(gaps)
    return tracking if tracking > min_tracking else None


def list_parts(tokens: list[Token]) -> list[str]:
    """Return the token texts, with a space as a separate element between words."""
    tracking = measure_tracking(tokens) if len(tokens) > 1 else None
    parts = [tokens[0].text or " "]
    for previous, token in pairwise(tokens):
        if token.has_space_before and (
            tracking is None
            or token.left - previous.right > tracking + MIN_WORD_SPACE_EM * token.style.size
        ):
            parts.append(" ")
        parts.append(token.text or " ")
    return parts


def compose_accent(match: re.Match[str]) -> str:
    return unicodedata.normalize("NFC", match[2].replace("ı", "i") + COMBINING_ACCENTS[match[1]])


def join_tokens(tokens: list[Token], *, is_rtl: bool) -> str:
    parts = list_parts(tokens)
    if is_rtl:
        return reorder_rtl_line(parts[::-1])
    text = "".join(parts)
    if text.isascii():
        return text
    if RTL_LETTER.search(text):
        return reorder_ltr_line(parts)
    return ACCENT_AND_LETTER.sub(compose_accent, NASAL_AND_VOWEL_SIGN.sub(r"\2\1", text))
