from rest_framework import serializers

from core.serializers import EnumField
from interviews.models import InterviewDimension
from interviews.serializers.answers import DimensionScoresSerializer
from interviews.serializers.sessions import InterviewSummarySerializer
from interviews.services.progress import Focus, Progress


class InterviewProgressPointSerializer(DimensionScoresSerializer):
    id = serializers.UUIDField()
    started_at = serializers.DateTimeField(source="created_at")
    overall = serializers.IntegerField()


class InterviewFocusSerializer(serializers.Serializer[Focus]):
    dimension = EnumField(InterviewDimension)
    mean_score = serializers.IntegerField()
    latest_interview = InterviewSummarySerializer()


class InterviewProgressSerializer(serializers.Serializer[Progress]):
    points = InterviewProgressPointSerializer(many=True)
    focus = InterviewFocusSerializer(allow_null=True)
