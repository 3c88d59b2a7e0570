import math
from collections.abc import Iterable
from dataclasses import dataclass
from statistics import fmean

from django.db.models import QuerySet

from accounts.models import User
from interviews.models import InterviewDimension, InterviewSession, InterviewStatus

CHART_SESSION_COUNT = 20
FOCUS_SESSION_COUNT = 5


@dataclass(frozen=True)
class Focus:
    """The weakest dimension of the most recent interviews."""

    dimension: InterviewDimension
    mean_score: int
    latest_interview: InterviewSession


@dataclass(frozen=True)
class Progress:
    points: list[InterviewSession]  # Oldest first.
    focus: Focus | None


def list_history(*, user: User) -> QuerySet[InterviewSession]:
    return InterviewSession.objects.filter(user=user).exclude(status=InterviewStatus.ABANDONED)


def get_progress(*, user: User) -> Progress:
    completed = InterviewSession.objects.filter(user=user, status=InterviewStatus.COMPLETE)
    newest_first = list(completed.order_by("-created_at")[:CHART_SESSION_COUNT])
    focus = find_focus(newest_first[:FOCUS_SESSION_COUNT]) if newest_first else None
    return Progress(points=newest_first[::-1], focus=focus)


def find_focus(newest_first: list[InterviewSession]) -> Focus:
    mean_score, dimension = min(
        (calculate_mean_score(getattr(session, dimension) for session in newest_first), dimension)
        for dimension in InterviewDimension
    )
    return Focus(dimension, mean_score, latest_interview=newest_first[0])


def calculate_mean_score(scores: Iterable[int]) -> int:
    """Round half up, as a user who checks the mean expects; round() rounds half to even."""
    return math.floor(fmean(scores) + 0.5)
