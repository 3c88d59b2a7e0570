"""Tokens for right-to-left and Indic scripts, where PDFium's order and spaces are unreliable.

Each glyph cluster becomes a token. Order comes from positions, and spaces from space glyphs.
"""

import re
import unicodedata
from bisect import bisect_left
from collections import defaultdict
from itertools import pairwise
from operator import attrgetter

from ats.parsing.pdf.bidi import RTL_LETTER
from ats.parsing.pdf.characters import CharacterReader
from ats.parsing.pdf.model import Box, Token
from ats.parsing.pdf.words import translate_symbols

COMPLEX_SCRIPT = re.compile(r"[\u0590-\u0dff\ufb1d-\ufdff\ufe70-\ufefc]")
MAX_CLUSTER_GAP_EM = 1.5
MAX_MARK_OFFSET_EM = 0.7
MIN_SPACE_WIDTH_EM = 0.17


def get_center(token: Token) -> float:
    return (token.left + token.right) / 2


def is_mark(token: Token) -> bool:
    return bool(token.text) and unicodedata.category(token.text[0]) == "Mn"


def read_cluster(reader: CharacterReader, indices: list[int], origin: tuple[float, float]) -> Token:
    extents = {index: reader.get_extent(index) for index in indices}
    if len(indices) > 1 and any(RTL_LETTER.match(reader.text[index]) for index in indices):
        indices = sorted(indices, key=lambda index: -extents[index][1])
    text_object = reader.get_object(indices[0])
    text = translate_symbols("".join(reader.text[index] for index in indices), text_object)
    left = min(extent[0] for extent in extents.values())
    right = max(extent[1] for extent in extents.values())
    token = Token(text, left, right, origin[1], text_object.style, text_object.is_painted, False)
    if is_mark(token):
        token.left = token.right = get_center(token)
    elif left < origin[0] < right:
        token.left = origin[0]
    return token


def read_glyphs(reader: CharacterReader) -> tuple[list[Token], list[Box]]:
    """Return the clusters, not mirrored, and the space glyphs that the text page retains."""
    indices_by_origin = defaultdict(list)
    spaces = []
    frame = reader.frame
    for index, character in enumerate(reader.text):
        if not character.isspace():
            indices_by_origin[reader.get_origin(index)].append(index)
        elif character not in "\r\n":
            left, right = reader.get_extent(index)
            if right > left:  # The spaces that PDFium infers have no width.
                x = frame.width - (left + right) / 2 if frame.is_rtl else (left + right) / 2
                y = reader.get_origin(index)[1]
                spaces.append(Box(x, y, x, y))
    clusters = [read_cluster(reader, group, origin) for origin, group in indices_by_origin.items()]
    return clusters, spaces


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


def group_lines(clusters: list[Token]) -> list[list[Token]]:
    """Merge each run of raised or lowered marks into its line, whose own clusters come first."""
    lines: dict[Box, list[Token]] = {}
    for run in sorted(split_at_gaps(clusters), key=len, reverse=True):
        x, y = get_center(run[len(run) // 2]), run[0].baseline
        boxes = [box for box in lines if box.top <= y <= box.bottom and box.left <= x <= box.right]
        if boxes:
            lines[min(boxes, key=lambda box: abs(box.top + box.bottom - 2 * y))].extend(run)
        else:
            margin = MAX_MARK_OFFSET_EM * run[0].style.size
            lines[Box(run[0].left - margin, y - margin, run[-1].right + margin, y + margin)] = run
    return list(lines.values())


def is_duplicate(cluster: Token, other: Token, baseline: float) -> bool:
    """Fonts that draw a letter's dots as a separate glyph map both glyphs to the letter."""
    if cluster is other or cluster.text not in other.text:
        return False
    overlap = min(cluster.right, other.right) - max(cluster.left, other.left)
    width, other_width = cluster.right - cluster.left, other.right - other.left
    rank = (abs(cluster.baseline - baseline), -width)
    other_rank = (abs(other.baseline - baseline), -other_width)
    return overlap > min(width, other_width) / 2 and rank > other_rank


def merge_marks(line: list[Token]) -> list[Token]:
    """Return the base clusters of line from left to right, each with its combining marks."""
    baseline = line[0].baseline
    clusters = sorted(line, key=attrgetter("left"))
    bases: list[Token] = []
    for index, cluster in enumerate(clusters):
        neighbors = clusters[max(0, index - 3) : index + 4]
        if any(is_duplicate(cluster, other, baseline) for other in neighbors):
            continue
        if bases and is_mark(cluster):
            bases[-1].text += cluster.text
        else:
            bases.append(cluster)
    for base in bases:
        base.baseline = baseline
    return bases


def mark_spaces(line: list[Token], spaces: list[Box]) -> None:
    size, baseline = line[0].style.size, line[0].baseline
    line[0].has_space_before = True
    # TeX writes no space glyphs. Elsewhere a cluster's box may omit its vowel sign.
    min_gap = size * (0.7 if spaces else MIN_SPACE_WIDTH_EM)
    for previous, cluster in pairwise(line):
        cluster.has_space_before = cluster.left - previous.right > min_gap
    centers = [get_center(cluster) for cluster in line]
    start = bisect_left(spaces, baseline - size / 3, key=attrgetter("top"))
    end = bisect_left(spaces, baseline + size / 3, key=attrgetter("top"))
    for space in spaces[start:end]:
        index = bisect_left(centers, space.left)
        if index < len(line):
            line[index].has_space_before = True


def read_clusters(reader: CharacterReader, space_objects: list[Box]) -> list[Token]:
    """Return the glyph clusters of a page, line by line, in the direction of the document."""
    clusters, spaces = read_glyphs(reader)
    spaces = sorted(spaces + space_objects, key=attrgetter("top"))
    lines = [merge_marks(line) for line in group_lines(clusters)]
    width = reader.frame.width
    for line in lines:
        if reader.frame.is_rtl:
            line.reverse()
            for cluster in line:
                cluster.left, cluster.right = width - cluster.right, width - cluster.left
        mark_spaces(line, spaces)
    lines.sort(key=lambda line: (round(line[0].baseline), line[0].left))
    return [cluster for line in lines for cluster in line]
