"""Sends requests generated from openapi.yaml, valid and invalid, to every operation."""

import json

import pytest
import requests
import schemathesis
from django.db import transaction
from schemathesis import checks

from accounts.models import LoginLink
from accounts.services.login_links import hash_secret
from accounts.services.sessions import start_session
from config.tests.schema_cases import build_cases, build_valid_case
from cover_letters.models import CoverLetter
from cvs.models import CvDocument, MatchResult
from cvs.tests.factories import JOB_TEXT
from dev.sample_audio import build_sample_audio
from dev.sample_cvs import build_sample_pdf
from interviews.models import InterviewSession
from jobs.tests.postings import create_posting
from privacy.tests.accounts import RECEIPT, populate_account
from rewrites.models import Rewrite
from tracker.models import Application

CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]

# GET /me/export is an asynchronous stream, and the test client is synchronous.
pytestmark = pytest.mark.filterwarnings("ignore:StreamingHttpResponse must consume")


@pytest.fixture(autouse=True)
def raise_rate_limits(settings):
    settings.RATE_LIMITS = {
        scope: (1_000_000, window) for scope, (_, window) in settings.RATE_LIMITS.items()
    }


@pytest.fixture
def real_values(transactional_db, api_client, user):
    """By parameter name, the values that a generator cannot guess."""
    populate_account(api_client, user)
    create_posting("j1", description=JOB_TEXT)
    LoginLink.objects.update(token_hash=hash_secret("login-token"))
    match = MatchResult.objects.get()
    file_key = str(CvDocument.objects.get(source_file__isnull=False).source_file_id)
    return {
        "application_id": str(Application.objects.get().id),
        "cv_id": str(CvDocument.objects.get(source_type="tailored").id),
        "external_id": "j1",
        "file_key": file_key,
        "index": 0,
        "job_description_id": str(match.job_description_id),
        "letter_id": str(CoverLetter.objects.get().id),
        "match_id": str(match.id),
        "rewrite_id": str(Rewrite.objects.get().id),
        "session_id": str(InterviewSession.objects.get().id),
        "accepted": True,
        "audio": build_sample_audio(3),
        "baseRevision": CoverLetter.objects.get().revision,
        "cvId": str(match.cv_id),
        "editedAt": "2025-03-02T00:00:00Z",
        "externalId": "j1",
        "file": build_sample_pdf(),
        "fileKey": file_key,
        "jobDescriptionId": str(match.job_description_id),
        "lineId": "bullet-2",
        "receipt": json.dumps(RECEIPT),
        "refreshToken": start_session(user=user).refresh_token,
        "store": "fake",
        "text": JOB_TEXT,
        "token": "login-token",
    }


@transaction.atomic
def send_and_roll_back(client, case):
    """Each case gets the same account, whatever an earlier case changed or deleted."""
    request = requests.Request(**case.as_transport_kwargs(base_url="http://testserver")).prepare()
    response = client.generic(
        request.method,
        request.path_url,
        request.body or b"",
        content_type=request.headers.get("Content-Type", ""),
    )
    content = b"".join(response)
    transaction.set_rollback(True)
    headers = {name: [value] for name, value in response.items()}
    return schemathesis.Response(
        response.status_code, headers, content, request, elapsed=0, verify=True
    )


def test_every_operation_gives_only_documented_responses(
    api_client, real_values, settings, subtests
):
    schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")

    for operation in (result.ok() for result in schema.get_all_operations()):
        with subtests.test(operation.label):
            cases = [build_valid_case(operation, real_values), *build_cases(operation, real_values)]

            responses = [send_and_roll_back(api_client, case) for case in cases]

            for case, response in zip(cases, responses, strict=True):
                case.validate_response(response, checks=CHECKS)
            assert responses[0].status_code < 300, responses[0].text
