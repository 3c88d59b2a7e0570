"""Finds the candidate's name and makes it a paragraph of its own."""

import re
from dataclasses import replace
from typing import NamedTuple

import regex

from ats.contacts import find_emails
from ats.headings import is_known_heading, normalize_words
from ats.parsing.model import Paragraph
from ats.parsing.structure.appearance import find_body_style
from ats.parsing.structure.name_fields import join_name_fields
from ats.parsing.vocabulary import DOCUMENT_TITLE, build_pattern, get_words
from ats.word_count import count_words

MAX_NAME_WORD_COUNT = 6
MAX_MONOGRAM_LENGTH = 3
MAX_LINE_LENGTH = 160
MIN_NAME_SCORE = 1.0
EMAIL_MATCH_SCORE = 2.0
NON_NAME_WORDS = get_words("non_name_words")
NAME = regex.compile(r"\[?(?:\p{L}\p{M}*|(?<=.)[ .,'’·・\"“”()\u200c\u200d-]){2,60}\]?")
NAME_LABEL = re.compile(
    rf"{build_pattern('name_labels')}(?: ?[:：] ?|$|(?<=[\u3400-\ud7af]) )", re.IGNORECASE
)
TITLE_PREFIX = re.compile(
    rf"{DOCUMENT_TITLE.pattern}(?: of | de | von |[ :：|–—-]*)"
    rf"|(?:{build_pattern('greetings')}\W+)?{build_pattern('name_introductions')} ",
    re.IGNORECASE,
)
# The comma in "Reid, Maya" is part of the name; the one in "Maya Reid, RN" is not.
SEPARATOR = regex.compile(
    rf" ?[|｜•，]|(?<=\w \S+),| ?(?=（)| [–—·/-]+ | (?=\S*[@/\d]|(?i:{DOCUMENT_TITLE.pattern}))"
)
# What a form prints before the value: a colon, or the script of the name, as in "(한글)".
VALUE_PREFIX = re.compile(r"(?:[:：]|[(（]\w+[)）]) ?")
EDGE_PUNCTUATION = " |｜•,，–—·/-:："


class Candidate(NamedTuple):
    score: float
    paragraph_index: int
    span: tuple[int, int]


def find_name_span(text: str) -> tuple[int, int] | None:
    """Return the span of a possible name, after any label and before any separator."""
    prefix = TITLE_PREFIX.match(text) or NAME_LABEL.match(text) or VALUE_PREFIX.match(text)
    start = prefix.end() if prefix and not NAME_LABEL.fullmatch(text) else 0
    separator = SEPARATOR.search(text, start)
    end = separator.start() if separator else len(text)
    name = text[start:end]
    if count_words(name) > MAX_NAME_WORD_COUNT or not NAME.fullmatch(name):
        return None
    return None if is_known_heading(name) else (start, end)


def score_wording(name: str, email: str) -> float:
    words = normalize_words(name).split()
    mailbox = email.partition("@")[0].lower()
    return (
        EMAIL_MATCH_SCORE * any(len(word) > 2 and word in mailbox for word in words)
        - 4.0 * any(word in NON_NAME_WORDS for word in name.lower().split())
        - 4.0 * (name.isascii() and len("".join(words)) <= MAX_MONOGRAM_LENGTH)
        - 3.0 * (name[0].islower() and not name.islower())
        - 1.0 * sum(len(word) > 3 and word.islower() for word in name.split())
    )


def has_name_label(paragraphs: list[Paragraph], index: int) -> bool:
    preceding = [item.text for item in paragraphs[max(0, index - 2) : index] if item.text != ":"]
    is_after_label = any(NAME_LABEL.fullmatch(text) for text in preceding[-1:])
    label = NAME_LABEL.match(paragraphs[index].text)
    return is_after_label or (label is not None and label.end() < len(label.string))


def score_appearance(paragraph: Paragraph, body_size: float) -> float:
    """Return 1 point for each 25% of extra size, up to 5, adjusted for weight and a bullet."""
    size_score = min(5.0, 4 * (paragraph.style.size / body_size - 1))
    return size_score + 0.5 * paragraph.style.is_bold - 2.0 * paragraph.is_bullet


