from datetime import datetime
from itertools import groupby

from django.db import models

from accounts.models import OwnedModel
from cover_letters.models import CoverLetter
from cvs.models import CvDocument, JobDescription

MAX_NOTES_LENGTH = 2000


class Stage(models.TextChoices):
    APPLIED = "applied"
    SCREENING = "screening"
    INTERVIEW = "interview"
    OFFER = "offer"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"


class Application(OwnedModel):
    company = models.CharField(max_length=200)
    title = models.CharField(max_length=200)
    job_url = models.URLField(max_length=2000, blank=True)
    stage = models.CharField(max_length=10, choices=Stage)
    applied_at = models.DateField()
    notes = models.CharField(max_length=MAX_NOTES_LENGTH, blank=True)
    cv = models.ForeignKey(CvDocument, null=True, on_delete=models.SET_NULL, related_name="+")
    cover_letter = models.ForeignKey(
        CoverLetter, null=True, on_delete=models.SET_NULL, related_name="+"
    )
    job_description = models.ForeignKey(
        JobDescription, null=True, on_delete=models.SET_NULL, related_name="+"
    )
    # Field name -> Unix time of the edit that set its value.
    edit_timestamps = models.JSONField(default=dict)
    updated_at = models.DateTimeField(auto_now=True)

    prefetched_stage_changes: list["StageChange"]  # Set by list_applications.

    @property
    def stage_history(self) -> list["StageChange"]:
        """Return the stage changes, oldest first, without repeats of the preceding stage."""
        runs = groupby(self.prefetched_stage_changes, key=lambda change: change.stage)
        return [next(changes) for _, changes in runs]

    @property
    def stage_changed_at(self) -> datetime:
        return self.stage_history[-1].changed_at


class StageChange(OwnedModel):
    application = models.ForeignKey(
        Application, on_delete=models.CASCADE, related_name="stage_changes"
    )
    stage = models.CharField(max_length=10, choices=Stage)
    changed_at = models.DateTimeField()

    class Meta:
        ordering = ["changed_at", "created_at"]


class DeletedApplication(OwnedModel):
    """The id of a deleted application, so that a replayed creation does not restore it."""
