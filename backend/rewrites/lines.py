"""Changes to single lines of a CV."""

from collections.abc import Mapping
from dataclasses import replace

from ats.document import Cv
from core.errors import ApiError, ErrorCode
from cvs.models import CvDocument
from cvs.services.documents import save_sections


def get_text_by_line_id(cv: Cv) -> dict[str, str]:
    return {line.id: line.text for _, line in cv.iterate_lines()}


def replace_lines(cv: Cv, text_by_line_id: Mapping[str, str | None]) -> Cv:
    """Return cv with new line texts. None deletes a line, and its section if that empties it."""
    sections = []
    for section in cv.sections:
        texts = [(line, text_by_line_id.get(line.id, line.text)) for line in section.items]
        lines = tuple(replace(line, text=text) for line, text in texts if text is not None)
        if lines or not section.items:
            sections.append(replace(section, items=lines))
    return Cv(cv.language, tuple(sections))


def save_line(*, cv: CvDocument, line_id: str, expected_text: str, new_text: str | None) -> None:
    """Change one line of a locked cv, unless its text is no longer expected_text."""
    content = cv.get_content()
    # Finding new_text means that this request repeats one whose response was lost.
    if get_text_by_line_id(content).get(line_id) not in (expected_text, new_text):
        raise ApiError(ErrorCode.LINE_CHANGED, f"lineId={line_id} was edited or deleted")
    save_sections(cv=cv, sections=replace_lines(content, {line_id: new_text}).sections)
