"""Validates feed rows and upserts them in batches."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from django.db import connection
from django.utils import timezone
from pydantic.alias_generators import to_camel
from rest_framework.serializers import ValidationError, as_serializer_error

from ats.keywords import extract_keywords
from cvs.models import KEYWORDS_ADAPTER
from jobs.importing.readers import RejectedRow, Row
from jobs.importing.validation import ROW_SERIALIZER
from jobs.models import JobPosting
from jobs.search_terms import set_posting_terms

BATCH_SIZE = 500
MAX_QUOTED_VALUE_LENGTH = 60


@dataclass(frozen=True)
class BatchResult:
    imported_count: int
    rejected_rows: list[RejectedRow]


def import_rows(rows: Iterator[Row | RejectedRow]) -> Iterator[BatchResult]:
    """Import rows, and yield the result of each batch once it is stored."""
    while batch := list(islice(rows, BATCH_SIZE)):
        results = [build_posting(row) if isinstance(row, Row) else row for row in batch]
        postings = [result for result in results if isinstance(result, JobPosting)]
        upsert_postings(postings)
        yield BatchResult(
            len(postings), [result for result in results if isinstance(result, RejectedRow)]
        )


def build_posting(row: Row) -> JobPosting | RejectedRow:
    try:
        values = ROW_SERIALIZER.run_validation(row.values)
    except ValidationError as error:
        causes = [
            f"{format_field(row, name)}: {messages[0]}"
            for name, messages in as_serializer_error(error).items()
        ]
        return RejectedRow(row.position, " ".join(causes))

    posting = JobPosting(**values, imported_at=timezone.now())
    keywords = extract_keywords(
        posting.get_match_text(),
        title=posting.title,
        company=posting.company,
        location=posting.location,
    )
    posting.keywords = KEYWORDS_ADAPTER.dump_python(keywords, mode="json")
    set_posting_terms(posting)
    return posting


def format_field(row: Row, name: str) -> str:
    value = row.values.get(name)
    if value is None:
        return to_camel(name)
    return f"{to_camel(name)}={str(value)[:MAX_QUOTED_VALUE_LENGTH]!r}"


def upsert_postings(postings: list[JobPosting]) -> None:
    # One statement cannot update a row twice, so the last row of a repeated id wins.
    postings_by_external_id = {posting.external_id: posting for posting in postings}
    JobPosting.objects.bulk_create(
        postings_by_external_id.values(),
        update_conflicts=True,
        unique_fields=["external_id"],
        update_fields=[field.name for field in JobPosting._meta.fields if not field.primary_key],
    )


def vacuum_postings() -> None:
    """Refresh the indexes and statistics. Otherwise searches are slower until autovacuum runs."""
    with connection.cursor() as cursor:
        cursor.execute("VACUUM ANALYZE jobs_jobposting")
