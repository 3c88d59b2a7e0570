from typing import Any

from rest_framework import serializers

from ats.scoring import Grade
from core.choices import Language, Seniority
from core.serializers import EnumField
from interviews.models import (
    MAX_QUESTION_COUNT,
    MAX_ROLE_LENGTH,
    MIN_QUESTION_COUNT,
    InterviewSession,
    InterviewStatus,
    InterviewStyle,
)
from interviews.serializers.answers import InterviewAnswerSerializer


class InterviewGradesSerializer(serializers.Serializer[Any]):
    overall = EnumField(Grade)
    confidence = EnumField(Grade)
    relevance = EnumField(Grade)
    clarity = EnumField(Grade)
    delivery = EnumField(Grade)


class InterviewQuestionSerializer(serializers.Serializer[Any]):
    index = serializers.IntegerField()
    text = serializers.CharField()


class InterviewSummarySerializer(serializers.Serializer[InterviewSession]):
    id = serializers.UUIDField()
    role = serializers.CharField()
    seniority = EnumField(Seniority)
    style = EnumField(InterviewStyle)  # type: ignore[assignment]  # Field.style has the same name.
    language = EnumField(Language)
    question_count = serializers.IntegerField()
    answer_count = serializers.IntegerField()
    cv_id = serializers.UUIDField(allow_null=True)
    job_description_id = serializers.UUIDField(allow_null=True)
    status = EnumField(InterviewStatus)
    confidence = serializers.IntegerField(allow_null=True)
    relevance = serializers.IntegerField(allow_null=True)
    clarity = serializers.IntegerField(allow_null=True)
    delivery = serializers.IntegerField(allow_null=True)
    overall = serializers.IntegerField(allow_null=True)
    grades = InterviewGradesSerializer(allow_null=True)
    started_at = serializers.DateTimeField(source="created_at")
    ended_at = serializers.DateTimeField(allow_null=True)


class InterviewSessionSerializer(InterviewSummarySerializer):
    user_id = serializers.UUIDField()
    answers = InterviewAnswerSerializer(source="submitted_answers", many=True)
    current_question = InterviewQuestionSerializer(allow_null=True)
    draft_answer = InterviewAnswerSerializer(allow_null=True)


class StartInterviewSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="session_id")
    role = serializers.CharField(max_length=MAX_ROLE_LENGTH)
    seniority = EnumField(Seniority)
    style = EnumField(InterviewStyle)  # type: ignore[assignment]  # Field.style has the same name.
    question_count = serializers.IntegerField(
        min_value=MIN_QUESTION_COUNT, max_value=MAX_QUESTION_COUNT
    )
    language = EnumField(Language, required=False, help_text="Defaults to the user's language.")
    cv_id = serializers.UUIDField(required=False, allow_null=True)
    job_description_id = serializers.UUIDField(required=False, allow_null=True)
