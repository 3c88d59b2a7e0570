import signal
import subprocess
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any, Self

import psutil

from dev.temporary_server import wait_until_ready

SHUTDOWN_TIMEOUT_SECONDS = 15


@dataclass
class Service:
    """A child process that a scenario can stop, kill and start again."""

    command: list[str]
    log_path: Path
    is_ready: Callable[[], bool]
    popen_options: dict[str, Any] = field(default_factory=dict)
    stop_signal: signal.Signals = signal.SIGTERM

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_: object) -> None:
        self.stop()

    def start(self) -> None:
        with self.log_path.open("ab") as log:
            self.process: subprocess.Popen[bytes] = subprocess.Popen(
                self.command, stdin=subprocess.DEVNULL, stdout=log, stderr=log, **self.popen_options
            )

    def wait_until_ready(self) -> None:
        wait_until_ready(self.process, self.is_ready)

    def stop(self) -> None:
        self.process.send_signal(self.stop_signal)
        try:
            self.process.wait(SHUTDOWN_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            self.kill()

    def kill(self) -> None:
        """Send SIGKILL to the process and its children."""
        children = self.list_children()
        self.process.kill()
        kill_processes(children)
        self.process.wait()

    def list_children(self) -> list[psutil.Process]:
        return psutil.Process(self.process.pid).children()

    def read_log(self) -> str:
        return self.log_path.read_text(encoding="utf-8")


def kill_processes(processes: list[psutil.Process]) -> None:
    for process in processes:
        with suppress(psutil.NoSuchProcess):
            process.kill()
