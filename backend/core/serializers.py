from enum import Enum
from typing import Any

from django.core.validators import URLValidator
from drf_spectacular.extensions import OpenApiSerializerFieldExtension
from drf_spectacular.utils import extend_schema_serializer
from rest_framework import serializers
from rest_framework.fields import empty

from core.choices import Counter
from core.errors import ErrorCode

MAX_URL_LENGTH = 2000

validate_http_url = URLValidator(["http", "https"], message="Not an http or https URL.")


class EnumField(serializers.ChoiceField):
    """A choice of one member of a string enumeration."""

    # DRF's message quotes the input, which may be a surrogate that UTF-8 cannot encode.
    default_error_messages = {"invalid_choice": "Not a valid choice."}

    def __init__(self, enum_type: type[Enum], **kwargs: Any) -> None:
        self.enum_type = enum_type
        super().__init__(choices=[(member, member.name) for member in enum_type], **kwargs)


class EnumFieldSchema(OpenApiSerializerFieldExtension):  # type: ignore[no-untyped-call]
    """Publishes each EnumField as an OpenAPI component named after its enumeration."""

    target_class = EnumField

    def get_name(self) -> str:
        return str(self.target.enum_type.__name__)

    def map_serializer_field(self, auto_schema: Any, direction: Any) -> dict[str, Any]:
        return {"type": "string", "enum": [member.value for member in self.target.enum_type]}


class OptionalTextField(serializers.CharField):
    """Text that may be omitted, blank or null. Null is read as an empty string."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(required=False, allow_blank=True, allow_null=True, **kwargs)

    def run_validation(self, data: Any = empty) -> str:
        return super().run_validation(data) or ""


@extend_schema_serializer(component_name="ErrorBody")
class ErrorSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, Any]:
        # Declared here because Serializer reserves the attribute `fields`.
        return {
            "code": EnumField(ErrorCode),
            "message": serializers.CharField(),
            "params": serializers.DictField(child=serializers.IntegerField(), required=False),
            "fields": serializers.DictField(
                child=serializers.ListField(child=serializers.CharField()), required=False
            ),
            "counter": EnumField(Counter, required=False),
            "reset_date": serializers.DateField(required=False),
            "retry_after_seconds": serializers.IntegerField(required=False),
        }


def validate_input(serializer_type: type[serializers.Serializer[Any]], data: Any) -> dict[str, Any]:
    """Return the validated fields of data, or raise DRF's ValidationError."""
    serializer = serializer_type(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
