"""Turns findings into a short list of fixes, most valuable first."""

from collections import defaultdict
from collections.abc import Mapping

from ats.rounding import round_half_up
from ats.scoring.findings import Finding, sum_points
from ats.scoring.messages import Message, MessageKey
from ats.scoring.report import Fix, Priority, ScoreSection
from ats.scoring.weights import WEIGHT_BY_SECTION

MIN_HIGH_PRIORITY_DELTA = 2.5
MIN_MEDIUM_PRIORITY_DELTA = 1.0
PRIORITY_ORDER = list(Priority)

# For a rule that can fire on every line: how many rows it gets, and the key that sums up the rest.
ROW_LIMIT_BY_KEY = {
    MessageKey.MISSPELLED_WORD: (10, MessageKey.MORE_MISSPELLED_WORDS),
    MessageKey.UNFILLED_PLACEHOLDER: (5, MessageKey.MORE_UNFILLED_PLACEHOLDERS),
    MessageKey.WEAK_PHRASE: (3, MessageKey.MORE_WEAK_PHRASES),
    MessageKey.NO_OPENING_VERB: (3, MessageKey.MORE_WITHOUT_VERB),
    MessageKey.NO_CLOSING_VERB: (3, MessageKey.MORE_WITHOUT_VERB),
    MessageKey.NO_RESULT: (3, MessageKey.MORE_WITHOUT_RESULT),
    MessageKey.REPEATED_LINE: (2, MessageKey.MORE_REPEATED_LINES),
    MessageKey.LONG_BULLET: (2, MessageKey.MORE_LONG_BULLETS),
}


def create_fixes(findings_by_section: Mapping[ScoreSection, list[Finding]]) -> tuple[Fix, ...]:
    fixes = [
        _create_fix(section, finding)
        for section, findings in findings_by_section.items()
        for finding in _merge_excess_findings(findings)
    ]
    fixes.sort(key=lambda fix: (PRIORITY_ORDER.index(fix.priority), -fix.score_delta))
    return tuple(fixes)


def _create_fix(section: ScoreSection, finding: Finding) -> Fix:
    score_delta = round_half_up(10 * WEIGHT_BY_SECTION[section] * finding.points) / 10
    return Fix(
        priority=Priority.HIGH if finding.scrambles_text else _get_priority(score_delta),
        section=section,
        line_id=finding.line_id,
        score_delta=score_delta,
        message=finding.message,
        replacement=finding.replacement,
    )


def _get_priority(score_delta: float) -> Priority:
    if score_delta >= MIN_HIGH_PRIORITY_DELTA:
        return Priority.HIGH
    return Priority.MEDIUM if score_delta >= MIN_MEDIUM_PRIORITY_DELTA else Priority.LOW


def _merge_excess_findings(findings: list[Finding]) -> list[Finding]:
    findings_by_key: defaultdict[MessageKey, list[Finding]] = defaultdict(list)
    for finding in findings:
        findings_by_key[finding.message.key].append(finding)
    return [row for key, group in findings_by_key.items() for row in _limit_rows(key, group)]


def _limit_rows(key: MessageKey, findings: list[Finding]) -> list[Finding]:
    if key not in ROW_LIMIT_BY_KEY:
        return findings
    row_count, summary_key = ROW_LIMIT_BY_KEY[key]
    excess = findings[row_count:]
    if len(excess) <= 1:
        return findings
    message = Message(summary_key, {**excess[0].message.params, "count": len(excess)})
    return [*findings[:row_count], Finding(sum_points(excess), message, excess[0].line_id)]
