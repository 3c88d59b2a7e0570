"""Draft and submitted answers.

Provider calls run without a lock, so each write locks the session and repeats its checks.
"""

import math
from dataclasses import asdict
from typing import IO
from uuid import UUID

from django.db import transaction

from accounts.models import User
from ai.factory import start_deadline
from core.connections import release_database_connection
from core.errors import ApiError, ErrorCode
from core.rate_limits import enforce_rate_limit
from files.services import release_files, store_file
from interviews.models import MAX_ATTEMPTS_PER_QUESTION, InterviewAnswer, InterviewSession
from interviews.services.grading import grade_answer
from interviews.services.recordings import analyze_recording
from interviews.services.sessions import close_session, delete_draft, get_session, lock_session


def create_draft(
    *, user: User, session_id: UUID, answer_id: UUID, audio: IO[bytes], index: int | None = None
) -> InterviewAnswer:
    """Grade a recording for the current question. It replaces that question's earlier draft."""
    deadline = start_deadline()
    session = get_session(user=user, session_id=session_id)
    if existing := find_answer(session, answer_id):
        return existing
    check_can_record(session, session.answer_count if index is None else index)

    release_database_connection()
    content = audio.read()
    recording = analyze_recording(content, language=session.language, deadline=deadline)
    draft = InterviewAnswer(
        id=answer_id,
        user=user,
        session=session,
        index=session.answer_count,
        question=session.question_text,
        duration_sec=max(1, math.floor(recording.duration_seconds)),
        delivery=asdict(recording.delivery),
    )
    grade_answer(draft, transcript=recording.transcript, deadline=deadline)
    draft.audio = store_file(
        user=user, name=recording.file_name, content_type=recording.content_type, content=content
    )
    try:
        return store_draft(draft)
    finally:
        release_files([draft.audio_id])


@transaction.atomic
def store_draft(draft: InterviewAnswer) -> InterviewAnswer:
    session = lock_session(user=draft.user, session_id=draft.session_id)
    if existing := find_answer(session, draft.id):
        return existing
    check_can_record(session, draft.index)
    if previous_draft := session.draft_answer:
        draft.attempt_count = previous_draft.attempt_count + 1
        delete_draft(previous_draft)
    draft.save(force_insert=True)
    session.save(update_fields=["last_activity_at"])
    return draft


def submit_answer(
    *, user: User, session_id: UUID, index: int, transcript: str | None = None
) -> InterviewSession:
    """Accept the draft at index. Repeating the request changes nothing."""
    session = get_session(user=user, session_id=session_id)
    if index < session.answer_count:
        return session
    draft = get_draft(session, index)
    if transcript is not None and transcript.split() != draft.transcript.split():
        enforce_rate_limit(scope="ai", identity=user.pk)
        grade_answer(draft, transcript=transcript, deadline=start_deadline())
    store_submission(user=user, draft=draft)
    return get_session(user=user, session_id=session_id)


@transaction.atomic
def store_submission(*, user: User, draft: InterviewAnswer) -> None:
    session = lock_session(user=user, session_id=draft.session_id)
    if draft.index < session.answer_count:
        return
    if get_draft(session, draft.index).id != draft.id:
        raise ApiError(ErrorCode.EDIT_CONFLICT, f"A newer recording replaced answer_id={draft.id}")
    draft.save()
    session.answer_count += 1
    session.question_text = draft.next_question
    session.save()
    if session.answer_count == session.question_count:
        # Read again, because the prefetched draft has the scores from before a correction.
        close_session(get_session(user=user, session_id=session.id))


def find_answer(session: InterviewSession, answer_id: UUID) -> InterviewAnswer | None:
    """Return the answer stored under a client-generated id, or None if the id is unused."""
    answer = InterviewAnswer.objects.filter(id=answer_id).first()
    if answer is not None and answer.session_id != session.id:
        raise ApiError(ErrorCode.NOT_FOUND, f"session_id={session.id} has no answer_id={answer_id}")
    return answer


def get_draft(session: InterviewSession, index: int) -> InterviewAnswer:
    check_current_question(session, index)
    if session.draft_answer is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No draft answer has index={index}")
    return session.draft_answer


def check_can_record(session: InterviewSession, index: int) -> None:
    check_current_question(session, index)
    if session.draft_answer and session.draft_answer.remaining_attempt_count == 0:
        message = f"index={index} has reached MAX_ATTEMPTS_PER_QUESTION={MAX_ATTEMPTS_PER_QUESTION}"
        raise ApiError(ErrorCode.TOO_MANY_ATTEMPTS, message)


def check_current_question(session: InterviewSession, index: int) -> None:
    if not session.is_in_progress:
        raise ApiError(ErrorCode.INTERVIEW_ENDED, f"The interview has status={session.status}")
    if index != session.answer_count:
        message = f"index={index} differs from the current index={session.answer_count}"
        raise ApiError(ErrorCode.QUESTION_CHANGED, message)
