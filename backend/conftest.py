import uuid

import pytest

from accounts.tests.clients import build_api_client
from billing.plans import Tier
from config import celery_app
from dev.logins import prepare_test_user

pytest_plugins = ["ai.tests.fixtures"]


@pytest.fixture(scope="session", autouse=True)
def register_tasks():
    """Import every task module, as a worker does, so that tasks queued by name run inline."""
    celery_app.autodiscover_tasks(force=True)


@pytest.fixture(autouse=True)
def isolate_files_and_redis_keys(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    settings.REDIS_KEY_PREFIX = f"hirelight_test_{uuid.uuid4().hex}:"


@pytest.fixture
def user(db):
    """A user on a Pro trial."""
    return prepare_test_user(email="maya@example.com", tier=Tier.PRO)


@pytest.fixture
def other_user(db):
    return prepare_test_user(email="other@example.com", tier=Tier.PRO)


@pytest.fixture
def api_client(user):
    return build_api_client(user)


@pytest.fixture
def other_api_client(other_user):
    return build_api_client(other_user)


@pytest.fixture
def anonymous_client(db):
    return build_api_client()


@pytest.fixture
def list_stored_files(settings):
    """Return a function that lists the objects in file storage."""
    return lambda: list(settings.MEDIA_ROOT.glob("files/*"))
