"""One time limit that several provider calls can share."""

import time


class Deadline:
    def __init__(self, timeout_seconds: float) -> None:
        self.timeout_seconds = timeout_seconds
        self._expires_at = time.monotonic() + timeout_seconds

    def get_remaining_seconds(self) -> float:
        return max(0.0, self._expires_at - time.monotonic())
