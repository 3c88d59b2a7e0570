"""Requests to an OpenAI-compatible server under a total deadline."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from functools import cache
from threading import Thread

import openai

from ai.deadline import Deadline
from ai.errors import AiTimeoutError, AiUnavailableError

# The SDK requires a key, while a self-hosted server may have none.
FALLBACK_API_KEY = "none"

SdkCall = Callable[[openai.AsyncOpenAI], Awaitable[bytes]]


@dataclass(frozen=True)
class ProviderConfig:
    base_url: str
    api_key: str = field(repr=False)
    model: str


def send_request(config: ProviderConfig, sdk_call: SdkCall, deadline: Deadline) -> bytes:
    """Run sdk_call and return the response body.

    The SDK's timeout restarts with every byte received, so a slow stream never triggers it.
    The call therefore runs as a coroutine, which the deadline can cancel at any point.
    SDK errors are not chained, because a provider's error body may quote the request.
    """
    coroutine = _run_sdk_call(config, sdk_call, deadline)
    try:
        return asyncio.run_coroutine_threadsafe(coroutine, _get_event_loop()).result()
    except (TimeoutError, openai.APITimeoutError):
        raise AiTimeoutError(f"No reply in timeout_seconds={deadline.timeout_seconds}") from None
    except openai.APIStatusError as error:
        raise AiUnavailableError(f"Provider returned status_code={error.status_code}") from None
    except openai.APIError as error:
        raise AiUnavailableError(f"Request failed with {type(error).__name__}") from None


async def _run_sdk_call(config: ProviderConfig, sdk_call: SdkCall, deadline: Deadline) -> bytes:
    client = _get_client(config, asyncio.get_running_loop())
    return await asyncio.wait_for(sdk_call(client), deadline.get_remaining_seconds())


@cache
def _get_event_loop() -> asyncio.AbstractEventLoop:
    """Return the background loop on which request threads share provider connections."""
    loop = asyncio.new_event_loop()
    Thread(target=loop.run_forever, name="ai-requests", daemon=True).start()
    return loop


@cache
def _get_client(config: ProviderConfig, loop: asyncio.AbstractEventLoop) -> openai.AsyncOpenAI:
    """loop is part of the cache key, because a client's connections belong to one loop."""
    return openai.AsyncOpenAI(
        base_url=config.base_url, api_key=config.api_key or FALLBACK_API_KEY, max_retries=0
    )
