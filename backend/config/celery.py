import os
import resource
import sys
from typing import Any

from celery import Celery, signals

from config.preload import preload_application
from core.task_logging import connect_task_logging

WORKER_MEMORY_LIMIT_BYTES = 2 * 1024**3

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

app = Celery("hirelight")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()
connect_task_logging()


@signals.worker_init.connect
def preload_before_fork(**kwargs: Any) -> None:
    preload_application()


@signals.worker_process_init.connect
def limit_process_memory(**kwargs: Any) -> None:
    """Make a document that expands without bound fail its own task, not the machine."""
    if sys.platform == "linux":
        limit = WORKER_MEMORY_LIMIT_BYTES
        resource.setrlimit(resource.RLIMIT_DATA, (limit, limit))


@signals.setup_logging.connect
def keep_django_logging(**kwargs: Any) -> None:
    """Celery replaces settings.LOGGING unless this signal has a receiver."""
