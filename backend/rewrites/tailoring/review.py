"""Fact validation of the provider's proposals.

Proposals are applied before the user sees them, so a doubtful one is dropped.
"""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field

from ai.facts.figures import find_figures, find_quantities
from ai.facts.validator import FactValidator, FactWarning, WarningKey
from ats.contacts import find_emails, find_phone_numbers, find_urls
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
        index = index_text(result.text, cv.language)
        inventions = [
            *(item for item in result.warnings if item["key"] != WarningKey.NUMBER_REMOVED),
            *(
                FactWarning(key=WarningKey.UNSUPPORTED_SKILL, value=keyword.term)
                for keyword in filter(index.contains, keywords.forbidden)
            ),
        ]
        review.warnings += inventions
        if inventions or result.text == original:
            continue
        original_keywords = filter(index_text(original, cv.language).contains, keywords.matched)
        has_all_keywords = all(map(index.contains, original_keywords))
        if has_all_keywords and _has_all_facts(result.text, original, cv.language):
            review.changes.append(LineChange(line_id, original, result.text, result.warnings))
    review.warnings = list({item["value"].casefold(): item for item in review.warnings}.values())
    return review


def _has_all_facts(text: str, original: str, language: str) -> bool:
    """Return whether text has words, and all figures and contact data of original."""
    contact_values = [*find_emails(original), *find_phone_numbers(original), *find_urls(original)]
    figures = find_figures(original, language)
    quantities = find_quantities(text, language) if figures else set()
    return (
        any(map(str.isalpha, text))
        and all(value in text for value in contact_values)
        and all(figure.quantities & quantities for figure in figures)
    )
