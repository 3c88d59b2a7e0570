import uuid

import pytest
from django.db import connection

from accounts.tests.clients import build_api_client
from billing.tests.usage import get_used_count, set_used_count
from core.choices import Counter
from core.tests.concurrency import run_concurrently
from interviews.tests.api import submit_answer, upload_answer
from interviews.tests.replies import build_assessment_response

pytestmark = pytest.mark.django_db(transaction=True)


def run_during_next_grading(provider, action):
    def respond_after_action(request):
        provider.chat.default_response = build_assessment_response()
        action()
        connection.close()
        return build_assessment_response()

    provider.chat.default_response = respond_after_action


def test_concurrent_ends_refund_once(user, interview_path):
    set_used_count(user, Counter.INTERVIEWS, 5)

    run_concurrently(lambda: build_api_client(user).post(f"{interview_path}/end"), 4)

    assert get_used_count(user, Counter.INTERVIEWS) == 4


def test_concurrent_submits_advance_once(api_client, user, interview_path):
    upload_answer(api_client, interview_path)

    responses = run_concurrently(lambda: submit_answer(build_api_client(user), interview_path), 4)

    assert [response.json()["answerCount"] for response in responses] == [1, 1, 1, 1]


def test_concurrent_submit_and_end_never_both_score_and_refund(api_client, user, interview_path):
    upload_answer(api_client, interview_path)
    paths = [f"{interview_path}/end", f"{interview_path}/answers/0/submit"]

    run_concurrently(lambda: build_api_client(user).post(paths.pop()), 2)

    status = api_client.get(interview_path).json()["status"]
    assert (status, get_used_count(user, Counter.INTERVIEWS)) in [("complete", 1), ("abandoned", 0)]


def test_concurrent_duplicate_uploads_use_one_attempt(user, interview_path, list_stored_files):
    answer_id = uuid.uuid4()

    responses = run_concurrently(
        lambda: upload_answer(build_api_client(user), interview_path, id=answer_id), 3
    )

    assert [response.json()["remainingAttemptCount"] for response in responses] == [2, 2, 2]
    assert len(list_stored_files()) == 1


def test_concurrent_uploads_cannot_exceed_the_attempt_limit(user, interview_path):
    responses = run_concurrently(lambda: upload_answer(build_api_client(user), interview_path), 5)

    assert sorted(response.status_code for response in responses) == [201, 201, 201, 409, 409]


def test_ending_during_an_upload_stores_no_audio(
    api_client, user, provider, interview_path, list_stored_files
):
    run_during_next_grading(provider, lambda: build_api_client(user).post(f"{interview_path}/end"))

    response = upload_answer(api_client, interview_path)

    assert (response.json()["code"], list_stored_files()) == ("interview_ended", [])


def test_a_correction_does_not_overwrite_a_newer_recording(
    api_client, user, provider, interview_path
):
    upload_answer(api_client, interview_path)
    run_during_next_grading(provider, lambda: upload_answer(build_api_client(user), interview_path))

    response = submit_answer(api_client, interview_path, transcript="I used SQL.")

    assert response.json()["code"] == "edit_conflict"
