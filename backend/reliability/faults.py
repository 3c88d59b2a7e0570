"""Each context manager injects one condition, and removes it on exit."""

import os
import signal
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path

from dev.temporary_server import wait_until
from reliability.client import CV_FILE, ScenarioClient
from reliability.deployment import Deployment
from reliability.service import Service


@contextmanager
def stop_service(service: Service) -> Iterator[None]:
    service.stop()
    try:
        yield
    finally:
        service.start()
        service.wait_until_ready()


@contextmanager
def suspend_service(service: Service) -> Iterator[None]:
    service.process.send_signal(signal.SIGSTOP)
    try:
        yield
    finally:
        service.process.send_signal(signal.SIGCONT)


@contextmanager
def disable_storage(deployment: Deployment) -> Iterator[None]:
    """Replace the storage directory with a dangling link, which also stops the root user."""
    backup_directory = deployment.file_directory.rename(deployment.directory / "backup")
    deployment.file_directory.symlink_to(deployment.directory / "missing")
    try:
        yield
    finally:
        deployment.file_directory.unlink()
        backup_directory.rename(deployment.file_directory)


@contextmanager
def start_blocked_import(deployment: Deployment, client: ScenarioClient) -> Iterator[None]:
    """Start an import whose first attempt blocks inside the worker, reading a named pipe."""
    file_key = client.upload_file()
    path = deployment.file_directory / file_key
    backup_path = path.rename(deployment.directory / file_key)
    os.mkfifo(path)
    client.create_resource("/cvs", fileKey=file_key)
    descriptor = open_pipe(path)
    backup_path.replace(path)
    try:
        yield
    finally:
        with suppress(BrokenPipeError):  # The scenario killed the reader.
            os.write(descriptor, CV_FILE)
        os.close(descriptor)


def open_pipe(path: Path) -> int:
    """Wait until the named pipe has a reader, and return a descriptor for writing."""
    descriptors = []

    def try_open() -> bool:
        with suppress(OSError):
            descriptors.append(os.open(path, os.O_WRONLY | os.O_NONBLOCK))
        return bool(descriptors)

    wait_until(try_open)
    return descriptors[0]
