"""Fake cover letters, which quote the CV lines that are closest to the job post."""

from textwrap import shorten

from ai.prompt import Prompt
from cover_letters.generation import LetterReply
from dev.fake_ai.writing import get_phrases, rank_lines

EXAMPLE_COUNT_BY_LENGTH = {"short": 2, "standard": 4}
MAX_JOB_NAME_LENGTH = 60


def build_letter(prompt: Prompt) -> LetterReply:
    phrases = get_phrases(prompt.language)
    tone, length = prompt.data["tone"], prompt.data["length"]
    job = prompt.data["job"]
    job_name = " – ".join(filter(None, [job["title"], job["company"]])) or job["text"]
    cv_lines = rank_lines(prompt.data["cv"].splitlines(), job["text"], prompt.language)
    examples = cv_lines[: EXAMPLE_COUNT_BY_LENGTH[length]]
    paragraphs = [
        phrases[f"{tone}_greeting"],
        phrases["opening"].format(job=shorten(job_name, MAX_JOB_NAME_LENGTH, placeholder="…")),
        "\n".join([phrases["evidence"], *(f"– {example}" for example in examples)]),
        *([phrases["motivation"]] if length == "standard" else []),
        phrases["request"],
        phrases[f"{tone}_closing"],
    ]
    return LetterReply(body="\n\n".join(paragraphs))


REPLY_BUILDERS = {LetterReply: build_letter}
