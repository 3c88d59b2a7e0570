"""The impact rules."""

import math
from collections import defaultdict
from fractions import Fraction

from ats.document import Cv, CvLine
from ats.scoring.findings import Finding, create_excerpt, limit_points
from ats.scoring.impact.conventions import Conventions
from ats.scoring.impact.statements import Statement
from ats.scoring.impact.verbs import quote_phrase
from ats.scoring.messages import Message, MessageKey

PLACEHOLDER = "[?]"  # Stands for a figure that the user has yet to fill in.

MIN_STATEMENT_COUNT = 4
ACTION_VERB_POINTS = 45
RESULT_POINTS = 45
REQUIRED_RESULT_SHARE = Fraction("0.4")
MAX_REQUIRED_RESULT_COUNT = 8
MISSING_STATEMENT_POINTS = 12
PLACEHOLDER_POINTS, MAX_PLACEHOLDER_POINTS = 6, 30
WEAK_PHRASE_POINTS, MAX_WEAK_PHRASE_COUNT = 5, 6
REPEATED_LINE_POINTS = 5
LONG_BULLET_POINTS, MAX_LONG_BULLET_POINTS = 4, 16
REPEATED_VERB_POINTS = 3
MAX_REPEATED_VERB_COUNT = 3
# A verb may open this many statements, or this share of them if that is more.
ALLOWED_VERB_USE_COUNT = 3
ALLOWED_VERB_USE_SHARE = Fraction("0.2")


def check_statement_count(statements: list[Statement]) -> list[Finding]:
    missing_count = MIN_STATEMENT_COUNT - sum(
        statement.count_sentences() for statement in statements[:MIN_STATEMENT_COUNT]
    )
    if missing_count <= 0:
        return []
    message = Message(MessageKey.FEW_ACHIEVEMENTS, {"count": missing_count})
    return [Finding(MISSING_STATEMENT_POINTS * missing_count, message, statements[0].line.id)]


def check_action_verbs(statements: list[Statement], conventions: Conventions) -> list[Finding]:
    """The first MAX_WEAK_PHRASE_COUNT weak phrases also cost WEAK_PHRASE_POINTS each."""
    weak_lines = [each.line for each in statements if each.weak_phrase and not each.is_repeat]
    points = Fraction(ACTION_VERB_POINTS, len(statements))
    examples = conventions.example_verbs
    key = MessageKey.NO_CLOSING_VERB if conventions.is_verb_final else MessageKey.NO_OPENING_VERB
    findings = []
    for statement in statements:
        line = statement.line
        if statement.is_repeat:
            continue
        if statement.weak_phrase:
            phrase = quote_phrase(statement.weak_phrase, line.text)
            total = points + WEAK_PHRASE_POINTS * (line in weak_lines[:MAX_WEAK_PHRASE_COUNT])
            findings.append(
                _quote_line(line, total, MessageKey.WEAK_PHRASE, phrase=phrase, examples=examples)
            )
        elif not statement.action_verb:
            findings.append(_quote_line(line, points, key, examples=examples))
    return findings


def check_results(statements: list[Statement]) -> list[Finding]:
    """Ask for numbers in just enough statements to reach REQUIRED_RESULT_SHARE."""
    # A long statement counts twice, so that splitting it, as its fix advises, costs nothing.
    statement_count = len(statements) + sum(statement.is_long for statement in statements)
    required_count = min(
        math.ceil(statement_count * REQUIRED_RESULT_SHARE), MAX_REQUIRED_RESULT_COUNT
    )
    missing_count = max(0, required_count - sum(each.has_result for each in statements))
    # A line that has a placeholder or an action verb is the easiest to add a number to.
    candidates = sorted(
        (statement for statement in statements if not statement.has_result),
        key=lambda each: (
            PLACEHOLDER not in each.line.text,
            each.is_repeat,
            each.action_verb is None,
        ),
    )
    points = Fraction(RESULT_POINTS, required_count)
    return [
        _quote_line(statement.line, points, MessageKey.NO_RESULT)
        for statement in candidates[:missing_count]
    ]


def check_placeholders(cv: Cv) -> list[Finding]:
    findings = [
        _quote_line(line, PLACEHOLDER_POINTS, MessageKey.UNFILLED_PLACEHOLDER)
        for _, line in cv.iterate_lines()
        if PLACEHOLDER in line.text
    ]
    return limit_points(findings, MAX_PLACEHOLDER_POINTS)


def check_repeated_lines(statements: list[Statement]) -> list[Finding]:
    """A repeat also loses its share of ACTION_VERB_POINTS, which check_action_verbs skips."""
    points = REPEATED_LINE_POINTS + Fraction(ACTION_VERB_POINTS, len(statements))
    return [
        _quote_line(statement.line, points, MessageKey.REPEATED_LINE)
        for statement in statements
        if statement.is_repeat
    ]


def check_repeated_verbs(statements: list[Statement], conventions: Conventions) -> list[Finding]:
    lines_by_verb: defaultdict[str, list[CvLine]] = defaultdict(list)
    for statement in statements:
        verb = statement.action_verb
        if verb and not statement.is_repeat and not conventions.light_verbs.find_first(verb):
            lines_by_verb[verb].append(statement.line)
    allowed_count = max(ALLOWED_VERB_USE_COUNT, int(len(statements) * ALLOWED_VERB_USE_SHARE))
    findings = [
        Finding(
            REPEATED_VERB_POINTS,
            Message(
                MessageKey.REPEATED_VERB,
                {"verb": quote_phrase(verb, lines[-1].text), "count": len(lines)},
            ),
            lines[-1].id,
        )
        for verb, lines in lines_by_verb.items()
        if len(lines) > allowed_count
    ]
    return findings[:MAX_REPEATED_VERB_COUNT]


def check_statement_lengths(statements: list[Statement]) -> list[Finding]:
    findings = [
        _quote_line(statement.line, LONG_BULLET_POINTS, MessageKey.LONG_BULLET)
        for statement in statements
        if statement.is_long and not statement.is_repeat
    ]
    return limit_points(findings, MAX_LONG_BULLET_POINTS)


def _quote_line(line: CvLine, points: Fraction | int, key: MessageKey, **params: str) -> Finding:
    return Finding(points, Message(key, {"excerpt": create_excerpt(line.text), **params}), line.id)
