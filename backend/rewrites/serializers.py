from typing import Any

from rest_framework import serializers

from ai.facts.validator import FactWarning
from core.serializers import EnumField
from cvs.serializers.documents import MAX_ID_LENGTH, CvDocumentSerializer
from rewrites.line_rewriting import MAX_SUGGESTION_LENGTH
from rewrites.models import MAX_PROMPT_LENGTH, Rewrite
from rewrites.services.comparisons import ComparedLine, Comparison
from rewrites.tailoring.changes import ChangeStatus

MAX_CONFIRMED_KEYWORD_COUNT = 100


class CreateRewriteSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="rewrite_id")
    cv_id = serializers.UUIDField()
    line_id = serializers.CharField(max_length=MAX_ID_LENGTH)
    prompt = serializers.CharField(max_length=MAX_PROMPT_LENGTH)


class UpdateRewriteSerializer(serializers.Serializer[Any]):
    accepted = serializers.BooleanField()
    text = serializers.CharField(
        max_length=MAX_SUGGESTION_LENGTH,
        required=False,
        help_text="The user's edit of the suggestion, saved in its place without fact validation.",
    )


class RewriteSerializer(serializers.Serializer[Rewrite]):
    id = serializers.UUIDField()
    cv_id = serializers.UUIDField()
    line_id = serializers.CharField()
    prompt = serializers.CharField()
    original = serializers.CharField()
    suggestion = serializers.CharField()
    warnings = serializers.SerializerMethodField()
    accepted = serializers.BooleanField(allow_null=True)

    def get_warnings(self, rewrite: Rewrite) -> list[FactWarning]:
        return list(rewrite.warnings)


class ResolvedRewriteSerializer(RewriteSerializer):
    cv = CvDocumentSerializer()


class CreateTailoredCvSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="version_id")
    cv_id = serializers.UUIDField()
    job_description_id = serializers.UUIDField()
    confirmed_keywords = serializers.ListField(
        child=serializers.CharField(),
        max_length=MAX_CONFIRMED_KEYWORD_COUNT,
        required=False,
        help_text="The missing keywords of the match that the user really has.",
    )


class RevertLineSerializer(serializers.Serializer[Any]):
    line_id = serializers.CharField(max_length=MAX_ID_LENGTH)


class TailoredLineSerializer(serializers.Serializer[ComparedLine]):
    line_id = serializers.CharField(source="change.line_id")
    original = serializers.CharField(
        source="change.original", allow_null=True, help_text="Null for an added line."
    )
    tailored = serializers.CharField(source="change.tailored")
    status = EnumField(ChangeStatus)
    warnings = serializers.SerializerMethodField()

    def get_warnings(self, line: ComparedLine) -> list[FactWarning]:
        return list(line.change.warnings)


class TailoringSerializer(serializers.Serializer[Comparison]):
    cv = CvDocumentSerializer()
    job_title = serializers.CharField(source="cv.job_description.title")
    company = serializers.CharField(source="cv.job_description.company")
    match_percent_before = serializers.IntegerField()
    match_percent_after = serializers.IntegerField(help_text="The match of the current text.")
    changes = TailoredLineSerializer(many=True)
    warnings = serializers.SerializerMethodField(
        help_text="Unsupported skills and names, because of which a line kept its original text."
    )

    def get_warnings(self, comparison: Comparison) -> list[FactWarning]:
        return comparison.warnings
