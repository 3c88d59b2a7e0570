"""Prompts: trusted instructions from a file, and untrusted data as JSON."""

import json
from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path
from string import Template
from typing import Any

SHARED_RULES_PATH = Path(__file__).parent / "prompts" / "shared_rules.md"

# Reasoning models spend part of this limit before they write the reply.
DEFAULT_MAX_OUTPUT_TOKENS = 4096

LANGUAGE_NAMES = {
    "en": "English",
    "es": "Spanish",
    "fr": "French",
    "de": "German",
    "pt": "Portuguese",
    "ar": "Arabic",
    "hi": "Hindi",
    "zh": "Chinese",
    "ja": "Japanese",
    "ko": "Korean",
    "ru": "Russian",
}


@dataclass(frozen=True, repr=False)  # No repr, so that a logged prompt shows no user text.
class Prompt:
    instructions: str
    language: str
    data: Mapping[str, Any]
    max_output_tokens: int = DEFAULT_MAX_OUTPUT_TOKENS

    def serialize_data(self) -> str:
        """Return data as JSON, whose escaping keeps user text inside its string."""
        return json.dumps(self.data, ensure_ascii=False)


def build_prompt(
    template_path: Path,
    *,
    language: str,
    data: Mapping[str, Any],
    variables: Mapping[str, str] | None = None,
    max_output_tokens: int = DEFAULT_MAX_OUTPUT_TOKENS,
) -> Prompt:
    """Fill the $variables of a template and append the shared rules.

    variables become instructions, so they must never hold user text; that belongs in data.
    """
    template = "\n".join(path.read_text("utf-8") for path in (template_path, SHARED_RULES_PATH))
    language_name = LANGUAGE_NAMES.get(language, f'the language with ISO 639-1 code "{language}"')
    instructions = Template(template).substitute(variables or {}, language=language_name)
    return Prompt(instructions, language, data, max_output_tokens)
