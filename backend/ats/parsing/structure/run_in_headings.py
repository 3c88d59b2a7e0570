"""Headings that share a line with their text, as in "SKILLS: Excel, SAP"."""

import re
from collections import Counter
from dataclasses import replace

from ats.document import SectionKind
from ats.headings import classify_heading, is_known_heading
from ats.parsing.model import Paragraph

LABELLED_LINE = re.compile(r"([^:：]{2,30}[:：]) ?(\S.*)")
# Other labels, such as "Languages:", are usually part of the section around them.
RUN_IN_KINDS = frozenset({SectionKind.SUMMARY, SectionKind.EDUCATION, SectionKind.SKILLS})


def split_run_in_headings(
    paragraphs: list[Paragraph], headings: set[Paragraph]
) -> tuple[list[Paragraph], set[Paragraph]]:
    """Split off each uppercase label that is the only mention of a section that the CV lacks."""
    matches = {
        paragraph: match
        for paragraph in paragraphs
        if (match := LABELLED_LINE.match(paragraph.text))
        if match[1].isupper() and is_known_heading(match[1]) and not paragraph.is_bullet
    }
    if not matches:
        return paragraphs, headings
    labels = [match[1] for match in matches.values()] + [heading.text for heading in headings]
    kind_counts = Counter(map(classify_heading, labels))
    unique_kinds = {kind for kind in RUN_IN_KINDS if kind_counts[kind] == 1}
    lines, all_headings = [], set(headings)
    for paragraph in paragraphs:
        match = matches.get(paragraph)
        if match and classify_heading(match[1]) in unique_kinds:
            heading = replace(paragraph, text=match[1])
            all_headings.add(heading)
            lines += [heading, Paragraph(match[2], paragraph.style)]
        else:
            lines.append(paragraph)
    return lines, all_headings
