"""Requests to an OpenAI-compatible server under a total deadline."""

import asyncio
import ssl
from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from functools import cache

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
    try:
        return asyncio.run(_run_sdk_call(config, sdk_call, deadline))
    except (TimeoutError, openai.APITimeoutError):
        raise AiTimeoutError(f"No reply in timeout_seconds={deadline.timeout_seconds}") from None
    except openai.APIStatusError as error:
        raise AiUnavailableError(f"Provider returned status_code={error.status_code}") from None
    except openai.APIError as error:
        raise AiUnavailableError(f"Request failed with {type(error).__name__}") from None


async def _run_sdk_call(config: ProviderConfig, sdk_call: SdkCall, deadline: Deadline) -> bytes:
    async with openai.AsyncOpenAI(
        base_url=config.base_url,
        api_key=config.api_key or FALLBACK_API_KEY,
        max_retries=0,
        http_client=openai.DefaultAsyncHttpxClient(verify=_load_ssl_context()),
    ) as client:
        return await asyncio.wait_for(sdk_call(client), deadline.get_remaining_seconds())


@cache
def _load_ssl_context() -> ssl.SSLContext:
    """Load the root certificates once, instead of once for each request's client."""
    return ssl.create_default_context()
