"""Reads, edits and deletes saved CVs. None of this needs an entitlement."""

from collections.abc import Sequence
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from accounts.models import User
from accounts.ownership import get_owned
from ats.document import Cv, CvSection
from core.errors import ApiError, ErrorCode
from cvs.models import CvDocument, CvStatus
from files.services import release_files


def list_cvs(*, user: User) -> QuerySet[CvDocument]:
    cvs = CvDocument.objects.filter(user=user).exclude(status=CvStatus.FAILED)
    return cvs.select_related("latest_report").defer(
        "latest_report__fixes", "latest_report__passed_checks", "latest_report__notices"
    )


def get_cv(*, user: User, cv_id: UUID) -> CvDocument:
    return get_owned(CvDocument.objects.all(), user=user, resource_id=cv_id)


def get_ready_cv(*, user: User, cv_id: UUID) -> CvDocument:
    return require_ready(get_cv(user=user, cv_id=cv_id))


def lock_ready_cv(*, user: User, cv_id: UUID) -> CvDocument:
    """Return the CV, locked until the current transaction ends."""
    return require_ready(
        get_owned(CvDocument.objects.select_for_update(), user=user, resource_id=cv_id)
    )


def require_ready(cv: CvDocument) -> CvDocument:
    if cv.status != CvStatus.READY:
        raise ApiError(ErrorCode.CV_NOT_READY, f"cvId={cv.id} has status={cv.status}")
    return cv


@transaction.atomic
def update_cv(
    *,
    user: User,
    cv_id: UUID,
    sections: Sequence[CvSection] | None = None,
    base_revision: int | None = None,
    **attributes: str,
) -> CvDocument:
    cv = lock_ready_cv(user=user, cv_id=cv_id)
    if sections is not None:
        save_sections(cv=cv, sections=sections, base_revision=base_revision)
    if attributes:
        for name, value in attributes.items():
            setattr(cv, name, value)
        cv.save(update_fields=[*attributes, "updated_at"])
    return cv


def save_sections(
    *, cv: CvDocument, sections: Sequence[CvSection], base_revision: int | None = None
) -> None:
    """Store sections as the next revision of a locked cv, unless base_revision is stale."""
    if tuple(sections) == cv.get_content().sections:
        return  # Also covers the repetition of a save whose response was lost.
    if base_revision not in (None, cv.revision):
        raise ApiError(
            ErrorCode.EDIT_CONFLICT,
            f"baseRevision={base_revision} differs from revision={cv.revision}",
        )
    cv.set_content(Cv(language=cv.language, sections=tuple(sections)))
    cv.revision += 1
    cv.save()


@transaction.atomic
def delete_cv(*, user: User, cv_id: UUID) -> None:
    """Delete the CV with its file, reports, matches and versions."""
    cv = get_owned(CvDocument.objects.select_for_update(), user=user, resource_id=cv_id)
    release_files([cv.source_file_id])
    cv.delete()
