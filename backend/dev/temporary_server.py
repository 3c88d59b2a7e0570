"""Runs the API and a worker on a new database, for screen tests, screenshots and benchmarks.

`python -m dev.temporary_server` prints {"apiUrl": ...} when the server is ready. It stops, and
removes its database and files, when its standard input closes or it receives SIGTERM.
"""

import json
import signal
import socket
import subprocess
import sys
import tempfile
import time
import uuid
from collections.abc import Callable, Iterator, Mapping
from contextlib import ExitStack, contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import httpx
from celery import Celery
from redis import Redis

from dev.databases import (
    drop_database,
    get_database_name,
    replace_database_name,
    require_services,
)
from dev.environment import get_dev_environment

BACKEND_DIRECTORY = Path(__file__).parent.parent
STARTUP_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1


@dataclass(frozen=True)
class TemporaryServer:
    api_url: str
    environment: dict[str, str]
    api_process: subprocess.Popen[bytes]
    worker_process: subprocess.Popen[bytes]


@contextmanager
def run_temporary_server(overrides: Mapping[str, str] | None = None) -> Iterator[TemporaryServer]:
    """Run a server with the dev settings. overrides are environment variables."""
    with create_temporary_environment(overrides or {}) as environment:
        port = find_free_port()
        api_url = f"http://127.0.0.1:{port}"
        with (
            run_module(environment, build_api_arguments(port)) as api_process,
            run_module(environment, build_worker_arguments()) as worker_process,
        ):
            wait_until_ready(api_process, lambda: is_api_healthy(api_url))
            wait_until_ready(worker_process, lambda: count_workers(environment) > 0)
            yield TemporaryServer(api_url, environment, api_process, worker_process)


@contextmanager
def create_temporary_environment(overrides: Mapping[str, str]) -> Iterator[dict[str, str]]:
    """Yield environment variables that name a new, migrated database and an empty MEDIA_ROOT."""
    environment = {**get_dev_environment(), "DJANGO_SETTINGS_MODULE": "dev.settings"}
    # A developer's own providers and mail server must not receive test traffic.
    environment |= dict.fromkeys(
        ["AI_BASE_URL", "TRANSCRIPTION_BASE_URL", "EMAIL_URL", "S3_BUCKET"], ""
    )
    environment |= overrides
    require_services(environment)
    database_name = f"hirelight_temporary_{uuid.uuid4().hex[:12]}"
    environment["DATABASE_URL"] = replace_database_name(environment["DATABASE_URL"], database_name)
    with ExitStack() as cleanup:
        environment["MEDIA_ROOT"] = cleanup.enter_context(tempfile.TemporaryDirectory())
        cleanup.callback(drop_database, environment["DATABASE_URL"])
        cleanup.callback(delete_redis_keys, environment)
        run_python(environment, "-m", "dev.prepare")
        yield environment


def run_python(environment: dict[str, str], *arguments: str) -> None:
    command = [sys.executable, *arguments]
    subprocess.run(command, cwd=BACKEND_DIRECTORY, env=environment, stdout=sys.stderr, check=True)


def build_api_arguments(port: int) -> list[str]:
    # The keep-alive timeout exceeds clients' own, so no request races a closing connection.
    return [
        "uvicorn",
        "config.asgi:application",
        f"--port={port}",
        "--lifespan=off",
        "--log-level=warning",
        "--timeout-keep-alive=120",
        "--timeout-graceful-shutdown=2",
    ]


def build_worker_arguments() -> list[str]:
    return [
        "celery",
        "--app=config",
        "--quiet",
        "worker",
        "--concurrency=2",
        f"--hostname={uuid.uuid4().hex}",
        "--without-mingle",
        "--without-gossip",
    ]


@contextmanager
def run_module(
    environment: dict[str, str], arguments: list[str]
) -> Iterator[subprocess.Popen[bytes]]:
    command = [sys.executable, "-m", *arguments]
    with subprocess.Popen(
        command, cwd=BACKEND_DIRECTORY, env=environment, stdin=subprocess.DEVNULL, stdout=sys.stderr
    ) as process:
        try:
            yield process
        finally:
            process.terminate()


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


def wait_until(
    condition: Callable[[], bool], timeout_seconds: float = STARTUP_TIMEOUT_SECONDS
) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was false after timeout_seconds={timeout_seconds}")
        time.sleep(POLL_INTERVAL_SECONDS)


def wait_until_ready(process: subprocess.Popen[bytes], is_ready: Callable[[], bool]) -> None:
    wait_until(lambda: process.poll() is not None or is_ready())
    if process.returncode is not None:
        raise subprocess.CalledProcessError(process.returncode, process.args)


def is_api_healthy(api_url: str) -> bool:
    with suppress(httpx.TransportError):
        return httpx.get(f"{api_url}/health").is_success
    return False


def get_redis_key_prefix(environment: dict[str, str]) -> str:
    return f"{get_database_name(environment['DATABASE_URL'])}:"


def count_workers(environment: dict[str, str]) -> int:
    with Celery(broker=environment["REDIS_URL"], set_as_current=False, fixups=[]) as app:
        app.conf.broker_transport_options = {"global_keyprefix": get_redis_key_prefix(environment)}
        return len(app.control.ping(timeout=0.3) or [])


def delete_redis_keys(environment: dict[str, str]) -> None:
    with Redis.from_url(environment["REDIS_URL"]) as client:
        for key in client.scan_iter(f"{get_redis_key_prefix(environment)}*", count=1000):
            client.delete(key)


if __name__ == "__main__":
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with run_temporary_server() as server:
        print(json.dumps({"apiUrl": server.api_url}), flush=True)
        sys.stdin.read()
