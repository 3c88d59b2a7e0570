from datetime import timedelta
from unittest.mock import patch

import pytest
from django.apps import apps
from django.core.files.storage import FileSystemStorage
from django.utils import timezone

from accounts.models import User
from accounts.services.sessions import start_session
from cvs.tests.uploads import import_cv
from dev.sample_cvs import build_sample_docx
from files.tasks import delete_orphaned_files
from privacy.export import list_user_models
from privacy.tasks import requeue_pending_erasures

FRAMEWORK_MODELS = {"ContentType", "Permission"}


def list_populated_models():
    return {model.__name__ for model in apps.get_models() if model.objects.exists()}


def test_populated_account_covers_every_user_model(populated_account):
    assert {model.__name__ for model in list_user_models()} - list_populated_models() == set()


def test_deletion_leaves_no_row_and_no_file(populated_account, api_client, list_stored_files):
    api_client.delete("/me")

    assert list_populated_models() - FRAMEWORK_MODELS == set()
    assert list_stored_files() == []


@pytest.mark.django_db(transaction=True)
def test_deletion_keeps_the_data_of_other_users(api_client, other_api_client):
    cv = import_cv(other_api_client, build_sample_docx())

    api_client.delete("/me")

    assert other_api_client.get(f"/files/{cv['sourceFileKey']}").status_code == 200


def test_tokens_are_revoked_before_the_erasure_runs(api_client, anonymous_client, user):
    body = {"refreshToken": start_session(user=user).refresh_token}

    api_client.delete("/me")

    assert api_client.get("/me").status_code == 401
    assert anonymous_client.post("/auth/refresh", body).status_code == 401


@pytest.mark.django_db(transaction=True)
def test_lost_erasure_task_is_requeued(api_client):
    with patch("privacy.erasure.signature"):
        api_client.delete("/me")

    requeue_pending_erasures()

    assert User.objects.count() == 0


@pytest.mark.django_db(transaction=True)
def test_failed_file_deletion_is_retried(api_client, list_stored_files, time_machine):
    import_cv(api_client, build_sample_docx())
    with patch.object(FileSystemStorage, "delete", side_effect=OSError):
        api_client.delete("/me")
    time_machine.move_to(timezone.now() + timedelta(hours=2))

    delete_orphaned_files()

    assert list_stored_files() == []
