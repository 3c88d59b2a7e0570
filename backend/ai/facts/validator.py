"""Compares generated text with its sources, and removes or reports what they do not support."""

import re
from dataclasses import dataclass
from enum import StrEnum
from functools import cached_property
from typing import TypedDict

from ai.facts.figures import Figure, exclude_spans, find_figures, find_quantities
from ai.facts.general_facts import is_general_fact
from ai.facts.names import find_names, is_name_supported
from ats.keywords import Keyword, SkillKind, TextIndex, find_catalog_skills, index_text

PLACEHOLDER = "[?]"
# What models write instead of PLACEHOLDER: "[X]", "[Company Name]", "X%". Not "items[index]".
MODEL_PLACEHOLDER_PATTERN = re.compile(
    r"(?<![A-Za-z\d\]])(?:\[[^\[\]\d,\n]{1,40}\]|X{1,3}(?=\s?%))"
)


class WarningKey(StrEnum):
    NUMBER_REMOVED = "number_removed"
    UNSUPPORTED_SKILL = "unsupported_skill"
    UNSUPPORTED_NAME = "unsupported_name"


class FactWarning(TypedDict):
    key: WarningKey
    value: str  # The figure, skill or name, as generated.


@dataclass(frozen=True)
class ValidatedText:
    text: str
    warnings: tuple[FactWarning, ...]


class FactValidator:
    """skill_source and name_source contain the skills and the names that a text may mention."""

    def __init__(self, *, language: str, skill_source: str, name_source: str) -> None:
        self._language = language
        self._skill_source = skill_source
        self._name_source = name_source.casefold()

    def validate_text(
        self, text: str, *, figure_source: str, keep_general_facts: bool = False
    ) -> ValidatedText:
        """Replace each figure that figure_source lacks, and warn of unsupported facts."""
        text = _normalize_placeholders(text, figure_source)
        skills = find_catalog_skills(text, self._language)
        figures = self._find_unsupported_figures(text, figure_source, skills)
        if keep_general_facts:
            figures = [
                figure for figure in figures if not is_general_fact(figure, text, self._language)
            ]
        values_by_key = {
            WarningKey.NUMBER_REMOVED: [_format_figure(text, figure) for figure in figures],
            WarningKey.UNSUPPORTED_SKILL: self._find_unsupported_skills(skills),
            WarningKey.UNSUPPORTED_NAME: self._find_unsupported_names(text, skills),
        }
        warnings = tuple(
            FactWarning(key=key, value=value)
            for key, values in values_by_key.items()
            for value in dict.fromkeys(values)
        )
        return ValidatedText(_replace_figures(text, figures), warnings)

    @cached_property
    def _skill_index(self) -> TextIndex:
        return index_text(self._skill_source, self._language)

    def _find_unsupported_figures(
        self, text: str, figure_source: str, skills: list[Keyword]
    ) -> list[Figure]:
        # The number in "ISO 9001" belongs to a skill, and is validated with it.
        skill_spans = [
            match.span() for skill in skills for match in re.finditer(re.escape(skill.term), text)
        ]
        figures = exclude_spans(find_figures(text, self._language), skill_spans)
        source_quantities = find_quantities(figure_source, self._language) if figures else set()
        return [figure for figure in figures if figure.quantities.isdisjoint(source_quantities)]

    def _find_unsupported_skills(self, skills: list[Keyword]) -> list[str]:
        return [
            skill.term
            for skill in skills
            if skill.kind == SkillKind.HARD and not self._skill_index.contains(skill)
        ]

    def _find_unsupported_names(self, text: str, skills: list[Keyword]) -> list[str]:
        # Skills have their own warning.
        source = "\n".join([self._name_source, *(skill.term.casefold() for skill in skills)])
        return [
            name
            for name in find_names(text, self._language)
            if not is_name_supported(name, source, self._language)
        ]


def _normalize_placeholders(text: str, source: str) -> str:
    """The app highlights PLACEHOLDER alone, and warns of it before an export."""
    source_values = set(MODEL_PLACEHOLDER_PATTERN.findall(source))
    return MODEL_PLACEHOLDER_PATTERN.sub(
        lambda match: match[0] if match[0] in source_values else PLACEHOLDER, text
    )


def _format_figure(text: str, figure: Figure) -> str:
    number = text[figure.start : figure.end]
    return f"{number}%" if figure.is_percentage and number[-1].isdecimal() else number


def _replace_figures(text: str, figures: list[Figure]) -> str:
    for figure in reversed(figures):
        text = text[: figure.start] + PLACEHOLDER + figure.implied_sign + text[figure.end :]
    return text
