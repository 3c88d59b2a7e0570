import json
import uuid

from django.core.files.uploadedfile import SimpleUploadedFile

from accounts.services.sessions import start_session
from cvs.tests.factories import JOB_TEXT, create_scored_cv
from cvs.tests.uploads import import_cv
from dev.sample_audio import build_sample_audio
from dev.sample_cvs import build_sample_docx
from jobs.models import JobPosting
from jobs.tests.postings import create_posting

RECEIPT = {
    "transactionId": "subscription-1",
    "tier": "pro",
    "period": "month",
    "state": "active",
    "issuedAt": "2025-01-01T00:00:00Z",
    "expiresAt": "2999-01-01T00:00:00Z",
}
APPLICATION = {
    "company": "Fernway",
    "title": "Engineer",
    "stage": "applied",
    "appliedAt": "2025-03-01",
    "editedAt": "2025-03-01T00:00:00Z",
}


def populate_account(api_client, user):
    """Use every feature once, so that the user has a row in every model."""

    def create_resource(path, **fields):
        return api_client.post(path, {"id": uuid.uuid4(), **fields}).json()

    start_session(user=user)
    api_client.post("/auth/link", {"email": user.email})
    create_resource("/entitlements/sync", store="fake", receipt=json.dumps(RECEIPT))

    import_cv(api_client, build_sample_docx())
    cv_id = create_scored_cv(user=user).id
    match = create_resource("/matches", cvId=cv_id, text=JOB_TEXT)
    links = {"cvId": cv_id, "jobDescriptionId": match["jobDescriptionId"]}
    create_resource("/rewrites", cvId=cv_id, lineId="bullet-2", prompt="more leadership")
    create_resource("/tailored-cvs", **links)
    letter = create_resource("/cover-letters", tone="formal", length="short", **links)
    create_resource(f"/cover-letters/{letter['id']}/regenerate")

    interview = create_resource(
        "/interviews", role="Engineer", seniority="mid", style="mixed", questionCount=3, **links
    )
    audio = SimpleUploadedFile("answer.m4a", build_sample_audio(5))
    api_client.post(f"/interviews/{interview['id']}/answers", {"audio": audio}, format="multipart")

    create_posting("j1")
    create_resource("/saved-jobs", externalId="j1")
    JobPosting.objects.all().delete()

    create_resource("/applications", **APPLICATION, **links)
    api_client.delete(f"/applications/{create_resource('/applications', **APPLICATION)['id']}")
