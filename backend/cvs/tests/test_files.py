from datetime import timedelta
from unittest.mock import patch

import pytest
from django.core.files.storage import FileSystemStorage
from django.db import connection
from django.utils import timezone

from core.tests.concurrency import run_during_transaction
from cvs.tests.factories import CvFactory
from cvs.tests.uploads import start_import, upload_file
from dev.sample_cvs import build_sample_docx, build_sample_pdf
from files.models import StoredFile
from files.services import release_files
from files.tasks import delete_orphaned_files


def test_uploaded_file_downloads_unchanged(api_client):
    content = build_sample_docx()
    file_key = upload_file(api_client, content, "履歴書.docx").json()["fileKey"]

    response = api_client.get(f"/files/{file_key}")

    assert response.content == content
    assert (
        response["Content-Disposition"]
        == "attachment; filename*=utf-8''%E5%B1%A5%E6%AD%B4%E6%9B%B8.docx"
    )


def test_file_type_comes_from_content(api_client):
    response = start_import(api_client, build_sample_pdf(), name="cv.docx")

    assert response.json()["sourceType"] == "pdf"


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "empty_file", id="empty"),
        pytest.param(b"Plain text", "unsupported_file_type", id="text"),
        pytest.param(b"%PDF-1.7" + bytes(5 * 1024**2), "file_too_large", id="oversized"),
    ],
)
def test_rejected_file_names_the_cause_and_is_not_stored(
    api_client, list_stored_files, content, expected_code
):
    response = upload_file(api_client, content, "cv.pdf")

    assert response.json()["code"] == expected_code
    assert list_stored_files() == []


@pytest.mark.django_db(transaction=True)
def test_failed_storage_write_leaves_no_row(api_client):
    with patch.object(FileSystemStorage, "save", side_effect=OSError):
        response = upload_file(api_client, build_sample_docx())

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
    assert StoredFile.objects.count() == 0


@pytest.mark.parametrize(("age_minutes", "expected_file_count"), [(59, 2), (61, 1)])
def test_cleanup_deletes_a_file_that_no_cv_uses(
    api_client, list_stored_files, time_machine, age_minutes, expected_file_count
):
    upload_file(api_client, build_sample_docx())
    start_import(api_client, build_sample_docx())
    time_machine.move_to(timezone.now() + timedelta(minutes=age_minutes))

    delete_orphaned_files()

    assert len(list_stored_files()) == expected_file_count


@pytest.mark.django_db(transaction=True)
def test_deletion_keeps_a_file_that_a_concurrent_request_uses(api_client, user, list_stored_files):
    file_key = upload_file(api_client, build_sample_docx()).json()["fileKey"]

    def reference_file():
        CvFactory(user=user, source_file_id=file_key)
        connection.check_constraints()

    run_during_transaction(lambda: release_files([file_key]), begin=reference_file)

    assert len(list_stored_files()) == 1
