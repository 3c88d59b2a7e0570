from pathlib import PurePath

from django.db import models
from django.db.models import Q

from accounts.models import OwnedModel
from ats.scoring import Grade, get_grade
from core.choices import Language, Seniority
from cvs.models import CvDocument, JobDescription
from files.models import StoredFile
from interviews.delivery.scoring import Delivery

MAX_ROLE_LENGTH = 200
MIN_QUESTION_COUNT = 3
MAX_QUESTION_COUNT = 10
MAX_ATTEMPTS_PER_QUESTION = 3


class InterviewStyle(models.TextChoices):
    BEHAVIOURAL = "behavioural"
    TECHNICAL = "technical"
    MIXED = "mixed"


class InterviewStatus(models.TextChoices):
    IN_PROGRESS = "in_progress"
    # Part of the API contract but never stored: answers are graded on upload, so closing is atomic.
    SCORING = "scoring"
    COMPLETE = "complete"
    ABANDONED = "abandoned"


class InterviewDimension(models.TextChoices):
    CONFIDENCE = "confidence"
    RELEVANCE = "relevance"
    CLARITY = "clarity"
    DELIVERY = "delivery"


class InterviewSession(OwnedModel):
    role = models.CharField(max_length=MAX_ROLE_LENGTH)
    seniority = models.CharField(max_length=10, choices=Seniority)
    style = models.CharField(max_length=20, choices=InterviewStyle)
    language = models.CharField(max_length=2, choices=Language)
    question_count = models.PositiveSmallIntegerField()
    cv = models.ForeignKey(CvDocument, null=True, on_delete=models.SET_NULL, related_name="+")
    job_description = models.ForeignKey(
        JobDescription, null=True, on_delete=models.SET_NULL, related_name="+"
    )
    charged_month_key = models.CharField(max_length=7)

    status = models.CharField(
        max_length=20, choices=InterviewStatus, default=InterviewStatus.IN_PROGRESS
    )
    # The number of submitted answers, which is also the index of the current question.
    answer_count = models.PositiveSmallIntegerField(default=0)
    question_text = models.TextField(blank=True)
    last_activity_at = models.DateTimeField(auto_now=True)
    ended_at = models.DateTimeField(null=True)

    confidence = models.PositiveSmallIntegerField(null=True)
    relevance = models.PositiveSmallIntegerField(null=True)
    clarity = models.PositiveSmallIntegerField(null=True)
    delivery = models.PositiveSmallIntegerField(null=True)
    overall = models.PositiveSmallIntegerField(null=True)

    class Meta:
        indexes = [
            models.Index(
                name="open_interview_activity",
                fields=["last_activity_at"],
                condition=Q(status=InterviewStatus.IN_PROGRESS),
            )
        ]
        constraints = [
            models.CheckConstraint(
                name="interview_has_score_when_complete",
                condition=Q(status=InterviewStatus.COMPLETE) ^ Q(overall__isnull=True),
            ),
            models.CheckConstraint(
                name="interview_answers_within_question_count",
                condition=Q(answer_count__lte=models.F("question_count")),
            ),
        ]

    @property
    def is_in_progress(self) -> bool:
        return self.status == InterviewStatus.IN_PROGRESS

    @property
    def is_at_last_question(self) -> bool:
        return self.answer_count + 1 == self.question_count

    @property
    def current_question(self) -> dict[str, int | str] | None:
        if not self.is_in_progress:
            return None
        return {"index": self.answer_count, "text": self.question_text}

    @property
    def submitted_answers(self) -> list["InterviewAnswer"]:
        return [answer for answer in self.answers.all() if answer.index < self.answer_count]

    @property
    def draft_answer(self) -> "InterviewAnswer | None":
        drafts = (answer for answer in self.answers.all() if answer.index == self.answer_count)
        return next(drafts, None)

    @property
    def grades(self) -> dict[str, Grade] | None:
        if self.overall is None:
            return None
        score_names = ["overall", *InterviewDimension.values]
        return {name: get_grade(getattr(self, name)) for name in score_names}


class InterviewAnswer(OwnedModel):
    """A graded recording. It is a draft while its index is that of the current question."""

    session = models.ForeignKey(InterviewSession, on_delete=models.CASCADE, related_name="answers")
    index = models.PositiveSmallIntegerField()
    attempt_count = models.PositiveSmallIntegerField(default=1)
    question = models.TextField()

    audio = models.ForeignKey(StoredFile, on_delete=models.RESTRICT, related_name="+")
    duration_sec = models.PositiveSmallIntegerField()
    # A Delivery, measured with the transcriber's text. A correction does not change it.
    delivery = models.JSONField()

    transcript = models.TextField()
    transcript_segments = models.JSONField()
    scores = models.JSONField()
    quote = models.TextField()
    strength = models.TextField()
    improvement = models.TextField()
    sample_answer = models.TextField()
    sample_answer_warnings = models.JSONField(default=list)
    # Not sent to the client until this answer is submitted.
    next_question = models.TextField(blank=True)

    class Meta:
        ordering = ["index"]
        constraints = [
            models.UniqueConstraint(name="one_answer_per_question", fields=["session", "index"])
        ]

    @property
    def feedback(self) -> str:
        return f"“{self.quote}”\n{self.strength}\n{self.improvement}"

    @property
    def remaining_attempt_count(self) -> int:
        return MAX_ATTEMPTS_PER_QUESTION - self.attempt_count

    @property
    def audio_extension(self) -> str:
        return PurePath(self.audio.name).suffix.removeprefix(".")

    def get_delivery(self) -> Delivery:
        return Delivery(**self.delivery)
