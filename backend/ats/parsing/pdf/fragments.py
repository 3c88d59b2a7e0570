"""Converts each run of tokens into a fragment with clean text, a style and a bullet."""

import re

from ats.parsing.model import TextStyle
from ats.parsing.pdf.model import Fragment, Token
from ats.parsing.pdf.runs import MARKERS, group_runs
from ats.parsing.pdf.spacing import join_tokens
from ats.parsing.text import SOFT_HYPHEN, clean_text, split_bullet
from ats.word_count import UNSPACED_CHARACTER

# Fonts map their one hyphen glyph to any of these, or to all three.
HYPHEN_GLYPH = re.compile("-\xad\u2010|[\xad\u2010\u2011]")
DISCRETIONARY_HYPHEN = re.compile(r"\w[\xad\u2010]")


def has_small_caps(tokens: list[Token]) -> bool:
    """Detect simulated small capitals, which are capitals in a smaller font size."""
    first = tokens[0].style
    other = next(token for token in tokens if token.style != first)
    is_inside_word = tokens[0].text.isupper() and not tokens[1].has_space_before
    is_lowercase = other.text.islower() and other.style._replace(size=first.size) == first
    return other.style.size < first.size and (is_inside_word or is_lowercase)


def get_dominant_style(tokens: list[Token]) -> TextStyle:
    """Return the most used style, in the first token's color so that two-tone headings match."""
    lengths: dict[TextStyle, int] = {}
    for token in tokens:
        lengths[token.style] = lengths.get(token.style, 0) + len(token.text)
    if len(lengths) == 1 or has_small_caps(tokens):
        return tokens[0].style
    return max(lengths, key=lengths.__getitem__)._replace(color=tokens[0].style.color)


def measure_first_word(tokens: list[Token]) -> float:
    """Return the width of the text before the first possible line break."""
    right = tokens[0].left
    for index, token in enumerate(tokens):
        if index > 0 and token.has_space_before:
            break
        if match := UNSPACED_CHARACTER.search(token.text):
            return token.left - tokens[0].left + (match.start() / 2 + 2) * token.style.size
        right = token.right
    return right - tokens[0].left


def starts_with_letter_bullet(run: list[Token]) -> bool:
    """Word's second-level bullet is the letter "o" followed by a tab."""
    return (
        run[0].text == "o" and len(run) > 1 and run[1].left - run[0].right > run[1].style.size / 2
    )


def build_fragment(run: list[Token], page_index: int, *, is_rtl: bool) -> Fragment | None:
    has_marker = run[0].text in MARKERS or starts_with_letter_bullet(run)
    start = next((index for index in range(has_marker, len(run)) if run[index].text), None)
    if start is None:
        return None
    tokens = run[start:]
    while not tokens[-1].text:
        tokens.pop()
    raw_text = join_tokens(tokens, is_rtl=is_rtl)
    text = clean_text(HYPHEN_GLYPH.sub("-", raw_text))
    is_bullet, text = (True, text) if has_marker else split_bullet(text)
    if not text.strip("| "):
        return None
    return Fragment(
        text=text[:-1] + SOFT_HYPHEN if DISCRETIONARY_HYPHEN.match(raw_text[-2:]) else text,
        left=tokens[0].left,
        right=tokens[-1].right,
        baseline=tokens[len(tokens) // 2].baseline,
        style=get_dominant_style(tokens),
        first_style=tokens[0].style,
        last_style=tokens[-1].style,
        first_word_width=measure_first_word(tokens),
        page_index=page_index,
        is_bullet=is_bullet,
        marker=run[0] if has_marker else None,
        icon_width=0.0 if run[0].text else round(run[0].right - run[0].left, 1),
    )


def build_fragments(tokens: list[Token], page_index: int, *, is_rtl: bool) -> list[Fragment]:
    fragments = (build_fragment(run, page_index, is_rtl=is_rtl) for run in group_runs(tokens))
    return [fragment for fragment in fragments if fragment]
