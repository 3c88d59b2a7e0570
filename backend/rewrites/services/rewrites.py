from uuid import UUID

from django.db import transaction

from accounts.models import User
from accounts.ownership import find_owned, get_owned
from ats.document import Cv, CvLine
from billing.services.usage import run_metered_action
from core.choices import Counter
from core.errors import ApiError, ErrorCode
from cvs.services.documents import get_ready_cv, lock_ready_cv
from rewrites.line_rewriting import MAX_LINE_LENGTH, generate_suggestion, is_rewritable
from rewrites.lines import save_line
from rewrites.models import Rewrite


def create_rewrite(
    *, user: User, rewrite_id: UUID, cv_id: UUID, line_id: str, prompt: str
) -> Rewrite:
    """Store a suggestion for one line, and count one optimization. The CV does not change."""
    cv = get_ready_cv(user=user, cv_id=cv_id)

    def build_rewrite() -> Rewrite:
        content = cv.get_content()
        line = get_rewritable_line(content, line_id)
        suggestion = generate_suggestion(content, line, prompt)
        return Rewrite(
            id=rewrite_id,
            user=user,
            cv=cv,
            line_id=line_id,
            prompt=prompt,
            original=line.text,
            suggestion=suggestion.text,
            warnings=list(suggestion.warnings),
        )

    def insert_rewrite(rewrite: Rewrite) -> Rewrite:
        rewrite.save(force_insert=True)
        return rewrite

    return run_metered_action(
        user=user,
        counter=Counter.OPTIMIZATIONS,
        find_existing=lambda: find_owned(Rewrite.objects.all(), user=user, resource_id=rewrite_id),
        produce_result=build_rewrite,
        store_result=insert_rewrite,
    )


def get_rewritable_line(cv: Cv, line_id: str) -> CvLine:
    for section, line in cv.iterate_lines():
        if line.id != line_id:
            continue
        if not is_rewritable(section, line):
            message = (
                f"lineId={line_id} must be a bullet or text line of 1 to {MAX_LINE_LENGTH} "
                "characters, outside the contact and references sections"
            )
            raise ApiError(ErrorCode.VALIDATION_ERROR, message, fields={"line_id": [message]})
        return line
    raise ApiError(ErrorCode.NOT_FOUND, f"The CV has no line with lineId={line_id}")


@transaction.atomic
def resolve_rewrite(
    *, user: User, rewrite_id: UUID, accepted: bool, text: str | None = None
) -> Rewrite:
    """Accept or discard a suggestion. text is the user's edit of it. Acceptance is final."""
    rewrite = get_owned(Rewrite.objects.all(), user=user, resource_id=rewrite_id)
    rewrite.cv = lock_ready_cv(user=user, cv_id=rewrite.cv_id)
    if accepted:
        save_line(
            cv=rewrite.cv,
            line_id=rewrite.line_id,
            expected_text=rewrite.original,
            new_text=text or rewrite.suggestion,
        )
    rewrite.accepted = rewrite.accepted or accepted
    rewrite.save(update_fields=["accepted"])
    return rewrite
