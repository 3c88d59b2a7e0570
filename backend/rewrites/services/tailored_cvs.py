"""Creates a version of a CV for one job."""

from collections.abc import Sequence
from dataclasses import asdict
from uuid import UUID

from accounts.models import User
from accounts.ownership import find_owned
from ats.document import Cv
from ats.keywords import KeywordMatch
from billing.services.usage import run_metered_action
from core.choices import Counter
from core.errors import ApiError, ErrorCode
from cvs.models import MAX_TITLE_LENGTH, CvDocument, CvStatus, JobDescription, SourceType
from cvs.services.documents import get_ready_cv
from cvs.services.job_descriptions import get_job_description
from cvs.services.matches import calculate_match
from cvs.services.reports import calculate_report, store_report
from rewrites.lines import replace_lines
from rewrites.models import Tailoring
from rewrites.tailoring.changes import add_missing_skills
from rewrites.tailoring.generation import generate_proposals
from rewrites.tailoring.review import KeywordGroups, Review, review_proposals


def create_tailored_cv(
    *,
    user: User,
    version_id: UUID,
    cv_id: UUID,
    job_description_id: UUID,
    confirmed_keywords: Sequence[str] = (),
) -> CvDocument:
    """Store the version with its own report, and count one tailored CV."""
    source_cv = get_ready_cv(user=user, cv_id=cv_id)
    job = get_job_description(user=user, job_description_id=job_description_id)
    match = calculate_match(source_cv, job)
    keywords = group_keywords(match, confirmed_keywords)

    def store_version(result: tuple[Cv, Review]) -> CvDocument:
        content, review = result
        version = insert_version(version_id, source_cv, job, content)
        Tailoring.objects.create(
            id=version_id,
            user=user,
            cv=version,
            match_percent_before=match.percent,
            **asdict(review),
        )
        return version

    return run_metered_action(
        user=user,
        counter=Counter.TAILORED_CVS,
        find_existing=lambda: find_owned(
            CvDocument.objects.all(), user=user, resource_id=version_id
        ),
        produce_result=lambda: tailor_content(source_cv.get_content(), job, keywords),
        store_result=store_version,
    )


def group_keywords(match: KeywordMatch, confirmed_terms: Sequence[str]) -> KeywordGroups:
    terms = {term.casefold() for term in confirmed_terms}
    if not terms <= {keyword.term.casefold() for keyword in match.keywords}:
        message = "Each of confirmedKeywords must be a keyword of the job description"
        raise ApiError(
            ErrorCode.VALIDATION_ERROR, message, fields={"confirmed_keywords": [message]}
        )
    missing = [keyword for keyword in match.keywords if not keyword.is_matched]
    return KeywordGroups(
        matched=[keyword for keyword in match.keywords if keyword.is_matched],
        confirmed=[keyword for keyword in missing if keyword.term.casefold() in terms],
        forbidden=[keyword for keyword in missing if keyword.term.casefold() not in terms],
    )


def tailor_content(cv: Cv, job: JobDescription, keywords: KeywordGroups) -> tuple[Cv, Review]:
    review = review_proposals(cv, generate_proposals(cv, job, keywords), keywords)
    content = replace_lines(cv, {change.line_id: change.tailored for change in review.changes})
    content, additions = add_missing_skills(content, keywords.confirmed)
    review.changes += additions
    return content, review


def insert_version(
    version_id: UUID, source_cv: CvDocument, job: JobDescription, content: Cv
) -> CvDocument:
    title = " – ".join(filter(None, [job.title or source_cv.title, job.company]))
    version = CvDocument(
        id=version_id,
        user_id=source_cv.user_id,
        title=title[:MAX_TITLE_LENGTH].strip(),
        source_type=SourceType.TAILORED,
        # Versions do not nest, so deleting one never deletes another.
        parent_cv_id=source_cv.parent_cv_id or source_cv.id,
        job_description=job,
        template_id=source_cv.template_id,
        target_role=source_cv.target_role,
        status=CvStatus.READY,
    )
    version.set_content(content)
    version.save(force_insert=True)
    store_report(cv=version, result=calculate_report(version))
    return version
