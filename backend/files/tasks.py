from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from files.models import StoredFile
from files.services import delete_unreferenced_files

# The time that a client has between POST /files and the request that uses the file.
UNUSED_FILE_LIFETIME = timedelta(hours=1)


@shared_task
def delete_orphaned_files() -> None:
    cutoff_time = timezone.now() - UNUSED_FILE_LIFETIME
    delete_unreferenced_files(StoredFile.objects.filter(created_at__lt=cutoff_time))
