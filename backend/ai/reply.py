"""Validation of provider replies.

Strings have validators instead of Field constraints, because not every server supports
minLength, maxLength and pattern in a strict schema.
"""

import re
from typing import Annotated, TypeVar

from pydantic import AfterValidator, BaseModel, ConfigDict, ValidationError

from ai.errors import AiUnavailableError

ModelT = TypeVar("ModelT", bound=BaseModel)

MARKDOWN_BOLD_PATTERN = re.compile(r"(?<![A-Za-z\d])\*\*(?=\S)([^*\n]+?)(?<=\S)\*\*")


def _reject_nul(text: str) -> str:
    if "\x00" in text:
        raise ValueError("text contains U+0000, which PostgreSQL cannot store")
    return text


def _convert_to_plain_text(text: str) -> str:
    """Remove Markdown bold, and U+2011, which a search for a hyphenated keyword does not match."""
    return MARKDOWN_BOLD_PATTERN.sub(r"\1", text).replace("\N{NON-BREAKING HYPHEN}", "-")


def _reject_empty(text: str) -> str:
    if not text:
        raise ValueError("text is empty")
    return text


def limit_length(max_length: int) -> AfterValidator:
    def reject_long_text(text: str) -> str:
        if len(text) > max_length:
            raise ValueError(f"length={len(text)} exceeds max_length={max_length}")
        return text

    return AfterValidator(reject_long_text)


StorableText = Annotated[str, AfterValidator(_reject_nul)]
PlainText = Annotated[StorableText, AfterValidator(_convert_to_plain_text)]
ReplyText = Annotated[PlainText, AfterValidator(_reject_empty)]


class Reply(BaseModel):
    """Base class of generated replies.

    Subclasses are flat and have no defaults: a strict JSON schema requires every field, and
    llama.cpp mishandles nested $ref.
    """

    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True, frozen=True)


ReplyT = TypeVar("ReplyT", bound=Reply)


def parse_reply(content: str | bytes, model_type: type[ModelT]) -> ModelT:
    try:
        return model_type.model_validate_json(content)
    except ValidationError as error:
        # The ValidationError is not chained, because it quotes content.
        error_types = sorted({detail["type"] for detail in error.errors()})
        message = f"Reply is not a valid {model_type.__name__}: error_types={error_types}"
        raise AiUnavailableError(message) from None
