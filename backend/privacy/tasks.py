from uuid import UUID

from celery import shared_task
from django.db import DatabaseError

from accounts.models import User
from privacy.erasure import erase_user


@shared_task(autoretry_for=(DatabaseError,), retry_backoff=True, max_retries=5)
def erase_account(user_id: str) -> None:
    erase_user(UUID(user_id))


@shared_task
def requeue_pending_erasures() -> None:
    """Queue the erasures whose task was lost or ran out of retries."""
    for user_id in User.objects.filter(is_active=False).values_list("id", flat=True):
        erase_account.delay(str(user_id))
