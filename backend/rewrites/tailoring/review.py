"""Fact validation of the provider's proposals.

Proposals are applied before the user sees them, so a doubtful one is dropped.
"""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field

from ai.facts.validator import FactValidator, FactWarning, WarningKey
from ats.contacts import find_emails, find_phone_numbers
from ats.document import Cv
from ats.keywords import Keyword, index_text
from rewrites.lines import get_text_by_line_id
from rewrites.tailoring.changes import LineChange


@dataclass(frozen=True)
class KeywordGroups:
    """The keywords of a job, by their relation to the CV."""

    matched: Sequence[Keyword]
    confirmed: Sequence[Keyword]
    forbidden: Sequence[Keyword]


@dataclass
class Review:
    changes: list[LineChange] = field(default_factory=list)
    # The unsupported skills and names of the dropped proposals.
    warnings: list[FactWarning] = field(default_factory=list)


def review_proposals(cv: Cv, proposals: Mapping[str, str], keywords: KeywordGroups) -> Review:
    source = "\n".join([cv.join_lines(), ", ".join(keyword.term for keyword in keywords.confirmed)])
    validator = FactValidator(language=cv.language, skill_source=source, name_source=source)
    original_by_id = get_text_by_line_id(cv)
    review = Review()
    for line_id, proposal in proposals.items():
        original = original_by_id[line_id]
        result = validator.validate_text(proposal, figure_source=original)
        inventions = [
            *(item for item in result.warnings if item["key"] != WarningKey.NUMBER_REMOVED),
            *(
                FactWarning(key=WarningKey.UNSUPPORTED_SKILL, value=term)
                for term in _find_terms(keywords.forbidden, proposal, cv.language)
            ),
        ]
        if inventions:
            review.warnings += inventions
        elif result.text != original and _is_complete(result.text, original, keywords, cv.language):
            review.changes.append(LineChange(line_id, original, result.text, result.warnings))
    review.warnings = list({item["value"].casefold(): item for item in review.warnings}.values())
    return review


def _is_complete(text: str, original: str, keywords: KeywordGroups, language: str) -> bool:
    """Return whether text has content, and all job keywords and contact data of original."""

    def find_required_values(line: str) -> set[str]:
        terms = _find_terms(keywords.matched, line, language)
        return {*terms, *find_emails(line), *find_phone_numbers(line)}

    has_letters = any(map(str.isalpha, text))
    return has_letters and find_required_values(original) <= find_required_values(text)


def _find_terms(keywords: Sequence[Keyword], text: str, language: str) -> list[str]:
    index = index_text(text, language)
    return [keyword.term for keyword in keywords if index.contains(keyword)]
