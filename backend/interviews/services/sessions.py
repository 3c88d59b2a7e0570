from uuid import UUID

from django.db import transaction
from django.db.models import Prefetch, QuerySet
from django.utils import timezone

from accounts.models import User
from accounts.ownership import find_owned, get_owned
from ai.factory import start_deadline
from billing.services.usage import get_month_key, refund_usage, run_metered_action
from core.choices import Counter
from core.events import publish_status
from cvs.services.documents import get_ready_cv
from cvs.services.job_descriptions import get_job_description
from files.services import release_files
from interviews.interviewer.assessment import generate_first_question
from interviews.models import InterviewAnswer, InterviewDimension, InterviewSession, InterviewStatus
from interviews.services.grading import build_context
from interviews.services.progress import calculate_mean_score

SESSIONS_WITH_ANSWERS = InterviewSession.objects.prefetch_related(
    Prefetch("answers", InterviewAnswer.objects.select_related("audio"))
)


def list_sessions(*, user: User) -> QuerySet[InterviewSession]:
    return SESSIONS_WITH_ANSWERS.filter(user=user)


def get_session(*, user: User, session_id: UUID) -> InterviewSession:
    return get_owned(SESSIONS_WITH_ANSWERS, user=user, resource_id=session_id)


def lock_session(*, user: User, session_id: UUID) -> InterviewSession:
    """Every change to a session or its answers holds this lock."""
    return get_owned(SESSIONS_WITH_ANSWERS.select_for_update(), user=user, resource_id=session_id)


def start_session(
    *,
    user: User,
    session_id: UUID,
    role: str,
    seniority: str,
    style: str,
    question_count: int,
    language: str | None = None,
    cv_id: UUID | None = None,
    job_description_id: UUID | None = None,
) -> InterviewSession:
    session = InterviewSession(
        id=session_id,
        user=user,
        role=role,
        seniority=seniority,
        style=style,
        question_count=question_count,
        language=language or user.language,
    )
    if cv_id:
        session.cv = get_ready_cv(user=user, cv_id=cv_id)
    if job_description_id:
        session.job_description = get_job_description(
            user=user, job_description_id=job_description_id
        )
    context = build_context(session)

    def store_session(first_question: str) -> InterviewSession:
        session.question_text = first_question
        session.charged_month_key = get_month_key()
        session.save(force_insert=True)
        publish_session_status(session)
        return session

    return run_metered_action(
        user=user,
        counter=Counter.INTERVIEWS,
        find_existing=lambda: find_owned(SESSIONS_WITH_ANSWERS, user=user, resource_id=session_id),
        produce_result=lambda: generate_first_question(context, deadline=start_deadline()),
        store_result=store_session,
    )


@transaction.atomic
def end_session(*, user: User, session_id: UUID) -> InterviewSession:
    session = lock_session(user=user, session_id=session_id)
    if session.is_in_progress:
        close_session(session)
    return get_session(user=user, session_id=session_id)


@transaction.atomic
def delete_session(*, user: User, session_id: UUID) -> None:
    session = end_session(user=user, session_id=session_id)
    release_files(answer.audio_id for answer in session.answers.all())
    session.delete()


def close_session(session: InterviewSession) -> None:
    """Score the submitted answers of a locked, open session, or refund it if there are none."""
    if draft := session.draft_answer:
        delete_draft(draft)
    if session.answer_count == 0:
        session.status = InterviewStatus.ABANDONED
        refund_usage(
            user=session.user, counter=Counter.INTERVIEWS, month_key=session.charged_month_key
        )
    else:
        session.status = InterviewStatus.COMPLETE
        set_session_scores(session)
    session.question_text = ""
    session.ended_at = timezone.now()
    session.save()
    publish_session_status(session)


def delete_draft(draft: InterviewAnswer) -> None:
    draft.delete()
    release_files([draft.audio_id])


def set_session_scores(session: InterviewSession) -> None:
    answers = session.submitted_answers
    scores = {
        dimension: calculate_mean_score(answer.scores[dimension] for answer in answers)
        for dimension in InterviewDimension.values
    }
    for dimension, score in scores.items():
        setattr(session, dimension, score)
    session.overall = calculate_mean_score(scores.values())


def publish_session_status(session: InterviewSession) -> None:
    publish_status(
        user_id=session.user_id,
        resource_type="interview",
        resource_id=session.id,
        status=session.status,
    )
