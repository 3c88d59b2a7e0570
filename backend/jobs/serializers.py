from typing import Any

from django.core import signing
from pydantic import TypeAdapter
from rest_framework import serializers

from ats.scoring import Grade, get_grade
from core.choices import Seniority
from core.serializers import EnumField
from jobs.models import PostingContent, SavedJob
from jobs.services.postings import calculate_match_percent
from jobs.services.search import SearchCursor
from jobs.services.shortlist import SkillGap, SkillGapSummary

CURSOR_ADAPTER = TypeAdapter(SearchCursor)


def encode_cursor(cursor: SearchCursor) -> str:
    return signing.dumps(CURSOR_ADAPTER.dump_python(cursor, mode="json"))


class ChosenCvSerializer(serializers.Serializer[Any]):
    cv_id = serializers.UUIDField(required=False, help_text="The CV that `matchPercent` is for.")


class JobSearchSerializer(serializers.Serializer[Any]):
    q = serializers.CharField(source="query", max_length=200, required=False, allow_blank=True)
    location = serializers.CharField(max_length=200, required=False, allow_blank=True)
    remote = serializers.BooleanField(required=False, allow_null=True)
    seniority = EnumField(Seniority, required=False)
    days = serializers.IntegerField(min_value=1, max_value=3650, required=False)
    cursor = serializers.CharField(required=False)

    def validate_cursor(self, value: str) -> SearchCursor:
        try:
            return CURSOR_ADAPTER.validate_python(signing.loads(value))
        except signing.BadSignature as error:
            raise serializers.ValidationError("Not a cursor from `next`.") from error


class JobPostingSerializer(serializers.Serializer[PostingContent]):
    """A job posting. `matchPercent` is null without `cvId`, and when it names no skills."""

    external_id = serializers.CharField()
    title = serializers.CharField()
    company = serializers.CharField()
    location = serializers.CharField()
    remote = serializers.BooleanField()
    seniority = EnumField(Seniority, allow_null=True)
    posted_at = serializers.DateTimeField()
    url = serializers.CharField()
    description = serializers.CharField()
    match_percent = serializers.IntegerField(allow_null=True)
    match_grade = EnumField(Grade, allow_null=True)

    def to_representation(self, instance: PostingContent) -> dict[str, Any]:
        match_percent = calculate_match_percent(instance, self.context.get("cv_index"))
        return super().to_representation(instance) | {
            "seniority": instance.seniority or None,
            "match_percent": match_percent,
            "match_grade": None if match_percent is None else get_grade(match_percent),
        }


class JobPostingListSerializer(serializers.Serializer[Any]):
    results = JobPostingSerializer(many=True)
    next = serializers.CharField(allow_null=True)


class PostingReferenceSerializer(serializers.Serializer[Any]):
    external_id = serializers.CharField(max_length=200)


class SavedJobSerializer(serializers.Serializer[SavedJob]):
    external_id = serializers.CharField()
    snapshot = JobPostingSerializer(source="*")
    is_expired = serializers.BooleanField()
    saved_at = serializers.DateTimeField(source="created_at")


class SkillGapQuerySerializer(serializers.Serializer[Any]):
    cv_id = serializers.UUIDField()


class SkillGapSerializer(serializers.Serializer[SkillGap]):
    term = serializers.CharField()
    job_count = serializers.IntegerField()


class SkillGapSummarySerializer(serializers.Serializer[SkillGapSummary]):
    saved_job_count = serializers.IntegerField()
    gaps = SkillGapSerializer(many=True)
