"""Searches postings in windows of the newest matches, and ranks each window by title."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any, NamedTuple

from django.db import connection
from django.utils import timezone

from jobs.models import JobPosting, calculate_expiry_cutoff
from jobs.search_terms import build_filter_terms, split_terms

PAGE_SIZE = 20
WINDOW_SIZE = 500
# A common term fills a window from this many postings, which spares reading all of its matches.
RECENT_POSTING_COUNT = 5000
EARLIEST_TIME = datetime(1, 1, 2, tzinfo=UTC)
LATEST_TIME = datetime(9999, 1, 1, tzinfo=UTC)

CANDIDATES_SQL = """
    SELECT id, posted_at, title_terms FROM jobs_jobposting
    WHERE posted_at >= %(min_posted_at)s
      AND (posted_at, id) <= (%(max_posted_at)s, %(max_id)s)
      AND imported_at > %(expiry_cutoff)s
"""
NEWEST_FIRST_SQL = """
    SELECT id, posted_at::text AS posted_at_text, title_terms FROM matches
    ORDER BY posted_at DESC, id DESC LIMIT %(limit)s
"""
NEWEST_POSTINGS_SQL = f"WITH matches AS ({CANDIDATES_SQL}) {NEWEST_FIRST_SQL}"
# The planner underestimates the cost of reading search_terms from each row. MATERIALIZED and the
# subquery around the terms leave the GIN index as its cheapest plan for rare and common terms.
NEWEST_MATCHES_SQL = f"""
    WITH matches AS MATERIALIZED ({CANDIDATES_SQL} AND search_terms @> (SELECT %(terms)s::text[]))
    {NEWEST_FIRST_SQL}
"""


@dataclass(frozen=True)
class SearchFilters:
    query: str = ""
    location: str = ""
    remote: bool | None = None
    seniority: str = ""
    days: int | None = None


@dataclass(frozen=True)
class SearchCursor:
    """The newest posting of a window, and an offset into the window's ranking."""

    posted_at: datetime = LATEST_TIME
    posting_id: int = 0
    offset: int = 0


class Candidate(NamedTuple):
    id: int
    posted_at_text: str  # Converting every timestamp of a window would take a tenth of a search.
    title_terms: list[str]

    def build_cursor(self, offset: int = 0) -> SearchCursor:
        return SearchCursor(datetime.fromisoformat(self.posted_at_text), self.id, offset)


def search_postings(
    *, filters: SearchFilters, cursor: SearchCursor
) -> tuple[list[JobPosting], SearchCursor | None]:
    """Return one page of postings, and the cursor of the next page if there is one."""
    query_terms = split_terms(filters.query)
    # With no query there is nothing to rank, so the window is read only up to the end of the page.
    ranked_count = WINDOW_SIZE if query_terms else cursor.offset + PAGE_SIZE
    candidates = find_candidates(filters, cursor, limit=ranked_count + 1)
    # The sort is stable, so equally relevant postings stay newest first.
    ranking = sorted(
        candidates[:ranked_count],
        key=lambda candidate: -len(query_terms.intersection(candidate.title_terms)),
    )
    page_ids = [candidate.id for candidate in ranking[cursor.offset : cursor.offset + PAGE_SIZE]]
    postings_by_id = JobPosting.objects.defer("search_terms").in_bulk(page_ids)
    postings = [
        postings_by_id[posting_id] for posting_id in page_ids if posting_id in postings_by_id
    ]
    return postings, build_next_cursor(candidates, cursor.offset + PAGE_SIZE)


def build_next_cursor(candidates: list[Candidate], offset: int) -> SearchCursor | None:
    if offset >= len(candidates):
        return None
    if offset < WINDOW_SIZE:
        return candidates[0].build_cursor(offset)
    return candidates[WINDOW_SIZE].build_cursor()


def find_candidates(filters: SearchFilters, cursor: SearchCursor, limit: int) -> list[Candidate]:
    """Return up to limit matches from the start of the cursor's window, newest first."""
    filter_terms = build_filter_terms(
        split_terms(filters.location), filters.remote, filters.seniority
    )
    terms = split_terms(filters.query) | filter_terms
    min_posted_at = timezone.now() - timedelta(days=filters.days) if filters.days else EARLIEST_TIME

    recent_cutoff = find_recent_cutoff(cursor) if terms else None
    if recent_cutoff and recent_cutoff > min_posted_at:
        candidates = query_candidates(terms, recent_cutoff, cursor, limit)
        if len(candidates) == limit:
            return candidates
    return query_candidates(terms, min_posted_at, cursor, limit)


def find_recent_cutoff(cursor: SearchCursor) -> datetime | None:
    postings = JobPosting.objects.filter(posted_at__lte=cursor.posted_at).order_by("-posted_at")
    return postings.values_list("posted_at", flat=True)[RECENT_POSTING_COUNT:].first()


def query_candidates(
    terms: set[str], min_posted_at: datetime, cursor: SearchCursor, limit: int
) -> list[Candidate]:
    parameters: dict[str, Any] = {
        "terms": sorted(terms),
        "min_posted_at": min_posted_at,
        "max_posted_at": cursor.posted_at,
        "max_id": cursor.posting_id,
        "expiry_cutoff": calculate_expiry_cutoff(),
        "limit": limit,
    }
    with connection.cursor() as database_cursor:
        database_cursor.execute(NEWEST_MATCHES_SQL if terms else NEWEST_POSTINGS_SQL, parameters)
        return [Candidate(*row) for row in database_cursor.fetchall()]
