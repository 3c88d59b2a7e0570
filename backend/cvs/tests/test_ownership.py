import uuid

import pytest

from cvs.tests.factories import JOB_TEXT, CvFactory
from cvs.tests.uploads import upload_file
from dev.sample_cvs import build_sample_docx


@pytest.fixture
def resource_ids(api_client, cv):
    match = api_client.post(
        "/matches", {"id": uuid.uuid4(), "cvId": cv.id, "text": JOB_TEXT}
    ).json()
    return {
        "cv": cv.id,
        "file": upload_file(api_client, build_sample_docx()).json()["fileKey"],
        "match": match["id"],
        "job_description": match["jobDescriptionId"],
    }


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("get", "/files/{file}"),
        ("get", "/cvs/{cv}"),
        ("patch", "/cvs/{cv}"),
        ("delete", "/cvs/{cv}"),
        ("get", "/cvs/{cv}/report"),
        ("post", "/cvs/{cv}/reports"),
        ("get", "/matches/{match}"),
        ("get", "/job-descriptions/{job_description}"),
    ],
)
def test_other_user_gets_404_for_an_id_in_the_path(other_api_client, resource_ids, method, path):
    send_request = getattr(other_api_client, method)

    response = send_request(path.format(**resource_ids), {"id": uuid.uuid4()})

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("path", "field", "resource"),
    [
        ("/cvs", "id", "cv"),
        ("/cvs", "fileKey", "file"),
        ("/matches", "id", "match"),
        ("/matches", "cvId", "cv"),
    ],
)
def test_other_user_gets_404_for_an_id_in_the_body(
    other_api_client, other_user, resource_ids, path, field, resource
):
    valid_body = {
        "id": uuid.uuid4(),
        "fileKey": upload_file(other_api_client, build_sample_docx()).json()["fileKey"],
        "cvId": CvFactory(user=other_user).id,
        "text": JOB_TEXT,
    }

    response = other_api_client.post(path, valid_body | {field: resource_ids[resource]})

    assert response.status_code == 404


@pytest.mark.parametrize("path", ["/cvs", "/cv-summaries", "/job-descriptions"])
def test_lists_omit_resources_of_other_users(other_api_client, resource_ids, path):
    assert other_api_client.get(path).json() == {"results": [], "next": None}
