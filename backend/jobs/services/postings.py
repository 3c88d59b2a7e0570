from uuid import UUID

from django.db.models import QuerySet

from accounts.models import User
from ats.keywords import TextIndex, match_keywords
from core.errors import ApiError, ErrorCode
from cvs.models import JobDescription
from cvs.services.documents import get_ready_cv
from cvs.services.matches import index_cv
from jobs.models import JobPosting, PostingContent, SavedJob, calculate_expiry_cutoff


def filter_current_postings() -> QuerySet[JobPosting]:
    return JobPosting.objects.filter(imported_at__gt=calculate_expiry_cutoff())


def get_posting(*, user: User, external_id: str) -> PostingContent:
    """Return the current posting or, once it has expired, the user's snapshot of it."""
    posting = (
        filter_current_postings().defer("search_terms").filter(external_id=external_id).first()
        or SavedJob.objects.filter(user=user, external_id=external_id).first()
    )
    if posting is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No posting has externalId={external_id}")
    return posting


def index_chosen_cv(*, user: User, cv_id: UUID | None = None) -> TextIndex | None:
    return index_cv(get_ready_cv(user=user, cv_id=cv_id)) if cv_id else None


def calculate_match_percent(posting: PostingContent, cv_index: TextIndex | None) -> int | None:
    if cv_index is None or not posting.keywords:
        return None
    return match_keywords(posting.get_keywords(), cv_index).percent


def save_as_job_description(*, user: User, external_id: str) -> JobDescription:
    """Copy a posting with its keywords, so that Job match shows the same percent as its card."""
    posting = get_posting(user=user, external_id=external_id)
    values = {
        "user": user,
        "text": posting.get_match_text(),
        "title": posting.title,
        "company": posting.company,
    }
    job_description = JobDescription.objects.filter(**values).first() or JobDescription(**values)
    job_description.keywords = posting.keywords
    job_description.url = posting.url
    job_description.seniority = posting.seniority
    job_description.save()
    return job_description
