from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from ats.scoring import Grade, MessageKey, Priority, ScoreSection
from core.choices import Language
from core.serializers import EnumField
from cvs.models import AtsReport


@extend_schema_field(
    {"type": "object", "additionalProperties": {"oneOf": [{"type": "string"}, {"type": "integer"}]}}
)
class MessageParamsField(serializers.DictField):
    pass


class AtsMessageSerializer(serializers.Serializer[Any]):
    key = EnumField(MessageKey)
    params = MessageParamsField()


class ReplacementSerializer(serializers.Serializer[Any]):
    original = serializers.CharField()
    corrected = serializers.CharField()


class AtsNoteSerializer(serializers.Serializer[Any]):
    section = EnumField(ScoreSection)
    message = AtsMessageSerializer()


class AtsFixSerializer(AtsNoteSerializer):
    priority = EnumField(Priority)
    line_id = serializers.CharField(
        allow_null=True, help_text="A line id, or a section id for a heading."
    )
    score_delta = serializers.FloatField()
    replacement = ReplacementSerializer(allow_null=True)


class AtsGradesSerializer(serializers.Serializer[Any]):
    overall = EnumField(Grade)
    formatting = EnumField(Grade)
    keywords = EnumField(Grade)
    spelling = EnumField(Grade)
    impact = EnumField(Grade)


class AtsReportSerializer(serializers.Serializer[AtsReport]):
    id = serializers.UUIDField()
    cv_id = serializers.UUIDField()
    overall = serializers.IntegerField()
    previous_overall = serializers.IntegerField(allow_null=True)
    formatting = serializers.IntegerField()
    keywords = serializers.IntegerField()
    spelling = serializers.IntegerField()
    impact = serializers.IntegerField()
    grades = AtsGradesSerializer()
    fixes = AtsFixSerializer(many=True)
    passed_checks = AtsNoteSerializer(many=True)
    notices = AtsNoteSerializer(many=True)
    is_outdated = serializers.BooleanField()
    created_at = serializers.DateTimeField()


class CreateReportSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="report_id")


class RoleQuerySerializer(serializers.Serializer[Any]):
    language = EnumField(Language, default=Language.ENGLISH.value)


class RoleSerializer(serializers.Serializer[Any]):
    id = serializers.CharField()
    title = serializers.CharField()


class RoleListSerializer(serializers.Serializer[Any]):
    results = RoleSerializer(many=True)
    next = serializers.CharField(allow_null=True)
