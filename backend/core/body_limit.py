"""Limits request bodies in ASGI, because Django stores a whole body before any middleware runs."""

import json
from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from core.errors import ApiError, ErrorCode

MAX_JSON_BYTES = 1024**2
MAX_MULTIPART_BYTES = 6 * 1024**2
# A client that is still sending sees a reset connection instead of the response, so a body up to
# this size is read and discarded first.
MAX_DISCARDED_BYTES = 64 * 1024**2

Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
Application = Callable[..., Awaitable[None]]


class BodyLimitMiddleware:
    def __init__(self, application: Application) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        headers = dict(scope["headers"])
        if headers.get(b"content-type", b"").startswith(b"multipart/"):
            max_bytes, code = MAX_MULTIPART_BYTES, ErrorCode.FILE_TOO_LARGE
        else:
            max_bytes, code = MAX_JSON_BYTES, ErrorCode.REQUEST_TOO_LARGE
        receive = limit_body(receive, max_bytes, code)
        try:
            if int(headers.get(b"content-length", 0)) > max_bytes:
                await discard_body(receive)  # Ends with the ApiError of limit_body.
            else:
                await self.application(scope, receive, send)
        except ApiError as error:
            await send_error(send, error)


def limit_body(receive: Receive, max_bytes: int, code: ErrorCode) -> Receive:
    """Wrap receive so that it raises ApiError(code) instead of passing on more than max_bytes."""
    byte_count = 0

    async def receive_within_limit() -> Message:
        nonlocal byte_count
        while True:
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count <= max_bytes:
                return message
            if not message.get("more_body") or byte_count > MAX_DISCARDED_BYTES:
                raise ApiError(code, f"The request body exceeds max_bytes={max_bytes}")

    return receive_within_limit


async def discard_body(receive: Receive) -> None:
    while (await receive()).get("more_body"):
        pass


async def send_error(send: Send, error: ApiError) -> None:
    headers = [(b"content-type", b"application/json"), (b"connection", b"close")]
    await send({"type": "http.response.start", "status": error.status, "headers": headers})
    await send({"type": "http.response.body", "body": json.dumps(error.body).encode()})
