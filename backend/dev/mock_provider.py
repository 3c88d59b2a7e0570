"""A scriptable OpenAI-compatible server on loopback, for tests, benchmarks and load tests."""

import json
from collections import deque
from collections.abc import Callable, Mapping
from contextlib import suppress
from dataclasses import dataclass, field
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread
from typing import Any, Self

POLL_INTERVAL_SECONDS = 0.01


@dataclass(frozen=True)
class MockResponse:
    status: int = HTTPStatus.OK
    body: str = "{}"
    delay_seconds: float = 0  # Before the status line.
    byte_interval_seconds: float = 0  # Between the bytes of the body.
    is_disconnect: bool = False  # Close the connection without a response.


@dataclass(frozen=True)
class RecordedRequest:
    headers: Mapping[str, str]  # Names are lowercase.
    body: bytes

    @property
    def json(self) -> dict[str, Any]:
        return dict(json.loads(self.body))

    @property
    def instructions(self) -> str:
        return str(self.json["messages"][0]["content"])

    @property
    def prompt_data(self) -> dict[str, Any]:
        return dict(json.loads(self.json["messages"][1]["content"]))


def build_chat_response(
    reply: Mapping[str, object] | str | None,
    *,
    finish_reason: str = "stop",
    refusal: str | None = None,
    delay_seconds: float = 0,
) -> MockResponse:
    """Return a chat completion whose content is reply, encoded as JSON if it is a mapping."""
    content = json.dumps(reply) if isinstance(reply, Mapping) else reply
    message = {"role": "assistant", "content": content, "refusal": refusal}
    body = {"choices": [{"index": 0, "message": message, "finish_reason": finish_reason}]}
    return MockResponse(body=json.dumps(body), delay_seconds=delay_seconds)


def build_transcription_response(text: str, *, delay_seconds: float = 0) -> MockResponse:
    return MockResponse(body=json.dumps({"text": text}), delay_seconds=delay_seconds)


UNSCRIPTED_RESPONSE = MockResponse(status=HTTPStatus.INTERNAL_SERVER_ERROR)


@dataclass
class MockEndpoint:
    """Answers with its queued responses in order, then with default_response."""

    default_response: MockResponse | Callable[[RecordedRequest], MockResponse] = UNSCRIPTED_RESPONSE
    requests: list[RecordedRequest] = field(default_factory=list)
    _queue: deque[MockResponse] = field(default_factory=deque)

    def enqueue(self, *responses: MockResponse) -> None:
        self._queue.extend(responses)

    def handle_request(self, request: RecordedRequest) -> MockResponse:
        self.requests.append(request)
        with suppress(IndexError):
            return self._queue.popleft()
        if isinstance(self.default_response, MockResponse):
            return self.default_response
        return self.default_response(request)


class MockProvider(ThreadingHTTPServer):
    """Serves on a free port, with one thread per request, inside a `with` block."""

    request_queue_size = 1024

    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), _RequestHandler)
        self.base_url = f"http://127.0.0.1:{self.server_port}/v1"
        self.chat = MockEndpoint()
        self.transcription = MockEndpoint()
        self._delays_ended = Event()

    def __enter__(self) -> Self:
        Thread(target=self.serve_forever, args=[POLL_INTERVAL_SECONDS], daemon=True).start()
        return self

    def __exit__(self, *_: object) -> None:
        self.end_delays()
        self.shutdown()
        self.server_close()

    def end_delays(self) -> None:
        """Send every delayed response now, and all later ones without a delay."""
        self._delays_ended.set()

    def wait_for_delay(self, delay_seconds: float) -> None:
        self._delays_ended.wait(delay_seconds)


class _RequestHandler(BaseHTTPRequestHandler):
    server: MockProvider
    disable_nagle_algorithm = True

    def do_POST(self) -> None:
        endpoint = {
            "/v1/chat/completions": self.server.chat,
            "/v1/audio/transcriptions": self.server.transcription,
        }.get(self.path)
        if endpoint is None:
            self.send_error(HTTPStatus.NOT_FOUND)
            return
        # A client whose deadline has expired closes the connection.
        with suppress(ConnectionError):
            headers = {name.lower(): value for name, value in self.headers.items()}
            body = self.rfile.read(int(headers["content-length"]))
            self._write_response(endpoint.handle_request(RecordedRequest(headers, body)))

    def log_request(self, code: int | str = "-", size: int | str = "-") -> None:
        """Disable the access log."""

    def _write_response(self, response: MockResponse) -> None:
        self.server.wait_for_delay(response.delay_seconds)
        if response.is_disconnect:
            return
        body = response.body.encode()
        self.send_response(response.status)
        self.send_header("Content-Type", "application/json")
        self.send_header("Content-Length", str(len(body)))
        self.end_headers()
        chunks = [bytes([byte]) for byte in body] if response.byte_interval_seconds else [body]
        for chunk in chunks:
            self.wfile.write(chunk)
            self.server.wait_for_delay(response.byte_interval_seconds)
