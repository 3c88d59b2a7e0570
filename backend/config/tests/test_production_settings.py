import secrets
import subprocess
import sys

import pytest
from django.conf import settings

from config import celery_app

PRODUCTION_ENVIRONMENT = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "PUBLIC_URL": "https://api.example.com",
    "DATABASE_URL": "postgres://localhost/unused",
    "REDIS_URL": "redis://localhost",
    "EMAIL_URL": "smtp://localhost",
    "AI_BASE_URL": "http://localhost/v1",
    "AI_API_KEY": "key",
    "AI_MODEL": "model",
    "TRANSCRIPTION_BASE_URL": "http://localhost/v1",
    "TRANSCRIPTION_API_KEY": "key",
    "TRANSCRIPTION_MODEL": "model",
}


def run_python(arguments, environment):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=settings.BASE_DIR,
        env=environment,
        capture_output=True,
        text=True,
    )


def test_deploy_check_finds_no_issues():
    result = run_python(["manage.py", "check", "--deploy"], PRODUCTION_ENVIRONMENT)

    assert result.stdout + result.stderr == "System check identified no issues (0 silenced).\n"


@pytest.mark.parametrize("name", PRODUCTION_ENVIRONMENT)
def test_startup_names_an_empty_variable(name):
    result = run_python(["-c", "import config.settings"], PRODUCTION_ENVIRONMENT | {name: ""})

    assert f"Set the {name} environment variable" in result.stderr


def test_every_scheduled_task_exists():
    assert settings.CELERY_BEAT_SCHEDULE.keys() <= celery_app.tasks.keys()
