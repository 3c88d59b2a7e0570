"""Lookups in data/LANGUAGE.toml. See docs/parsing.md for the file format."""

import tomllib
import unicodedata
from collections.abc import Iterator
from functools import lru_cache
from pathlib import Path

import regex

from ats.document import SectionKind

DATA_DIRECTORY = Path(__file__).parent / "data"
LATIN_AND_ARABIC_DIACRITICS = regex.compile(r"[\u0300-\u036f\u0640\u064b-\u065f]")
HEADING_NUMBER = regex.compile(r"^(?:\d\d?|[IVX]{1,4}|[一二三四五六七八九十])[.)、]")
DIGIT = regex.compile(r"\d")
NON_LETTERS = regex.compile(r"[^\p{L}\p{M}]+")
# Also matches the boundary inside a bilingual heading, such as "教育背景 Education".
CONJUNCTION = regex.compile(
    r"[&/+,|·・、与和及]|\s(?:and|und|et|y|e|и|och|og|en|i|और|एवं|및)\s|\sو"
    r"|(?<=[\p{Han}\p{Hangul}]) ?(?=[A-Za-z]{4})|(?<=[A-Za-z]{4}) ?(?=[\p{Han}\p{Hangul}])",
    regex.IGNORECASE,
)


def normalize_words(text: str) -> str:
    """Return the casefolded words of text without diacritics, separated by single spaces."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    composed = unicodedata.normalize("NFC", LATIN_AND_ARABIC_DIACRITICS.sub("", decomposed))
    return NON_LETTERS.sub(" ", composed).strip()


def build_key(heading: str) -> str:
    return normalize_words(HEADING_NUMBER.sub("", heading)).replace(" ", "")


VOCABULARIES: dict[str, dict[str, dict[str, str]]] = {
    path.stem: tomllib.loads(path.read_text("utf-8"))
    for path in sorted(DATA_DIRECTORY.glob("*.toml"))
}


def iterate_labels(field: str) -> Iterator[tuple[str, SectionKind, str]]:
    """Yield (language, kind, label) for each label in the given field of every data file."""
    for language, vocabulary in VOCABULARIES.items():
        for kind, labels in vocabulary.get(field, {}).items():
            for label in labels.split("|"):
                yield language, SectionKind(kind), label.strip()


STANDARD_KEYS = {(language, build_key(label)) for language, _, label in iterate_labels("standard")}
KIND_BY_KEY = {
    build_key(label): kind
    for field in ("alternative", "standard")
    for _, kind, label in iterate_labels(field)
}
KIND_BY_STEM = {normalize_words(stem): kind for _, kind, stem in iterate_labels("stems")}
# Stems of these kinds yield to any other: "Volunteer experience", "Language skills".
GENERIC_KIND_RANKS = {SectionKind.SKILLS: 1, SectionKind.EXPERIENCE: 2, SectionKind.SUMMARY: 3}


@lru_cache(maxsize=1024)
def find_exact_kind(heading: str) -> SectionKind | None:
    """Return the kind of a listed heading, or of the first of several listed headings."""
    if kind := KIND_BY_KEY.get(build_key(heading)):
        return kind
    parts = CONJUNCTION.split(heading)
    if len(parts) == 1:
        return None
    kinds = [KIND_BY_KEY.get(build_key(part)) for part in parts if part.strip()]
    return kinds[0] if kinds and all(kinds) else None


def find_stem_kind(text: str) -> SectionKind | None:
    words = normalize_words(text)
    matches = [
        (GENERIC_KIND_RANKS.get(kind, 0), words.index(stem), -len(stem), kind)
        for stem, kind in KIND_BY_STEM.items()
        if stem in words
    ]
    return min(matches)[-1] if matches else None


def is_known_heading(text: str) -> bool:
    """Return whether the whole of text is a heading in any listed language."""
    return find_exact_kind(text) is not None


def classify_heading(heading: str) -> SectionKind | None:
    """Return the kind of a text that is known to be a heading, or None if it is unrecognized."""
    first_part = CONJUNCTION.split(heading)[0]
    return (
        find_exact_kind(heading)
        or find_exact_kind(first_part)
        or find_stem_kind(first_part)
        or find_stem_kind(heading)
    )


def is_standard_heading(heading: str, language: str) -> bool:
    """Return whether heading, or a part of it, is standard in language.

    The part can be conjoined ("Honors & Awards"), have one qualifier ("Top Skills") or precede
    a number ("Experience – 10 years").
    """
    words = heading.split()
    candidates = [DIGIT.split(heading)[0], heading, *CONJUNCTION.split(heading)]
    if len(words) == 2:
        candidates += words
    return any((language, build_key(candidate)) in STANDARD_KEYS for candidate in candidates)


def get_standard_heading(kind: SectionKind, language: str) -> str | None:
    labels = VOCABULARIES.get(language, {}).get("standard", {}).get(kind)
    if labels is None or kind is SectionKind.OTHER:
        return None
    return labels.split("|")[0].strip()
