from uuid import UUID

from accounts.models import User
from accounts.ownership import find_owned, get_owned
from ats.keywords import KeywordMatch, TextIndex, index_text, match_keywords
from core.errors import ApiError, ErrorCode
from cvs.models import CvDocument, JobDescription, MatchResult
from cvs.services.documents import get_ready_cv
from cvs.services.job_descriptions import (
    build_job_description,
    get_job_description,
    save_job_description,
)


def index_cv(cv: CvDocument) -> TextIndex:
    return index_text(cv.get_content().join_lines(), cv.language)


def calculate_match(cv: CvDocument, job_description: JobDescription) -> KeywordMatch:
    keywords = job_description.get_keywords()
    if not keywords:
        raise ApiError(ErrorCode.NO_KEYWORDS, "The job text names no skills")
    return match_keywords(keywords, index_cv(cv))


def get_match(*, user: User, match_id: UUID) -> MatchResult:
    return get_owned(
        MatchResult.objects.select_related("job_description"), user=user, resource_id=match_id
    )


def create_match(
    *,
    user: User,
    match_id: UUID,
    cv_id: UUID,
    job_description_id: UUID | None = None,
    text: str = "",
    title: str = "",
    company: str = "",
) -> MatchResult:
    if existing := find_owned(MatchResult.objects.all(), user=user, resource_id=match_id):
        return existing
    cv = get_ready_cv(user=user, cv_id=cv_id)
    if job_description_id:
        job_description = get_job_description(user=user, job_description_id=job_description_id)
    else:
        job_description = build_job_description(user=user, text=text, title=title, company=company)
    match = calculate_match(cv, job_description)
    result, is_created = MatchResult.objects.get_or_create(
        id=match_id,
        defaults={
            "user": user,
            "cv": cv,
            "job_description": save_job_description(job_description),
            "match_percent": match.percent,
            "keywords": [vars(keyword) for keyword in match.keywords],
            "missing_keywords": match.missing_terms,
            "parser_risks": cv.parser_risks,
        },
    )
    return result if is_created else get_match(user=user, match_id=match_id)
