from typing import Any
from uuid import uuid4

from pydantic import TypeAdapter
from rest_framework import serializers

from ats.document import CvSection, LineKind, ParserRisk, SectionKind
from ats.keywords import get_role
from ats.scoring import Grade
from core.errors import ErrorCode
from core.serializers import EnumField
from cvs.models import MAX_TITLE_LENGTH, CvDocument, CvStatus, SourceType

MAX_ID_LENGTH = 64
MAX_SECTION_COUNT = 500
MAX_LINE_COUNT = 5000
# Above the most text that parsing accepts, so that every uploaded CV can be edited.
MAX_TEXT_LENGTH = 100_000

SECTIONS_ADAPTER = TypeAdapter(list[CvSection])


class CvLineSerializer(serializers.Serializer[Any]):
    id = serializers.CharField(max_length=MAX_ID_LENGTH)
    text = serializers.CharField(allow_blank=True, trim_whitespace=False)
    kind = EnumField(LineKind)


class CvSectionSerializer(serializers.Serializer[Any]):
    id = serializers.CharField(max_length=MAX_ID_LENGTH)
    heading = serializers.CharField(allow_blank=True, trim_whitespace=False)
    kind = EnumField(SectionKind)
    items = serializers.ListField(child=CvLineSerializer(), max_length=MAX_LINE_COUNT)


class EditedCvSectionSerializer(CvSectionSerializer):
    id = serializers.CharField(
        max_length=MAX_ID_LENGTH, default=lambda: uuid4().hex, help_text="Generated if omitted."
    )


class CvSummarySerializer(serializers.Serializer[CvDocument]):
    id = serializers.UUIDField()
    title = serializers.CharField()
    status = EnumField(CvStatus)
    source_type = EnumField(SourceType)
    parent_cv_id = serializers.UUIDField(allow_null=True)
    job_description_id = serializers.UUIDField(allow_null=True)
    language = serializers.CharField(help_text="ISO 639-1; empty until the CV is ready.")
    revision = serializers.IntegerField()
    latest_report_id = serializers.UUIDField(allow_null=True)
    score = serializers.IntegerField(source="latest_report.overall", allow_null=True)
    grade = EnumField(Grade, source="latest_report.grades.overall", allow_null=True)
    is_report_outdated = serializers.SerializerMethodField()
    created_at = serializers.DateTimeField()
    updated_at = serializers.DateTimeField()

    def get_is_report_outdated(self, cv: CvDocument) -> bool:
        return cv.latest_report is not None and cv.latest_report.is_outdated_for(cv)


class CvDocumentSerializer(CvSummarySerializer):
    user_id = serializers.UUIDField()
    source_file_key = serializers.UUIDField(source="source_file_id", allow_null=True)
    template_id = serializers.CharField()
    target_role = serializers.CharField(allow_null=True, help_text="An id from GET /roles.")
    parser_risks = serializers.ListField(child=EnumField(ParserRisk))
    sections = CvSectionSerializer(many=True)
    error_code = EnumField(ErrorCode, allow_null=True)
    error_params = serializers.DictField(child=serializers.IntegerField())

    def to_representation(self, instance: CvDocument) -> dict[str, Any]:
        nullable_values = {
            "target_role": instance.target_role or None,
            "error_code": instance.error_code or None,
        }
        return super().to_representation(instance) | nullable_values


class UpdateCvSerializer(serializers.Serializer[Any]):
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH, required=False)
    template_id = serializers.SlugField(max_length=40, required=False)
    target_role = serializers.CharField(required=False)
    sections = serializers.ListField(
        child=EditedCvSectionSerializer(), max_length=MAX_SECTION_COUNT, required=False
    )
    base_revision = serializers.IntegerField(
        required=False,
        help_text="The revision that `sections` was edited from. A stale one gets edit_conflict.",
    )

    def validate_target_role(self, role_id: str) -> str:
        if get_role(role_id) is None:
            raise serializers.ValidationError("Not an id from GET /roles.")
        return role_id

    def validate_sections(self, data: list[dict[str, Any]]) -> list[CvSection]:
        sections = SECTIONS_ADAPTER.validate_python(data)
        lines = [line for section in sections for line in section.items]
        ids = [section.id for section in sections] + [line.id for line in lines]
        texts = [section.heading for section in sections] + [line.text for line in lines]
        text_length = sum(map(len, texts))
        if len(set(ids)) < len(ids):
            raise serializers.ValidationError("Section ids and line ids must be unique.")
        if len(lines) > MAX_LINE_COUNT:
            raise serializers.ValidationError(f"line_count={len(lines)} exceeds {MAX_LINE_COUNT}.")
        if text_length > MAX_TEXT_LENGTH:
            raise serializers.ValidationError(
                f"text_length={text_length} exceeds {MAX_TEXT_LENGTH}."
            )
        return sections
