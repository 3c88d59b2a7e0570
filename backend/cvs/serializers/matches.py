from typing import Any

from rest_framework import serializers

from ats.document import ParserRisk
from ats.keywords import SkillKind
from ats.scoring import Grade
from core.choices import Seniority
from core.serializers import EnumField, OptionalTextField
from cvs.models import MAX_JOB_TEXT_LENGTH, JobDescription, MatchResult

MIN_JOB_TEXT_LENGTH = 80


class JobDescriptionSerializer(serializers.Serializer[JobDescription]):
    id = serializers.UUIDField()
    title = serializers.CharField()
    company = serializers.CharField()
    text = serializers.CharField()
    url = serializers.CharField()
    seniority = EnumField(Seniority, allow_null=True, source="get_seniority")
    created_at = serializers.DateTimeField()


class CreateJobDescriptionSerializer(serializers.Serializer[Any]):
    text = serializers.CharField(min_length=MIN_JOB_TEXT_LENGTH, max_length=MAX_JOB_TEXT_LENGTH)
    title = OptionalTextField(max_length=200)
    company = OptionalTextField(max_length=200)


class CreateMatchSerializer(CreateJobDescriptionSerializer):
    id = serializers.UUIDField(source="match_id")
    cv_id = serializers.UUIDField()
    text = serializers.CharField(
        min_length=MIN_JOB_TEXT_LENGTH, max_length=MAX_JOB_TEXT_LENGTH, required=False
    )
    job_description_id = serializers.UUIDField(
        required=False, help_text="A saved post, in place of text, title and company."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("text" in attrs) == ("job_description_id" in attrs):
            raise serializers.ValidationError({"text": "Send either text or jobDescriptionId."})
        return attrs


class MatchKeywordSerializer(serializers.Serializer[Any]):
    term = serializers.CharField()
    kind = EnumField(SkillKind)
    weight = serializers.IntegerField()
    is_matched = serializers.BooleanField()


class MatchResultSerializer(serializers.Serializer[MatchResult]):
    id = serializers.UUIDField()
    cv_id = serializers.UUIDField()
    job_description_id = serializers.UUIDField()
    title = serializers.CharField(source="job_description.title")
    company = serializers.CharField(source="job_description.company")
    match_percent = serializers.IntegerField()
    grade = EnumField(Grade)
    missing_keywords = serializers.ListField(child=serializers.CharField())
    keywords = MatchKeywordSerializer(many=True)
    parser_risks = serializers.ListField(child=EnumField(ParserRisk))
    created_at = serializers.DateTimeField()
