import pytest

from jobs.tests.postings import create_posting


def save_as_job_description(api_client):
    return api_client.post("/job-descriptions/from-posting", {"externalId": "j1"}).json()


def test_job_description_keeps_the_url_of_its_posting(api_client):
    create_posting(url="https://example.com/jobs/7")

    assert save_as_job_description(api_client)["url"] == "https://example.com/jobs/7"


@pytest.mark.parametrize(
    ("title", "expected_seniority"), [("Senior Analyst", "senior"), ("Analyst", None)]
)
def test_job_description_keeps_the_seniority_of_its_posting(api_client, title, expected_seniority):
    create_posting(title=title)

    assert save_as_job_description(api_client)["seniority"] == expected_seniority
