from collections import Counter
from dataclasses import dataclass

from django.db.models import Exists, OuterRef, QuerySet

from accounts.models import User
from ats.keywords import TextIndex
from jobs.models import PostingContent, SavedJob
from jobs.services.postings import filter_current_postings, get_posting

MAX_SKILL_GAP_COUNT = 8


@dataclass(frozen=True)
class SkillGap:
    term: str
    job_count: int


@dataclass(frozen=True)
class SkillGapSummary:
    saved_job_count: int
    gaps: list[SkillGap]


def list_saved_jobs(*, user: User) -> QuerySet[SavedJob]:
    current_posting = filter_current_postings().filter(external_id=OuterRef("external_id"))
    return SavedJob.objects.filter(user=user).annotate(is_expired=~Exists(current_posting))


def save_job(*, user: User, external_id: str) -> SavedJob:
    posting = get_posting(user=user, external_id=external_id)
    snapshot = {field.name: getattr(posting, field.name) for field in PostingContent._meta.fields}
    SavedJob.objects.get_or_create(user=user, external_id=external_id, defaults=snapshot)
    return list_saved_jobs(user=user).get(external_id=external_id)


def remove_saved_job(*, user: User, external_id: str) -> None:
    SavedJob.objects.filter(user=user, external_id=external_id).delete()


def summarize_skill_gaps(*, user: User, cv_index: TextIndex) -> SkillGapSummary:
    """Return the skills that the CV lacks for the most saved jobs; hard skills win a tie."""
    saved_jobs = SavedJob.objects.filter(user=user).only("keywords").order_by("created_at")
    missing_keywords = [
        keyword
        for job in saved_jobs
        for keyword in job.get_keywords()
        if not cv_index.contains(keyword)
    ]
    missing_keywords.sort(key=lambda keyword: -keyword.weight)
    term_by_key = {keyword.key: keyword.term for keyword in missing_keywords}
    job_counts = Counter(keyword.key for keyword in missing_keywords)
    gaps = [
        SkillGap(term_by_key[key], job_count)
        for key, job_count in job_counts.most_common(MAX_SKILL_GAP_COUNT)
    ]
    return SkillGapSummary(len(saved_jobs), gaps)
