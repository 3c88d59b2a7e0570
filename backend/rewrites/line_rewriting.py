"""Generation of a validated suggestion for one CV line."""

import re
from pathlib import Path
from typing import Annotated

from ai.errors import AiUnavailableError
from ai.factory import get_text_provider, start_deadline
from ai.facts.validator import FactValidator, ValidatedText
from ai.prompt import build_prompt
from ai.redaction import WITHHELD_SECTION_KINDS, ContactMask
from ai.reply import Reply, ReplyText, limit_length
from ats.document import Cv, CvLine, CvSection, LineKind

PROMPT_PATH = Path(__file__).parent / "prompts" / "rewrite_line.md"
REWRITABLE_LINE_KINDS = (LineKind.BULLET, LineKind.TEXT)
MAX_LINE_LENGTH = 3000
MAX_SUGGESTION_LENGTH = 2 * MAX_LINE_LENGTH
BULLET_GLYPH_PATTERN = re.compile(r"^\s*(?:•|[-–—*](?!\S))")


class RewriteReply(Reply):
    text: Annotated[ReplyText, limit_length(MAX_SUGGESTION_LENGTH)]


def is_rewritable(section: CvSection, line: CvLine) -> bool:
    return (
        section.kind not in WITHHELD_SECTION_KINDS
        and line.kind in REWRITABLE_LINE_KINDS
        and 0 < len(line.text.strip()) <= MAX_LINE_LENGTH
    )


def normalize_line(text: str) -> str:
    """Return generated text as a CvLine holds it: on one line, with no bullet glyph."""
    return " ".join(BULLET_GLYPH_PATTERN.sub("", text).split())


def generate_suggestion(cv: Cv, line: CvLine, request: str) -> ValidatedText:
    mask = ContactMask(cv)
    data = {"line": mask.mask_text(line.text), "request": mask.mask_text(request)}
    prompt = build_prompt(PROMPT_PATH, language=cv.language, data=data)
    reply = get_text_provider().generate_reply(prompt, RewriteReply, deadline=start_deadline())
    text = normalize_line(mask.restore_text(reply.text))
    if not text:
        raise AiUnavailableError("Reply is empty after normalization")

    cv_text = cv.join_lines()
    validator = FactValidator(language=cv.language, skill_source=cv_text, name_source=cv_text)
    return validator.validate_text(text, figure_source=line.text)
