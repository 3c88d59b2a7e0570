"""Enumerations that several apps share."""

from django.db import models


class Language(models.TextChoices):
    ENGLISH = "en"
    SPANISH = "es"
    FRENCH = "fr"
    GERMAN = "de"
    PORTUGUESE = "pt"
    ARABIC = "ar"
    HINDI = "hi"
    CHINESE = "zh"
    JAPANESE = "ja"
    KOREAN = "ko"
    RUSSIAN = "ru"


class Seniority(models.TextChoices):
    ENTRY = "entry"
    MID = "mid"
    SENIOR = "senior"
    LEAD = "lead"


class Counter(models.TextChoices):
    """A metered action. The values are the keys of `counters` in GET /usage."""

    ATS_SCORES = "atsScores"
    OPTIMIZATIONS = "optimizations"
    TAILORED_CVS = "tailoredCvs"
    COVER_LETTERS = "coverLetters"
    INTERVIEWS = "interviews"

    @property
    def field_name(self) -> str:
        return self.name.lower()
