"""Detection of filler words in a transcript."""

import tomllib
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import regex

FILLERS_PATH = Path(__file__).with_name("fillers.toml")
UNSPACED_LANGUAGES = ("zh", "ja")

_PUNCTUATION = r"[\p{Terminal_Punctuation}…—\N{EN DASH}¿¡]"
_WORD_CHARACTER = r"[\w'\N{RIGHT SINGLE QUOTATION MARK}-]"


@dataclass(frozen=True)
class TranscriptSegment:
    text: str
    is_filler: bool


def split_at_fillers(transcript: str, language: str) -> list[TranscriptSegment]:
    """Return segments whose texts concatenate to transcript."""
    parts = _compile_filler_pattern(language).split(transcript)
    return [
        TranscriptSegment(text, is_filler=index % 2 == 1)
        for index, text in enumerate(parts)
        if text
    ]


def count_fillers(transcript: str, language: str) -> int:
    return sum(segment.is_filler for segment in split_at_fillers(transcript, language))


@cache
def _compile_filler_pattern(language: str) -> regex.Pattern[str]:
    """Return a pattern whose only capture group is the whole filler."""
    rules = tomllib.loads(FILLERS_PATH.read_text(encoding="utf-8"))[language]
    always = _join_alternatives(rules["always"], language)
    delimited = _join_alternatives(rules["delimited"], language)
    delimiter = f"{_PUNCTUATION}|{always}"
    return regex.compile(
        rf"({always}|(?<=(?:^|{delimiter})\s{{0,2}}){delimited}(?=\s{{0,2}}(?:$|{delimiter})))",
        regex.IGNORECASE,
    )


def _join_alternatives(patterns: list[str], language: str) -> str:
    alternatives = f"(?:{'|'.join(patterns)})"
    if language in UNSPACED_LANGUAGES:
        return alternatives
    return f"(?<!{_WORD_CHARACTER}){alternatives}(?!{_WORD_CHARACTER})"
