"""Tokens for right-to-left and Indic scripts, where PDFium's order and spaces are unreliable.

Each glyph cluster becomes a token. Order comes from positions, and spaces from space glyphs.
"""

import re
import unicodedata
from bisect import bisect_left, insort
from itertools import pairwise
from operator import itemgetter
from typing import NamedTuple

from ats.parsing.limits import MAX_FRAGMENTS_PER_PAGE, check_content_size
from ats.parsing.pdf.characters import CharacterReader
from ats.parsing.pdf.glyphs import Point, read_glyphs
from ats.parsing.pdf.model import PositionedObject, Token
from ats.parsing.pdf.words import MIN_SPACE_WIDTH_EM

COMPLEX_SCRIPT = re.compile(r"[\u0590-\u0dff\ufb1d-\ufdff\ufe70-\ufefc]")
VOWEL_SIGN_I = "\u093f"
VIRAMA = "\u094d"
MAX_CLUSTER_GAP_EM = 1.5
MAX_MARK_OFFSET_EM = 0.7
MAX_LETTER_GAP_EM = 0.35


class Line(NamedTuple):
    baseline: float
    left: float
    right: float
    clusters: list[Token]

    def contains(self, x: float, y: float) -> bool:
        margin = MAX_MARK_OFFSET_EM * self.clusters[0].style.size
        return abs(y - self.baseline) < margin and self.left - margin < x < self.right + margin


def get_center(token: Token) -> float:
    return (token.left + token.right) / 2


def is_mark(token: Token) -> bool:
    return bool(token.text) and unicodedata.category(token.text[0]) == "Mn"


def get_sort_position(token: Token) -> float:
    """Return an x that sorts a mark after its base, and ignores a letter's overhanging tail."""
    return get_center(token) if is_mark(token) else token.left + (token.right - token.left) / 4


def split_at_gaps(clusters: list[Token]) -> list[list[Token]]:
    """Return the runs of nearby clusters that have exactly the same baseline."""
    runs: list[list[Token]] = []
    for cluster in sorted(clusters, key=lambda token: (round(token.baseline, 1), token.left)):
        if (
            runs
            and abs(cluster.baseline - runs[-1][-1].baseline) < 0.1
            and abs(cluster.left - runs[-1][-1].right) < MAX_CLUSTER_GAP_EM * cluster.style.size
        ):
            runs[-1].append(cluster)
        else:
            runs.append([cluster])
    return runs


def measure_ink_width(run: list[Token]) -> float:
    return sum(token.right - token.left for token in run)


def group_lines(clusters: list[Token]) -> list[list[Token]]:
    """Merge each run of raised or lowered marks into its line, whose own clusters come first."""
    lines: list[Line] = []  # Sorted by baseline.
    for run in sorted(split_at_gaps(clusters), key=measure_ink_width, reverse=True):
        x, y = get_center(run[len(run) // 2]), run[0].baseline
        margin = MAX_MARK_OFFSET_EM * run[0].style.size
        start, end = (
            bisect_left(lines, edge, key=itemgetter(0)) for edge in (y - margin, y + margin)
        )
        nearby = [line for line in lines[start:end] if line.contains(x, y)]
        if nearby:
            min(nearby, key=lambda line: abs(line.baseline - y)).clusters.extend(run)
        else:
            insort(lines, Line(y, run[0].left, run[-1].right, run), key=itemgetter(0))
            check_content_size(len(lines), MAX_FRAGMENTS_PER_PAGE)
    return [line.clusters for line in lines]


def is_duplicate(cluster: Token, other: Token, baseline: float) -> bool:
    """Fonts that draw a letter's dots as a separate glyph map both glyphs to the letter."""
    overlap = min(cluster.right, other.right) - max(cluster.left, other.left)
    width, other_width = cluster.right - cluster.left, other.right - other.left
    rank = (abs(cluster.baseline - baseline), -width)
    other_rank = (abs(other.baseline - baseline), -other_width)
    return overlap > min(width, other_width) / 2 and rank > other_rank


def attach_vowel_sign(consonants: str) -> str:
    """Devanagari draws this sign before its consonants, but encodes it after the last one."""
    is_complete = not consonants.endswith(VIRAMA)
    return consonants + VOWEL_SIGN_I if is_complete else VOWEL_SIGN_I + consonants


def merge_marks(line: list[Token]) -> list[Token]:
    """Return the base clusters of line from left to right, each with its combining marks."""
    baseline = line[0].baseline
    clusters = sorted(line, key=get_sort_position)
    bases: list[Token] = []
    for index, cluster in enumerate(clusters):
        neighbors = clusters[max(0, index - 3) : index + 4]
        copies = [
            other for other in neighbors if cluster.text in other.text and other is not cluster
        ]
        if copies and any(is_duplicate(cluster, other, baseline) for other in copies):
            continue
        if bases and is_mark(cluster):
            bases[-1].text += cluster.text
        elif bases and bases[-1].text.startswith(VOWEL_SIGN_I):
            bases[-1].text = attach_vowel_sign(bases[-1].text[1:] + cluster.text)
            bases[-1].right = cluster.right
        else:
            bases.append(cluster)
    for base in bases:
        base.baseline = baseline
    return bases


def mark_spaces(line: list[Token], spaces: list[Point]) -> None:
    """Set has_space_before from spaces, which is sorted by y. TeX writes gaps instead."""
    size, baseline = line[0].style.size, line[0].baseline
    line[0].has_space_before = True
    min_gap = size * (MAX_LETTER_GAP_EM if spaces else MIN_SPACE_WIDTH_EM)
    for previous, cluster in pairwise(line):
        cluster.has_space_before = cluster.left - previous.right > min_gap
    centers = [get_center(cluster) for cluster in line]
    start = bisect_left(spaces, baseline - size / 3, key=itemgetter(1))
    end = bisect_left(spaces, baseline + size / 3, key=itemgetter(1))
    for x, _ in spaces[start:end]:
        index = bisect_left(centers, x)
        if index < len(line):
            line[index].has_space_before = True


def read_clusters(reader: CharacterReader, text_objects: list[PositionedObject]) -> list[Token]:
    """Return the glyph clusters of a page, line by line, in the direction of the document."""
    clusters, spaces = read_glyphs(reader, text_objects)
    lines = [merge_marks(line) for line in group_lines(clusters)]
    width, is_rtl = reader.frame.width, reader.frame.is_rtl
    spaces = sorted(((width - x if is_rtl else x, y) for x, y in spaces), key=itemgetter(1))
    for line in lines:
        if is_rtl:
            line.reverse()
            for cluster in line:
                cluster.left, cluster.right = width - cluster.right, width - cluster.left
        mark_spaces(line, spaces)
    lines.sort(key=lambda line: (line[0].baseline // 1, line[0].left))
    return [cluster for line in lines for cluster in line]
