"""Reads, edits and deletes saved letters. None of this needs an entitlement."""

from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from accounts.models import User
from accounts.ownership import get_owned
from ai.facts.validator import PLACEHOLDER, FactWarning, WarningKey
from core.errors import ApiError, ErrorCode
from cover_letters.models import CoverLetter


def list_letters(*, user: User) -> QuerySet[CoverLetter]:
    letters = CoverLetter.objects.filter(user=user).select_related("job_description")
    return letters.defer("job_description__text", "job_description__keywords")


def get_letter(*, user: User, letter_id: UUID) -> CoverLetter:
    letters = CoverLetter.objects.select_related("job_description")
    return get_owned(letters, user=user, resource_id=letter_id)


def lock_letter(*, user: User, letter_id: UUID) -> CoverLetter:
    """Return the letter, locked until the current transaction ends."""
    return get_owned(CoverLetter.objects.select_for_update(), user=user, resource_id=letter_id)


def require_revision(letter: CoverLetter, base_revision: int | None) -> None:
    if base_revision not in (None, letter.revision):
        message = f"The letter has revision={letter.revision}, not baseRevision={base_revision}"
        raise ApiError(ErrorCode.EDIT_CONFLICT, message)


@transaction.atomic
def update_letter(
    *, user: User, letter_id: UUID, base_revision: int | None = None, **values: object
) -> CoverLetter:
    letter = lock_letter(user=user, letter_id=letter_id)
    if all(getattr(letter, name) == value for name, value in values.items()):
        return letter  # Also covers the repetition of a save whose response was lost.
    require_revision(letter, base_revision)
    for name, value in values.items():
        setattr(letter, name, value)
    letter.is_edited = True
    letter.revision += 1
    letter.save()
    return letter


def delete_letter(*, user: User, letter_id: UUID) -> None:
    get_letter(user=user, letter_id=letter_id).delete()


def list_unresolved_warnings(letter: CoverLetter) -> list[FactWarning]:
    """Return the warnings whose placeholder, skill or name is still in the body."""

    def get_subject(warning: FactWarning) -> str:
        return PLACEHOLDER if warning["key"] == WarningKey.NUMBER_REMOVED else warning["value"]

    return [warning for warning in letter.warnings if get_subject(warning) in letter.body]
