"""The formatting score: whether an ATS can read the CV and find its parts."""

from datetime import date

from ats.document import Cv
from ats.language import SUPPORTED_LANGUAGES
from ats.scoring.findings import SectionResult
from ats.scoring.formatting import content, dates, layout, sections
from ats.scoring.messages import MessageKey


def check_formatting(cv: Cv, today: date) -> SectionResult:
    result = SectionResult()
    result.add_check(MessageKey.PASSED_LAYOUT, layout.check_parser_risks(cv.layout))
    result.add_check(MessageKey.PASSED_READABLE_TEXT, layout.check_readability(cv.layout))
    result.add_check(MessageKey.PASSED_CONTACT, content.check_contact_details(cv))
    if cv.language in SUPPORTED_LANGUAGES:
        result.add_check(MessageKey.PASSED_SECTIONS, sections.check_core_sections(cv))
        result.add_check(MessageKey.PASSED_HEADINGS, sections.check_headings(cv))
    if entry_dates := dates.find_entry_dates(cv):
        result.add_check(MessageKey.PASSED_DATES, dates.check_dates(entry_dates, today))
    result.findings += dates.check_experience_has_dates(cv)
    result.add_check(MessageKey.PASSED_LENGTH, content.check_length(cv))
    result.findings += content.check_template_text(cv)
    return result
