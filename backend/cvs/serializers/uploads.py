from typing import Any

from rest_framework import serializers

from core.serializers import OptionalTextField
from cvs.models import MAX_TITLE_LENGTH
from files.models import StoredFile


class UploadFileSerializer(serializers.Serializer[Any]):
    # An empty file gets its own error code from content validation.
    file = serializers.FileField(allow_empty_file=True)


class StoredFileSerializer(serializers.Serializer[StoredFile]):
    file_key = serializers.UUIDField(source="id")


class CreateCvSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="cv_id")
    file_key = serializers.UUIDField()
    title = OptionalTextField(max_length=MAX_TITLE_LENGTH)
