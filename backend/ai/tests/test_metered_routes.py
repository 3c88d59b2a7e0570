"""The counting, failure and ownership rules that every text-generating route shares."""

from collections.abc import Callable
from dataclasses import dataclass
from uuid import uuid4

import pytest

from accounts.tests.clients import build_api_client
from ai.tests.provider_failures import build_failures
from billing.models import EntitlementStatus
from billing.plans import Tier
from billing.tests.usage import get_used_count, set_used_count
from core.choices import Counter
from core.tests.concurrency import run_concurrently
from cover_letters.models import CoverLetter
from cover_letters.tests.factories import CoverLetterFactory
from cvs.models import CvDocument
from cvs.tests.factories import CvFactory, JobDescriptionFactory, build_section, build_sections
from dev.logins import prepare_test_user
from dev.mock_provider import build_chat_response
from rewrites.models import Rewrite


@dataclass
class Route:
    path: str
    payload: dict
    reply: dict
    counter: Counter
    pro_limit: int
    count_results: Callable[[], int]

    def send_request(self, user, **overrides):
        return build_api_client(user).post(self.path, {"id": uuid4(), **self.payload, **overrides})


def build_rewrite_route(cv, job):
    payload = {"cvId": cv.id, "lineId": "pitch", "prompt": "shorter"}
    reply = {"text": "Engineer"}
    return Route("/rewrites", payload, reply, Counter.OPTIMIZATIONS, 100, Rewrite.objects.count)


def build_tailoring_route(cv, job):
    payload = {"cvId": cv.id, "jobDescriptionId": job.id}
    reply = {"changed_lines": []}
    versions = CvDocument.objects.filter(parent_cv=cv)
    return Route("/tailored-cvs", payload, reply, Counter.TAILORED_CVS, 15, versions.count)


def build_letter_route(cv, job):
    payload = {"cvId": cv.id, "jobDescriptionId": job.id, "tone": "formal", "length": "short"}
    reply = {"body": "New draft"}
    drafts = CoverLetter.objects.filter(body__startswith="New draft")
    return Route("/cover-letters", payload, reply, Counter.COVER_LETTERS, 15, drafts.count)


def build_regeneration_route(cv, job):
    route = build_letter_route(cv, job)
    route.path = f"/cover-letters/{CoverLetterFactory(user=cv.user).id}/regenerate"
    route.payload = {"cvId": cv.id}
    return route


@pytest.fixture(
    params=[
        build_rewrite_route,
        build_tailoring_route,
        build_letter_route,
        build_regeneration_route,
    ]
)
def build_route(request):
    return request.param


@pytest.fixture
def route(build_route, user, mock_provider):
    pitch = ("pitch", "text", "Maya Lindqvist, engineer: work@example.org or +1 415 555 0132")
    cv = CvFactory(user=user, sections=[*build_sections(), build_section("summary", "", pitch)])
    route = build_route(cv, JobDescriptionFactory(user=user))
    mock_provider.chat.default_response = build_chat_response(route.reply)
    return route


def get_result_and_used_counts(route, user):
    return route.count_results(), get_used_count(user, route.counter)


def test_success_counts_once(route, user):
    route.send_request(user)

    assert get_result_and_used_counts(route, user) == (1, 1)


def test_repeated_id_returns_the_stored_result(route, user, mock_provider):
    request_id = uuid4()
    first_response = route.send_request(user, id=request_id)

    second_response = route.send_request(user, id=request_id)

    assert second_response.json() == first_response.json()
    assert len(mock_provider.chat.requests) == 1
    assert get_result_and_used_counts(route, user) == (1, 1)


def test_provider_failures_store_and_count_nothing(route, user, mock_provider):
    failures = build_failures(route.reply)
    mock_provider.chat.enqueue(*failures.values())

    codes = {name: route.send_request(user).json().get("code") for name in failures}

    assert codes == dict.fromkeys(failures, "ai_unavailable")
    assert get_result_and_used_counts(route, user) == (0, 0)


def test_timeout_stores_and_counts_nothing(route, user, mock_provider, settings):
    settings.AI_TIMEOUT_SECONDS = 0.1
    mock_provider.chat.enqueue(build_chat_response(route.reply, delay_seconds=30))

    response = route.send_request(user)

    assert (response.status_code, response.json()["code"]) == (504, "ai_timeout")
    assert get_result_and_used_counts(route, user) == (0, 0)


def test_limit_is_checked_before_the_provider_call(route, user, mock_provider):
    set_used_count(user, route.counter, route.pro_limit)

    response = route.send_request(user)

    assert (response.status_code, response.json()["code"]) == (402, "limit_reached")
    assert mock_provider.chat.requests == []


def test_expired_user_cannot_generate(route, user):
    prepare_test_user(email=user.email, tier=Tier.PRO, status=EntitlementStatus.EXPIRED)

    assert route.send_request(user).json()["code"] == "entitlement_required"


@pytest.mark.django_db(transaction=True)
def test_20_concurrent_requests_share_the_last_use(route, user):
    set_used_count(user, route.counter, route.pro_limit - 1)

    statuses = run_concurrently(lambda: route.send_request(user).status_code, 20)

    assert sum(status in (200, 201) for status in statuses) == 1
    assert sum(status in (402, 409) for status in statuses) == 19
    assert get_result_and_used_counts(route, user) == (1, route.pro_limit)


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_with_one_id_all_succeed_and_count_once(route, user):
    request_id = uuid4()

    statuses = run_concurrently(lambda: route.send_request(user, id=request_id).status_code, 5)

    assert set(statuses) <= {200, 201}
    assert get_result_and_used_counts(route, user) == (1, 1)


def test_contact_data_never_reaches_the_provider(route, user, mock_provider):
    contact_values = ["Lindqvist", "maya@example.com", "900123", "work@example.org", "555 0132"]

    route.send_request(user)

    body = mock_provider.chat.requests[0].body.decode()
    assert [value for value in contact_values if value in body] == []


def test_another_users_cv_is_not_found(route, user, other_user):
    assert route.send_request(user, cvId=CvFactory(user=other_user).id).status_code == 404


@pytest.mark.parametrize("build_route", [build_tailoring_route, build_letter_route])
def test_another_users_job_description_is_not_found(route, user, other_user):
    job = JobDescriptionFactory(user=other_user)

    assert route.send_request(user, jobDescriptionId=job.id).status_code == 404


def test_id_that_another_user_took_is_not_found(build_route, route, user, other_user):
    request_id = uuid4()
    route.send_request(user, id=request_id)
    other_route = build_route(CvFactory(user=other_user), JobDescriptionFactory(user=other_user))

    response = other_route.send_request(other_user, id=request_id, lineId="bullet-1")

    assert response.status_code == 404
