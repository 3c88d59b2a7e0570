"""Recovers logical order from display order: the inverse of the Unicode bidi algorithm."""

import re

RTL_LETTER = re.compile(r"[\u05d0-\u05f2\u0620-\u064a\u066e-\u06d3\ufb1d-\ufdff\ufe70-\ufefc]")
LATIN_LETTER = re.compile(r"[A-Za-z]")
MIN_RTL_TO_LATIN_RATIO = 0.5

# The patterns match one symbol per cluster: R and L for letters, 0 and 1 for digits, and the
# character itself for anything else. They are written in display order, from left to right.
NUMBER = r"[01]+(?:[.,:/٫٬][01]+)*"
PHONE_NUMBER = r"(?<![01])(?:\(?\+|\(?0)[01](?:[ ()-]{0,2}[01]){7,}(?![01+/.])"
LATIN_PHRASE = r"[01]*L(?:[^R]*[L01])?[+#]*[,،]?"
LTR_RUN = re.compile(
    rf"[01]*L[^R()]*\([^R()]*\)(?:[^R]*[L01])?|{LATIN_PHRASE}|{PHONE_NUMBER}|{NUMBER}"
)
# A Latin line that is laid out from right to left shows its final punctuation on the left.
LTR_LINE = re.compile(r"\+?[01 ][^RL]*L[^R]*|L[^R]*")
RTL_RUN = re.compile(r"R(?:[^L]*R)?")
BRACKET_PAIRS = (("(", ")"), ("[", "]"), ("«", "»"))
BRACKET = re.compile(r"[()\[\]«»]")


def is_rtl_text(text: str) -> bool:
    rtl_count = len(RTL_LETTER.findall(text))
    return rtl_count > 0 and rtl_count > MIN_RTL_TO_LATIN_RATIO * len(LATIN_LETTER.findall(text))


def classify_cluster(cluster: str) -> str:
    character = cluster[0]
    if RTL_LETTER.search(cluster):
        return "R"
    if character.isdecimal():
        return "0" if int(character) == 0 else "1"
    return "L" if character.isalpha() else character


def orient_bracket(match: re.Match[str]) -> str:
    """Choose a bracket by its context, because producers and PDFium may each have mirrored it."""
    opening, closing = next(pair for pair in BRACKET_PAIRS if match[0] in pair)
    before, after = match.string[: match.start()], match.string[match.end() :]
    has_text_before, has_text_after = bool(before[-1:].strip()), after[:1].isalnum()
    if has_text_before != has_text_after:
        return closing if has_text_before else opening
    return closing if (before.count(opening) + before.count(closing)) % 2 else opening


def reorder_rtl_line(clusters: list[str]) -> str:
    """Return the text of a right-to-left line, given its clusters from left to right."""
    symbols = "".join(map(classify_cluster, clusters))
    if LTR_LINE.fullmatch(symbols):
        return BRACKET.sub(orient_bracket, "".join(clusters))
    clusters = clusters.copy()
    for run in LTR_RUN.finditer(symbols):
        clusters[run.start() : run.end()] = reversed(clusters[run.start() : run.end()])
    return BRACKET.sub(orient_bracket, "".join(reversed(clusters)))


def reorder_ltr_line(clusters: list[str]) -> str:
    """Return the text of a left-to-right line, given its clusters from left to right."""
    clusters = clusters.copy()
    for run in reversed(list(RTL_RUN.finditer("".join(map(classify_cluster, clusters))))):
        clusters[run.start() : run.end()] = [reorder_rtl_line(clusters[run.start() : run.end()])]
    return BRACKET.sub(orient_bracket, "".join(clusters))
