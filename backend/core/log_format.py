import logging
import traceback
import uuid
from collections.abc import Mapping
from contextvars import ContextVar
from copy import copy
from typing import Any

REDACTED_TEXT = "<redacted>"

current_request_id: ContextVar[str | None] = ContextVar("request_id", default=None)


def assign_request_id(request_id: str | None = None) -> str:
    """Put request_id, or a new id, on the log records of the current context."""
    request_id = request_id or uuid.uuid4().hex
    current_request_id.set(request_id)
    return request_id


class RequestIdFilter(logging.Filter):
    def filter(self, record: logging.LogRecord) -> bool:
        record.request_id = current_request_id.get() or "-"
        return True


class RedactingFormatter(logging.Formatter):
    """Logs each exception's type and stack, but not its message, which can quote user text."""

    def format(self, record: logging.LogRecord) -> str:
        record = copy(record)
        record.exc_text = None  # Another handler's formatter may have cached the full text.
        if isinstance(record.args, Mapping):
            # Celery passes the repr of a task's exception as `exc`.
            record.args = {**record.args, "exc": REDACTED_TEXT}
        elif record.args:
            record.args = tuple(map(redact_exception, record.args))
        return super().format(record)

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        stacks = []
        exception = exc_info[1]
        while exception is not None:
            stack = "".join(traceback.format_tb(exception.__traceback__))
            stacks.append(f"{redact_exception(exception)}\n{stack}")
            exception = exception.__cause__
        return "Caused by ".join(stacks).rstrip()


def redact_exception(value: object) -> object:
    """Return the qualified type name of an exception, and any other value unchanged."""
    if isinstance(value, BaseException):
        return f"{type(value).__module__}.{type(value).__qualname__}"
    return value
