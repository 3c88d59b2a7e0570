"""Generates and regenerates letters. Each draft counts one cover letter."""

from dataclasses import asdict, dataclass
from uuid import UUID

from accounts.models import User
from accounts.ownership import find_owned
from ai.facts.validator import FactWarning
from billing.services.usage import run_metered_action
from core.choices import Counter
from core.errors import ApiError, ErrorCode
from cover_letters.generation import generate_body
from cover_letters.models import CoverLetter, Regeneration
from cover_letters.sender import get_sender_name, list_contact_lines
from cover_letters.services.letters import get_letter, lock_letter, require_revision
from cvs.models import CvDocument, JobDescription
from cvs.services.documents import get_ready_cv
from cvs.services.job_descriptions import get_job_description


@dataclass(frozen=True)
class Draft:
    """The fields of CoverLetter that a generation sets."""

    cv_id: UUID
    tone: str
    length: str
    language: str
    sender_name: str
    contact_lines: list[str]
    body: str
    warnings: list[FactWarning]


def create_letter(
    *, user: User, letter_id: UUID, cv_id: UUID, job_description_id: UUID, tone: str, length: str
) -> CoverLetter:
    cv = get_ready_cv(user=user, cv_id=cv_id)
    job = get_job_description(user=user, job_description_id=job_description_id)
    return run_metered_action(
        user=user,
        counter=Counter.COVER_LETTERS,
        find_existing=lambda: find_owned(
            CoverLetter.objects.all(), user=user, resource_id=letter_id
        ),
        produce_result=lambda: generate_draft(cv, job, tone, length),
        store_result=lambda draft: CoverLetter.objects.create(
            id=letter_id, user=user, job_description=job, **asdict(draft)
        ),
    )


def regenerate_letter(
    *,
    user: User,
    letter_id: UUID,
    regeneration_id: UUID,
    cv_id: UUID | None = None,
    tone: str | None = None,
    length: str | None = None,
    base_revision: int | None = None,
) -> CoverLetter:
    """Replace the letter's text, unless it is edited meanwhile. Omitted options stay the same."""
    letter = get_letter(user=user, letter_id=letter_id)
    cv_id = cv_id or letter.cv_id
    if cv_id is None:
        message = "cvId is required, because the letter's CV was deleted"
        raise ApiError(ErrorCode.VALIDATION_ERROR, message, fields={"cv_id": [message]})
    cv = get_ready_cv(user=user, cv_id=cv_id)

    def produce_draft() -> Draft:
        require_revision(letter, base_revision)
        job = letter.job_description
        return generate_draft(cv, job, tone or letter.tone, length or letter.length)

    return run_metered_action(
        user=user,
        counter=Counter.COVER_LETTERS,
        find_existing=lambda: find_regenerated_letter(user, regeneration_id),
        produce_result=produce_draft,
        store_result=lambda draft: replace_draft(user, letter, regeneration_id, draft),
    )


def find_regenerated_letter(user: User, regeneration_id: UUID) -> CoverLetter | None:
    regeneration = find_owned(Regeneration.objects.all(), user=user, resource_id=regeneration_id)
    return regeneration.letter if regeneration else None


def replace_draft(
    user: User, base_letter: CoverLetter, regeneration_id: UUID, draft: Draft
) -> CoverLetter:
    letter = lock_letter(user=user, letter_id=base_letter.id)
    require_revision(letter, base_letter.revision)
    Regeneration.objects.create(id=regeneration_id, user=user, letter=letter)
    for name, value in asdict(draft).items():
        setattr(letter, name, value)
    letter.is_edited = False
    letter.revision += 1
    letter.save()
    return letter


def generate_draft(cv: CvDocument, job: JobDescription, tone: str, length: str) -> Draft:
    content = cv.get_content()
    body = generate_body(content, job, tone=tone, length=length)
    sender_name = get_sender_name(content)
    return Draft(
        cv_id=cv.id,
        tone=tone,
        length=length,
        language=content.language,
        sender_name=sender_name,
        contact_lines=list_contact_lines(content),
        body=f"{body.text}\n{sender_name}".strip(),
        warnings=list(body.warnings),
    )
