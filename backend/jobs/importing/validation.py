"""Validates one feed row, with its values as people and spreadsheets write them."""

import re
from datetime import datetime, timedelta
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from core.choices import Seniority
from core.serializers import MAX_URL_LENGTH, validate_http_url
from cvs.seniority import infer_seniority
from jobs.importing.dates import DateError, parse_date
from jobs.importing.html_text import convert_html_to_text, decode_entities

MAX_DESCRIPTION_LENGTH = 200_000
SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)


class SpreadsheetBooleanField(serializers.BooleanField):
    TRUE_VALUES = serializers.BooleanField.TRUE_VALUES | {
        "wahr",
        "vrai",
        "verdadero",
        "verdadeiro",
        "истина",
    }
    FALSE_VALUES = serializers.BooleanField.FALSE_VALUES | {"falsch", "faux", "falso", "ложь"}

    def to_internal_value(self, data: Any) -> bool:
        return super().to_internal_value(str(data).strip())


class SingleLineField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        return " ".join(super().to_internal_value(data).split())


class DisplayTextField(SingleLineField):
    """A line that users read. Feeds that are built from web pages leave `&amp;` in it."""

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(decode_entities(data) if isinstance(data, str) else data)


class PostingRowSerializer(serializers.Serializer[Any]):
    external_id = SingleLineField(max_length=200)
    title = DisplayTextField(max_length=200)
    company = DisplayTextField(max_length=200)
    location = DisplayTextField(max_length=10_000, default="")
    remote = SpreadsheetBooleanField(default=False)
    seniority = serializers.CharField(required=False)
    posted_at = serializers.CharField(max_length=100)
    url = serializers.CharField(max_length=MAX_URL_LENGTH, validators=[validate_http_url])
    description = serializers.CharField(max_length=MAX_DESCRIPTION_LENGTH)

    def to_internal_value(self, data: dict[str, Any]) -> Any:
        """Treat an empty cell and null as an absent value."""
        return super().to_internal_value(
            {
                name: value
                for name, value in data.items()
                if value is not None and str(value).strip()
            }
        )

    def validate_external_id(self, value: str) -> str:
        if SCIENTIFIC_NOTATION.fullmatch(value):
            raise serializers.ValidationError(
                "Rounded by a spreadsheet; format the column as text."
            )
        return value

    def validate_seniority(self, value: str) -> str:
        seniority = infer_seniority(value)
        if seniority is None:
            raise serializers.ValidationError(f"Not one of {', '.join(Seniority.values)}.")
        return seniority

    def validate_posted_at(self, value: str) -> datetime:
        try:
            posted_at = parse_date(value)
        except DateError as error:
            raise serializers.ValidationError(str(error)) from error
        if posted_at > timezone.now() + timedelta(days=1):
            raise serializers.ValidationError("The date is in the future.")
        return posted_at

    def validate_description(self, value: str) -> str:
        text = convert_html_to_text(value)
        if not text.strip():
            raise serializers.ValidationError("The HTML has no text.")
        return text

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return {"seniority": infer_seniority(attrs["title"]) or "", **attrs}


# One instance validates every row, because each new instance deep-copies its fields.
ROW_SERIALIZER = PostingRowSerializer()
