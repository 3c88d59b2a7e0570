from datetime import timedelta
from typing import Any
from uuid import UUID

from celery import shared_task, signals
from django.utils import timezone

from cvs.models import CvDocument, CvStatus
from cvs.services.processing import (
    PROCESSING_TIMEOUT_SECONDS,
    filter_overdue_cvs,
    filter_pending_cvs,
    parse_and_score_cv,
    retry_or_fail_cvs,
)

# The time that a client has to read the cause of a failure.
FAILED_CV_LIFETIME = timedelta(days=1)


@shared_task(time_limit=PROCESSING_TIMEOUT_SECONDS)
def run_cv_import(cv_id: str, attempt_number: int) -> None:
    """attempt_number is read by enqueue_failure_handling."""
    parse_and_score_cv(UUID(cv_id))


@signals.task_failure.connect(sender=run_cv_import)
def enqueue_failure_handling(args: tuple[str, int], **kwargs: Any) -> None:
    """After an exception or a killed process, retry at once instead of at the deadline.

    For a killed process this runs in the worker's parent, which must not open a connection pool
    that its next child would inherit.
    """
    end_failed_attempt.delay(*args)


@shared_task
def end_failed_attempt(cv_id: str, attempt_number: int) -> None:
    """Ignore an attempt that has already ended: Celery reports a timeout twice."""
    retry_or_fail_cvs(filter_pending_cvs().filter(id=cv_id, attempt_count=attempt_number))


@shared_task
def recover_overdue_cvs() -> None:
    retry_or_fail_cvs(filter_overdue_cvs())


@shared_task
def delete_failed_cvs() -> None:
    cutoff_time = timezone.now() - FAILED_CV_LIFETIME
    CvDocument.objects.filter(status=CvStatus.FAILED, updated_at__lt=cutoff_time).delete()
