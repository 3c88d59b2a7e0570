from datetime import timedelta

from django.utils import timezone

from jobs.importing.importer import build_posting, upsert_postings
from jobs.importing.readers import Row


def build_row(**values):
    default_values = {
        "external_id": "j1",
        "title": "Analyst",
        "company": "Brightcart",
        "location": "Leeds",
        "posted_at": "2026-04-17T14:30:00Z",
        "url": "https://example.com/careers/analyst",
        "description": "Requirements: Python and Terraform.",
    }
    return Row("line 1", default_values | values)


def create_posting(external_id="j1", *, age_days=0, **values):
    posted_at = (timezone.now() - timedelta(days=age_days)).isoformat()
    upsert_postings(
        [build_posting(build_row(external_id=external_id, posted_at=posted_at, **values))]
    )
