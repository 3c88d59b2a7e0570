"""Text generation with structured replies."""

from typing import Protocol

from openai import AsyncOpenAI
from pydantic import BaseModel, Field

from ai.client import ProviderConfig, send_request
from ai.deadline import Deadline
from ai.errors import AiUnavailableError
from ai.prompt import Prompt
from ai.reply import ReplyT, parse_reply

INCOMPLETE_FINISH_REASONS = ("length", "content_filter")


class TextProvider(Protocol):
    def generate_reply(
        self, prompt: Prompt, reply_type: type[ReplyT], *, deadline: Deadline
    ) -> ReplyT:
        """Return a validated reply, or raise AiError."""
        ...


class _Message(BaseModel):
    content: str | None = None
    refusal: str | None = None


class _Choice(BaseModel):
    message: _Message
    finish_reason: str | None = None


class _ChatCompletion(BaseModel):
    """The response fields that are read. The SDK does not validate its own response types."""

    choices: list[_Choice] = Field(min_length=1)


class OpenAiTextProvider:
    def __init__(self, config: ProviderConfig) -> None:
        self._config = config

    def generate_reply(
        self, prompt: Prompt, reply_type: type[ReplyT], *, deadline: Deadline
    ) -> ReplyT:
        async def create_completion(client: AsyncOpenAI) -> bytes:
            response = await client.chat.completions.with_raw_response.create(
                model=self._config.model,
                messages=[
                    {"role": "system", "content": prompt.instructions},
                    {"role": "user", "content": prompt.serialize_data()},
                ],
                max_completion_tokens=prompt.max_output_tokens,
                response_format={
                    "type": "json_schema",
                    "json_schema": {
                        "name": reply_type.__name__,
                        "schema": reply_type.model_json_schema(),
                        "strict": True,
                    },
                },
            )
            return response.content

        body = send_request(self._config, create_completion, deadline)
        return parse_reply(_extract_content(body), reply_type)


def _extract_content(body: bytes) -> str:
    choice = parse_reply(body, _ChatCompletion).choices[0]
    if choice.message.refusal:
        raise AiUnavailableError("Reply is a refusal")
    if choice.finish_reason in INCOMPLETE_FINISH_REASONS:
        raise AiUnavailableError(f"Reply is incomplete: finish_reason={choice.finish_reason}")
    return choice.message.content or ""
