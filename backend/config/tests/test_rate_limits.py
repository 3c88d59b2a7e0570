import uuid
from datetime import timedelta

import pytest

RESOURCE_ID = uuid.UUID(int=1)


@pytest.mark.parametrize(
    ("method", "path", "scope"),
    [
        ("POST", "/files", "upload"),
        ("POST", "/cvs", "cv_import"),
        ("POST", "/matches", "analysis"),
        ("POST", "/job-descriptions", "analysis"),
        ("POST", f"/cvs/{RESOURCE_ID}/reports", "analysis"),
        ("PATCH", f"/cvs/{RESOURCE_ID}", "write"),
        ("PATCH", f"/cover-letters/{RESOURCE_ID}", "write"),
        ("POST", "/applications", "write"),
        ("POST", "/rewrites", "ai"),
        ("POST", "/tailored-cvs", "ai"),
        ("POST", "/cover-letters", "ai"),
        ("POST", f"/cover-letters/{RESOURCE_ID}/regenerate", "ai"),
        ("POST", f"/interviews/{RESOURCE_ID}/answers", "ai"),
        ("POST", "/interviews", "interview_start"),
        ("GET", "/jobs", "search"),
        ("GET", "/me/export", "data_export"),
    ],
)
def test_route_is_limited_by_its_scope(api_client, settings, method, path, scope):
    settings.RATE_LIMITS = settings.RATE_LIMITS | {scope: (0, timedelta(minutes=1))}

    response = api_client.generic(method, path)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
