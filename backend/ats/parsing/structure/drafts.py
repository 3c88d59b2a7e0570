"""Splits paragraphs into sections and joins the cells of each row."""

from dataclasses import dataclass, field, replace

import regex

from ats.document import SectionKind
from ats.headings import classify_heading, is_known_heading
from ats.parsing.model import CELL_SEPARATOR, Paragraph
from ats.parsing.structure.heading_styles import find_styled_headings
from ats.parsing.text import BULLET_GLYPHS, LIST_NUMBER_PREFIX

MIXED_CASE = regex.compile(r"\p{Ll}\p{Lu}")
RATING = regex.compile(f"[{BULLET_GLYPHS}]+")
PADDED_LABEL = regex.compile(r"[\p{Han}\p{Hangul}]\t[\p{Han}\p{Hangul}](?: ?[:：]|$)")


@dataclass(eq=False)
class SectionDraft:
    heading: str
    kind: SectionKind
    paragraphs: list[Paragraph] = field(default_factory=list)


def find_headings(paragraphs: list[Paragraph]) -> set[Paragraph]:
    """Return the headings. One that shares its row needs a listed heading that does so too."""
    indices = find_styled_headings(paragraphs)

    def shares_row(index: int) -> bool:
        return any(paragraph.continues_row for paragraph in paragraphs[index : index + 2])

    listed = [index for index in indices if is_known_heading(paragraphs[index].text)]
    # An unlisted heading starts its row and has text under it, unlike a signature.
    section_ends = {index - 1 for index in (*indices, len(paragraphs))}
    indices = {
        index
        for index in indices
        if index in listed or not (index in section_ends or paragraphs[index].continues_row)
    }
    has_margin_headings = sum(map(shares_row, listed)) > len(listed) / 4
    if has_margin_headings:
        return {paragraphs[index] for index in indices}
    styles = {paragraphs[index].style for index in listed if not shares_row(index)}
    return {
        paragraphs[index]
        for index in indices
        if not shares_row(index) or (index in listed and paragraphs[index].style in styles)
    }


def join_padded_labels(paragraphs: list[Paragraph]) -> list[Paragraph]:
    """Rejoin a two-character label such as "姓    名：", which CJK forms pad for alignment."""
    joined = paragraphs[:1]
    for cell in paragraphs[1:]:
        if cell.continues_row and PADDED_LABEL.match(f"{joined[-1].text}\t{cell.text}"):
            joined[-1] = replace(joined[-1], text=joined[-1].text + cell.text)
        else:
            joined.append(cell)
    return joined


def join_rows(paragraphs: list[Paragraph], name: Paragraph | None) -> list[Paragraph]:
    lines = paragraphs[:1]
    for cell in paragraphs[1:]:
        line = lines[-1]
        is_attached = cell.continues_row or RATING.fullmatch(cell.text)
        if is_attached and not cell.is_bullet and name not in (cell, line):
            is_one_phrase = line.text.endswith((":", "：", "–", "-")) or cell.text[0] in ":–-"
            separator = " " if is_one_phrase else CELL_SEPARATOR
            text = separator.join(filter(None, (line.text.rstrip("| "), cell.text.lstrip("| "))))
            lines[-1] = replace(line, text=text or line.text, style=max(line.style, cell.style))
        else:
            lines.append(cell)
    return lines


def convert_numbered_items(paragraphs: list[Paragraph]) -> list[Paragraph]:
    """Turn consecutively numbered lines into bullets. A lone "1. Platz" keeps its number."""
    matches = [LIST_NUMBER_PREFIX.match(paragraph.text) for paragraph in paragraphs]
    numbers = {int(match[1]) for match in matches if match}
    if not {1, 2} <= numbers:
        return paragraphs
    return [
        replace(paragraph, text=paragraph.text[match.end() :], is_bullet=True)
        if match and not paragraph.is_bullet and match.end() < len(paragraph.text)
        else paragraph
        for paragraph, match in zip(paragraphs, matches, strict=True)
    ]


def repair_small_caps(heading: str) -> str:
    """Some fonts map a few small capitals to uppercase letters, as in "ExpeRience"."""
    is_damaged = MIXED_CASE.search(heading) and is_known_heading(heading)
    return heading.capitalize() if is_damaged else heading


def split_sections(
    paragraphs: list[Paragraph], headings: set[Paragraph], name: Paragraph | None
) -> list[SectionDraft]:
    """Return the sections. Text at the top of the document or of a column has no heading."""
    drafts: list[SectionDraft] = []
    for paragraph in paragraphs:
        if paragraph in headings:
            kind = classify_heading(paragraph.text) or SectionKind.OTHER
            drafts.append(SectionDraft(repair_small_caps(paragraph.text), kind))
            continue
        is_misplaced_name = (
            paragraph is name
            and bool(drafts and drafts[-1].heading)
            and drafts[-1].kind is not SectionKind.CONTACT
        )
        if not drafts or paragraph.starts_column or is_misplaced_name:
            drafts.append(SectionDraft("", SectionKind.OTHER))
        drafts[-1].paragraphs.append(paragraph)
    for draft in drafts:
        draft.paragraphs = convert_numbered_items(join_rows(draft.paragraphs, name))
    return drafts
