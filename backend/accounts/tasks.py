from celery import shared_task
from django.utils import timezone

from accounts.models import LoginLink, LoginSession


@shared_task
def delete_expired_logins() -> None:
    LoginLink.objects.filter(expires_at__lt=timezone.now()).delete()
    LoginSession.objects.filter(expires_at__lt=timezone.now()).delete()
