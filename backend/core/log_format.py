import logging
import traceback
from contextvars import ContextVar
from typing import Any

current_request_id: ContextVar[str] = ContextVar("request_id", default="-")


class RequestIdFilter(logging.Filter):
    def filter(self, record: logging.LogRecord) -> bool:
        record.request_id = current_request_id.get()
        return True


class RedactingFormatter(logging.Formatter):
    """Logs each exception's type and stack, but not its message, which can quote user text."""

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        stacks = []
        exception = exc_info[1]
        while exception is not None:
            stack = "".join(traceback.format_tb(exception.__traceback__))
            stacks.append(f"{type(exception).__module__}.{type(exception).__qualname__}\n{stack}")
            exception = exception.__cause__
        return "Caused by ".join(stacks).rstrip()
