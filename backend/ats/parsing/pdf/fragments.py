"""Groups tokens into fragments: the runs of text between the wide gaps of a line."""

import re
from itertools import pairwise
from math import inf
from statistics import median_low

from ats.parsing.model import TextStyle
from ats.parsing.pdf.model import Fragment, Token
from ats.parsing.pdf.spacing import join_tokens
from ats.parsing.text import (
    AMBIGUOUS_BULLET_GLYPHS,
    BULLET_GLYPHS,
    LIST_NUMBER_PREFIX,
    SOFT_HYPHEN,
    UNSPACED_CHARACTER,
    clean_text,
    split_bullet,
)

# Fonts map their one hyphen glyph to any of these, or to all three.
HYPHEN_GLYPH = re.compile("-\xad\u2010|[\xad\u2010\u2011]")
DISCRETIONARY_HYPHEN = re.compile(r"\w[\xad\u2010]")
MARKERS = frozenset(BULLET_GLYPHS + AMBIGUOUS_BULLET_GLYPHS)
MAX_BASELINE_SHIFT_EM = 0.5
MAX_OVERLAP_EM = 0.6
MIN_TAB_GAP_EM = 0.68
MIN_TAB_TO_SPACE_RATIO = 2.3
NEARBY_GAP_COUNT = 20
MAX_WORD_GAP_EM = 0.95
MAX_IDEOGRAPHIC_SPACE_EM = 1.3
MAX_STRETCHED_GAP_EM = 2.5
MAX_MARKER_GAP_EM = 3.5


def split_lines(tokens: list[Token]) -> list[list[Token]]:
    """Split tokens, which are in content order, wherever the text leaves its line."""
    lines = [[token] for token in tokens[:1]]
    for previous, token in pairwise(tokens):
        size = max(token.style.size, previous.style.size)
        if (
            abs(token.baseline - previous.baseline) < MAX_BASELINE_SHIFT_EM * size
            and token.left > previous.right - MAX_OVERLAP_EM * size
        ):
            lines[-1].append(token)
        else:
            lines.append([token])
    return lines


def is_stretched_space(line: list[Token], gaps: list[float], index: int) -> bool:
    """Return whether the wide gap after line[index] is justification or letter spacing."""
    before, after = line[index].text, line[index + 1].text
    if gaps[index] > MAX_STRETCHED_GAP_EM * line[index].style.size:
        return False
    if len(before) == len(after) == 1 and (before + after).isalpha():
        return line[index].has_space_before
    if 1 < len(gaps) < NEARBY_GAP_COUNT and max(gaps) - min(gaps) < 0.1 * gaps[index]:
        return any(token.text.islower() for token in line)
    # A glyph midway between two texts is a separator, not the bullet of the second.
    other_index = index + 1 if after in MARKERS else index - 1 if before in MARKERS else -1
    return 0 <= other_index < len(gaps) and abs(gaps[other_index] / gaps[index] - 1) < 0.2


def is_tab_gap(line: list[Token], gaps: list[float], index: int) -> bool:
    """Return whether a moderate gap is much wider than the word spaces of its line."""
    if not (line[index].text[-1:].isalnum() and line[index + 1].text[:1].isalnum()):
        return False
    start = max(0, index - NEARBY_GAP_COUNT)
    nearby_indices = range(start, min(len(gaps), index + NEARBY_GAP_COUNT))
    spaces = [gaps[i] for i in nearby_indices if i != index and line[i + 1].has_space_before]
    return not spaces or gaps[index] > MIN_TAB_TO_SPACE_RATIO * median_low(spaces)


def is_cell_gap(line: list[Token], gaps: list[float], index: int) -> bool:
    before, after = line[index], line[index + 1]
    gap = gaps[index] / min(before.style.size if before.text else inf, after.style.size)
    if gap < MIN_TAB_GAP_EM:
        return False
    is_cjk = UNSPACED_CHARACTER.search(before.text[-1:] + after.text[:1])
    if is_cjk and gap < MAX_IDEOGRAPHIC_SPACE_EM and before.style == after.style:
        return False
    is_wide = gap > MAX_WORD_GAP_EM or is_tab_gap(line, gaps, index)
    return is_wide and not is_stretched_space(line, gaps, index)


def split_at_wide_gaps(line: list[Token]) -> list[list[Token]]:
    gaps = [token.left - previous.right for previous, token in pairwise(line)]
    min_gap = MIN_TAB_GAP_EM * min(line[0].style.size, line[-1].style.size)
    starts = [i + 1 for i, gap in enumerate(gaps) if gap > min_gap and is_cell_gap(line, gaps, i)]
    return [line[start:end] for start, end in pairwise([0, *starts, len(line)])]


def is_marker(run: list[Token]) -> bool:
    text = run[0].text
    return len(run) == 1 and (
        text in MARKERS or text in ("", "o") or LIST_NUMBER_PREFIX.fullmatch(text + " ") is not None
    )


def is_adjacent(run: list[Token], next_run: list[Token]) -> bool:
    size = next_run[0].style.size
    gap = (next_run[0].left - run[-1].right) / size
    if is_marker(run):
        return -MAX_OVERLAP_EM < gap < MAX_MARKER_GAP_EM
    return -0.1 < gap < 0.5 and abs(run[-1].baseline - next_run[0].baseline) < 0.1 * size


def merge_adjacent_runs(runs: list[list[Token]]) -> list[list[Token]]:
    """Join a list marker to its text, and the parts of a line that were painted out of order."""
    rows: list[list[list[Token]]] = []
    for run in sorted(runs, key=lambda run: run[-1].baseline):
        if rows and run[-1].baseline - rows[-1][-1][-1].baseline < 0.3 * run[-1].style.size:
            rows[-1].append(run)
        else:
            rows.append([run])
    merged_runs = []
    for row in rows:
        row.sort(key=lambda run: run[0].left)
        merged_runs.append(row[0])
        for run in row[1:]:
            if is_adjacent(merged_runs[-1], run):
                gap = run[0].left - merged_runs[-1][-1].right
                run[0].has_space_before = gap > 0.1 * run[0].style.size
                merged_runs[-1].extend(run)
            else:
                merged_runs.append(run)
    return merged_runs


def get_dominant_style(tokens: list[Token]) -> TextStyle:
    """Return the most used style, in the first token's color so that two-tone headings match."""
    lengths: dict[TextStyle, int] = {}
    for token in tokens:
        lengths[token.style] = lengths.get(token.style, 0) + len(token.text)
    if len(lengths) == 1:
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
    runs = [run for line in split_lines(tokens) for run in split_at_wide_gaps(line)]
    fragments = (
        build_fragment(run, page_index, is_rtl=is_rtl) for run in merge_adjacent_runs(runs)
    )
    return [fragment for fragment in fragments if fragment]
