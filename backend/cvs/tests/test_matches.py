import uuid

import pytest

from billing.plans import Tier
from cvs.models import JobDescription
from cvs.tests.factories import CvFactory, JobDescriptionFactory
from dev.logins import prepare_test_user

JOB_TEXT = "You will join us next spring. Requirements: Python, Django, PostgreSQL and Kubernetes."


def create_match(client, cv, **fields):
    return client.post("/matches", {"id": uuid.uuid4(), "cvId": cv.id, "text": JOB_TEXT, **fields})


def test_match_reports_percent_and_missing_keywords(api_client, cv):
    match = create_match(api_client, cv).json()

    assert (match["matchPercent"], match["missingKeywords"]) == (75, ["Kubernetes"])


def test_match_reports_parser_risks(api_client, user):
    cv = CvFactory(user=user, layout={"parser_risks": ["tables"]})

    assert create_match(api_client, cv).json()["parserRisks"] == ["tables"]


def test_post_without_skills_is_refused_and_not_saved(api_client, cv):
    response = create_match(api_client, cv, text="We would love to hear from you soon. " * 3)

    assert (response.status_code, response.json()["code"]) == (422, "no_keywords")
    assert JobDescription.objects.count() == 0


@pytest.mark.parametrize("text_length", [79, 20_001])
def test_text_outside_the_length_limits_is_rejected(api_client, cv, text_length):
    assert list(create_match(api_client, cv, text="x" * text_length).json()["fields"]) == ["text"]


def test_repeated_id_returns_the_stored_match(api_client, cv):
    first_match = create_match(api_client, cv).json()

    assert create_match(api_client, cv, id=first_match["id"]).json() == first_match


def test_matching_one_post_twice_saves_it_once(api_client, cv):
    create_match(api_client, cv, title="Engineer")

    create_match(api_client, cv, title="Engineer")

    saved_posts = api_client.get("/job-descriptions").json()["results"]
    assert [post["title"] for post in saved_posts] == ["Engineer"]


def test_matching_needs_no_entitlement(api_client, user, cv):
    prepare_test_user(email=user.email, tier=Tier.NONE)

    assert create_match(api_client, cv).status_code == 201


def test_job_description_list_has_a_constant_query_count(
    api_client, user, django_assert_num_queries
):
    JobDescriptionFactory.create_batch(3, user=user)

    with django_assert_num_queries(2):
        api_client.get("/job-descriptions")


def test_null_title_and_company_are_stored_as_blank(api_client, cv):
    match = create_match(api_client, cv, title=None, company=None).json()

    assert (match["title"], match["company"]) == ("", "")


def test_pasted_job_gets_the_seniority_of_its_title(api_client, cv):
    match = create_match(api_client, cv, title="Senior Nurse").json()

    job = api_client.get(f"/job-descriptions/{match['jobDescriptionId']}").json()

    assert job["seniority"] == "senior"


def match_saved_job(client, cv, job):
    return client.post("/matches", {"id": uuid.uuid4(), "cvId": cv.id, "jobDescriptionId": job.id})


def test_saved_job_description_is_matched_by_its_id(api_client, cv):
    pasted_match = create_match(api_client, cv).json()

    saved_match = match_saved_job(api_client, cv, JobDescription.objects.get()).json()

    assert saved_match["keywords"] == pasted_match["keywords"]


def test_job_description_of_another_user_is_not_found(api_client, cv):
    assert match_saved_job(api_client, cv, JobDescriptionFactory()).status_code == 404


@pytest.mark.parametrize("fields", [{}, {"text": JOB_TEXT, "jobDescriptionId": uuid.UUID(int=1)}])
def test_match_requires_exactly_one_job_source(api_client, cv, fields):
    response = api_client.post("/matches", {"id": uuid.uuid4(), "cvId": cv.id, **fields})

    assert response.json()["fields"] == {"text": ["Send either text or jobDescriptionId."]}
