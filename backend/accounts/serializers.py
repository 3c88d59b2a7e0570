import unicodedata
from typing import Any

from rest_framework import serializers

from accounts.models import User
from core.choices import Language
from core.serializers import EnumField


class LowercaseEmailField(serializers.EmailField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class LoginLinkSerializer(serializers.Serializer[Any]):
    email = LowercaseEmailField()
    language = EnumField(Language, default=Language.ENGLISH.value)


class VerifyLoginSerializer(serializers.Serializer[Any]):
    token = serializers.CharField(max_length=200, required=False)
    email = LowercaseEmailField(required=False)
    code = serializers.CharField(max_length=20, required=False)

    def validate_code(self, code: str) -> str:
        """Drop separators, and convert Arabic-Indic, Devanagari and full-width digits."""
        return "".join(str(unicodedata.decimal(char)) for char in code if char.isdecimal())

    def validate(self, attrs: dict[str, str]) -> dict[str, str]:
        if "token" not in attrs and not {"email", "code"} <= attrs.keys():
            raise serializers.ValidationError("Send either token, or email and code.")
        return attrs


class RefreshTokenSerializer(serializers.Serializer[Any]):
    refresh_token = serializers.CharField(max_length=2000)


class TokenPairSerializer(serializers.Serializer[Any]):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()


class UserSerializer(serializers.Serializer[User]):
    id = serializers.UUIDField()
    email = serializers.EmailField()
    language = EnumField(Language)
    has_chosen_language = serializers.BooleanField()
    has_ai_consent = serializers.BooleanField()
    created_at = serializers.DateTimeField()


class LoginResultSerializer(TokenPairSerializer):
    is_new_user = serializers.BooleanField()
    user = UserSerializer()


class UpdateUserSerializer(serializers.Serializer[Any]):
    language = EnumField(Language, required=False)
    has_chosen_language = serializers.BooleanField(required=False)
    has_ai_consent = serializers.BooleanField(required=False)
