import uuid
from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from accounts.tests.clients import build_api_client
from billing.models import UsageCounter
from billing.plans import Tier
from billing.tests.usage import get_used_count, set_used_count
from core.choices import Counter
from dev.logins import prepare_test_user
from dev.mock_provider import MockResponse
from interviews.models import InterviewSession
from interviews.tasks import close_idle_interviews
from interviews.tests.api import answer_question, post_interview, start_interview, upload_answer


def test_repeated_start_counts_once(api_client, user, provider):
    session_id = uuid.uuid4()
    post_interview(api_client, id=session_id)

    response = post_interview(api_client, id=session_id)

    assert response.json()["id"] == str(session_id)
    assert (get_used_count(user, Counter.INTERVIEWS), len(provider.chat.requests)) == (1, 1)


def test_failed_first_question_stores_and_counts_nothing(api_client, user, provider):
    provider.chat.enqueue(MockResponse(status=500))

    response = post_interview(api_client)

    assert response.json()["code"] == "ai_unavailable"
    assert (get_used_count(user, Counter.INTERVIEWS), InterviewSession.objects.count()) == (0, 0)


def test_start_at_the_limit_is_refused_before_the_provider_call(api_client, user, provider):
    set_used_count(user, Counter.INTERVIEWS, 10)

    response = post_interview(api_client)

    assert (response.status_code, provider.chat.requests) == (402, [])


def test_the_last_counted_interview_can_be_answered(api_client, user, interview_path):
    set_used_count(user, Counter.INTERVIEWS, 10)

    assert answer_question(api_client, interview_path)["answerCount"] == 1


def test_ending_with_only_a_draft_refunds_once(api_client, user, interview_path):
    set_used_count(user, Counter.INTERVIEWS, 5)
    upload_answer(api_client, interview_path)
    api_client.post(f"{interview_path}/end")

    interview = api_client.post(f"{interview_path}/end").json()

    assert (interview["status"], interview["overall"]) == ("abandoned", None)
    assert get_used_count(user, Counter.INTERVIEWS) == 4


@pytest.mark.parametrize(("answer_count", "expected_used_count"), [(0, 0), (1, 1)])
def test_delete_refunds_only_an_unanswered_interview(
    api_client, user, interview_path, answer_count, expected_used_count
):
    for _ in range(answer_count):
        answer_question(api_client, interview_path)

    api_client.delete(interview_path)

    assert get_used_count(user, Counter.INTERVIEWS) == expected_used_count


def test_refund_goes_to_the_charged_month(db, time_machine):
    time_machine.move_to(datetime(2027, 1, 31, 23, 55, tzinfo=UTC))
    client = build_api_client(prepare_test_user(email="maya@example.com", tier=Tier.PRO))
    january_path = start_interview(client)
    time_machine.shift(timedelta(minutes=10))
    start_interview(client)

    client.post(f"{january_path}/end")

    used_counts = dict(UsageCounter.objects.values_list("month_key", "interviews"))
    assert used_counts == {"2027-01": 0, "2027-02": 1}


def test_refunded_starts_count_towards_the_rate_limit(api_client, settings):
    settings.RATE_LIMITS = settings.RATE_LIMITS | {"interview_start": (2, timedelta(days=1))}
    for _ in range(2):
        api_client.delete(start_interview(api_client))

    assert post_interview(api_client).json()["code"] == "rate_limited"


def test_idle_unanswered_interview_is_refunded(user, interview_path, time_machine):
    time_machine.move_to(timezone.now() + timedelta(hours=24))

    close_idle_interviews()

    assert InterviewSession.objects.get().status == "abandoned"
    assert UsageCounter.objects.get(user=user).interviews == 0


def test_idle_answered_interview_is_scored(api_client, interview_path, time_machine):
    answer_question(api_client, interview_path)
    time_machine.move_to(timezone.now() + timedelta(hours=24))

    close_idle_interviews()

    assert InterviewSession.objects.values_list("status", "overall").get() == ("complete", 73)


def test_an_upload_restarts_the_idle_timeout(user, interview_path, time_machine):
    time_machine.move_to(timezone.now() + timedelta(hours=2))
    upload_answer(build_api_client(user), interview_path)
    time_machine.shift(timedelta(hours=23))

    close_idle_interviews()

    assert InterviewSession.objects.get().status == "in_progress"
