"""Fake line rewrites and tailored CVs."""

import re

from ai.prompt import Prompt
from dev.fake_ai.writing import get_phrases, rank_lines
from rewrites.line_rewriting import RewriteReply
from rewrites.tailoring.generation import TailoringReply

# The request is in the interface language, which may differ from the document's.
REQUEST_PATTERNS = {
    "leadership": "lead|lider|führ|قياد|नेतृत्व|领导|リーダー|리더|лидер",
    "quantified": (
        "[qc]uantif|number|figure|cifra|chiffr|zahl|número|أرقام|आँकड़|आंकड़|量化|数[字値]|수치|цифр"
    ),
}
WEAK_OPENING_PATTERN = re.compile(
    r"^(?:Responsible for|Worked on|Helped with|Involved in|Assisted with)\b(?! \w+ing\b)"
)
TAILORING_STYLES = ("impact", "schedule", "quality")
SENTENCE_END_CHARACTERS = ".;。；। "


def build_rewrite(prompt: Prompt) -> RewriteReply:
    """Extend the line. The quantified style invents a figure, to exercise the fact validator."""
    request = prompt.data["request"].casefold()
    styles = (style for style, pattern in REQUEST_PATTERNS.items() if re.search(pattern, request))
    style = next(styles, "impact")
    return RewriteReply(text=_rewrite_line(prompt.data["line"], style, prompt.language))


def build_tailoring(prompt: Prompt) -> TailoringReply:
    id_by_text = {
        line["text"]: line["id"]
        for section in prompt.data["sections"]
        for line in section["lines"]
        if "id" in line
    }
    texts = rank_lines(id_by_text, prompt.data["job"]["text"], prompt.language)
    changed_lines = [
        f"{id_by_text[text]}: {_rewrite_line(text, style, prompt.language)}"
        for text, style in zip(texts, TAILORING_STYLES, strict=False)
    ]
    return TailoringReply(changed_lines=changed_lines)


def _rewrite_line(line: str, style: str, language: str) -> str:
    clause = line.rstrip(SENTENCE_END_CHARACTERS)
    text = get_phrases(language)[style].format(line=WEAK_OPENING_PATTERN.sub("Delivered", clause))
    return text + line.removeprefix(clause)


REPLY_BUILDERS = {RewriteReply: build_rewrite, TailoringReply: build_tailoring}
