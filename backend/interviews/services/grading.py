"""Converts an interview's rows to the interviewer's input, and its output to an answer row."""

from dataclasses import asdict

from ai.deadline import Deadline
from ai.redaction import redact_cv
from core.connections import release_database_connection
from interviews.delivery.fillers import split_at_fillers
from interviews.interviewer.assessment import InterviewContext, Turn, assess_answer
from interviews.models import InterviewAnswer, InterviewSession

# Every answer's request repeats the CV and the job post, so each is cut to about three pages.
MAX_DOCUMENT_LENGTH = 8000


def build_context(session: InterviewSession) -> InterviewContext:
    job = session.job_description
    job_text = "\n".join([job.title, job.company, job.text]).strip() if job else ""
    cv_text = redact_cv(session.cv.get_content()) if session.cv else ""
    return InterviewContext(
        role=session.role,
        seniority=session.seniority,
        style=session.style,
        language=session.language,
        job=job_text[:MAX_DOCUMENT_LENGTH],
        cv=cv_text[:MAX_DOCUMENT_LENGTH],
        earlier_answers=tuple(
            Turn(answer.question, answer.transcript) for answer in session.submitted_answers
        ),
    )


def grade_answer(answer: InterviewAnswer, *, transcript: str, deadline: Deadline) -> None:
    """Set the transcript of answer and every field that derives from it. Does not save."""
    session = answer.session
    context = build_context(session)
    release_database_connection()
    assessment = assess_answer(
        context,
        Turn(answer.question, transcript),
        is_last=session.is_at_last_question,
        deadline=deadline,
    )
    answer.transcript = transcript
    answer.transcript_segments = [
        asdict(segment) for segment in split_at_fillers(transcript, session.language)
    ]
    answer.scores = {
        "confidence": assessment.confidence,
        "relevance": assessment.relevance,
        "clarity": assessment.clarity,
        "delivery": answer.get_delivery().score,
    }
    answer.quote = assessment.quote
    answer.strength = assessment.strength
    answer.improvement = assessment.improvement
    answer.sample_answer = assessment.sample_answer
    answer.sample_answer_warnings = assessment.sample_answer_warnings
    answer.next_question = assessment.next_question
