"""Generation of a validated letter body."""

import re
from pathlib import Path
from typing import Annotated

from ai.errors import AiUnavailableError
from ai.factory import get_text_provider, start_deadline
from ai.facts.validator import FactValidator, ValidatedText, WarningKey
from ai.prompt import build_prompt
from ai.redaction import ContactMask
from ai.reply import Reply, ReplyText, limit_length
from ats.document import Cv
from cvs.models import JobDescription

PROMPT_PATH = Path(__file__).parent / "prompts" / "write_letter.md"
MAX_GENERATED_LENGTH = 10_000
# Models sign with "[Your name]" or a contact token, although the prompt forbids it.
SIGNATURE_PATTERN = re.compile(r"(?:\[[^\[\]?]+\]\s*){1,5}$")


class LetterReply(Reply):
    body: Annotated[ReplyText, limit_length(MAX_GENERATED_LENGTH)]


def generate_body(cv: Cv, job: JobDescription, *, tone: str, length: str) -> ValidatedText:
    """Return the letter from greeting to closing phrase, in the language of cv."""
    mask = ContactMask(cv)
    masked_cv = mask.mask_cv()
    job_data = {"title": job.title, "company": job.company, "text": job.text}
    data = {"cv": masked_cv, "job": job_data, "tone": tone, "length": length}
    prompt = build_prompt(PROMPT_PATH, language=cv.language, data=data)
    reply = get_text_provider().generate_reply(prompt, LetterReply, deadline=start_deadline())
    # Some models escape the line breaks of a JSON string twice.
    text = mask.restore_text(SIGNATURE_PATTERN.sub("", reply.body.replace("\\n", "\n")))
    if not text:
        raise AiUnavailableError("Reply is empty after normalization")

    # The post supports a figure or a name, but only the CV supports a skill.
    source = "\n".join([mask.restore_text(masked_cv), *job_data.values()])
    validator = FactValidator(
        language=cv.language, skill_source=cv.join_lines(), name_source=source
    )
    body = validator.validate_text(text, figure_source=source)
    return _drop_job_name_warnings(body, job)


def _drop_job_name_warnings(body: ValidatedText, job: JobDescription) -> ValidatedText:
    """Drop warnings of skills that occur only in the job's name, as in "Kubernetes Engineer"."""
    claims = body.text.casefold()
    for name in filter(None, [job.title, job.company]):
        claims = claims.replace(name.casefold(), " ")
    warnings = tuple(
        warning
        for warning in body.warnings
        if warning["key"] != WarningKey.UNSUPPORTED_SKILL or warning["value"].casefold() in claims
    )
    return ValidatedText(body.text, warnings)
