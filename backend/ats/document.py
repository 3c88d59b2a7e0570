"""The structured CV that parsing produces and that scoring and matching consume."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from enum import StrEnum


class LineKind(StrEnum):
    NAME = "name"
    ENTRY = "entry"  # The employer, title, school or dates of one position.
    BULLET = "bullet"
    TEXT = "text"


class SectionKind(StrEnum):
    CONTACT = "contact"
    SUMMARY = "summary"
    EXPERIENCE = "experience"
    EDUCATION = "education"
    SKILLS = "skills"
    PROJECTS = "projects"
    CERTIFICATIONS = "certifications"
    LANGUAGES = "languages"
    AWARDS = "awards"
    PUBLICATIONS = "publications"
    VOLUNTEERING = "volunteering"
    INTERESTS = "interests"
    REFERENCES = "references"
    OTHER = "other"


class ParserRisk(StrEnum):
    COLUMNS = "columns"
    TABLES = "tables"
    IMAGES = "images"
    HEADERS_FOOTERS = "headers_footers"
    TEXT_BOXES = "text_boxes"


@dataclass(frozen=True)
class CvLine:
    id: str  # Unique within one CV.
    text: str
    kind: LineKind


@dataclass(frozen=True)
class CvSection:
    id: str  # Unique within one CV, and distinct from every line id.
    heading: str
    kind: SectionKind
    items: tuple[CvLine, ...]


@dataclass(frozen=True)
class SourceLayout:
    """Properties of the uploaded file. The defaults describe a CV exported from a template."""

    page_count: int | None = None
    parser_risks: tuple[ParserRisk, ...] = ()
    tiny_text_samples: tuple[str, ...] = ()
    hidden_text_samples: tuple[str, ...] = ()
    unreadable_character_count: int = 0


@dataclass(frozen=True)
class Cv:
    language: str  # ISO 639-1; not necessarily one of SUPPORTED_LANGUAGES.
    sections: tuple[CvSection, ...]
    layout: SourceLayout = field(default_factory=SourceLayout)

    def iterate_lines(self) -> Iterator[tuple[CvSection, CvLine]]:
        for section in self.sections:
            for line in section.items:
                yield section, line

    def join_lines(self) -> str:
        """Return the text of every line, without headings, separated by newlines."""
        return "\n".join(line.text for _, line in self.iterate_lines())
