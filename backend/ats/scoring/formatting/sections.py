"""Rules about sections and their headings."""

from ats.document import Cv, CvSection, SectionKind
from ats.headings import classify_heading, get_standard_heading, is_standard_heading
from ats.scoring.findings import Finding, create_excerpt
from ats.scoring.messages import Message, MessageKey
from ats.scoring.report import Replacement

POINTS_AND_KEY_BY_CORE_KIND = {
    SectionKind.EXPERIENCE: (16, MessageKey.MISSING_EXPERIENCE),
    SectionKind.EDUCATION: (8, MessageKey.MISSING_EDUCATION),
    SectionKind.SKILLS: (8, MessageKey.MISSING_SKILLS),
}
MISSING_HEADINGS_POINTS = 12
NONSTANDARD_HEADING_POINTS = 6
UNRECOGNIZED_HEADING_POINTS = 2
MAX_UNRECOGNIZED_HEADING_COUNT = 3


def check_core_sections(cv: Cv) -> list[Finding]:
    kinds = {section.kind for section in _list_filled_sections(cv)}
    if kinds & {SectionKind.PROJECTS, SectionKind.VOLUNTEERING}:
        kinds.add(SectionKind.EXPERIENCE)
    return [
        Finding(points, Message(key, {"heading": get_standard_heading(kind, cv.language) or ""}))
        for kind, (points, key) in POINTS_AND_KEY_BY_CORE_KIND.items()
        if kind not in kinds
    ]


def check_headings(cv: Cv) -> list[Finding]:
    sections = [section for section in _list_filled_sections(cv) if section.heading.strip()]
    if not sections:
        heading = get_standard_heading(SectionKind.EXPERIENCE, cv.language) or ""
        message = Message(MessageKey.MISSING_HEADINGS, {"heading": heading})
        return [Finding(MISSING_HEADINGS_POINTS, message)]
    return _check_core_headings(sections, cv.language) + _check_unrecognized_headings(sections)


def _list_filled_sections(cv: Cv) -> list[CvSection]:
    return [section for section in cv.sections if any(line.text.strip() for line in section.items)]


def _check_core_headings(sections: list[CvSection], language: str) -> list[Finding]:
    """Require one standard heading for each core kind. Further sections can have any heading."""
    findings = []
    for kind in POINTS_AND_KEY_BY_CORE_KIND:
        members = [section for section in sections if section.kind == kind]
        if not members or any(is_standard_heading(each.heading, language) for each in members):
            continue
        section = members[0]
        standard_heading = get_standard_heading(kind, language) or ""
        message = Message(
            MessageKey.NONSTANDARD_HEADING,
            {"heading": create_excerpt(section.heading), "standard": standard_heading},
        )
        replacement = Replacement(section.heading, standard_heading)
        findings.append(Finding(NONSTANDARD_HEADING_POINTS, message, section.id, replacement))
    return findings


def _check_unrecognized_headings(sections: list[CvSection]) -> list[Finding]:
    findings = [
        Finding(
            UNRECOGNIZED_HEADING_POINTS,
            Message(MessageKey.UNRECOGNIZED_HEADING, {"heading": create_excerpt(section.heading)}),
            section.id,
        )
        for section in sections
        if section.kind == SectionKind.OTHER and classify_heading(section.heading) is None
    ]
    return findings[:MAX_UNRECOGNIZED_HEADING_COUNT]
