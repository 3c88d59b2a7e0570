import json
import time
import uuid
from typing import Any

import httpx
from websockets.sync.client import ClientConnection, connect

from dev.api_client import ApiClient
from dev.sample_cvs import build_sample_pdf
from dev.temporary_server import wait_until

CV_FILE = build_sample_pdf()
MAX_PROCESSING_SECONDS = 180
EVENT_TIMEOUT_SECONDS = 30


class ScenarioClient(ApiClient):
    """The `post_` methods return error responses instead of raising."""

    def post_resource(self, path: str, **fields: Any) -> httpx.Response:
        return self.http.post(path, json={"id": str(uuid.uuid4()), **fields})

    def post_file(self, content: bytes = CV_FILE) -> httpx.Response:
        return self.http.post("/files", files={"file": ("cv.pdf", content)})

    def upload_file(self, content: bytes = CV_FILE) -> str:
        return str(self.post_file(content).raise_for_status().json()["fileKey"])

    def start_import(self, content: bytes = CV_FILE) -> str:
        return str(self.create_resource("/cvs", fileKey=self.upload_file(content))["id"])

    def wait_for_imports(self) -> float:
        """Return the seconds until no CV is pending. Polling the list triggers no retry."""
        start_time = time.monotonic()
        wait_until(
            lambda: all(cv["status"] == "ready" for cv in self.list_resources("/cv-summaries")),
            MAX_PROCESSING_SECONDS,
        )
        return time.monotonic() - start_time

    def get_used_count(self, counter: str) -> int:
        return int(self.get_resource("/usage")["counters"][counter]["used"])

    def open_socket(self) -> ClientConnection:
        url = self.http.base_url.copy_with(scheme="ws", path="/events")
        headers = {"Authorization": self.http.headers["Authorization"]}
        return connect(str(url), additional_headers=headers, max_queue=None)


def wait_for_ready_events(socket: ClientConnection, cv_ids: list[str]) -> None:
    pending_ids = set(cv_ids)
    while pending_ids:
        event = json.loads(socket.recv(EVENT_TIMEOUT_SECONDS))
        if event["status"] == "ready":
            pending_ids.discard(event["id"])


def build_rewrite_fields(cv: dict[str, Any]) -> dict[str, str]:
    lines = (line for section in cv["sections"] for line in section["items"])
    bullet = next(line for line in lines if line["kind"] == "bullet")
    return {"cvId": cv["id"], "lineId": bullet["id"], "prompt": "more leadership"}
