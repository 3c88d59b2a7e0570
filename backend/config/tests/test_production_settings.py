import os
import runpy
import secrets
import subprocess
import sys
from unittest.mock import patch

import pytest
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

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


def load_settings(environment):
    with patch.dict(os.environ, environment, clear=True):
        return runpy.run_path(settings.BASE_DIR / "config" / "settings.py")


def test_deploy_check_finds_no_issues():
    result = run_python(["manage.py", "check", "--deploy"], PRODUCTION_ENVIRONMENT)

    assert result.stdout + result.stderr == "System check identified no issues (0 silenced).\n"


@pytest.mark.parametrize("name", PRODUCTION_ENVIRONMENT)
def test_startup_names_a_missing_variable(name):
    environment = {key: value for key, value in PRODUCTION_ENVIRONMENT.items() if key != name}

    with pytest.raises(ImproperlyConfigured, match=f"Set the {name} environment variable"):
        load_settings(environment)


def test_startup_refuses_an_empty_secret_key():
    with pytest.raises(ImproperlyConfigured, match="SECRET_KEY"):
        load_settings(PRODUCTION_ENVIRONMENT | {"SECRET_KEY": ""})


@pytest.mark.parametrize("name", ["AI_API_KEY", "TRANSCRIPTION_API_KEY"])
def test_provider_key_may_be_empty(name):
    assert load_settings(PRODUCTION_ENVIRONMENT | {name: ""})[name] == ""


def test_every_scheduled_task_exists():
    assert settings.CELERY_BEAT_SCHEDULE.keys() <= celery_app.tasks.keys()
