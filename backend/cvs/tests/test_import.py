import uuid
from datetime import timedelta
from unittest.mock import patch

import pytest
from django.utils import timezone

from billing.plans import Tier
from billing.tests.usage import get_used_count, set_used_count
from core.choices import Counter
from cvs.models import CvDocument
from cvs.tasks import delete_failed_cvs, end_failed_attempt, recover_overdue_cvs, run_cv_import
from cvs.tests.uploads import import_cv, start_import, upload_file
from dev.logins import prepare_test_user
from dev.sample_cvs import (
    SAMPLE_CV_MARKDOWN,
    build_sample_docx,
    build_sample_pdf,
    build_scanned_pdf,
)

pytestmark = pytest.mark.django_db(transaction=True)


def drop_queued_tasks():
    """Return a context in which tasks are lost, as when their worker is killed."""
    return patch("cvs.services.processing.signature")


@pytest.fixture
def pending_cv_id(api_client):
    with drop_queued_tasks():
        return start_import(api_client, build_sample_docx()).json()["id"]


@pytest.mark.parametrize("build_file", [build_sample_docx, build_sample_pdf])
def test_import_parses_the_file_and_counts_one_score(api_client, user, build_file):
    cv = import_cv(api_client, build_file())

    assert (cv["status"], cv["language"]) == ("ready", "en")
    assert cv["sections"][0]["items"][0]["text"] == "Maya Lindqvist"
    assert get_used_count(user, Counter.ATS_SCORES) == 1


@pytest.mark.parametrize(
    ("file_name", "expected_title"),
    [
        ("Maya_Lindqvist_CV.docx", "Maya Lindqvist CV"),
        ("السيرة الذاتية.docx", "السيرة الذاتية"),
        ("R%C3%A9sum%C3%A9%202027.docx", "Résumé 2027"),
        ("Re\u0301sume\u0301.docx", "Résumé"),
        ("a%00b.docx", "ab"),
        ("_.docx", "CV"),
        ("J. Smith CV", "J. Smith CV"),
        ("CV.docx.PDF", "CV"),
        ("%D0%AF" * 50 + ".pdf", "Я" * 41),
        ("x" * 200 + ".docx", "x" * 80),
    ],
)
def test_title_defaults_to_the_file_name(api_client, file_name, expected_title):
    assert import_cv(api_client, build_sample_docx(), file_name)["title"] == expected_title


@pytest.mark.parametrize("title", [None, " "])
def test_empty_title_defaults_to_the_file_name(api_client, title):
    assert start_import(api_client, build_sample_docx(), title=title).json()["title"] == "cv"


def test_scanned_pdf_fails_and_leaves_nothing(api_client, user, list_stored_files):
    cv = import_cv(api_client, build_scanned_pdf())

    assert (cv["status"], cv["errorCode"]) == ("failed", "no_text_layer")
    assert api_client.get("/cvs").json()["results"] == []
    assert list_stored_files() == []
    assert get_used_count(user, Counter.ATS_SCORES) == 0


def test_long_pdf_reports_the_page_limit(api_client):
    cv = import_cv(api_client, build_sample_pdf(SAMPLE_CV_MARKDOWN * 10))

    assert (cv["errorCode"], cv["errorParams"]["limit"]) == ("too_many_pages", 6)


def test_repeated_id_counts_once(api_client, user):
    file_key = upload_file(api_client, build_sample_docx()).json()["fileKey"]
    body = {"id": uuid.uuid4(), "fileKey": file_key}
    api_client.post("/cvs", body)

    response = api_client.post("/cvs", body)

    assert response.json()["status"] == "ready"
    assert get_used_count(user, Counter.ATS_SCORES) == 1


def test_import_at_the_limit_names_the_counter(api_client, user):
    set_used_count(user, Counter.ATS_SCORES, 40)

    response = start_import(api_client, build_sample_docx())

    assert response.status_code == 402
    assert (response.json()["code"], response.json()["counter"]) == ("limit_reached", "atsScores")
    assert response.json()["resetDate"].endswith("-01")


def test_import_requires_an_entitlement(api_client, user):
    prepare_test_user(email=user.email, tier=Tier.NONE)

    assert start_import(api_client, build_sample_docx()).json()["code"] == "entitlement_required"


def test_limit_reached_during_processing_fails_the_cv(api_client, user, pending_cv_id):
    set_used_count(user, Counter.ATS_SCORES, 40)

    run_cv_import(pending_cv_id, 1)

    assert api_client.get(f"/cvs/{pending_cv_id}").json()["errorCode"] == "limit_reached"
    assert get_used_count(user, Counter.ATS_SCORES) == 40


def test_duplicate_task_counts_once(user, pending_cv_id):
    run_cv_import(pending_cv_id, 1)

    run_cv_import(pending_cv_id, 1)

    assert get_used_count(user, Counter.ATS_SCORES) == 1


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(30, "parsing"), (70, "ready")])
def test_lost_task_is_retried_after_its_deadline(
    pending_cv_id, time_machine, age_seconds, expected_status
):
    time_machine.move_to(timezone.now() + timedelta(seconds=age_seconds))

    recover_overdue_cvs()

    assert CvDocument.objects.get(id=pending_cv_id).status == expected_status


def test_polling_fails_a_cv_whose_retry_was_lost_too(api_client, pending_cv_id, time_machine):
    time_machine.move_to(timezone.now() + timedelta(seconds=70))
    with drop_queued_tasks():
        recover_overdue_cvs()
    time_machine.shift(70)

    cv = api_client.get(f"/cvs/{pending_cv_id}").json()

    assert (cv["status"], cv["errorCode"]) == ("failed", "processing_failed")


def test_crashing_parser_is_retried_once(api_client, pending_cv_id, settings):
    settings.CELERY_TASK_EAGER_PROPAGATES = False

    with patch("cvs.services.processing.parse_cv", side_effect=RuntimeError) as parse_cv:
        run_cv_import.delay(pending_cv_id, 1)

    assert parse_cv.call_count == 2
    assert api_client.get(f"/cvs/{pending_cv_id}").json()["errorCode"] == "processing_failed"


def test_late_failure_of_the_first_attempt_leaves_the_retry_running(pending_cv_id, time_machine):
    time_machine.move_to(timezone.now() + timedelta(seconds=70))
    with drop_queued_tasks():
        recover_overdue_cvs()

    end_failed_attempt(pending_cv_id, 1)

    assert CvDocument.objects.get(id=pending_cv_id).status == "parsing"


def test_pending_cv_has_no_report(api_client, pending_cv_id):
    assert api_client.get(f"/cvs/{pending_cv_id}/report").json()["code"] == "cv_not_ready"


def test_cleanup_deletes_only_failed_cvs(api_client, time_machine):
    import_cv(api_client, build_scanned_pdf())
    import_cv(api_client, build_sample_docx())
    time_machine.move_to(timezone.now() + timedelta(days=2))

    delete_failed_cvs()

    assert [cv.status for cv in CvDocument.objects.all()] == ["ready"]
