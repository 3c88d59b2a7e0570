from typing import Any

from rest_framework import serializers

from core.serializers import MAX_URL_LENGTH, EnumField, OptionalTextField, validate_http_url
from tracker.models import MAX_NOTES_LENGTH, Application, Stage, StageChange


class StageChangeSerializer(serializers.Serializer[StageChange]):
    stage = EnumField(Stage)
    changed_at = serializers.DateTimeField()


class ApplicationSerializer(serializers.Serializer[Application]):
    id = serializers.UUIDField()
    # Optional in the schema, because the app also uses this type for unsynced applications.
    user_id = serializers.UUIDField(required=False)
    company = serializers.CharField()
    title = serializers.CharField()
    job_url = serializers.CharField(help_text="Empty when there is none.")
    stage = EnumField(Stage)
    applied_at = serializers.DateField()
    stage_changed_at = serializers.DateTimeField()
    stage_history = StageChangeSerializer(many=True)
    notes = serializers.CharField()
    cv_id = serializers.UUIDField(allow_null=True)
    cover_letter_id = serializers.UUIDField(allow_null=True)
    job_description_id = serializers.UUIDField(allow_null=True)


class UpdateApplicationSerializer(serializers.Serializer[Any]):
    edited_at = serializers.DateTimeField(help_text="When the user made the edit. Required.")
    company = serializers.CharField(max_length=200, required=False)
    title = serializers.CharField(max_length=200, required=False)
    stage = EnumField(Stage, required=False)
    applied_at = serializers.DateField(required=False)
    job_url = OptionalTextField(max_length=MAX_URL_LENGTH, validators=[validate_http_url])
    notes = OptionalTextField(max_length=MAX_NOTES_LENGTH, trim_whitespace=False)
    cv_id = serializers.UUIDField(required=False, allow_null=True)
    cover_letter_id = serializers.UUIDField(required=False, allow_null=True)
    job_description_id = serializers.UUIDField(required=False, allow_null=True)


class CreateApplicationSerializer(UpdateApplicationSerializer):
    id = serializers.UUIDField(source="application_id")
    company = serializers.CharField(max_length=200)
    title = serializers.CharField(max_length=200)
    stage = EnumField(Stage)
    applied_at = serializers.DateField()