def score_position(paragraphs: list[Paragraph], index: int, heading_count: int) -> float:
    """heading_count is the number of headings from the top of the column to this line."""
    label_score = 5.0 * (heading_count < 2 and has_name_label(paragraphs, index))
    if heading_count > 0:
        return label_score - 2.0
    has_title = index > 0 and DOCUMENT_TITLE.fullmatch(paragraphs[0].text) is not None
    return label_score + 4 / (2 + index - has_title)


def find_best_candidate(
    paragraphs: list[Paragraph], headings: set[Paragraph], body_size: float
) -> Candidate:
    email = next((found for item in paragraphs for found in find_emails(item.text)), "")
    candidates = [Candidate(0.0, 0, (0, 0))]
    heading_count = 0
    for index, paragraph in enumerate(paragraphs):
        is_heading = paragraph in headings and index > 0  # A name on top can look like a heading.
        heading_count = is_heading + (0 if paragraph.starts_column else heading_count)
        score = score_appearance(paragraph, body_size) - 2.0 * is_heading
        score += score_position(paragraphs, index, heading_count)
        is_viable = (
            score + EMAIL_MATCH_SCORE > MIN_NAME_SCORE and len(paragraph.text) <= MAX_LINE_LENGTH
        )
        if is_viable and (span := find_name_span(paragraph.text)):
            score += score_wording(paragraph.text[span[0] : span[1]], email)
            candidates.append(Candidate(score, index, span))
    return max(candidates, key=lambda candidate: candidate.score)


def is_two_line_name(upper: Paragraph, lower: Paragraph, body_size: float) -> bool:
    text = f"{upper.text} {lower.text}"
    is_equally_large = abs(upper.style.size / lower.style.size - 1) < 0.05
    is_given_name = upper.text[0].isupper() and " " not in upper.text
    is_continuation = lower.continues_row or (is_given_name and upper.style == lower.style)
    return (
        min(upper.style.size, lower.style.size) > (1.2 if is_continuation else 1.5) * body_size
        and (is_equally_large or (count_words(text) == 2 and not lower.has_rule))
        and count_words(text) <= 4
        and find_name_span(text) == (0, len(text))
        and score_wording(text, "") > -3
        and upper.text != "".join(word[0] for word in lower.text.split())  # A monogram.
        and not any(is_known_heading(line.text) for line in (upper, lower))
        and not DOCUMENT_TITLE.search(text)
    )


def split_at_name(
    paragraphs: list[Paragraph], candidate: Candidate, body_size: float
) -> tuple[list[Paragraph], Paragraph]:
    """Return paragraphs with the name as exactly one element, and that element."""
    _, index, (start, end) = candidate
    for first in (index, index - 1):
        pair = paragraphs[max(0, first) : first + 2]
        if len(pair) == 2 and is_two_line_name(pair[0], pair[1], body_size):
            name = replace(pair[0], text=f"{pair[0].text} {pair[1].text}")
            return [*paragraphs[:first], name, *paragraphs[first + 2 :]], name
    source = paragraphs[index]
    name = replace(source, text=source.text[start:end].strip())
    before, after = (
        replace(source, text=text.strip(EDGE_PUNCTUATION))
        for text in (source.text[:start], source.text[end:])
    )
    parts = [part for part in (before, name, after) if part.text]
    return [*paragraphs[:index], *parts, *paragraphs[index + 1 :]], name


def isolate_name(
    body: list[Paragraph], margins: list[Paragraph], headings: set[Paragraph]
) -> tuple[list[Paragraph], list[Paragraph], Paragraph | None]:
    """Return body, margins and the name, which is an element of one of them."""
    if joined := join_name_fields(body):
        return joined[0], margins, joined[1]
    body_size = find_body_style(body + margins).size
    in_body = find_best_candidate(body, headings, body_size)
    in_margins = find_best_candidate(margins, headings, body_size)
    if max(in_body.score, in_margins.score) < MIN_NAME_SCORE:
        return body, margins, None
    if in_body.score >= in_margins.score:
        body, name = split_at_name(body, in_body, body_size)
    else:
        margins, name = split_at_name(margins, in_margins, body_size)
    return body, margins, name
