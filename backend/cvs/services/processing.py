"""Parses and scores an uploaded CV in a worker, with a deadline and one retry.

The row holds the deadline and the attempt count, because a killed worker never retries its task.
"""

from datetime import datetime, timedelta
from uuid import UUID

from celery import signature
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from ats.document import Cv
from ats.keywords import infer_role
from ats.parsing import DocumentError, parse_cv
from billing.services.usage import increment_usage
from core.choices import Counter
from core.errors import ApiError, ErrorCode
from core.events import publish_status
from cvs.models import PENDING_STATUSES, CvDocument, CvStatus
from cvs.services.reports import calculate_report, store_report
from files.services import read_file, release_files

PROCESSING_TIMEOUT_SECONDS = 60
QUEUE_ALLOWANCE_SECONDS = 5
MAX_ATTEMPT_COUNT = 2


def calculate_attempt_deadline() -> datetime:
    return timezone.now() + timedelta(seconds=PROCESSING_TIMEOUT_SECONDS + QUEUE_ALLOWANCE_SECONDS)


def enqueue_processing(cv: CvDocument) -> None:
    """Queue the task on commit. If the broker is unreachable, the deadline causes the retry."""
    task = signature("cvs.tasks.run_cv_import", args=(str(cv.id), cv.attempt_count))
    transaction.on_commit(task.delay, robust=True)


def filter_pending_cvs() -> QuerySet[CvDocument]:
    return CvDocument.objects.filter(status__in=PENDING_STATUSES)


def parse_and_score_cv(cv_id: UUID) -> None:
    cv = filter_pending_cvs().select_related("source_file").filter(id=cv_id).first()
    if cv is None or cv.source_file is None:
        return  # Deleted, or finished by another attempt.
    try:
        content = parse_cv(read_file(cv.source_file))
        if filter_pending_cvs().filter(id=cv_id).update(status=CvStatus.SCORING):
            publish_cv_status(cv, CvStatus.SCORING)
        complete_cv(cv_id, content)
    except DocumentError as error:
        fail_cv(cv_id, ErrorCode(error.code), error.params)
    except ApiError as error:
        fail_cv(cv_id, error.code, {})


@transaction.atomic
def complete_cv(cv_id: UUID, content: Cv) -> None:
    cv = lock_pending_cv(cv_id)
    if cv is None:
        return
    role = infer_role(content)
    cv.set_content(content)
    cv.target_role = role.id if role else ""
    cv.status = CvStatus.READY
    cv.save()
    store_report(cv=cv, result=calculate_report(cv))
    increment_usage(user=cv.user, counter=Counter.ATS_SCORES)
    publish_cv_status(cv, CvStatus.READY)


@transaction.atomic
def fail_cv(cv_id: UUID, code: ErrorCode, params: dict[str, int]) -> None:
    """Record the cause for the progress screen, and delete the file. Lists omit failed CVs."""
    cv = lock_pending_cv(cv_id)
    if cv is None:
        return
    release_files([cv.source_file_id])
    cv.source_file = None
    cv.status = CvStatus.FAILED
    cv.error_code = code
    cv.error_params = params
    cv.save()
    publish_cv_status(cv, CvStatus.FAILED)


@transaction.atomic
def retry_or_fail_cvs(cvs: QuerySet[CvDocument]) -> None:
    """End the current attempt of each of the pending cvs."""
    for cv in cvs.select_for_update(skip_locked=True):
        if cv.attempt_count >= MAX_ATTEMPT_COUNT:
            fail_cv(cv.id, ErrorCode.PROCESSING_FAILED, {})
            continue
        cv.attempt_count += 1
        cv.attempt_deadline = calculate_attempt_deadline()
        cv.save()
        enqueue_processing(cv)


def filter_overdue_cvs() -> QuerySet[CvDocument]:
    return filter_pending_cvs().filter(attempt_deadline__lt=timezone.now())


def recover_if_overdue(cv: CvDocument) -> None:
    """Apply the deadline when a client polls, so that it holds even with no worker running."""
    if (
        cv.status in PENDING_STATUSES
        and cv.attempt_deadline
        and cv.attempt_deadline < timezone.now()
    ):
        retry_or_fail_cvs(filter_overdue_cvs().filter(id=cv.id))
        cv.refresh_from_db()


def lock_pending_cv(cv_id: UUID) -> CvDocument | None:
    return filter_pending_cvs().select_for_update().filter(id=cv_id).first()


def publish_cv_status(cv: CvDocument, status: CvStatus) -> None:
    publish_status(user_id=cv.user_id, resource_type="cv", resource_id=cv.id, status=status)
