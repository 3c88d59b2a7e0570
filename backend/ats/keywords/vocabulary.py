"""The cue phrases and word classes of each language, from word_lists/."""

import tomllib
from dataclasses import dataclass, fields
from enum import StrEnum
from functools import cache
from pathlib import Path

from ats.keywords.phrases import PhraseTable, Span, StemmedText
from ats.keywords.stemming import join_stems, stem_tokens
from ats.keywords.tokenizer import normalize_word, tokenize

WORD_LIST_DIRECTORY = Path(__file__).parent / "word_lists"


class CueKind(StrEnum):
    REQUIREMENT_HEADING = "requirement_heading"
    DUTY_HEADING = "duty_heading"
    COMPANY_HEADING = "company_heading"
    EXCLUDED_HEADING = "excluded_heading"
    BOILERPLATE = "boilerplate"  # Marks a benefit, a legal notice or an application instruction.
    COMPANY = "company"  # Marks a sentence about the employer.
    DUTY = "duty"  # Marks a sentence about the work.
    REQUIREMENT = "requirement"  # Marks a sentence about the candidate.
    COLLEAGUES = "colleagues"  # Precedes a list of departments: "liaise with".
    NON_SKILL = "non_skill"  # Resembles a skill: "reporting to", "own transport".
    LEADING = "leading"  # Precedes a list of skills: "experience with".
    TRAILING = "trailing"  # Follows a skill: "certification".


Cue = Span[CueKind]
LIST_CUE_KINDS = (CueKind.LEADING, CueKind.TRAILING)


@dataclass(frozen=True)
class Vocabulary:
    """Sets of normalized words."""

    conjunctions: frozenset[str]
    list_markers: frozenset[str]  # May precede a list item: "the", "including".
    linking_words: frozenset[str]  # May occur inside a noun phrase: Spanish "de".
    stop_words: frozenset[str]  # End a list.
    modifiers: frozenset[str]  # Are trimmed from the start of a phrase: "strong".
    generic_heads: frozenset[str]  # Are trimmed from the end of a phrase: "principles".
    generic_words: frozenset[str]  # Name no skill without another word: "tool".
    context_words: frozenset[str]  # Confirm an adjacent ambiguous label: "developer".
    employer_prefixes: frozenset[str]  # Precede the name of the employer: "join".
    organization_words: frozenset[str]
    address_words: frozenset[str]
    legal_forms: frozenset[str]
    non_skill_names: frozenset[str]

    def is_function_word(self, word: str) -> bool:
        return (
            word in self.stop_words
            or word in self.conjunctions
            or word in self.list_markers
            or word in self.linking_words
        )

    def is_generic(self, word: str) -> bool:
        singular = f"{word[:-3]}y" if word.endswith("ies") else word.removesuffix("s")
        return (
            not self.generic_words.isdisjoint((word, singular, word.removesuffix("es")))
            or singular in self.modifiers
            or word in self.generic_heads
            or word in self.modifiers
            or word in self.non_skill_names
            or self.is_function_word(word)
        )


def get_vocabulary(text: StemmedText) -> Vocabulary:
    return _load_vocabulary(frozenset(text.stems_by_language))


def find_cues(text: StemmedText) -> list[Cue]:
    """Return every cue phrase of text, including overlapping ones."""
    return [
        cue
        for language, stems in text.stems_by_language.items()
        for cue in load_cue_table(language).find_spans(stems)
    ]


def select_cues(cues: list[Cue], *kinds: CueKind) -> list[Cue]:
    return [cue for cue in cues if cue.value in kinds]


@cache
def load_cue_table(language: str) -> PhraseTable[CueKind]:
    return PhraseTable(
        (join_stems(stem_tokens(tokenize(phrase), language)), kind)
        for kind in CueKind
        for phrase in _read_entries(language, "cues", kind)
    )


@cache
def _load_vocabulary(languages: frozenset[str]) -> Vocabulary:
    def load_words(name: str) -> frozenset[str]:
        words = (word for code in languages for word in _read_entries(code, "words", name))
        return frozenset(map(normalize_word, words))

    return Vocabulary(**{field.name: load_words(field.name) for field in fields(Vocabulary)})


def _read_entries(language: str, table: str, name: str) -> list[str]:
    entries = _load_word_lists(language)[table].get(name, "")
    return [entry.strip() for entry in entries.split(",") if entry.strip()]


@cache
def _load_word_lists(language: str) -> dict[str, dict[str, str]]:
    return tomllib.loads((WORD_LIST_DIRECTORY / f"{language}.toml").read_text(encoding="utf-8"))
