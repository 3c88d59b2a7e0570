"""Private PostgreSQL and Redis instances, so that a restart affects nothing else."""

import os
import shutil
import signal
import socket
import subprocess
from pathlib import Path
from typing import Any

from reliability.service import Service

HOST = "127.0.0.1"
# PostgreSQL refuses to run as root.
UNPRIVILEGED_USER = "nobody"


def build_postgres_service(directory: Path, port: int) -> Service:
    """Create a cluster in directory, and return the service that runs it."""
    binary_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    data_directory = directory / "postgres"
    data_directory.mkdir()
    options: dict[str, Any] = {"cwd": data_directory}
    if os.geteuid() == 0:
        directory.chmod(0o711)
        shutil.chown(data_directory, UNPRIVILEGED_USER)
        options["user"] = UNPRIVILEGED_USER

    initdb_arguments = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-sync"]
    subprocess.check_output([f"{binary_directory}/initdb", *initdb_arguments, "."], **options)
    address = ["-h", HOST, "-p", str(port)]
    return Service(
        command=[f"{binary_directory}/postgres", "-D", ".", "--unix-socket-directories=", *address],
        log_path=directory / "postgres.log",
        is_ready=lambda: subprocess.call([f"{binary_directory}/pg_isready", "-q", *address]) == 0,
        popen_options=options,
        stop_signal=signal.SIGINT,  # SIGTERM would wait for clients to disconnect.
    )


def build_redis_service(directory: Path, port: int) -> Service:
    """Return a Redis with no persistence, so that a restart loses every queued task."""
    return Service(
        command=["redis-server", "--bind", HOST, "--port", str(port), "--save", ""],
        log_path=directory / "redis.log",
        is_ready=lambda: is_port_open(port),
        popen_options={"cwd": directory},
    )


def is_port_open(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex((HOST, port)) == 0
