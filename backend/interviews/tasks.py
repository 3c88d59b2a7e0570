from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from interviews.models import InterviewSession, InterviewStatus
from interviews.services.sessions import close_session

IDLE_TIMEOUT = timedelta(hours=24)


@shared_task
def close_idle_interviews() -> None:
    idle_sessions = InterviewSession.objects.filter(
        status=InterviewStatus.IN_PROGRESS, last_activity_at__lte=timezone.now() - IDLE_TIMEOUT
    )
    for session_id in idle_sessions.values_list("id", flat=True):
        with transaction.atomic():
            # The filter runs again under the lock, in case the user has just resumed or ended it.
            if session := idle_sessions.select_for_update().filter(id=session_id).first():
                close_session(session)
