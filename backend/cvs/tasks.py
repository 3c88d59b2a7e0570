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
def process_cv(cv_id: str) -> None:
    parse_and_score_cv(UUID(cv_id))


@signals.task_failure.connect(sender=process_cv)
def retry_failed_processing(args: list[str], **kwargs: Any) -> None:
    """After an unexpected exception, retry at once instead of waiting for the deadline."""
    retry_or_fail_cvs(filter_pending_cvs().filter(id=args[0]))


@shared_task
def recover_overdue_cvs() -> None:
    retry_or_fail_cvs(filter_overdue_cvs())


@shared_task
def delete_failed_cvs() -> None:
    cutoff_time = timezone.now() - FAILED_CV_LIFETIME
    CvDocument.objects.filter(status=CvStatus.FAILED, updated_at__lt=cutoff_time).delete()
