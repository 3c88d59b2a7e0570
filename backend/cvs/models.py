from django.db import models
from pydantic import TypeAdapter

from accounts.models import OwnedModel
from ats.document import Cv
from ats.keywords import Keyword
from ats.scoring import Grade, Report, ScoreSection, get_grade
from core.choices import Seniority
from files.models import StoredFile

MAX_TITLE_LENGTH = 80
MAX_JOB_TEXT_LENGTH = 20_000
FIRST_REVISION = 1

CV_ADAPTER = TypeAdapter(Cv)
REPORT_ADAPTER = TypeAdapter(Report)
KEYWORDS_ADAPTER = TypeAdapter(list[Keyword])


class SourceType(models.TextChoices):
    PDF = "pdf"
    DOCX = "docx"
    TAILORED = "tailored"


class CvStatus(models.TextChoices):
    PARSING = "parsing"
    SCORING = "scoring"
    READY = "ready"
    FAILED = "failed"


PENDING_STATUSES = (CvStatus.PARSING, CvStatus.SCORING)


class JobDescription(OwnedModel):
    title = models.CharField(max_length=200, blank=True)
    company = models.CharField(max_length=200, blank=True)
    text = models.TextField()
    keywords = models.JSONField(default=list)
    # Copied from a posting of the jobs feed; blank for a pasted post.
    url = models.URLField(max_length=2000, blank=True)
    seniority = models.CharField(max_length=10, choices=Seniority, blank=True)

    def get_seniority(self) -> Seniority | None:
        return Seniority(self.seniority) if self.seniority else None

    def get_keywords(self) -> list[Keyword]:
        return KEYWORDS_ADAPTER.validate_python(self.keywords)


class CvDocument(OwnedModel):
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    source_file = models.ForeignKey(
        StoredFile, null=True, on_delete=models.RESTRICT, related_name="+"
    )
    source_type = models.CharField(max_length=10, choices=SourceType)
    parent_cv = models.ForeignKey(
        "self", null=True, on_delete=models.CASCADE, related_name="versions"
    )
    job_description = models.ForeignKey(
        JobDescription, null=True, on_delete=models.SET_NULL, related_name="+"
    )
    template_id = models.CharField(max_length=40, default="classic")
    target_role = models.CharField(max_length=100, blank=True)

    language = models.CharField(max_length=10, blank=True)
    sections = models.JSONField(default=list)
    # The uploaded file's SourceLayout. An edit empties it: an edited CV leaves only as an export.
    layout = models.JSONField(default=dict)
    # Increases with each change of `sections`.
    revision = models.PositiveIntegerField(default=FIRST_REVISION)
    latest_report = models.OneToOneField(
        "AtsReport", null=True, on_delete=models.SET_NULL, related_name="+"
    )

    status = models.CharField(max_length=10, choices=CvStatus)
    error_code = models.CharField(max_length=40, blank=True)
    error_params = models.JSONField(default=dict)
    attempt_count = models.PositiveSmallIntegerField(default=1)
    attempt_deadline = models.DateTimeField(null=True)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        indexes = [
            models.Index(
                name="pending_cv_deadline",
                fields=["attempt_deadline"],
                condition=models.Q(status__in=PENDING_STATUSES),
            )
        ]
        constraints = [models.CheckConstraint(name="cv_has_title", condition=~models.Q(title=""))]

    @property
    def parser_risks(self) -> list[str]:
        return list(self.layout.get("parser_risks", ()))

    def get_content(self) -> Cv:
        return CV_ADAPTER.validate_python(
            {"language": self.language, "sections": self.sections, "layout": self.layout}
        )

    def set_content(self, content: Cv) -> None:
        data = CV_ADAPTER.dump_python(content, mode="json")
        self.language = data["language"]
        self.sections = data["sections"]
        self.layout = data["layout"]


class AtsReport(OwnedModel):
    cv = models.ForeignKey(CvDocument, on_delete=models.CASCADE, related_name="reports")
    # The inputs that were scored.
    cv_revision = models.PositiveIntegerField()
    target_role = models.CharField(max_length=100, blank=True)

    previous_overall = models.PositiveSmallIntegerField(null=True)
    overall = models.PositiveSmallIntegerField()
    formatting = models.PositiveSmallIntegerField()
    keywords = models.PositiveSmallIntegerField()
    spelling = models.PositiveSmallIntegerField()
    impact = models.PositiveSmallIntegerField()
    fixes = models.JSONField(default=list)
    passed_checks = models.JSONField(default=list)
    notices = models.JSONField(default=list)

    @property
    def grades(self) -> dict[str, Grade]:
        return {str(name): get_grade(getattr(self, name)) for name in ("overall", *ScoreSection)}

    def is_outdated_for(self, cv: CvDocument) -> bool:
        # A linked job supplies the keywords, so the role has no effect on the score.
        has_role_changed = cv.job_description_id is None and self.target_role != cv.target_role
        return self.cv_revision != cv.revision or has_role_changed

    @property
    def is_outdated(self) -> bool:
        return self.is_outdated_for(self.cv)

    def has_result(self, result: Report) -> bool:
        data = REPORT_ADAPTER.dump_python(result, mode="json")
        return all(getattr(self, name) == value for name, value in data.items())


class MatchResult(OwnedModel):
    cv = models.ForeignKey(CvDocument, on_delete=models.CASCADE, related_name="+")
    job_description = models.ForeignKey(JobDescription, on_delete=models.CASCADE, related_name="+")
    match_percent = models.PositiveSmallIntegerField()
    keywords = models.JSONField()
    missing_keywords = models.JSONField()
    parser_risks = models.JSONField()

    @property
    def grade(self) -> Grade:
        return get_grade(self.match_percent)
