"""What the rules return, before it is weighted and sorted into a report."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field, replace
from fractions import Fraction

from ats.document import Cv, SectionKind
from ats.scoring.messages import Message, MessageKey
from ats.scoring.report import Replacement

MAX_SCORE = 100
MAX_EXCERPT_LENGTH = 48


@dataclass(frozen=True)
class Finding:
    points: Fraction | int  # Deducted from the section score.
    message: Message
    line_id: str | None = None
    replacement: Replacement | None = None
    scrambles_text: bool = False


@dataclass
class SectionResult:
    findings: list[Finding] = field(default_factory=list)
    passed_checks: list[Message] = field(default_factory=list)
    notices: list[Message] = field(default_factory=list)

    def add_check(self, passed_key: MessageKey, findings: Sequence[Finding]) -> None:
        """Record the findings of one check, or passed_key if there are none."""
        self.findings.extend(findings)
        if not findings:
            self.passed_checks.append(Message(passed_key))


def sum_points(findings: Iterable[Finding]) -> Fraction:
    return Fraction(sum(finding.points for finding in findings))


def limit_points(findings: list[Finding], max_points: int) -> list[Finding]:
    """Scale the findings' points down in proportion, so that they total at most max_points."""
    total_points = sum_points(findings)
    if total_points <= max_points:
        return findings
    scale = max_points / total_points
    return [replace(finding, points=finding.points * scale) for finding in findings]


def find_first_line_id(cv: Cv, kind: SectionKind) -> str | None:
    return next((line.id for section, line in cv.iterate_lines() if section.kind == kind), None)


def create_excerpt(text: str) -> str:
    """Return the start of text on one line, cut at a word boundary where there is one."""
    text = " ".join(text.split())
    if len(text) <= MAX_EXCERPT_LENGTH:
        return text.rstrip(".。")
    space_index = text.rfind(" ", MAX_EXCERPT_LENGTH // 2, MAX_EXCERPT_LENGTH)
    end_index = space_index if space_index > 0 else MAX_EXCERPT_LENGTH // 2
    return text[:end_index].rstrip(",;:.，、。") + "…"
