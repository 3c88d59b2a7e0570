"""Settings for pytest. Tasks run inline; the app's screen tests use a real worker."""

from dev.settings import *

CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
