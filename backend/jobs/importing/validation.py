"""Validates one feed row, with its values as people and spreadsheets write them."""

import re
from datetime import UTC, datetime, timedelta
from typing import Any

from dateutil import parser as date_parser
from django.utils import timezone
from rest_framework import serializers

from core.choices import Seniority
from core.serializers import HttpUrlField
from jobs.importing.html_text import convert_html_to_text
from jobs.importing.seniority import infer_seniority

MAX_DESCRIPTION_LENGTH = 200_000
SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)
LEADING_YEAR = re.compile(r"\d{4}")
DOTTED_DATE = re.compile(r"\d{1,2}\.\d{1,2}\.\d{4}")
# They differ in year, month and day, so a date with a missing part parses to two values.
DEFAULT_DATES = (datetime(2000, 1, 1, tzinfo=UTC), datetime(2004, 3, 2, tzinfo=UTC))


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


class PostingRowSerializer(serializers.Serializer[Any]):
    external_id = SingleLineField(max_length=200)
    title = SingleLineField(max_length=200)
    company = SingleLineField(max_length=200)
    location = SingleLineField(max_length=10_000, default="")
    remote = SpreadsheetBooleanField(default=False)
    seniority = serializers.CharField(required=False)
    posted_at = serializers.CharField(max_length=100)
    url = HttpUrlField()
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
            readings = list_date_readings(value)
        except (ValueError, OverflowError) as error:
            raise serializers.ValidationError("Not a date; write YYYY-MM-DD.") from error
        if len(readings) > 1:
            raise serializers.ValidationError("Ambiguous or incomplete date; write YYYY-MM-DD.")
        posted_at = readings.pop()
        if posted_at > timezone.now() + timedelta(days=1):
            raise serializers.ValidationError("The date is in the future.")
        return posted_at

    def validate_description(self, value: str) -> str:
        return convert_html_to_text(value)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return {"seniority": infer_seniority(attrs["title"]) or "", **attrs}


def list_date_readings(text: str) -> set[datetime]:
    """Return every instant that text can mean. A time with no zone is UTC."""
    if LEADING_YEAR.match(text):
        day_first_options = [False]
    elif DOTTED_DATE.match(text):
        day_first_options = [True]
    else:
        day_first_options = [False, True]
    return {
        date_parser.parse(text, default=default, dayfirst=is_day_first).astimezone(UTC)
        for default in DEFAULT_DATES
        for is_day_first in day_first_options
    }
