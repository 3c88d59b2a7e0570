"""Logs each Celery task under the id of the request that queued it."""

import logging
from typing import Any

from celery import signals

from core.log_format import assign_request_id, current_request_id

logger = logging.getLogger(__name__)


def connect_task_logging() -> None:
    signals.before_task_publish.connect(add_request_id_header)
    signals.task_prerun.connect(restore_request_id)
    # The failure of a killed task is logged by the worker's parent process.
    signals.task_failure.connect(restore_request_id)
    signals.task_postrun.connect(log_task_state)


def add_request_id_header(headers: dict[str, Any], **kwargs: Any) -> None:
    headers["request_id"] = current_request_id.get()


def restore_request_id(sender: Any, **kwargs: Any) -> None:
    """A scheduled task has no request, so it gets a new id."""
    assign_request_id(sender.request.get("request_id"))


def log_task_state(task: Any, state: str, **kwargs: Any) -> None:
    logger.info("task=%s state=%s", task.name, state)
