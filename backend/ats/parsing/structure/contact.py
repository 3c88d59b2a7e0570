"""Collects the name and contact details into contact sections, which no AI provider receives."""

import re
from dataclasses import replace

from ats.contacts import find_emails, find_phone_numbers, find_urls
from ats.dates import find_date_ranges
from ats.document import SectionKind
from ats.parsing.model import Paragraph
from ats.parsing.structure.drafts import SectionDraft
from ats.parsing.text import SENTENCE_TERMINATORS
from ats.parsing.vocabulary import DOCUMENT_TITLE, build_pattern
from ats.word_count import count_words

MIN_SENTENCE_WORD_COUNT = 7
MIN_PARAGRAPH_WORD_COUNT = 15
MAX_ADDRESS_WORD_COUNT = 24
POSTAL_CODE = re.compile(r"(?!(?:19|20)\d\d\D)\d{4}|\d-\d+-\d|\b\d[A-Z][A-Z\d]\b|\d[号室]")
SENTENCE_BREAK = re.compile(r" [a-z]{4,}\. [A-Z][a-z]* ")
FIELD_SEPARATOR = re.compile(r"[|｜•·]")
CONTACT_LABEL = re.compile(rf"(?:\w+ )?{build_pattern('contact_labels')} ?[:：|]", re.IGNORECASE)
PROFILE_URL = re.compile(r"linkedin\.com/in/|xing\.com/profile/")
# An address or number in these sections usually belongs to a referee or an employer.
THIRD_PARTY_KINDS = (SectionKind.REFERENCES, SectionKind.EXPERIENCE, SectionKind.VOLUNTEERING)


def has_email_or_phone(text: str) -> bool:
    return bool(find_emails(text) or find_phone_numbers(text))


def has_personal_detail(text: str) -> bool:
    return has_email_or_phone(text) or bool(CONTACT_LABEL.match(text) or PROFILE_URL.search(text))


def is_prose(text: str) -> bool:
    word_count = max(map(count_words, FIELD_SEPARATOR.split(text)))
    if POSTAL_CODE.search(text):
        return word_count > MAX_ADDRESS_WORD_COUNT
    has_terminator = text.endswith(SENTENCE_TERMINATORS) or SENTENCE_BREAK.search(text)
    is_sentence = has_terminator and not text[0].isdecimal()
    return word_count >= (MIN_SENTENCE_WORD_COUNT if is_sentence else MIN_PARAGRAPH_WORD_COUNT)


def has_date_range(text: str) -> bool:
    return any(found.end or found.is_ongoing for found in find_date_ranges(text))


def split_unheaded_section(draft: SectionDraft) -> tuple[list[Paragraph], list[SectionDraft]]:
    """Return the contact lines of a section with no heading, and the sections that remain."""
    contact_lines = []
    summary, remainder = SectionDraft("", SectionKind.SUMMARY), SectionDraft("", SectionKind.OTHER)
    is_history = False  # In a CV with no headings, the first period of time ends the contact block.
    for paragraph in draft.paragraphs:
        text = paragraph.text
        is_history = is_history or (has_date_range(text) and not is_prose(text))
        if has_personal_detail(text):
            contact_lines.append(paragraph)
        elif is_history:
            remainder.paragraphs.append(paragraph)
        elif is_prose(text) or (summary.paragraphs and paragraph.is_bullet and not find_urls(text)):
            summary.paragraphs.append(paragraph)
        else:
            contact_lines.append(paragraph)
    return contact_lines, [section for section in (summary, remainder) if section.paragraphs]


def is_contact_block(draft: SectionDraft) -> bool:
    """Return whether a section with another heading, such as "Profile", lists contact details."""
    texts = [paragraph.text for paragraph in draft.paragraphs]
    detail_count = sum(has_personal_detail(text) or bool(find_urls(text)) for text in texts)
    return (
        draft.kind in (SectionKind.OTHER, SectionKind.SUMMARY)
        and any(map(has_personal_detail, texts))
        and detail_count >= len(texts) / 3
    )


def select_contact_details(draft: SectionDraft, *, has_contact: bool) -> list[Paragraph]:
    """Return the lines of a headed section that belong in the contact section."""
    if draft.kind is SectionKind.REFERENCES or (has_contact and draft.kind in THIRD_PARTY_KINDS):
        return []
    fields = [paragraph for paragraph in draft.paragraphs if not is_prose(paragraph.text)]
    if is_contact_block(draft):
        return fields
    if has_contact and draft.kind not in (SectionKind.OTHER, SectionKind.SUMMARY):
        # A licence number or an ISBN can look like a phone number.
        return [item for item in fields if PROFILE_URL.search(item.text)]
    return [paragraph for paragraph in fields if has_personal_detail(paragraph.text)]


def split_section(
    draft: SectionDraft, *, has_contact: bool
) -> tuple[list[Paragraph], list[SectionDraft]]:
    """Return the lines that move to the first contact section, and the sections that remain."""
    if draft.kind is SectionKind.CONTACT and not draft.heading:
        return draft.paragraphs, []
    if not draft.heading:
        return split_unheaded_section(draft)
    if draft.kind is SectionKind.CONTACT:
        contact_lines, other_sections = split_unheaded_section(draft)
        return [], [replace(draft, paragraphs=contact_lines), *other_sections]
    details = select_contact_details(draft, has_contact=has_contact)
    others = [paragraph for paragraph in draft.paragraphs if paragraph not in details]
    if details and not others:
        return [], [replace(draft, kind=SectionKind.CONTACT)]
    return details, [replace(draft, paragraphs=others)]


def collect_contact_details(
    drafts: list[SectionDraft], name: Paragraph | None
) -> list[SectionDraft]:
    """Return the contact sections, starting with an unheaded one, and then the others."""
    has_contact = any(
        has_email_or_phone(paragraph.text)
        for draft in drafts
        if not draft.heading or draft.kind is SectionKind.CONTACT
        for paragraph in draft.paragraphs
    )
    lines_by_text = {name.text: name} if name else {}
    sections = []
    for draft in drafts:
        draft.paragraphs = [paragraph for paragraph in draft.paragraphs if paragraph is not name]
        contact_lines, remaining_sections = split_section(draft, has_contact=has_contact)
        sections.extend(remaining_sections)
        for line in contact_lines:
            lines_by_text.setdefault(line.text, line)
    # A title such as "Resume" goes last, because the line after the name is the headline.
    lines = sorted(
        lines_by_text.values(), key=lambda line: bool(DOCUMENT_TITLE.fullmatch(line.text))
    )
    contact = SectionDraft("", SectionKind.CONTACT, lines)
    sections.sort(key=lambda section: section.kind is not SectionKind.CONTACT)
    return [contact, *sections] if contact.paragraphs else sections
