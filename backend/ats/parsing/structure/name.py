"""Finds the candidate's name and makes it a paragraph of its own."""

from dataclasses import replace
from typing import NamedTuple

from ats.contacts import find_emails
from ats.document import SectionKind
from ats.headings import classify_heading, is_known_heading
from ats.parsing.model import Paragraph
from ats.parsing.structure.appearance import find_body_style
from ats.parsing.structure.contact import has_date_range
from ats.parsing.structure.name_fields import join_name_fields
from ats.parsing.structure.name_wording import (
    EMAIL_MATCH_SCORE,
    NAME_LABEL,
    count_name_words,
    find_name_span,
    score_wording,
)
from ats.parsing.vocabulary import DOCUMENT_TITLE
from ats.word_count import count_words

MAX_NAME_LINE_COUNT = 4
MAX_LINE_LENGTH = 160
MIN_NAME_SCORE = 1.0
EDGE_PUNCTUATION = " |｜•,，–—·/-:："


class Candidate(NamedTuple):
    score: float
    paragraph_index: int
    span: tuple[int, int]


def has_name_label(paragraphs: list[Paragraph], index: int) -> bool:
    preceding = [item.text for item in paragraphs[max(0, index - 2) : index] if item.text != ":"]
    is_after_label = any(NAME_LABEL.fullmatch(text) for text in preceding[-1:])
    label = NAME_LABEL.match(paragraphs[index].text)
    return is_after_label or (label is not None and label.end() < len(label.string))


def score_appearance(paragraph: Paragraph, body_size: float) -> float:
    """Return 1 point for each 25% of extra size, up to 5, adjusted for weight and a bullet."""
    size_score = min(5.0, 4 * (paragraph.style.size / body_size - 1))
    return size_score + 0.5 * paragraph.style.is_bold - 2.0 * paragraph.is_bullet


def opens_contact_section(paragraphs: list[Paragraph], index: int) -> bool:
    heading = paragraphs[index - 1].text
    return (
        index < 3 and is_known_heading(heading) and classify_heading(heading) is SectionKind.CONTACT
    )


def score_position(paragraphs: list[Paragraph], index: int, heading_count: int) -> float:
    """heading_count is the number of headings from the top of the column to this line."""
    label_score = 5.0 * (heading_count < 2 and has_name_label(paragraphs, index))
    if heading_count == 1 and opens_contact_section(paragraphs, index):
        return label_score + MIN_NAME_SCORE
    if heading_count > 0:
        return label_score - 2.0
    has_title = index > 0 and DOCUMENT_TITLE.fullmatch(paragraphs[0].text) is not None
    return label_score + max(4 / (2 + index - has_title), 1.5 * paragraphs[index].starts_column)


def is_repeated_field(text: str, others: list[Paragraph]) -> bool:
    """Return whether text recurs near a date range, as a job title or a town does."""
    text = text.casefold()
    return any(
        any(has_date_range(item.text) for item in others[max(0, index - 2) : index + 3])
        for index, other in enumerate(others)
        if text in other.text.casefold()
    )


def find_best_candidate(
    paragraphs: list[Paragraph], headings: set[Paragraph], body_size: float
) -> Candidate:
    email = next((found for item in paragraphs for found in find_emails(item.text)), "")
    best = Candidate(0.0, 0, (0, 0))
    heading_count = 0
    for index, paragraph in enumerate(paragraphs):
        is_heading = paragraph in headings and index > 0  # A name on top can look like a heading.
        heading_count = is_heading + (0 if paragraph.starts_column else heading_count)
        score = score_appearance(paragraph, body_size) - 2.0 * is_heading
        score += score_position(paragraphs, index, heading_count)
        min_score = max(MIN_NAME_SCORE, best.score)
        is_viable = score + EMAIL_MATCH_SCORE > min_score and len(paragraph.text) <= MAX_LINE_LENGTH
        if is_viable and (span := find_name_span(paragraph.text)):
            name = paragraph.text[span[0] : span[1]]
            score += score_wording(name, email)
            if score > min_score and is_repeated_field(name, paragraphs[index + 1 :]):
                score = max(MIN_NAME_SCORE, score / 2)
            if score > best.score:
                best = Candidate(score, index, span)
    return best


def continues_name(upper: Paragraph, lower: Paragraph, body_size: float) -> bool:
    text = join_name_lines([upper, lower])
    is_equally_large = abs(upper.style.size / lower.style.size - 1) < 0.05
    is_given_name = upper.text[0].isupper() and " " not in upper.text
    is_continuation = lower.continues_row or (is_given_name and upper.style == lower.style)
    return (
        min(upper.style.size, lower.style.size) > (1.2 if is_continuation else 1.5) * body_size
        and (is_equally_large or (count_words(text) == 2 and not lower.has_rule))
        and count_name_words(text) <= 4
        and find_name_span(text) == (0, len(text))
        and score_wording(text, "") > -3
        and upper.text != "".join(word[0] for word in lower.text.split())  # A monogram.
        and not any(is_known_heading(line.text) for line in (upper, lower))
        and not DOCUMENT_TITLE.search(text)
    )


def join_name_lines(lines: list[Paragraph]) -> str:
    return " ".join(line.text for line in lines).replace("- ", "-")


def find_name_lines(paragraphs: list[Paragraph], index: int, body_size: float) -> slice:
    """Return the lines of a name that includes paragraphs[index]. A narrow column wraps it."""
    start, stop = index, index + 1
    while stop - start < MAX_NAME_LINE_COUNT:
        text = join_name_lines(paragraphs[start:stop])
        name = replace(paragraphs[start], text=text)
        if stop < len(paragraphs) and continues_name(name, paragraphs[stop], body_size):
            stop += 1
        elif start > 0 and continues_name(paragraphs[start - 1], name, body_size):
            start -= 1
        else:
            break
    return slice(start, stop)


def split_at_name(
    paragraphs: list[Paragraph], candidate: Candidate, body_size: float
) -> tuple[list[Paragraph], Paragraph]:
    """Return paragraphs with the name as exactly one element, and that element."""
    _, index, (start, end) = candidate
    lines = find_name_lines(paragraphs, index, body_size)
    if len(paragraphs[lines]) > 1:
        name = replace(paragraphs[lines.start], text=join_name_lines(paragraphs[lines]))
        return [*paragraphs[: lines.start], name, *paragraphs[lines.stop :]], name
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
