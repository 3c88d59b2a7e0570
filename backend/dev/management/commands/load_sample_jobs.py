import csv
from collections.abc import Iterator
from datetime import timedelta
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError
from django.utils import timezone

from jobs.importing.importer import import_rows
from jobs.importing.readers import Row

SAMPLE_JOBS_PATH = Path(__file__).parents[2] / "data" / "sample_jobs.csv"
POSTING_INTERVAL = timedelta(hours=10)


class Command(BaseCommand):
    help = "Import fictional job postings, dated back from now."

    def handle(self, *args: Any, **options: Any) -> None:
        for batch in import_rows(read_sample_rows()):
            if batch.rejected_rows:
                raise CommandError(f"Invalid sample postings: {batch.rejected_rows}")


def read_sample_rows() -> Iterator[Row]:
    with SAMPLE_JOBS_PATH.open(encoding="utf-8") as stream:
        for number, values in enumerate(csv.DictReader(stream), start=1):
            generated_values = {
                "external_id": f"sample-{number}",
                "url": f"https://example.com/jobs/{number}",
                "posted_at": (timezone.now() - number * POSTING_INTERVAL).isoformat(),
            }
            yield Row(f"row {number}", values | generated_values)
