"""The keyword score: coverage of the linked job's or the target role's skills."""

import math
from collections.abc import Sequence
from fractions import Fraction

from ats.document import Cv, SectionKind
from ats.keywords import LIST_SEPARATORS, Keyword, SkillKind, find_catalog_skills, index_text
from ats.scoring.findings import MAX_SCORE, Finding, SectionResult, find_first_line_id
from ats.scoring.messages import Message, MessageKey

# The share of keyword weight that earns the full score. A role lists alternatives, such as
# competing products, so it needs less than a job's own requirements.
REQUIRED_JOB_COVERAGE = Fraction("0.8")
REQUIRED_ROLE_COVERAGE = Fraction("0.4")
REQUIRED_SKILL_COUNT = 12
MAX_TERMS_PER_FIX = 10


def check_keywords(cv: Cv, keywords: Sequence[Keyword], *, is_job_linked: bool) -> SectionResult:
    result = SectionResult()
    if not keywords:
        result.notices.append(Message(MessageKey.NO_ROLE))
        result.add_check(MessageKey.PASSED_SKILL_COUNT, check_skill_count(cv))
    elif is_job_linked:
        result.add_check(
            MessageKey.PASSED_JOB_KEYWORDS,
            check_coverage(cv, keywords, REQUIRED_JOB_COVERAGE, MessageKey.MISSING_JOB_KEYWORDS),
        )
    else:
        result.add_check(
            MessageKey.PASSED_ROLE_KEYWORDS,
            check_coverage(cv, keywords, REQUIRED_ROLE_COVERAGE, MessageKey.MISSING_ROLE_KEYWORDS),
        )
    return result


def check_skill_count(cv: Cv) -> list[Finding]:
    skill_ids = {skill.key for skill in find_catalog_skills(cv.join_lines(), cv.language)}
    missing_count = REQUIRED_SKILL_COUNT - len(skill_ids)
    if missing_count <= 0:
        return []
    points = Fraction(MAX_SCORE * missing_count, REQUIRED_SKILL_COUNT)
    message = Message(MessageKey.FEW_SKILLS, {"count": missing_count})
    return [Finding(points, message, find_first_line_id(cv, SectionKind.SKILLS))]


def check_coverage(
    cv: Cv, keywords: Sequence[Keyword], required_coverage: Fraction, key: MessageKey
) -> list[Finding]:
    """Return findings of the form "add count of these terms" that reach required_coverage."""
    index = index_text(cv.join_lines(), cv.language)
    missing_keywords = [keyword for keyword in keywords if not index.contains(keyword)]
    total_weight = sum(keyword.weight for keyword in keywords)
    matched_weight = total_weight - sum(keyword.weight for keyword in missing_keywords)
    required_weight = math.ceil(total_weight * required_coverage)
    remaining_weight = required_weight - matched_weight
    findings = []
    for group in _group_keywords(missing_keywords):
        if remaining_weight <= 0:
            break
        gained_weight = min(remaining_weight, len(group) * group[0].weight)
        remaining_weight -= gained_weight
        count = math.ceil(gained_weight / group[0].weight)
        terms = LIST_SEPARATORS.get(cv.language, ", ").join(keyword.term for keyword in group)
        points = Fraction(MAX_SCORE * gained_weight, required_weight)
        message = Message(key, {"count": count, "terms": terms})
        findings.append(Finding(points, message, find_first_line_id(cv, SectionKind.SKILLS)))
    return findings


def _group_keywords(keywords: list[Keyword]) -> list[list[Keyword]]:
    """Return groups of equal weight that each fit one fix, hard skills first."""
    groups = []
    for kind in (SkillKind.HARD, SkillKind.SOFT):
        members = [keyword for keyword in keywords if keyword.kind == kind]
        for start in range(0, len(members), MAX_TERMS_PER_FIX):
            groups.append(members[start : start + MAX_TERMS_PER_FIX])
    return groups
