from datetime import datetime, timedelta

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.utils import timezone

from accounts.models import OwnedModel
from ats.keywords import Keyword
from core.choices import Seniority
from cvs.models import KEYWORDS_ADAPTER, MAX_JOB_TEXT_LENGTH

POSTING_LIFETIME = timedelta(days=60)


def calculate_expiry_cutoff() -> datetime:
    """Return the import time at or before which a posting has expired."""
    return timezone.now() - POSTING_LIFETIME


class PostingContent(models.Model):
    """The fields that a posting and its shortlisted snapshot share."""

    external_id = models.CharField(max_length=200)
    title = models.CharField(max_length=200)
    company = models.CharField(max_length=200)
    location = models.TextField(blank=True)
    remote = models.BooleanField(default=False)
    seniority = models.CharField(max_length=10, choices=Seniority, blank=True)
    posted_at = models.DateTimeField()
    url = models.URLField(max_length=2000)
    description = models.TextField()
    keywords = models.JSONField(default=list)

    class Meta:
        abstract = True

    def get_keywords(self) -> list[Keyword]:
        return KEYWORDS_ADAPTER.validate_python(self.keywords)

    def get_match_text(self) -> str:
        """Return as much of the description as Job match accepts."""
        return self.description[:MAX_JOB_TEXT_LENGTH].strip()


class JobPosting(PostingContent):
    # Built by jobs.search_terms.
    search_terms = ArrayField(models.TextField())
    title_terms = ArrayField(models.TextField())
    imported_at = models.DateTimeField()

    class Meta:
        constraints = [models.UniqueConstraint(name="unique_external_id", fields=["external_id"])]
        indexes = [
            models.Index(name="posting_recency", fields=["-posted_at", "-id"]),
            GinIndex(
                name="posting_search_terms", fields=["search_terms"], gin_pending_list_limit=512
            ),
        ]


class SavedJob(OwnedModel, PostingContent):
    class Meta:
        constraints = [
            models.UniqueConstraint(name="one_snapshot_per_posting", fields=["user", "external_id"])
        ]
