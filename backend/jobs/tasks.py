from celery import shared_task

from jobs.models import JobPosting, calculate_expiry_cutoff


@shared_task
def delete_expired_postings() -> None:
    JobPosting.objects.filter(imported_at__lte=calculate_expiry_cutoff()).delete()
