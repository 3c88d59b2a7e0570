"""The rubric text for one style and seniority."""

import tomllib
from pathlib import Path

RUBRICS = tomllib.loads(Path(__file__).with_name("rubrics.toml").read_text(encoding="utf-8"))


def build_rubric_variables(*, style: str, seniority: str) -> dict[str, str]:
    """Return the variables of the prompt templates."""
    question_kinds = ("behavioural", "technical") if style == "mixed" else (style,)
    return {
        "question_guidance": RUBRICS["style"][style]["questions"],
        "seniority_guidance": RUBRICS["seniority"][seniority],
        "anchors": "\n\n".join(_format_anchors(kind) for kind in question_kinds),
    }


def _format_anchors(question_kind: str) -> str:
    lines = [f"For a {question_kind} question:"]
    for dimension, anchors in RUBRICS["style"][question_kind]["anchors"].items():
        lines += [f"- {dimension} {score}: {text}" for score, text in anchors.items()]
    return "\n".join(lines)
