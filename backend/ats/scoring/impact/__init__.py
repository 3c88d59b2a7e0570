"""The impact score: whether the work history shows actions and measured results."""

from dataclasses import replace

from ats.document import Cv, SectionKind
from ats.language import SUPPORTED_LANGUAGES
from ats.scoring.findings import MAX_SCORE, Finding, SectionResult, find_first_line_id
from ats.scoring.impact import rules
from ats.scoring.impact.conventions import load_conventions
from ats.scoring.impact.statements import find_statements
from ats.scoring.messages import Message, MessageKey


def check_impact(cv: Cv) -> SectionResult:
    conventions = load_conventions(cv.language) if cv.language in SUPPORTED_LANGUAGES else None
    statements = find_statements(cv, conventions)
    placeholder_findings = rules.check_placeholders(cv)
    if not statements:
        line_id = find_first_line_id(cv, SectionKind.EXPERIENCE)
        finding = Finding(MAX_SCORE, Message(MessageKey.NO_ACHIEVEMENTS), line_id)
        return SectionResult([finding, *placeholder_findings])

    result = SectionResult(rules.check_statement_count(statements))
    repetition_findings = rules.check_repeated_lines(statements)
    if conventions:
        repetition_findings += rules.check_repeated_verbs(statements, conventions)
        result.add_check(
            MessageKey.PASSED_ACTION_VERBS, rules.check_action_verbs(statements, conventions)
        )
    result.add_check(
        MessageKey.PASSED_RESULTS,
        _merge_by_line(placeholder_findings + rules.check_results(statements)),
    )
    result.add_check(MessageKey.PASSED_VARIETY, repetition_findings)
    result.add_check(MessageKey.PASSED_BULLET_LENGTH, rules.check_statement_lengths(statements))
    return result


def _merge_by_line(findings: list[Finding]) -> list[Finding]:
    """Add up the findings of each line under its first message, since one edit resolves them."""
    finding_by_line_id: dict[str | None, Finding] = {}
    for finding in findings:
        first = finding_by_line_id.get(finding.line_id)
        merged = replace(first, points=first.points + finding.points) if first else finding
        finding_by_line_id[finding.line_id] = merged
    return list(finding_by_line_id.values())
