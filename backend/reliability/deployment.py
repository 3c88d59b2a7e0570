"""Every process of a deployment, on loopback, with its data in a temporary directory."""

import sys
import tempfile
from collections.abc import Callable, Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path
from typing import Any

import psycopg

from benchmarks.provider import respond_to_chat, respond_to_transcription
from dev.environment import get_dev_environment
from dev.mock_provider import MockProvider
from dev.temporary_server import (
    BACKEND_DIRECTORY,
    build_api_arguments,
    build_worker_arguments,
    count_workers,
    find_free_port,
    is_api_healthy,
    run_python,
)
from reliability.data_stores import HOST, build_postgres_service, build_redis_service
from reliability.service import Service


class Deployment:
    def __init__(self, directory: Path, provider: MockProvider) -> None:
        postgres_port, redis_port = find_free_port(), find_free_port()
        self.directory = directory
        self.provider = provider
        self.smtp_port = find_free_port()
        self.file_directory = directory / "files"
        self.file_directory.mkdir()
        self.environment = get_dev_environment() | {
            "DJANGO_SETTINGS_MODULE": "dev.reliability_settings",
            "DATABASE_URL": f"postgres://postgres@{HOST}:{postgres_port}/hirelight",
            "REDIS_URL": f"redis://{HOST}:{redis_port}",
            "EMAIL_URL": f"smtp://{HOST}:{self.smtp_port}",
            "AI_BASE_URL": provider.base_url,
            "TRANSCRIPTION_BASE_URL": provider.base_url,
            "MEDIA_ROOT": str(directory),
            "S3_BUCKET": "",
            "LOG_LEVEL": "INFO",
        }
        self.postgres = build_postgres_service(directory, postgres_port)
        self.redis = build_redis_service(directory, redis_port)
        self.api, self.api_url = self.build_api("api")
        self.worker = self.build_worker("worker", expected_worker_count=1)
        beat_arguments = ["celery", "--app=config", "beat", f"--schedule={directory}/schedule"]
        self.beat = self.build_python_service("beat", beat_arguments, lambda: True)

    def build_api(self, name: str) -> tuple[Service, str]:
        """Return an API process and its URL."""
        port = find_free_port()
        url = f"http://{HOST}:{port}"
        arguments = build_api_arguments(port)
        return self.build_python_service(name, arguments, lambda: is_api_healthy(url)), url

    def build_worker(self, name: str, *, expected_worker_count: int) -> Service:
        return self.build_python_service(
            name,
            build_worker_arguments(),
            lambda: count_workers(self.environment) == expected_worker_count,
        )

    def build_python_service(
        self, name: str, arguments: list[str], is_ready: Callable[[], bool]
    ) -> Service:
        return Service(
            command=[sys.executable, "-m", *arguments],
            log_path=self.directory / f"{name}.log",
            is_ready=is_ready,
            popen_options={"cwd": BACKEND_DIRECTORY, "env": self.environment},
        )

    def query_column(self, query: str, *parameters: object) -> list[Any]:
        with psycopg.connect(self.environment["DATABASE_URL"]) as connection:
            return [row[0] for row in connection.execute(query, parameters)]


@contextmanager
def run_deployment() -> Iterator[Deployment]:
    with ExitStack() as stack:
        directory = Path(stack.enter_context(tempfile.TemporaryDirectory(prefix="hirelight-")))
        provider = stack.enter_context(MockProvider())
        provider.chat.default_response = respond_to_chat
        provider.transcription.default_response = respond_to_transcription
        deployment = Deployment(directory, provider)
        stack.enter_context(run_services(deployment.postgres, deployment.redis))
        run_python(deployment.environment, "-m", "dev.prepare")
        stack.enter_context(run_services(deployment.api, deployment.worker, deployment.beat))
        yield deployment


@contextmanager
def run_services(*services: Service) -> Iterator[None]:
    with ExitStack() as stack:
        for service in services:
            stack.enter_context(service)
        for service in services:
            service.wait_until_ready()
        yield
