from typing import Any

from rest_framework import serializers

from ai.facts.validator import FactWarning
from core.serializers import EnumField
from cover_letters.models import CoverLetter, LetterLength, LetterTone
from cover_letters.services.letters import list_unresolved_warnings

MAX_BODY_LENGTH = 20_000
MAX_SENDER_LINE_LENGTH = 1000
MAX_CONTACT_LINE_COUNT = 50
BASE_REVISION_HELP = "The revision that the user last saw. A stale one gets edit_conflict."


class CoverLetterSerializer(serializers.Serializer[CoverLetter]):
    id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    cv_id = serializers.UUIDField(allow_null=True, help_text="Null once the CV is deleted.")
    job_description_id = serializers.UUIDField()
    job_title = serializers.CharField(source="job_description.title")
    company = serializers.CharField(source="job_description.company")
    tone = EnumField(LetterTone)
    length = EnumField(LetterLength)
    language = serializers.CharField(help_text="ISO 639-1; the language of the CV.")
    sender_name = serializers.CharField()
    contact_lines = serializers.ListField(child=serializers.CharField())
    body = serializers.CharField(help_text="Plain text, from the greeting to the signature.")
    warnings = serializers.SerializerMethodField()
    is_edited = serializers.BooleanField(help_text="Whether it was edited since it was generated.")
    revision = serializers.IntegerField()
    created_at = serializers.DateTimeField()
    updated_at = serializers.DateTimeField()

    def get_warnings(self, letter: CoverLetter) -> list[FactWarning]:
        return list_unresolved_warnings(letter)


class CreateCoverLetterSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="letter_id")
    cv_id = serializers.UUIDField()
    job_description_id = serializers.UUIDField()
    tone = EnumField(LetterTone)
    length = EnumField(LetterLength)


class UpdateCoverLetterSerializer(serializers.Serializer[Any]):
    body = serializers.CharField(
        max_length=MAX_BODY_LENGTH, allow_blank=True, trim_whitespace=False, required=False
    )
    sender_name = serializers.CharField(
        max_length=MAX_SENDER_LINE_LENGTH, allow_blank=True, required=False
    )
    contact_lines = serializers.ListField(
        child=serializers.CharField(max_length=MAX_SENDER_LINE_LENGTH),
        max_length=MAX_CONTACT_LINE_COUNT,
        required=False,
    )
    base_revision = serializers.IntegerField(required=False, help_text=BASE_REVISION_HELP)


class RegenerateCoverLetterSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="regeneration_id", help_text="New for each regeneration.")
    cv_id = serializers.UUIDField(required=False, help_text="Required if the letter has no CV.")
    tone = EnumField(LetterTone, required=False)
    length = EnumField(LetterLength, required=False)
    base_revision = serializers.IntegerField(required=False, help_text=BASE_REVISION_HELP)
