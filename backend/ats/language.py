"""Language identification."""

import py3langid

SUPPORTED_LANGUAGES = ("en", "es", "fr", "de", "pt", "ar", "hi", "zh", "ja", "ko", "ru")


def detect_language(text: str) -> str:
    """Return the ISO 639-1 code of the main language of text."""
    language, _ = py3langid.classify(text)
    return str(language)
