"""The provider's proposals for a tailored CV, before fact validation."""

import re
from collections.abc import Mapping
from pathlib import Path

from pydantic import field_validator

from ai.factory import get_text_provider, start_deadline
from ai.prompt import build_prompt
from ai.redaction import WITHHELD_SECTION_KINDS, ContactMask
from ai.reply import Reply, ReplyText
from ats.document import Cv, CvLine
from cvs.models import JobDescription
from rewrites.line_rewriting import is_rewritable, normalize_line
from rewrites.tailoring.review import KeywordGroups

PROMPT_PATH = Path(__file__).parent.parent / "prompts" / "tailor_cv.md"
# Bounds the length of the reply, and so its duration, however long the CV is.
MAX_CHANGE_COUNT = 20
MAX_OUTPUT_TOKENS = 8192
CHANGED_LINE_PATTERN = re.compile(r"(L\d+)\s*[:：](.*)", re.DOTALL)


class TailoringReply(Reply):
    changed_lines: list[ReplyText]

    @field_validator("changed_lines")
    @classmethod
    def validate_line_format(cls, changed_lines: list[str]) -> list[str]:
        if not all(map(CHANGED_LINE_PATTERN.fullmatch, changed_lines)):
            raise ValueError('each of changed_lines must have the form "L7: text"')
        return changed_lines

    def get_text_by_label(self) -> dict[str, str]:
        return dict(CHANGED_LINE_PATTERN.findall(line)[0] for line in self.changed_lines)


def generate_proposals(cv: Cv, job: JobDescription, keywords: KeywordGroups) -> dict[str, str]:
    """Return the proposed text by line id, for rewritable lines only."""
    mask = ContactMask(cv)
    # Short labels are copied more reliably than line ids, which clients choose.
    line_ids = [line.id for section, line in cv.iterate_lines() if is_rewritable(section, line)]
    label_by_line_id = {line_id: f"L{number}" for number, line_id in enumerate(line_ids, start=1)}
    data = {
        "job": {"title": job.title, "company": job.company, "text": job.text},
        "sections": _describe_sections(cv, mask, label_by_line_id),
        "confirmed_keywords": [keyword.term for keyword in keywords.confirmed],
        "forbidden_keywords": [keyword.term for keyword in keywords.forbidden],
    }
    prompt = build_prompt(
        PROMPT_PATH,
        language=cv.language,
        data=data,
        variables={"max_change_count": str(MAX_CHANGE_COUNT)},
        max_output_tokens=MAX_OUTPUT_TOKENS,
    )
    reply = get_text_provider().generate_reply(prompt, TailoringReply, deadline=start_deadline())
    text_by_label = reply.get_text_by_label()
    return {
        line_id: normalize_line(mask.restore_text(text_by_label[label]))
        for line_id, label in label_by_line_id.items()
        if label in text_by_label
    }


def _describe_sections(
    cv: Cv, mask: ContactMask, label_by_line_id: Mapping[str, str]
) -> list[dict[str, object]]:
    def describe_line(line: CvLine) -> dict[str, str]:
        label = {"id": label_by_line_id[line.id]} if line.id in label_by_line_id else {}
        return {**label, "text": mask.mask_text(line.text)}

    return [
        {
            "heading": mask.mask_text(section.heading),
            "lines": [describe_line(line) for line in section.items],
        }
        for section in cv.sections
        if section.kind not in WITHHELD_SECTION_KINDS
    ]
