import tomllib
from functools import cache
from pathlib import Path

from ats.keywords import split_search_terms
from core.choices import Seniority

WORDS_PATH = Path(__file__).with_name("seniority.toml")
LEVELS_BY_PRECEDENCE = (Seniority.LEAD, Seniority.SENIOR, Seniority.ENTRY, Seniority.MID)


def infer_seniority(title: str) -> Seniority | None:
    """Return the seniority that a word of title states, or None if no word states one."""
    phrases = load_phrases()
    text = normalize_phrase(title)
    for phrase in phrases["unrelated"]:
        text = text.replace(phrase, " ")
    for seniority in LEVELS_BY_PRECEDENCE:
        if any(phrase in text for phrase in phrases[seniority]):
            return seniority
    return None


@cache
def load_phrases() -> dict[str, list[str]]:
    groups = tomllib.loads(WORDS_PATH.read_text(encoding="utf-8"))
    return {name: [normalize_phrase(phrase) for phrase in group] for name, group in groups.items()}


def normalize_phrase(text: str) -> str:
    """Return the terms of text between spaces, so that substring search matches whole terms."""
    return f" {' '.join(split_search_terms(text))} "
