from cvs.tests.factories import CvFactory
from jobs.models import JobPosting
from jobs.tests.postings import create_posting


def save_new_posting(client, external_id="j1", **values):
    create_posting(external_id, **values)
    client.post("/saved-jobs", {"externalId": external_id})


def list_saved_jobs(client):
    return client.get("/saved-jobs").json()["results"]


def test_saving_twice_keeps_one_snapshot(api_client):
    save_new_posting(api_client)

    api_client.post("/saved-jobs", {"externalId": "j1"})

    assert [(job["externalId"], job["isExpired"]) for job in list_saved_jobs(api_client)] == [
        ("j1", False)
    ]


def test_snapshot_outlives_its_posting(api_client):
    save_new_posting(api_client)

    JobPosting.objects.all().delete()

    [saved_job] = list_saved_jobs(api_client)
    assert saved_job["isExpired"] is True
    assert api_client.get("/jobs/j1").json() == saved_job["snapshot"]


def test_removing_a_job_empties_the_shortlist(api_client):
    save_new_posting(api_client)

    api_client.delete("/saved-jobs/j1")

    assert list_saved_jobs(api_client) == []


def test_shortlist_is_private(api_client, other_api_client):
    save_new_posting(api_client)

    assert list_saved_jobs(other_api_client) == []


def test_unknown_posting_cannot_be_saved(api_client):
    assert api_client.post("/saved-jobs", {"externalId": "unknown"}).status_code == 404


def test_skill_gaps_count_the_jobs_that_need_each_missing_skill(api_client, user):
    save_new_posting(
        api_client, "j1", description="Requirements: Python, Kubernetes and Terraform."
    )
    save_new_posting(api_client, "j2", description="Requirements: Django and Terraform.")

    response = api_client.get("/skill-gaps", {"cvId": CvFactory(user=user).id})

    assert response.json() == {
        "savedJobCount": 2,
        "gaps": [{"term": "Terraform", "jobCount": 2}, {"term": "Kubernetes", "jobCount": 1}],
    }


def test_shortlist_has_a_constant_query_count(api_client, django_assert_num_queries):
    for index in range(3):
        save_new_posting(api_client, str(index))

    with django_assert_num_queries(2):
        api_client.get("/saved-jobs")
