"""Default values that let the server run on a developer's machine with no configuration."""

import os
import tempfile
from pathlib import Path

FAKE_PROVIDER_URL = "fake://"
CONSOLE_EMAIL_URL = "consolemail://"

DEV_DEFAULTS = {
    "DATABASE_URL": "postgres://localhost/hirelight_dev",
    "REDIS_URL": "redis://localhost:6379/0",
    "SECRET_KEY": "development-only-key-that-production-settings-never-use",
    "PUBLIC_URL": "http://localhost:8000",
    "ALLOWED_HOSTS": "*",
    "EMAIL_URL": CONSOLE_EMAIL_URL,
    "MEDIA_ROOT": str(Path(tempfile.gettempdir()) / "hirelight-dev-files"),
    "AI_BASE_URL": FAKE_PROVIDER_URL,
    "AI_API_KEY": "unset",
    "AI_MODEL": "unset",
    "TRANSCRIPTION_BASE_URL": FAKE_PROVIDER_URL,
    "TRANSCRIPTION_API_KEY": "unset",
    "TRANSCRIPTION_MODEL": "unset",
}


def get_dev_environment() -> dict[str, str]:
    return DEV_DEFAULTS | {name: value for name, value in os.environ.items() if value}
