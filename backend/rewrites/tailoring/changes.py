"""The changed lines of a tailored CV."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from enum import StrEnum
from uuid import uuid4

from ai.facts.validator import FactWarning
from ats.document import Cv, CvLine, CvSection, LineKind, SectionKind
from ats.headings import get_standard_heading
from ats.keywords import LIST_SEPARATORS, Keyword, index_text


class ChangeStatus(StrEnum):
    APPLIED = "applied"
    REVERTED = "reverted"
    EDITED = "edited"  # The user has since changed or deleted the line.


@dataclass(frozen=True)
class LineChange:
    line_id: str
    original: str | None  # None for an added line.
    tailored: str
    warnings: Sequence[FactWarning] = ()

    def get_status(self, current_text: str | None) -> ChangeStatus:
        if current_text == self.tailored:
            return ChangeStatus.APPLIED
        return ChangeStatus.REVERTED if current_text == self.original else ChangeStatus.EDITED


def add_missing_skills(cv: Cv, keywords: Sequence[Keyword]) -> tuple[Cv, list[LineChange]]:
    """Append the keywords that cv lacks to its skills section, which is created if absent."""
    index = index_text(cv.join_lines(), cv.language)
    terms = [keyword.term for keyword in keywords if not index.contains(keyword)]
    if not terms:
        return cv, []
    if terms[0].islower():
        terms[0] = terms[0].capitalize()
    text = LIST_SEPARATORS.get(cv.language, ", ").join(terms)

    sections = list(cv.sections)
    if all(section.kind != SectionKind.SKILLS for section in sections):
        heading = get_standard_heading(SectionKind.SKILLS, cv.language) or "Skills"
        sections.append(CvSection(str(uuid4()), heading, SectionKind.SKILLS, ()))
    section_index = [section.kind for section in sections].index(SectionKind.SKILLS)
    lines = sections[section_index].items
    has_bullets = any(line.kind == LineKind.BULLET for line in lines)
    new_line = CvLine(str(uuid4()), text, LineKind.BULLET if has_bullets else LineKind.TEXT)
    sections[section_index] = replace(sections[section_index], items=(*lines, new_line))
    return replace(cv, sections=tuple(sections)), [LineChange(new_line.id, None, text)]
