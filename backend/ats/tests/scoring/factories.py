from dataclasses import replace
from datetime import date

from ats.document import Cv, CvLine, CvSection, LineKind, SectionKind, SourceLayout
from ats.headings import get_standard_heading
from ats.keywords import find_catalog_skills
from ats.scoring import score_cv

TODAY = date(2026, 6, 15)
CONTACT = "maya.okafor@example.com | +44 20 7946 0958"
ENTRY = "Software Engineer | Northwind | March 2021 – Present"
SUMMARY = (
    "Software engineer who builds reliable payment systems for online shops. I enjoy turning "
    "vague requests into small releases, measuring how customers use them, and sharing what the "
    "team has learned. My recent work covers billing, fraud checks and the tools that support "
    "staff use every day. I am looking for a senior role in a product team that cares about "
    "quality, writes things down and gives its engineers time with customers. Outside work I "
    "teach an evening class for adults who want to change career."
)
BULLETS = (
    "Led a team of 6 engineers through a rebuild of the billing service",
    "Reduced checkout errors by 35% with better monitoring and alerts",
    "Built a fraud check that saves £200,000 a year",
    "Designed the public interface that partners use to issue refunds",
    "Mentored new colleagues during their first months in the team",
)
SKILLS = "Python, PostgreSQL, Docker, Kubernetes"


def create_section(kind, lines, *, heading=None, language="en"):
    """Create a section from (LineKind, text) pairs. Line ids are "experience-0" and so on."""
    if heading is None:
        heading = get_standard_heading(kind, language) or ""
    items = [CvLine(f"{kind}-{index}", text, each) for index, (each, text) in enumerate(lines)]
    return CvSection(kind.value, heading, kind, tuple(items))


def create_cv(
    *,
    name="Maya Okafor",
    contact=CONTACT,
    summary=SUMMARY,
    entry=ENTRY,
    bullets=BULLETS,
    education="BSc Computer Science | University of Leeds | 2016 – 2019",
    skills=SKILLS,
    experience_heading=None,
    language="en",
    **layout,
):
    """Create a CV that scores 100. Its bullets have the ids "experience-1" and so on."""
    experience = [(LineKind.ENTRY, entry), *((LineKind.BULLET, text) for text in bullets)]
    contact_lines = [(LineKind.NAME, name), (LineKind.TEXT, contact)]
    sections = (
        create_section(SectionKind.CONTACT, contact_lines, heading=""),
        create_section(SectionKind.SUMMARY, [(LineKind.TEXT, summary)], language=language),
        create_section(
            SectionKind.EXPERIENCE, experience, heading=experience_heading, language=language
        ),
        create_section(SectionKind.EDUCATION, [(LineKind.ENTRY, education)], language=language),
        create_section(SectionKind.SKILLS, [(LineKind.TEXT, skills)], language=language),
    )
    return Cv(language, sections, SourceLayout(**layout))


def create_report(cv, *, keyword_text=SKILLS, is_job_linked=False):
    keywords = find_catalog_skills(keyword_text, "en")
    return score_cv(cv, keywords=keywords, today=TODAY, is_job_linked=is_job_linked)


def find_fixes(cv, key):
    return [fix for fix in create_report(cv).fixes if fix.message.key == key]


def list_fix_keys(cv):
    return [fix.message.key for fix in create_report(cv).fixes]


def add_section(cv, section):
    return replace(cv, sections=(*cv.sections, section))


def remove_section(cv, kind):
    return replace(cv, sections=tuple(each for each in cv.sections if each.kind != kind))


def edit_text(cv, target_id, transform):
    """Return cv with transform applied to the line or heading that has target_id."""
    sections = (
        replace(
            section,
            heading=transform(section.heading) if section.id == target_id else section.heading,
            items=tuple(
                replace(line, text=transform(line.text)) if line.id == target_id else line
                for line in section.items
            ),
        )
        for section in cv.sections
    )
    return replace(cv, sections=tuple(sections))


def apply_replacement(cv, fix):
    original, corrected = fix.replacement.original, fix.replacement.corrected
    return edit_text(cv, fix.line_id, lambda text: text.replace(original, corrected, 1))
