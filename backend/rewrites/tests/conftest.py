from uuid import uuid4

import pytest

from cvs.tests.factories import CvFactory, JobDescriptionFactory
from dev.mock_provider import build_chat_response


@pytest.fixture
def cv(user):
    """A CV whose rewritable lines are bullet-1 (L1), bullet-2 (L2) and skill-list (L3)."""
    return CvFactory(user=user)


@pytest.fixture
def tailor_cv(api_client, user, cv, mock_provider):
    """Return a function that tailors cv, with its arguments as the provider's changed lines."""
    job = JobDescriptionFactory(user=user, text="Skills: Python, Kubernetes, Terraform, teamwork")

    def post_tailored_cv(*changed_lines, **overrides):
        mock_provider.chat.enqueue(build_chat_response({"changed_lines": changed_lines}))
        payload = {"id": uuid4(), "cvId": cv.id, "jobDescriptionId": job.id}
        return api_client.post("/tailored-cvs", payload | overrides).json()

    return post_tailored_cv
