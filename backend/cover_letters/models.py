from django.db import models

from accounts.models import OwnedModel
from cvs.models import FIRST_REVISION, CvDocument, JobDescription


class LetterTone(models.TextChoices):
    FORMAL = "formal"
    FRIENDLY = "friendly"


class LetterLength(models.TextChoices):
    SHORT = "short"
    STANDARD = "standard"


class CoverLetter(OwnedModel):
    cv = models.ForeignKey(CvDocument, null=True, on_delete=models.SET_NULL, related_name="+")
    job_description = models.ForeignKey(JobDescription, on_delete=models.CASCADE, related_name="+")
    tone = models.CharField(max_length=10, choices=LetterTone)
    length = models.CharField(max_length=10, choices=LetterLength)

    # Copied from the CV, so that the letter can be printed after the CV is deleted.
    language = models.CharField(max_length=10)
    sender_name = models.TextField(blank=True)
    contact_lines = models.JSONField(default=list)

    body = models.TextField(blank=True)
    warnings = models.JSONField(default=list)
    is_edited = models.BooleanField(default=False)
    # Increases with each edit and regeneration.
    revision = models.PositiveIntegerField(default=FIRST_REVISION)
    updated_at = models.DateTimeField(auto_now=True)


class Regeneration(OwnedModel):
    """The id of a completed regeneration request, so that repeating it counts nothing."""

    letter = models.ForeignKey(CoverLetter, on_delete=models.CASCADE, related_name="+")
