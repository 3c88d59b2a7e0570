"""An HTTP client that is signed in to a running dev server as a new Premium user."""

import time
import uuid
from typing import Any

import httpx

POLL_INTERVAL_SECONDS = 0.02
REQUEST_TIMEOUT_SECONDS = 60


class ApiClient:
    def __init__(self, api_url: str) -> None:
        self.http = httpx.Client(base_url=api_url, timeout=REQUEST_TIMEOUT_SECONDS)
        email = f"{uuid.uuid4().hex}@example.com"
        self.tokens = self.create_resource("/dev/test-login", email=email, tier="premium")
        self.http.headers["Authorization"] = f"Bearer {self.tokens['accessToken']}"

    def send_request(self, method: str, path: str, **options: Any) -> httpx.Response:
        response = self.http.request(method, path, **options)
        if response.is_error:
            raise RuntimeError(f"{method} {path} returned {response.status_code}: {response.text}")
        return response

    def get_resource(self, path: str, **parameters: Any) -> Any:
        return self.send_request("GET", path, params=parameters or None).json()

    def list_resources(self, path: str, **parameters: Any) -> list[Any]:
        pages = [self.get_resource(path, **parameters)]
        while pages[-1]["next"]:
            pages.append(self.get_resource(pages[-1]["next"]))
        return [resource for page in pages for resource in page["results"]]

    def create_resource(self, path: str, **fields: Any) -> Any:
        return self.send_request("POST", path, json={"id": str(uuid.uuid4()), **fields}).json()

    def update_resource(self, path: str, **fields: Any) -> Any:
        return self.send_request("PATCH", path, json=fields).json()

    def import_cv(self, content: bytes) -> Any:
        """Upload a CV file, and return the CV once it is ready."""
        upload = self.send_request("POST", "/files", files={"file": ("cv", content)}).json()
        cv = self.create_resource("/cvs", fileKey=upload["fileKey"])
        while cv["status"] in ("parsing", "scoring"):
            time.sleep(POLL_INTERVAL_SECONDS)
            cv = self.get_resource(f"/cvs/{cv['id']}")
        if cv["status"] == "failed":
            raise RuntimeError(f"The import failed with errorCode={cv['errorCode']}")
        return cv
