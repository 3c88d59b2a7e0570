import uuid
from typing import Any

from rest_framework import serializers

from ai.facts.validator import FactWarning
from core.serializers import EnumField
from interviews.delivery.scoring import Delivery, PaceRating
from interviews.models import InterviewAnswer

# About twice what a fast speaker says in three minutes.
MAX_TRANSCRIPT_LENGTH = 8000


class TranscriptSegmentSerializer(serializers.Serializer[Any]):
    text = serializers.CharField()
    is_filler = serializers.BooleanField()


class DimensionScoresSerializer(serializers.Serializer[Any]):
    confidence = serializers.IntegerField()
    relevance = serializers.IntegerField()
    clarity = serializers.IntegerField()
    delivery = serializers.IntegerField()


class AnswerDeliverySerializer(serializers.Serializer[Delivery]):
    speaking_seconds = serializers.FloatField()
    words_per_minute = serializers.IntegerField()
    pace_rating = EnumField(PaceRating)
    filler_count = serializers.IntegerField()
    pause_count = serializers.IntegerField()
    longest_pause_seconds = serializers.FloatField()


class InterviewAnswerSerializer(serializers.Serializer[InterviewAnswer]):
    id = serializers.UUIDField()
    session_id = serializers.UUIDField()
    index = serializers.IntegerField()
    question = serializers.CharField()
    audio_key = serializers.UUIDField(source="audio_id", help_text="A key for GET /files/{key}.")
    audio_extension = serializers.CharField()
    duration_sec = serializers.IntegerField()
    remaining_attempt_count = serializers.IntegerField()
    transcript = serializers.CharField()
    transcript_segments = TranscriptSegmentSerializer(many=True)
    scores = DimensionScoresSerializer()
    delivery = AnswerDeliverySerializer(source="get_delivery")
    feedback = serializers.CharField(help_text="The quote, strength and improvement as one text.")
    quote = serializers.CharField()
    strength = serializers.CharField()
    improvement = serializers.CharField()
    sample_answer = serializers.CharField()
    sample_answer_warnings = serializers.SerializerMethodField()

    def get_sample_answer_warnings(self, answer: InterviewAnswer) -> list[FactWarning]:
        return list(answer.sample_answer_warnings)


class UploadAnswerSerializer(serializers.Serializer[Any]):
    # An empty file gets its own error code from decoding.
    audio = serializers.FileField(allow_empty_file=True, help_text="M4A, MP3 or WAV.")
    id = serializers.UUIDField(source="answer_id", default=uuid.uuid4)
    index = serializers.IntegerField(
        required=False,
        help_text="The question that was answered. A stale index gets question_changed.",
    )


class SubmitAnswerSerializer(serializers.Serializer[Any]):
    transcript = serializers.CharField(
        max_length=MAX_TRANSCRIPT_LENGTH, required=False, allow_null=True
    )
