from itertools import count

from ats.document import CvLine, CvSection, LineKind, SectionKind
from ats.headings import classify_heading, is_known_heading
from ats.parsing.model import ExtractedDocument, Paragraph
from ats.parsing.structure.appearance import find_body_style
from ats.parsing.structure.contact import (
    collect_contact_details,
    has_date_range,
    has_email_or_phone,
)
from ats.parsing.structure.drafts import (
    SectionDraft,
    find_headings,
    join_padded_labels,
    join_rows,
    split_sections,
)
from ats.parsing.structure.line_kinds import classify_lines
from ats.parsing.structure.links import expand_contact_links
from ats.parsing.structure.name import isolate_name
from ats.parsing.structure.run_in_headings import split_run_in_headings
from ats.parsing.structure.signature import find_signature
from ats.parsing.vocabulary import DOCUMENT_TITLE


def find_headline(following: list[Paragraph], headings: set[Paragraph]) -> set[Paragraph]:
    """Return the job title under the name if it is styled as a heading, given the next lines."""
    if len(following) < 2 or is_known_heading(following[0].text):
        return set()
    is_above_details = any(has_email_or_phone(paragraph.text) for paragraph in following[1:3])
    is_unrecognized = classify_heading(following[0].text) is not SectionKind.CONTACT
    is_headline = following[1] in headings or (is_above_details and is_unrecognized)
    return {following[0]} if is_headline else set()


def find_greeting(preceding: list[Paragraph], name: Paragraph) -> set[Paragraph]:
    """Return the lines before the name, such as "Hello" and "I am", except recognized headings."""
    if name.starts_column:
        return set()
    return {paragraph for paragraph in preceding[-2:] if not classify_heading(paragraph.text)}


def infer_experience(drafts: list[SectionDraft]) -> None:
    """If no heading names the experience, take an unrecognized section with dates and bullets."""
    if any(draft.kind is SectionKind.EXPERIENCE for draft in drafts):
        return
    for draft in drafts:
        has_bullets = any(paragraph.is_bullet for paragraph in draft.paragraphs)
        is_unrecognized = draft.heading and not classify_heading(draft.heading)
        if (
            has_bullets
            and is_unrecognized
            and any(has_date_range(item.text) for item in draft.paragraphs)
        ):
            draft.kind = SectionKind.EXPERIENCE
            return


def is_running_title(text: str) -> bool:
    """Return whether a header or footer, such as "Maya Reid · CV", only names the document."""
    is_longer_title = DOCUMENT_TITLE.search(text) and not DOCUMENT_TITLE.fullmatch(text)
    return bool(is_longer_title) and not has_email_or_phone(text)


def build_drafts(document: ExtractedDocument) -> tuple[list[SectionDraft], Paragraph | None]:
    body = join_padded_labels(document.paragraphs)
    body, headings = split_run_in_headings(body, find_headings(body))
    body, margins, name = isolate_name(body, document.margin_paragraphs, headings)
    if name and name in body:
        index = body.index(name)
        headings -= find_greeting(body[:index], name) | find_headline(body[index + 1 :], headings)
    drafts = split_sections(body, headings, name)
    infer_experience(drafts)
    margin_lines = join_rows(margins, name)
    closing_lines = [line for line in margin_lines if is_running_title(line.text)]
    if name and drafts:
        signature = find_signature(drafts[-1].paragraphs, name)
        drafts[-1].paragraphs = [item for item in drafts[-1].paragraphs if item not in signature]
        closing_lines = signature + closing_lines
    contact_lines = [line for line in margin_lines if line not in closing_lines]
    drafts.append(SectionDraft("", SectionKind.CONTACT, contact_lines))
    drafts = collect_contact_details(drafts, name)
    if closing_lines:
        drafts.append(SectionDraft("", SectionKind.CONTACT, closing_lines))
    return drafts, name


def build_sections(document: ExtractedDocument) -> tuple[CvSection, ...]:
    drafts, name = build_drafts(document)
    expand_contact_links(drafts, document.links, name)
    body_style = find_body_style(document.paragraphs + document.margin_paragraphs)
    line_numbers = count(1)
    sections = []
    for section_number, draft in enumerate(drafts, start=1):
        kinds = classify_lines(draft.paragraphs, draft.kind, body_style)
        items = tuple(
            CvLine(f"l{next(line_numbers)}", item.text, LineKind.NAME if item is name else kind)
            for item, kind in zip(draft.paragraphs, kinds, strict=True)
        )
        sections.append(CvSection(f"s{section_number}", draft.heading, draft.kind, items))
    return tuple(sections)
