from django.db import models

from accounts.models import OwnedModel
from cvs.models import CvDocument
from rewrites.tailoring.changes import LineChange

MAX_PROMPT_LENGTH = 300


class Rewrite(OwnedModel):
    cv = models.ForeignKey(CvDocument, on_delete=models.CASCADE, related_name="+")
    line_id = models.TextField()
    prompt = models.CharField(max_length=MAX_PROMPT_LENGTH)
    original = models.TextField()
    suggestion = models.TextField()
    warnings = models.JSONField(default=list)
    accepted = models.BooleanField(null=True)


class Tailoring(OwnedModel):
    """What tailoring changed in one CV version. It has the same id as that version."""

    cv = models.OneToOneField(CvDocument, on_delete=models.CASCADE, related_name="+")
    match_percent_before = models.PositiveSmallIntegerField()
    changes = models.JSONField(default=list)
    warnings = models.JSONField(default=list)

    def get_changes(self) -> list[LineChange]:
        return [LineChange(**change) for change in self.changes]
