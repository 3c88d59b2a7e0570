"""Groups tokens into runs: the text between the wide gaps of a line."""

from itertools import pairwise
from math import inf
from statistics import median_low

from ats.parsing.pdf.bidi import RTL_LETTER
from ats.parsing.pdf.model import Token
from ats.parsing.text import AMBIGUOUS_BULLET_GLYPHS, BULLET_GLYPHS, LIST_NUMBER_PREFIX
from ats.word_count import UNSPACED_CHARACTER

MARKERS = frozenset(BULLET_GLYPHS + AMBIGUOUS_BULLET_GLYPHS)
MAX_BASELINE_SHIFT_EM = 0.5
MAX_OVERLAP_EM = 0.6
MIN_TAB_GAP_EM = 0.68
MIN_TAB_TO_SPACE_RATIO = 2.3
NEARBY_GAP_COUNT = 20
MAX_WORD_GAP_EM = 0.95
MAX_IDEOGRAPHIC_SPACE_EM = 1.3
MAX_STRETCHED_GAP_EM = 2.5
MAX_GAP_VARIATION = 0.2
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


def list_nearby_spaces(line: list[Token], gaps: list[float], index: int) -> list[float]:
    """Return the widths of the word spaces around the gap after line[index]."""
    start = max(0, index - NEARBY_GAP_COUNT)
    nearby_indices = range(start, min(len(gaps), index + NEARBY_GAP_COUNT))
    return [gaps[i] for i in nearby_indices if i != index and line[i + 1].has_space_before]


def is_stretched_space(line: list[Token], gaps: list[float], index: int) -> bool:
    """Return whether the wide gap after line[index] is justification or letter spacing."""
    before, after = line[index].text, line[index + 1].text
    if gaps[index] > MAX_STRETCHED_GAP_EM * line[index].style.size:
        return False
    # Letter-spaced text has one token for each letter or kerned pair.
    are_letters = len(before + after) <= 3 and before.isalpha() and after.isalpha()
    if are_letters and line[index].has_space_before:
        return True
    spaces = list_nearby_spaces(line, gaps, index)
    equal_count = sum(abs(space / gaps[index] - 1) < MAX_GAP_VARIATION for space in spaces)
    if equal_count > len(spaces) / 2:
        return any(token.text.islower() or RTL_LETTER.match(token.text) for token in line)
    # A glyph midway between two texts is a separator, not the bullet of the second.
    other_index = index + 1 if after in MARKERS else index - 1 if before in MARKERS else -1
    return (
        0 <= other_index < len(gaps)
        and abs(gaps[other_index] / gaps[index] - 1) < MAX_GAP_VARIATION
    )


def is_tab_gap(line: list[Token], gaps: list[float], index: int) -> bool:
    """Return whether a moderate gap is much wider than the word spaces of its line."""
    if not (line[index].text[-1:].isalnum() and line[index + 1].text[:1].isalnum()):
        return False
    spaces = list_nearby_spaces(line, gaps, index)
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


def group_runs(tokens: list[Token]) -> list[list[Token]]:
    """Return the runs row by row."""
    return merge_adjacent_runs(
        [run for line in split_lines(tokens) for run in split_at_wide_gaps(line)]
    )
